import { withImage } from '@/domain/record/images';
import { addRow, removeRow } from '@/domain/record/rows';
import { startTimer } from '@/domain/record/timer';
import { toFailure } from '@/domain/refusal';
import { files } from '@/platform/storage/files';
import { loadImage, sweepOrphans } from '@/services/attachments';
import { listRecords } from '@/services/records/lists';
import { loadRecord } from '@/services/records/read';
import { loadTourFacts } from '@/services/tour/facts';

import { allRows } from '../../test/allRows';
import { device } from '../../test/fakes/deviceState';
import { workspaceOnFillingDisk } from '../../test/fillingDisk';
import {
  addClient,
  addDraft,
  addFinal,
  aMaterial,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  signedBy,
} from '../../test/workspace';
import { directoryApi } from './api/directory';
import { settingsApi } from './api/settings';
import { createAppStore } from './createStore';
import {
  applyEdit,
  beginRecord,
  currentRecord,
  editInBackground,
  ensureSaved,
  holdRecord,
  type RecordEdit,
  releaseRecord,
  tryEdit,
} from './editing';
import { sealImage } from './images';
import {
  beginCorrection,
  finalize,
  markVoid,
  removeRecord,
  restoreDraft,
  saveCorrection,
} from './recordCommands';
import type { AppStore } from './state';

let disk: Awaited<ReturnType<typeof workspaceOnFillingDisk>>;
let store: AppStore;
let clientId: string;

const aDay = () => ({
  clientId,
  times: [aTimeEntry('8:00', '12:00')],
  segments: [aSegment()],
  materials: [aMaterial()],
  expenses: [anExpense()],
});
const stored = (id: string) => loadRecord(disk.workspace, id);
const listed = async () => (await listRecords(disk.workspace, { filter: {} })).records;
const shown = (id: string) => store.dispatch(currentRecord(id));
const edit = (id: string, change: RecordEdit) =>
  store.dispatch(applyEdit(store.dispatch(tryEdit(id, change)).after));

async function opened(adding: Promise<{ id: string }>) {
  const { id } = await adding;
  await store.dispatch(holdRecord(id));
  return id;
}

/** Fills the disk at each of the action's writes in turn, until it gets through. */
async function failEachWrite(action: () => Promise<unknown>, afterFailure = () => {}) {
  const before = await allRows(disk.workspace);
  for (let writes = 0; ; writes += 1) {
    disk.fillAfter(writes);
    const told = await action().then(() => null, toFailure);
    const wasFull = device.diskFull;
    disk.makeRoom();
    expect(told).toEqual(wasFull ? { code: 'storageFull' } : null);
    if (!wasFull) return expect(writes).toBeGreaterThan(1);
    expect(await allRows(disk.workspace)).toEqual(before);
    afterFailure();
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  disk = await workspaceOnFillingDisk();
  clientId = await addClient(disk.workspace);
  store = createAppStore(disk.workspace);
  await store.dispatch(settingsApi.endpoints.settings.initiate());
  await store.dispatch(directoryApi.endpoints.directory.initiate());
});

afterEach(() => jest.clearAllTimers());

describe('a disk that fills at any write', () => {
  it.each<[string, boolean, RecordEdit]>([
    ['a new record', false, (record) => ({ ...record, ...aDay() })],
    ['typing', true, (record) => ({ ...record, workText: 'Fuse board' })],
    ['adding a row', true, (record) => addRow(record, 'segments', aSegment(), 0)],
    ['removing a row', true, (record) => removeRow(record, 'expenses', record.expenses[0].id)],
    ['signing', true, (record) => signedBy('Site manager', record)],
    ['starting the timer', true, (record, clock) => startTimer(record, 'timer', clock.now())],
  ])('keeps %s in the form, marked as not saved', async (_, isStored, change) => {
    const id = isStored
      ? (await addDraft(disk.workspace, aDay())).id
      : store.dispatch(beginRecord({ type: 'combined' }));
    await store.dispatch(holdRecord(id));
    const record = change(shown(id), disk.workspace.clock);
    await failEachWrite(
      () => {
        edit(id, () => record);
        return store.dispatch(ensureSaved(id));
      },
      () =>
        expect(store.getState().openRecords[id]).toMatchObject({
          record,
          failure: { code: 'storageFull' },
        }),
    );
    expect(await stored(id)).toEqual(record);
    expect(store.getState().openRecords[id].failure).toBeNull();
  });

  it('leaves a draft a draft', async () => {
    const id = await opened(addDraft(disk.workspace, { ...aDay(), orderRef: ' O-1 ' }));
    await failEachWrite(
      () => store.dispatch(finalize(id)),
      () => expect(shown(id).status).toBe('draft'),
    );
    expect(await stored(id)).toMatchObject({ status: 'final', orderRef: 'O-1' });
  });

  it('keeps a correction in the form, and out of the history', async () => {
    const id = await opened(addFinal(disk.workspace, aDay()));
    store.dispatch(beginCorrection(id));
    edit(id, (record) => addRow({ ...record, orderRef: 'O-1' }, 'materials', aMaterial()));
    const corrected = shown(id);
    await failEachWrite(
      () => store.dispatch(saveCorrection(corrected, 'Forgotten')),
      () => expect(shown(id)).toBe(corrected),
    );
    expect(await stored(id)).toEqual(corrected);
  });

  it('voids and deletes wholly or not at all', async () => {
    const id = await opened(addFinal(disk.workspace, aDay()));
    const draftId = await opened(addDraft(disk.workspace, aDay()));

    await failEachWrite(() => store.dispatch(markVoid(id, 'Entered twice')));
    await failEachWrite(() => store.dispatch(removeRecord(shown(draftId))));
    expect(await listed()).toMatchObject([{ id, isVoided: true }]);
  });

  it('saves clients, projects, vehicles and settings wholly or not at all', async () => {
    await addFinal(disk.workspace, aDay());
    const { saveClient, saveProject, saveVehicle, setArchived, deleteEntry } =
      directoryApi.endpoints;
    const van = { id: 'van', name: 'Van', plate: '', startOdo: 0, unit: 'km' } as const;
    for (const request of [
      saveClient.initiate({ id: clientId, name: 'Renamed', address: '', contactNote: '' }),
      saveProject.initiate({ id: 'roof', clientId, name: 'Roof', code: '' }),
      saveVehicle.initiate({ ...van, isDefault: true }),
      setArchived.initiate({ kind: 'vehicle', id: 'van', archived: true }),
      deleteEntry.initiate({ kind: 'project', id: 'roof' }),
      settingsApi.endpoints.changeSettings.initiate({ homeBase: 'Yard' }),
    ]) {
      await failEachWrite(() => store.dispatch(request).unwrap());
    }
  });

  it('never points to a photo that is not whole, and leaves no file behind', async () => {
    const id = await opened(addDraft(disk.workspace, aDay()));
    const image = { mime: 'image/jpeg', bytes: Buffer.from('full'), thumbnail: Buffer.from('th') };
    await failEachWrite(async () => {
      if (shown(id).attachments.length === 0) {
        const photo = await store.dispatch(sealImage('photo', image));
        edit(id, (record) => withImage(record, photo));
      }
      await store.dispatch(ensureSaved(id));
    });
    await sweepOrphans(disk.workspace);
    const [photo] = (await stored(id)).attachments;
    expect(await loadImage(disk.workspace, photo, 'full')).toBe('data:image/jpeg;base64,ZnVsbA==');
    expect(await files.list('attachments')).toHaveLength(2);
  });
});

describe('a record that no screen shows', () => {
  async function makeRoomAndWait() {
    disk.makeRoom();
    jest.runOnlyPendingTimers();
    // The retry is ahead of this in the database's queue.
    await allRows(disk.workspace);
  }

  it('is stored by itself once there is room, and then let go', async () => {
    const id = await opened(addDraft(disk.workspace, aDay()));
    disk.fillAfter(0);
    edit(id, (record) => ({ ...record, workText: 'Fuse board' }));
    await store.dispatch(releaseRecord(id));
    expect(store.getState().openRecords[id].failure).toEqual({ code: 'storageFull' });

    await makeRoomAndWait();
    expect((await stored(id)).workText).toBe('Fuse board');
    expect(store.getState().openRecords).toEqual({});
  });

  it('keeps the moment at which its timer was started', async () => {
    const start = disk.workspace.clock.now();
    const id = store.dispatch(beginRecord({ type: 'work' }));
    disk.fillAfter(0);
    await expect(
      store.dispatch(editInBackground(id, (record) => startTimer(record, 'timer', start))),
    ).rejects.toThrow('storageFull');
    disk.workspace.clock.advanceMinutes(30);

    await makeRoomAndWait();
    expect((await loadTourFacts(disk.workspace)).timed?.times).toMatchObject([{ start }]);
  });

  it('comes back from Undo, though the disk was full at the time', async () => {
    const deleted = aRecord(aDay());
    disk.fillAfter(0);
    await store.dispatch(restoreDraft(deleted));
    expect(store.getState().openRecords[deleted.id].failure).toEqual({ code: 'storageFull' });

    await makeRoomAndWait();
    expect(await stored(deleted.id)).toEqual(deleted);
  });
});
