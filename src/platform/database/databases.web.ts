import { deleteDB } from 'idb';

import type { EncryptedDatabases, SqlConnection } from './contract';
import { inWorker } from './wasmThread';

/** Each SQLite file has an IndexedDB database to itself. */
function storageName(name: string): string {
  return `sqlite-${name}`;
}

export const databases: EncryptedDatabases = {
  // A failure shows again when a database is opened.
  warmUp: () => void inWorker(async () => undefined).catch(() => undefined),

  async exists(name): Promise<boolean> {
    const stored = await indexedDB.databases();
    return stored.some((entry) => entry.name === storageName(name));
  },

  async open(name, key): Promise<SqlConnection | null> {
    const remote = await inWorker((sqlite) => sqlite.open(storageName(name), key));
    // The worker's proxy has no keys of its own, so it is no plain connection.
    return remote && { query: remote.query, execute: remote.execute, close: remote.close };
  },

  remove: (name) => deleteDB(storageName(name)),
};
