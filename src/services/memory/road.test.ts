import { patchRow } from '@/domain/record/rows';
import type { Segment } from '@/domain/record/types';
import { departureOf, usualVehicle } from '@/domain/suggestions/departure';
import { usualWay } from '@/domain/suggestions/legs';

import { aRecord } from '../../../test/builders';
import {
  addClient,
  addDraft,
  addFinal,
  addVehicle,
  aSegment,
  freshWorkspace,
  type TestWorkspace,
  TODAY,
} from '../../../test/workspace';
import { setArchived } from '../directory';
import { correctRecord, voidRecord } from '../records/commands';
import { changeSettings } from '../settings';
import { loadHabits } from './habits';
import { loadMemory } from './recall';

let workspace: TestWorkspace;
let clientId: string;
let vehicleId: string;

const drive = (date: string, ...segments: Partial<Segment>[]) =>
  addFinal(workspace, {
    clientId,
    date,
    segments: segments.map((row) => aSegment({ vehicleId, ...row })),
  });
const context = async (date = TODAY, id = 'new', leg: Partial<Segment> = {}) => {
  const { road } = await loadMemory(
    workspace,
    aRecord({ id, date, createdAt: workspace.clock.now().at }),
  );
  const usualVehicleId = usualVehicle(road);
  const startPlace = departureOf(aSegment({ vehicleId: usualVehicleId }), road).place;
  return {
    ...road,
    usualVehicleId,
    startPlace,
    ...departureOf(aSegment({ vehicleId, ...leg }), road),
  };
};
const reading = async (date?: string, recordId?: string) => (await context(date, recordId)).last;
const distance = async (from: string, to: string) => {
  const draft = aRecord({ clientId, segments: [aSegment({ from, to })] });
  return usualWay(draft, draft.segments[0], await loadMemory(workspace, draft))?.distance;
};

beforeEach(async () => {
  workspace = await freshWorkspace();
  clientId = await addClient(workspace);
  vehicleId = await addVehicle(workspace, { startOdo: 1_000 });
});

describe('the suggested start odometer', () => {
  it("is the last reading on or before the record's date, in any order of entry", async () => {
    await drive('2026-03-11', { odoStart: 2_045, odoEnd: 2_075 });
    await drive('2026-03-10', { odoStart: 2_020, odoEnd: 2_040 });
    await drive('2026-03-10', { odoStart: 2_000, odoEnd: 2_020 });
    expect(await reading('2026-03-09')).toEqual({ reading: 1_000, isCurrent: true });
    expect(await reading('2026-03-10')).toEqual({ reading: 2_040, isCurrent: true });
    expect(await reading('2026-12-31')).toEqual({ reading: 2_075, isCurrent: true });
  });

  it("is the start of the day's gap, for a drive that is entered late", async () => {
    await drive(TODAY, { from: 'Yard', to: 'A', odoStart: 1_020, odoEnd: 1_030 });
    expect((await reading()).reading).toBe(1_030);
    expect((await context(TODAY, 'new', { odoEnd: 1_020 })).last.reading).toBe(1_000);
    await drive(TODAY, { from: 'B', to: 'Yard', odoStart: 1_050, odoEnd: 1_060 });
    expect(await context()).toMatchObject({ place: 'A', last: { reading: 1_030 } });
    await drive(TODAY, { from: 'A', to: 'B', odoStart: 1_030, odoEnd: 1_050 });
    await drive('2026-03-11', { odoStart: 1_060, odoEnd: 1_070 });
    expect((await reading()).reading).toBe(1_000);
  });

  it('is as corrected, and not the highest ever typed', async () => {
    await drive('2026-03-01', { odoStart: 9_000, odoEnd: 9_010 });
    const last = await drive('2026-03-02', { odoStart: 1_010, odoEnd: 1_050 });
    await correctRecord(
      workspace,
      patchRow(last, 'segments', last.segments[0].id, { odoEnd: 1_030 }),
      'Typo',
    );
    expect((await reading()).reading).toBe(1_030);
  });

  it('leaves out voided records and the one that is open', async () => {
    const first = await drive('2026-03-01', { odoStart: 1_000, odoEnd: 1_010 });
    await voidRecord(
      workspace,
      (await drive('2026-03-02', { odoStart: 1_010, odoEnd: 1_020 })).id,
      'Twice',
    );
    expect((await reading()).reading).toBe(1_010);
    expect((await reading(TODAY, first.id)).reading).toBe(1_000);
  });

  it('is out of date after a drive entered by hand', async () => {
    await drive('2026-03-01', { odoStart: 1_000, odoEnd: 1_010 }, { distance: 5_000 });
    expect(await reading()).toEqual({ reading: 1_010, isCurrent: false });
  });

  it('is the stated reading when a vehicle has just become strict', async () => {
    vehicleId = await addVehicle(workspace, {
      mode: 'strict',
      strictFrom: '2026-03-05',
      strictFromOdo: 5_000,
    });
    await drive('2026-03-01', { odoStart: 1_000, odoEnd: 1_010 });
    expect([(await reading('2026-03-04')).reading, (await reading()).reading]).toEqual([
      1_010, 5_000,
    ]);
  });
});

it("starts where today's last drive ended, else at the home base or where the last day began", async () => {
  expect((await context()).startPlace).toBe('');
  await drive('2026-03-09', { from: 'Yard', to: 'Site' }, { from: 'Site', to: 'Hotel' });
  expect((await context()).startPlace).toBe('Yard');
  await changeSettings(workspace, { homeBase: 'Home' });
  expect((await context()).startPlace).toBe('Home');
  await drive(TODAY, { to: 'Depot' }, { to: 'Bakery' });
  expect((await context()).startPlace).toBe('Bakery');
});

it("takes today's vehicle, else the default, else the last one, and never an archived one", async () => {
  const usual = async () => (await context()).usualVehicleId;
  await drive('2026-03-09', {});
  expect(await usual()).toBe(vehicleId);
  const defaultVehicleId = await addVehicle(workspace);
  await changeSettings(workspace, { defaultVehicleId });
  expect(await usual()).toBe(defaultVehicleId);
  await drive(TODAY, {});
  expect(await usual()).toBe(vehicleId);
  await setArchived(workspace, { kind: 'vehicle', id: vehicleId, archived: true });
  expect(await usual()).toBe(defaultVehicleId);
});

describe('a known way', () => {
  it('is found in either direction, however it is spelt and however long ago', async () => {
    await drive('2019-01-01', { from: 'Köln', to: 'Bonn', odoStart: 1_000, odoEnd: 1_030 });
    await addDraft(workspace, {
      segments: [aSegment({ from: 'Köln', to: 'Bonn', distance: null })],
    });
    expect([await distance('koln ', 'BONN'), await distance('Bonn', 'Köln')]).toEqual([
      30_000, 30_000,
    ]);
    expect(await distance('Bonn', 'Mainz')).toBeUndefined();
  });

  it('has the latest distance of the direction that was asked for', async () => {
    await drive('2026-03-01', { distance: 11_000 });
    await drive('2026-03-02', { distance: 12_000 });
    await drive('2026-03-03', { from: 'Site', to: 'Workshop', distance: 14_000 });
    expect([await distance('Workshop', 'Site'), await distance('Site', 'Workshop')]).toEqual([
      12_000, 14_000,
    ]);
  });
});

it("keeps the day's other vehicle only until it is back where it began", async () => {
  await changeSettings(workspace, { defaultVehicleId: vehicleId, homeBase: 'Shop' });
  const car = await addVehicle(workspace, { name: 'Car' });
  await drive(TODAY, { vehicleId: car, from: 'Home', to: 'Site' });
  expect(await context()).toMatchObject({
    usualVehicleId: car,
    startPlace: 'Site',
    homePlace: 'Shop',
  });
  await drive(TODAY, { vehicleId: car, from: 'Site', to: 'Home' });
  expect((await context()).usualVehicleId).toBe(vehicleId);
});

it('takes one longer drive for a detour, and a second for the new way', async () => {
  const offered = async () => [
    await distance('Shop', 'Site'),
    (await loadHabits(workspace, 'new')).routes[0]?.distance,
  ];
  const way = (distance: number) => ({ from: 'Shop', to: 'Site', distance });
  await drive('2026-03-03', way(30_000));
  await drive('2026-03-01', way(23_000));
  await drive('2026-03-02', { ...way(1), odoStart: 1_000, odoEnd: 1_023 });
  expect(await offered()).toEqual([23_000, 23_000]);
  await drive('2026-03-04', way(30_000));
  expect(await offered()).toEqual([30_000, 30_000]);
});
