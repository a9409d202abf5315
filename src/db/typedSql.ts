import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/platform/database/contract';

export type Sql = SqliteRemoteDatabase;

export function typedSql(connection: SqlConnection): Sql {
  return drizzle(
    async (statement, params: SqlValue[], method) => {
      const rows = await connection.query(statement, params);
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // Drizzle reads the casing only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}
