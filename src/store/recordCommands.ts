import type { Day } from '@/domain/days';
import type { Joint } from '@/domain/logbook/chain';
import { asMissingDrive } from '@/domain/logbook/finalizing';
import { withoutLostLinks } from '@/domain/record/links';
import { findProblems, type Problem } from '@/domain/record/problems';
import type { Removal } from '@/domain/record/protection';
import { sign, type Signing } from '@/domain/record/signing';
import { stopTimer, timedEntry } from '@/domain/record/timer';
import type { JobRecord } from '@/domain/record/types';
import { asRefusal, Refusal, toFailure } from '@/domain/refusal';
import { withLegsLinked } from '@/domain/suggestions/marking';
import { newId } from '@/platform/crypto/ids';
import { afterPaint } from '@/platform/screen/afterPaint';
import { loadDirectory } from '@/services/directory';
import { loadOverlaps } from '@/services/logbook/breaks';
import {
  correctRecord,
  deleteRecord,
  finalizeRecord,
  loadCorrectionProblems,
  saveDraft,
  voidRecord,
} from '@/services/records/commands';
import { loadRemoval } from '@/services/records/guard';
import { findNeighbours, type Neighbour } from '@/services/records/neighbours';
import { repeatRecord } from '@/services/records/repeat';

import { directoryApi } from './api/directory';
import {
  applyEdit,
  beginRecord,
  currentRecord,
  editInBackground,
  ensureSaved,
  type RecordEdit,
  refreshLists,
  releaseRecord,
  tryEdit,
} from './editing';
import { imagesArrived } from './images';
import { changed, held, opened } from './openRecords';
import type { AppThunk } from './state';
import { suggestionsSettled } from './suggesting';

const showStored =
  (record: JobRecord): AppThunk =>
  (dispatch) => {
    dispatch(changed({ id: record.id, record, blank: null, uncorrected: null, failure: null }));
    afterPaint(() => dispatch(refreshLists()));
  };

const finalizeAsItStands =
  (id: string): AppThunk<Promise<Problem[]>> =>
  async (dispatch, getState, { workspace, drafts }) => {
    const { data: directory } = directoryApi.endpoints.directory.select()(getState());
    // An untouched record is not stored yet, so its problems are found here.
    const obvious = findProblems(dispatch(currentRecord(id)), directory?.vehicles);
    if (obvious.length > 0) return obvious;
    drafts.submit(dispatch(currentRecord(id)));
    await dispatch(ensureSaved(id));
    const { record, problems } = await finalizeRecord(workspace, id);
    if (problems.length > 0) return problems;
    await drafts.forget(id);
    dispatch(showStored(record));
    return [];
  };

/** Waits for the images that are still on their way, since a final record would refuse them. */
export const finalize =
  (id: string): AppThunk<Promise<Problem[]>> =>
  async (dispatch) => {
    dispatch(held({ id, by: 1 }));
    try {
      await dispatch(imagesArrived(id));
      await dispatch(suggestionsSettled(id));
      return await dispatch(finalizeAsItStands(id));
    } finally {
      await dispatch(releaseRecord(id));
    }
  };

export const beginCorrection =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const open = getState().openRecords[id];
    if (!open || open.uncorrected) return;
    const locks = directoryApi.endpoints.directory.select()(getState()).data?.locks ?? [];
    const record = withLegsLinked(open.record, locks);
    dispatch(changed({ id, record, uncorrected: record }));
  };

export const cancelCorrection =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const record = getState().openRecords[id]?.uncorrected;
    if (record) dispatch(changed({ id, record, uncorrected: null }));
  };

export const checkCorrection =
  (corrected: JobRecord): AppThunk<Promise<Problem[]>> =>
  (_dispatch, _getState, { workspace }) =>
    loadCorrectionProblems(workspace, corrected);

export const checkNeighbours =
  (uncorrected: JobRecord, corrected: JobRecord): AppThunk<Promise<Neighbour[]>> =>
  (_dispatch, _getState, { workspace }) =>
    findNeighbours(workspace, uncorrected, corrected);

export const checkOverlaps =
  (record: JobRecord): AppThunk<Promise<Joint[]>> =>
  (_dispatch, _getState, { workspace }) =>
    loadOverlaps(workspace, record);

export const saveCorrection =
  (corrected: JobRecord, reason: string): AppThunk<Promise<Problem[]>> =>
  async (dispatch, _getState, { workspace }) => {
    const { record, problems, followers = [] } = await correctRecord(workspace, corrected, reason);
    if (problems.length === 0)
      for (const stored of [...followers, record]) dispatch(showStored(stored));
    return problems;
  };

/** Makes one change at once. A final record takes it as a correction of its own, unless one is under way. */
export const amend =
  (record: JobRecord, edit: RecordEdit, reasonIfFinal: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { workspace }) => {
    if (record.status === 'draft' || getState().openRecords[record.id]?.uncorrected)
      return dispatch(editInBackground(record.id, edit));
    const problems = await dispatch(saveCorrection(edit(record, workspace.clock), reasonIfFinal));
    if (problems.length > 0) throw new Refusal('recordFinal');
  };

export const addSignature =
  (
    id: string,
    signing: Omit<Signing, 'id' | 'signedAt'>,
    reasonIfFinal: string,
  ): AppThunk<Promise<void>> =>
  (dispatch) => {
    const withInk: RecordEdit = (record, clock) =>
      sign(record, { ...signing, id: newId(), signedAt: clock.now() });
    return dispatch(amend(dispatch(currentRecord(id)), withInk, reasonIfFinal));
  };

export const markVoid =
  (id: string, reason: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { workspace }) => {
    dispatch(showStored(await voidRecord(workspace, id, reason)));
  };

export const findRemoval =
  (record: JobRecord): AppThunk<Promise<Removal>> =>
  (_dispatch, _getState, { workspace }) =>
    loadRemoval(workspace, record);

export const removeRecord =
  ({ id, status }: JobRecord): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { workspace, drafts }) => {
    await drafts.flush(id);
    if (status === 'final' || drafts.isStored(id)) await deleteRecord(workspace, id);
    await drafts.forget(id);
    dispatch(changed({ id, failure: null }));
    dispatch(refreshLists());
  };

export const restoreDraft =
  (deleted: JobRecord): AppThunk<Promise<void>> =>
  async (dispatch, getState, { workspace, drafts }) => {
    const record = withoutLostLinks(deleted, await loadDirectory(workspace));
    try {
      await saveDraft(workspace, null, record);
    } catch (error) {
      const { code } = toFailure(error);
      // Another timer has been started since, so this draft comes back with its own stopped.
      if (code === 'timerRunning' && timedEntry(record))
        return dispatch(
          restoreDraft(stopTimer(record, workspace.clock.now(), workspace.clock.zone)),
        );
      if (asRefusal(error)) throw error;
      // Undo is offered only once, so the queue keeps the draft until it can be stored.
      if (!getState().openRecords[record.id]) dispatch(opened({ record, blank: null }));
      drafts.track(record.id, null);
      drafts.submit(record);
      return void (await drafts.flush(record.id));
    }
    // Its editor may still be sliding away, and be opened again before it lets go.
    if (getState().openRecords[record.id]) drafts.track(record.id, record);
    dispatch(refreshLists());
  };

/** Puts a row back, even after the editor was left and the emptied record went with it. */
export const undoRemoval =
  (earlier: JobRecord, restore: RecordEdit): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { workspace }) => {
    const directory = await loadDirectory(workspace);
    const putBack: RecordEdit = (record, clock) =>
      withoutLostLinks(restore(record, clock), directory);
    await dispatch(editInBackground(earlier.id, putBack)).catch((error: unknown) => {
      if (toFailure(error).code !== 'notFound') throw error;
      return dispatch(restoreDraft(earlier));
    });
  };

/** Begins a draft from an earlier record and returns its id. It is stored with its first change. */
export const repeat =
  (earlierId: string, date?: Day): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { workspace, drafts }) => {
    await dispatch(ensureSaved(earlierId));
    const { record, memory } = await repeatRecord(workspace, earlierId, date);
    drafts.track(record.id, null);
    dispatch(opened({ record, blank: record, memory }));
    return record.id;
  };

/** Makes a draft of the drive that closes a gap. */
export const beginMissingTrip =
  (gap: Joint, date: Day): AppThunk<{ id: string; rowId: string }> =>
  (dispatch) => {
    const id = dispatch(beginRecord({ type: 'trip', date }));
    const rowId = newId();
    const { after } = dispatch(tryEdit(id, (record) => asMissingDrive(record, rowId, gap)));
    dispatch(applyEdit(after));
    return { id, rowId };
  };
