import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { blankMaterial } from '@/domain/record/blankRows';
import { headlineOf, tidied } from '@/domain/record/lifecycle';
import { unjoinedPlace } from '@/domain/record/routes';
import { addRow, moveRow, patchRow, withMarks } from '@/domain/record/rows';
import { moveToDate } from '@/domain/record/time';
import { recordTotals } from '@/domain/record/totals';
import type { JobRecord, RecordType, Segment } from '@/domain/record/types';
import {
  addWayBack,
  patchHeader,
  withClient,
  withSuggestedPrice,
} from '@/domain/suggestions/marking';
import { typedForJob, withoutTypedForJob } from '@/domain/suggestions/leavingJob';
import { usualDistanceIfFar, withOfferedText, workTextOffers } from '@/domain/suggestions/offers';
import { loadDirectory, saveProject, setArchived } from '@/services/directory';
import { loadHabits } from '@/services/memory/habits';
import { deleteRecord } from '@/services/records/commands';
import { tallyRecords } from '@/services/records/lists';
import { loadRecord } from '@/services/records/read';
import { changeSettings } from '@/services/settings';

import { aMaterial, aSegment, aTimeEntry, TODAY } from '../../test/builders';
import { openDraft } from '../../test/drafting';
import { fc } from '../../test/properties';
import {
  addClient,
  addDraft,
  addFinal,
  addProject,
  addVehicle,
  freshWorkspace,
  type TestWorkspace,
} from '../../test/workspace';
import { applyEdit, currentRecord, editInBackground, holdRecord, type RecordEdit } from './editing';
import { beginCorrection, finalize } from './recordCommands';

let workspace: TestWorkspace;
let miller: string;
let novak: string;

beforeEach(async () => {
  workspace = await freshWorkspace({ homeBase: 'Yard' });
  miller = await addClient(workspace, 'Miller', 'Mill Lane');
  novak = await addClient(workspace, 'Novak', 'North Road');
});

const round = (to: string, km: number, values: Partial<Segment> = {}) => [
  aSegment({ from: 'Yard', to, distance: km * 1_000, purpose: `At ${to}`, ...values }),
  aSegment({ from: to, to: 'Yard', distance: km * 1_000, purpose: `At ${to}`, ...values }),
];

/** A final day in March, with work from 08:00 to `end`. */
function worked(
  day: number,
  clientId: string,
  end: string,
  segments: Segment[],
  values: Partial<JobRecord> = {},
) {
  const date = `2026-03-0${day}`;
  return addFinal(workspace, {
    date,
    clientId,
    segments,
    times: [aTimeEntry('8:00', end, { date })],
    ...values,
  });
}

const drove = (clientId: string, leg: Partial<Segment>, date = '2026-03-02') =>
  addFinal(workspace, { clientId, date, segments: [aSegment(leg)] });
const begin = (clientId: string, type: RecordType = 'combined', date = TODAY) =>
  openDraft(workspace, { type, clientId, date });

const outline = (record: JobRecord) => {
  const { minutes, distance } = recordTotals(record);
  return [
    headlineOf(record),
    distance.km / 1_000,
    record.segments[0]?.purpose,
    minutes / 60,
    record.orderRef,
    record.claimRef,
  ];
};

describe('a draft that is given to another client', () => {
  const toNovak: RecordEdit = (record) => withClient(record, novak);

  it('has a typed distance and a chosen route asked about, which then follow', async () => {
    const { id } = await worked(2, miller, '12:00', round('Mill Lane', 12));
    await worked(3, novak, '10:00', round('North Road', 45));
    const directory = await loadDirectory(workspace);
    for (const patch of [{ distance: 13_000 }, { to: 'Mill Lane' }]) {
      const draft = await openDraft(workspace, { repeat: id });
      const ask = (record: JobRecord) => typedForJob(record, withClient(record, novak), directory);
      expect(ask(draft.record())).toBeNull();
      const typed = ask(
        await draft.edit((record) => patchRow(record, 'segments', record.segments[0].id, patch)),
      )!;
      expect(typed.legs).toMatchObject([patch]);
      const moved = await draft.edit((record) => withoutTypedForJob(record, typed), toNovak);
      expect(outline(moved).slice(0, 2)).toEqual(['Yard ↔ North Road', 90]);
    }
  });

  it("loses a text that was offered as the first client's, and keeps a typed one", async () => {
    const habits = await loadHabits(workspace, '');
    const offered: RecordEdit = (record) => withOfferedText(record, 'Key under mat', habits);
    const typed: RecordEdit = (record) => patchHeader(record, { workText: 'Valve' });
    expect((await (await begin(miller)).edit(offered, toNovak)).workText).toBe('');
    expect((await (await begin(miller)).edit(offered, typed, toNovak)).workText).toBe('Valve');
  });
});

describe('Repeat', () => {
  it("shows another job's own day after a change of client or project, or none", async () => {
    const { id } = await worked(2, miller, '12:00', round('Mill Lane', 12), {
      orderRef: 'M-1',
      claimRef: 'C-1',
    });
    await worked(3, novak, '10:00', round('North Road', 30), { orderRef: 'N-1', claimRef: 'C-2' });
    const projectId = await addProject(workspace, miller);
    const draft = await openDraft(workspace, { repeat: id });
    const millers = ['Yard ↔ Mill Lane', 24, 'At Mill Lane', 4, 'M-1', 'C-1'];

    expect(outline(draft.record())).toEqual(millers);
    expect(outline(await draft.edit((record) => withClient(record, novak)))).toEqual([
      'Yard ↔ North Road',
      60,
      'At North Road',
      2,
      'N-1',
      '',
    ]);
    expect(outline(await draft.edit((record) => withClient(record, miller)))).toEqual(millers);
    expect(outline(await draft.edit((record) => patchHeader(record, { projectId })))).toEqual([
      '',
      0,
      undefined,
      0,
      '',
      '',
    ]);
  });

  it('knows what was suggested after a restart, and Finalize waits for what follows', async () => {
    const { id } = await worked(2, miller, '12:00', round('Mill Lane', 12), { orderRef: 'M-1' });
    await worked(3, novak, '10:00', round('North Road', 30));
    const draft = await openDraft(workspace, { repeat: id });
    await draft.edit((record) => ({ ...record, workText: ' ' }));

    const { store } = await begin(miller);
    await store.dispatch(holdRecord(draft.id));
    store.dispatch(applyEdit(withClient(store.dispatch(currentRecord(draft.id)), novak)));
    expect(await store.dispatch(finalize(draft.id))).toEqual([]);
    const final = await loadRecord(workspace, draft.id);
    expect(outline(final)).toEqual(['Yard ↔ North Road', 60, 'At North Road', 2, '', '']);
    expect(final.suggested).toEqual({ marks: {} });
  });

  it('takes the known distance both ways for another destination, and follows a typed one', async () => {
    await drove(novak, { from: 'Yard', to: 'Depot', distance: 45_000 });
    const { id } = await addFinal(workspace, {
      clientId: miller,
      date: '2026-03-03',
      segments: round('Mill Lane', 12),
    });
    const draft = await openDraft(workspace, { repeat: id });
    expect(outline(await draft.typeLeg(0, { to: 'Depot' })).slice(0, 2)).toEqual([
      'Yard ↔ Depot',
      90,
    ]);

    const typed = await draft.typeLeg(0, { distance: 4_500 });
    expect(outline(typed)[1]).toBe(9);
    expect(usualDistanceIfFar(typed, typed.segments[0], draft.memory())).toEqual({
      milli: 45_000,
      unit: 'km',
    });
  });

  it('joins the legs up after a change of To, and names the break after a change of order', async () => {
    const segments = [...'ABCD'].map((from, index) =>
      aSegment({ from, to: 'BCDA'[index], distance: 1_000 * (index + 1) }),
    );
    const draft = await openDraft(workspace, {
      repeat: (await addFinal(workspace, { clientId: miller, segments })).id,
    });
    expect(headlineOf(await draft.typeLeg(1, { to: 'X' }))).toBe('A → B → X → D → A');
    await draft.typeLeg(1, { to: 'C' });
    const moved = await draft.edit((record) => moveRow(record, 'segments', 2, 1));
    expect(moved.segments.map((leg) => unjoinedPlace(moved, leg))).toEqual([null, 'B', 'D', 'C']);
    expect(outline(moved)[1]).toBe(10);
  });

  it('leaves nothing behind when it is left untouched', async () => {
    const { id } = await worked(2, miller, '12:00', []);
    await (await openDraft(workspace, { repeat: id })).leave();
    expect(await tallyRecords(workspace, {})).toMatchObject({ count: 1 });
    expect(await (await openDraft(workspace, { repeat: id })).finalize()).toEqual([]);
    expect(await tallyRecords(workspace, {})).toMatchObject({ count: 2, minutes: 480 });
  });
});

describe('the usual day', () => {
  it("has the chosen project's hours and site, and never an archived one's", async () => {
    const [roof, cellar] = [
      await addProject(workspace, miller),
      await addProject(workspace, miller, 'Cellar'),
    ];
    await worked(1, miller, '10:00', round('Roof', 5), { projectId: roof });
    for (const day of [2, 3])
      await worked(day, miller, '16:00', round('Cellar', 9), { projectId: cellar });
    const roofDay = ['Yard ↔ Roof', 10, 'At Roof', 2, '', ''];

    const last = await openDraft(workspace, { type: 'work', clientId: miller, projectId: roof });
    expect(recordTotals(await last.take('last')).minutes).toBe(120);
    const usual = await begin(miller);
    expect((await usual.take('usual')).projectId).toBe(cellar);
    expect(outline(await usual.edit((record) => patchHeader(record, { projectId: roof })))).toEqual(
      roofDay,
    );
    await setArchived(workspace, { kind: 'project', id: cellar, archived: true });
    expect(outline(await (await begin(miller)).take('usual'))).toEqual(roofDay);
  });

  it('brings the usual project, its order number for 30 days, and no claim number', async () => {
    const projectId = await addProject(workspace, miller);
    for (const day of [1, 2])
      await worked(day, miller, '12:00', [], { projectId, orderRef: 'O-1', claimRef: 'C-1' });
    await worked(3, miller, '12:00', []);
    const on = async (date: string) => (await begin(miller, 'work', date)).take('usual');
    expect(await on('2026-04-01')).toMatchObject({ projectId, orderRef: 'O-1', claimRef: '' });
    expect(await on('2026-04-02')).toMatchObject({ projectId, orderRef: '' });
  });

  it('learns from no private leg and from no draft', async () => {
    await worked(1, miller, '12:00', round('Mill Lane', 12));
    await worked(2, miller, '12:00', [
      ...round('Mill Lane', 12),
      aSegment({ from: 'Yard', to: 'Gym', tripClass: 'private' }),
    ]);
    for (const date of ['2026-03-03', '2026-03-04'])
      await addDraft(workspace, { date, clientId: miller, segments: round('Slip', 99) });
    expect(outline(await (await begin(miller)).take('usual'))).toEqual([
      'Yard ↔ Mill Lane',
      24,
      'At Mill Lane',
      4,
      '',
      '',
    ]);
  });

  it('starts where the vehicle is today, and not at the customer before', async () => {
    await worked(2, novak, '12:00', [aSegment({ from: 'Mill Lane', to: 'North Road' })]);
    const firstLeg = async () =>
      (await begin(novak, 'trip')).take('usual').then(async ({ id, segments }) => {
        await deleteRecord(workspace, id);
        return segments[0];
      });
    expect(await firstLeg()).toMatchObject({ from: 'Yard', to: 'North Road', distance: null });
    await changeSettings(workspace, { homeBase: '' });
    expect((await firstLeg()).from).toBe('');
    await drove(miller, { from: 'Yard', to: 'Mill Lane' }, TODAY);
    expect(await firstLeg()).toMatchObject({ from: 'Mill Lane', distance: 12_000 });
  });
});

describe('a new leg', () => {
  it("goes to the project's site in place of the client's address", async () => {
    await saveProject(workspace, {
      id: 'roof',
      clientId: miller,
      name: 'Roof',
      code: '',
      site: 'High St',
    });
    const draft = await begin(miller);
    expect(await draft.addLeg()).toMatchObject({ from: 'Yard', to: 'Mill Lane' });
    expect(
      (await draft.edit((record) => patchHeader(record, { projectId: 'roof' }))).segments[0].to,
    ).toBe('High St');
  });

  it("has this client's purpose for a way that two share", async () => {
    await drove(miller, { from: 'Yard', to: 'Depot', purpose: 'Pipes' });
    await drove(novak, { from: 'Yard', to: 'Depot', purpose: 'Tiles' }, '2026-03-03');
    expect(await (await begin(miller)).addLeg({ to: 'Depot' })).toMatchObject({
      purpose: 'Pipes',
      distance: 12_000,
    });
  });

  it("starts at another vehicle's reading once that is chosen, and reads last digits again", async () => {
    const [van, car] = [
      await addVehicle(workspace, { startOdo: 1_000 }),
      await addVehicle(workspace, { startOdo: 1_500 }),
    ];
    const truck = await addVehicle(workspace, { startOdo: 88_490 });
    const draft = await begin(miller, 'trip');
    const { id } = await draft.addLeg({ vehicleId: van });
    await draft.typeLeg(0, { odoEnd: 1_520 });
    expect(outline(await draft.typeLeg(0, { vehicleId: car }))[1]).toBe(20);
    await draft.edit((record) => withMarks(record, id, ['odoEnd'], 'bare'));
    expect((await draft.typeLeg(0, { vehicleId: truck })).segments).toMatchObject([
      { odoStart: 88_490, odoEnd: 88_520 },
    ]);
  });

  it('goes on in the vehicle and unit of the leg before, and invents no reading after a drive by distance', async () => {
    const vehicleId = await addVehicle(workspace, { unit: 'mi', startOdo: 900 });
    const draft = await begin(miller, 'trip');
    await draft.addLeg({ distance: 16_093 });
    expect((await draft.typeLeg(0, { vehicleId })).segments).toMatchObject([
      { unit: 'mi', distance: 10_000, odoStart: 900 },
    ]);
    const back = await draft.edit((record) => addWayBack(record, 'back'));
    expect(back.segments[1]).toMatchObject({
      from: 'Mill Lane',
      to: 'Yard',
      vehicleId,
      distance: 10_000,
      odoStart: null,
    });
    expect((await draft.typeLeg(0, { odoEnd: 912 })).segments[1]).toMatchObject({
      odoStart: 912,
      distance: 12_000,
    });
  });

  it('keeps its unit when the setting changes', async () => {
    const { id } = await addDraft(workspace, {
      segments: [aSegment({ odoStart: 1_000, odoEnd: 1_100 })],
    });
    await changeSettings(workspace, { unit: 'mi' });
    const { store } = await begin(miller);
    await store.dispatch(
      editInBackground(id, (record) =>
        patchRow(record, 'segments', record.segments[0].id, { vehicleId: null }),
      ),
    );
    expect(recordTotals(await loadRecord(workspace, id)).distance).toEqual({ km: 100_000, mi: 0 });
  });

  it('asks for its class under "No client", unless the route is known', async () => {
    const draft = await begin(PRIVATE_CLIENT_ID, 'trip', '2026-03-09');
    expect((await draft.addLeg({ to: 'Gym', distance: 3_000 })).tripClass).not.toBe('business');
    expect(await draft.finalize()).toMatchObject([{ code: 'classMissing' }]);
    await draft.typeLeg(0, { tripClass: 'private' });
    expect(await draft.finalize()).toEqual([]);

    const again = await begin(PRIVATE_CLIENT_ID, 'trip');
    expect(await again.addLeg({ to: 'Gym' })).toMatchObject({
      tripClass: 'private',
      distance: 3_000,
    });
    expect(await again.finalize()).toEqual([]);
    expect(await (await begin(miller, 'trip')).addLeg({ from: 'Yard', to: 'Gym' })).toMatchObject({
      tripClass: 'business',
      distance: null,
    });
  });
});

it('knows the last real price after a refund, a return or a missing price', async () => {
  const uses = [
    { unitPrice: 420 },
    { unitPrice: -420 },
    { quantity: -1_000, unitPrice: 300 },
    { unitPrice: null },
  ];
  for (const [index, use] of uses.entries())
    await worked(index + 1, miller, '9:00', [], { materials: [aMaterial(use)] });
  expect((await loadHabits(workspace, 'new')).materials).toMatchObject([{ unitPrice: 420 }]);

  const draft = await begin(miller);
  await draft.edit((record) =>
    withSuggestedPrice(addRow(record, 'materials', blankMaterial('row')), 'row'),
  );
  const named = async (name: string) =>
    (await draft.edit((record) => patchRow(record, 'materials', 'row', { name }))).materials[0];
  expect(await named('cable')).toMatchObject({ unit: 'm', unitPrice: 420 });
  expect(await named('constructor')).toMatchObject({ unit: '', unitPrice: null });
});

it("offers another client's work text only once two have had it", async () => {
  await worked(1, miller, '9:00', [], { workText: 'Key is under the mat' });
  for (const clientId of [miller, novak])
    await worked(2, clientId, '9:00', [], { workText: 'Boiler service' });
  const habits = await loadHabits(workspace, 'new');
  const offered = async (clientId: string) =>
    workTextOffers(null, (await begin(clientId)).memory().job, habits).map(({ text }) => text);
  expect(await offered(await addClient(workspace, 'New'))).toEqual(['Boiler service']);
  expect(await offered(miller)).toContain('Key is under the mat');
});

it('carries a correction over to the way back and to the shared reading', async () => {
  const vehicleId = await addVehicle(workspace);
  const [there, back] = round('Mill Lane', 1, { vehicleId });
  const segments = [
    { ...there, odoStart: 100, odoEnd: 114 },
    { ...back, odoStart: 114, odoEnd: 128 },
  ];
  const { id } = await addFinal(workspace, { clientId: miller, segments });
  const { store } = await begin(miller);
  await store.dispatch(holdRecord(id));
  store.dispatch(beginCorrection(id));
  await store.dispatch(
    editInBackground(id, (record) =>
      patchRow(record, 'segments', there.id, { to: 'Depot', odoEnd: 116 }),
    ),
  );
  expect(store.dispatch(currentRecord(id)).segments[1]).toMatchObject({
    from: 'Depot',
    to: 'Yard',
    odoStart: 116,
    odoEnd: 128,
  });
});

it('never changes a typed value, and suggests the same whatever the order of the choices', async () => {
  const vehicles = [
    null,
    await addVehicle(workspace, { startOdo: 1_000 }),
    await addVehicle(workspace, { unit: 'mi', startOdo: 70 }),
  ];
  const roof = await addProject(workspace, miller);
  await worked(1, miller, '10:00', round('Roof', 5, { vehicleId: vehicles[1] }), {
    projectId: roof,
    orderRef: 'R-1',
  });
  await worked(3, novak, '11:00', [...round('North Road', 30), ...round('Depot', 8)], {
    orderRef: 'N-1',
  });
  await drove(
    PRIVATE_CLIENT_ID,
    { from: 'Yard', to: 'Depot', vehicleId: vehicles[1], odoStart: 1_010, odoEnd: 1_018 },
    '2026-03-09',
  );
  const source = await worked(5, miller, '16:00', round('Mill Lane', 12), {
    orderRef: 'M-1',
    claimRef: 'C-1',
  });
  const jobs = [
    [miller],
    [miller, roof],
    [miller, null],
    [novak],
    [await addClient(workspace, 'New')],
    [PRIVATE_CLIENT_ID],
  ] as const;

  const choose = {
    job:
      (index: number): RecordEdit =>
      (record) => {
        const [clientId, projectId] = jobs[index % jobs.length];
        const moved = withClient(withClient(record, 'none'), clientId);
        return projectId === undefined ? moved : patchHeader(moved, { projectId });
      },
    date:
      (index: number): RecordEdit =>
      (record, { zone }) =>
        moveToDate(record, [TODAY, '2026-03-09', '2026-06-01'][index % 3], zone),
    from: (index: number) => typeInto({ from: ['Yard', 'Depot', 'Nowhere'][index % 3] }),
    to: (index: number) =>
      typeInto({ to: ['Roof', 'Depot', 'North Road', 'Elsewhere'][index % 4] }),
    vehicle: (index: number) => typeInto({ vehicleId: vehicles[index % 3] }),
  };
  let typed: Partial<Segment> = {};
  const typeInto =
    (patch: Partial<Segment>): RecordEdit =>
    (record) => {
      typed = { ...typed, ...patch };
      return patchRow(record, 'segments', record.segments[0].id, patch);
    };

  async function draftAfter(isRepeat: boolean, choices: [keyof typeof choose, number][]) {
    const draft = await openDraft(
      workspace,
      isRepeat ? { repeat: source.id } : { type: 'combined', clientId: miller },
    );
    if (!isRepeat) await draft.take('usual');
    typed = {};
    await draft.edit(typeInto({ purpose: 'Mine' }), (record) =>
      patchHeader(record, { quoteRef: 'Q-9' }),
    );
    for (const [name, index] of choices) {
      const record = await draft.edit(choose[name](index));
      expect([record.quoteRef, record.segments[0]]).toMatchObject(['Q-9', typed]);
    }
    await deleteRecord(workspace, draft.id);
    return JSON.parse(JSON.stringify(tidied(draft.record())).replaceAll(draft.id, 'id'));
  }

  const choice = fc.tuple(
    fc.constantFrom(...(Object.keys(choose) as (keyof typeof choose)[])),
    fc.nat(11),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(choice, { minLength: 2 }),
      async (isRepeat, choices) => {
        const finalChoices = [...new Map(choices)].sort();
        expect(await draftAfter(isRepeat, choices)).toEqual(
          await draftAfter(isRepeat, finalChoices),
        );
      },
    ),
    { numRuns: 40 },
  );
});
