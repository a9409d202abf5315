import { sql as raw } from 'drizzle-orm';

import { AppFault } from '@/domain/faults';
import { Refusal, toFailure } from '@/domain/refusal';
import { files } from '@/platform/storage/files';

import { breakSecureStore, deviceFolder, fillDisk } from '../../test/device';
import { scanForBytes } from '../../test/scanForBytes';
import { closeWorkspace, freshWorkspace } from '../../test/workspace';
import { MOST_LOGGED, noteFailure, readErrorLog } from './errorLog';
import { openWorkspace } from './startup';

const thrownBy = async (task: () => unknown) => {
  try {
    await task();
  } catch (error) {
    return error;
  }
};
const isReadable = (text: string) => scanForBytes(deviceFolder(), text).length > 0;

it.each([
  ['SQLite', new Error('Error code 13: database or disk is full')],
  ['Android', new Error('write failed: ENOSPC (No space left on device)')],
  ['iOS', new Error('Error Domain=NSCocoaErrorDomain Code=640')],
  ['a browser', new Error('disk I/O error', { cause: { name: 'QuotaExceededError' } })],
])('knows full storage as %s says it', (_, error) => {
  expect(toFailure(error)).toEqual({ code: 'storageFull' });
});

it('names any other cause, and keeps no word of the user', async () => {
  const { db } = await freshWorkspace();
  const secret = 'Geheimbau\n    at Geheimweg (12:30)\nNo space left on device';
  const errors = [
    await thrownBy(() =>
      db.write((sql) => sql.run(raw`INSERT INTO clients (id) VALUES (${secret})`)),
    ),
    await thrownBy(() => JSON.parse(secret.slice(0, 9))),
    await thrownBy(() => (undefined as never)[secret.slice(0, 34)]),
    new Error('Could not move /cache/Report_Geheimbau.pdf: Permission denied'),
    'Geheimbau',
  ];

  expect(errors.map((error) => noteFailure('action', error).params?.cause)).toEqual([
    'Error: NOT NULL constraint failed: clients.name',
    'SyntaxError: Unexpected token',
    'TypeError: Cannot read properties of undefined',
    'Error: Permission denied',
    'Error',
  ]);
  const log = await readErrorLog();
  expect(log).toHaveLength(5);
  expect(JSON.stringify(log)).toMatch(/at \S+ \d+:\d+/);
  expect(JSON.stringify(log)).not.toContain('Geheim');
  expect(isReadable('TypeError')).toBe(false);
});

it('logs no refusal, counts a repeated fault once, and keeps only the newest', async () => {
  await freshWorkspace();
  noteFailure('action', new Refusal('periodLocked'));
  expect(await readErrorLog()).toEqual([]);

  const faults = Array.from(
    { length: MOST_LOGGED + 5 },
    (_, index) => new AppFault(`Fault ${index}`),
  );
  for (const fault of [...faults, faults.at(-1)]) noteFailure('action', fault);
  const titles = (await readErrorLog()).map(({ report }) => report.split('\n')[0]);
  expect(titles).toEqual(
    faults
      .slice(5)
      .reverse()
      .map(({ message }) => message),
  );
});

it('logs a launch that fails without a key, and seals the log once there is one', async () => {
  await freshWorkspace();
  noteFailure('action', new AppFault('Earlier fault'));
  await readErrorLog();
  await closeWorkspace();
  breakSecureStore(true);
  expect(await openWorkspace()).toBe('failed');
  expect(await readErrorLog()).toMatchObject([{ source: 'launch' }]);
  expect(isReadable('launch')).toBe(true);

  breakSecureStore(false);
  expect(await readErrorLog()).toHaveLength(2);
  expect(isReadable('launch')).toBe(false);
});

it('can be read while the disk has no room for it', async () => {
  await freshWorkspace();
  fillDisk(true);
  noteFailure('screen', new TypeError('x is not a function'));
  expect(await readErrorLog()).toHaveLength(1);
  fillDisk(false);
  await readErrorLog();
  expect(await files.list('errors')).toHaveLength(1);
});
