/** Keeps an open record's suggested values in step with what the user chooses. */

import type { JobRecord } from '@/domain/record/types';
import { isMemoryFor, knowsEnough, type Memory } from '@/domain/suggestions/memory';
import { isOutdated, withSuggestions } from '@/domain/suggestions/suggest';
import { noting } from '@/services/errorLog';
import { loadMemory } from '@/services/memory/recall';

import { changed, type OpenRecord } from './openRecords';
import type { AppThunk } from './state';

/** Shows and saves a record, with the suggestions that its memory can give already. */
const showSuggested =
  (edited: JobRecord, memory: Memory | undefined): AppThunk =>
  (dispatch, getState, { workspace, drafts }) => {
    const before = getState().openRecords[edited.id]?.record;
    const record = isMemoryFor(edited, memory)
      ? withSuggestions(edited, memory, workspace.clock.zone)
      : edited;
    dispatch(changed({ id: record.id, record, memory }));
    if (record !== before) drafts.submit(record);
  };

/** One reading at a time for each record, so that a later one builds on the one before. */
const inTurn =
  (id: string, job: () => Promise<void>): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { recalls }) => {
    const done = (recalls.get(id) ?? Promise.resolve())
      .then(job)
      .catch(noting('service'))
      .finally(() => recalls.get(id) === done && recalls.delete(id));
    recalls.set(id, done);
    return done;
  };

/** Takes an edit that bears on the suggestions, and reads the history where they need more of it. */
export const followEdit =
  (edited: JobRecord): AppThunk =>
  (dispatch, getState, { workspace }) => {
    const open = (): OpenRecord | undefined => getState().openRecords[edited.id];
    dispatch(showSuggested(edited, open()?.memory));
    void dispatch(
      inTurn(edited.id, async () => {
        for (let now = open(); now && !knowsEnough(now.record, now.memory); now = open()) {
          const memory = await loadMemory(workspace, now.record, now.memory);
          const latest = open()?.record;
          if (latest) dispatch(showSuggested(latest, memory));
        }
      }),
    );
  };

/** Reads the history for a record that a form begins to show. It changes nothing that was shown before. */
export const recall =
  (id: string): AppThunk<Promise<void>> =>
  (dispatch, getState, { workspace }) =>
    dispatch(
      inTurn(id, async () => {
        const open = getState().openRecords[id];
        if (!open || (open.memory && open.record === open.blank)) return;
        if (isOutdated(open.record)) dispatch(followEdit(open.record));
        else dispatch(changed({ id, memory: await loadMemory(workspace, open.record) }));
      }),
    );

/** Resolves once a record shows all that follows from its edits so far. */
export const suggestionsSettled =
  (id: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { recalls }) => {
    while (recalls.has(id)) await recalls.get(id);
  };
