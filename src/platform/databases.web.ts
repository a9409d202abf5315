import { deleteDB } from 'idb';

import type { EncryptedDatabases, SqlConnection } from './contracts';
import { keyedConnection, keyPragma } from './keyedConnection';
import { openWasmConnection } from './wasmConnection';

/** Each SQLite file has an IndexedDB database to itself, which holds its side files too. */
function storageName(name: string): string {
  return `sqlite-${name}`;
}

export const databases: EncryptedDatabases = {
  async exists(name): Promise<boolean> {
    const stored = await indexedDB.databases();
    return stored.some((entry) => entry.name === storageName(name));
  },

  async open(name, key): Promise<SqlConnection | null> {
    const giveKey = keyPragma(key);
    const connection = await openWasmConnection(storageName(name));
    return keyedConnection(connection, async () => {
      // SQLCipher 4's format, the same as on a phone. Without the cipher layer the key is refused.
      await connection.execute(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; ${giveKey}`);
    });
  },

  remove: (name) => deleteDB(storageName(name)),
};
