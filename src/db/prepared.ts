import { type Placeholder, sql as raw, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Sql } from './typedSql';

/** Stands in a query for a value that each run gives. */
export type Slot<Value> = Placeholder<string, Value>;
export type Slots<Values> = { [Name in keyof Values]: Slot<Values[Name]> };

interface Preparable<Result> {
  prepare(): { execute(values: Record<string, unknown>): Promise<Result> };
}

export type PreparedQuery<Values, Result> = (sql: Sql, values: Values) => Promise<Result>;

const SLOTS = new Proxy({}, { get: (_, name: string) => raw.placeholder(name) });

/**
 * A query that is built at its first run on a connection, and not again. Drizzle takes several
 * times as long to build a query as SQLite takes to answer it.
 */
export function prepared<Result, Values = void>(
  build: (sql: Sql, slots: Slots<Values>) => Preparable<Result>,
): PreparedQuery<Values, Result> {
  const built = new WeakMap<Sql, ReturnType<Preparable<Result>['prepare']>>();
  return (sql, values) => {
    const query = built.get(sql) ?? build(sql, SLOTS as Slots<Values>).prepare();
    built.set(sql, query);
    return query.execute(values ?? {});
  };
}

/** `list` is a JSON array, so that the statement is the same for any number of values. */
export function inList(value: SQLWrapper, list: string | Slot<string>): SQL {
  return raw`${value} IN (SELECT value FROM json_each(${list}))`;
}
