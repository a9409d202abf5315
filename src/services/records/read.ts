import { eq, getTableColumns, type SQL } from 'drizzle-orm';

import { jsonObject, nullWithout } from '@/db/jsonRows';
import { inList, prepared, type PreparedQuery, type Slots } from '@/db/prepared';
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

const WHOLE_RECORD = jsonObject<JobRecord>({
  ...headerColumns,
  times: ownRows(TIME_ENTRY, timeEntries),
  materials: ownRows(MATERIAL, materials),
  expenses: ownRows(EXPENSE, expenses),
  segments: ownRows(SEGMENT, tripSegments),
  attachments: ownRows(ATTACHMENT, attachments),
  signature: nullWithout(signatures.id, SIGNATURE),
});

/** A prepared query for whole records, oldest first. */
export function recordsWhere<Values = void>(
  where: (slots: Slots<Values>) => SQL | undefined,
): PreparedQuery<Values, JobRecord[]> {
  const select = prepared((sql, slots: Slots<Values>) =>
    sql
      .select({ record: WHOLE_RECORD })
      .from(records)
      .leftJoin(signatures, eq(signatures.recordId, records.id))
      .where(where(slots))
      .orderBy(records.date, records.createdAt),
  );
  return async (sql, values) => (await select(sql, values)).map(({ record }) => record);
}

const readListed = recordsWhere<{ ids: string }>(({ ids }) => inList(records.id, ids));

/** Whole records in the order of `ids`, in one query however many they are. */
export async function readRecords(sql: Sql, ids: string[]): Promise<JobRecord[]> {
  if (ids.length === 0) return [];
  const listed = await readListed(sql, { ids: JSON.stringify(ids) });
  const found = new Map(listed.map((record) => [record.id, record]));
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
