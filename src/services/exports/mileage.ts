import { and, between, type SQL, sql as raw } from 'drizzle-orm';

import { inList, prepared, type Slots } from '@/db/prepared';
import { corrections, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { DayRange } from '@/domain/days';
import type { Histories } from '@/domain/exports/discretion';
import type { MileageSources } from '@/domain/exports/mileageTable';
import type { VehicleBooks } from '@/domain/exports/monthTables';
import { groupBy } from '@/domain/grouping';

import { ALL_TIME } from '../logbook/chain';
import { readDrives } from '../logbook/drives';
import { readLocksIn, readLogbook } from '../logbook/read';
import { toCorrection } from '../records/history';
import type { Workspace } from '../workspace';
import type { ExportPlan } from './plan';
import { inScope, type Stretch } from './selection';

const selectHistory = prepared((sql, { ids }: Slots<{ ids: string }>) =>
  sql
    .select()
    .from(corrections)
    .where(inList(corrections.recordId, ids))
    .orderBy(raw`rowid`),
);

const selectPrivate = prepared((sql, { ids }: Slots<{ ids: string }>) =>
  sql
    .select({ id: tripSegments.id })
    .from(tripSegments)
    .where(and(inList(tripSegments.recordId, ids), raw`+${tripSegments.tripClass} = 'private'`)),
);

async function readHistories(sql: Sql, owners: { recordId: string | null }[]): Promise<Histories> {
  const ids = JSON.stringify([...new Set(owners.map(({ recordId }) => recordId))]);
  const history = (await selectHistory(sql, { ids })).map(toCorrection);
  const entries = new Map(groupBy(history, ({ recordId }) => recordId));
  const found = await selectPrivate(sql, { ids: JSON.stringify([...entries.keys()]) });
  return { entries, privateIds: new Set(found.map(({ id }) => id)) };
}

const drivenWithin = ({ from = ALL_TIME.from, to = ALL_TIME.to }: Partial<DayRange>): SQL =>
  between(tripSegments.date, from, to);

/** One vehicle's part of the summary. `where` picks the records, and `days` are those that it covers. */
export async function readMileage(
  sql: Sql,
  { isExtract }: ExportPlan,
  vehicleId: string | null,
  { where, days }: Stretch,
): Promise<MileageSources> {
  const logbook = vehicleId
    ? await readLogbook(sql, { vehicleId, from: days.from, to: days.to })
    : null;
  const drives =
    logbook && !isExtract
      ? logbook.lines.filter(({ recordId }) => recordId)
      : await readDrives(sql, vehicleId, and(where, drivenWithin(days)));
  const histories = await readHistories(sql, [...drives, ...(logbook?.withdrawals ?? [])]);
  return { vehicleId, drives, histories, logbook, isExtract };
}

/** Each vehicle's drives without their records, which totals have no need of. */
export async function loadVehicleBooks(
  { db }: Workspace,
  { request, vehicleIds, isExtract }: ExportPlan,
): Promise<VehicleBooks[]> {
  const { from, to } = request.filter;
  const books: VehicleBooks[] = [];
  for (const vehicleId of vehicleIds) {
    const { lines, locks } = await db.read(async (sql) =>
      vehicleId && !isExtract
        ? readLogbook(sql, { vehicleId, from, to })
        : {
            lines: await readDrives(sql, vehicleId, inScope(request)),
            locks: vehicleId ? await readLocksIn(sql, { vehicleId, from, to }) : [],
          },
    );
    const steps = lines.filter(({ status }) => status !== 'voided');
    if (steps.length > 0) books.push({ vehicleId, steps, locks });
  }
  return books;
}
