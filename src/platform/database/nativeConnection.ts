import type { Directory } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { AppFault } from '@/domain/faults';

import { namingFullDisk } from '../storage/fullDisk';
import type { SqlConnection, SqlValue } from './contract';
import { keepingStatements, type Statement } from './keptStatements';

/** SQLite says these two when there is no room for a new file, or for the index of its log. */
function explained(error: unknown): Promise<never> {
  const fail = (): Promise<never> => Promise.reject(error);
  return /disk I\/O error|unable to open database/.test(String(error))
    ? namingFullDisk(fail)
    : fail();
}

async function prepare(database: SQLiteDatabase, sql: string): Promise<Statement> {
  const statement = await database.prepareAsync(sql);
  return {
    async run(params): Promise<SqlValue[][]> {
      // It resets the statement and clears the last run's parameters first.
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
        ...params,
      ]);
      return result.getAllAsync();
    },
    finalize: () => statement.finalizeAsync(),
  };
}

/** Opens or creates a database, not yet keyed. */
export async function openNativeConnection(
  folder: Directory,
  name: string,
): Promise<SqlConnection> {
  // A shared connection could already be unlocked, and would then accept any key.
  const options = { useNewConnection: true };
  const database = await namingFullDisk(() => openDatabaseAsync(name, options, folder.uri));
  const { query, close } = keepingStatements(
    (sql) => prepare(database, sql),
    () => database.closeAsync(),
  );
  return {
    query: (sql, params) => query(sql, params).catch(explained),
    execute: (script) => database.execAsync(script).catch(explained),
    close,
  };
}

export async function startCipher(connection: SqlConnection, pragmas: string): Promise<void> {
  await connection.execute(pragmas);
  const [cipherVersion] = await connection.query('PRAGMA cipher_version', []);
  if (!cipherVersion?.[0]) {
    throw new AppFault('This build has no SQLCipher, so it would store data unencrypted.');
  }
}
