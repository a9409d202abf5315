import { Directory, File, Paths } from 'expo-file-system';

import type { EncryptedDatabases, SqlConnection } from './contract';
import { keyedConnection, keyPragma } from './keyedConnection';
import { openNativeConnection, startCipher } from './nativeConnection';

// The main file goes last: a log that outlived it could be replayed into a new database.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

function databaseFolder(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

export const databases: EncryptedDatabases = {
  async exists(name): Promise<boolean> {
    return new File(databaseFolder(), name).exists;
  },

  async open(name, key): Promise<SqlConnection | null> {
    const giveKey = keyPragma(key);
    const connection = await openNativeConnection(databaseFolder(), name);
    return keyedConnection(connection, async () => {
      await startCipher(connection, giveKey);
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
