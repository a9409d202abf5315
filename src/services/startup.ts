import { openDatabase } from '@/db/database';
import { databases } from '@/platform/databases';
import { instanceLock } from '@/platform/instanceLock';
import { keyStore } from '@/platform/keyStore';

import { deviceClock, type Clock, type Workspace } from './workspace';

export const DATABASE_NAME = 'records.db';

/** Why the data did not open. None of these changes anything on the device. */
export type Obstacle = 'alreadyOpen' | 'keyMissing' | 'newer' | 'failed';

export async function openWorkspace(clock: Clock = deviceClock): Promise<Workspace | Obstacle> {
  try {
    if (!(await instanceLock.claim())) return 'alreadyOpen';
    const storedKey = await keyStore.read();
    // A new key beside an old database would lock the user out for good.
    if (storedKey === null && (await databases.exists(DATABASE_NAME))) return 'keyMissing';
    const key = storedKey ?? (await keyStore.create());
    const db = await openDatabase(DATABASE_NAME, key);
    if (db === 'wrongKey') return 'keyMissing';
    return db === 'newer' ? db : { db, key, clock };
  } catch {
    return 'failed';
  }
}

/** Gives up data that cannot be opened. Its attachments are swept once the new database is open. */
export async function startEmpty(clock: Clock = deviceClock): Promise<Workspace | Obstacle> {
  return databases.remove(DATABASE_NAME).then(
    () => openWorkspace(clock),
    () => 'failed',
  );
}
