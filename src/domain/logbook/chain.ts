import type { Day } from '../days';
import { isStrictOn, type Vehicle } from '../directory';
import type { Segment } from '../record/types';

/** A segment on the date of its record. */
export interface Drive {
  date: Day;
  segment: Segment;
}

/** Two readings that should be one. It is an overlap when `found` is the lower. */
export interface Gap {
  /** Where the previous segment ended, or the reading that the logbook begins with. */
  expected: number;
  found: number;
}

export interface ChainBreak extends Gap {
  /** Null before the first segment of the logbook. */
  before: Drive | null;
  after: Drive;
}

export function isOverlap({ expected, found }: Gap): boolean {
  return found < expected;
}

export function gapSize({ expected, found }: Gap): number {
  return Math.abs(found - expected);
}

export function sameGap(a: Gap, b: Gap): boolean {
  return a.expected === b.expected && a.found === b.found;
}

function compare<Value extends string | number>(a: Value, b: Value): number {
  return a < b ? -1 : Number(a > b);
}

/** By date, then by reading. Segments without readings keep their order, at the end of their day. */
export function inChainOrder<
  Item extends { date: Day; segment: Pick<Segment, 'odoStart' | 'odoEnd'> },
>(drives: readonly Item[]): Item[] {
  return [...drives].sort(
    (a, b) =>
      compare(a.date, b.date) ||
      compare(a.segment.odoStart ?? Infinity, b.segment.odoStart ?? Infinity) ||
      compare(a.segment.odoEnd ?? Infinity, b.segment.odoEnd ?? Infinity),
  );
}

/**
 * Every place where a strict segment does not start at the previous end. The first of `drives`
 * follows the vehicle's own reading. A draft's segment joins once both of its readings make sense.
 */
export function chainBreaks(vehicle: Vehicle, drives: readonly Drive[]): ChainBreak[] {
  const breaks: ChainBreak[] = [];
  let before: Drive | null = null;
  let expected = vehicle.strictFromOdo ?? vehicle.startOdo;
  for (const after of inChainOrder(drives)) {
    const { odoStart: found, odoEnd } = after.segment;
    if (!isStrictOn(vehicle, after.date) || found === null || odoEnd === null || odoEnd < found)
      continue;
    if (expected !== null && found !== expected) breaks.push({ expected, found, before, after });
    before = after;
    expected = odoEnd;
  }
  return breaks;
}
