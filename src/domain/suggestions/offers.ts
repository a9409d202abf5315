/** What the editor offers for a tap, beside the values that it fills in by itself. */

import { MILLI } from '../arithmetic';
import { PRIVATE_CLIENT_ID } from '../directory';
import { convertDistance, type Distance, hasBothReadings, segmentDistance } from '../distance';
import type { Habits, KnownMaterial, Phrase, UsualRoute } from '../habits';
import type { Zone } from '../moments';
import { type Route, samePlace } from '../record/routes';
import { withMarks } from '../record/rows';
import type { JobRecord, Reference, Segment } from '../record/types';
import { fold, isBlank, uniqueBy } from '../text';
import { departureOf, usualVehicle } from './departure';
import { usualWay } from './legs';
import { isSuggested, withQuickWay } from './marking';
import type { JobMemory, Memory, RoadMemory } from './memory';
import { withSuggestions } from './suggest';

/** A road's length varies this much with traffic and parking. */
const USUAL_SPREAD = { factor: 1.25, milli: 2 * MILLI };

const asPhrases = (texts: readonly string[]): Phrase[] =>
  uniqueBy(
    texts.filter(Boolean).map((text) => ({ text, key: fold(text) })),
    ({ key }) => key,
  );

/** The draft as a quick way would make it. Null when that would bring no row. */
export function quickWayOffer(
  draft: JobRecord,
  name: 'usual' | 'last',
  memory: Memory,
  zone: Zone,
): JobRecord | null {
  const rowCount = ({ times, segments }: JobRecord): number => times.length + segments.length;
  if (draft.suggested.way && rowCount(draft) > 0) return null;
  const asked = withQuickWay(draft, { name });
  if (!['times', 'segments'].some((list) => isSuggested(asked, asked.id, list))) return null;
  const filled = withSuggestions(asked, memory, zone);
  return rowCount(filled) > rowCount(draft) ? filled : null;
}

export function referenceOffers(
  { projectId }: JobRecord,
  name: Reference,
  { recent }: JobMemory,
): Phrase[] {
  return asPhrases(
    recent.filter((record) => record.projectId === projectId).map((record) => record[name]),
  );
}

/** This client's own, the project's first, and then those that several clients have had. */
export function workTextOffers(
  projectId: string | null,
  job: JobMemory | undefined,
  { descriptions }: Habits,
): Phrase[] {
  const recent = job?.recent ?? [];
  const own = [...recent.filter((record) => record.projectId === projectId), ...recent];
  return [...asPhrases(own.map(({ workText }) => workText)), ...descriptions];
}

/** An offer completes the last line. While it is all of the text, one of this client's stays theirs. */
export function withOfferedText(
  draft: JobRecord,
  text: string,
  { descriptions }: Habits,
): JobRecord {
  const kept = draft.workText.slice(0, draft.workText.lastIndexOf('\n') + 1);
  const isClients = kept === '' && !descriptions.some(({ key }) => key === fold(text));
  return withMarks(
    { ...draft, workText: kept + text },
    draft.id,
    ['workText'],
    isClients ? 'suggested' : null,
  );
}

/** Those that this client has had come first. */
export function materialOffers(job: JobMemory | undefined, { materials }: Habits): KnownMaterial[] {
  const own = new Set(
    job?.recent.flatMap((record) => record.materials.map(({ name }) => fold(name))),
  );
  return [
    ...materials.filter(({ key }) => own.has(key)),
    ...materials.filter(({ key }) => !own.has(key)),
  ];
}

/** The places that a next leg may lead back to: where the record began, and home if that differs. */
export function placesBack(
  { segments }: JobRecord,
  { homePlace }: RoadMemory,
): Record<'start' | 'home', string | null> {
  const [start = '', here = ''] = [segments[0]?.from, segments.at(-1)?.to];
  const elsewhere = (place: string): string | null =>
    isBlank(place) || isBlank(here) || samePlace(place, here) ? null : place;
  return {
    start: elsewhere(start),
    home: samePlace(start, homePlace) ? null : elsewhere(homePlace),
  };
}

/**
 * The usual routes that suit a record, best first: this client's, and those that begin where the
 * user is. Of a way and its reverse only one is offered, and none that "Return trip" covers.
 */
export function routeOffers(
  draft: JobRecord,
  road: RoadMemory,
  routes: readonly UsualRoute[],
): UsualRoute[] {
  const { clientId, segments } = draft;
  const here =
    segments.at(-1)?.to ??
    departureOf({ vehicleId: usualVehicle(road), odoEnd: null, departure: null }, road).place;
  const isOnward = (route: Route): boolean =>
    samePlace(route.from, here) && !samePlace(route.to, placesBack(draft, road).start ?? '');
  const rank = (route: UsualRoute): number =>
    (route.clientIds.includes(clientId ?? '') ? 2 : 0) + (samePlace(route.from, here) ? 1 : 0);
  const isForClient = clientId !== null && clientId !== PRIVATE_CLIENT_ID;
  const ranked = routes
    .filter(
      (route) =>
        (segments.length === 0 || isOnward(route)) &&
        !(isForClient && route.tripClass === 'private'),
    )
    .map((route) => ({ route, rank: rank(route) }))
    .sort((a, b) => b.rank - a.rank);
  return uniqueBy(ranked, ({ route }) => [fold(route.from), fold(route.to)].sort().join('|')).map(
    ({ route }) => route,
  );
}

/** The known route's distance, where a typed one is far from it. */
export function usualDistanceIfFar(
  draft: JobRecord,
  leg: Segment,
  memory: Memory,
): Distance | null {
  const [own, way] = [segmentDistance(leg), usualWay(draft, leg, memory)];
  if (
    own === null ||
    !way?.distance ||
    (isSuggested(draft, leg.id, 'distance') && !hasBothReadings(leg))
  )
    return null;
  const milli = convertDistance({ milli: way.distance, unit: way.unit }, leg.unit);
  const [less, more] = [Math.min(own, milli), Math.max(own, milli)];
  return more > less * USUAL_SPREAD.factor && more - less > USUAL_SPREAD.milli
    ? { milli, unit: leg.unit }
    : null;
}
