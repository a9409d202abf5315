import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { JobRecord } from '@/domain/record/types';
import type { Failure } from '@/domain/refusal';
import type { Memory } from '@/domain/suggestions/memory';

export interface OpenRecord {
  record: JobRecord;
  /** A new record as it began. If it is left like this, nothing of it is kept. */
  blank: JobRecord | null;
  /** The stored final record, while `record` holds a correction that is not yet saved. */
  uncorrected: JobRecord | null;
  /** Why the latest changes are not saved. */
  failure: Failure | null;
  /** What the history knows for it, once that is read. */
  memory?: Memory;
  /** How many screens show it. */
  holders: number;
}

export type OpenCorrection = OpenRecord & { uncorrected: JobRecord };

/** Whether it holds changes to a final record that still wait for their reason. */
export function isBeingCorrected(open: OpenRecord): open is OpenCorrection {
  return open.uncorrected !== null && open.uncorrected !== open.record;
}

type OpenRecords = Record<string, OpenRecord>;

const slice = createSlice({
  name: 'openRecords',
  initialState: {} as OpenRecords,
  reducers: {
    opened(state, { payload }: PayloadAction<Pick<OpenRecord, 'record' | 'blank' | 'memory'>>) {
      state[payload.record.id] = { ...payload, uncorrected: null, failure: null, holders: 0 };
    },
    changed(
      state,
      { payload: { id, ...patch } }: PayloadAction<{ id: string } & Partial<OpenRecord>>,
    ) {
      const open = state[id];
      if (open) Object.assign(open, patch);
    },
    held(state, { payload: { id, by } }: PayloadAction<{ id: string; by: 1 | -1 }>) {
      const open = state[id];
      if (open) open.holders += by;
    },
    closed(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
});

export const { opened, changed, held, closed } = slice.actions;
export const openRecordsReducer = slice.reducer;
