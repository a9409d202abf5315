/** Works out every derived column afresh, with the same functions that each write uses. */
import { getTableColumns, gt, sql as raw } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Advance } from '@/db/migrations/steps';
import { clients, materials, projects, records, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { clientSearchText, projectSearchText } from '@/domain/directory';
import type { JobRecord } from '@/domain/record/types';

import { readDirectory } from './directory';
import {
  DERIVED_COLUMNS,
  derivedColumns,
  materialColumns,
  segmentColumns,
} from './records/mapping';
import { readRecords } from './records/read';

const RECORDS_PER_PAGE = 200;

/** One statement for all the rows, which writes only those that differ. */
async function renew<Row extends { id: string }>(
  sql: Sql,
  table: SQLiteTable & { id: SQLiteColumn },
  names: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Promise<void> {
  const lists = JSON.stringify(rows.map((row) => [row.id, ...names.map((name) => row[name])]));
  const fresh = names.map((_, index) => raw.raw(`fresh.value ->> ${index + 1}`));
  const stored = names.map((name) => getTableColumns(table)[name]);
  await sql
    .update(table)
    .set(Object.fromEntries(names.map((name, index) => [name, fresh[index]])))
    .from(raw`json_each(${lists}) AS fresh`)
    .where(raw`${table.id} = fresh.value ->> 0 AND ${stored} IS NOT ${fresh}`);
}

async function renewRecords(sql: Sql, page: readonly JobRecord[]): Promise<void> {
  const headers = page.map((record) => ({ id: record.id, ...derivedColumns(record) }));
  const used = page.flatMap((record) =>
    record.materials.map((row) => materialColumns(row, record.date)),
  );
  const driven = page.flatMap((record) =>
    record.segments.map((row) => segmentColumns(row, record.date)),
  );
  await renew(sql, records, DERIVED_COLUMNS, headers);
  await renew(sql, materials, ['nameKey', 'date'], used);
  await renew(sql, tripSegments, ['fromKey', 'toKey', 'date'], driven);
}

export async function renewDerived(sql: Sql, advance: Advance): Promise<void> {
  const directory = await readDirectory(sql);
  await renew(
    sql,
    clients,
    ['searchText'],
    directory.clients.map((client) => ({ id: client.id, searchText: clientSearchText(client) })),
  );
  await renew(
    sql,
    projects,
    ['searchText'],
    directory.projects.map((project) => ({
      id: project.id,
      searchText: projectSearchText(project),
    })),
  );

  const total = await sql.$count(records);
  // In the order of writing, which keeps a page's rows close together in the file.
  const rowid = raw<number>`rowid`;
  for (let done = 0, after = 0; done < total; done += RECORDS_PER_PAGE) {
    await advance(done / total);
    const page = await sql
      .select({ id: records.id, rowid })
      .from(records)
      .where(gt(rowid, after))
      .orderBy(rowid)
      .limit(RECORDS_PER_PAGE);
    await renewRecords(
      sql,
      await readRecords(
        sql,
        page.map(({ id }) => id),
      ),
    );
    after = page.at(-1)?.rowid ?? after;
  }
}
