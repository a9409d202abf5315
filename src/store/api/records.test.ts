import { shiftDay } from '@/domain/days';
import type { JobRecord } from '@/domain/record/types';
import { saveClient } from '@/services/directory';
import { deleteRecord, saveDraft } from '@/services/records/commands';
import * as lists from '@/services/records/lists';

import {
  addClient,
  addDraft,
  freshWorkspace,
  type TestWorkspace,
  TODAY,
} from '../../../test/workspace';
import { createAppStore } from '../createStore';
import { refreshLists } from '../editing';
import type { AppStore } from '../state';
import { recordsApi } from './records';

const { records } = recordsApi.endpoints;
const ALL: lists.ListQuery = { filter: {} };

let workspace: TestWorkspace;
let store: AppStore;
let clientId: string;
/** Five pages, newest first. */
let drafts: JobRecord[];

const shown = (query = ALL) =>
  records
    .select(query)(store.getState())
    .data!.pages.flatMap((page) => page.records);

async function scrollToEnd(query = ALL) {
  let { hasNextPage } = await store.dispatch(records.initiate(query));
  while (hasNextPage)
    ({ hasNextPage } = await store.dispatch(records.initiate(query, { direction: 'forward' })));
}

async function refresh() {
  store.dispatch(refreshLists());
  await Promise.all(store.dispatch(recordsApi.util.getRunningQueriesThunk()));
}

async function stored(before: string | null = null): Promise<unknown[]> {
  const page = await lists.listRecords(workspace, ALL, before);
  return [...page.records, ...(page.before ? await stored(page.before) : [])];
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  workspace = await freshWorkspace();
  store = createAppStore(workspace);
  clientId = await addClient(workspace);
  drafts = [];
  for (let age = 0; age < 140; age += 1)
    drafts.push(await addDraft(workspace, { clientId, date: shiftDay(TODAY, -age) }));
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe('a list of several pages', () => {
  it('reads only the changed page again, and its last', async () => {
    await scrollToEnd();
    await saveDraft(workspace, drafts[40], { ...drafts[40], workText: 'Fuse board' });
    const read = jest.spyOn(lists, 'listRecords');
    await refresh();
    expect(shown()[40].headline).toBe('Fuse board');
    const starts = read.mock.calls.map(([, , before]) => before);
    expect(starts).toEqual(expect.arrayContaining([drafts[29].date, drafts[119].date]));
    expect(starts).not.toContain(null);
    expect(starts).not.toContain(drafts[89].date);
  });

  it('shows added, moved and deleted records, also at the edges of its pages', async () => {
    await scrollToEnd();
    const changes = [
      () => addDraft(workspace, { date: shiftDay(TODAY, 3) }),
      () => addDraft(workspace, { date: drafts[29].date }),
      () => addDraft(workspace, { date: drafts[30].date }),
      () => saveDraft(workspace, drafts[5], { ...drafts[5], date: drafts[100].date }),
      () => deleteRecord(workspace, drafts[59].id),
      () => Promise.all(drafts.slice(60, 90).map(({ id }) => deleteRecord(workspace, id))),
    ];
    for (const change of changes) {
      await change();
      await refresh();
      expect(shown()).toEqual(await stored());
    }
  });

  it('searches afresh, since a name can change while its records do not', async () => {
    const rename = (name: string) =>
      saveClient(workspace, { id: clientId, name, address: '', contactNote: '' });
    const search = { filter: {}, search: 'bakery' };
    await rename('Bakery');
    await scrollToEnd(search);
    expect(shown(search)).toHaveLength(140);
    await rename('Florist');
    await refresh();
    expect(shown(search)).toEqual([]);
  });
});
