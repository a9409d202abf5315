/** Opens what version 1 of the app stored. The values are spelled out, since the files never change. */
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql as raw } from 'drizzle-orm';

import { signState } from '@/domain/record/signing';
import { keyStore } from '@/platform/crypto/keyStore';
import { loadImage } from '@/services/attachments';
import { loadDirectory } from '@/services/directory';
import { voidRecord } from '@/services/records/commands';
import { loadHistory } from '@/services/records/history';
import { listRecords, tallyRecords } from '@/services/records/lists';
import { loadRecord } from '@/services/records/read';
import { loadSettings } from '@/services/settings';
import type { Workspace } from '@/services/workspace';

import { restore } from './backups';
import { deviceFolder, freshDevice } from './device';
import { addDraft, closeWorkspace, freshWorkspace, reopenWorkspace } from './workspace';

const FOLDER = join(__dirname, 'fixtures', 'v1');
const KEY = '0123456789abcdef'.repeat(4);
const PASSWORD = 'Sample für v1';

const PNG = 'data:image/png;base64,';
const PHOTO = `${PNG}iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGPgW/oSAAJhAZ1J9NK9AAAAAElFTkSuQmCC`;
const THUMBNAIL = `${PNG}iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgyloEAAGAAQ/6O7NkAAAAAElFTkSuQmCC`;
const SIGNATURE = `${PNG}iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgYGAAAAAEAAH2FzhVAAAAAElFTkSuQmCC`;

async function openedDatabase() {
  await closeWorkspace();
  freshDevice();
  cpSync(join(FOLDER, 'documents'), join(deviceFolder(), 'documents'), { recursive: true });
  await keyStore.save(KEY);
  return reopenWorkspace();
}

const restoredBackup = async () =>
  restore(await freshWorkspace(), readFileSync(join(FOLDER, 'sample.mwbackup')), PASSWORD);

const schemaOf = ({ db }: Workspace) =>
  db.read((sql) => sql.values(raw`SELECT name, sql FROM sqlite_master ORDER BY name`));

it.each([
  ['database', openedDatabase],
  ['backup', restoredBackup],
])('reads all of a version 1 %s, and goes on from it', async (_, open) => {
  const workspace = await open();
  const { records } = await listRecords(workspace, { filter: {} });
  const [combined, work, trip] = await Promise.all(
    records.map(({ id }) => loadRecord(workspace, id)),
  );

  expect(await loadSettings(workspace)).toMatchObject({ companyName: 'Sample Roofing' });
  expect(await loadDirectory(workspace)).toMatchObject({
    clients: expect.arrayContaining([expect.objectContaining({ name: 'Müller & Łódź' })]),
    projects: [{ name: 'Roof', code: 'R-1' }],
    vehicles: [{ name: 'Van', mode: 'strict', startOdo: 45_210 }],
    locks: [{ month: '2026-02' }],
  });
  expect(await tallyRecords(workspace, {})).toMatchObject({
    count: 3,
    minutes: 315,
    distance: { km: 30_000 },
  });

  expect(work).toMatchObject({ type: 'work', status: 'draft', workText: 'Measured the roof' });
  expect(combined).toMatchObject({
    type: 'combined',
    status: 'final',
    date: '2026-03-10',
    orderRef: 'O-17',
    workText: 'Replaced the gutter.\nИванов said "fine" 👍',
    times: [{ start: { at: Date.parse('2026-03-10T07:00Z'), offset: 60 }, breakMin: 30 }],
    materials: [{ name: 'Cable', quantity: 2_000, unitPrice: 150 }],
    expenses: [{ category: 'Parking', amount: 500, vatRate: 190_000 }],
    attachments: [{ kind: 'photo', caption: 'Before' }, { kind: 'signature' }],
    signature: { signerName: 'Sample Signer' },
  });
  expect(signState(combined)).toBe('signed');
  const [photo, drawing] = combined.attachments;
  expect(await loadImage(workspace, photo, 'full')).toBe(PHOTO);
  expect(await loadImage(workspace, photo, 'thumbnail')).toBe(THUMBNAIL);
  expect(await loadImage(workspace, drawing, 'full')).toBe(SIGNATURE);

  expect(trip).toMatchObject({ type: 'trip', segments: [{ odoStart: 45_210, odoEnd: 45_228 }] });
  expect(await loadHistory(workspace, trip.id)).toMatchObject([
    { field: 'odoEnd', oldValue: [{ reading: 45_230 }], newValue: [{ reading: 45_228 }] },
    { field: 'distance', oldValue: [{ distance: { milli: 20_000 } }], reason: 'Misread' },
  ]);
  await expect(voidRecord(workspace, trip.id, 'Why not')).rejects.toThrow('periodLocked');

  const added = await addDraft(workspace, { workText: 'New' });
  expect(await loadRecord(workspace, added.id)).toEqual(added);
});

it('brings a version 1 database to the very schema that a new one has', async () => {
  const current = await schemaOf(await freshWorkspace());
  expect(await schemaOf(await openedDatabase())).toEqual(current);
});
