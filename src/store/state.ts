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
import { openRecordsReducer } from './openRecords';

export const appReducer = combineReducers({
  [serviceApi.reducerPath]: serviceApi.reducer,
  openRecords: openRecordsReducer,
  homeView: homeViewReducer,
});

export interface StoreTools {
  workspace: Workspace;
  drafts: DraftQueue;
}

export type AppState = ReturnType<typeof appReducer>;
export type AppDispatch = ThunkDispatch<AppState, StoreTools, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, StoreTools, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };
