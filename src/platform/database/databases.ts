import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { AppFault } from '@/domain/faults';

import type { EncryptedDatabases, SqlConnection, SqlValue } from './contract';
import { keyedConnection, keyPragma } from './keyedConnection';

// The main file goes last: a log that outlived it could be replayed into a new database.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

function databaseFolder(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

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

export const databases: EncryptedDatabases = {
  async exists(name): Promise<boolean> {
    return new File(databaseFolder(), name).exists;
  },

  async open(name, key): Promise<SqlConnection | null> {
    const giveKey = keyPragma(key);
    // A shared connection could already be unlocked, and would then accept any key.
    const options = { useNewConnection: true };
    const connection = connectionTo(await openDatabaseAsync(name, options, databaseFolder().uri));
    return keyedConnection(connection, async () => {
      await connection.execute(giveKey);
      const [cipherVersion] = await connection.query('PRAGMA cipher_version', []);
      if (!cipherVersion?.[0]) {
        throw new AppFault('This build has no SQLCipher, so it would store data unencrypted.');
      }
      await connection.execute('PRAGMA journal_mode = WAL; PRAGMA checkpoint_fullfsync = ON');
    });
  },

  async remove(name): Promise<void> {
    for (const suffix of FILE_SUFFIXES) {
      const file = new File(databaseFolder(), name + suffix);
      if (file.exists) file.delete();
    }
  },
};
