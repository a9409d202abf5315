/** Whole rows as JSON. One text passes from native code faster than its many values would. */
import { getTableColumns, getTableName, sql as raw, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { decoderOf } from './rowMapper';

type Row = Record<string, unknown>;

function asJson(table: SQLiteTable): { object: SQL; decode: (row: Row) => Row } {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const pairs = columns.map(([name, column]) => raw`'${raw.raw(name)}', ${column}`);
  const encoded = columns
    .filter(([, column]) => decoderOf(column))
    .map(([name, column]) => ({ name, column }));
  return {
    object: raw`json_object(${raw.join(pairs, raw`, `)})`,
    decode(row): Row {
      for (const { name, column } of encoded)
        if (row[name] !== null) row[name] = column.mapFromDriverValue(row[name]);
      return row;
    },
  };
}

/** In place of a table among a query's fields. */
export function jsonRow<Table extends SQLiteTable>(
  table: Table,
): SQL.Aliased<Table['$inferSelect']> {
  const { object, decode } = asJson(table);
  return object.mapWith((json: string) => decode(JSON.parse(json) as Row)).as(getTableName(table));
}

/** A table's matching rows, in no set order, as one field of an outer query. */
export function jsonRows<Table extends SQLiteTable>(
  table: Table,
  where: SQL = raw`TRUE`,
): SQL.Aliased<Table['$inferSelect'][]> {
  const { object, decode } = asJson(table);
  return raw`(SELECT json_group_array(${object}) FROM ${table} WHERE ${where})`
    .mapWith((json: string) => (JSON.parse(json) as Row[]).map(decode))
    .as(getTableName(table));
}
