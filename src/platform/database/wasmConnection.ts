import { Factory, SQLITE_ROW, SQLITE_TEXT } from '@journeyapps/wa-sqlite';
import loadSqlite from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite-async.mjs';
import wasmUrl from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite-async.wasm';

import { AppFault } from '@/domain/faults';

import type { SqlConnection, SqlValue } from './contract';
import { keepingStatements, type Statement } from './keptStatements';
import { whyRefused } from './wasmBlockStorage';

/** SQLite's own words for storage that fails. */
export const STORAGE_FAULT = 'disk I/O error';

/** SQLCipher 4's format, the same as on a phone. Without the cipher layer a key is refused. */
export const AS_SQLCIPHER = "PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4";

// wa-sqlite's own decoder drops a leading byte-order mark.
const utf8 = new TextDecoder('utf-8', { ignoreBOM: true });

/** wa-sqlite binds any number beyond 32 bits as a float. */
function toBinding(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isInteger(value) ? BigInt(value) : value;
}

function readRow(sqlite: SQLiteAPI, statement: number): SqlValue[] {
  return Array.from({ length: sqlite.data_count(statement) }, (_, index) => {
    if (sqlite.column_type(statement, index) === SQLITE_TEXT) {
      return utf8.decode(sqlite.column_blob(statement, index));
    }
    const value = sqlite.column(statement, index);
    return value === null ? null : Number(value);
  });
}

function toStatement(sqlite: SQLiteAPI, statement: number): Statement {
  return {
    async run(params): Promise<SqlValue[][]> {
      const rows: SqlValue[][] = [];
      sqlite.bind_collection(statement, params.map(toBinding));
      while ((await sqlite.step(statement)) === SQLITE_ROW) rows.push(readRow(sqlite, statement));
      await sqlite.reset(statement);
      sqlite.clear_bindings(statement);
      return rows;
    },
    finalize: () => sqlite.finalize(statement),
  };
}

type OpenStorage = (name: string, wasm: unknown) => Promise<SQLiteVFS & { lastError?: unknown }>;

/**
 * Opens the SQLite file `storageName`, not yet keyed. Each connection has its own WebAssembly
 * instance, since one instance cannot await two calls at once.
 */
export async function openWasmConnection(
  storageName: string,
  openStorage: OpenStorage,
): Promise<SqlConnection> {
  const wasm = await loadSqlite({ locateFile: () => wasmUrl });
  const sqlite = Factory(wasm);
  const storage = await openStorage(storageName, wasm);
  sqlite.vfs_register(storage, true);
  wasm.ccall('sqlite3mc_vfs_create', 'number', ['string', 'number'], [storageName, 1]);
  const handle = await sqlite.open_v2(storageName);

  // Unscoped, because the library would not wait for its own call to finalize.
  const compile = (sql: string): AsyncIterable<number> =>
    sqlite.statements(handle, sql, { unscoped: true });

  async function prepare(sql: string): Promise<Statement> {
    for await (const compiled of compile(sql)) return toStatement(sqlite, compiled);
    throw new AppFault('The query is empty.');
  }

  async function execute(script: string): Promise<void> {
    for await (const compiled of compile(script)) {
      const { run, finalize } = toStatement(sqlite, compiled);
      await run([]).finally(finalize);
    }
  }

  /**
   * SQLite takes a page that the storage failed to deliver for a damaged database. The reason goes
   * into the message, since a cause does not leave the worker.
   */
  async function explained(error: unknown): Promise<never> {
    throw storage.lastError || String(error).includes(STORAGE_FAULT)
      ? new Error(`${STORAGE_FAULT}: ${await whyRefused(storage.lastError ?? error)}`)
      : error;
  }

  const { query, close } = keepingStatements(prepare, async () => {
    try {
      await sqlite.close(handle);
    } finally {
      await storage.close();
    }
  });
  return {
    query: (sql, params) => query(sql, params).catch(explained),
    execute: (script) => execute(script).catch(explained),
    close,
  };
}
