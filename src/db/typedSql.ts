import { SQLiteAsyncDialect } from 'drizzle-orm/sqlite-core';
import {
  type PreparedQueryConfig,
  type RemoteCallback,
  type RemotePreparedQuery,
  SqliteRemoteDatabase,
  SQLiteRemoteSession,
} from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/platform/database/contract';

import { rowMapper } from './rowMapper';

export type Sql = SqliteRemoteDatabase;

type NoRelations = Record<string, never>;
type RemoteSession = SQLiteRemoteSession<NoRelations, NoRelations>;

class Session extends SQLiteRemoteSession<NoRelations, NoRelations> {
  override prepareQuery<Config extends Omit<PreparedQueryConfig, 'run'>>(
    ...[query, fields, method, isArrayMode]: Parameters<RemoteSession['prepareQuery']>
  ): RemotePreparedQuery<Config> {
    // SQLite compiles a statement anew at each run if its limit is a bare parameter.
    const sql = query.sql.replaceAll(' limit ?', ' limit ? + 0');
    const mapRows = fields && rowMapper(fields);
    return super.prepareQuery({ ...query, sql }, fields, method, isArrayMode, mapRows);
  }
}

export function typedSql(connection: SqlConnection): Sql {
  const run: RemoteCallback = async (statement, params: SqlValue[], method) => {
    const rows = await connection.query(statement, params);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  };
  const dialect = new SQLiteAsyncDialect({ casing: 'snake_case' });
  return new SqliteRemoteDatabase(
    'async',
    dialect,
    new Session(run, dialect, undefined),
    undefined,
  );
}
