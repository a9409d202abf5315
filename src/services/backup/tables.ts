/** Moves whole tables in and out of a database, as arrays of stored values. */
import { count, not, sql as raw, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Counts } from '@/domain/backup';

import { damaged, type Table } from './frames';

/** These say something about a device, and stay out of its backups. */
const DEVICE_COLUMNS: Partial<Record<string, string[]>> = {
  attachments: ['path'],
  settings: ['app_lock', 'pro_active', 'last_backup_at'],
};

const ROWS_PER_READ = 200;

/** Every new database already has the built-in client. */
const wantedFrom = (table: string): SQL => (table === 'clients' ? raw`NOT built_in` : raw`1`);

const listOf = (columns: readonly string[]): SQL =>
  raw.join(
    columns.map((column) => raw.identifier(column)),
    raw`, `,
  );

export async function describeTables(sql: Sql): Promise<Table[]> {
  const tables: Table[] = [];
  // Asked of the database, so that no table or column of any version can be forgotten.
  const found = await sql.values<[string]>(
    raw`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name`,
  );
  for (const [table] of found) {
    const names = await sql.values<[string]>(raw`SELECT name FROM pragma_table_info(${table})`);
    const [counted] = await sql.values<[number]>(
      raw`SELECT count(*) FROM ${raw.identifier(table)} WHERE ${wantedFrom(table)}`,
    );
    const columns = names.flat().filter((name) => !DEVICE_COLUMNS[table]?.includes(name));
    tables.push({ name: table, columns, rows: counted?.[0] ?? 0 });
  }
  return tables;
}

/** Hands over a table's rows as JSON, in the order in which they were written, which the history needs. */
export async function eachPage(
  sql: Sql,
  { name: table, columns }: Table,
  receive: (rows: string[]) => Promise<void>,
): Promise<void> {
  let after: unknown = 0;
  for (;;) {
    const page = await sql.values<[number, string]>(raw`
      SELECT rowid, json_array(${listOf(columns)}) FROM ${raw.identifier(table)}
      WHERE rowid > ${after} AND ${wantedFrom(table)} ORDER BY rowid LIMIT ${ROWS_PER_READ}`);
    if (page.length === 0) return;
    after = page.at(-1)?.[0];
    await receive(page.map((row) => row[1]));
  }
}

/** Each attachment gets a new path that begins with `pathPrefix`, clear of the live files. */
export async function fillTable(
  sql: Sql,
  { name: table, columns }: Table,
  rows: unknown[][],
  pathPrefix: string,
): Promise<void> {
  const names = [...columns];
  const values = columns.map((_, index) => raw.raw(`value ->> ${index}`));
  if (table === 'attachments') {
    names.push('path');
    values.push(raw`${pathPrefix} || lower(hex(randomblob(12)))`);
  }
  try {
    // One parameter for all the rows: each one more is a value to carry into native code.
    await sql.run(raw`
      INSERT INTO ${raw.identifier(table)} (${listOf(names)})
      SELECT ${raw.join(values, raw`, `)} FROM json_each(${JSON.stringify(rows)})`);
  } catch (error) {
    throw /constraint/i.test(String((error as Error).cause)) ? damaged() : error;
  }
}

export async function countContents(sql: Sql): Promise<Counts> {
  const rowsIn = async (table: SQLiteTable, where?: SQL): Promise<number> =>
    (await sql.select({ rows: count() }).from(table).where(where))[0]?.rows ?? 0;
  return {
    records: await rowsIn(schema.records),
    clients: await rowsIn(schema.clients, not(schema.clients.builtIn)),
    projects: await rowsIn(schema.projects),
    vehicles: await rowsIn(schema.vehicles),
    images: await rowsIn(schema.attachments),
  };
}
