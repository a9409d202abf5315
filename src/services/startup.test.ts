import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql as raw } from 'drizzle-orm';

import { SCHEMA_VERSION } from '@/db/migrations/versions';
import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { keyStore } from '@/platform/crypto/keyStore';

import { breakSecureStore, deviceFolder, fillDisk, freshDevice, loseKey } from '../../test/device';
import { scanForBytes } from '../../test/scanForBytes';
import {
  addClient,
  addDraft,
  aSegment,
  closeWorkspace,
  freshWorkspace,
  reopenWorkspace,
} from '../../test/workspace';
import { loadDirectory } from './directory';
import { hasRecords } from './records/lists';
import { loadRecord } from './records/read';
import { loadSettings } from './settings';
import { openWorkspace, startEmpty } from './startup';
import type { Workspace } from './workspace';

const folder = () => join(deviceFolder(), 'documents', 'SQLite');
const storedFiles = () =>
  readdirSync(folder()).map((name) => [name, readFileSync(join(folder(), name), 'base64')]);

async function usedDevice() {
  const workspace = await freshWorkspace();
  const record = await addDraft(workspace, { workText: 'Kept' });
  await closeWorkspace();
  return { record, key: workspace.key, files: storedFiles() };
}

beforeEach(async () => {
  await closeWorkspace();
  freshDevice();
});

describe('start-up', () => {
  it('makes a 256-bit key and an empty database on a new phone', async () => {
    const workspace = await reopenWorkspace();
    expect(workspace.key).toMatch(/^[0-9a-f]{64}$/);
    expect(await keyStore.read()).toBe(workspace.key);
    expect(await loadSettings(workspace)).toBeNull();
    expect((await loadDirectory(workspace)).clients).toMatchObject([
      { id: PRIVATE_CLIENT_ID, builtIn: true },
    ]);
  });

  it('takes a key without a database as a fresh install', async () => {
    const key = await keyStore.create();
    const workspace = await reopenWorkspace();
    expect(workspace.key).toBe(key);
    expect(await hasRecords(workspace)).toBe(false);
  });

  it('makes no key and changes no file when the key is missing', async () => {
    const { files } = await usedDevice();
    loseKey();
    expect(await openWorkspace()).toBe('keyMissing');
    expect(await keyStore.read()).toBeNull();
    expect(storedFiles()).toEqual(files);
  });

  it('takes a key that does not fit as missing', async () => {
    const { files } = await usedDevice();
    await keyStore.create();
    expect(await openWorkspace()).toBe('keyMissing');
    expect(storedFiles()).toEqual(files);
  });

  it('does not take an error of the secure store for a missing key', async () => {
    const { record } = await usedDevice();
    breakSecureStore(true);
    expect(await openWorkspace()).toBe('failed');
    breakSecureStore(false);
    expect(await loadRecord(await reopenWorkspace(), record.id)).toEqual(record);
  });

  it('refuses a newer database and leaves it as it is', async () => {
    const { db } = await freshWorkspace();
    await db.write((sql) => sql.run(raw.raw(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`)));
    await closeWorkspace();
    const files = storedFiles();
    expect(await openWorkspace()).toBe('newer');
    expect(storedFiles()).toEqual(files);
  });

  it('recovers from a first launch on a full disk', async () => {
    fillDisk(true);
    expect(await openWorkspace()).toBe('storageFull');
    fillDisk(false);
    expect(await hasRecords(await reopenWorkspace())).toBe(false);
  });

  it('starts empty, under a new key, once the user gives the data up', async () => {
    const { key } = await usedDevice();
    loseKey();
    const workspace = (await startEmpty()) as Workspace;
    expect(workspace.key).not.toBe(key);
    expect(await hasRecords(workspace)).toBe(false);
    await workspace.db.close();
  });
});

it('keeps typed text out of every file, where the same scan finds an unencrypted copy', async () => {
  const marker = 'zebra-marker-4711';
  const workspace = await freshWorkspace({ companyName: marker });
  await addDraft(workspace, {
    clientId: await addClient(workspace, marker),
    workText: marker,
    segments: [aSegment({ to: marker })],
  });
  expect(scanForBytes(deviceFolder(), marker)).toEqual([]);

  await workspace.db.read(async (sql) => {
    await sql.run(raw`ATTACH ${join(folder(), 'control.db')} AS control KEY ''`);
    await sql.run(raw`CREATE TABLE control.records AS SELECT * FROM main.records`);
  });
  await closeWorkspace();
  expect(scanForBytes(folder(), marker)).toEqual(['control.db']);
});
