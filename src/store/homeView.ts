import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { FIRST_HOME_VIEW, type HomeView } from '@/domain/homeView';
import { preferences } from '@/platform/storage/preferences';

const PREFERENCE = 'homeView';

const slice = createSlice({
  name: 'homeView',
  initialState: FIRST_HOME_VIEW,
  reducers: { shown: (_state, { payload }: PayloadAction<HomeView>) => payload },
});

export const homeViewReducer = slice.reducer;

type ViewThunk = (dispatch: (action: PayloadAction<HomeView>) => unknown) => Promise<void>;

// A forgotten filter is no loss, so neither of these reports a failure.
const ignore = (): void => undefined;

export const recallHomeView = (): ViewThunk => (dispatch) =>
  preferences
    .read(PREFERENCE)
    .then(
      (stored) =>
        void dispatch(slice.actions.shown({ ...FIRST_HOME_VIEW, ...JSON.parse(stored ?? '{}') })),
    )
    .catch(ignore);

export const forgetHomeView = (): Promise<void> =>
  preferences.write(PREFERENCE, JSON.stringify(FIRST_HOME_VIEW)).catch(ignore);

export const showHomeView =
  (view: HomeView): ViewThunk =>
  (dispatch) => {
    dispatch(slice.actions.shown(view));
    return preferences.write(PREFERENCE, JSON.stringify(view)).catch(ignore);
  };
