import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql as raw } from 'drizzle-orm';

import type { Progress } from '@/domain/backup';
import { keyStore } from '@/platform/crypto/keyStore';
import { files } from '@/platform/storage/files';

import {
  backupOf,
  contentsOf,
  FEW_ROUNDS,
  PASSWORD,
  restore,
  stage,
  storedFiles,
  UNWATCHED,
} from '../../../test/backups';
import {
  deviceFolder,
  fillDisk,
  freshDevice,
  loseKey,
  padDecryptedData,
} from '../../../test/device';
import { fc } from '../../../test/properties';
import { addSampleData } from '../../../test/sampleData';
import { scanForBytes } from '../../../test/scanForBytes';
import {
  addClient,
  addDraft,
  aSegment,
  closeWorkspace,
  freshWorkspace,
  reopenWorkspace,
} from '../../../test/workspace';
import { storeImage, sweepOrphans } from '../attachments';
import { correctRecord } from '../records/commands';
import { loadRecord } from '../records/read';
import { loadSettings } from '../settings';
import { openWorkspace } from '../startup';
import { createBackup } from './create';

async function sampleBackup() {
  const workspace = await freshWorkspace();
  const samples = await addSampleData(workspace);
  const contents = await contentsOf(workspace);
  return { ...samples, workspace, contents, backup: await backupOf(workspace) };
}

it('gives back every row and image byte on a new phone with another key', async () => {
  const { workspace, contents, backup, trip } = await sampleBackup();
  // A table that the samples leave empty would pass unseen.
  for (const rows of Object.values(contents)) expect(rows).not.toEqual([]);

  await closeWorkspace();
  freshDevice();
  padDecryptedData();
  const restored = await restore(await reopenWorkspace(), backup);
  expect(restored.key).not.toBe(workspace.key);
  expect(await contentsOf(restored)).toEqual(contents);
  expect(scanForBytes(deviceFolder(), 'Sample Street')).toEqual([]);

  const locked = await loadRecord(restored, trip.id);
  const moved = { ...locked, segments: [{ ...locked.segments[0], to: 'Elsewhere' }] };
  await expect(correctRecord(restored, moved, 'Why not')).rejects.toThrow('periodLocked');
});

it('keeps any text, many pages of rows and a large image', async () => {
  const workspace = await freshWorkspace();
  const texts = fc.sample(fc.string({ unit: 'binary', maxLength: 60 }), 40);
  for (const workText of [...texts, '\uFEFF"\\\u0000x', '007', '[1]', 'ü'.repeat(20_000)]) {
    await addDraft(workspace, { workText, segments: Array.from({ length: 12 }, () => aSegment()) });
  }
  const bytes = new Uint8Array(randomBytes(1_500_000));
  await addDraft(workspace, {
    attachments: [await storeImage(workspace, 'photo', { mime: 'image/jpeg', bytes })],
  });
  const [contents, backup] = [await contentsOf(workspace), await backupOf(workspace)];
  expect(await contentsOf(await restore(await freshWorkspace(), backup))).toEqual(contents);
});

it('replaces the data on the same phone, again and again, and leaves no old file', async () => {
  const { workspace, contents, backup } = await sampleBackup();
  let current = workspace;
  for (const generation of [1, 2]) {
    await addDraft(current, { workText: 'Made after the backup' });
    current = await restore(current, backup);
    await sweepOrphans(current);
    expect(await contentsOf(current)).toEqual(contents);
    expect(storedFiles()).toHaveLength(5);
    expect(storedFiles()).toContain(`records-${generation}.db`);
  }
});

it('sets the counts beside the current ones, and changes nothing before the switch', async () => {
  const { backup, workspace: source } = await sampleBackup();
  const workspace = await freshWorkspace();
  await addDraft(workspace, { clientId: await addClient(workspace) });
  const before = [await contentsOf(workspace), storedFiles()];

  const staged = await stage(workspace, backup);
  expect(staged).toMatchObject({
    createdAt: source.clock.now().at,
    counts: { records: 3, clients: 1, projects: 1, vehicles: 1, images: 2 },
    currentCounts: { records: 1, clients: 1, projects: 0, vehicles: 0, images: 0 },
  });
  await staged.discard();
  expect([await contentsOf(workspace), storedFiles()]).toEqual(before);
  await expect(staged.switchOver(null)).rejects.toThrow('gone');
  expect(await contentsOf(await reopenWorkspace())).toEqual(before[0]);
});

it.each([true, false])("keeps this device's Pro and app lock, which are %s", async (isOn) => {
  const source = await freshWorkspace({ proActive: !isOn, appLock: !isOn, homeBase: 'Depot' });
  const backup = await backupOf(source);
  const restored = await restore(await freshWorkspace({ proActive: isOn, appLock: isOn }), backup);
  expect(await loadSettings(restored)).toMatchObject({
    proActive: isOn,
    appLock: isOn,
    homeBase: 'Depot',
    lastBackupAt: source.clock.now().at,
  });
});

it.each([
  ['lost', async () => loseKey()],
  ['replaced', () => keyStore.create()],
])('restores over data whose key was %s, which stays until then', async (_, spoilKey) => {
  const { contents, backup } = await sampleBackup();
  await closeWorkspace();
  await spoilKey();
  const before = [await keyStore.read(), storedFiles()];

  await (await stage(null, backup)).discard();
  expect([await keyStore.read(), storedFiles()]).toEqual(before);
  expect(await openWorkspace()).toBe('keyMissing');

  expect(await contentsOf(await restore(null, backup))).toEqual(contents);
  expect(storedFiles()).not.toContain('records.db');
});

it('restores over a database that opens but is damaged', async () => {
  const { workspace, contents, backup } = await sampleBackup();
  const pages = await workspace.db.read((sql) =>
    sql.values<[number]>(raw`SELECT rootpage FROM sqlite_master WHERE tbl_name = 'vehicles'`),
  );
  await closeWorkspace();
  const path = join(deviceFolder(), 'documents', 'SQLite', 'records.db');
  const bytes = readFileSync(path);
  for (const [page] of pages) if (page > 0) bytes[page * 4096 - 2000] ^= 1;
  writeFileSync(path, bytes);

  const staged = await stage(await reopenWorkspace(), backup);
  expect(staged.currentCounts).toBeNull();
  await staged.switchOver(null);
  expect(await contentsOf(await reopenWorkspace())).toEqual(contents);
});

it('takes a password however its accents were composed', async () => {
  const backup = await backupOf(await freshWorkspace(), PASSWORD.normalize('NFC'));
  const staged = await stage(null, backup, PASSWORD.normalize('NFD'));
  expect(staged.counts.records).toBe(0);
});

it.each(['1234567', 'äöüäöüä'.normalize('NFD'), '👍👍👍👍'])(
  'refuses the short password %s',
  async (password) => {
    await expect(backupOf(await freshWorkspace(), password)).rejects.toThrow('passwordShort');
  },
);

it.each([
  ['missing', (path: string) => files.remove(path)],
  ['damaged', (path: string) => files.write(path, new Uint8Array(99))],
])('backs up the rest when an image is %s, and says so', async (_, spoil) => {
  const { workspace, image } = await sampleBackup();
  await spoil(image.path);
  const contents = await contentsOf(workspace);
  const made = await createBackup(workspace, PASSWORD, UNWATCHED, FEW_ROUNDS);
  expect(made.unreadableImages).toBe(1);

  const staged = await stage(workspace, await backupOf(workspace));
  expect(staged.unreadableImages).toBe(1);
  await staged.switchOver(null);
  expect(await contentsOf(await reopenWorkspace())).toEqual(contents);
});

it('is one snapshot, though records are written all the while', async () => {
  const workspace = await freshWorkspace();
  let isBackingUp = true;
  const writing = (async () => {
    while (isBackingUp) {
      await addDraft(workspace, { clientId: await addClient(workspace), segments: [aSegment()] });
    }
  })();
  await addClient(workspace);
  await addClient(workspace);
  const backup = await backupOf(workspace);
  isBackingUp = false;
  await writing;
  const { records, trip_segments } = await contentsOf(await restore(workspace, backup));
  expect(records).not.toEqual([]);
  expect(trip_segments.map((row) => row.record_id)).toEqual(records.map((row) => row.id));
});

describe('while a backup is made', () => {
  const outgoing = () => scanForBytes(deviceFolder(), 'MWBACKUP');
  let now = 0;
  // Every piece of work seems long, so each one is reported.
  beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => (now += 100)));
  afterEach(() => jest.restoreAllMocks());

  async function watchedBackup(react: (progress: Progress, signal: { aborted: boolean }) => void) {
    const workspace = await freshWorkspace();
    await addSampleData(workspace);
    const signal = { aborted: false };
    const onProgress = (progress: Progress) => react(progress, signal);
    return createBackup(workspace, PASSWORD, { signal, onProgress }, FEW_ROUNDS);
  }

  it('reports progress that only rises and ends at the end', async () => {
    const seen: number[] = [];
    await watchedBackup(({ stage, share }) => seen.push(share + (stage === 'data' ? 1 : 0)));
    expect(seen).toEqual([...seen].sort((a, b) => a - b));
    expect(seen.slice(0, 2)).toEqual([0, 1]);
    expect(seen.at(-1)).toBe(2);
    expect(outgoing()).toHaveLength(1);
  });

  it.each(['key', 'data'])('Cancel in the %s stage leaves no file', async (when) => {
    const making = watchedBackup(({ stage }, signal) => (signal.aborted = stage === when));
    await expect(making).rejects.toThrow('cancelled');
    expect(outgoing()).toEqual([]);
  });

  it('a full disk is an error and leaves no file', async () => {
    await expect(watchedBackup(({ stage }) => fillDisk(stage === 'data'))).rejects.toThrow(
      'ENOSPC',
    );
    expect(outgoing()).toEqual([]);
  });
});
