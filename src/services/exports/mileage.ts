import { inArray, sql as raw } from 'drizzle-orm';

import { corrections } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { DayRange } from '@/domain/days';
import type { ExportContext } from '@/domain/exports/context';
import type { MileageSources } from '@/domain/exports/mileageTable';
import type { Logbook } from '@/domain/logbook/logbook';
import type { JobRecord } from '@/domain/record/types';

import { readLogbook } from '../logbook/read';
import { toCorrection } from '../records/history';

/** The records' history, and the logbooks of the strict ones among these vehicles. */
export async function readMileage(
  sql: Sql,
  records: JobRecord[],
  vehicleIds: (string | null)[],
  { from, to }: Partial<DayRange>,
  context: ExportContext,
): Promise<MileageSources> {
  const ids = records.map(({ id }) => id);
  const history = await sql
    .select()
    .from(corrections)
    .where(inArray(corrections.recordId, ids))
    .orderBy(raw`rowid`);
  const logbooks: Logbook[] = [];
  for (const vehicleId of vehicleIds) {
    if (vehicleId && context.vehicle(vehicleId)?.mode === 'strict')
      logbooks.push(await readLogbook(sql, { vehicleId, from, to }));
  }
  return { records, history: history.map(toCorrection), logbooks };
}
