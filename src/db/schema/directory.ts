import { index, integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import type { AsLocked } from '../../domain/directory';
import { DISTANCE_UNITS } from '../../domain/distanceUnits';
import { flagColumn, idColumn, textColumn } from './columns';

export const clients = sqliteTable('clients', {
  id: idColumn(),
  name: text().notNull(),
  address: textColumn(),
  contactNote: textColumn(),
  hidesPrices: flagColumn(),
  countsTravel: flagColumn(),
  builtIn: flagColumn(),
  archived: flagColumn(),
  createdAt: integer().notNull(),
  searchText: textColumn(),
});

export const projects = sqliteTable(
  'projects',
  {
    id: idColumn(),
    clientId: text()
      .notNull()
      .references(() => clients.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    code: textColumn(),
    site: textColumn(),
    archived: flagColumn(),
    createdAt: integer().notNull(),
    searchText: textColumn(),
  },
  (table) => [unique('projects_of_client').on(table.clientId, table.id)],
);

export const vehicles = sqliteTable('vehicles', {
  id: idColumn(),
  name: text().notNull(),
  plate: textColumn(),
  startOdo: integer(),
  unit: text({ enum: DISTANCE_UNITS }).notNull(),
  mode: text({ enum: ['simple', 'strict'] })
    .notNull()
    .default('simple'),
  strictFrom: text(),
  strictFromOdo: integer(),
  archived: flagColumn(),
});

export const periodLocks = sqliteTable(
  'period_locks',
  {
    id: idColumn(),
    vehicleId: text()
      .notNull()
      .references(() => vehicles.id),
    month: text().notNull(),
    lockedAt: integer().notNull(),
    asLocked: text({ mode: 'json' }).$type<AsLocked>(),
  },
  (table) => [unique('one_lock_per_month').on(table.vehicleId, table.month)],
);

export const notedReadings = sqliteTable(
  'noted_readings',
  {
    id: idColumn(),
    vehicleId: text()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    /** Its place in the chain. */
    date: text().notNull(),
    /** The day that the user gave. It is the day after `date` where it opens a month. */
    readOn: text().notNull(),
    reading: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('readings_by_vehicle').on(table.vehicleId, table.date, table.reading)],
);
