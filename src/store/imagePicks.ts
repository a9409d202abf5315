import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PickReport {
  /** Says how far the pick has come. Null once it has ended. */
  progress: string | null;
  /** Why files were left out. */
  complaints: string[];
}

export interface RecordPick extends PickReport {
  id: string;
  recordId: string;
  expenseId?: string;
}

/** A pick outlasts the tab or sheet that began it, so its report is kept here until it is read. */
const slice = createSlice({
  name: 'imagePicks',
  initialState: [] as RecordPick[],
  reducers: {
    pickReported(picks, { payload }: PayloadAction<RecordPick>) {
      const others = picks.filter(({ id }) => id !== payload.id);
      return payload.progress || payload.complaints.length > 0 ? [...others, payload] : others;
    },
    complaintsRead: (picks, { payload: id }: PayloadAction<string>) =>
      picks.filter(({ recordId, progress }) => recordId !== id || progress),
  },
});

export const { pickReported, complaintsRead } = slice.actions;
export const imagePicksReducer = slice.reducer;
