import { openDatabase } from '@/db/database';
import { MigrationFault } from '@/db/migrate';
import { keyStore } from '@/platform/crypto/keyStore';
import { databases } from '@/platform/database/databases';
import { instanceLock } from '@/platform/storage/instanceLock';

import { renewDerived } from './derived';
import { noteFailure, noting } from './errorLog';
import { databaseOf, liveGeneration, removeOtherGenerations } from './generations';
import { pacer } from './pace';
import { type Clock, deviceClock, type Workspace } from './workspace';

/** Why the data did not open. None of these changes anything on the device. */
export type Obstacle =
  'alreadyOpen' | 'keyMissing' | 'newer' | 'storageFull' | 'notUpgraded' | 'failed';

/** Is told how far the migration of stored data has come, from 0 to 1. */
export type OnUpgrade = (share: number) => void;

function obstacleFor(error: unknown): Obstacle {
  const isMigration = error instanceof MigrationFault;
  const { code } = noteFailure(isMigration ? 'migration' : 'launch', error);
  if (code === 'storageFull') return code;
  return isMigration ? 'notUpgraded' : 'failed';
}

export async function openWorkspace(
  clock: Clock = deviceClock,
  onUpgrade?: OnUpgrade,
): Promise<Workspace | Obstacle> {
  try {
    databases.warmUp?.();
    if (!(await instanceLock.claim())) return 'alreadyOpen';
    const [storedKey, live] = await Promise.all([keyStore.read(), liveGeneration()]);
    // A new key beside an old database would lock the user out for good.
    if (storedKey === null && (await databases.exists(databaseOf(live)))) return 'keyMissing';
    const key = storedKey ?? (await keyStore.create());
    const pace = pacer({
      onProgress: ({ share }) => onUpgrade?.(share),
      signal: { aborted: false },
    });
    const db = await openDatabase(databaseOf(live), key, {
      derive: renewDerived,
      advance: (share) => pace('upgrade', share),
    });
    if (db === 'wrongKey') return 'keyMissing';
    if (db === 'newer') return db;
    // They only take up room, and the next launch tries again.
    await removeOtherGenerations(live).catch(noting('launch'));
    return { db, key, clock };
  } catch (error) {
    return obstacleFor(error);
  }
}

/** Gives up data that cannot be opened. Its attachments are swept once the new database is open. */
export async function startEmpty(clock: Clock = deviceClock): Promise<Workspace | Obstacle> {
  try {
    await databases.remove(databaseOf(await liveGeneration()));
  } catch (error) {
    return obstacleFor(error);
  }
  return openWorkspace(clock);
}
