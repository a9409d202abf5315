import { backupOf } from '../../../test/backups';
import { addDraft, freshWorkspace } from '../../../test/workspace';
import { saveDraft } from '../records/commands';
import { changeSettings } from '../settings';
import { isBackupOverdue } from './overdue';

const DAY = 24 * 60;

it('is overdue once a record has been in no backup that was handed on for two weeks', async () => {
  const workspace = await freshWorkspace();
  const overdueAfter = (days: number) => {
    workspace.clock.advanceMinutes(days * DAY);
    return isBackupOverdue(workspace);
  };
  expect(await overdueAfter(30)).toBe(false);
  const draft = await addDraft(workspace);
  expect(await overdueAfter(13)).toBe(false);
  await saveDraft(workspace, draft, { ...draft, workText: 'Roof' });
  await backupOf(workspace);
  expect(await overdueAfter(1)).toBe(true);
  await changeSettings(workspace, { lastBackupAt: workspace.clock.now().at });
  expect(await overdueAfter(30)).toBe(false);
  await saveDraft(workspace, draft, { ...draft, workText: 'Gutter' });
  expect([await overdueAfter(13), await overdueAfter(1)]).toEqual([false, true]);
});
