import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { FIRST_HOME_VIEW } from '@/domain/homeView';
import * as backups from '@/services/backup/create';
import { loadRecord } from '@/services/records/read';
import { loadSettings } from '@/services/settings';

import { backupOf, FEW_ROUNDS, PASSWORD, picked, restore, UNWATCHED } from '../../test/backups';
import { fillDisk } from '../../test/device';
import { addClient, closeWorkspace, freshWorkspace } from '../../test/workspace';
import { directoryApi } from './api/directory';
import { settingsApi } from './api/settings';
import { backUp } from './backup';
import { applyEdit, beginRecord, currentRecord } from './editing';
import { showHomeView } from './homeView';
import { launch } from './launch';
import { launchRestored, openBackup } from './restore';
import { type AppStore, readTools } from './state';

function type(store: AppStore, id: string, workText: string) {
  store.dispatch(applyEdit({ ...store.dispatch(currentRecord(id)), workText }));
}

/** A draft whose write has failed, and waits for its retry. */
async function unsavedDraft(store: AppStore) {
  const id = store.dispatch(beginRecord({ type: 'work' }));
  fillDisk(true);
  type(store, id, 'Typed on a full disk');
  expect(await store.dispatch(readTools).drafts.flush(id)).toEqual({ code: 'storageFull' });
  fillDisk(false);
  return id;
}

// They run by themselves, and those that a store leaves can be cleared.
jest.useFakeTimers({ advanceTimers: 1, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

let store: AppStore;

beforeEach(async () => {
  jest.restoreAllMocks();
  const { createBackup } = backups;
  jest
    .spyOn(backups, 'createBackup')
    .mockImplementation((...[workspace, password, watcher]) =>
      createBackup(workspace, password, watcher, FEW_ROUNDS),
    );
  await freshWorkspace();
  await closeWorkspace();
  store = (await launch()) as AppStore;
});

afterEach(async () => {
  const { drafts, workspace } = store.dispatch(readTools);
  await drafts.forgetAll();
  await workspace.db.close();
  jest.clearAllTimers();
});

it('stores a waiting draft before it makes the backup', async () => {
  const id = await unsavedDraft(store);
  const { file, unsavedDrafts } = await store.dispatch(backUp(PASSWORD, UNWATCHED));
  expect(unsavedDrafts).toBe(0);
  const bytes = readFileSync(fileURLToPath(file.uri));
  const restored = await restore(await freshWorkspace(), bytes);
  expect((await loadRecord(restored, id)).workText).toBe('Typed on a full disk');
});

it('makes the backup, and says so, when a draft cannot be stored', async () => {
  type(store, store.dispatch(beginRecord({ type: 'work' })), 'x'.repeat(20_001));
  expect(await store.dispatch(backUp(PASSWORD, UNWATCHED))).toMatchObject({ unsavedDrafts: 1 });
});

it('lets no draft, cache or filter outlive a restore', async () => {
  const old = store.dispatch(readTools);
  const file = await picked(await backupOf(old.workspace));
  const clientId = await addClient(old.workspace);
  await store.dispatch(showHomeView({ figures: 'thisWeek', filter: { clientId } }));
  const staged = await openBackup(store, file, PASSWORD, UNWATCHED);
  const id = await unsavedDraft(store);

  store = (await launchRestored(store, staged)) as AppStore;
  expect(old.drafts.isStored(id)).toBe(false);
  expect(await old.drafts.flushAll()).toBe(0);
  await expect(loadRecord(store.dispatch(readTools).workspace, id)).rejects.toThrow('notFound');
  expect(store.getState().homeView).toEqual(FIRST_HOME_VIEW);
  expect(store.getState().openRecords).toEqual({});
  const { data } = directoryApi.endpoints.directory.select()(store.getState());
  expect(data?.clients.map(({ builtIn }) => builtIn)).toEqual([true]);
});

it('keeps an app lock that was turned on after the backup', async () => {
  const file = await picked(await backupOf(store.dispatch(readTools).workspace));
  await store.dispatch(settingsApi.endpoints.changeSettings.initiate({ appLock: true }));
  const staged = await openBackup(store, file, PASSWORD, UNWATCHED);
  store = (await launchRestored(store, staged)) as AppStore;
  expect(await loadSettings(store.dispatch(readTools).workspace)).toMatchObject({ appLock: true });
});

it('goes on with the old data when the switch fails', async () => {
  const { workspace, drafts } = store.dispatch(readTools);
  const file = await picked(await backupOf(workspace));
  const staged = await openBackup(store, file, PASSWORD, UNWATCHED);
  const id = await unsavedDraft(store);

  fillDisk(true);
  await expect(launchRestored(store, staged)).rejects.toThrow();
  fillDisk(false);
  expect(await drafts.flushAll()).toBe(0);
  expect((await loadRecord(workspace, id)).workText).toBe('Typed on a full disk');
});
