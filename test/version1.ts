/** Puts what version 1 of the app stored on the fake phone. */
import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { columnsOf, namesOf, numberFrom } from '@/db/catalogue';
import { keyStore } from '@/platform/crypto/keyStore';
import type { SqlConnection } from '@/platform/database/contract';
import { databases } from '@/platform/database/databases';

import { deviceFolder, freshDevice } from './device';

export const V1_FOLDER = 'test/fixtures/v1';
export const V1_KEY = '0123456789abcdef'.repeat(4);

/** The database as it lies there, with no migration. */
export async function withBareDatabase<Result>(
  job: (connection: SqlConnection) => Promise<Result>,
) {
  const connection = (await databases.open('records.db', V1_KEY))!;
  return job(connection).finally(() => connection.close());
}

const OWNED = [
  'attachments',
  'time_entries',
  'materials',
  'expenses',
  'trip_segments',
  'signatures',
];
const OWN_IDS = ['id', 'record_id', 'attachment_id'];

/** With `copies` more of its signed combined record, which has a row in each of a record's tables. */
export async function installVersion1(copies = 0) {
  freshDevice();
  cpSync(join(V1_FOLDER, 'documents'), join(deviceFolder(), 'documents'), { recursive: true });
  await keyStore.save(V1_KEY);
  if (copies === 0) return;
  await withBareDatabase(async (connection) => {
    const [[id]] = await connection.query("SELECT id FROM records WHERE type = 'combined'", []);
    for (const table of ['records', ...OWNED]) {
      const values = (await columnsOf(connection, table)).map((name) =>
        OWN_IDS.includes(name) ? `n || '-' || ${name}` : `"${name}"`,
      );
      await connection.query(
        `WITH RECURSIVE copies(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM copies WHERE n < ?)
        INSERT INTO ${table} SELECT ${values} FROM copies CROSS JOIN ${table}
        WHERE ${table === 'records' ? 'id' : 'record_id'} = ?`,
        [copies, id],
      );
    }
  });
}

/** The version, the schema and every row. */
export const bareContents = () =>
  withBareDatabase(async (connection) => {
    const tables: Record<string, { columns: string[]; rows: unknown[][] }> = {};
    for (const name of await namesOf(connection, 'table')) {
      const rows = await connection.query(`SELECT * FROM ${name} ORDER BY rowid`, []);
      tables[name] = { columns: await columnsOf(connection, name), rows };
    }
    return {
      version: await numberFrom(connection, 'PRAGMA user_version'),
      schema: await connection.query('SELECT sql FROM sqlite_master', []),
      tables,
    };
  });
