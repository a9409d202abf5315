/** Writes rows through one prepared query for each table and set of columns. */
import { eq, getTableColumns, getTableName, sql as raw, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { prepared, type PreparedQuery, type Slots } from './prepared';
import type { Sql } from './typedSql';

export type TableWithId = SQLiteTable & { id: SQLiteColumn };
type Row = Record<string, unknown>;
/** The values of all rows, by their position in the statement. */
type Cells = Record<number, unknown>;

/** It bounds the number of different statements. */
const ROWS_PER_INSERT = 10;

const byShape = new Map<string, PreparedQuery<Cells, unknown>>();

function queryFor(
  shape: string,
  build: Parameters<typeof prepared<unknown, Cells>>[0],
): PreparedQuery<Cells, unknown> {
  const query = byShape.get(shape) ?? prepared(build);
  byShape.set(shape, query);
  return query;
}

/** Bare slots: Drizzle would pass a null through the column's encoder, and store "null" or 0. */
function slotRow(names: string[], slots: Slots<Cells>, row = 0): Record<string, SQL> {
  return Object.fromEntries(
    names.map((name, index) => [name, raw`${slots[row * names.length + index]}`]),
  );
}

function cellsOf(table: SQLiteTable, names: string[], row: Row): unknown[] {
  const columns = getTableColumns(table);
  return names.map((name) => {
    const value = row[name] === undefined ? (columns[name]?.default ?? null) : row[name];
    return value === null ? null : columns[name]?.mapToDriverValue(value);
  });
}

export async function insertRows<Table extends SQLiteTable>(
  sql: Sql,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const names = Object.keys(getTableColumns(table));
    const batch = rows.slice(start, start + ROWS_PER_INSERT);
    const { length } = batch;
    const insert = queryFor(`${getTableName(table)} ${length}`, (on, slots) =>
      on
        .insert<SQLiteTable>(table)
        .values(Array.from({ length }, (_, row) => slotRow(names, slots, row))),
    );
    await insert(
      sql,
      batch.flatMap((row) => cellsOf(table, names, row)),
    );
  }
}

export async function updateRow(
  sql: Sql,
  table: TableWithId,
  id: string,
  values: Row,
): Promise<void> {
  const names = Object.keys(values);
  const update = queryFor(`${getTableName(table)} ${names}`, (on, slots) =>
    on.update(table).set(slotRow(names, slots)).where(eq(table.id, slots[names.length])),
  );
  await update(sql, [...cellsOf(table, names, values), id]);
}
