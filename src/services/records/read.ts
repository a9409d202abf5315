import { eq, getTableColumns } from 'drizzle-orm';

import { jsonObject, nullWithout } from '@/db/jsonRows';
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
import { DERIVED_COLUMNS, type DerivedColumn } from './mapping';
import { ATTACHMENT, EXPENSE, MATERIAL, ownRows, SEGMENT, SIGNATURE, TIME_ENTRY } from './shapes';

const allColumns = getTableColumns(records);
const UNREAD: readonly string[] = ['updatedAt', ...DERIVED_COLUMNS];
const headerColumns = Object.fromEntries(
  Object.entries(allColumns).filter(([name]) => !UNREAD.includes(name)),
) as Omit<typeof allColumns, 'updatedAt' | DerivedColumn>;

const selectRecords = prepared((sql, { ids }: Slots<{ ids: string }>) =>
  sql
    .select({
      record: jsonObject<JobRecord>({
        ...headerColumns,
        times: ownRows(TIME_ENTRY, timeEntries),
        materials: ownRows(MATERIAL, materials),
        expenses: ownRows(EXPENSE, expenses),
        segments: ownRows(SEGMENT, tripSegments),
        attachments: ownRows(ATTACHMENT, attachments),
        signature: nullWithout(signatures.id, SIGNATURE),
      }),
    })
    .from(records)
    .leftJoin(signatures, eq(signatures.recordId, records.id))
    .where(inList(records.id, ids)),
);

/** Whole records in the order of `ids`, in one query however many they are. */
export async function readRecords(sql: Sql, ids: string[]): Promise<JobRecord[]> {
  if (ids.length === 0) return [];
  const rows = await selectRecords(sql, { ids: JSON.stringify(ids) });
  const found = new Map(rows.map(({ record }) => [record.id, record]));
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
