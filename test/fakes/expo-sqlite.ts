/** The part of expo-sqlite that the app uses, on real SQLCipher. */
import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Database } from '@journeyapps/sqlcipher';

import { device } from './deviceState';

type Callback<Result> = (error: Error | null, result?: Result) => void;
type RowObject = Record<string, unknown>;

function settled<Result>(start: (done: Callback<Result>) => void) {
  return new Promise<Result>((resolve, reject) => {
    start((error, result) => (error ? reject(new Error(error.message)) : resolve(result!)));
  });
}

function isPlainRead(sql: string) {
  return /^\s*(select|with(?![^]*\b(insert|update|delete)\s))\b/i.test(sql);
}

class FakeDatabase {
  private refusesWrites = false;

  constructor(private readonly native: Database) {}

  execAsync(script: string) {
    return this.onDisk(() => this.exec(this.forThisBuild(script)));
  }

  async prepareAsync(sql: string) {
    return {
      executeForRawResultAsync: async (params: unknown[]) => {
        const rows = await this.onDisk(() => this.rawRows(this.forThisBuild(sql), params));
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    };
  }

  closeAsync() {
    device.openDatabases.delete(this.native);
    return settled<void>((done) => this.native.close(done));
  }

  /** Plain SQLite ignores the pragmas that it does not know. */
  private forThisBuild(sql: string) {
    return device.hasSqlCipher ? sql : sql.replace(/PRAGMA (key|cipher)/gi, 'PRAGMA unknown_$1');
  }

  private exec(script: string) {
    return settled<void>((done) => this.native.exec(script, done));
  }

  private all(sql: string, params: unknown[]) {
    return settled<RowObject[]>((done) => this.native.all(sql, params, done));
  }

  /** The driver gives objects, which drop repeated column names and move numeric ones ahead. */
  private async rawRows(sql: string, params: unknown[]) {
    if (!isPlainRead(sql)) return (await this.all(sql, params)).map((row) => Object.values(row));
    const select = sql.replace(/;\s*$/, '');
    // As a subquery, repeated names are numbered.
    let rows = await this.all(`SELECT * FROM (${select}\n)`, params);
    const names = Object.keys(rows[0] ?? {});
    if (names.length > 1 && names.some((name) => /^\d+$/.test(name))) {
      const renamed = names.map((_, index) => `c${index}`).join();
      rows = await this.all(`WITH raw(${renamed}) AS (${select}\n) SELECT * FROM raw`, params);
    }
    return Array.from(rows, (row) => Object.values(row));
  }

  /** `query_only` lets SQLite itself decide which statements a full disk refuses. */
  private async onDisk<Result>(run: () => Promise<Result>) {
    if (this.refusesWrites !== device.diskFull) {
      this.refusesWrites = device.diskFull;
      await this.exec(`PRAGMA query_only = ${this.refusesWrites}`);
    }
    try {
      return await run();
    } catch (error) {
      if (!this.refusesWrites || !String(error).includes('SQLITE_READONLY')) throw error;
      await this.exec('SAVEPOINT any_transaction; ROLLBACK');
      throw new Error('SQLITE_FULL: database or disk is full');
    }
  }
}

export async function openDatabaseAsync(name: string, _options: object, directory: string) {
  const folder = fileURLToPath(directory);
  // SQLite does not say why it could not create a file.
  if (device.diskFull && !existsSync(join(folder, name)))
    throw new Error('unable to open database file');
  mkdirSync(folder, { recursive: true });
  const native = await settled<Database>((done) => {
    const opened: Database = new Database(join(folder, name), (error) => done(error, opened));
  });
  device.openDatabases.add(native);
  return new FakeDatabase(native);
}
