import { sql as raw } from 'drizzle-orm';

import type { Workspace } from '@/services/workspace';

/** Each table's rows, as lists of values, under the table's name. */
export function allRows({ db }: Workspace) {
  return db.read(async (sql) => {
    const rows: Record<string, unknown[][]> = {};
    const tables = raw`select name from sqlite_master where type = 'table'`;
    for (const [name] of await sql.values<[string]>(tables))
      rows[name] = await sql.values(raw`select * from ${raw.identifier(name)}`);
    return rows;
  });
}
