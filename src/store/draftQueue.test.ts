import type { Failure } from '@/domain/refusal';
import { readErrorLog } from '@/services/errorLog';
import { loadRecord } from '@/services/records/read';

import { fillDisk } from '../../test/device';
import { aRecord, freshWorkspace } from '../../test/workspace';
import { DraftQueue } from './draftQueue';

async function trackedDraft() {
  const workspace = await freshWorkspace();
  const writes = jest.spyOn(workspace.db, 'write');
  const reports: (Failure | null)[] = [];
  const queue = new DraftQueue(workspace, (_id, failure) => reports.push(failure));
  const record = aRecord();
  queue.track(record.id, null);
  return {
    writes,
    reports,
    type: (workText: string) => queue.submit({ ...record, workText }),
    flush: () => queue.flush(record.id),
    forget: () => queue.forget(record.id),
    storedText: async () => (await loadRecord(workspace, record.id)).workText,
  };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));

it('writes the first key at once, and merges those that arrive meanwhile', async () => {
  const { type, flush, writes, storedText } = await trackedDraft();
  type('F');
  expect(writes).toHaveBeenCalledTimes(1);
  for (const text of ['Fu', 'Fus', 'Fuse']) type(text);
  expect(await flush()).toBeNull();
  expect(writes).toHaveBeenCalledTimes(2);
  expect(await storedText()).toBe('Fuse');
});

it('keeps trying on a full disk, and stores the latest text once there is room', async () => {
  const { type, flush, reports, storedText } = await trackedDraft();
  fillDisk(true);
  for (const text of ['Fuse', 'Fuse board']) {
    type(text);
    expect(await flush()).toEqual({ code: 'storageFull' });
  }
  expect(jest.getTimerCount()).toBe(1);
  jest.runOnlyPendingTimers();
  await expect(storedText()).rejects.toThrow('notFound');

  fillDisk(false);
  jest.runOnlyPendingTimers();
  expect(await storedText()).toBe('Fuse board');
  expect(reports.map((failure) => failure?.code)).toEqual([
    ...Array(3).fill('storageFull'),
    undefined,
  ]);
  expect(jest.getTimerCount()).toBe(0);
});

it('reports no refusal that a newer state has already mended', async () => {
  const { type, flush, reports, storedText } = await trackedDraft();
  type('x'.repeat(20_001));
  type('Short');
  await flush();
  expect(reports).toEqual([null]);
  expect(await storedText()).toBe('Short');
});

it('does not bring back a draft that was forgotten while its write was failing', async () => {
  const { type, forget, storedText } = await trackedDraft();
  fillDisk(true);
  type('Fuse');
  await forget();
  fillDisk(false);
  expect(jest.getTimerCount()).toBe(0);
  await expect(storedText()).rejects.toThrow('notFound');
});

it('names an unexpected fault, and tries again only when asked', async () => {
  const { type, flush, writes, storedText } = await trackedDraft();
  writes.mockRejectedValueOnce(new TypeError('x is not a function'));
  type('Fuse');
  expect(await flush()).toEqual({
    code: 'unexpected',
    params: { cause: 'TypeError: is not a function' },
  });
  expect(await readErrorLog()).toMatchObject([{ source: 'saving' }]);
  expect(jest.getTimerCount()).toBe(0);
  expect(await flush()).toBeNull();
  expect(await storedText()).toBe('Fuse');
});
