import { resolveFilter } from '@/domain/homeView';
import { dayOf } from '@/domain/moments';
import { deviceRegion } from '@/platform/locale/deviceLocale';

import { recordsApi } from './api/records';
import { recallHomeView } from './homeView';
import type { AppThunk } from './state';

/** Reads what Home shows first, so that it is drawn once and nothing on it jumps. */
export const preloadHome =
  (): AppThunk<Promise<unknown>> =>
  async (dispatch, getState, { workspace, preloads }) => {
    await dispatch(recallHomeView());
    const { filter, figures } = getState().homeView;
    const today = dayOf(workspace.clock.now());
    const { weekStartsOn } = deviceRegion();
    const listed = { filter: resolveFilter(filter, today, weekStartsOn), search: '' };
    const summed = { filter: resolveFilter({ period: figures }, today, weekStartsOn), search: '' };
    const { draftCount, hasRecords, records, tally, tour } = recordsApi.endpoints;
    const reads = [
      dispatch(hasRecords.initiate()),
      dispatch(tour.initiate()),
      dispatch(records.initiate(listed)),
      dispatch(draftCount.initiate(listed)),
      dispatch(tally.initiate(summed)),
    ];
    preloads.push(...reads);
    return Promise.all(reads);
  };

/** For Home, once it has subscribed itself. A list that nobody shows must not be kept up to date. */
export const releasePreloads =
  (): AppThunk =>
  (_dispatch, _getState, { preloads }) => {
    for (const read of preloads.splice(0)) read.unsubscribe();
  };
