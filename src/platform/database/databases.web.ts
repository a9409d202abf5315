import { deleteDB } from 'idb';

import type { EncryptedDatabases } from './contract';
import { inWorker } from './wasmThread';

/** Each SQLite file has an IndexedDB database to itself. */
function storageName(name: string): string {
  return `sqlite-${name}`;
}

export const databases: EncryptedDatabases = {
  async exists(name): Promise<boolean> {
    const stored = await indexedDB.databases();
    return stored.some((entry) => entry.name === storageName(name));
  },

  open: (name, key) => inWorker((sqlite) => sqlite.open(storageName(name), key)),

  remove: (name) => deleteDB(storageName(name)),
};
