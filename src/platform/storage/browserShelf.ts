import { openDB, type IDBPDatabase } from 'idb';

const STORE = 'entries';

export interface BrowserShelf<Value> {
  get(name: string): Promise<Value | undefined>;
  /** Resolves once the value is on disk. */
  put(name: string, value: Value): Promise<void>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

/** Named values in an IndexedDB database of their own. */
export function browserShelf<Value>(databaseName: string): BrowserShelf<Value> {
  async function visit<Result>(task: (shelf: IDBPDatabase) => Promise<Result>): Promise<Result> {
    const shelf = await openDB(databaseName, 1, {
      upgrade: (created) => created.createObjectStore(STORE),
    });
    try {
      return await task(shelf);
    } finally {
      shelf.close();
    }
  }

  return {
    get: (name) => visit((shelf) => shelf.get(STORE, name)),
    put: (name, value) =>
      visit(async (shelf) => {
        const write = shelf.transaction(STORE, 'readwrite', { durability: 'strict' });
        await Promise.all([write.store.put(value, name), write.done]);
      }),
    names: () => visit(async (shelf) => (await shelf.getAllKeys(STORE)).map(String)),
    remove: (name) => visit((shelf) => shelf.delete(STORE, name)),
  };
}
