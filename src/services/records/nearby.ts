import { and, between, eq } from 'drizzle-orm';

import { prepared, type Slots } from '@/db/prepared';
import { records, timeEntries } from '@/db/schema';
import { type Day, type DayRange, shiftDay } from '@/domain/days';
import type { NearbyEntry } from '@/domain/habits';

import { otherRecords } from '../memory/teaching';
import type { Workspace } from '../workspace';
import { TIME_ENTRY } from './shapes';

export interface RecordDay {
  recordId: string;
  date: Day;
}

/** An entry that began this many days earlier may still be running. */
export const LONGEST_SHIFT_DAYS = 3;

const selectEntries = prepared(
  (sql, { recordId, from, to }: Slots<DayRange & { recordId: string }>) =>
    sql
      .select({ entry: TIME_ENTRY, clientId: records.clientId })
      .from(records)
      .crossJoin(timeEntries)
      .where(
        and(
          between(records.date, from, to),
          eq(timeEntries.recordId, records.id),
          otherRecords(recordId),
        ),
      ),
);

/** The time entries of other records that an entry on this date could overlap. */
export async function loadNearbyEntries(
  { db }: Workspace,
  { recordId, date }: RecordDay,
): Promise<NearbyEntry[]> {
  const [from, to] = [shiftDay(date, -LONGEST_SHIFT_DAYS), shiftDay(date, LONGEST_SHIFT_DAYS)];
  const rows = await db.read((sql) => selectEntries(sql, { recordId, from, to }));
  return rows.map(({ entry, clientId }) => ({ ...entry, clientId }));
}
