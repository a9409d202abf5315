import { and, between, eq, sql as raw } from 'drizzle-orm';

import { records, signatures, timeEntries } from '@/db/schema';
import { shiftDay } from '@/domain/days';
import { clientHabitsFrom, type ClientHabits, type NearbyEntry } from '@/domain/habits';

import { matchesFilter, NEWEST_FIRST } from '../records/filters';
import { toTimeEntry } from '../records/mapping';
import { readRecords } from '../records/read';
import type { Workspace } from '../workspace';
import type { RecordDay } from './driving';
import { otherRecords } from './habits';

export interface ClientQuery {
  recordId: string;
  clientId: string;
  projectId: string | null;
}

const RECENT_JOBS = 12;
/** An entry that began this many days earlier may still be running. */
const LONGEST_SHIFT_DAYS = 3;
/** Worded as its index is, which spares a walk through the records of a client who never signs. */
const IS_SIGNED = raw`${records.signState} <> 'unsigned'`;

export function loadClientHabits(
  { db }: Workspace,
  { recordId, clientId, projectId }: ClientQuery,
): Promise<ClientHabits> {
  return db.read(async (sql) => {
    const recentIds = async (project?: string): Promise<string[]> => {
      const rows = await sql
        .select({ id: records.id })
        .from(records)
        .where(and(matchesFilter({ clientId, projectId: project }), otherRecords(recordId)))
        .orderBy(...NEWEST_FIRST)
        .limit(RECENT_JOBS);
      return rows.map(({ id }) => id);
    };
    // Whatever the project adds is older than the rest, so the order stays newest first.
    const ids = new Set([...(await recentIds()), ...(projectId ? await recentIds(projectId) : [])]);
    const [signed] = await sql
      .select({ name: signatures.signerName })
      .from(records)
      .crossJoin(signatures)
      .where(and(eq(records.clientId, clientId), IS_SIGNED, eq(signatures.recordId, records.id)))
      .orderBy(...NEWEST_FIRST)
      .limit(1);
    return {
      ...clientHabitsFrom(await readRecords(sql, [...ids]), projectId),
      signerName: signed?.name ?? '',
    };
  });
}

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
