import { shiftDay } from '@/domain/days';
import { clockSpan, type RecordFilter, type RecordSummary } from '@/domain/listing';
import type { TripClass } from '@/domain/record/types';

import {
  addClient,
  addDraft,
  addFinal,
  addProject,
  addVehicle,
  aMaterial,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  freshWorkspace,
  signedBy,
  type TestWorkspace,
  TODAY,
} from '../../../test/workspace';
import { saveClient } from '../directory';
import { correctRecord, voidRecord } from './commands';
import { commitRecord } from './guard';
import {
  countDrafts,
  type ListQuery,
  listRecords,
  markDays,
  tallyMatches,
  tallyRecords,
} from './lists';
import { sumOtherDriving } from './otherDriving';
import { sumSpending } from './spending';

let workspace: TestWorkspace;

async function pagesOf(query: ListQuery) {
  const pages: RecordSummary[][] = [];
  let before: string | null = null;
  do {
    const page = await listRecords(workspace, query, before);
    pages.push(page.records);
    before = page.before;
  } while (before);
  return pages;
}

const idsOf = async (query: ListQuery) => (await pagesOf(query)).flat().map(({ id }) => id);

describe('a few records', () => {
  beforeAll(async () => {
    workspace = await freshWorkspace();
    await saveClient(workspace, { id: 'müller', name: 'Müller', address: '', contactNote: '' });
    const projectId = await addProject(workspace, 'müller', 'Große Halle', 'P-77');
    const other = await addClient(workspace, 'Other');
    const segments = [
      aSegment({ to: 'Łódź', vehicleId: await addVehicle(workspace, { id: 'van' }) }),
    ];
    await addFinal(workspace, { id: 'trip', date: '2026-02-28', clientId: 'müller', segments });
    const work = aRecord({
      id: 'work',
      clientId: 'müller',
      projectId,
      workText: 'Replaced 50% of the pipes',
      times: [aTimeEntry('08:00', '12:30', { breakMin: 30 })],
    });
    const final = await addFinal(workspace, signedBy('Signer', work));
    await correctRecord(workspace, { ...final, orderRef: 'A_1' }, 'Came later');
    const materials = [aMaterial({ name: "O'Ring" }), aMaterial({ name: 'NYM 3x1,5 Steuerbüro' })];
    await addDraft(workspace, {
      id: 'draft',
      clientId: other,
      materials,
      segments: [aSegment({ unit: 'mi' })],
    });
  });

  it('are listed newest first, with their figures and states', async () => {
    expect((await pagesOf({ filter: {} }))[0]).toMatchObject([
      { id: 'draft', status: 'draft', distance: { km: 0, mi: 12_000 }, isCorrected: false },
      { id: 'work', minutes: 240, signState: 'changed', isCorrected: true, isVoided: false },
      { id: 'trip', headline: 'Workshop → Łódź', signState: 'unsigned' },
    ]);
  });

  it.each<[RecordFilter, string[]]>([
    [{ clientId: 'müller' }, ['work', 'trip']],
    [{ type: 'trip' }, ['draft', 'trip']],
    [{ status: 'draft' }, ['draft']],
    [{ status: 'final', type: 'trip' }, ['trip']],
    [{ vehicleId: 'van' }, ['trip']],
    [{ from: TODAY }, ['draft', 'work']],
    [{ from: '2026-02-28', to: '2026-02-28' }, ['trip']],
    [{ clientId: 'müller', type: 'work', to: TODAY }, ['work']],
    [{ clientId: 'müller', status: 'draft' }, []],
  ])('filtered by %j are %j, in the list and the tally', async (filter, ids) => {
    expect(await idsOf({ filter })).toEqual(ids);
    expect((await tallyRecords(workspace, filter)).count).toBe(ids.length);
    if (!filter.status)
      expect(await countDrafts(workspace, { filter })).toBe(ids.includes('draft') ? 1 : 0);
  });

  it.each([
    ['muller', ['work', 'trip']],
    ['Mueller', ['work', 'trip']],
    ['steuerbuero', ['draft']],
    ['oring', ['draft']],
    ['p77', ['work']],
    ['van', ['trip']],
    ['3x1.5', ['draft']],
    ['3x1,5', ['draft']],
    ['LODZ müller', ['trip']],
    ['grosse', ['work']],
    ['p-77', ['work']],
    ['pipes', ['work']],
    ['o’ring', ['draft']],
    ['%', ['work']],
    ['_', ['work']],
    ['p_pes', []],
    ["' OR 1=1 --", []],
    ['  ', ['draft', 'work', 'trip']],
  ])('searched for %j are %j', async (search, ids) => {
    const query = { filter: {}, search };
    expect(await idsOf(query)).toEqual(ids);
    expect((await tallyMatches(workspace, query)).count).toBe(ids.length);
    expect(await countDrafts(workspace, query)).toBe(ids.includes('draft') ? 1 : 0);
  });

  it('take a pasted page of text as a search', async () => {
    expect(await idsOf({ filter: {}, search: 'no such words '.repeat(2_000) })).toEqual([]);
  });

  it('mark their days, as a draft while one is open', async () => {
    expect(await markDays(workspace, {})).toEqual({ '2026-02-28': 'final', [TODAY]: 'draft' });
  });
});

it('spans a record from its first start to its last end', async () => {
  workspace = await freshWorkspace();
  const [late, early] = [aTimeEntry('13:00', '15:00'), aTimeEntry('08:00', '09:00')];
  const open = { ...aTimeEntry('06:00', '07:00'), end: null };
  await addDraft(workspace, { times: [late, early, open] });
  await addDraft(workspace, { date: '2026-01-01', workText: 'No time yet' });
  expect((await pagesOf({ filter: {} }))[0].map(clockSpan)).toEqual([
    { start: open.start, end: late.end },
    { start: null, end: null },
  ]);
});

it("sums a client's spending by currency, rounded by line and without voided records", async () => {
  workspace = await freshWorkspace();
  const clientId = await addClient(workspace);
  const half = () => aMaterial({ quantity: 500, unitPrice: 101 });
  await addDraft(workspace, { clientId, materials: [half(), half()], expenses: [anExpense()] });
  await addDraft(workspace, { clientId, currency: 'CHF', expenses: [anExpense({ amount: 70 })] });
  await addDraft(workspace, { expenses: [anExpense()] });
  const twice = await addFinal(workspace, {
    clientId,
    segments: [aSegment()],
    expenses: [anExpense()],
  });
  await voidRecord(workspace, twice.id, 'Twice');
  expect(new Set(await sumSpending(workspace, { clientId }))).toEqual(
    new Set([
      { currency: 'EUR', materials: 102, expenses: 500 },
      { currency: 'CHF', materials: 0, expenses: 70 },
    ]),
  );
});

describe('a long history', () => {
  // Today alone holds more than a page, and the rest more than a search reads at a time.
  const all = Array.from({ length: 2_300 }, (_, index) =>
    aRecord({
      date: shiftDay(TODAY, index < 45 ? 0 : -Math.ceil(index / 7)),
      createdAt: -index,
      workText: index % 1_100 === 3 ? 'rare' : 'usual',
    }),
  );
  const idsWhere = (keep: (record: (typeof all)[number]) => boolean) =>
    all.filter(keep).map(({ id }) => id);

  beforeAll(async () => {
    workspace = await freshWorkspace();
    await workspace.db.write(async (sql) => {
      for (const after of all) await commitRecord(sql, { intent: 'draft', before: null, after }, 0);
    });
  });

  it('comes in pages of whole days, with every record once', async () => {
    const pages = await pagesOf({ filter: {} });
    expect(pages.flat().map(({ id }) => id)).toEqual(idsWhere(() => true));
    expect(pages[0]).toHaveLength(45);
    const days = pages.flatMap((page) => [...new Set(page.map(({ date }) => date))]);
    expect(new Set(days).size).toBe(days.length);
  });

  it.each(['', 'rare', 'usual'])(
    'keeps to a date range on every page of the search %j',
    async (search) => {
      const filter = { from: shiftDay(TODAY, -320), to: shiftDay(TODAY, -10) };
      expect(await idsOf({ filter, search })).toEqual(
        idsWhere(
          ({ date, workText }) =>
            date >= filter.from && date <= filter.to && workText.includes(search),
        ),
      );
    },
  );

  it('is searched to its end, unless the search is abandoned', async () => {
    expect(await idsOf({ filter: {}, search: 'rare' })).toEqual(
      idsWhere(({ workText }) => workText === 'rare'),
    );
    expect((await tallyMatches(workspace, { filter: {}, search: 'usual' })).count).toBe(2_297);
    const absent = { filter: {}, search: 'absent' };
    expect(await listRecords(workspace, absent)).toEqual({ records: [], before: null });
    expect((await listRecords(workspace, absent, null, () => true)).before).not.toBeNull();
  });
});

it('tells commute and private driving from business', async () => {
  workspace = await freshWorkspace();
  const clientId = await addClient(workspace);
  const drive = (tripClass: TripClass, distance: number) => aSegment({ tripClass, distance });
  await addFinal(workspace, {
    clientId,
    segments: [drive('business', 8_000), drive('commute', 4_000)],
  });
  await addDraft(workspace, {
    clientId,
    segments: [drive('private', 1_500), drive('private', 500)],
  });
  const voided = await addFinal(workspace, { clientId, segments: [drive('commute', 9_000)] });
  await voidRecord(workspace, voided.id, 'Entered twice');
  await addDraft(workspace, { segments: [drive('business', 7_000)] });

  expect(await sumOtherDriving(workspace, { clientId })).toEqual({ km: 6_000, mi: 0 });
  for (const [search, count] of [
    ['Commute', 2],
    ['arbeitsweg', 2],
    ['private', 1],
    ['arbeit', 0],
  ] as const)
    expect(await idsOf({ filter: {}, search })).toHaveLength(count);
  const [rows] = await pagesOf({ filter: {} });
  expect(rows!.map(({ legs }) => legs.map(({ tripClass }) => tripClass).join())).toEqual([
    'business',
    'commute',
    'private,private',
    'business,commute',
  ]);
});
