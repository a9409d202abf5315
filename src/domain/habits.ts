import { byId } from './directory';
import type { Route } from './record/routes';
import { patchRow } from './record/rows';
import type { JobRecord, TimeEntry } from './record/types';
import { fold, isBlank } from './text';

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
  /** Null where nobody has chosen yet. */
  ownCost: boolean | null;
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

export type Whereabouts = Pick<Habits, 'clientIds' | 'places' | 'routes'>;

/** A time entry of another record, which an entry in the editor may overlap. */
export interface NearbyEntry extends Pick<TimeEntry, 'kind' | 'start' | 'end'> {
  clientId: string | null;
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
