import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DISTANCE_UNITS } from '../../domain/distanceUnits';
import { LANGUAGES } from '../../domain/settings';
import { flagColumn, textColumn } from './columns';
import { vehicles } from './directory';
import { attachments } from './rows';

/** One row, written when the user leaves the first screen. */
export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey().default(1),
    currency: text().notNull(),
    unit: text({ enum: DISTANCE_UNITS }).notNull(),
    defaultVat: integer(),
    companyName: textColumn(),
    companyAddress: textColumn(),
    companyContact: textColumn(),
    logoAttachmentId: text().references(() => attachments.id, { onDelete: 'set null' }),
    appLock: flagColumn(),
    locale: text({ enum: LANGUAGES }),
    proActive: flagColumn(),
    homeBase: textColumn(),
    defaultVehicleId: text().references(() => vehicles.id, { onDelete: 'set null' }),
    lastBackupAt: integer(),
  },
  () => [check('one_settings_row', sql`id = 1`)],
);
