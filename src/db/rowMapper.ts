import { Column, type DriverValueDecoder, SQL, Subquery } from 'drizzle-orm';
import type { SelectedFieldsOrdered } from 'drizzle-orm/sqlite-core';

type Decoder = DriverValueDecoder<unknown, unknown>;
type Field = SelectedFieldsOrdered[number]['field'];
type Row = Record<string, unknown>;
type Setter = (row: Row, value: unknown) => void;

/** Null for a column that is used as it is stored. */
export function decoderOf(field: Field): Decoder | null {
  if (field instanceof Column)
    return field.mapFromDriverValue === Column.prototype.mapFromDriverValue ? null : field;
  const expression =
    field instanceof SQL ? field : (field instanceof Subquery ? field._ : field).sql;
  // Drizzle's types leave out what `mapWith` has set.
  return (expression as SQL & { decoder: Decoder }).decoder;
}

function setterOf([name = '', ...inner]: string[], decoder: Decoder | null): Setter {
  if (inner.length > 0) {
    const set = setterOf(inner, decoder);
    return (row, value) => set((row[name] ??= {}) as Row, value);
  }
  return (row, value) => {
    row[name] = decoder && value !== null ? decoder.mapFromDriverValue(value) : value;
  };
}

/**
 * Turns a query's rows into objects. Drizzle's own mapper works out each field's kind anew for
 * every value, which costs more than the query. A table that a left join misses is not made null
 * here, so select its single columns.
 */
export function rowMapper(fields: SelectedFieldsOrdered): (rows: unknown[][]) => Row[] {
  const setters = fields.map(({ path, field }) => setterOf(path, decoderOf(field)));
  return (rows) =>
    rows.map((values) => {
      const row: Row = {};
      for (let index = 0; index < setters.length; index += 1) setters[index]?.(row, values[index]);
      return row;
    });
}
