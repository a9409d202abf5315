import { getTableColumns, inArray } from 'drizzle-orm';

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

/** Whole records in the order of `ids`, in seven queries however many they are. */
export async function readRecords(sql: Sql, ids: string[]): Promise<JobRecord[]> {
  const found = new Map<string | null, JobRecord>();
  for (const header of await sql
    .select(headerColumns)
    .from(records)
    .where(inArray(records.id, ids))) {
    const rows = { times: [], materials: [], expenses: [], segments: [], attachments: [] };
    found.set(header.id, { ...header, ...rows, signature: null });
  }

  type RowTable =
    | typeof timeEntries
    | typeof materials
    | typeof expenses
    | typeof tripSegments
    | typeof attachments;
  const rowsIn = async <Table extends RowTable>(table: Table): Promise<Table['$inferSelect'][]> =>
    sql
      .select()
      .from(table as RowTable)
      .where(inArray(table.recordId, ids))
      .orderBy(table.recordId, table.seq);

  for (const row of await rowsIn(timeEntries))
    found.get(row.recordId)?.times.push(toTimeEntry(row));
  for (const row of await rowsIn(materials))
    found.get(row.recordId)?.materials.push(toMaterial(row));
  for (const row of await rowsIn(expenses)) found.get(row.recordId)?.expenses.push(toExpense(row));
  for (const row of await rowsIn(tripSegments))
    found.get(row.recordId)?.segments.push(toSegment(row));
  for (const row of await rowsIn(attachments))
    found.get(row.recordId)?.attachments.push(toAttachment(row));
  for (const row of await sql.select().from(signatures).where(inArray(signatures.recordId, ids))) {
    const record = found.get(row.recordId);
    if (record) record.signature = toSignature(row);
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
