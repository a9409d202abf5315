import type { SqlValue } from '@/platform/database/contract';
import { databases } from '@/platform/database/databases';

import { reopenWorkspace, type TestWorkspace } from './workspace';

export interface Statement {
  sql: string;
  params: readonly SqlValue[];
}

/** Opens the workspace again, on a connection that reports each statement before it runs. */
export async function watchedWorkspace(workspace: TestWorkspace, watch: (next: Statement) => void) {
  const open = databases.open;
  let plan = async (_: Statement): Promise<string[]> => [];
  jest.spyOn(databases, 'open').mockImplementationOnce(async (name, key) => {
    const connection = (await open(name, key))!;
    plan = async ({ sql, params }) =>
      (await connection.query(`EXPLAIN QUERY PLAN ${sql}`, params)).map((row) => String(row[3]));
    return {
      ...connection,
      query(sql, params) {
        watch({ sql, params });
        return connection.query(sql, params);
      },
    };
  });
  const reopened = await reopenWorkspace(workspace);
  jest.restoreAllMocks();
  return { ...reopened, plan };
}
