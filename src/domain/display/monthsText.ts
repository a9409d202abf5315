import { type Month, monthOf, monthRange, shiftDay } from '../days';
import type { Formatter } from './formatter';

/** Such as "January 2026 – March 2026, May 2026". The months come oldest first. */
export function monthsText(months: readonly Month[], format: Formatter): string {
  const runs: [Month, Month][] = [];
  for (const month of months) {
    const run = runs.at(-1);
    if (run && monthOf(shiftDay(monthRange(run[1]).to, 1)) === month) run[1] = month;
    else runs.push([month, month]);
  }
  const nameOf = (month: Month): string => format.day(monthRange(month).from, 'month');
  return runs.map((run) => [...new Set(run)].map(nameOf).join(' – ')).join(', ');
}
