import { minorDigits } from '../currencies';
import { type Day, type Month, monthRange } from '../days';
import type { Formatter } from '../display/formatter';
import { hundredthsOfHours, showClock, showLength, showScaled } from '../display/numbers';
import { convertDistance, convertFinely, type Distance } from '../distance';
import type { DistanceUnit } from '../distanceUnits';
import { clockOf, dayOf, type Moment } from '../moments';
import type { Region } from '../region';
import { remembering } from '../remembering';

/** A kind of value's two spellings: for people in a PDF, and for spreadsheets in a CSV. */
export interface Spelling<Value = unknown> {
  shown(value: Value, format: Formatter): string;
  plain(value: Value, region: Region): string;
}

export type Cell = string | { value: unknown; spelling: Spelling };

export interface Column<Line> {
  title: string;
  cell(line: Line): Cell;
}

export function shownText(cell: Cell, format: Formatter): string {
  return typeof cell === 'string' ? cell : cell.spelling.shown(cell.value, format);
}

/** A missing value makes an empty cell, never a zero. */
function figure<Value>(
  shown: (value: Value, format: Formatter) => string,
  plain: (value: Value, region: Region) => string,
): (value: Value | null | undefined) => Cell {
  const spelling: Spelling<Value> = { shown, plain };
  return (value) => (value === null || value === undefined ? '' : { value, spelling });
}

export const dayCell = figure<Day>(
  (day, format) => format.day(day, 'numeric'),
  (day) => day,
);

export const monthCell = figure<Month>(
  (month, format) => format.day(monthRange(month).from, 'month'),
  (month) => month,
);

export const timeCell = figure<Moment>(
  (moment, format) => format.time(moment),
  (moment, region) => `${dayOf(moment)} ${showClock(clockOf(moment), region)}`,
);

export const wholeCell = figure<number>((value, format) => format.whole(value), String);

export const hoursCell = figure<number>(
  (minutes, format) => format.hours(minutes),
  (minutes, region) => showScaled(hundredthsOfHours(minutes), 2, region, 2),
);

/** Hours and minutes, such as 0:50, which a spreadsheet reads as a length of time. */
export const lengthCell = figure<number>((minutes, format) => format.length(minutes), showLength);

export const distanceCell = figure<Distance>(
  (distance, format) => format.distance(distance),
  ({ milli }, region) => showScaled(milli, 3, region),
);

export const quantityCell = figure<number>(
  (milli, format) => format.quantity(milli),
  (milli, region) => showScaled(milli, 3, region),
);

export const rateCell = figure<number>(
  (millionths, format) => format.rate(millionths),
  (millionths, region) => showScaled(millionths, 4, region),
);

const moneyIn = remembering((currency: string) => {
  const digits = minorDigits(currency);
  return figure<number>(
    (value, format) => format.money(value, currency),
    (value, region) => showScaled(value, digits, region, digits),
  );
});

export function moneyCell(minor: number | null | undefined, currency: string): Cell {
  return moneyIn(currency)(minor);
}

/** Such as "0.83 h (0:50)". */
export function hoursBothWays(minutes: number, format: Formatter): string {
  return `${format.hours(minutes)} (${format.length(minutes)})`;
}

/** A CSV column that adds up, whichever units its lines were driven in. */
export function oneUnitColumn<Line>(
  title: string,
  unit: DistanceUnit,
  distanceOf: (line: Line) => Distance | null | undefined,
): Column<Line> {
  const cell = figure<Distance>(
    (distance, format) => format.distance({ milli: convertDistance(distance, unit), unit }),
    (distance, region) => showScaled(convertFinely(distance, unit), 6, region),
  );
  return { title: `${title} (${unit})`, cell: (line) => cell(distanceOf(line)) };
}
