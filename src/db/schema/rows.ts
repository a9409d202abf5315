import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { DISTANCE_UNITS } from '../../domain/distanceUnits';
import { type Party, type Pause, TRIP_CLASSES } from '../../domain/record/types';
import { flagColumn, idColumn, textColumn } from './columns';
import { vehicles } from './directory';
import { records } from './records';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
const rowColumns = () => ({
  id: idColumn(),
  recordId: text()
    .notNull()
    .references(() => records.id, { onDelete: 'cascade' }),
  seq: integer().notNull(),
});

export const attachments = sqliteTable(
  'attachments',
  {
    ...rowColumns(),
    // The company logo belongs to no record.
    recordId: text().references(() => records.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['photo', 'receipt', 'signature', 'logo'] }).notNull(),
    path: text().notNull(),
    mime: text().notNull(),
    caption: textColumn(),
    createdAt: integer().notNull(),
  },
  (table) => [index('attachments_by_record').on(table.recordId, table.seq)],
);

export const timeEntries = sqliteTable(
  'time_entries',
  {
    ...rowColumns(),
    kind: text().notNull().default('work'),
    startAt: integer(),
    startOffset: integer(),
    endAt: integer(),
    endOffset: integer(),
    breakMin: integer(),
    lengthMin: integer(),
    /** 1 while the timer runs or is paused, and otherwise null. */
    timed: integer(),
    pausedAt: integer(),
    pauses: text({ mode: 'json' }).$type<Pause[]>().notNull().default([]),
  },
  (table) => [
    index('time_entries_by_record').on(table.recordId, table.seq),
    uniqueIndex('one_timer')
      .on(table.timed)
      .where(sql`timed IS NOT NULL`),
  ],
);

export const materials = sqliteTable(
  'materials',
  {
    ...rowColumns(),
    name: textColumn(),
    nameKey: textColumn(),
    qtyMilli: integer(),
    unit: textColumn(),
    unitPrice: integer(),
    /** The record's date, repeated here so that an index finds the latest price. */
    date: text().notNull(),
  },
  (table) => [
    index('materials_by_record').on(table.recordId, table.seq),
    index('materials_by_name').on(table.nameKey, table.date),
  ],
);

export const expenses = sqliteTable(
  'expenses',
  {
    ...rowColumns(),
    category: textColumn(),
    amountMinor: integer(),
    vatRate: integer(),
    /** Null in rows of version 1, which are passed on without anyone having chosen so. */
    ownCost: integer({ mode: 'boolean' }),
    receiptAttachmentId: text().references(() => attachments.id),
  },
  (table) => [
    index('expenses_by_record').on(table.recordId, table.seq),
    index('expenses_by_receipt').on(table.receiptAttachmentId),
  ],
);

export const tripSegments = sqliteTable(
  'trip_segments',
  {
    ...rowColumns(),
    vehicleId: text().references(() => vehicles.id),
    /** The record's date, repeated here so that an index holds each vehicle's chain in order. */
    date: text().notNull(),
    from: textColumn(),
    to: textColumn(),
    fromKey: textColumn(),
    toKey: textColumn(),
    purpose: textColumn(),
    tripClass: text({ enum: TRIP_CLASSES }).notNull(),
    odoStart: integer(),
    odoEnd: integer(),
    distanceMilli: integer(),
    unit: text({ enum: DISTANCE_UNITS }).notNull(),
    confirmedMilli: integer(),
    departureAt: integer(),
    departureOffset: integer(),
    arrivalAt: integer(),
    arrivalOffset: integer(),
  },
  (table) => [
    index('segments_by_record').on(table.recordId, table.seq),
    index('segments_by_vehicle').on(table.vehicleId, table.date, table.odoStart),
    index('segments_with_readings')
      .on(table.vehicleId, table.date)
      .where(sql`coalesce(odo_end, odo_start) IS NOT NULL`),
    index('segments_not_business')
      .on(table.recordId)
      .where(sql`trip_class <> 'business'`),
    index('segments_by_places').on(table.toKey, table.fromKey, table.date),
  ],
);

export const signatures = sqliteTable(
  'signatures',
  {
    id: idColumn(),
    recordId: text()
      .notNull()
      .unique('one_signature_per_record')
      .references(() => records.id, { onDelete: 'cascade' }),
    signerName: text().notNull(),
    attachmentId: text()
      .notNull()
      .references(() => attachments.id),
    signedAt: integer().notNull(),
    signedOffset: integer().notNull(),
    content: text().notNull(),
    party: text({ mode: 'json' }).$type<Party>(),
    hidPrices: flagColumn(),
  },
  (table) => [index('signatures_by_attachment').on(table.attachmentId)],
);
