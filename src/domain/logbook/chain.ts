import { MILLI, sumOf } from '../arithmetic';
import type { Day } from '../days';
import type { Vehicle } from '../directory';
import { countedDistance } from '../distance';
import { blankSegment } from '../record/blankRows';
import type { JobRecord, Segment } from '../record/types';

/** A segment on the date of its record. */
export interface Drive {
  date: Day;
  segment: Segment;
}

/** What a vehicle's chain is made of. A reading without a drive is one that ends where it starts. */
export interface LoggedDrive extends Drive {
  /** Null for a reading. */
  recordId: string | null;
  clientId: string | null;
  reportNumber: string | null;
  status: 'draft' | 'final' | 'voided' | 'noted' | 'strictStart';
  createdAt: number;
  /** The day that the user gave for a reading. */
  readOn?: Day;
}

/** Two readings that should be one. It is an overlap when `found` is the lower. */
export interface Gap {
  /** Where the previous segment ended, or the reading that the logbook begins with. */
  expected: number;
  found: number;
}

/** Where one reading of the chain meets the next. */
export interface Joint extends Gap {
  /** Null after the vehicle's start odometer. */
  before: LoggedDrive | null;
  after: LoggedDrive;
  /** The drives between the two that have no end reading to go on from. */
  between: LoggedDrive[];
  /** Whether the two readings must be one. */
  isStrict: boolean;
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

export function readingEntry(
  { id: vehicleId, unit }: Vehicle,
  {
    id,
    reading,
    ...entry
  }: { id: string; reading: number } & Pick<
    LoggedDrive,
    'date' | 'readOn' | 'createdAt' | 'status'
  >,
): LoggedDrive {
  const segment = { ...blankSegment(id), vehicleId, unit, odoStart: reading, odoEnd: reading };
  return { ...entry, segment, recordId: null, clientId: null, reportNumber: null };
}

export function drivesOf(
  { id, clientId, reportNumber, date, createdAt, status, voidedAt, segments }: JobRecord,
  vehicleId: string | null,
): LoggedDrive[] {
  return segments
    .filter((segment) => segment.vehicleId === vehicleId)
    .map((segment) => ({
      date,
      segment,
      recordId: id,
      clientId,
      reportNumber,
      createdAt,
      status: voidedAt === null ? status : 'voided',
    }));
}

export function isCounted({ status }: LoggedDrive): boolean {
  return status === 'draft' || status === 'final';
}

/** In thousandths of the vehicle's unit. */
export function lengthOf(drives: readonly Drive[]): number {
  return sumOf(drives, ({ segment }) => countedDistance(segment)?.milli ?? 0);
}

/** What lies between two readings and in no segment, in thousandths. */
export function unrecordedIn({ expected, found, between }: Joint): number {
  return Math.max(0, (found - expected) * MILLI - lengthOf(between));
}

/** Distances that were entered by hand never meet whole readings exactly. */
export function isBreak(joint: Joint): boolean {
  return isOverlap(joint) || (joint.isStrict ? gapSize(joint) > 0 : unrecordedIn(joint) >= MILLI);
}
