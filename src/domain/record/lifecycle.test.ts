import {
  aMaterial,
  anAttachment,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  signedBy,
} from '../../../test/builders';
import { BERLIN } from '../../../test/zones';
import { type Client, PRIVATE_CLIENT_ID, soleClientId } from '../directory';
import { withClient } from '../suggestions/marking';
import { blankTimeEntry } from './blankRows';
import { assertWithinLimits, headlineOf, sameContent, tidied } from './lifecycle';
import { findProblems } from './problems';
import { patchRow, removeRow, restoreRow, withUnread } from './rows';
import { signState } from './signing';
import { moveToDate } from './time';
import { recordTotals } from './totals';
import type { JobRecord } from './types';

const codes = (record: JobRecord) => findProblems(record).map(({ code }) => code);
const many = <Row>(length: number, make: () => Row) => Array.from({ length }, () => make());
const day = aRecord({
  clientId: 'client',
  projectId: 'project',
  times: [aTimeEntry('08:00', '12:00')],
  segments: [aSegment()],
  materials: [aMaterial()],
});

describe('what Finalize needs', () => {
  it.each([
    ['trip', ['clientMissing', 'segmentMissing']],
    ['work', ['clientMissing', 'timeMissing']],
    ['combined', ['clientMissing', 'segmentMissing', 'timeMissing']],
  ] as const)('an empty %s record: %j', (type, expected) => {
    expect(codes(aRecord({ type }))).toEqual(expected);
  });

  it('drops wholly empty rows, which satisfy nothing', () => {
    const record = aRecord({
      clientId: 'client',
      times: [blankTimeEntry('entry')],
      segments: [aSegment({ from: ' ', to: '', purpose: '', distance: null })],
      materials: [aMaterial({ name: '', unit: '', quantity: 1_000, unitPrice: null })],
      expenses: [anExpense({ category: '', amount: null })],
    });
    expect(codes(record)).toEqual(['segmentMissing', 'timeMissing']);
    expect(tidied(record)).toMatchObject({ times: [], segments: [], materials: [], expenses: [] });
  });

  it('counts half-typed text in no total, and points to its field until it is mended', () => {
    const { id } = day.segments[0];
    const half = withUnread(
      patchRow(day, 'segments', id, { distance: null }),
      id,
      'distance',
      '12,',
    );
    expect(recordTotals(half).distance.km).toBe(0);
    expect(findProblems(half)).toEqual([
      { code: 'unreadable', section: 'trip', rowId: id, field: 'distance' },
    ]);
    expect(codes(patchRow(half, 'segments', id, { distance: 12_500 }))).toEqual([]);
  });
});

describe('the client', () => {
  const client = (id: string, values = {}) =>
    ({ id, builtIn: false, archived: false, ...values }) as Client;
  const builtIn = client(PRIVATE_CLIENT_ID, { builtIn: true });

  it('is prefilled only when there is just one', () => {
    expect(soleClientId([builtIn])).toBeNull();
    expect(soleClientId([builtIn, client('a'), client('b', { archived: true })])).toBe('a');
    expect(soleClientId([builtIn, client('a'), client('b')])).toBeNull();
  });

  it('clears the project when it changes', () => {
    expect(withClient(day, 'client').projectId).toBe('project');
    expect(withClient(day, 'other').projectId).toBeNull();
  });
});

it.each<[string, number, string, (size: number) => Partial<JobRecord>]>([
  [
    'characters in a name',
    200,
    'tooLong',
    (n) => ({ materials: [aMaterial({ name: 'x'.repeat(n) })] }),
  ],
  [
    'characters in a place',
    200,
    'tooLong',
    (n) => ({ segments: [aSegment({ to: 'x'.repeat(n) })] }),
  ],
  ['characters of work text', 20_000, 'tooLong', (n) => ({ workText: 'x'.repeat(n) })],
  ['segments', 200, 'tooManyRows', (n) => ({ segments: many(n, aSegment) })],
  ['time entries', 200, 'tooManyRows', (n) => ({ times: many(n, () => blankTimeEntry('id')) })],
  ['materials', 200, 'tooManyRows', (n) => ({ materials: many(n, aMaterial) })],
  ['expenses', 200, 'tooManyRows', (n) => ({ expenses: many(n, anExpense) })],
  ['photos', 100, 'tooManyPhotos', (n) => ({ attachments: many(n, anAttachment) })],
])('limits %s to %i', (_, limit, code, values) => {
  expect(() => assertWithinLimits(aRecord(values(limit)))).not.toThrow();
  expect(() => assertWithinLimits(aRecord(values(limit + 1)))).toThrow(
    expect.objectContaining({ code, params: { limit } }),
  );
});

it('brings a removed row back in its place, with its receipt and half-typed text', () => {
  const receipt = anAttachment({ kind: 'receipt' });
  const expense = anExpense({ amount: null, receiptId: receipt.id });
  const whole = aRecord({ expenses: [expense, anExpense()], attachments: [receipt] });
  const record = withUnread(whole, expense.id, 'amount', '4,');
  const removed = removeRow(record, 'expenses', expense.id);
  expect([removed.attachments, removed.unread]).toEqual([[], {}]);
  const edited = { ...removed, workText: 'Since' };
  expect(restoreRow(edited, record, 'expenses', expense.id)).toEqual({
    ...record,
    workText: 'Since',
  });
});

it('compares content without regard to stray spaces or the order of keys', () => {
  const { id, ...rest } = day.segments[0];
  expect(sameContent(day, { ...day, workText: ' ', segments: [{ ...rest, id }] })).toBe(true);
  expect(sameContent(day, { ...day, segments: [{ ...rest, id, to: 'Depot' }] })).toBe(false);
});

it('heads a record with its work, or else its route', () => {
  const back = aSegment({ from: 'Site', to: 'Workshop' });
  expect(headlineOf({ ...day, workText: '\nNew boiler\nand more' })).toBe('New boiler');
  expect(headlineOf(day)).toBe('Workshop → Site');
  expect(headlineOf({ ...day, segments: [...day.segments, back] })).toBe('Workshop ↔ Site');
});

describe('a signature', () => {
  const signed = signedBy('Signer', { ...day, workText: ' Repair ' });

  it.each<[string, Partial<JobRecord>]>([
    ['date', moveToDate(signed, '2026-03-11', BERLIN)],
    ['client', { clientId: 'other' }],
    ['project', { projectId: null }],
    ['references', { claimRef: 'C-1' }],
    ['work text', { workText: 'More' }],
    ['time', { times: [{ ...day.times[0], breakMin: 5 }] }],
    ['materials', { materials: [{ ...day.materials[0], unitPrice: 1 }] }],
  ])('covers the %s, until it is signed again', (_, change) => {
    const changed = { ...signed, ...change };
    expect(signState(changed)).toBe('changed');
    const again = signedBy('Signer', changed);
    expect([signState(again), again.attachments.length]).toEqual(['signed', 1]);
  });

  it('survives the drive home, a receipt and Finalize', () => {
    const later = { ...signed, segments: [...day.segments, aSegment()], expenses: [anExpense()] };
    expect(signState(tidied(later))).toBe('signed');
  });

  it('needs a name', () => {
    expect(() => signedBy(' ', day)).toThrow('nameNeeded');
  });
});
