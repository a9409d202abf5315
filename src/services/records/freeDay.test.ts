import { addDraft, freshWorkspace, TODAY } from '../../../test/workspace';
import { findFreeDayAfter } from './lists';

it('leads past filled days and unworked weekends, and not beyond today', async () => {
  const workspace = await freshWorkspace();
  const [thursday, friday, saturday, monday] = ['05', '06', '07', '09'].map(
    (day) => `2026-03-${day}`,
  );
  await addDraft(workspace, { date: friday });
  expect(await findFreeDayAfter(workspace, thursday)).toBe(monday);
  await addDraft(workspace, { date: '2026-02-21' });
  expect(await findFreeDayAfter(workspace, thursday)).toBe(saturday);
  expect(await findFreeDayAfter(workspace, monday)).toBe(TODAY);
  expect(await findFreeDayAfter(workspace, TODAY)).toBeNull();
});
