import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import {
  CHANGE_KINDS,
  type ChangedEntity,
  type ChangedField,
  type HistoryValue,
} from '../../domain/record/history';
import { SIGN_STATES } from '../../domain/record/signing';
import { RECORD_TYPES, type Suggested } from '../../domain/record/types';
import { flagColumn, idColumn, textColumn } from './columns';
import { clients, projects } from './directory';

export const records = sqliteTable(
  'records',
  {
    id: idColumn(),
    type: text({ enum: RECORD_TYPES }).notNull(),
    date: text().notNull(),
    clientId: text().references(() => clients.id),
    projectId: text(),
    status: text({ enum: ['draft', 'final'] }).notNull(),
    currency: text().notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    finalizedAt: integer(),
    voidedAt: integer(),
    stopRank: integer(),
    isRetold: flagColumn(),
    reportNumber: text(),
    // Derived by the domain's rules at every write, so that lists and sums read this table alone.
    netMinutes: integer().notNull(),
    kmMilli: integer().notNull(),
    miMilli: integer().notNull(),
    signState: text({ enum: SIGN_STATES }).notNull(),
    headline: textColumn(),
    billable: flagColumn(),
    // The long texts come last, where a list does not have to read past them.
    quoteRef: textColumn(),
    orderRef: textColumn(),
    claimRef: textColumn(),
    unread: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
    suggested: text({ mode: 'json' }).$type<Suggested>().notNull().default({ marks: {} }),
    searchText: textColumn(),
    workText: textColumn(),
  },
  (table) => [
    foreignKey({
      columns: [table.clientId, table.projectId],
      foreignColumns: [projects.clientId, projects.id],
    }),
    uniqueIndex('one_record_per_number')
      .on(table.reportNumber)
      .where(sql`report_number IS NOT NULL`),
    index('records_by_date').on(table.date, table.createdAt),
    index('records_by_client').on(table.clientId, table.date, table.createdAt),
    index('records_by_project').on(table.projectId, table.date, table.createdAt),
    index('records_by_type').on(table.type, table.date, table.createdAt),
    index('records_by_status').on(table.status, table.date, table.createdAt),
    index('records_by_change').on(table.updatedAt, table.createdAt),
    index('records_by_stop')
      .on(table.stopRank)
      .where(sql`stop_rank IS NOT NULL`),
    index('records_signed_for_client')
      .on(table.clientId, table.date, table.createdAt)
      .where(sql`sign_state <> 'unsigned'`),
  ],
);

/** The last report number given in each year. It outlives the record that got it. */
export const reportCounters = sqliteTable('report_counters', {
  year: text().primaryKey(),
  last: integer().notNull(),
});

export const corrections = sqliteTable(
  'corrections',
  {
    id: idColumn(),
    recordId: text().references(() => records.id, { onDelete: 'cascade' }),
    groupId: text().notNull(),
    seq: integer().notNull(),
    kind: text({ enum: CHANGE_KINDS }).notNull(),
    entity: text().$type<ChangedEntity>().notNull(),
    entityId: text().notNull(),
    subject: textColumn(),
    field: text().$type<ChangedField>().notNull(),
    oldValue: text({ mode: 'json' }).$type<HistoryValue>().notNull(),
    newValue: text({ mode: 'json' }).$type<HistoryValue>().notNull(),
    reason: text().notNull(),
    at: integer().notNull(),
    atOffset: integer().notNull(),
  },
  (table) => [
    index('corrections_by_record').on(table.recordId),
    index('corrections_by_entity').on(table.entityId),
  ],
);

/** A record has one for each time that it was billed. It is no part of the record. */
export const billedMarks = sqliteTable(
  'billed_marks',
  {
    /** Shared by the records of one billing preparation. */
    batchId: text().notNull(),
    recordId: text()
      .notNull()
      .references(() => records.id, { onDelete: 'cascade' }),
    billedOn: text().notNull(),
    /** How many of the history's entries that bear on a bill there were. */
    changesSeen: integer().notNull(),
  },
  (table) => [index('marks_by_record').on(table.recordId, table.changesSeen)],
);
