/** What was typed for one job, and may not fit once the draft is given to another. */

import { byId, type Directory } from '../directory';
import { hasBothReadings } from '../distance';
import { leavesJob } from '../record/lifecycle';
import { samePlace } from '../record/routes';
import { markOf, withMarks } from '../record/rows';
import { type JobRecord, type Reference, REFERENCES, type Segment } from '../record/types';
import { siteOf } from './jobPlace';
import { isSuggested, patchHeader } from './marking';

export interface TypedForJob {
  references: Reference[];
  /** Those that lead to the job's site, or whose distance was typed for a place that will change. */
  legs: Segment[];
}

export function typedForJob(
  before: JobRecord,
  after: JobRecord,
  { clients, projects }: Directory,
): TypedForJob | null {
  if (!leavesJob(before, after)) return null;
  const [site = '', nextSite = ''] = [before, after].map((draft) => {
    const client = byId(clients, draft.clientId) ?? null;
    // A client that was added on the road is driven to by name.
    return siteOf(draft, { client, projects }) || client?.name;
  });
  const movesOn = before.clientId !== after.clientId || !samePlace(site, nextSite);
  const isForJob = (leg: Segment): boolean =>
    isSuggested(before, leg.id, 'to')
      ? leg.distance !== null && !hasBothReadings(leg) && !markOf(before, leg.id, 'distance')
      : site !== '' && samePlace(leg.to, site) && !samePlace(leg.to, nextSite);
  // A tapped drive and a final one went where they went, whoever they are for.
  const isPlanned = before.stopRank === null && before.status === 'draft';
  const legs = movesOn && isPlanned ? before.segments.filter(isForJob) : [];
  const references = REFERENCES.filter(
    (name) => before[name] && !isSuggested(before, before.id, name),
  );
  return legs.length + references.length > 0 ? { references, legs } : null;
}

/** The legs follow the job again. */
export function withoutTypedForJob(draft: JobRecord, { references, legs }: TypedForJob): JobRecord {
  return legs.reduce(
    (next, { id }) =>
      withMarks(next, id, markOf(next, id, 'to') ? ['distance'] : ['to', 'distance'], 'suggested'),
    patchHeader(draft, Object.fromEntries(references.map((name) => [name, '']))),
  );
}
