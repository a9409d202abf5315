/** A browser runs SQLite in this worker, so that, as on a phone, no query holds up the screen. */
import { expose, proxy } from 'comlink';

import type { SqlConnection } from './contract';
import { openStored } from './wasmDatabase';
import { runOnScratch } from './wasmScratch';

// Expo compiles `import.meta` to this name, which it defines in a page and not in a worker.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: location.href } });

const sqlite = {
  runOnScratch,
  async open(name: string, key: string): Promise<SqlConnection | null> {
    const connection = await openStored(name, key);
    return connection && proxy(connection);
  },
};

export type SqliteWorker = typeof sqlite;

expose(sqlite);
