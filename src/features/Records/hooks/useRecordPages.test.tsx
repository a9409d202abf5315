import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { shiftDay } from '@/domain/days';
import * as lists from '@/services/records/lists';
import { createAppStore } from '@/store/createStore';
import { refreshLists } from '@/store/editing';

import { addDraft, freshWorkspace, TODAY } from '../../../../test/workspace';
import { useRecordPages } from './useRecordPages';

const PATIENT = { timeout: 20_000 };

async function showFirstPage() {
  const workspace = await freshWorkspace();
  for (let age = 0; age < 70; age += 1) await addDraft(workspace, { date: shiftDay(TODAY, -age) });
  const store = createAppStore(workspace);
  const { result } = renderHook(() => useRecordPages({ filter: {} }), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  const restsAt = (pages: number) =>
    waitFor(() => {
      expect(result.current.isLoadingMore).toBe(false);
      expect(result.current.pages?.length).toBe(pages);
    }, PATIENT);
  await restsAt(1);
  return { workspace, store, result, restsAt };
}

test('an end that is reached during a refresh still brings the next page', async () => {
  const { workspace, store, result, restsAt } = await showFirstPage();
  let release = () => {};
  await act(async () => {
    void workspace.db.read(() => new Promise<void>((resolve) => (release = resolve)));
    store.dispatch(refreshLists());
    result.current.loadMore();
  });
  release();
  await restsAt(2);
});

test('Retry brings the page that failed to load', async () => {
  const { result, restsAt } = await showFirstPage();
  jest.spyOn(lists, 'listRecords').mockRejectedValueOnce(new Error('disk I/O error'));
  act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.isError).toBe(true), PATIENT);
  act(() => void result.current.retry());
  await restsAt(2);
});
