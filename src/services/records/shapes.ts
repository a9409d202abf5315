/** How a record's rows are read. `mapping.ts` says how they are written. */
import { type AnyColumn, eq, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { jsonObject, jsonRows, nullWithout } from '@/db/jsonRows';
import {
  attachments,
  expenses,
  materials,
  records,
  signatures,
  timeEntries,
  tripSegments,
} from '@/db/schema';
import type { LegSummary } from '@/domain/listing';
import type { Moment } from '@/domain/moments';
import type { ClockedEntry } from '@/domain/record/hoursKinds';
import type {
  Attachment,
  Expense,
  Material,
  Segment,
  Signature,
  TimeEntry,
  Timer,
} from '@/domain/record/types';

const moment = (at: AnyColumn<{ data: number }>, offset: typeof at): SQL<Moment | null> =>
  nullWithout(at, jsonObject<Moment>({ at, offset }));

const clocked = {
  kind: timeEntries.kind,
  start: moment(timeEntries.startAt, timeEntries.startOffset),
  end: moment(timeEntries.endAt, timeEntries.endOffset),
};

export const CLOCKED_ENTRY = jsonObject<ClockedEntry>(clocked);

export const TIME_ENTRY = jsonObject<TimeEntry>({
  id: timeEntries.id,
  ...clocked,
  breakMin: timeEntries.breakMin,
  length: timeEntries.lengthMin,
  timer: nullWithout(timeEntries.timed, jsonObject<Timer>({ pausedAt: timeEntries.pausedAt })),
  pauses: timeEntries.pauses,
});

export const MATERIAL = jsonObject<Material>({
  id: materials.id,
  name: materials.name,
  quantity: materials.qtyMilli,
  unit: materials.unit,
  unitPrice: materials.unitPrice,
});

export const EXPENSE = jsonObject<Expense>({
  id: expenses.id,
  category: expenses.category,
  amount: expenses.amountMinor,
  vatRate: expenses.vatRate,
  receiptId: expenses.receiptAttachmentId,
  ownCost: expenses.ownCost,
});

const leg = {
  vehicleId: tripSegments.vehicleId,
  tripClass: tripSegments.tripClass,
  odoStart: tripSegments.odoStart,
  odoEnd: tripSegments.odoEnd,
  distance: tripSegments.distanceMilli,
  unit: tripSegments.unit,
  departure: moment(tripSegments.departureAt, tripSegments.departureOffset),
  arrival: moment(tripSegments.arrivalAt, tripSegments.arrivalOffset),
};

export const LEG_SUMMARY = jsonObject<LegSummary>(leg);

export const SEGMENT = jsonObject<Segment>({
  id: tripSegments.id,
  from: tripSegments.from,
  to: tripSegments.to,
  purpose: tripSegments.purpose,
  confirmedDistance: tripSegments.confirmedMilli,
  ...leg,
});

export const ATTACHMENT = jsonObject<Attachment>({
  id: attachments.id,
  kind: attachments.kind,
  path: attachments.path,
  mime: attachments.mime,
  caption: attachments.caption,
  createdAt: attachments.createdAt,
});

export const SIGNATURE = jsonObject<Signature>({
  id: signatures.id,
  signerName: signatures.signerName,
  attachmentId: signatures.attachmentId,
  signedAt: jsonObject<Moment>({ at: signatures.signedAt, offset: signatures.signedOffset }),
  content: signatures.content,
  party: signatures.party,
  hidPrices: signatures.hidPrices,
});

/** For a query on `records`: each record's rows, in their order. */
export function ownRows<Row>(
  object: SQL<Row>,
  table: SQLiteTable & Record<'recordId' | 'seq', AnyColumn>,
): SQL<Row[]> {
  return jsonRows(object, table, eq(table.recordId, records.id), table.seq);
}
