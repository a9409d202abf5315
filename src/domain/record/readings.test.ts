import { aRecord, aSegment } from '../../../test/builders';
import { headlineOf } from './lifecycle';
import { passedReading } from './readings';
import { recalled, routeOf, withPurpose } from './routes';
import { recordTotals } from './totals';

const known = { lastReadings: { van: { reading: 1_000, isCurrent: true } } };
const leg = (odoStart: number, odoEnd: number) => aSegment({ vehicleId: 'van', odoStart, odoEnd });

it('points out a start below the last reading, or below the leg before', () => {
  const record = aRecord({ segments: [leg(100, 1_030), leg(1_020, 1_040), leg(1_040, 1_050)] });
  const passed = record.segments.map((segment) => passedReading(record, segment, known));
  expect(passed).toEqual([1_000, 1_030, undefined]);
});

it('neither counts nor remembers a slipped digit until it is confirmed', () => {
  const slip = leg(45_256, 452_800);
  const kmOf = (segment: typeof slip) => recordTotals(aRecord({ segments: [segment] })).distance.km;
  expect([kmOf(slip), routeOf(slip).distance]).toEqual([0, null]);
  expect(kmOf({ ...slip, confirmedDistance: 407_544_000 })).toBe(407_544_000);
});

it('gives a remembered route the default vehicle only when it had none', () => {
  const context = {
    ...known,
    vehicles: [],
    usualVehicleId: 'van',
    defaultVehicleId: 'van',
    unit: 'km' as const,
    startPlace: '',
  };
  const vehicles = [null, 'car'].map(
    (vehicleId) => recalled(routeOf(aSegment({ vehicleId })), context).vehicleId,
  );
  expect(vehicles).toEqual(['van', 'car']);
});

it('carries a purpose over to the way back, unless that has its own', () => {
  const there = aSegment({ from: 'Yard', to: 'Site', purpose: '' });
  const purposesWith = (purpose: string) => {
    const segments = [there, aSegment({ from: 'Site', to: 'Yard', purpose })];
    return withPurpose(aRecord({ segments }), there.id, 'Repair').segments.map(
      (row) => row.purpose,
    );
  };
  expect(purposesWith('')).toEqual(['Repair', 'Repair']);
  expect(purposesWith('Delivery')).toEqual(['Repair', 'Delivery']);
});

it('makes no route out of a lone place', () => {
  const segments = [aSegment({ from: 'Yard', to: '' }), aSegment({ from: 'Home', to: 'Yard' })];
  expect(headlineOf(aRecord({ segments, workText: '' }))).toBe('Home → Yard');
});
