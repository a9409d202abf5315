import { soleClientId } from '@/domain/directory';
import { dayOf } from '@/domain/moments';
import {
  assertWithinLimits,
  blankRecord,
  holdsNothing,
  type RecordSeed,
  sameContent,
} from '@/domain/record/lifecycle';
import { breaksLock } from '@/domain/record/protection';
import { timedEntry } from '@/domain/record/timer';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';
import { bearsOnSuggestions } from '@/domain/suggestions/suggest';
import { newId } from '@/platform/crypto/ids';
import { noting } from '@/services/errorLog';
import { deleteRecord } from '@/services/records/commands';
import { loadRecord } from '@/services/records/read';
import type { Clock } from '@/services/workspace';

import { serviceApi } from './api/base';
import { directoryApi } from './api/directory';
import { settingsApi } from './api/settings';
import { changed, closed, held, isBeingCorrected, opened } from './openRecords';
import type { AppThunk } from './state';
import { followEdit, suggestionsSettled } from './suggesting';

export type RecordEdit = (record: JobRecord, clock: Clock) => JobRecord;
export type NewRecord = Pick<RecordSeed, 'type' | 'clientId' | 'projectId'> &
  Partial<Pick<RecordSeed, 'id' | 'date'>>;

export const refreshLists = (): AppThunk => (dispatch) => {
  dispatch(serviceApi.util.invalidateTags(['Records']));
};

/** Saving a draft refreshes no list, since none is in view then. This catches up. */
export const showInLists =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { drafts }) => {
    await dispatch(suggestionsSettled(id));
    await drafts.flush(id);
    if (drafts.takeUnlisted(id)) dispatch(refreshLists());
  };

/** Begins a record in memory and returns its id. It is stored with its first change. */
export const beginRecord =
  ({ id = newId(), type, date, clientId, projectId }: NewRecord): AppThunk<string> =>
  (dispatch, getState, { workspace, drafts }) => {
    const now = workspace.clock.now();
    const settings = settingsApi.endpoints.settings.select()(getState()).data;
    const directory = directoryApi.endpoints.directory.select()(getState()).data;
    if (!settings || !directory) throw new Refusal('notFound');
    const record = blankRecord({
      id,
      type,
      date: date ?? dayOf(now),
      currency: settings.currency,
      createdAt: now.at,
      clientId: clientId ?? soleClientId(directory.clients),
      projectId,
    });
    drafts.track(record.id, null);
    dispatch(opened({ record, blank: record }));
    return record.id;
  };

/** Loads a record unless it is open already, for a screen that is about to hold it. */
export const openRecord =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { workspace, drafts }) => {
    if (getState().openRecords[id]) return;
    const record = await loadRecord(workspace, id);
    if (getState().openRecords[id]) return;
    if (record.status === 'draft') drafts.track(id, record);
    dispatch(opened({ record, blank: null }));
  };

/** Each call needs its `releaseRecord`. An open record is held at once. */
export const holdRecord =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!getState().openRecords[id]) await dispatch(openRecord(id));
    dispatch(held({ id, by: 1 }));
  };

export const releaseRecord =
  (id: string): AppThunk<Promise<void>> =>
  (dispatch) => {
    dispatch(held({ id, by: -1 }));
    return dispatch(closeUnlessHeld(id));
  };

/** A record with unsaved changes stays open: a correction, or a draft that the queue retries. */
export const closeUnlessHeld =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { workspace, drafts }) => {
    await dispatch(suggestionsSettled(id));
    const failure = await drafts.flush(id);
    const open = getState().openRecords[id];
    if (!open || open.holders > 0 || isBeingCorrected(open)) return;
    const isUntouched = open.blank !== null && sameContent(open.record, open.blank);
    if (failure && !isUntouched) return;

    const isLeftover = isUntouched && drafts.isStored(id);
    const isUnlisted = drafts.takeUnlisted(id);
    dispatch(closed(id));
    await drafts.forget(id);
    // If this fails, an empty draft stays in the list, where the user can delete it.
    if (isLeftover) await deleteRecord(workspace, id).catch(noting('saving'));
    if (isLeftover || isUnlisted) dispatch(refreshLists());
  };

/** An open record as it is this instant, for handlers that should not redraw with it. */
export const currentRecord =
  (id: string): AppThunk<JobRecord> =>
  (_dispatch, getState) => {
    const open = getState().openRecords[id];
    if (!open) throw new Refusal('notFound');
    return open.record;
  };

/** What an edit would make of an open record. Throws a refusal if it may not be made. */
export const tryEdit =
  (id: string, edit: RecordEdit): AppThunk<{ before: JobRecord; after: JobRecord }> =>
  (_dispatch, getState, { workspace }) => {
    const open = getState().openRecords[id];
    if (!open) throw new Refusal('notFound');
    const before = open.record;
    if (before.status === 'final' && !open.uncorrected) throw new Refusal('recordFinal');
    const after = edit(before, workspace.clock);
    assertWithinLimits(after);
    const locks = directoryApi.endpoints.directory.select()(getState()).data?.locks ?? [];
    if (breaksLock(before, after, locks)) throw new Refusal('periodLocked');
    return { before, after };
  };

/** Takes the result of `tryEdit`. A draft is saved at once; a correction waits for its reason. */
export const applyEdit =
  (record: JobRecord): AppThunk =>
  (dispatch, getState, { drafts }) => {
    const before = getState().openRecords[record.id]?.record;
    // A timer that was stopped at once leaves its record as good as never begun.
    if (before && timedEntry(before) && holdsNothing(record))
      dispatch(changed({ id: record.id, blank: record }));

    if (before && bearsOnSuggestions(before, record)) return dispatch(followEdit(record));
    dispatch(changed({ id: record.id, record }));
    drafts.submit(record);
  };

/** Resolves when every change to an open draft is stored, and throws if that fails. */
export const ensureSaved =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { drafts }) => {
    await dispatch(suggestionsSettled(id));
    const failure = await drafts.flush(id);
    if (failure) throw new Refusal(failure.code, failure.params);
  };

/** Changes a draft that no screen has to show. It throws if the change is not stored, but keeps it. */
export const editInBackground =
  (id: string, edit: RecordEdit): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(holdRecord(id));
    try {
      dispatch(applyEdit(dispatch(tryEdit(id, edit)).after));
      await dispatch(ensureSaved(id));
    } finally {
      await dispatch(releaseRecord(id));
    }
  };
