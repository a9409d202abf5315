import { monthOf, monthRange, shiftDay, type Month } from '../days';

/** Every month from the newest to the oldest of `known`: one without trips can be locked too. */
export function monthsSpanning(known: readonly Month[]): Month[] {
  const sorted = [...known].sort();
  const oldest = sorted[0] ?? '';
  const months: Month[] = [];
  let month = sorted.at(-1);
  while (month !== undefined && month >= oldest) {
    months.push(month);
    month = monthOf(shiftDay(monthRange(month).from, -1));
  }
  return months;
}
