import { configureStore } from '@reduxjs/toolkit';

import type { Workspace } from '@/services/workspace';

import { serviceApi } from './api/base';
import { DraftQueue } from './draftQueue';
import { closeUnlessHeld, refreshLists } from './editing';
import { changed } from './openRecords';
import { appReducer, type AppStore } from './state';

export function createAppStore(workspace: Workspace): AppStore {
  const drafts: DraftQueue = new DraftQueue(workspace, (id, failure) => {
    const before = store.getState().openRecords[id]?.failure;
    if (before?.code === failure?.code) return;
    store.dispatch(changed({ id, failure }));
    if (failure) return;
    // The retry may have succeeded after the editor was left.
    store.dispatch(refreshLists());
    void store.dispatch(closeUnlessHeld(id));
  });
  const store = configureStore({
    reducer: appReducer,
    // Records are private: no browser extension gets to read them.
    devTools: false,
    middleware: (getDefault) =>
      getDefault({
        thunk: {
          extraArgument: {
            workspace,
            drafts,
            corrections: { written: Promise.resolve() },
            preloads: [],
            recalls: new Map(),
            arrivals: new Map(),
          },
        },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(serviceApi.middleware),
  });
  return store;
}
