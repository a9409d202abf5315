/** Random sequences of every write that can reach a segment or a vehicle. */
import { monthOf, monthRange } from '@/domain/days';
import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { patchRow } from '@/domain/record/rows';
import { moveToDate } from '@/domain/record/time';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';

import { fc } from '../../../test/properties';
import {
  addDraft,
  addVehicle,
  aSegment,
  freshWorkspace,
  type TestWorkspace,
} from '../../../test/workspace';
import { BERLIN } from '../../../test/zones';
import { deleteEntry, saveVehicle, setArchived } from '../directory';
import {
  correctRecord,
  deleteRecord,
  finalizeRecord,
  saveDraft,
  voidRecord,
} from '../records/commands';
import { readRecords } from '../records/read';
import { repeatRecord } from '../records/repeat';
import { changeSettings } from '../settings';
import { explainGap, lockMonth } from './commands';
import { loadLogbook } from './read';
import { SIMPLE_MODE } from './strictMode';

const DATES = ['2026-02-27', '2026-02-28', '2026-03-01', '2026-03-10', '2026-04-01'];
const VEHICLES = ['van', 'car'];

const values = fc.record({
  date: fc.constantFrom(...DATES),
  vehicleId: fc.constantFrom('van', ...VEHICLES),
  odoStart: fc.nat(3).map((step) => step * 10),
  length: fc.constantFrom(0, 10, 25),
  target: fc.nat(5),
  isOn: fc.boolean(),
});
type Values = typeof values extends fc.Arbitrary<infer Value> ? Value : never;

const segmentOf = ({ vehicleId, odoStart, length }: Values) =>
  aSegment({ vehicleId, odoStart, odoEnd: odoStart + length });
const patchFirst = (record: JobRecord, patch: object) =>
  patchRow(record, 'segments', record.segments[0]?.id, patch);

const EDITS: Record<string, (record: JobRecord, values: Values) => JobRecord> = {
  date: (record, { date }) => moveToDate(record, date, BERLIN),
  vehicle: (record, { vehicleId, isOn }) =>
    patchFirst(record, { vehicleId: isOn ? vehicleId : null }),
  readings: (record, { odoStart, length }) =>
    patchFirst(record, { odoStart, odoEnd: odoStart + length }),
  purpose: (record, { target }) => patchFirst(record, { purpose: `Visit ${target}` }),
  add: (record, given) => ({ ...record, segments: [segmentOf(given), ...record.segments] }),
  replace: (record, given) => ({ ...record, segments: [segmentOf(given)] }),
  reorder: (record) => ({ ...record, segments: [...record.segments].reverse() }),
};

const addTrip = (workspace: TestWorkspace, given: Values) =>
  addDraft(workspace, {
    clientId: PRIVATE_CLIENT_ID,
    date: given.date,
    segments: [segmentOf(given)],
  });

async function withVehicles() {
  const workspace = await freshWorkspace({ proActive: true });
  for (const id of VEHICLES) await addVehicle(workspace, { id, mode: 'strict', startOdo: 0 });
  return workspace;
}

/** Gives every gap a reason and tries again, as a determined user would. */
async function insisting(workspace: TestWorkspace, write: () => ReturnType<typeof finalizeRecord>) {
  const { problems } = await write();
  for (const { gap } of problems)
    if (gap)
      await explainGap(workspace, {
        vehicleId: gap.after.segment.vehicleId!,
        gap,
        reason: 'Garage',
      });
  if (problems.length > 0) await write();
}

function writesOf(workspace: TestWorkspace, seen: JobRecord[], given: Values, edit: string) {
  const { vehicleId, date, isOn, target } = given;
  // The state in which the record was first seen, and so one that a stale editor may hold.
  const first = seen[target % seen.length];
  const stored = async () =>
    (await workspace.db.read((sql) => readRecords(sql, [first.id])))[0] ?? first;
  const edited = async () => EDITS[edit](await stored(), given);
  const finalize = ({ id }: JobRecord) => insisting(workspace, () => finalizeRecord(workspace, id));
  const vehicle = { kind: 'vehicle', id: vehicleId } as const;
  return {
    create: async () => seen.push(await addTrip(workspace, given)),
    createFinal: async () => {
      seen.push(await addTrip(workspace, given));
      await finalize(seen.at(-1)!);
    },
    edit: async () => saveDraft(workspace, await stored(), await edited()),
    staleEdit: () => saveDraft(workspace, first, EDITS[edit](first, given)),
    undoDelete: () => saveDraft(workspace, null, first),
    finalize: () => finalize(first),
    correct: async () => {
      const corrected = await edited();
      await insisting(workspace, () => correctRecord(workspace, corrected, 'Typo'));
    },
    void: () => voidRecord(workspace, first.id, 'Twice'),
    delete: () => deleteRecord(workspace, first.id),
    repeat: async () => {
      const { record } = await repeatRecord(workspace, first.id);
      await saveDraft(workspace, null, record);
      seen.push(record);
    },
    lock: () => lockMonth(workspace, { vehicleId, month: monthOf(date) }),
    saveVehicle: () =>
      saveVehicle(workspace, {
        id: vehicleId,
        name: `Vehicle ${target}`,
        plate: '',
        startOdo: given.odoStart,
        unit: target === 5 ? 'mi' : 'km',
        isDefault: isOn,
        strictMode: isOn ? { mode: 'strict', strictFrom: date, strictFromOdo: 0 } : SIMPLE_MODE,
      }),
    archive: () => setArchived(workspace, { ...vehicle, archived: isOn }),
    deleteVehicle: () => deleteEntry(workspace, vehicle),
    setPro: () => changeSettings(workspace, { proActive: isOn }),
  };
}

type Write = keyof ReturnType<typeof writesOf>;

const step = (...writes: Write[]) =>
  fc.tuple(fc.constantFrom(...writes), values, fc.constantFrom(...Object.keys(EDITS)));
const anyWrite = step(
  'create',
  'createFinal',
  'edit',
  'staleEdit',
  'undoDelete',
  'finalize',
  'correct',
  'correct',
  'correct',
  'void',
  'delete',
  'repeat',
  'lock',
  'saveVehicle',
  'archive',
  'deleteVehicle',
  'setPro',
);
const times = <Item>(item: fc.Arbitrary<Item>, count: number) =>
  fc.array(item, { minLength: count, maxLength: count });

it('never changes a locked month, and refuses before a trigger has to', async () => {
  let refusedByLock = 0;
  const steps = fc.tuple(
    times(step('createFinal'), 4),
    times(step('lock'), 2),
    times(anyWrite, 30),
  );
  const property = fc.asyncProperty(steps, async (phases) => {
    const workspace = await withVehicles();
    const seen: JobRecord[] = [];
    const frozen = new Map<string, unknown>();
    const contentOf = async (key: string) => {
      const [vehicleId, month] = key.split(' ');
      const { vehicle, lines, withdrawals, locks } = await loadLogbook(workspace, {
        vehicleId,
        ...monthRange(month),
      });
      // A gap is worked out afresh, from the month before too.
      return [
        vehicle.mode,
        vehicle.unit,
        lines.map(({ gap, ...line }) => line),
        withdrawals,
        locks,
      ];
    };

    for (const [write, given, edit] of phases.flat()) {
      const error = await writesOf(workspace, seen, given, edit)
        [write]()
        .then(
          () => null,
          (thrown) => thrown,
        );
      if (error && !(error instanceof Refusal))
        expect(error.cause?.message).toMatch(/constraint failed/);
      if (error?.code === 'periodLocked') refusedByLock += 1;
      const key = `${given.vehicleId} ${monthOf(given.date)}`;
      if (write === 'lock' && !error) frozen.set(key, await contentOf(key));
      for (const [locked, content] of frozen) expect(await contentOf(locked)).toEqual(content);
    }
  });
  await fc.assert(property, { numRuns: 12 });
  expect(refusedByLock).toBeGreaterThan(20);
}, 120_000);

it('has the same chain in any order of entry, read whole or by the month', async () => {
  const chainOf = async (workspace: TestWorkspace, range = {}) =>
    (await loadLogbook(workspace, { vehicleId: 'van', ...range })).lines.map(
      ({ date, segment, gap }) => [
        date,
        segment.odoStart,
        segment.odoEnd,
        gap?.expected,
        gap?.found,
      ],
    );
  const enter = async (trips: Values[]) => {
    const workspace = await withVehicles();
    for (const given of trips) {
      const { id } = await addTrip(workspace, given);
      if (given.isOn) await insisting(workspace, () => finalizeRecord(workspace, id));
    }
    return workspace;
  };
  const twoOrders = times(values, 7).chain((trips) =>
    fc.tuple(fc.constant(trips), fc.shuffledSubarray(trips, { minLength: trips.length })),
  );
  const property = fc.asyncProperty(twoOrders, async ([trips, shuffled]) => {
    const chain = await chainOf(await enter(trips));
    const workspace = await enter(shuffled);
    expect(await chainOf(workspace)).toEqual(chain);
    const months = [...new Set(DATES.map(monthOf))].map((month) =>
      chainOf(workspace, monthRange(month)),
    );
    expect((await Promise.all(months)).flat()).toEqual(chain);
  });
  await fc.assert(property, { numRuns: 8 });
}, 120_000);
