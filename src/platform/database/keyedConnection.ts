import { AppFault } from '@/domain/faults';

import type { SqlConnection } from './contract';

/** The raw form skips SQLCipher's password stretching, which a random key does not need. */
export function keyPragma(key: string): string {
  // Anything else would be taken as a password, and an empty one turns encryption off.
  if (!/^[0-9a-f]{64}$/i.test(key)) throw new AppFault('A database key must be 64 hex digits.');
  return `PRAGMA key = "x'${key}'"`;
}

export const isWrongKey = (error: unknown): boolean =>
  String(error).includes('file is not a database');

/** Runs `unlock` on a new connection, and closes it again unless the key turns out to fit. */
export async function keyedConnection(
  connection: SqlConnection,
  unlock: () => Promise<void>,
): Promise<SqlConnection | null> {
  try {
    await unlock();
    // A wrong key is accepted in silence. Only reading a table shows it.
    await connection.query('SELECT count(*) FROM sqlite_master', []);
    // Temporary files are not encrypted, so sorts and temporary tables stay in memory.
    await connection.execute('PRAGMA temp_store = MEMORY; PRAGMA synchronous = FULL');
    return connection;
  } catch (error) {
    await connection.close();
    if (isWrongKey(error)) return null;
    throw error;
  }
}
