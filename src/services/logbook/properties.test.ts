/** Random sequences of every write that can reach a segment or a vehicle. */
import { MILLI } from '@/domain/arithmetic';
import { monthOf, monthRange, shiftDay, yearRange } from '@/domain/days';
import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { addFigures, PARTS } from '@/domain/logbook/figures';
import { unexplainedGaps } from '@/domain/logbook/logbook';
import { monthsSpanning } from '@/domain/logbook/months';
import { patchRow } from '@/domain/record/rows';
import { moveToDate } from '@/domain/record/time';
import { type JobRecord, TRIP_CLASSES } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';

import { signedBy } from '../../../test/builders';
import { exportCsv, exportPdf } from '../../../test/exporting';
import { fc } from '../../../test/properties';
import { touring } from '../../../test/touring';
import {
  addDraft,
  addFinal,
  addVehicle,
  aSegment,
  freshWorkspace,
  testClock,
  type TestWorkspace,
} from '../../../test/workspace';
import { BERLIN } from '../../../test/zones';
import { deleteEntry, saveClient, saveVehicle, setArchived } from '../directory';
import { markBilled } from '../exports/billing';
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
import { undoStep } from '../tour/steps';
import { explainGap, noteReading, removeReading } from './commands';
import { lockMonth } from './locking';
import { loadFigures, loadLogbook, readVehicle } from './read';
import { SIMPLE_MODE } from './strictMode';

const DATES = ['2026-01-15', '2026-02-27', '2026-02-28', '2026-03-01', '2026-03-10', '2026-04-01'];
const VEHICLES = ['van', 'car'];
const CLIENTS = ['abel', 'baum'];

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
  client: (record, { isOn }) => ({ ...record, clientId: CLIENTS[Number(isOn)] }),
  private: (record, { isOn }) =>
    patchFirst(record, { tripClass: 'private', ...(isOn && { vehicleId: null }) }),
  reference: (record, { target }) => ({ ...record, orderRef: `O-${target}` }),
  purpose: (record, { target }) => patchFirst(record, { purpose: `Visit ${target}` }),
  add: (record, given) => ({ ...record, segments: [segmentOf(given), ...record.segments] }),
  replace: (record, given) => ({ ...record, segments: [segmentOf(given)] }),
  reorder: (record) => ({ ...record, segments: [...record.segments].reverse() }),
};

const addTrip = (workspace: TestWorkspace, given: Values) =>
  addDraft(workspace, {
    clientId: CLIENTS[given.target] ?? PRIVATE_CLIENT_ID,
    date: given.date,
    segments: [segmentOf(given)],
  });

async function withVehicles() {
  const workspace = await freshWorkspace({ proActive: true }, testClock('2026-04-01 09:00'));
  await addVehicle(workspace, { id: 'van', mode: 'strict', startOdo: 0 });
  await addVehicle(workspace, {
    id: 'car',
    mode: 'strict',
    strictFrom: '2026-02-28',
    strictFromOdo: 10,
  });
  for (const id of CLIENTS)
    await saveClient(workspace, { id, name: id, address: '', contactNote: '' });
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
    newPlate: async () => {
      const old = await workspace.db.read((sql) => readVehicle(sql, vehicleId));
      await saveVehicle(workspace, {
        ...old,
        name: `Name ${target}`,
        plate: `B-${target}`,
        isDefault: true,
      });
    },
    renameClient: () =>
      saveClient(workspace, {
        id: CLIENTS[Number(isOn)],
        name: `Client ${target}`,
        address: '',
        contactNote: '',
      }),
    setUnit: () => changeSettings(workspace, { unit: isOn ? 'mi' : 'km' }),
    note: () =>
      noteReading(workspace, { vehicleId, readOn: date, reading: given.odoStart + given.length }),
    async unnote() {
      const { lines } = await loadLogbook(workspace, { vehicleId });
      await removeReading(
        workspace,
        lines.find(({ status }) => status === 'noted')?.segment.id ?? '',
      );
    },
    async explain() {
      for (const gap of unexplainedGaps(await loadLogbook(workspace, { vehicleId })))
        await explainGap(workspace, { vehicleId, gap, reason: 'Later' });
    },
    sign: async () => correctRecord(workspace, signedBy('Kim', await stored()), 'Signed'),
    bill: () => markBilled(workspace, {}),
    drive: () => touring(workspace).take({ name: 'startDrive' }),
    undoStep: async () => undoStep(workspace, [{ before: null, after: await stored() }]),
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
  'newPlate',
  'renameClient',
  'setUnit',
  'note',
  'unnote',
  'explain',
  'sign',
  'bill',
  'drive',
  'undoStep',
);
const times = <Item>(item: fc.Arbitrary<Item>, count: number) =>
  fc.array(item, { minLength: count, maxLength: count });

it('prints a locked month the same after any write, and refuses before a trigger has to', async () => {
  let [refusedByLock, printed] = [0, 0];
  const steps = fc.tuple(
    times(step('createFinal'), 6),
    times(step('note', 'correct', 'sign'), 3),
    times(step('lock'), 2),
    times(anyWrite, 30),
  );
  const property = fc.asyncProperty(steps, async (phases) => {
    const workspace = await withVehicles();
    const seen: JobRecord[] = [];
    const frozen = new Map<string, unknown>();
    const contentOf = async (key: string) => {
      const [vehicleId, month] = key.split(' ');
      const scope = { kind: 'mileage', filter: { vehicleId, ...monthRange(month) } } as const;
      const texts = [];
      for (const [make, byMonth] of [
        [exportPdf, false],
        [exportCsv, false],
        [exportPdf, true],
      ] as const)
        texts.push(
          await make(workspace, { ...scope, byMonth }).then(
            ({ text }) => text.replace(/Created \S+ \d\d:\d\d/, ''),
            (error) => error.code,
          ),
        );
      return texts;
    };

    for (const [index, [write, given, edit]] of phases.flat().entries()) {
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
      // Printing is the slow part, so it follows every third write, the last one among them.
      if (index % 3 !== 2) continue;
      for (const [locked, content] of frozen) expect(await contentOf(locked)).toEqual(content);
    }
    printed += [...frozen.values()].filter((content) =>
      /Locked months/.test(String(content)),
    ).length;
  });
  await fc.assert(property, { numRuns: 12 });
  expect(refusedByLock).toBeGreaterThan(20);
  expect(printed).toBeGreaterThan(5);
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

it("adds up to the odometer's span whenever no drives overlap, by the month as by the year", async () => {
  const stretch = fc.record({
    days: fc.constantFrom(0, 0, 1, 9, 21),
    length: fc.integer({ min: 1, max: 300 }),
    tripClass: fc.constantFrom(...TRIP_CLASSES),
    entry: fc.constantFrom('readings', 'readings', 'distance', 'forgotten', 'voided', 'noted'),
  });
  const property = fc.asyncProperty(times(stretch, 14), async (stretches) => {
    const workspace = await freshWorkspace({}, testClock('2027-01-05 09:00'));
    const vehicleId = await addVehicle(workspace, { startOdo: 500 });
    const truth = { business: 0, commute: 0, private: 0, notRecorded: 0 };
    let [date, reading] = ['2026-01-02', 500];
    for (const { days, length, tripClass, entry } of stretches) {
      // Within a day, only its readings could tell where a drive without any belongs.
      date = shiftDay(date, entry === 'distance' ? days + 1 : days);
      const measure =
        entry === 'distance'
          ? { distance: length * MILLI }
          : { odoStart: reading, odoEnd: reading + length };
      reading += length;
      truth[entry === 'readings' || entry === 'distance' ? tripClass : 'notRecorded'] +=
        length * MILLI;
      if (entry === 'noted') await noteReading(workspace, { vehicleId, readOn: date, reading });
      else if (entry !== 'forgotten') {
        const { id } = await addFinal(workspace, {
          clientId: PRIVATE_CLIENT_ID,
          date,
          segments: [aSegment({ vehicleId, tripClass, ...measure })],
        });
        if (entry === 'voided') await voidRecord(workspace, id, 'Twice');
      }
      if (entry === 'distance') date = shiftDay(date, 1);
    }
    await noteReading(workspace, { vehicleId, readOn: '2026-12-31', reading });

    const year = await loadFigures(workspace, { vehicleId, ...yearRange(date) });
    expect(year).toMatchObject({
      total: { km: (reading - 500) * MILLI },
      odometer: { first: 500, last: reading },
    });
    const months = [];
    for (const month of monthsSpanning(['2026-01', '2026-12']))
      months.push(await loadFigures(workspace, { vehicleId, ...monthRange(month) }));
    for (const figures of [year, addFigures(months)])
      expect(Object.fromEntries(PARTS.map((name) => [name, figures[name].km]))).toEqual(truth);
  });
  await fc.assert(property, { numRuns: 15 });
}, 120_000);
