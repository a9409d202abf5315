import { sql as raw } from 'drizzle-orm';

import { monthRange, yearRange } from '@/domain/days';
import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { gapSize } from '@/domain/logbook/chain';
import { figuresOf } from '@/domain/logbook/figures';
import { asMissingDrive, unfinishedIn } from '@/domain/logbook/finalizing';
import { unexplainedGaps } from '@/domain/logbook/logbook';
import { monthsSpanning } from '@/domain/logbook/months';
import { startReading } from '@/domain/record/readings';
import { patchRow } from '@/domain/record/rows';
import type { JobRecord, Segment } from '@/domain/record/types';
import { departureOf } from '@/domain/suggestions/departure';

import { aRecord } from '../../../test/builders';
import {
  addClient,
  addDraft,
  addFinal,
  addLock,
  addVehicle,
  aSegment,
  freshWorkspace,
  type TestWorkspace,
  TODAY,
} from '../../../test/workspace';
import { deleteEntry, saveVehicle, setArchived, type VehicleInput } from '../directory';
import { readRoad } from '../memory/road';
import {
  correctRecord,
  deleteRecord,
  finalizeRecord,
  saveDraft,
  voidRecord,
} from '../records/commands';
import { loadHistory } from '../records/history';
import { loadRecord } from '../records/read';
import { changeSettings } from '../settings';
import { loadOverlaps } from './breaks';
import { explainGap, noteReading, removeReading } from './commands';
import { lockMonth } from './locking';
import { loadDrivenMonths, loadFigures, loadLogbook } from './read';
import { loadIsLogbookFixed, SIMPLE_MODE, type StrictMode } from './strictMode';

let workspace: TestWorkspace;
let vehicleId: string;

const STRICT: StrictMode = { ...SIMPLE_MODE, mode: 'strict' };

const trip = (odoStart: number | null, odoEnd: number | null, date = TODAY) => ({
  clientId: PRIVATE_CLIENT_ID,
  date,
  segments: [aSegment({ vehicleId, odoStart, odoEnd, distance: 12_000 })],
});
const final = (...readings: Parameters<typeof trip>) => addFinal(workspace, trip(...readings));
const draft = (...readings: Parameters<typeof trip>) => addDraft(workspace, trip(...readings));
const blockers = async ({ id }: JobRecord) => (await finalizeRecord(workspace, id)).problems;
const logbook = (month?: string) =>
  loadLogbook(workspace, { vehicleId, ...(month && monthRange(month)) });
const redGaps = async (month?: string) =>
  unexplainedGaps(await logbook(month)).map(({ expected, found }) => [expected, found]);
const explain = (expected: number, found: number, reason = 'Garage') =>
  explainGap(workspace, { vehicleId, gap: { expected, found }, reason });
const correct = (record: JobRecord, values: Partial<Segment>) =>
  correctRecord(workspace, patchRow(record, 'segments', record.segments[0].id, values), 'Misread');
const lock = (month = '2026-03') => lockMonth(workspace, { vehicleId, month });
const save = (values: Partial<VehicleInput>) =>
  saveVehicle(workspace, {
    id: vehicleId,
    name: 'Van',
    plate: '',
    startOdo: 45_210,
    unit: 'km',
    isDefault: false,
    ...values,
  });

beforeEach(async () => {
  workspace = await freshWorkspace({ proActive: true });
  vehicleId = await addVehicle(workspace, { mode: 'strict', startOdo: 45_210 });
});

describe('Finalize', () => {
  it('needs both readings', async () => {
    expect(await blockers(await draft(null, null))).toMatchObject([
      { code: 'readingMissing', field: 'odoStart' },
      { code: 'readingMissing', field: 'odoEnd' },
    ]);
  });

  it('finds a gap of 90 between 45,210 and 45,300, which a record of its own closes', async () => {
    const record = await draft(45_300, 45_320);
    const [{ gap }] = await blockers(record);
    expect([gap!.expected, gap!.found, gapSize(gap!)]).toEqual([45_210, 45_300, 90]);
    const missing = await addDraft(
      workspace,
      asMissingDrive(aRecord({ type: 'trip' }), 'new', gap!),
    );
    expect(missing).toMatchObject({
      clientId: PRIVATE_CLIENT_ID,
      segments: [{ odoStart: 45_210, odoEnd: 45_300 }],
    });
    expect(await blockers(missing)).toMatchObject([{ code: 'classMissing' }]);
    await saveDraft(
      workspace,
      missing,
      patchRow(missing, 'segments', 'new', { tripClass: 'private' }),
    );
    expect(await blockers(missing)).toEqual([]);
    expect(await blockers(record)).toEqual([]);
  });

  it('makes 75 km without a gap of 11 March entered before 10 March', async () => {
    await save({ startOdo: 2_000 });
    const drafts = [
      await draft(2_040, 2_075, '2026-03-11'),
      await draft(2_000, 2_040, '2026-03-10'),
    ];
    for (const record of drafts) expect(await blockers(record)).toEqual([]);
    expect([figuresOf((await logbook()).lines).business.km, await redGaps()]).toEqual([75_000, []]);
  });

  it('is blocked by running into the next segment, but not by stopping short of it', async () => {
    await draft(45_300, 45_320, '2026-05-02');
    expect(await blockers(await draft(45_210, 45_250))).toEqual([]);
    expect(await blockers(await draft(45_250, 45_301))).toMatchObject([
      { field: 'odoEnd', gap: { expected: 45_301, found: 45_300 } },
    ]);
  });

  it('points to the draft without an end reading that lies in a gap', async () => {
    await final(45_210, 45_230, '2026-02-02');
    const open = await draft(45_230, null, '2026-02-27');
    const [{ gap }] = await blockers(await draft(45_260, 45_280));
    expect(unfinishedIn(gap!)?.recordId).toBe(open.id);
  });

  it('names the 100 km that a simple vehicle would count twice', async () => {
    await save({ strictMode: SIMPLE_MODE });
    await final(45_210, 45_400, '2026-03-02');
    const record = await draft(45_300, 45_500);
    expect(await loadOverlaps(workspace, record)).toMatchObject([
      { expected: 45_400, found: 45_300 },
    ]);
    expect(await blockers(record)).toEqual([]);
  });

  it('passes over drafts whose readings are unfinished', async () => {
    await draft(45_210, null, '2026-03-08');
    await draft(45_210, 452, '2026-03-09');
    expect(await blockers(await draft(45_210, 45_230))).toEqual([]);
  });
});

describe('a reason', () => {
  it('is a correction that holds for its exact two readings', async () => {
    const first = await final(45_210, 45_230, '2026-02-27');
    await expect(explain(45_230, 45_300, ' ')).rejects.toThrow('reasonNeeded');
    await explain(45_230, 45_300);
    await final(45_300, 45_320);
    expect((await logbook('2026-03')).lines).toMatchObject([
      { gap: { explanation: { kind: 'gap', reason: 'Garage' } } },
    ]);
    expect(await loadHistory(workspace, first.id)).toEqual([]);
    await correct(first, { odoEnd: 45_228 });
    expect(await redGaps('2026-03')).toEqual([[45_228, 45_300]]);
  });
});

describe('a correction', () => {
  it('to end at 45,228 keeps 20 km, 18 km and the reason', async () => {
    await correct(await final(45_210, 45_230), { odoEnd: 45_228 });
    expect((await logbook()).lines[0].corrections).toMatchObject([
      { field: 'odoEnd' },
      {
        oldValue: [{ distance: { milli: 20_000 } }],
        newValue: [{ distance: { milli: 18_000 } }],
        reason: 'Misread',
      },
    ]);
  });

  it.each([
    [0, { odoEnd: 45_235 }],
    [1, { odoStart: 45_235 }],
  ])('raises a shared reading in both records, from record %d', async (index, patch) => {
    const both = [await final(45_210, 45_230, '2026-02-27'), await final(45_230, 45_260)];
    expect((await correct(both[index], patch)).problems).toEqual([]);
    expect((await logbook()).lines).toMatchObject([
      {
        gap: null,
        segment: { odoEnd: 45_235 },
        corrections: [{ field: 'odoEnd', reason: 'Misread' }, {}],
      },
      {
        gap: null,
        segment: { odoStart: 45_235 },
        corrections: [{ field: 'odoStart', reason: 'Misread' }, {}],
      },
    ]);
  });

  it('moves no reading that it shares with a locked month', async () => {
    await final(45_210, 45_230, '2026-02-27');
    const next = await final(45_230, 45_260);
    await lock('2026-02');
    await expect(correct(next, { odoStart: 45_235 })).rejects.toThrow('periodLocked');
    expect(await loadRecord(workspace, next.id)).toEqual(next);
  });

  it('is blocked by a break of its own making, and not by one that was there', async () => {
    const [first, second] = [await final(45_210, 45_230), await final(45_230, 45_260)];
    expect((await correct(first, { odoEnd: 45_265 })).problems).toMatchObject([
      { code: 'chainBroken' },
    ]);
    await voidRecord(workspace, first.id, 'Twice');
    expect((await correct(second, { purpose: 'Survey' })).problems).toEqual([]);
    expect([figuresOf((await logbook()).lines).business.km, await redGaps()]).toEqual([
      30_000,
      [[45_210, 45_230]],
    ]);
  });

  it.each<[string, (record: JobRecord) => JobRecord]>([
    ['removed', (record) => ({ ...record, segments: [aSegment()] })],
    [
      'given no vehicle',
      (record) => ({ ...record, segments: [{ ...record.segments[0], vehicleId: null }] }),
    ],
    ['dated before the logbook', (record) => ({ ...record, date: '2026-02-01' })],
  ])('leaves a lasting trace of a segment that is %s', async (_, change) => {
    await save({ strictMode: { ...STRICT, strictFrom: '2026-03-01', strictFromOdo: 45_210 } });
    const record = await final(45_210, 45_230);
    await correctRecord(workspace, change(record), 'Wrong van');
    await expect(deleteRecord(workspace, record.id)).rejects.toThrow('mustVoid');
    await expect(save({ strictMode: SIMPLE_MODE })).rejects.toThrow('logbookFixed');
    await expect(deleteEntry(workspace, { kind: 'vehicle', id: vehicleId })).rejects.toThrow(
      'inUse',
    );
    expect(await logbook('2026-03')).toMatchObject({
      lines: [],
      withdrawals: [{ subject: 'Workshop → Site', reason: 'Wrong van' }],
    });
    expect((await logbook('2026-04')).withdrawals).toEqual([]);
  });
});

describe('locking', () => {
  it('waits for the drafts of that vehicle and month alone', async () => {
    const open = await draft(45_210, 45_230);
    await draft(45_230, 45_240, '2026-04-01');
    await addDraft(workspace, { segments: [aSegment()] });
    await expect(lock()).rejects.toMatchObject({ code: 'openDrafts', params: { count: 1 } });
    await finalizeRecord(workspace, open.id);
    await lock();
    await expect(lock()).rejects.toThrow('periodLocked');
    expect((await logbook()).locks).toMatchObject([{ month: '2026-03' }]);
  });

  it('takes the earlier strict months along, once their drafts are final too', async () => {
    const early = await draft(45_210, 45_230, '2026-01-30');
    await final(45_230, 45_240);
    await expect(lock()).rejects.toThrow('openDrafts');
    const { record } = await finalizeRecord(workspace, early.id);
    await lock();
    expect((await logbook()).locks.map(({ month }) => month)).toEqual([
      '2026-01',
      '2026-02',
      '2026-03',
    ]);
    await expect(correct(record, { odoEnd: 45_228 })).rejects.toThrow('periodLocked');
    await expect(voidRecord(workspace, record.id, 'Twice')).rejects.toThrow('periodLocked');
    await expect(
      correctRecord(workspace, { ...record, clientId: await addClient(workspace) }, 'Other'),
    ).rejects.toThrow('periodLocked');
    await expect(draft(45_210, 45_215, '2025-12-01')).rejects.toThrow('periodLocked');
  });

  it('keeps the first reading of a month that version 1 locked alone', async () => {
    const before = await final(45_210, 45_230, '2026-02-27');
    await final(45_230, 45_240);
    await addLock(workspace, vehicleId, '2026-03');
    await expect(correct(before, { odoEnd: 45_228 })).rejects.toThrow('periodLocked');
    await expect(voidRecord(workspace, before.id, 'Twice')).rejects.toThrow('periodLocked');
    expect((await correct(before, { purpose: 'Survey' })).record.segments[0].purpose).toBe(
      'Survey',
    );
  });

  it('keeps even a vehicle without trips', async () => {
    await lock();
    await expect(deleteEntry(workspace, { kind: 'vehicle', id: vehicleId })).rejects.toThrow(
      'hasLocks',
    );
    await expect(save({ strictMode: SIMPLE_MODE })).rejects.toThrow('logbookFixed');
  });

  it('is backed up by the database itself', async () => {
    const [{ id }] = (await final(45_210, 45_230)).segments;
    await final(45_230, 45_240, '2026-04-01');
    await noteReading(workspace, { vehicleId, readOn: TODAY, reading: 45_230 });
    await lock();
    const copy = (newId: string, date: string) =>
      `INTO trip_segments (id, record_id, seq, vehicle_id, date, trip_class, unit)
       SELECT '${newId}', record_id, 1, vehicle_id, '${date}', 'private', unit FROM trip_segments LIMIT 1`;
    const run = (statement: string) =>
      workspace.db.write((sql) => sql.all<string[]>(raw.raw(statement)));
    const columns = await run(
      "SELECT name FROM pragma_table_info('trip_segments') WHERE name <> 'seq'",
    );
    for (const statement of [
      ...columns.map(([name]) => `UPDATE trip_segments SET "${name}" = 1 WHERE id = '${id}'`),
      `UPDATE trip_segments SET date = '2026-03-31' WHERE id <> '${id}'`,
      `INSERT ${copy('new', '2026-03-01')}`,
      `REPLACE ${copy(id, '2026-05-01')}`,
      'DELETE FROM trip_segments',
      'DELETE FROM records',
      'DELETE FROM noted_readings',
      'UPDATE noted_readings SET reading = 1',
      'REPLACE INTO noted_readings SELECT * FROM noted_readings',
      'REPLACE INTO records SELECT * FROM records',
      'UPDATE records SET voided_at = 1',
      'UPDATE records SET client_id = NULL',
      "UPDATE records SET date = '2026-04-01'",
      "UPDATE vehicles SET mode = 'simple'",
      "UPDATE period_locks SET month = '2020-01'",
      'REPLACE INTO period_locks SELECT * FROM period_locks',
      'DELETE FROM period_locks',
    ]) {
      const refusal = await run(statement).then(
        () => 'none',
        (error) => error.cause.message,
      );
      expect([statement, refusal]).toEqual([
        statement,
        expect.stringMatching(/is locked|is permanent/),
      ]);
    }
  });
});

describe('strict mode', () => {
  it('begins at a stated date and reading, after the last trip without readings', async () => {
    await save({ strictMode: SIMPLE_MODE });
    await final(null, null, '2026-02-27');
    await expect(lock()).rejects.toThrow('notStrict');
    const from = (strictFrom: string, strictFromOdo: number | null) =>
      save({ strictMode: { ...STRICT, strictFrom, strictFromOdo } });
    await expect(from('2026-02-27', 50_000)).rejects.toThrow('strictTooEarly');
    await expect(from('2026-03-01', null)).rejects.toThrow('readingNeeded');
    await from('2026-03-01', 50_000);
    await expect(lock('2026-02')).rejects.toThrow('notStrict');
    await final(1, 2, '2026-02-28');
    expect(await blockers(await draft(50_010, 50_020))).toMatchObject([
      { gap: { expected: 50_000 } },
    ]);
  });

  it.each([TODAY, '2026-03-01'])(
    'begins after the drive that was made earlier on %s',
    async (day) => {
      await save({ strictMode: SIMPLE_MODE });
      await final(45_210, 45_250, day);
      await save({ strictMode: { ...STRICT, strictFrom: day, strictFromOdo: 45_250 } });
      expect(await loadIsLogbookFixed(workspace, vehicleId)).toBe(false);
      const slip = await draft(45_240, 45_260, day);
      expect(await blockers(slip)).not.toEqual([]);
      await deleteRecord(workspace, slip.id);
      await final(45_250, 45_260, day);
      expect((await logbook()).lines.map(({ gap }) => gap)).toEqual([null, null, null]);
    },
  );

  it('and its first reading stay once a segment is final, while names and archiving are free', async () => {
    await final(45_210, 45_230);
    await expect(save({ strictMode: SIMPLE_MODE })).rejects.toThrow('logbookFixed');
    await expect(save({ startOdo: 45_000 })).rejects.toThrow('logbookFixed');
    await save({ name: 'Old van', strictMode: STRICT });
    await setArchived(workspace, { kind: 'vehicle', id: vehicleId, archived: true });
    expect((await logbook()).vehicle).toMatchObject({
      name: 'Old van',
      mode: 'strict',
      archived: true,
    });
  });

  it('keeps its checks and locks without Pro, which only new ones need', async () => {
    const locked = await final(45_210, 45_230, '2026-02-27');
    await lock('2026-02');
    await changeSettings(workspace, { proActive: false });
    await final(45_230, 45_240);
    expect(await blockers(await draft(45_250, 45_260))).toHaveLength(1);
    await expect(correct(locked, { purpose: 'Other' })).rejects.toThrow('periodLocked');
    await expect(lock()).rejects.toThrow('proNeeded');
    await expect(save({ id: 'new', startOdo: null, strictMode: STRICT })).rejects.toThrow(
      'proNeeded',
    );
  });
});

it('lists the months driven, and spans those between them', async () => {
  for (const date of ['2025-12-01', '2025-12-31', '2026-02-01']) await draft(null, null, date);
  const driven = await loadDrivenMonths(workspace, vehicleId);
  expect(driven).toEqual(['2026-02', '2025-12']);
  expect(monthsSpanning(driven)).toEqual(['2026-02', '2026-01', '2025-12']);
});

it('finds the latest month up to this one among earlier and later drives', async () => {
  for (const date of ['2024-05-01', '2025-12-01', '2026-01-31', '2026-04-01', '2026-06-01'])
    await draft(null, null, date);
  expect(await loadDrivenMonths(workspace, vehicleId)).toEqual(['2026-06', '2026-01', '2024-05']);
});

describe('a noted reading', () => {
  const note = (readOn: string, reading: number) =>
    noteReading(workspace, { vehicleId, readOn, reading });
  const suggestedOn = async (date: string) => {
    const road = await workspace.db.read((sql) => readRoad(sql, aRecord({ date })));
    return startReading(
      [],
      vehicleId,
      departureOf({ vehicleId, odoEnd: null, departure: null }, road).last,
    );
  };

  it('is part of a strict chain, and of its lock', async () => {
    await final(45_210, 45_230, '2026-02-27');
    await expect(note('2026-02-28', 45_220)).rejects.toThrow('readingMisfits');
    await expect(note('2026-03-11', 45_250)).rejects.toThrow('notYetRead');
    await note('2026-02-28', 45_250);
    expect(await redGaps()).toEqual([[45_230, 45_250]]);
    expect(await blockers(await draft(45_230, 45_260))).toMatchObject([
      { gap: { expected: 45_250 } },
    ]);
    await lock('2026-02');
    const { id } = (await logbook('2026-02')).lines[1].segment;
    await expect(removeReading(workspace, id)).rejects.toThrow('periodLocked');
    await expect(note('2026-02-28', 45_250)).rejects.toThrow('periodLocked');
  });

  it('is the next suggested start, until the vehicle is driven without readings', async () => {
    await save({ strictMode: SIMPLE_MODE });
    await final(null, null, '2026-03-02');
    await note('2026-03-02', 45_400);
    expect([await suggestedOn('2026-03-02'), await suggestedOn(TODAY)]).toEqual([45_400, 45_400]);
    await final(null, null, '2026-03-05');
    expect(await suggestedOn(TODAY)).toBeNull();
  });

  it('on 1 January closes one year and opens the next', async () => {
    await save({ strictMode: SIMPLE_MODE });
    await note('2026-01-01', 46_000);
    await note('2026-02-28', 46_100);
    for (const date of ['2026-01-01', '2026-02-28']) await final(null, null, date);
    const year = (day: string) => loadFigures(workspace, { vehicleId, ...yearRange(day) });
    expect((await year('2025')).odometer).toMatchObject({ first: 45_210, last: 46_000 });
    expect(await year('2026')).toMatchObject({
      odometer: { first: 46_000, last: 46_100 },
      notRecorded: { km: 76_000 },
      share: 240_000,
    });
  });
});
