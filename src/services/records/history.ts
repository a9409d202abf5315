import { and, asc, eq, gte, inArray, isNull, ne, or, sql as raw } from 'drizzle-orm';

import { corrections, records } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Moment } from '@/domain/moments';
import type { Change, Correction } from '@/domain/record/history';
import type { JobRecord } from '@/domain/record/types';
import { newId } from '@/platform/crypto/ids';

import type { Workspace } from '../workspace';
import { readRecord } from './read';

export interface ChangeSet {
  recordId: string | null;
  changes: Change[];
  reason: string;
  at: Moment;
}

/** For a query on `records`. A first signature corrects nothing. */
export const IS_CORRECTED = raw`EXISTS (SELECT 1 FROM corrections
  WHERE corrections.record_id = records.id AND (corrections.kind IN ('edit', 'remove')
    OR (corrections.kind = 'add' AND corrections.entity <> 'signature')))`;

export async function isCorrected({ db }: Workspace, recordId: string): Promise<boolean> {
  return (
    (await db.read((sql) => sql.$count(records, and(eq(records.id, recordId), IS_CORRECTED)))) > 0
  );
}

export async function appendHistory(
  sql: Sql,
  { recordId, changes, reason, at }: ChangeSet,
): Promise<void> {
  const shared = { recordId, groupId: newId(), reason, at: at.at, atOffset: at.offset };
  for (const [seq, change] of changes.entries()) {
    await sql.insert(corrections).values({ id: newId(), seq, ...shared, ...change });
  }
}

export function toCorrection({
  at,
  atOffset,
  seq,
  ...row
}: typeof corrections.$inferSelect): Correction {
  return { ...row, at: { at, offset: atOffset } };
}

/** Oldest first: the record's own entries, and renames of what it names since it became final. */
export async function readHistory(sql: Sql, record: JobRecord): Promise<Correction[]> {
  const named = [record.clientId, record.projectId, ...record.segments.map((row) => row.vehicleId)];
  const renames = and(
    inArray(corrections.entityId, [...new Set(named.filter((id) => id !== null))]),
    // The plus keeps SQLite on the index of what was renamed.
    isNull(raw`+${corrections.recordId}`),
    gte(corrections.at, record.finalizedAt ?? Number.MAX_SAFE_INTEGER),
  );
  const notLogbookNote = or(ne(corrections.entity, 'vehicle'), eq(corrections.kind, 'edit'));
  const rows = await sql
    .select()
    .from(corrections)
    .where(and(or(eq(corrections.recordId, record.id), renames), notLogbookNote))
    .orderBy(asc(raw`rowid`));
  return rows.map(toCorrection);
}

export function loadHistory({ db }: Workspace, recordId: string): Promise<Correction[]> {
  return db.read(async (sql) => readHistory(sql, await readRecord(sql, recordId)));
}
