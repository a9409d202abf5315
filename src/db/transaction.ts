import type { SqlConnection } from '@/platform/database/contract';

export async function inTransaction<Result>(
  connection: SqlConnection,
  job: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await job();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and objects to being told again.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
