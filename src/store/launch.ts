import { imageSource } from '@/platform/images/imageSource';
import { forgetSystemScreens } from '@/platform/lock/systemScreens';
import { inbox } from '@/platform/sharing/inbox';
import { outbox } from '@/platform/sharing/outbox';
import { noting, readErrorLog } from '@/services/errorLog';
import { type Obstacle, type OnUpgrade, openWorkspace, startEmpty } from '@/services/startup';
import { deviceClock, type Workspace } from '@/services/workspace';

import { directoryApi } from './api/directory';
import { settingsApi } from './api/settings';
import { createAppStore } from './createStore';
import { preloadHome } from './homePreload';
import { tidyImages } from './images';
import { refreshPro } from './pro';
import { type AppStore, readTools } from './state';
import { resumeCorrections } from './unfinishedCorrections';

export type { Obstacle };

let lastLaunch: Promise<AppStore | Obstacle> | undefined;

async function close(store: AppStore): Promise<void> {
  const { drafts, corrections, workspace } = store.dispatch(readTools);
  await drafts.flushAll();
  await corrections.written;
  await drafts.forgetAll();
  await workspace.db.close();
}

/** Android may mount the app again in a living process, even while it is still launching. */
function afterLastLaunch(open: () => Promise<Workspace | Obstacle>): Promise<AppStore | Obstacle> {
  forgetSystemScreens();
  lastLaunch = Promise.resolve(lastLaunch)
    .then((last) => (typeof last === 'object' ? close(last) : undefined))
    // A connection that will not close is no reason to stay shut.
    .then(open, open)
    .then(storeFor);
  return lastLaunch;
}

async function storeFor(workspace: Workspace | Obstacle): Promise<AppStore | Obstacle> {
  if (typeof workspace === 'string') return workspace;
  const store = createAppStore(workspace);
  // The first two subscriptions are never ended, since every screen relies on them.
  const [settings, directory] = await Promise.all([
    store.dispatch(settingsApi.endpoints.settings.initiate()),
    store.dispatch(directoryApi.endpoints.directory.initiate()),
    store.dispatch(preloadHome()),
    resumeCorrections(store, workspace),
  ]);
  if (settings.isSuccess && directory.isSuccess) {
    const tidying = store.dispatch(tidyImages());
    if (imageSource.isPickerOpen()) {
      await tidying;
      // The reload ends all work that is under way, and closes no connection.
      await close(store);
      await imageSource.resetPicker().catch(noting('images'));
      return storeFor(await openWorkspace(deviceClock));
    }
    void store.dispatch(refreshPro());
    // Seals what was logged while there was no key.
    void readErrorLog();
    return store;
  }
  await workspace.db.close();
  return 'failed';
}

export function launch(onUpgrade?: OnUpgrade): Promise<AppStore | Obstacle> {
  // Exports are plaintext, so they go even if the data will not open. The next launch tries again.
  for (const { sweep } of [outbox, inbox]) void sweep().catch(noting('launch'));
  return afterLastLaunch(() => openWorkspace(deviceClock, onUpgrade));
}

let early: { launching: Promise<AppStore | Obstacle>; onUpgrade?: OnUpgrade } | undefined;

/** Opens the data while the app is first drawn. `firstLaunch` then takes over. */
export function launchEarly(): void {
  const begun: typeof early = { launching: launch((share) => begun?.onUpgrade?.(share)) };
  early = begun;
}

export function firstLaunch(onUpgrade: OnUpgrade): Promise<AppStore | Obstacle> {
  const begun = early;
  early = undefined;
  return begun ? Object.assign(begun, { onUpgrade }).launching : launch(onUpgrade);
}

export function launchEmpty(): Promise<AppStore | Obstacle> {
  return afterLastLaunch(() => startEmpty());
}
