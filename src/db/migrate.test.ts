import { sql as raw } from 'drizzle-orm';

import { readErrorLog } from '@/services/errorLog';
import { tallyRecords } from '@/services/records/lists';
import { openWorkspace } from '@/services/startup';
import type { Workspace } from '@/services/workspace';

import { allRows } from '../../test/allRows';
import { fillDisk } from '../../test/device';
import { releaseVersion, withdrawVersions } from '../../test/laterVersions';
import { bareContents, installVersion1 } from '../../test/version1';
import { closeWorkspace, reopenWorkspace } from '../../test/workspace';
import { sqlStep } from './migrations/steps';

beforeEach(async () => {
  await closeWorkspace();
  await installVersion1();
});

it.each([
  ['fails', 'UPDATE records SET work_text = 1; SELECT * FROM nowhere', 'no such table: nowhere'],
  ['loses a row', 'DELETE FROM materials', 'The rows of materials changed in number.'],
  ['loses a table', 'DROP TABLE period_locks', 'no such table: period_locks'],
  [
    'orphans a row',
    "UPDATE expenses SET record_id = 'x'",
    'A row of expenses lost its row of records.',
  ],
])('leaves the old data whole when a migration %s, and logs why', async (_, script, cause) => {
  const before = await bareContents();
  releaseVersion(sqlStep(script));

  expect(await openWorkspace()).toBe('notUpgraded');
  expect(await bareContents()).toEqual(before);
  expect(await readErrorLog()).toMatchObject([
    { source: 'migration', report: expect.stringContaining(cause) },
  ]);
});

it('says that storage is full when a migration has no room, and goes through once it has', async () => {
  const before = await bareContents();
  releaseVersion(async () => fillDisk(true), sqlStep('ALTER TABLE records ADD later text'));
  expect(await openWorkspace()).toBe('storageFull');
  fillDisk(false);
  expect(await bareContents()).toEqual(before);

  withdrawVersions();
  expect(await tallyRecords(await reopenWorkspace(), {})).toMatchObject({ count: 3, minutes: 315 });
});

it('works out every derived column afresh, however many pages the records fill', async () => {
  await installVersion1(450);
  const right = await allRows(await reopenWorkspace());
  releaseVersion(
    sqlStep(`
      UPDATE records SET net_minutes = 1, km_milli = 1, mi_milli = 1, sign_state = 'changed',
        headline = 'x', billable = NOT billable, search_text = 'x';
      UPDATE materials SET name_key = 'x', date = 'x';
      UPDATE trip_segments SET from_key = 'x', to_key = 'x', date = 'x';
      UPDATE clients SET search_text = 'x';
      UPDATE projects SET search_text = 'x'`),
  );
  expect(await allRows(await reopenWorkspace())).toEqual(right);
});

it('lets a lock cover a column that a later version adds to segments', async () => {
  releaseVersion(sqlStep('ALTER TABLE trip_segments ADD later text'));
  const { db } = await reopenWorkspace();
  await expect(
    db.write((sql) => sql.run(raw`UPDATE trip_segments SET later = 'x'`)),
  ).rejects.toMatchObject({
    cause: { message: expect.stringContaining('the period is locked') },
  });
});

it('tells how far a long migration has come, and nothing on a later launch', async () => {
  const shares: number[] = [];
  const open = async () => {
    const workspace = (await openWorkspace(undefined, (share) => shares.push(share))) as Workspace;
    await workspace.db.close();
    return shares.splice(0);
  };
  await installVersion1(450);
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 100));
  const [first, second] = [await open(), await open()];
  clock.mockRestore();

  expect(first).toEqual([...first].sort());
  expect(first.at(-1)).toBeGreaterThan(0.8);
  expect(second).toEqual([]);
});
