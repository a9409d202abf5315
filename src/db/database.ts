import type { SqlConnection } from '@/platform/database/contract';
import { databases } from '@/platform/database/databases';

import { migrate, type MigrationPlan } from './migrate';
import { inTransaction } from './transaction';
import { type Sql, typedSql } from './typedSql';

/**
 * One connection behind one queue, so that no query lands inside another job's transaction.
 * A job uses only the handle that it is given: queueing from within a job would wait forever.
 */
export interface Database {
  read<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs the job as one transaction. */
  write<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** The most that is kept decrypted. Below this, a search decrypts its pages anew for each letter. */
const CACHE_KIB = 49_152;

function queued(connection: SqlConnection): Database {
  const sql = typedSql(connection);
  let lastJob: Promise<unknown> = Promise.resolve();
  const enqueue = <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = lastJob.then(job);
    lastJob = result.catch(() => undefined);
    return result;
  };
  return {
    read: (job) => enqueue(() => job(sql)),
    write: (job) => enqueue(() => inTransaction(connection, () => job(sql))),
    close: () => enqueue(() => connection.close()),
  };
}

export async function openDatabase(
  name: string,
  key: string,
  plan: MigrationPlan,
): Promise<Database | 'wrongKey' | 'newer'> {
  const connection = await databases.open(name, key);
  if (!connection) return 'wrongKey';
  try {
    await connection.execute(`PRAGMA cache_size = -${CACHE_KIB}`);
    if ((await migrate(connection, plan)) === 'current') {
      await connection.execute('PRAGMA foreign_keys = ON');
      return queued(connection);
    }
  } catch (error) {
    await connection.close();
    throw error;
  }
  await connection.close();
  return 'newer';
}
