/** Opens what version 1 of the app stored. The values are spelled out, since the files never change. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql as raw } from 'drizzle-orm';

import { quotedList } from '@/db/catalogue';
import { signState } from '@/domain/record/signing';
import { seal } from '@/platform/crypto/cipher';
import { files } from '@/platform/storage/files';
import { loadImage } from '@/services/attachments';
import { loadDirectory } from '@/services/directory';
import { voidRecord } from '@/services/records/commands';
import { loadHistory } from '@/services/records/history';
import { listRecords, tallyRecords } from '@/services/records/lists';
import { loadRecord } from '@/services/records/read';
import { loadUnfinished } from '@/services/records/unfinished';
import { loadSettings } from '@/services/settings';
import type { Workspace } from '@/services/workspace';

import { restore } from './backups';
import { aMaterial } from './builders';
import { laterVersions, releaseVersion } from './laterVersions';
import { bareContents, installVersion1, V1_FOLDER, V1_KEY, withBareDatabase } from './version1';
import { addDraft, closeWorkspace, freshWorkspace, reopenWorkspace } from './workspace';

const PASSWORD = 'Sample für v1';

const PNG = 'data:image/png;base64,';
const PHOTO = `${PNG}iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGPgW/oSAAJhAZ1J9NK9AAAAAElFTkSuQmCC`;
const THUMBNAIL = `${PNG}iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgyloEAAGAAQ/6O7NkAAAAAElFTkSuQmCC`;
const SIGNATURE = `${PNG}iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgYGAAAAAEAAH2FzhVAAAAAElFTkSuQmCC`;

async function openedDatabase() {
  await closeWorkspace();
  await installVersion1();
  return reopenWorkspace();
}

const restoredBackup = async () =>
  restore(await freshWorkspace(), readFileSync(join(V1_FOLDER, 'sample.mwbackup')), PASSWORD);

const schemaOf = ({ db }: Workspace) =>
  db.read((sql) => sql.values(raw`SELECT name, sql FROM sqlite_master ORDER BY name`));

/** Worked out afresh or replaced by a migration, or not carried by a backup. */
const MAY_DIFFER = /^(search_text|\w+_key|paused_ms|default_vat|path|pro_active|last_backup_at)$/;

const CASES = (['today', 'an added column', 'a rebuild of every table'] as const).flatMap(
  (change) => [
    ['database', change, openedDatabase] as const,
    ['backup', change, restoredBackup] as const,
  ],
);

it.each(CASES)(
  'takes all of a version 1 %s through %s, and goes on from it',
  async (_, change, open) => {
    const later = await laterVersions(await freshWorkspace());
    await closeWorkspace();
    await installVersion1();
    const { tables } = await bareContents();
    if (change !== 'today') releaseVersion(later[change]);
    const workspace = await open();

    const select = (query: string) => workspace.db.read((sql) => sql.values(raw.raw(query)));
    for (const [name, { columns, rows }] of Object.entries(tables)) {
      const kept = (row: unknown[]) => row.filter((_, index) => !MAY_DIFFER.test(columns[index]));
      const found = await select(
        `SELECT ${quotedList(kept(columns) as string[])} FROM ${name} ORDER BY rowid`,
      );
      expect({ [name]: found }).toEqual({ [name]: rows.map(kept) });
      if (change !== 'today')
        expect(await select(`SELECT DISTINCT later FROM ${name}`)).toEqual([['new']]);
    }
    expect(await select('PRAGMA foreign_keys')).toEqual([[1]]);

    const { records } = await listRecords(workspace, { filter: {} });
    const [combined, work, trip] = await Promise.all(
      records.map(({ id }) => loadRecord(workspace, id)),
    );

    expect(await loadSettings(workspace)).toMatchObject({ companyName: 'Sample Roofing' });
    expect(await loadDirectory(workspace)).toMatchObject({
      clients: expect.arrayContaining([expect.objectContaining({ name: 'Müller & Łódź' })]),
      projects: [{ name: 'Roof', code: 'R-1' }],
      vehicles: [{ name: 'Van', mode: 'strict', startOdo: 45_210 }],
      locks: [{ month: '2026-02', asLocked: { name: 'Van', clients: {}, unexplained: [] } }],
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
    expect([signState(combined), records[0].signState]).toEqual(['signed', 'signed']);
    expect(signState({ ...combined, orderRef: 'O-18' })).toBe('changed');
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
  },
);

it('brings a version 1 database to the very schema that a new one has', async () => {
  const current = await schemaOf(await freshWorkspace());
  expect(await schemaOf(await openedDatabase())).toEqual(current);
});

it('keeps a correction that version 1 had not saved yet', async () => {
  const workspace = await openedDatabase();
  const { records } = await listRecords(workspace, { filter: {} });
  const stored = await loadRecord(workspace, records[0].id);
  const VERSION_1_FIELDS =
    `id type date clientId projectId quoteRef orderRef claimRef workText currency
    status createdAt finalizedAt voidedAt unread times start end at offset breakMin timer materials
    name quantity unit unitPrice expenses category amount vatRate receiptId segments vehicleId from to
    purpose tripClass odoStart odoEnd distance confirmedDistance attachments kind path mime caption
    signature signerName attachmentId signedAt content uncorrected record`.split(/\s+/);
  const record = {
    ...stored,
    workText: 'Not saved',
    materials: [...stored.materials, aMaterial()],
  };
  const plain = new TextEncoder().encode(
    JSON.stringify([{ uncorrected: stored, record }], VERSION_1_FIELDS),
  );
  await files.write('corrections/1', await seal(V1_KEY, 'unfinished-corrections', plain));

  expect(await loadUnfinished(workspace)).toEqual([{ uncorrected: stored, record }]);
});

it.each([
  [0, null],
  [190_000, 190_000],
])("takes version 1's default rate of %i as %s", async (stored, defaultVat) => {
  await freshWorkspace();
  await closeWorkspace();
  await installVersion1();
  await withBareDatabase((bare) => bare.execute(`UPDATE settings SET default_vat = ${stored}`));
  expect(await loadSettings(await reopenWorkspace())).toMatchObject({ defaultVat });
});

it('finds the names that were signed and locked in what version 1 has renamed since', async () => {
  await closeWorkspace();
  await installVersion1();
  const rename = (table: string, entity: string, field: string) => `
    INSERT INTO corrections
    SELECT '${entity}' || id, NULL, '${entity}', 0, 'edit', '${entity}', id, '', '${field}',
      json_array(json_object('kind', 'text', 'text', ${field})), '[{"kind":"text","text":"New"}]',
      '', ${Date.parse('2026-12-01')}, 60 FROM ${table} WHERE name <> '';
    UPDATE ${table} SET ${field} = 'New' WHERE name <> '';`;
  await withBareDatabase((bare) =>
    bare.execute(
      `UPDATE vehicles SET plate = 'B-OLD 1';` +
        rename('clients', 'client', 'name') +
        rename('projects', 'project', 'name') +
        rename('vehicles', 'vehicle', 'plate'),
    ),
  );
  const workspace = await reopenWorkspace();
  const [{ id }] = (await listRecords(workspace, { filter: {} })).records;

  expect((await loadRecord(workspace, id)).signature?.party).toMatchObject({
    client: 'Müller & Łódź',
    project: 'Roof',
  });
  expect(await loadDirectory(workspace)).toMatchObject({
    vehicles: [{ plate: 'New' }],
    locks: [{ asLocked: { plate: 'B-OLD 1' } }],
  });
});
