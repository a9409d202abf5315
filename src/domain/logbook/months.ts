import type { Month } from '../days';

const indexOf = (month: Month): number =>
  Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;

function monthAt(index: number): Month {
  const [year, month] = [Math.floor(index / 12), (index % 12) + 1];
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}`;
}

/** Every month from the newest to the oldest of `known`: one without trips can be locked too. */
export function monthsSpanning(known: readonly Month[]): Month[] {
  const indexes = known.map(indexOf);
  const newest = Math.max(...indexes);
  const length = newest - Math.min(...indexes) + 1;
  return Array.from({ length }, (_, back) => monthAt(newest - back));
}
