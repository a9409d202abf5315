import type { Watcher } from '@/domain/backup';
import { createBackup, type MadeBackup } from '@/services/backup/create';

import type { AppThunk } from './state';

export interface ReadyBackup extends MadeBackup {
  /** Drafts that are in the backup without their latest changes, which could not be stored. */
  unsavedDrafts: number;
}

/** A thunk and no endpoint, whose cache would keep the password. */
export const backUp =
  (password: string, watcher: Watcher): AppThunk<Promise<ReadyBackup>> =>
  async (_dispatch, _getState, { workspace, drafts }) => {
    const unsavedDrafts = await drafts.flushAll();
    return { ...(await createBackup(workspace, password, watcher)), unsavedDrafts };
  };
