/**
 * Rows as JSON, in the shape that the domain uses. One text passes from native code faster than its
 * many values would, and parsing it leaves nothing to convert.
 */
import { type AnyColumn, Column, getTableColumns, type SQL, sql as raw } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/** Where each of an object's fields comes from. */
type Shape<Row> = {
  [Name in keyof Row]: AnyColumn<{ data: NonNullable<Row[Name]> }> | SQL<Row[Name]>;
};

function asJsonValue(field: AnyColumn | SQL): AnyColumn | SQL {
  if (!(field instanceof Column)) return field;
  if (field.dataType === 'boolean') return raw`json(iif(${field}, 'true', 'false'))`;
  return field.dataType === 'json' ? raw`json(${field})` : field;
}

export function jsonObject<Row>(shape: Shape<NoInfer<Row>>): SQL<Row> {
  const pairs = Object.entries<AnyColumn | SQL>(shape).map(
    ([name, field]) => raw`'${raw.raw(name)}', ${asJsonValue(field)}`,
  );
  return raw`json_object(${raw.join(pairs, raw`, `)})`.mapWith(JSON.parse);
}

export function nullWithout<Row>(column: AnyColumn, object: SQL<Row>): SQL<Row | null> {
  return raw`iif(${column} IS NULL, NULL, ${object})`.mapWith(JSON.parse);
}

/** A table's matching rows, as one field of an outer query. */
export function jsonRows<Row>(
  object: SQL<Row>,
  table: SQLiteTable,
  where: SQL = raw`TRUE`,
  order?: AnyColumn,
): SQL<Row[]> {
  const rows = raw`json_group_array(${object} ${order && raw`ORDER BY ${order}`})`;
  return raw`json((SELECT ${rows} FROM ${table} WHERE ${where}))`.mapWith(JSON.parse);
}

/** For a table whose columns are the domain's fields already. */
export function wholeRows<Table extends SQLiteTable>(
  table: Table,
  where?: SQL,
): SQL<Table['$inferSelect'][]> {
  return jsonRows(jsonObject<SQLiteTable['$inferSelect']>(getTableColumns(table)), table, where);
}
