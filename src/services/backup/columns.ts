/** Rows repeat their ids, dates and places. Naming each once halves what has to be encrypted. */

export interface PackedColumn {
  /** Each once. */
  values: unknown[];
  /** For each row, the place of its value. Left out when all rows share one, or each has its own. */
  picks?: number[];
}

export function packed(rows: readonly unknown[][]): PackedColumn[] {
  return (rows[0] ?? []).map((_, column) => {
    const places = new Map<unknown, number>();
    const picks = rows.map(
      (row) => places.get(row[column]) ?? places.set(row[column], places.size).size - 1,
    );
    const values = [...places.keys()];
    return values.length === 1 || values.length === rows.length ? { values } : { values, picks };
  });
}

export function unpacked(columns: readonly PackedColumn[], count: number): unknown[][] {
  return Array.from({ length: count }, (_, row) =>
    columns.map(({ values, picks }) => values[picks?.[row] ?? row % values.length]),
  );
}
