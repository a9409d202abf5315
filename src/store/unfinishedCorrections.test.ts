import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { waitFor } from '@testing-library/react-native';

import { withImage } from '@/domain/record/images';
import { imageSource } from '@/platform/images/imageSource';
import { files } from '@/platform/storage/files';
import { loadImage } from '@/services/attachments';
import { correctRecord } from '@/services/records/commands';
import { loadRecord } from '@/services/records/read';
import { keepUnfinished, loadUnfinished } from '@/services/records/unfinished';

import { chooseNext, destroyActivity, deviceFolder } from '../../test/device';
import { device } from '../../test/fakes/deviceState';
import { scanForBytes } from '../../test/scanForBytes';
import {
  addClient,
  addFinal,
  aTimeEntry,
  closeWorkspace,
  freshWorkspace,
} from '../../test/workspace';
import { createAppStore } from './createStore';
import { applyEdit, holdRecord, releaseRecord, tryEdit, type RecordEdit } from './editing';
import { sealImage, tidyImages } from './images';
import { launch as launchApp } from './launch';
import { beginCorrection, cancelCorrection, saveCorrection } from './recordCommands';
import { type AppStore, readTools } from './state';
import { resumeCorrections } from './unfinishedCorrections';

const SECRET = 'Zq7secretXw4Kp';
const PATIENCE = { timeout: 20_000 };

async function correctionUnderWay() {
  const workspace = await freshWorkspace();
  const clientId = await addClient(workspace);
  const final = await addFinal(workspace, { clientId, times: [aTimeEntry('8:00', '12:00')] });
  const { id } = final;
  const launch = async () => {
    const launched = createAppStore(workspace);
    await resumeCorrections(launched, workspace);
    await launched.dispatch(tidyImages());
    return launched;
  };
  const store = await launch();
  const edit = (change: RecordEdit) =>
    store.dispatch(applyEdit(store.dispatch(tryEdit(id, change)).after));
  const keptTexts = async () =>
    (await loadUnfinished(workspace)).map(({ record }) => record.workText);

  await store.dispatch(holdRecord(id));
  store.dispatch(beginCorrection(id));
  const photo = await store.dispatch(
    sealImage('photo', { mime: 'image/jpeg', bytes: Uint8Array.of(1, 2, 3) }),
  );
  edit((record) => withImage(record, photo));
  for (const workText of ['Z', 'Zq', SECRET]) edit((record) => ({ ...record, workText }));
  await waitFor(async () => expect(await keptTexts()).toEqual([SECRET]), PATIENCE);
  await waitFor(async () => expect(await files.list('corrections')).toHaveLength(1), PATIENCE);
  return { workspace, store, final, id, photo, launch };
}

it('reopens a correction after the app has ended, with its photo and the record untouched', async () => {
  const { workspace, final, id, photo, launch } = await correctionUnderWay();
  expect(scanForBytes(deviceFolder(), SECRET)).toEqual([]);

  const next = await launch();
  await next.dispatch(holdRecord(id));
  await next.dispatch(releaseRecord(id));
  const { record, uncorrected } = next.getState().openRecords[id]!;
  expect(record).toEqual({ ...final, workText: SECRET, attachments: [photo] });
  expect(uncorrected).toEqual(final);
  expect(await loadRecord(workspace, id)).toEqual(final);
  expect(await loadImage(workspace, photo, 'full')).toBe('data:image/jpeg;base64,AQID');

  await next.dispatch(saveCorrection(record, 'Forgot it'));
  expect((await loadRecord(workspace, id)).workText).toBe(SECRET);
  await waitFor(async () => expect(await files.list('corrections')).toEqual([]), PATIENCE);
});

it('forgets one that was cancelled, and its photo', async () => {
  const { workspace, store, id, photo, launch } = await correctionUnderWay();
  store.dispatch(cancelCorrection(id));
  await waitFor(async () => expect(await files.list('corrections')).toEqual([]), PATIENCE);
  expect((await launch()).getState().openRecords).toEqual({});
  expect(await loadImage(workspace, photo, 'full')).toBeNull();
});

it('never lays one over a record that has changed since', async () => {
  const { workspace, final, launch } = await correctionUnderWay();
  await correctRecord(workspace, { ...final, orderRef: 'A-1' }, 'Order arrived');
  expect((await launch()).getState().openRecords).toEqual({});
  expect(await files.list('corrections')).toEqual([]);
});

it('takes the newest whole file when a write was cut short', async () => {
  const { workspace, final, id, launch } = await correctionUnderWay();
  const remove = jest.spyOn(files, 'remove').mockResolvedValue();
  await keepUnfinished(workspace, [
    { uncorrected: final, record: { ...final, workText: 'Later' } },
  ]);
  remove.mockRestore();
  await files.write('corrections/99.half.part', new Uint8Array(8));
  expect((await launch()).getState().openRecords[id]?.record.workText).toBe('Later');
});

it('launches past a damaged file', async () => {
  const { launch } = await correctionUnderWay();
  for (const path of await files.list('corrections')) await files.write(path, new Uint8Array(64));
  expect((await launch()).getState().openRecords).toEqual({});
});

it("stores a correction's photo before Android's picker makes the app reload", async () => {
  const { id } = await correctionUnderWay();
  await closeWorkspace();
  chooseNext({ name: 'wall.jpg', pixels: [400, 300] });
  device.duringPick = async () => destroyActivity();
  const target = JSON.stringify({ recordId: id, type: 'work' });
  void imageSource.pick({ from: 'camera', several: false, target }, async () => {});
  await waitFor(() => expect(device.activity).toBe(1), PATIENCE);

  let atReload;
  jest.spyOn(globalThis.expo, 'reloadAppAsync').mockImplementationOnce(async () => {
    const kept = readdirSync(join(deviceFolder(), 'documents/corrections')).map(
      (name) => `corrections/${name}`,
    );
    atReload = { kept, connections: device.openDatabases.size };
  });
  const store = (await launchApp()) as AppStore;
  await store.dispatch(readTools).workspace.db.close();
  // What a reload has not found on the disk is lost, and an open connection stays open.
  expect(atReload).toEqual({ kept: await files.list('corrections'), connections: 0 });
  expect(store.getState().openRecords[id]!.record.attachments).toHaveLength(2);
});
