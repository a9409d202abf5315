import { byId } from './directory';
import { returnRoute, samePlace, type Route } from './record/routes';
import { patchRow } from './record/rows';
import { shiftsOf, type Shift } from './record/time';
import type { JobRecord, Reference, TimeEntry } from './record/types';
import { fold, isBlank, tidyLine, uniqueBy } from './text';
import { standingIn, usualHours, usualVisits, type Standing, type UsualDay } from './usualDay';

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
  hoursKinds: Phrase[];
}

/** What a job for one client usually looks like. */
export interface ClientHabits {
  visits: UsualDay[];
  hours: Shift[];
  lastShifts: Shift[];
  standing: Standing;
  descriptions: Phrase[];
  signerName: string;
  references: Record<Reference, string[]>;
}

/** A time entry of another record, which an entry in the editor may overlap. */
export interface NearbyEntry extends Pick<TimeEntry, 'kind' | 'start' | 'end'> {
  clientId: string | null;
}

/** From a client's recent records, newest first. */
export function clientHabitsFrom(
  recent: readonly JobRecord[],
  projectId: string | null,
): Omit<ClientHabits, 'signerName'> {
  const onProject = recent.filter((record) => record.projectId === projectId);
  // Another project may be another site with other hours, so this project's own days come first.
  const [ownVisits, ownHours] = [usualVisits(onProject), usualHours(onProject)];
  const isChosen = projectId !== null;
  const references = (name: Reference): string[] =>
    uniqueBy(onProject.map((record) => tidyLine(record[name])).filter(Boolean), fold);

  return {
    visits: isChosen && ownVisits.length > 0 ? ownVisits : usualVisits(recent),
    hours: isChosen && ownHours.length > 0 ? ownHours : usualHours(recent),
    standing: standingIn(isChosen ? onProject : recent),
    descriptions: [...onProject, ...recent]
      .map(({ workText }) => ({ text: workText.trim(), key: fold(workText) }))
      .filter(({ key }) => key !== ''),
    lastShifts: recent.map(shiftsOf).find((shifts) => shifts.length > 0) ?? [],
    references: {
      quoteRef: references('quoteRef'),
      orderRef: references('orderRef'),
      claimRef: references('claimRef'),
    },
  };
}

/** Gives a new expense the rate that its category last had. One with an amount keeps its own. */
export function withUsualRate(
  record: JobRecord,
  id: string,
  known: readonly KnownCategory[],
): JobRecord {
  const expense = byId(record.expenses, id);
  if (!expense || expense.amount !== null || isBlank(expense.category)) return record;
  const key = fold(expense.category);
  const sibling = [...record.expenses]
    .reverse()
    .find((row) => row.id !== id && fold(row.category) === key);
  const { vatRate } = sibling ?? known.find((category) => category.key === key) ?? expense;
  return vatRate === null || vatRate === expense.vatRate
    ? record
    : patchRow(record, 'expenses', id, { vatRate });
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
