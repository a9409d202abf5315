import { getTableColumns, sql as raw, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { decoderOf } from './rowMapper';

/**
 * A table's matching rows, in no set order, as one value of an outer query. That saves a query,
 * and one text passes from native code faster than its many values would.
 */
export function jsonRows<Table extends SQLiteTable>(
  table: Table,
  where: SQL,
): SQL<Table['$inferSelect'][]> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const pairs = columns.map(([name, column]) => raw`'${raw.raw(name)}', ${column}`);
  const encoded = columns.filter(([, column]) => decoderOf(column));
  const list = raw`SELECT json_group_array(json_object(${raw.join(pairs, raw`, `)}))
    FROM ${table} WHERE ${where}`;
  return raw`(${list})`.mapWith((json: string) => {
    const rows = JSON.parse(json) as Record<string, unknown>[];
    for (const [name, column] of encoded) {
      for (const row of rows)
        if (row[name] !== null) row[name] = column.mapFromDriverValue(row[name]);
    }
    return rows;
  });
}
