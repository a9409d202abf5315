import type {
  expenses,
  materials,
  records,
  signatures,
  timeEntries,
  tripSegments,
} from '@/db/schema';
import { isBillable } from '@/domain/record/billing';
import { headlineOf, searchTextOf } from '@/domain/record/lifecycle';
import { signState } from '@/domain/record/signing';
import { recordTotals } from '@/domain/record/totals';
import type {
  Expense,
  JobRecord,
  Material,
  Segment,
  Signature,
  TimeEntry,
} from '@/domain/record/types';
import { fold } from '@/domain/text';

type StoredRecord = typeof records.$inferSelect;
type StoredTime = typeof timeEntries.$inferSelect;
type StoredMaterial = typeof materials.$inferSelect;
type StoredExpense = typeof expenses.$inferSelect;
type StoredSegment = typeof tripSegments.$inferSelect;
type StoredSignature = typeof signatures.$inferSelect;

/** The columns that place a row in its record are added by the writer. */
type Own<Row> = Omit<Row, 'recordId' | 'seq'>;

/** What lists and sums read in place of a record's rows. A change of rule needs a new version. */
export const DERIVED_COLUMNS = [
  'netMinutes',
  'kmMilli',
  'miMilli',
  'signState',
  'headline',
  'billable',
  'searchText',
] as const;
export type DerivedColumn = (typeof DERIVED_COLUMNS)[number];

export function derivedColumns(record: JobRecord): Pick<StoredRecord, DerivedColumn> {
  const { minutes, distance } = recordTotals(record);
  return {
    netMinutes: minutes,
    kmMilli: distance.km,
    miMilli: distance.mi,
    signState: signState(record),
    headline: headlineOf(record),
    billable: isBillable(record),
    searchText: searchTextOf(record),
  };
}

export function headerColumns(record: JobRecord): Omit<StoredRecord, 'updatedAt' | DerivedColumn> {
  const { times, materials, expenses, segments, attachments, signature, ...header } = record;
  return header;
}

export function timeColumns({
  id,
  kind,
  start,
  end,
  breakMin,
  length,
  timer,
  pauses,
}: TimeEntry): Own<StoredTime> {
  return {
    id,
    startAt: start?.at ?? null,
    startOffset: start?.offset ?? null,
    endAt: end?.at ?? null,
    endOffset: end?.offset ?? null,
    breakMin,
    kind,
    lengthMin: length,
    timed: timer && 1,
    pausedAt: timer?.pausedAt ?? null,
    pauses,
  };
}

export function materialColumns({ quantity, ...row }: Material, date: string): Own<StoredMaterial> {
  return { ...row, qtyMilli: quantity, nameKey: fold(row.name), date };
}

export function expenseColumns({ amount, receiptId, ...row }: Expense): Own<StoredExpense> {
  return { ...row, amountMinor: amount, receiptAttachmentId: receiptId };
}

export function segmentColumns(
  { distance, confirmedDistance, departure, arrival, ...row }: Segment,
  date: string,
): Own<StoredSegment> {
  return {
    ...row,
    date,
    fromKey: fold(row.from),
    toKey: fold(row.to),
    distanceMilli: distance,
    confirmedMilli: confirmedDistance,
    departureAt: departure?.at ?? null,
    departureOffset: departure?.offset ?? null,
    arrivalAt: arrival?.at ?? null,
    arrivalOffset: arrival?.offset ?? null,
  };
}

export function signatureColumns({ signedAt, ...row }: Signature): Own<StoredSignature> {
  return { ...row, signedAt: signedAt.at, signedOffset: signedAt.offset };
}
