import { sql as raw } from 'drizzle-orm';

import { inList } from '@/db/prepared';
import { corrections } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { DayRange } from '@/domain/days';
import type { MileageSources } from '@/domain/exports/mileageTable';
import type { VehicleBooks } from '@/domain/exports/monthTables';
import type { Logbook } from '@/domain/logbook/logbook';
import type { JobRecord } from '@/domain/record/types';

import { readDrives } from '../logbook/drives';
import { readLocksIn, readLogbook } from '../logbook/read';
import { toCorrection } from '../records/history';
import type { Workspace } from '../workspace';
import type { ExportPlan } from './plan';
import { inScope } from './selection';

/** The records' history, and the logbooks of these vehicles. */
export async function readMileage(
  sql: Sql,
  records: JobRecord[],
  vehicleIds: (string | null)[],
  { from, to }: Partial<DayRange>,
  { isExtract }: ExportPlan,
): Promise<MileageSources> {
  const ids = records.map(({ id }) => id);
  const history = await sql
    .select()
    .from(corrections)
    .where(inList(corrections.recordId, JSON.stringify(ids)))
    .orderBy(raw`rowid`);
  const logbooks: Logbook[] = [];
  for (const vehicleId of vehicleIds) {
    if (vehicleId) logbooks.push(await readLogbook(sql, { vehicleId, from, to }));
  }
  return { records, history: history.map(toCorrection), logbooks, isExtract };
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
