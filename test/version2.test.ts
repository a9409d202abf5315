/** Opens what version 2 of the app stored. The values are spelled out, since the files never change. */
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { hoursByKind } from '@/domain/record/hoursKinds';
import { signState } from '@/domain/record/signing';
import { recordTotals } from '@/domain/record/totals';
import { keyStore } from '@/platform/crypto/keyStore';
import { loadImage } from '@/services/attachments';
import { loadDirectory } from '@/services/directory';
import { loadBilled } from '@/services/records/billed';
import { finalizeRecord, voidRecord } from '@/services/records/commands';
import { loadHistory } from '@/services/records/history';
import { loadUnfinished } from '@/services/records/unfinished';
import { loadSettings } from '@/services/settings';

import { allRows } from './allRows';
import { restore } from './backups';
import { deviceFolder, freshDevice } from './device';
import { everyRecord, touring } from './touring';
import { closeWorkspace, freshWorkspace, reopenWorkspace } from './workspace';

const FOLDER = 'test/fixtures/v2';

async function openedDatabase() {
  await closeWorkspace();
  freshDevice();
  cpSync(join(FOLDER, 'documents'), join(deviceFolder(), 'documents'), { recursive: true });
  await keyStore.save('0123456789abcdef'.repeat(4));
  return reopenWorkspace();
}

const restoredBackup = async () =>
  restore(await freshWorkspace(), readFileSync(join(FOLDER, 'sample.mwbackup')), 'Sample für v2');

it.each([
  ['database', openedDatabase],
  ['backup', restoredBackup],
])('opens all of a version 2 %s, and goes on with its day', async (_, open) => {
  const workspace = await open();
  const [job, home, running] = await everyRecord(workspace);

  expect(await loadSettings(workspace)).toMatchObject({
    companyAddress: '1 Example Road',
    defaultVat: 0,
  });
  expect(await loadDirectory(workspace)).toMatchObject({
    clients: expect.arrayContaining([
      expect.objectContaining({ name: 'Sample Bakery', countsTravel: true, hidesPrices: true }),
    ]),
    projects: [{ site: '3 Example Square' }],
  });
  expect(job).toMatchObject({
    reportNumber: '2026-001',
    segments: [{ odoEnd: 45_230, arrival: { at: Date.parse('2026-02-10T07:00Z'), offset: 60 } }],
    materials: [{ name: 'Cable' }],
    expenses: [{ category: 'Parking' }, { category: 'Meals', ownCost: true }],
    signature: { hidPrices: true, party: { client: 'Sample Bakery' } },
  });
  expect(hoursByKind([job])).toEqual([
    { kind: 'work', minutes: 240 },
    { kind: 'travel', minutes: 30 },
    { kind: 'Helper', minutes: 180 },
  ]);
  expect(signState(job)).toBe('signed');
  expect(
    await Promise.all(job.attachments.map((image) => loadImage(workspace, image, 'full'))),
  ).toEqual([
    expect.stringContaining('PgW/oSAAJhAZ1J9NK9'),
    expect.stringContaining('NgYGAAAAAEAAH2FzhV'),
  ]);
  expect(await loadBilled(workspace, job.id)).toEqual({ billedOn: '2026-02-10', changes: [] });
  expect(await loadHistory(workspace, home.id)).toContainEqual(
    expect.objectContaining({
      field: 'odoEnd',
      oldValue: [{ kind: 'reading', reading: 45_252 }],
      reason: 'Misread',
    }),
  );
  await expect(voidRecord(workspace, home.id, 'Why not')).rejects.toThrow('periodLocked');
  expect((await allRows(workspace)).noted_readings).toEqual([expect.arrayContaining([45_250])]);

  workspace.clock.set('2026-03-02 10:00');
  await touring(workspace).take({ name: 'finishJob' });
  const { record } = await finalizeRecord(workspace, running.id);
  expect([record.reportNumber, recordTotals(record).minutes]).toEqual(['2026-003', 135]);
});

it('keeps a correction that version 2 had not saved yet', async () => {
  expect(await loadUnfinished(await openedDatabase())).toMatchObject([
    { record: { workText: 'Not saved' } },
  ]);
});
