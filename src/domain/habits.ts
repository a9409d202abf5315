import type { Route } from './record/routes';
import type { Shift } from './record/time';
import type { Reference, TimeEntry } from './record/types';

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
  /** Every client that it was driven for, the latest first. */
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
