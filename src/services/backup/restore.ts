import { type Database, openDatabase } from '@/db/database';
import type { MigrationPlan } from '@/db/migrate';
import { settings } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Counts, Permanent, Watcher } from '@/domain/backup';
import { AppFault } from '@/domain/faults';
import type { Settings } from '@/domain/settings';
import { newId } from '@/platform/crypto/ids';
import { keyStore } from '@/platform/crypto/keyStore';
import { randomKey } from '@/platform/crypto/randomKey';
import { databases } from '@/platform/database/databases';
import type { IncomingFile } from '@/platform/sharing/inboxContract';
import { files } from '@/platform/storage/files';
import { instanceLock } from '@/platform/storage/instanceLock';

import { ATTACHMENT_FOLDER } from '../attachments';
import { renewDerived } from '../derived';
import { noting } from '../errorLog';
import { databaseOf, liveGeneration, makeLive } from '../generations';
import { pacer } from '../pace';
import type { Workspace } from '../workspace';
import { readArchiveKey } from './archiveKey';
import { frameReader } from './frames';
import { raiseCounters, readCounters, readGivenNumbers, renumber } from './givenNumbers';
import { readHeader } from './header';
import { missingFrom, readPermanent } from './losses';
import { countContents } from './tables';
import { readManifest, unpack } from './unpack';

/** What a restore leaves as it was on this device. Both are off where there were no settings. */
type KeptSettings = Pick<Settings, 'appLock' | 'proActive'> | null;

/** A backup that lies unpacked and verified beside the live data, which it has not touched. */
export interface StagedRestore {
  createdAt: number;
  counts: Counts;
  /** Null when the live data cannot be opened or is damaged. */
  currentCounts: Counts | null;
  /** What the live data has and the backup lacks. Null like `currentCounts`. */
  lost: Permanent | null;
  unreadableImages: number;
  /** Makes it the live data from the next `openWorkspace` on. If this throws, nothing changed. */
  switchOver(kept: KeptSettings): Promise<void>;
  /** Deletes it, unless it has become the live data. */
  discard(): Promise<void>;
}

/** Where a restore is unpacked. */
interface Staging {
  generation: number;
  key: string;
  /** The device has lost its key, and gets this one only with the switch. */
  isNewKey: boolean;
  pathPrefix: string;
}

async function newStaging(): Promise<Staging> {
  // A launch that failed may not have got as far as claiming the data.
  if (!(await instanceLock.claim())) throw new AppFault('The data is open in another window.');
  const storedKey = await keyStore.read();
  return {
    generation: (await liveGeneration()) + 1,
    key: storedKey ?? (await randomKey()),
    isNewKey: storedKey === null,
    pathPrefix: `${ATTACHMENT_FOLDER}/${newId()}-`,
  };
}

async function withStaged<Result>(
  { generation, key }: Staging,
  job: (db: Database) => Promise<Result>,
  filling?: Partial<MigrationPlan>,
): Promise<Result> {
  const plan = {
    derive: renewDerived,
    advance: async () => {},
    ...filling,
  } satisfies MigrationPlan;
  const db = await openDatabase(databaseOf(generation), key, plan);
  if (typeof db === 'string') throw new AppFault(`The unpacked backup did not open: ${db}.`);
  return job(db).finally(() => db.close());
}

async function removeStaged({ generation, pathPrefix }: Staging): Promise<void> {
  if ((await liveGeneration()) >= generation) return;
  await databases.remove(databaseOf(generation));
  for (const path of await files.list(ATTACHMENT_FOLDER)) {
    if (path.startsWith(pathPrefix)) await files.remove(path);
  }
}

/** Null when the live data cannot be opened or is damaged. */
async function readLive<Result>(
  current: Workspace | null,
  read: (sql: Sql) => Promise<Result>,
): Promise<Result | null> {
  return current && current.db.read(read).catch(() => null);
}

async function switchOver(
  current: Workspace | null,
  staging: Staging,
  kept: KeptSettings,
  lastBackupAt: number,
): Promise<void> {
  const { appLock = false, proActive = false } = kept ?? {};
  const counters = await readLive(current, readCounters);
  await withStaged(staging, (db) =>
    db.write(async (sql) => {
      const changed = await sql
        .update(settings)
        .set({ appLock, proActive, lastBackupAt })
        .returning({ id: settings.id });
      // Had it been deleted meanwhile, opening it would have made an empty one.
      if (changed.length === 0) throw new AppFault('The unpacked backup is gone.');
      await raiseCounters(sql, counters ?? []);
    }),
  );
  if (staging.isNewKey) await keyStore.save(staging.key);
  await makeLive(staging.generation);
}

/** Throws at once for a file that no password could open. */
export async function checkBackup(file: IncomingFile): Promise<void> {
  await file.read(readHeader);
}

/** `current` is null when the live data cannot be opened. */
export function stageRestore(
  current: Workspace | null,
  file: IncomingFile,
  password: string,
  watcher: Watcher,
): Promise<StagedRestore> {
  return file.read(async (next) => {
    const pace = pacer(watcher);
    const header = await readHeader(next);
    const archiveKey = await readArchiveKey(password, header, next, pace);
    const reader = frameReader(archiveKey, header, next, file.size);
    const manifest = await readManifest(reader);

    const staging = await newStaging();
    // Whatever this leaves is swept at the next launch.
    const discard = (): Promise<void> => removeStaged(staging).catch(noting('backup'));
    try {
      await databases.remove(databaseOf(staging.generation));
      const { key: deviceKey, pathPrefix } = staging;
      let unreadableImages = 0;
      // Version 1 had no report numbers, and the migration would give them out from 001 again.
      const given = manifest.schemaVersion === 1 ? await readLive(current, readGivenNumbers) : null;
      const derive: MigrationPlan['derive'] = async (sql, advance) => {
        if (given?.counters.length) await renumber(sql, given);
        await renewDerived(sql, advance);
      };
      const fill = async (sql: Sql): Promise<void> => {
        unreadableImages = await unpack(sql, { reader, manifest, deviceKey, pathPrefix, pace });
      };
      const describe = async (db: Database): Promise<[Counts, Permanent]> => [
        await db.read(countContents),
        await db.read(readPermanent),
      ];
      const [counts, permanent] = await withStaged(staging, describe, {
        seed: { version: manifest.schemaVersion, fill },
        derive,
        advance: (share) => pace('upgrade', share),
      });
      return {
        counts,
        unreadableImages,
        createdAt: manifest.createdAt,
        currentCounts: await readLive(current, countContents),
        lost: await readLive(current, async (sql) =>
          missingFrom(permanent, await readPermanent(sql)),
        ),
        switchOver: (kept) => switchOver(current, staging, kept, manifest.createdAt),
        discard,
      };
    } catch (error) {
      await discard();
      throw error;
    }
  });
}
