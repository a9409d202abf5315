/**
 * Walks the fields that the database gives back for a record, so a new one fails here until
 * corrections, the signature, search, the lock and backups each cover it or list it as left out.
 */
import { sql as raw } from 'drizzle-orm';

import { causeText } from '@/domain/faults';
import { BLANK_ROWS } from '@/domain/record/blankRows';
import { changesBetween } from '@/domain/record/changes';
import { searchTextOf } from '@/domain/record/lifecycle';
import { signedContent } from '@/domain/record/signedContent';
import type { JobRecord, RowList } from '@/domain/record/types';
import { describeTables } from '@/services/backup/tables';
import { loadDirectory } from '@/services/directory';
import { loadRecord } from '@/services/records/read';

import {
  aMaterial,
  anAttachment,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  signedBy,
} from './builders';
import {
  addClient,
  addFinal,
  addLock,
  addProject,
  addVehicle,
  freshWorkspace,
  type TestWorkspace,
} from './workspace';

const LEFT_OUT = {
  corrections: [
    // `correctRecord` keeps these as they were. Another type shows in the rows that it needs.
    ...[
      'status',
      'createdAt',
      'finalizedAt',
      'voidedAt',
      'stopRank',
      'isRetold',
      'reportNumber',
      'type',
    ],
    // Only a draft has these.
    ...['unread', 'suggested', 'times.timer'],
    // These change only together with a field that the history has.
    ...[
      'times.pauses',
      'segments.confirmedDistance',
      'signature.attachmentId',
      'signature.content',
    ],
    ...['attachments.path', 'attachments.mime', 'attachments.createdAt'],
    ...['signature.party', 'signature.hidPrices'],
  ],
  signature: [
    ...[
      'type',
      'status',
      'createdAt',
      'finalizedAt',
      'voidedAt',
      'stopRank',
      'isRetold',
      'unread',
      'times.timer',
    ],
    ...[
      'reportNumber',
      'suggested',
      'times.pauses',
      'segments.*',
      'expenses.*',
      'attachments.*',
      'signature.*',
    ],
  ],
  // Among the fields that hold text. Clients, projects, vehicles and classes are found by name.
  search: [
    ...['type', 'date', 'status', 'currency', 'clientId', 'projectId', 'expenses.receiptId'],
    ...['segments.vehicleId', 'segments.tripClass', 'segments.unit'],
    ...['attachments.kind', 'attachments.path', 'attachments.mime'],
    ...['signature.attachmentId', 'signature.content'],
  ],
  lock: ['seq'],
  backup: [
    'attachments.path',
    'settings.app_lock',
    'settings.pro_active',
    'settings.last_backup_at',
  ],
};

const MARKER = 'zqx';

function altered(value: unknown): unknown {
  if (typeof value === 'string')
    return /^\d{4}-\d\d-\d\d$/.test(value) ? '2026-01-01' : value + MARKER;
  if (typeof value === 'boolean') return !value;
  if (value === null || typeof value === 'number') return Number(value) + 60_000;
  if (Array.isArray(value)) return [...value, MARKER];
  return {
    [MARKER]: MARKER,
    ...Object.fromEntries(
      Object.entries(value as object).map(([name, inner]) => [name, altered(inner)]),
    ),
  };
}

/** The record once for each field, with that field alone changed. */
function variantsOf(record: JobRecord) {
  const ofRow = (row: object, prefix: string, put: (row: object) => object) =>
    Object.entries(row)
      .filter(([name]) => name !== 'id')
      .map(([name, value]) => ({
        name: prefix + name,
        isText: typeof value === 'string',
        changed: put({ ...row, [name]: altered(value) }) as JobRecord,
      }));
  const lists = Object.keys(BLANK_ROWS) as RowList[];
  return [
    ...ofRow(record, '', (header) => header).filter(
      ({ name }) => !(name in BLANK_ROWS) && name !== 'signature',
    ),
    ...ofRow(record.signature!, 'signature.', (signature) => ({ ...record, signature })),
    ...lists.flatMap((list) => {
      const [first, ...rest] = record[list];
      return ofRow(first, `${list}.`, (row) => ({ ...record, [list]: [row, ...rest] }));
    }),
  ];
}

let workspace: TestWorkspace;
let record: JobRecord;

beforeAll(async () => {
  workspace = await freshWorkspace();
  const [clientId, vehicleId] = [await addClient(workspace), await addVehicle(workspace)];
  const receipt = anAttachment({ kind: 'receipt' });
  const draft = aRecord({
    clientId,
    projectId: await addProject(workspace, clientId),
    times: [aTimeEntry('8:00', '12:00')],
    segments: [
      aSegment({ vehicleId, departure: workspace.clock.now(), arrival: workspace.clock.now() }),
    ],
    materials: [aMaterial()],
    expenses: [anExpense({ receiptId: receipt.id })],
    attachments: [anAttachment(), receipt],
  });
  record = await loadRecord(workspace, (await addFinal(workspace, signedBy('Kim', draft))).id);
  await addLock(workspace, vehicleId, '2026-03');
});

function expectMissed(missed: { name: string }[], leftOut: string[]) {
  const listed = ({ name }: { name: string }) =>
    leftOut.find((entry) => entry === name.replace(/\..*/, '.*')) ?? name;
  expect([...new Set(missed.map(listed))].sort()).toEqual([...leftOut].sort());
}

it('puts every field into the history', async () => {
  const directory = await loadDirectory(workspace);
  const missed = variantsOf(record).filter(
    ({ changed }) => changesBetween(record, changed, directory).length === 0,
  );
  expectMissed(missed, LEFT_OUT.corrections);
});

it('covers every field with the signature', () => {
  const missed = variantsOf(record).filter(
    ({ changed }) => signedContent(changed) === signedContent(record),
  );
  expectMissed(missed, LEFT_OUT.signature);
});

it('searches every text', () => {
  const missed = variantsOf(record).filter(
    ({ isText, changed }) => isText && !searchTextOf(changed).includes(MARKER),
  );
  expectMissed(missed, LEFT_OUT.search);
});

const storedColumns = () =>
  workspace.db.read((sql) =>
    sql.values<[string, string]>(raw`
      SELECT owner.name, field.name FROM sqlite_master AS owner, pragma_table_info(owner.name) AS field
      WHERE owner.type = 'table'`),
  );

it("refuses a change to any column of a locked month's segment", async () => {
  const missed = [];
  for (const [, name] of (await storedColumns()).filter(([table]) => table === 'trip_segments')) {
    const column = raw.identifier(name);
    const error = await workspace.db
      .write((sql) => sql.run(raw`UPDATE trip_segments SET ${column} = ${column}`))
      .catch((refused: unknown) => refused);
    if (!causeText(error).includes('the period is locked')) missed.push({ name });
  }
  expectMissed(missed, LEFT_OUT.lock);
});

it('backs up every column of every table', async () => {
  const tables = await workspace.db.read(describeTables);
  const missed = (await storedColumns())
    .filter(
      ([table, column]) =>
        !tables.some(({ name, columns }) => name === table && columns.includes(column)),
    )
    .map((column) => ({ name: column.join('.') }));
  expectMissed(missed, LEFT_OUT.backup);
});
