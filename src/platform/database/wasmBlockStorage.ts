import { SQLITE_IOERR_LOCK } from '@journeyapps/wa-sqlite';
import { IDBBatchAtomicVFS } from '@journeyapps/wa-sqlite/src/examples/IDBBatchAtomicVFS.js';

import { browserShelf } from '../storage/browserShelf';

interface LockingStorage extends SQLiteVFS {
  /** Set once IndexedDB has refused a request. */
  lastError: unknown;
  jLock(file: number, level: number): Promise<number>;
  jUnlock(file: number, level: number): Promise<number>;
}

/** The package's declarations describe an older form of this class. */
const BatchAtomicStorage = IDBBatchAtomicVFS as unknown as {
  prototype: LockingStorage;
  create(name: string, wasm: unknown, options: { lockTimeout: number }): Promise<LockingStorage>;
};

const LOCK_TIMEOUT_MS = 5000;

/** SQLite's files as blocks in the IndexedDB database `name`. A transaction is stored whole or not at all. */
export async function openBlockStorage(name: string, wasm: unknown): Promise<LockingStorage> {
  const storage = await BatchAtomicStorage.create(name, wasm, { lockTimeout: LOCK_TIMEOUT_MS });
  const { jLock, jUnlock } = BatchAtomicStorage.prototype;
  const webLocks: LockingStorage = Object.getPrototypeOf(BatchAtomicStorage.prototype);

  // After a refused write these two throw, which leaves SQLite waiting for ever with the lock held.
  // They must be `async` functions: that is how the library knows to await them.
  storage.jLock = async (file, level) =>
    jLock.call(storage, file, level).catch(() => SQLITE_IOERR_LOCK);
  storage.jUnlock = async (file, level) =>
    jUnlock.call(storage, file, level).catch(() => webLocks.jUnlock.call(storage, file, level));
  return storage;
}

const PROBE_BYTES = 65_536;

/** The library drops the reason for an aborted write, so a write of our own asks for it again. */
export function whyRefused(reported: unknown): Promise<unknown> {
  const shelf = browserShelf<Uint8Array>('probe');
  return shelf
    .put('probe', crypto.getRandomValues(new Uint8Array(PROBE_BYTES)))
    .then(() => shelf.remove('probe'))
    .then(
      () => reported,
      (reason: unknown) => reason,
    );
}
