import type { SqlConnection, SqlValue } from './contract';

/** More than a day's work uses. Each takes some kilobytes. */
export const MOST_KEPT = 150;

export interface Statement {
  /** Runs to the last row, so that the statement holds no lock while it is kept. */
  run(params: readonly SqlValue[]): Promise<SqlValue[][]>;
  finalize(): Promise<unknown>;
}

/** Compiling a statement, with its triggers, costs more than running it, so the latest are kept. */
export function keepingStatements(
  prepare: (sql: string) => Promise<Statement>,
  close: () => Promise<void>,
): Pick<SqlConnection, 'query' | 'close'> {
  // Longest unused first. A statement has one cursor, so it leaves the map while it runs.
  const idle = new Map<string, Statement>();

  function take(sql: string): Statement | undefined {
    const statement = idle.get(sql);
    idle.delete(sql);
    return statement;
  }

  /** Returns the statement that has to make room. */
  function keep(sql: string, statement: Statement): Statement | undefined {
    const [oldest = ''] = idle.keys();
    const spare = take(sql) ?? (idle.size < MOST_KEPT ? undefined : take(oldest));
    idle.set(sql, statement);
    return spare;
  }

  return {
    async query(sql, params): Promise<SqlValue[][]> {
      const statement = take(sql) ?? (await prepare(sql));
      const rows = await statement.run(params).catch(async (error: unknown) => {
        // Finalizing reports the same error again.
        await statement.finalize().catch(() => undefined);
        throw error;
      });
      await keep(sql, statement)?.finalize();
      return rows;
    },
    async close(): Promise<void> {
      for (const sql of [...idle.keys()]) await take(sql)?.finalize();
      await close();
    },
  };
}
