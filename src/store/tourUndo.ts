import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { JobRecord } from '@/domain/record/types';
import type { StepReceipt } from '@/domain/tour/undo';

const MOST_STEPS = 20;

/** The steps that Undo can take back, newest last. They end with the app, unlike the day's state. */
const slice = createSlice({
  name: 'tourUndo',
  initialState: [] as StepReceipt[],
  reducers: {
    stepTaken: (state, { payload }: PayloadAction<StepReceipt>) =>
      [...state, payload].slice(-MOST_STEPS),
    /** What the user added to an arrival is undone together with it. */
    stepCompleted(state, { payload }: PayloadAction<JobRecord>) {
      const arrival = state.at(-1)?.at(-1);
      if (arrival?.after?.id === payload.id) arrival.after = payload;
    },
    stepUndone: (state) => state.slice(0, -1),
  },
});

export const { stepTaken, stepCompleted, stepUndone } = slice.actions;
export const tourUndoReducer = slice.reducer;
