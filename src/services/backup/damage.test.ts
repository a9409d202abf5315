import { SCHEMA_VERSION } from '@/db/migrations/versions';

import {
  FIRST_FRAME,
  HEADER_BYTES,
  type Part,
  readParts,
  rewritten,
} from '../../../test/backupReader';
import { backupOf, contentsOf, PASSWORD, picked, stage, storedFiles } from '../../../test/backups';
import { fc } from '../../../test/properties';
import { addSampleData } from '../../../test/sampleData';
import { freshWorkspace, type TestWorkspace } from '../../../test/workspace';
import { checkBackup } from './restore';

let workspace: TestWorkspace;
let backup: Buffer;
let before: unknown;

const everything = async () => [await contentsOf(workspace), storedFiles()];
const expectRefused = (bytes: Uint8Array, code: string | RegExp = 'backupDamaged') =>
  expect(stage(workspace, bytes)).rejects.toThrow(code);

function withNumberAt(offset: number, value: number) {
  const changed = Buffer.from(backup);
  changed.writeUInt32BE(value, offset);
  return changed;
}

function withBitFlipped(offset: number, bit: number) {
  const changed = Buffer.from(backup);
  changed[offset] ^= 1 << bit;
  return changed;
}

const joined = (parts: Part[]) =>
  Buffer.concat([backup.subarray(0, FIRST_FRAME), ...parts.map(({ stored }) => stored)]);
const anywhereInBody = () => fc.integer({ min: HEADER_BYTES, max: backup.length - 1 });

beforeAll(async () => {
  workspace = await freshWorkspace();
  await addSampleData(workspace);
  backup = await backupOf(workspace);
  before = await everything();
});

afterEach(async () => expect(await everything()).toEqual(before));

it.each(['wrong password', `${PASSWORD} `, PASSWORD.toUpperCase(), ''])(
  'refuses the password "%s"',
  (password) => expect(stage(workspace, backup, password)).rejects.toThrow('backupDamaged'),
);

it('refuses a backup that is cut anywhere', () =>
  fc.assert(
    fc.asyncProperty(anywhereInBody(), (end) => expectRefused(backup.subarray(0, end))),
    { numRuns: 40 },
  ));

it('refuses a backup with one bit changed anywhere', () =>
  fc.assert(
    fc.asyncProperty(fc.noBias(anywhereInBody()), fc.nat(7), (offset, bit) =>
      expectRefused(withBitFlipped(offset, bit)),
    ),
    { numRuns: 60 },
  ));

it('refuses a change to any byte of the header', async () => {
  for (let offset = 0; offset < HEADER_BYTES; offset += 1) {
    await expectRefused(withBitFlipped(offset, 0), /notABackup|backupNewer|backupDamaged/);
  }
});

it('refuses a change to any part of the key box, and one passed off as version 1', async () => {
  for (const offset of [0, 15, 16, 21, 2000, 4016, 4032, 4095]) {
    await expectRefused(withBitFlipped(HEADER_BYTES + offset, 0));
  }
  await expectRefused(withNumberAt(8, 1));
});

it('refuses a missing, repeated or swapped part, and a cut between two', async () => {
  const parts = readParts(backup, PASSWORD);
  for (const [index, part] of parts.entries()) {
    const [head, tail] = [parts.slice(0, index), parts.slice(index + 1)];
    await expectRefused(joined(head));
    await expectRefused(joined([...head, ...tail]));
    await expectRefused(joined([...head, part, part, ...tail]));
    if (tail[0]) await expectRefused(joined([...head, tail[0], part, ...tail.slice(1)]));
  }
});

it('refuses a damaged image, a byte too many and an absurd frame length', async () => {
  const { image } = readParts(backup, PASSWORD).findLast(({ frame }) => frame.kind === 'image')!;
  await expectRefused(withBitFlipped(backup.indexOf(image) + 30, 0));
  await expectRefused(Buffer.concat([backup, Buffer.of(0)]));
  await expectRefused(withNumberAt(FIRST_FRAME, 0xffffffff));
});

it.each([
  ['an empty file', () => new Uint8Array(), 'notABackup'],
  ['a text file', () => Buffer.from('date,hours\n'.repeat(20)), 'notABackup'],
  ['half a header', () => backup.subarray(0, 30), 'notABackup'],
  ['no rounds', () => withNumberAt(12, 0), 'notABackup'],
  ['four billion rounds', () => withNumberAt(12, 0xffffffff), 'notABackup'],
  ['parts of a gigabyte', () => withNumberAt(16, 2 ** 30), 'notABackup'],
  ['a newer format', () => withNumberAt(8, 3), 'backupNewer'],
])('refuses %s before asking for a password', async (_, bytes, code) => {
  await expect(checkBackup(await picked(bytes()))).rejects.toThrow(code);
});

describe('a backup from another writer', () => {
  const withManifest = (change: (manifest: Part['frame']) => void) =>
    rewritten(backup, PASSWORD, (parts) => {
      change(parts[0].frame);
      return parts;
    });
  const without = (table: string) =>
    rewritten(backup, PASSWORD, (parts) => parts.filter(({ frame }) => frame.table !== table));

  it('is taken when it follows the format', async () => {
    const staged = await stage(workspace, without('no such table'));
    expect(staged.counts.records).toBe(3);
    await staged.discard();
  });

  it('is refused as newer when its schema is', () =>
    expectRefused(
      withManifest((manifest) => (manifest.schemaVersion = SCHEMA_VERSION + 1)),
      'backupNewer',
    ));

  it('cannot bring Pro along', () =>
    expectRefused(withManifest(({ tables }) => tables.at(-2).columns.push('pro_active'))));

  it('is refused when rows are missing or point nowhere', async () => {
    await expectRefused(without('materials'));
    await expectRefused(without('clients'));
  });
});
