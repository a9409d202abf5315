import type { Directory } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { AppFault } from '@/domain/faults';

import type { SqlConnection, SqlValue } from './contract';

function connectionTo(database: SQLiteDatabase): SqlConnection {
  return {
    async query(sql, params): Promise<SqlValue[][]> {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
          ...params,
        ]);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    execute: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  };
}

/** Opens or creates a database, not yet keyed. */
export async function openNativeConnection(
  folder: Directory,
  name: string,
): Promise<SqlConnection> {
  // A shared connection could already be unlocked, and would then accept any key.
  return connectionTo(await openDatabaseAsync(name, { useNewConnection: true }, folder.uri));
}

export async function startCipher(connection: SqlConnection, pragmas: string): Promise<void> {
  await connection.execute(pragmas);
  const [cipherVersion] = await connection.query('PRAGMA cipher_version', []);
  if (!cipherVersion?.[0]) {
    throw new AppFault('This build has no SQLCipher, so it would store data unencrypted.');
  }
}
