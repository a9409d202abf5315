import {
  combineReducers,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Workspace } from '@/services/workspace';

import { serviceApi } from './api/base';
import { DraftQueue } from './draftQueue';
import { homeViewReducer } from './homeView';
import { imagePicksReducer, type RecordPick } from './imagePicks';
import { openRecordsReducer } from './openRecords';
import { tourUndoReducer } from './tourUndo';

export const appReducer = combineReducers({
  [serviceApi.reducerPath]: serviceApi.reducer,
  openRecords: openRecordsReducer,
  homeView: homeViewReducer,
  tourUndo: tourUndoReducer,
  imagePicks: imagePicksReducer,
});

export interface StoreTools {
  workspace: Workspace;
  drafts: DraftQueue;
  /** The file of the corrections that are not saved yet. */
  corrections: { written: Promise<void> };
  /** What the launch read for Home, until Home takes it over. */
  preloads: { unsubscribe(): void }[];
  /** By record: the reading of the history that its suggestions still wait for. */
  recalls: Map<string, Promise<void>>;
  /** The picks whose images are still on their way, and where those belong. */
  arrivals: Map<Promise<unknown>, Pick<RecordPick, 'recordId' | 'expenseId'>>;
}

export type AppState = ReturnType<typeof appReducer>;
export type AppDispatch = ThunkDispatch<AppState, StoreTools, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, StoreTools, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export const readTools: AppThunk<StoreTools> = (_dispatch, _getState, tools) => tools;
