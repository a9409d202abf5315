import type { Day as Weekday } from 'date-fns';

import { periodRange, type Day, type Period } from './days';
import type { RecordFilter } from './listing';

/** A filter as the user chose it. A period such as "this month" moves on with the calendar. */
export interface ChosenFilter extends RecordFilter {
  period?: Period;
}

/** What Home remembers between launches. It is stored unencrypted, so it holds no typed text. */
export interface HomeView {
  /** What the figures cover while no filter is set. */
  figures: 'thisWeek' | 'thisMonth';
  filter: ChosenFilter;
}

export const FIRST_HOME_VIEW: HomeView = { figures: 'thisWeek', filter: {} };

export function resolveFilter(
  { period, ...filter }: ChosenFilter,
  today: Day,
  weekStartsOn: Weekday,
): RecordFilter {
  return period ? { ...filter, ...periodRange(period, today, weekStartsOn) } : filter;
}

export function isFiltering(filter: ChosenFilter): boolean {
  return Object.values(filter).some(Boolean);
}
