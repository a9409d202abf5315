import { sql as raw } from 'drizzle-orm';

import { monthRange } from '@/domain/days';
import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { gapSize } from '@/domain/logbook/chain';
import { addMissingSegment } from '@/domain/logbook/finalizing';
import { drivenDistance, unexplainedGaps } from '@/domain/logbook/logbook';
import { monthsSpanning } from '@/domain/logbook/months';
import { patchRow } from '@/domain/record/rows';
import type { JobRecord, Segment } from '@/domain/record/types';

import {
  addDraft,
  addFinal,
  addVehicle,
  aSegment,
  freshWorkspace,
  TODAY,
  type TestWorkspace,
} from '../../../test/workspace';
import { deleteEntry, saveVehicle, setArchived, type VehicleInput } from '../directory';
import {
  correctRecord,
  deleteRecord,
  finalizeRecord,
  saveDraft,
  voidRecord,
} from '../records/commands';
import { loadHistory } from '../records/history';
import { changeSettings } from '../settings';
import { explainGap, lockMonth } from './commands';
import { loadDrivenMonths, loadLogbook } from './read';
import { SIMPLE_MODE, type StrictMode } from './strictMode';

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

  it('finds a gap of 90 between 45,210 and 45,300, which the prefilled segment closes', async () => {
    const record = await draft(45_300, 45_320);
    const [{ gap }] = await blockers(record);
    expect([gap!.expected, gap!.found, gapSize(gap!)]).toEqual([45_210, 45_300, 90]);
    const added = patchRow(addMissingSegment(record, 'new', gap!), 'segments', 'new', {
      tripClass: 'private',
    });
    await saveDraft(workspace, record, added);
    expect(await blockers(record)).toEqual([]);
  });

  it('makes 75 km without a gap of 11 March entered before 10 March', async () => {
    await save({ startOdo: 2_000 });
    const drafts = [
      await draft(2_040, 2_075, '2026-03-11'),
      await draft(2_000, 2_040, '2026-03-10'),
    ];
    for (const record of drafts) expect(await blockers(record)).toEqual([]);
    expect([drivenDistance(await logbook()).milli, await redGaps()]).toEqual([75_000, []]);
  });

  it('is blocked by running into the next segment, but not by stopping short of it', async () => {
    await draft(45_300, 45_320, '2026-05-02');
    expect(await blockers(await draft(45_210, 45_250))).toEqual([]);
    expect(await blockers(await draft(45_250, 45_301))).toMatchObject([
      { field: 'odoEnd', gap: { expected: 45_301, found: 45_300 } },
    ]);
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

  it('is blocked by a break of its own making, and not by one that was there', async () => {
    const [first, second] = [await final(45_210, 45_230), await final(45_230, 45_260)];
    expect((await correct(first, { odoEnd: 45_235 })).problems).toMatchObject([
      { code: 'chainBroken' },
    ]);
    await voidRecord(workspace, first.id, 'Twice');
    expect((await correct(second, { purpose: 'Survey' })).problems).toEqual([]);
    expect([drivenDistance(await logbook()).milli, await redGaps()]).toEqual([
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
      'REPLACE INTO records SELECT * FROM records',
      'UPDATE records SET voided_at = 1',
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
