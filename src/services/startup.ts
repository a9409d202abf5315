import { openDatabase } from '@/db/database';
import { keyStore } from '@/platform/crypto/keyStore';
import { databases } from '@/platform/database/databases';
import { instanceLock } from '@/platform/storage/instanceLock';

import { databaseOf, liveGeneration, removeOtherGenerations } from './generations';
import { deviceClock, type Clock, type Workspace } from './workspace';

/** Why the data did not open. None of these changes anything on the device. */
export type Obstacle = 'alreadyOpen' | 'keyMissing' | 'newer' | 'failed';

export async function openWorkspace(clock: Clock = deviceClock): Promise<Workspace | Obstacle> {
  try {
    if (!(await instanceLock.claim())) return 'alreadyOpen';
    const [storedKey, live] = await Promise.all([keyStore.read(), liveGeneration()]);
    // A new key beside an old database would lock the user out for good.
    if (storedKey === null && (await databases.exists(databaseOf(live)))) return 'keyMissing';
    const key = storedKey ?? (await keyStore.create());
    const db = await openDatabase(databaseOf(live), key);
    if (db === 'wrongKey') return 'keyMissing';
    if (db === 'newer') return db;
    // They only take up room, and the next launch tries again.
    await removeOtherGenerations(live).catch(() => undefined);
    return { db, key, clock };
  } catch {
    return 'failed';
  }
}

/** Gives up data that cannot be opened. Its attachments are swept once the new database is open. */
export async function startEmpty(clock: Clock = deviceClock): Promise<Workspace | Obstacle> {
  try {
    await databases.remove(databaseOf(await liveGeneration()));
  } catch {
    return 'failed';
  }
  return openWorkspace(clock);
}
