import { cpSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { toFailure } from '@/domain/refusal';
import { keyStore } from '@/platform/crypto/keyStore';
import { databases } from '@/platform/database/databases';
import { files } from '@/platform/storage/files';

import {
  backupOf,
  contentsOf,
  PASSWORD,
  picked,
  restore,
  storedFiles,
  UNWATCHED,
} from '../../../test/backups';
import { deviceFolder, fillDisk, freshDevice, loseKey } from '../../../test/device';
import { device } from '../../../test/fakes/deviceState';
import { addSampleData } from '../../../test/sampleData';
import { addDraft, closeWorkspace, freshWorkspace, reopenWorkspace } from '../../../test/workspace';
import { sweepOrphans } from '../attachments';
import { openWorkspace } from '../startup';
import { stageRestore } from './restore';

/** Calls `atStep` before everything that changes what is stored. */
function watchSteps(atStep: () => void) {
  const watch = (owner: object, name: string) => {
    const methods = owner as Record<string, (...args: unknown[]) => unknown>;
    const real = methods[name];
    jest.spyOn(methods, name).mockImplementation(async (...args) => {
      atStep();
      return real(...args);
    });
  };
  watch(files, 'write');
  watch(files, 'remove');
  watch(databases, 'remove');
  watch(keyStore, 'save');
  const { open } = databases;
  jest.spyOn(databases, 'open').mockImplementation(async (name, key) => {
    atStep();
    const connection = await open(name, key);
    if (!connection) return null;
    watch(connection, 'execute');
    watch(connection, 'close');
    const { query } = connection;
    connection.query = (sql, params) => {
      if (/^\s*(insert|update)/i.test(sql)) atStep();
      return query(sql, params);
    };
    return connection;
  });
}

/** A phone with a backup of its own, and a draft that came after it. */
async function usedPhone() {
  const workspace = await freshWorkspace();
  await addSampleData(workspace);
  const [inBackup, backup] = [await contentsOf(workspace), await backupOf(workspace)];
  await addDraft(workspace, { workText: 'Made after the backup' });
  return { workspace, backup, inBackup, old: await contentsOf(workspace) };
}

/** What a killed app would leave at each step of `job`. */
async function stopsOf(job: () => Promise<unknown>) {
  const stops: { folder: string; secureStore: Map<string, string> }[] = [];
  const stop = () => {
    const folder = mkdtempSync(join(tmpdir(), 'mileage-stopped-'));
    cpSync(join(deviceFolder(), 'documents'), join(folder, 'documents'), { recursive: true });
    stops.push({ folder, secureStore: new Map(device.secureStore) });
  };
  watchSteps(stop);
  await job();
  stop();
  jest.restoreAllMocks();
  return stops;
}

async function moveTo(stop: object) {
  await closeWorkspace();
  freshDevice();
  Object.assign(device, stop);
}

afterEach(() => jest.restoreAllMocks());

it('leaves the old data or the new, whole, wherever the app is killed', async () => {
  const { workspace, backup, inBackup, old } = await usedPhone();
  const fileCount = storedFiles().length;
  const stops = await stopsOf(async () => sweepOrphans(await restore(workspace, backup)));

  let outcomes = '';
  for (const stop of stops) {
    await moveTo(stop);
    const reopened = await reopenWorkspace();
    await sweepOrphans(reopened);
    const contents = await contentsOf(reopened);
    const isOld = contents.records.length === old.records.length;
    expect(contents).toEqual(isOld ? old : inBackup);
    // The new data has its marker as well.
    expect(storedFiles()).toHaveLength(isOld ? fileCount : fileCount + 1);
    outcomes += isOld ? 'o' : 'n';
  }
  expect(outcomes).toMatch(/^o{20,}n{5,}$/);
});

it('keeps unreadable data until the switch, and can start over, wherever it is killed', async () => {
  const { backup, inBackup } = await usedPhone();
  await closeWorkspace();
  loseKey();
  const unreadable = storedFiles();

  let outcomes = '';
  for (const stop of await stopsOf(() => restore(null, backup))) {
    await moveTo(stop);
    const opened = await openWorkspace();
    if (typeof opened === 'string') {
      expect(opened).toBe('keyMissing');
      expect(storedFiles()).toEqual(expect.arrayContaining(unreadable));
    }
    const restored = typeof opened === 'string' ? await restore(null, backup) : opened;
    expect(await contentsOf(restored)).toEqual(inBackup);
    await restored.db.close();
    outcomes += opened === 'keyMissing' ? 'o' : 'n';
  }
  expect(outcomes).toMatch(/^o{20,}n+$/);
});

it('reports a disk that fills up at any step, and keeps the old data', async () => {
  const { workspace, backup, inBackup, old } = await usedPhone();
  const [file, filesBefore] = [await picked(backup), storedFiles()];
  let stepsLeft = 0;
  watchSteps(() => fillDisk((stepsLeft -= 1) < 0));

  let failures = 0;
  for (; ; failures += 1) {
    stepsLeft = failures;
    const failure = await stageRestore(workspace, file, PASSWORD, UNWATCHED)
      .then((staged) => staged.switchOver(null).finally(staged.discard))
      .then(() => null, toFailure);
    fillDisk(false);
    if (!failure) break;
    expect(failure).toEqual({ code: 'storageFull' });
    expect([await contentsOf(workspace), storedFiles()]).toEqual([old, filesBefore]);
  }
  jest.restoreAllMocks();
  expect(failures).toBeGreaterThan(20);
  expect(await contentsOf(await reopenWorkspace())).toEqual(inBackup);
});

it('leaves nothing behind when it is cancelled among the images', async () => {
  const { workspace, backup, old } = await usedPhone();
  const [file, filesBefore] = [await picked(backup), storedFiles()];
  const signal = { aborted: false };
  watchSteps(() => (signal.aborted ||= storedFiles().length > filesBefore.length + 1));
  const staging = stageRestore(workspace, file, PASSWORD, { ...UNWATCHED, signal });
  await expect(staging).rejects.toThrow('cancelled');
  expect([await contentsOf(workspace), storedFiles()]).toEqual([old, filesBefore]);
});
