/** An open draft that a test edits as the editor would, through the store. */

import { patchRow } from '@/domain/record/rows';
import type { Segment } from '@/domain/record/types';
import { addLeg, withQuickWay } from '@/domain/suggestions/marking';
import { newId } from '@/platform/crypto/ids';
import type { Workspace } from '@/services/workspace';
import { directoryApi } from '@/store/api/directory';
import { settingsApi } from '@/store/api/settings';
import { createAppStore } from '@/store/createStore';
import {
  applyEdit,
  beginRecord,
  currentRecord,
  ensureSaved,
  holdRecord,
  type NewRecord,
  type RecordEdit,
  releaseRecord,
  tryEdit,
} from '@/store/editing';
import { finalize, repeat } from '@/store/recordCommands';
import { recall } from '@/store/suggesting';

export async function openDraft(workspace: Workspace, start: NewRecord | { repeat: string }) {
  const store = createAppStore(workspace);
  await store.dispatch(settingsApi.endpoints.settings.initiate());
  await store.dispatch(directoryApi.endpoints.directory.initiate());
  const id = await store.dispatch('repeat' in start ? repeat(start.repeat) : beginRecord(start));
  await store.dispatch(holdRecord(id));
  await store.dispatch(recall(id));
  const record = () => store.dispatch(currentRecord(id));

  const edit = async (...changes: RecordEdit[]) => {
    for (const change of changes)
      store.dispatch(applyEdit(store.dispatch(tryEdit(id, change)).after));
    await store.dispatch(ensureSaved(id));
    return record();
  };
  return {
    id,
    store,
    record,
    edit,
    memory: () => store.getState().openRecords[id].memory!,
    addLeg: async (chosen: Partial<Segment> = {}) =>
      (await edit((draft) => addLeg(draft, newId(), chosen))).segments.at(-1)!,
    typeLeg: (index: number, patch: Partial<Segment>) =>
      edit((draft) => patchRow(draft, 'segments', draft.segments[index].id, patch)),
    take: (name: 'usual' | 'last') => edit((draft) => withQuickWay(draft, { name })),
    finalize: () => store.dispatch(finalize(id)),
    leave: () => store.dispatch(releaseRecord(id)),
  };
}
