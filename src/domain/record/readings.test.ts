import { aRecord, aSegment, aVehicle } from '../../../test/builders';
import { vehicleOfRoute } from '../suggestions/departure';
import { headlineOf } from './lifecycle';
import { passedReading, skippedReading } from './readings';
import { routeOf, unevenWayThere } from './routes';
import { recordTotals } from './totals';

const known = { reading: 1_000, isCurrent: true };
const leg = (odoStart: number, odoEnd: number) => aSegment({ vehicleId: 'van', odoStart, odoEnd });

it('points out a start below the last reading, or below the leg before', () => {
  const record = aRecord({ segments: [leg(100, 1_030), leg(1_020, 1_040), leg(1_040, 1_050)] });
  const passed = record.segments.map((segment) => passedReading(record, segment, known));
  expect(passed).toEqual([1_000, 1_030, undefined]);
});

it('points out a gap between two legs, and none before the first', () => {
  const record = aRecord({ segments: [leg(1_050, 1_057), leg(1_060, 1_070), leg(1_070, 1_080)] });
  expect(record.segments.map((segment) => skippedReading(record, segment))).toEqual([
    undefined,
    1_057,
    undefined,
  ]);
});

it('points out a way back that is far from the way there', () => {
  const there = aSegment({ from: 'Shop', to: 'Site', distance: 7_000 });
  const wayThereFor = (distance: number) => {
    const back = aSegment({ from: 'Site', to: 'Shop', distance });
    return unevenWayThere(aRecord({ segments: [there, back] }), back);
  };
  expect(wayThereFor(367_000)).toEqual({ milli: 7_000, unit: 'km' });
  expect(wayThereFor(12_000)).toBeNull();
});

it('neither counts nor remembers a slipped digit until it is confirmed', () => {
  const slip = leg(45_256, 452_800);
  const kmOf = (segment: typeof slip) => recordTotals(aRecord({ segments: [segment] })).distance.km;
  expect([kmOf(slip), routeOf(slip).distance]).toEqual([0, null]);
  expect(kmOf({ ...slip, confirmedDistance: 407_544_000 })).toBe(407_544_000);
});

it('gives a remembered route the default vehicle only when it had none, or an archived one', () => {
  const vehicles = [
    aVehicle({ id: 'van' }),
    aVehicle({ id: 'car' }),
    aVehicle({ id: 'sold', archived: true }),
  ];
  const road = { vehicles, defaultVehicleId: 'van', earlierDrives: [] };
  const found = [null, 'car', 'sold'].map((vehicleId) =>
    vehicleOfRoute(aSegment({ vehicleId }), road),
  );
  expect(found).toEqual(['van', 'car', 'van']);
});

it('makes no route out of a lone place', () => {
  const segments = [aSegment({ from: 'Yard', to: '' }), aSegment({ from: 'Home', to: 'Yard' })];
  expect(headlineOf(aRecord({ segments, workText: '' }))).toBe('Home → Yard');
});
