/** The part of expo-sqlite that the app uses, on real SQLCipher. */
import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Database, type Statement } from '@journeyapps/sqlcipher';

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

/** The driver gives objects, which drop repeated column names and move numeric ones ahead. */
class RawStatement {
  private compiled?: Statement;
  private readonly select: string | null;

  constructor(
    private readonly native: Database,
    private sql: string,
  ) {
    this.select = isPlainRead(sql) ? sql.replace(/;\s*$/, '') : null;
    // As a subquery, repeated names are numbered.
    if (this.select) this.sql = `SELECT * FROM (${this.select}\n)`;
  }

  async rows(params: unknown[]): Promise<unknown[][]> {
    this.compiled ??= await settled<Statement>((done) => {
      const made: Statement = this.native.prepare(this.sql, (error) => done(error, made));
    });
    const rows = await settled<RowObject[]>((done) => this.compiled!.all(params, done));
    const names = Object.keys(rows[0] ?? {});
    if (!this.select || names.length < 2 || !names.some((name) => /^\d+$/.test(name)))
      return Array.from(rows, (row) => Object.values(row));
    await this.finalize();
    const renamed = names.map((_, index) => `c${index}`).join();
    this.sql = `WITH raw(${renamed}) AS (${this.select}\n) SELECT * FROM raw`;
    return this.rows(params);
  }

  async finalize() {
    const { compiled } = this;
    this.compiled = undefined;
    if (compiled) await settled<void>((done) => compiled.finalize(done));
  }
}

class FakeDatabase {
  private refusesWrites = false;

  constructor(private readonly native: Database) {}

  execAsync(script: string) {
    return this.onDisk(() => this.exec(this.forThisBuild(script)));
  }

  /** Compiled once, as on a phone, though only at its first run. */
  async prepareAsync(sql: string) {
    const statement = new RawStatement(this.native, this.forThisBuild(sql));
    return {
      executeForRawResultAsync: async (params: unknown[]) => {
        const rows = await this.onDisk(() => statement.rows(params));
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: () => statement.finalize(),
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
