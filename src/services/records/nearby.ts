import { and, between, eq } from 'drizzle-orm';

import { records, timeEntries } from '@/db/schema';
import { type Day, shiftDay } from '@/domain/days';
import type { NearbyEntry } from '@/domain/habits';

import { otherRecords } from '../memory/teaching';
import type { Workspace } from '../workspace';
import { toTimeEntry } from './mapping';

export interface RecordDay {
  recordId: string;
  date: Day;
}

/** An entry that began this many days earlier may still be running. */
export const LONGEST_SHIFT_DAYS = 3;

/** The time entries of other records that an entry on this date could overlap. */
export async function loadNearbyEntries(
  { db }: Workspace,
  { recordId, date }: RecordDay,
): Promise<NearbyEntry[]> {
  const around = between(
    records.date,
    shiftDay(date, -LONGEST_SHIFT_DAYS),
    shiftDay(date, LONGEST_SHIFT_DAYS),
  );
  const rows = await db.read((sql) =>
    sql
      .select({ entry: timeEntries, clientId: records.clientId })
      .from(records)
      .crossJoin(timeEntries)
      .where(and(around, eq(timeEntries.recordId, records.id), otherRecords(recordId))),
  );
  return rows.map(({ entry, clientId }) => ({ ...toTimeEntry(entry), clientId }));
}
