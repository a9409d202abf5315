import { startTimer } from '@/domain/record/timer';
import { recordTotals } from '@/domain/record/totals';
import { loadRecord } from '@/services/records/read';
import { loadTourFacts } from '@/services/tour/facts';

import { addDraft, aRecord, freshWorkspace } from '../../test/workspace';
import { createAppStore } from './createStore';
import { restoreDraft } from './recordCommands';

it('brings back a deleted draft with its timer stopped, if another has started since', async () => {
  const workspace = await freshWorkspace();
  const deleted = startTimer(aRecord({ workText: 'Boiler' }), 'first', workspace.clock.now());
  workspace.clock.advanceMinutes(29);
  const running = await addDraft(workspace, startTimer(aRecord(), 'second', workspace.clock.now()));

  await createAppStore(workspace).dispatch(restoreDraft(deleted));
  const restored = await loadRecord(workspace, deleted.id);
  expect([restored.workText, recordTotals(restored).minutes]).toEqual(['Boiler', 30]);
  expect((await loadTourFacts(workspace)).timed?.id).toBe(running.id);
});
