import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { records } from '@/db/schema';
import { PRIVATE_CLIENT_ID } from '@/domain/directory';

import { backupOf, restore } from '../../../test/backups';
import { exportCsv, exportPdf } from '../../../test/exporting';
import { installVersion1, V1_FOLDER } from '../../../test/version1';
import {
  addClient,
  addDraft,
  addFinal,
  aSegment,
  closeWorkspace,
  freshWorkspace,
  reopenWorkspace,
  type TestWorkspace,
} from '../../../test/workspace';
import type { Workspace } from '../workspace';
import { correctRecord, deleteRecord, finalizeRecord } from './commands';
import { listRecords } from './lists';
import { loadRecord } from './read';

const finalOn = async (workspace: TestWorkspace, date = '2026-03-10') =>
  addFinal(workspace, { date, clientId: PRIVATE_CLIENT_ID, segments: [aSegment()] });

/** Oldest first. */
async function numbersIn({ db }: Workspace) {
  const rows = await db.read((sql) =>
    sql.select().from(records).orderBy(records.date, records.createdAt),
  );
  return rows.map(({ reportNumber }) => reportNumber);
}

const restoreVersion1 = (workspace: Workspace) =>
  restore(workspace, readFileSync(join(V1_FOLDER, 'sample.mwbackup')), 'Sample für v1');

it('counts within the year of the record’s date, and never gives a number twice', async () => {
  const workspace = await freshWorkspace();
  const incomplete = await addDraft(workspace, { date: '2026-01-01' });
  await finalizeRecord(workspace, incomplete.id);
  await finalOn(workspace);
  await finalOn(workspace, '2025-12-31');
  await deleteRecord(workspace, (await finalOn(workspace)).id);
  await finalOn(workspace);
  expect(await numbersIn(workspace)).toEqual(['2025-001', null, '2026-001', '2026-003']);
});

it('keeps a number through any correction, in the database too', async () => {
  const workspace = await freshWorkspace();
  const record = await finalOn(workspace);
  await correctRecord(
    workspace,
    { ...record, date: '2025-05-05', reportNumber: '2025-001' },
    'Year',
  );
  await expect(
    workspace.db.write((sql) => sql.update(records).set({ reportNumber: null })),
  ).rejects.toThrow();
  expect(await loadRecord(workspace, record.id)).toMatchObject({
    date: '2025-05-05',
    reportNumber: '2026-001',
  });
});

it('is found by search, and stands in every summary', async () => {
  const workspace = await freshWorkspace();
  await finalOn(workspace);
  const { id } = await addFinal(workspace, {
    clientId: await addClient(workspace),
    segments: [aSegment()],
  });
  expect((await listRecords(workspace, { filter: {}, search: '2026-002' })).records).toMatchObject([
    { id },
  ]);
  for (const kind of ['project', 'billing', 'mileage'] as const) {
    for (const make of [exportPdf, exportCsv])
      expect((await make(workspace, { kind })).text).toContain('2026-002');
  }
});

it('does not give out again what was given since a restored backup', async () => {
  const workspace = await freshWorkspace();
  await finalOn(workspace);
  const backup = await backupOf(workspace);
  await finalOn(workspace);
  const restored = await restore(workspace, backup);
  await finalOn(restored, '2026-03-11');
  expect(await numbersIn(restored)).toEqual(['2026-001', '2026-003']);
});

it('numbers version 1’s final records by date, and the same when their backup is restored', async () => {
  await closeWorkspace();
  await installVersion1();
  const workspace = await reopenWorkspace();
  const [found] = (await listRecords(workspace, { filter: {}, search: '2026-002' })).records;
  expect((await loadRecord(workspace, found.id)).signature?.party).toEqual({
    client: 'Müller & Łódź',
    address: 'Sample Street 1',
    project: 'Roof',
    projectCode: 'R-1',
    site: '',
  });
  await finalOn(workspace, '2026-03-11');
  expect(await numbersIn(workspace)).toEqual(['2026-001', null, '2026-002', '2026-003']);

  const restored = await restoreVersion1(workspace);
  await finalOn(restored, '2026-03-11');
  expect(await numbersIn(restored)).toEqual(['2026-001', null, '2026-002', '2026-004']);
});

it('numbers a version 1 backup after the other reports that this device has numbered', async () => {
  const workspace = await freshWorkspace();
  await finalOn(workspace);
  expect(await numbersIn(await restoreVersion1(workspace))).toEqual(['2026-002', null, '2026-003']);
});
