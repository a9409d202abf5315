import { returnRoute, routeOf, samePlace, type Route } from './record/routes';
import { withoutEmptyRows } from './record/rows';
import { shiftsOf, type Shift } from './record/time';
import type { JobRecord, Reference, TimeEntry } from './record/types';
import { fold, tidyLine, uniqueBy } from './text';

/** Something the user typed before, with its folded form for matching. */
export interface Phrase {
  text: string;
  key: string;
}

export interface KnownMaterial extends Phrase {
  unit: string;
  unitPrice: number | null;
  currency: string;
}

export interface KnownCategory extends Phrase {
  vatRate: number | null;
}

export interface UsualRoute extends Route {
  /** Every client that it was lately driven for. */
  clientIds: string[];
}

/** What the app remembers from recent records. Each list has the recent and frequent first. */
export interface Habits {
  clientIds: string[];
  places: Phrase[];
  purposes: Phrase[];
  routes: UsualRoute[];
  descriptions: Phrase[];
  materials: KnownMaterial[];
  categories: KnownCategory[];
  lastVatRate: number | null;
}

/** What a job for one client usually looks like. */
export interface ClientHabits {
  routes: Route[];
  shifts: Shift[];
  signerName: string;
  references: Record<Reference, string[]>;
}

/** A time entry of another record, which an entry in the editor may overlap. */
export interface NearbyEntry extends Pick<TimeEntry, 'start' | 'end'> {
  clientId: string | null;
}

/** From a client's recent records, newest first: the commonest way there and the last hours. */
export function clientHabitsFrom(
  recent: readonly JobRecord[],
  projectId: string | null,
): Omit<ClientHabits, 'signerName'> {
  const onProject = recent.filter((record) => record.projectId === projectId);
  // Another project may be another site, so this project's own drives come first.
  const driven =
    [onProject, recent]
      .map((records) => records.map((record) => withoutEmptyRows(record).segments.map(routeOf)))
      .map((days) =>
        days.filter((routes) => routes.length > 0 && routes.every(({ distance }) => distance)),
      )
      .find((days) => days.length > 0) ?? [];
  const ways = driven.map((routes) =>
    fold(routes.map(({ from, to }) => `${from}>${to}`).join('|')),
  );
  const uses = ways.map((way) => ways.filter((other) => other === way).length);
  const references = (name: Reference): string[] =>
    uniqueBy(onProject.map((record) => tidyLine(record[name])).filter(Boolean), fold);

  return {
    routes: driven[uses.indexOf(Math.max(...uses))] ?? [],
    shifts: recent.map(shiftsOf).find((shifts) => shifts.length > 0) ?? [],
    references: {
      quoteRef: references('quoteRef'),
      orderRef: references('orderRef'),
      claimRef: references('claimRef'),
    },
  };
}

/**
 * The usual routes that suit a record, best first: this client's, and those that begin where the
 * user is. Of a way and its reverse only one is offered, and none that "Return trip" covers.
 */
export function routesToOffer(
  routes: readonly UsualRoute[],
  record: JobRecord,
  here: string,
): UsualRoute[] {
  const back = returnRoute(record);
  const isOnward = (route: Route): boolean =>
    samePlace(route.from, here) && !(back && samePlace(route.to, back.to));
  const rank = (route: UsualRoute): number =>
    (route.clientIds.includes(record.clientId ?? '') ? 2 : 0) +
    (samePlace(route.from, here) ? 1 : 0);
  const ranked = routes
    .filter((route) => record.segments.length === 0 || isOnward(route))
    .map((route) => ({ route, rank: rank(route) }))
    .sort((a, b) => b.rank - a.rank);
  return uniqueBy(ranked, ({ route }) => [fold(route.from), fold(route.to)].sort().join('|')).map(
    ({ route }) => route,
  );
}
