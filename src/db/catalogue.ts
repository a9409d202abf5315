/** What a database holds, whichever version it is at. */

import type { SqlConnection } from '@/platform/database/contract';

export async function namesOf(
  connection: SqlConnection,
  kind: 'table' | 'trigger' | 'view',
): Promise<string[]> {
  const rows = await connection.query(
    "SELECT name FROM sqlite_master WHERE type = ? AND name NOT GLOB 'sqlite_*' ORDER BY name",
    [kind],
  );
  return rows.map(String);
}

export async function columnsOf(connection: SqlConnection, table: string): Promise<string[]> {
  return (await connection.query('SELECT name FROM pragma_table_info(?)', [table])).map(String);
}

export async function numberFrom(connection: SqlConnection, query: string): Promise<number> {
  return Number((await connection.query(query, []))[0]?.[0]);
}

export function quotedList(names: readonly string[]): string {
  return names.map((name) => `"${name}"`).join(', ');
}
