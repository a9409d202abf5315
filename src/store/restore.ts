/** A restore replaces the store, and also runs where the data did not open and there is none. */
import type { Watcher } from '@/domain/backup';
import { inbox } from '@/platform/sharing/inbox';
import type { IncomingFile } from '@/platform/sharing/inboxContract';
import { checkBackup, type StagedRestore, stageRestore } from '@/services/backup/restore';
import { noting } from '@/services/errorLog';

import { settingsApi } from './api/settings';
import { forgetHomeView } from './homeView';
import { launch, type Obstacle } from './launch';
import { type AppStore, readTools } from './state';

export type { StagedRestore };

/** Deletes the app's copy of the picked file. If this fails, the next pick does it. */
export const releaseBackup = (): Promise<void> => inbox.sweep().catch(noting('backup'));

/** Null when the user cancels. A file that is no backup is refused. */
export async function pickBackup(): Promise<IncomingFile | null> {
  try {
    const file = await inbox.pick();
    if (file) await checkBackup(file);
    return file;
  } catch (error) {
    await releaseBackup();
    throw error;
  }
}

export async function openBackup(
  store: AppStore | null,
  file: IncomingFile,
  password: string,
  watcher: Watcher,
): Promise<StagedRestore> {
  const workspace = store?.dispatch(readTools).workspace ?? null;
  const staged = await stageRestore(workspace, file, password, watcher);
  await releaseBackup();
  return staged;
}

/** Opens the restored data in a new store. If this throws, the old store still works. */
export async function launchRestored(
  store: AppStore | null,
  staged: StagedRestore,
): Promise<AppStore | Obstacle> {
  // First, so that an interruption never leaves the new data behind a filter made for the old.
  await forgetHomeView();
  // From memory, since a damaged database answers nothing more.
  const settings = store && settingsApi.endpoints.settings.select()(store.getState()).data;
  await staged.switchOver(settings ?? null);
  return launch();
}
