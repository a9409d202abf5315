import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { jsonRows } from '@/db/jsonRows';
import { inList, prepared, type Slots } from '@/db/prepared';
import {
  attachments,
  expenses,
  materials,
  records,
  signatures,
  timeEntries,
  tripSegments,
} from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';

import type { Workspace } from '../workspace';
import {
  DERIVED_COLUMNS,
  type DerivedColumn,
  toAttachment,
  toExpense,
  toMaterial,
  toSegment,
  toSignature,
  toTimeEntry,
} from './mapping';

const allColumns = getTableColumns(records);
const UNREAD: readonly string[] = ['updatedAt', ...DERIVED_COLUMNS];
const headerColumns = Object.fromEntries(
  Object.entries(allColumns).filter(([name]) => !UNREAD.includes(name)),
) as Omit<typeof allColumns, 'updatedAt' | DerivedColumn>;

const rowsOf = <Table extends SQLiteTable & { recordId: SQLiteColumn }>(
  table: Table,
): SQL.Aliased<Table['$inferSelect'][]> => jsonRows(table, eq(table.recordId, records.id));

const selectRecords = prepared((sql, { ids }: Slots<{ ids: string }>) =>
  sql
    .select({
      ...headerColumns,
      times: rowsOf(timeEntries),
      materials: rowsOf(materials),
      expenses: rowsOf(expenses),
      segments: rowsOf(tripSegments),
      attachments: rowsOf(attachments),
      signature: rowsOf(signatures),
    })
    .from(records)
    .where(inList(records.id, ids)),
);

const bySeq = (a: { seq: number }, b: { seq: number }): number => a.seq - b.seq;

/** Whole records in the order of `ids`, in one query however many they are. */
export async function readRecords(sql: Sql, ids: string[]): Promise<JobRecord[]> {
  if (ids.length === 0) return [];
  const found = new Map<string, JobRecord>();
  for (const row of await selectRecords(sql, { ids: JSON.stringify(ids) })) {
    found.set(row.id, {
      ...row,
      times: row.times.sort(bySeq).map(toTimeEntry),
      materials: row.materials.sort(bySeq).map(toMaterial),
      expenses: row.expenses.sort(bySeq).map(toExpense),
      segments: row.segments.sort(bySeq).map(toSegment),
      attachments: row.attachments.sort(bySeq).map(toAttachment),
      signature: row.signature.map(toSignature)[0] ?? null,
    });
  }
  return ids.flatMap((id) => found.get(id) ?? []);
}

export async function readRecord(sql: Sql, id: string): Promise<JobRecord> {
  const [record] = await readRecords(sql, [id]);
  if (!record) throw new Refusal('notFound');
  return record;
}

export function loadRecord({ db }: Workspace, id: string): Promise<JobRecord> {
  return db.read((sql) => readRecord(sql, id));
}
