import { and, asc, eq, gte, isNull, ne, or, sql as raw } from 'drizzle-orm';

import { inList, prepared, type Slots } from '@/db/prepared';
import { insertRows } from '@/db/rowWrites';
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
  const rows = changes.map((change, seq) => ({ id: newId(), seq, ...shared, ...change }));
  await insertRows(sql, corrections, rows);
}

export function toCorrection({
  at,
  atOffset,
  seq,
  ...row
}: typeof corrections.$inferSelect): Correction {
  return { ...row, at: { at, offset: atOffset } };
}

const selectHistory = prepared(
  (sql, { id, named, since }: Slots<{ id: string; named: string; since: number }>) => {
    const renames = and(
      inList(corrections.entityId, named),
      // The plus keeps SQLite on the index of what was renamed.
      isNull(raw`+${corrections.recordId}`),
      gte(corrections.at, since),
    );
    const notLogbookNote = or(ne(corrections.entity, 'vehicle'), eq(corrections.kind, 'edit'));
    return sql
      .select()
      .from(corrections)
      .where(and(or(eq(corrections.recordId, id), renames), notLogbookNote))
      .orderBy(asc(raw`rowid`));
  },
);

/** Oldest first: the record's own entries, and renames of what it names since it became final. */
export async function readHistory(sql: Sql, record: JobRecord): Promise<Correction[]> {
  const named = [record.clientId, record.projectId, ...record.segments.map((row) => row.vehicleId)];
  const rows = await selectHistory(sql, {
    id: record.id,
    named: JSON.stringify(named),
    since: record.finalizedAt ?? Number.MAX_SAFE_INTEGER,
  });
  return rows.map(toCorrection);
}

export function loadHistory({ db }: Workspace, recordId: string): Promise<Correction[]> {
  return db.read(async (sql) => readHistory(sql, await readRecord(sql, recordId)));
}
