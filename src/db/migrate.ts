import { AppFault } from '@/domain/faults';
import type { SqlConnection } from '@/platform/database/contract';

import { namesOf, numberFrom } from './catalogue';
import type { Advance } from './migrations/steps';
import { FORMAT_STEPS } from './migrations/versions';
import { dropRules, makeRules } from './rules';
import { inTransaction } from './transaction';
import { type Sql, typedSql } from './typedSql';

export interface MigrationPlan {
  /** Works out the derived columns by today's rules, once the tables are today's. */
  derive(sql: Sql, advance: Advance): Promise<void>;
  advance: Advance;
  /** Fills a new database while it is at an older version, as a restore does. */
  seed?: { version: number; fill(sql: Sql): Promise<void> };
}

/** The data is still whole, at the version that it had. */
export class MigrationFault extends AppFault {}

/** For the progress bar: deriving reads every record, and takes most of the time. */
const STEPS_SHARE = 0.2;

async function rowCounts(connection: SqlConnection): Promise<Map<string, number>> {
  const counts = new Map<string, number>();
  for (const table of await namesOf(connection, 'table'))
    counts.set(table, await numberFrom(connection, `SELECT count(*) FROM "${table}"`));
  return counts;
}

/** Takes stored rows from a version to the newest, and throws unless they all arrive. */
async function carryOver(
  connection: SqlConnection,
  version: number,
  { derive, advance }: MigrationPlan,
): Promise<void> {
  const before = await rowCounts(connection);
  const steps = FORMAT_STEPS.slice(version).flat();
  for (const [index, step] of steps.entries())
    await step(connection, (share) => advance(((index + share) / steps.length) * STEPS_SHARE));
  await derive(typedSql(connection), (share) => advance(STEPS_SHARE + share * (1 - STEPS_SHARE)));

  const after = await rowCounts(connection);
  for (const [table, count] of before) {
    if (after.get(table) !== count) throw new AppFault(`The rows of ${table} changed in number.`);
  }
  const [orphan] = await connection.query('PRAGMA foreign_key_check', []);
  if (orphan) throw new AppFault(`A row of ${orphan[0]} lost its row of ${orphan[2]}.`);
}

/** Resolves to the version that the new database is at. */
async function create(connection: SqlConnection, { seed }: MigrationPlan): Promise<number> {
  const version = seed?.version ?? FORMAT_STEPS.length;
  for (const step of FORMAT_STEPS.slice(0, version).flat()) await step(connection, async () => {});
  await seed?.fill(typedSql(connection));
  return version;
}

/** Brings a database up to date in one transaction. A newer one is left untouched. */
export async function migrate(
  connection: SqlConnection,
  plan: MigrationPlan,
): Promise<'current' | 'newer'> {
  const newest = FORMAT_STEPS.length;
  const found = await numberFrom(connection, 'PRAGMA user_version');
  if (found >= newest) return found > newest ? 'newer' : 'current';
  // Inside a transaction this does nothing, and dropping a rebuilt table would empty its children.
  await connection.execute('PRAGMA foreign_keys = OFF');
  await inTransaction(connection, async () => {
    await dropRules(connection);
    const version = found || (await create(connection, plan));
    if (version < newest) await carryOver(connection, version, plan);
    await makeRules(connection);
    await connection.execute(`PRAGMA user_version = ${newest}`);
  }).catch((cause: unknown) => {
    throw found
      ? new MigrationFault(`Version ${found} did not become ${newest}.`, { cause })
      : cause;
  });
  return 'current';
}
