/** What an arrival fills in beyond the suggestions, so that only a figure is ever asked for. */

import { byId, PRIVATE_CLIENT_ID, type Vehicle } from '../directory';
import { type FieldName, findProblems } from '../record/problems';
import { samePlace } from '../record/routes';
import { patchRow } from '../record/rows';
import type { JobRecord } from '../record/types';
import { siteOf } from '../suggestions/legs';
import type { Memory, RoadMemory } from '../suggestions/memory';
import { isBlank } from '../text';
import { hasWork } from './state';

/** Purposes in the user's language, for drives that the history has none for. */
export type StockPurposes = Record<'visit' | 'parts' | 'home', string>;

/** The job's site or address, or else where the client's jobs were driven to, or else their name. */
export function placeOfJob(
  record: JobRecord,
  { job, road }: Pick<Memory, 'job'> & { road: Pick<RoadMemory, 'homePlace'> },
): string {
  // A job that began without a drive was left by its first one.
  const visited = [record, ...job.recent]
    .filter(hasWork)
    .map(
      ({ segments: [leg], times }) =>
        (times.some(({ start }) => start && leg?.departure && start.at < leg.departure.at)
          ? leg?.from
          : leg?.to) ?? '',
    )
    .find((place) => !isBlank(place) && !samePlace(place, road.homePlace));
  return siteOf(record, job) || visited || (job.client?.name ?? '');
}

/** A leg to a client has no place until their job is known. */
export function withJobsPlace(record: JobRecord, legId: string, memory: Memory): JobRecord {
  const isOpen = record.type !== 'trip' && byId(record.segments, legId)?.to === '';
  return isOpen ? patchRow(record, 'segments', legId, { to: placeOfJob(record, memory) }) : record;
}

export function withStockPurpose(
  record: JobRecord,
  legId: string,
  homePlace: string,
  purposes: StockPurposes,
): JobRecord {
  const leg = byId(record.segments, legId);
  if (!leg || leg.purpose !== '' || record.clientId === PRIVATE_CLIENT_ID) return record;
  const errand = samePlace(leg.to, homePlace) && !hasWork(record) ? purposes.home : purposes.parts;
  return patchRow(record, 'segments', legId, {
    purpose: record.type === 'trip' || hasWork(record) ? errand : purposes.visit,
  });
}

/** The fields of the last leg that the user still has to give, in the order of asking. */
export function stillToAsk(record: JobRecord, vehicles: readonly Vehicle[]): FieldName[] {
  const leg = record.segments.at(-1);
  if (!leg || record.status === 'final') return [];
  const missing = findProblems(record, vehicles).flatMap(
    ({ rowId, field }) => (rowId === leg.id && field) || [],
  );
  return leg.arrival ? missing : [...missing, 'arrival'];
}
