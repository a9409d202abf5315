import type { SqlConnection } from './contract';
import { keyedConnection, keyPragma } from './keyedConnection';
import { openBlockStorage } from './wasmBlockStorage';
import { AS_SQLCIPHER, openWasmConnection, STORAGE_FAULT } from './wasmConnection';

async function openKeyed(name: string, key: string): Promise<SqlConnection | null> {
  const giveKey = keyPragma(key);
  const connection = await openWasmConnection(name, openBlockStorage);
  return keyedConnection(connection, async () => {
    await connection.execute(`${AS_SQLCIPHER}; ${giveKey}`);
    // Keeping the lock saves each statement a trip to IndexedDB. The block storage undoes an
    // interrupted transaction by itself, so the journal need not be stored.
    await connection.execute('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY');
  });
}

/** One refused write disables the block storage for good, so the next call opens it afresh. */
function reopeningAfterFault(
  first: SqlConnection,
  reopen: () => Promise<SqlConnection | null>,
): SqlConnection {
  let current: SqlConnection | null = first;
  let foreignKeys = 0;

  async function attempt<Result>(task: (live: SqlConnection) => Promise<Result>): Promise<Result> {
    if (!current) {
      current = await reopen();
      if (!current) throw new Error('file is not a database');
      await current.execute(`PRAGMA foreign_keys = ${foreignKeys}`);
    }
    try {
      return await task(current);
    } catch (error) {
      if (String(error).includes(STORAGE_FAULT)) {
        const faulty = current;
        current = null;
        foreignKeys = Number((await faulty.query('PRAGMA foreign_keys', []))[0]?.[0]);
        await faulty.close();
      }
      throw error;
    }
  }

  return {
    query: (sql, params) => attempt((live) => live.query(sql, params)),
    execute: (script) => attempt((live) => live.execute(script)),
    close: async () => current?.close(),
  };
}

/** Opens the SQLite file in the IndexedDB database `name`. Null when the key does not fit. */
export async function openStored(name: string, key: string): Promise<SqlConnection | null> {
  const connection = await openKeyed(name, key);
  return connection && reopeningAfterFault(connection, () => openKeyed(name, key));
}
