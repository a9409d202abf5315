import { sumOf } from './arithmetic';
import type { Day, DayRange } from './days';
import { addDistances, type DistanceSum } from './distance';
import type { Moment } from './moments';
import type { ClockedEntry } from './record/hoursKinds';
import type { SignState } from './record/signing';
import type { RecordType, Segment } from './record/types';

export interface RecordFilter extends Partial<DayRange> {
  clientId?: string;
  projectId?: string;
  vehicleId?: string;
  type?: RecordType;
  status?: 'draft' | 'final';
  unbilled?: boolean;
  /** Work that no signature covers as it now stands. */
  unsigned?: boolean;
}

export interface Tally {
  count: number;
  minutes: number;
  distance: DistanceSum;
}

/** In minor units. */
export interface Spending {
  currency: string;
  materials: number;
  expenses: number;
}

export type LegSummary = Omit<Segment, 'id' | 'from' | 'to' | 'purpose' | 'confirmedDistance'>;

/** A record as a list shows it. */
export interface RecordSummary {
  id: string;
  type: RecordType;
  date: Day;
  clientId: string | null;
  projectId: string | null;
  /** The route, or the first line of the work text. */
  headline: string;
  minutes: number;
  entries: ClockedEntry[];
  legs: LegSummary[];
  distance: DistanceSum;
  status: 'draft' | 'final';
  signState: SignState;
  isCorrected: boolean;
  isVoided: boolean;
}

/** Whole days, newest first, so that a day's total never depends on the next page. */
export interface RecordPage {
  records: RecordSummary[];
  /** The next page holds the days before this one. Null after the last page. */
  before: Day | null;
}

export function addTallies(parts: readonly Tally[]): Tally {
  return {
    count: sumOf(parts, (part) => part.count),
    minutes: sumOf(parts, (part) => part.minutes),
    distance: addDistances(parts.map((part) => part.distance)),
  };
}

/** Voided records stay in lists but leave every total. */
export function tally(summaries: readonly RecordSummary[]): Tally {
  const counted = summaries.filter((summary) => !summary.isVoided);
  return addTallies(counted.map(({ minutes, distance }) => ({ count: 1, minutes, distance })));
}

/** The first and the last time that a record's drives and hours name. */
export function clockSpan({
  entries,
  legs,
}: Pick<RecordSummary, 'entries' | 'legs'>): Record<'start' | 'end', Moment | null> {
  const moments = [
    ...legs.flatMap((leg) => [leg.departure, leg.arrival]),
    ...entries.flatMap(({ start, end }) => [start, end]),
  ]
    .filter((moment) => moment !== null)
    .sort((a, b) => a.at - b.at);
  return { start: moments[0] ?? null, end: moments.at(-1) ?? null };
}
