import { inList } from '@/db/prepared';
import { insertRows, type TableWithId, updateRow } from '@/db/rowWrites';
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
import { sameData } from '@/domain/equality';
import type { JobRecord } from '@/domain/record/types';

import {
  derivedColumns,
  expenseColumns,
  headerColumns,
  materialColumns,
  segmentColumns,
  signatureColumns,
  timeColumns,
} from './mapping';

type Columns = { id: string } & Record<string, unknown>;

interface RowChanges {
  table: TableWithId;
  added: Columns[];
  changed: { id: string; values: Record<string, unknown> }[];
  removed: string[];
}

function differing<Row extends object>(before: Row, after: Row): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !sameData(before[name as keyof Row], value)),
  );
}

function rowChanges(
  before: JobRecord | null,
  after: JobRecord,
): Record<'files' | 'others', RowChanges[]> {
  const compare = <Row extends { id: string }>(
    table: TableWithId,
    rowsOf: (record: JobRecord) => Row[],
    toColumns: (row: Row, date: string) => Columns,
  ): RowChanges => {
    const olds = new Map((before ? rowsOf(before) : []).map((row, seq) => [row.id, { row, seq }]));
    const changes: RowChanges = { table, added: [], changed: [], removed: [] };
    rowsOf(after).forEach((row, seq) => {
      const old = olds.get(row.id);
      olds.delete(row.id);
      // Edits keep the rows that they do not touch, so most are passed over here.
      if (old?.seq === seq && before?.date === after.date && sameData(old.row, row)) return;
      const columns = { ...toColumns(row, after.date), seq };
      if (!old || !before) {
        changes.added.push({ ...columns, recordId: after.id });
        return;
      }
      const values = differing({ ...toColumns(old.row, before.date), seq: old.seq }, columns);
      if (Object.keys(values).length > 0) changes.changed.push({ id: row.id, values });
    });
    return { ...changes, removed: [...olds.keys()] };
  };

  return {
    files: [
      compare(
        attachments,
        (record) => record.attachments,
        (row) => ({ ...row }),
      ),
    ],
    others: [
      compare(timeEntries, (record) => record.times, timeColumns),
      compare(materials, (record) => record.materials, materialColumns),
      compare(expenses, (record) => record.expenses, expenseColumns),
      compare(tripSegments, (record) => record.segments, segmentColumns),
      compare(signatures, ({ signature }) => (signature ? [signature] : []), signatureColumns),
    ],
  };
}

async function removeRows(sql: Sql, changes: RowChanges[]): Promise<void> {
  for (const { table, removed } of changes) {
    if (removed.length > 0)
      await sql.delete(table).where(inList(table.id, JSON.stringify(removed)));
  }
}

async function putRows(sql: Sql, changes: RowChanges[]): Promise<void> {
  for (const { table, added, changed } of changes) {
    for (const { id, values } of changed) await updateRow(sql, table, id, values);
    await insertRows(sql, table, added);
  }
}

/** Writes the columns that differ between two states. Only the guard may call it. */
export async function writeDifference(
  sql: Sql,
  before: JobRecord | null,
  after: JobRecord,
  now: number,
): Promise<void> {
  const header = headerColumns(after);
  const derived = Object.assign(derivedColumns(after), { updatedAt: now });
  if (before) await updateRow(sql, records, after.id, { ...differing(before, header), ...derived });
  else await insertRows(sql, records, [{ ...header, ...derived }]);

  // Expenses and signatures point to attachments, which therefore come first and go last.
  const { files, others } = rowChanges(before, after);
  await putRows(sql, files);
  await removeRows(sql, others);
  await putRows(sql, others);
  await removeRows(sql, files);
}
