import type { SqlConnection } from '@/platform/database/contract';

import rules from './migrations/0000_rules.sql';
import tables from './migrations/0000_tables.sql';
import { inTransaction } from './transaction';

/**
 * Entry n takes a database from version n to version n + 1. Babel inlines the SQL and caches the
 * result by this file alone, so clear Metro's and Jest's caches after changing the SQL.
 */
const MIGRATIONS: readonly string[] = [tables + rules];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Brings a database up to date, one whole version at a time. A newer one is left untouched. */
export async function migrate(connection: SqlConnection): Promise<'current' | 'newer'> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const found = Number(row?.[0]);
  if (found > SCHEMA_VERSION) return 'newer';
  for (let version = found; version < SCHEMA_VERSION; version += 1) {
    await inTransaction(connection, () =>
      connection.execute(`${MIGRATIONS[version]}\nPRAGMA user_version = ${version + 1};`),
    );
  }
  return 'current';
}
