import type { SqlConnection } from '@/platform/database/contract';

import { columnsOf, numberFrom, quotedList } from '../catalogue';

/** Tells how much of a step is done, from 0 to 1, and lets the screen draw. */
export type Advance = (share: number) => Promise<void>;

/** It sees the tables as the steps before it left them, so it uses plain SQL and not the schema. */
export type MigrationStep = (connection: SqlConnection, advance: Advance) => Promise<void>;

const ROWS_PER_COPY = 2_000;
const REBUILD_COPY = /^INSERT INTO `__new_(\w+)`/;

/**
 * Drizzle's own copy also selects the columns that are new, and SQLite takes a quoted name that it
 * does not know for a text. It also drops the row ids, which hold the history's order.
 */
async function copyRows(connection: SqlConnection, table: string, advance: Advance): Promise<void> {
  const had = await columnsOf(connection, table);
  const wanted = await columnsOf(connection, `__new_${table}`);
  const columns = `rowid, ${quotedList(wanted.filter((name) => had.includes(name)))}`;
  const last = await numberFrom(connection, `SELECT max(rowid) FROM "${table}"`);
  for (let done = 0; done < last; done += ROWS_PER_COPY) {
    await advance(done / last);
    await connection.query(
      `INSERT INTO "__new_${table}" (${columns}) SELECT ${columns} FROM "${table}" WHERE rowid > ? AND rowid <= ?`,
      [done, done + ROWS_PER_COPY],
    );
  }
}

/** Runs SQL, such as a file that drizzle-kit wrote. */
export function sqlStep(script: string): MigrationStep {
  return async (connection, advance) => {
    // Only a rebuild needs its statements apart, and each call into native code delays a first launch.
    const statements = script.includes('`__new_')
      ? script.split('--> statement-breakpoint')
      : [script];
    for (const [index, statement] of statements.entries()) {
      const rebuilt = REBUILD_COPY.exec(statement.trim())?.[1];
      const within: Advance = (share) => advance((index + share) / statements.length);
      await (rebuilt ? copyRows(connection, rebuilt, within) : connection.execute(statement));
    }
  };
}
