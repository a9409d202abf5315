import { Factory, SQLITE_ROW } from '@journeyapps/wa-sqlite';
import loadSqlite from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite-async.mjs';
import wasmUrl from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite-async.wasm';
import { IDBBatchAtomicVFS } from '@journeyapps/wa-sqlite/src/examples/IDBBatchAtomicVFS.js';

import type { SqlConnection, SqlValue } from './contracts';

/** The package's declarations describe an older form of this class. */
const BlockStorage = IDBBatchAtomicVFS as unknown as {
  create(name: string, wasm: unknown): Promise<SQLiteVFS>;
};

/** wa-sqlite binds any number beyond 32 bits as a float. */
function toBinding(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isInteger(value) ? BigInt(value) : value;
}

function fromColumn(value: SQLiteCompatibleType): SqlValue {
  return typeof value === 'bigint' ? Number(value) : (value as SqlValue);
}

/**
 * Opens the SQLite file kept in the IndexedDB database `storageName`, not yet keyed. Each
 * connection has its own WebAssembly instance, since one instance cannot await two calls at once.
 */
export async function openWasmConnection(storageName: string): Promise<SqlConnection> {
  const wasm = await loadSqlite({ locateFile: () => wasmUrl });
  const sqlite = Factory(wasm);
  const storage = await BlockStorage.create(storageName, wasm);
  sqlite.vfs_register(storage, true);
  wasm.ccall('sqlite3mc_vfs_create', 'number', ['string', 'number'], [storageName, 1]);
  const handle = await sqlite.open_v2(storageName);

  async function run(sql: string, params: readonly SqlValue[]): Promise<SqlValue[][]> {
    const rows: SqlValue[][] = [];
    // Unscoped, because the library would not wait for its own call to finalize.
    for await (const statement of sqlite.statements(handle, sql, { unscoped: true })) {
      try {
        sqlite.bind_collection(statement, params.map(toBinding));
        while ((await sqlite.step(statement)) === SQLITE_ROW) {
          rows.push(sqlite.row(statement).map(fromColumn));
        }
      } finally {
        await sqlite.finalize(statement);
      }
    }
    return rows;
  }

  return {
    query: run,
    async execute(script): Promise<void> {
      await run(script, []);
    },
    async close(): Promise<void> {
      try {
        await sqlite.close(handle);
      } finally {
        await storage.close();
      }
    },
  };
}
