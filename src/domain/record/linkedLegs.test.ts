import { aRecord, aSegment, aVehicle } from '../../../test/builders';
import { withLinkedLegs } from './linkedLegs';
import { patchRow } from './rows';
import type { Segment } from './types';

const context = {
  vehicles: [aVehicle({ id: 'van' }), aVehicle({ id: 'car' })],
  lastReadings: {},
  usualVehicleId: null,
  unit: 'km' as const,
  startPlace: '',
  homePlace: '',
};
const there = aSegment({ from: 'Shop', to: 'Gym', distance: 70_000, vehicleId: 'van' });
const back = aSegment({ from: 'Gym', to: 'Shop', distance: 70_000, vehicleId: 'van' });

/** The segments after one was changed, or null when no other follows. */
function linked(segments: Segment[], index: number, patch: Partial<Segment>) {
  const opened = aRecord({ segments });
  const { id } = segments[index]!;
  const record = patchRow(opened, 'segments', id, patch);
  const result = withLinkedLegs(opened, record, id, context);
  return result === record ? null : result.segments;
}

it('carries places, distance, class and vehicle over to the way back', () => {
  const patch = { to: 'Pool', distance: 7_000, tripClass: 'private', vehicleId: 'car' } as const;
  expect(linked([there, back], 0, patch)?.[1]).toMatchObject({
    ...patch,
    from: 'Pool',
    to: 'Shop',
  });
});

it('leaves alone what the way back has of its own, and a leg that goes elsewhere', () => {
  const own = { ...back, distance: 60_000, tripClass: 'commute' } as const;
  expect(linked([there, own], 0, { distance: 7_000, tripClass: 'private' })).toBeNull();
  expect(linked([there, { ...back, to: 'Home' }], 0, { distance: 7_000 })).toBeNull();
  expect(linked([there, back], 1, { distance: 7_000 })).toBeNull();
});

it('takes a distance from readings only when it is far from the old one', () => {
  expect(linked([there, back], 0, { odoStart: 100, odoEnd: 172 })).toBeNull();
  expect(linked([there, back], 0, { odoStart: 100, odoEnd: 107 })?.[1]?.distance).toBe(7_000);
});

it('takes even a small change to a reading that the way back was made from', () => {
  const read = { ...there, odoStart: 100, odoEnd: 170 };
  expect(linked([read, back], 0, { odoEnd: 172 })?.[1]?.distance).toBe(72_000);
});

it('moves the end of the leg before with a start that it shared', () => {
  const first = { ...there, odoStart: 100, odoEnd: 114 };
  const second = { ...back, odoStart: 114, odoEnd: 128 };
  expect(linked([first, second], 1, { odoStart: 116 })?.[0]?.odoEnd).toBe(116);
  expect(linked([first, { ...second, odoStart: 115 }], 1, { odoStart: 116 })).toBeNull();
  expect(linked([first, { ...second, odoEnd: null }], 1, { odoStart: 116 })).toBeNull();
});

it("moves the vehicle's next start with an end that it shared, and no other", () => {
  const leg = (odoStart: number, odoEnd: number, vehicleId = 'van') =>
    aSegment({ vehicleId, odoStart, odoEnd });
  const legs = [leg(100, 114), leg(114, 120, 'car'), leg(114, 128), leg(130, 140)];
  expect(linked(legs, 0, { odoEnd: 116 })?.map(({ odoStart }) => odoStart)).toEqual([
    100, 114, 116, 130,
  ]);
  expect(linked(legs, 0, { odoEnd: null })).toBeNull();
  expect(linked(legs, 2, { odoEnd: 129 })).toBeNull();
});

it('carries a purpose over to the way back, unless that has its own', () => {
  const purposeAfter = (purpose: string) =>
    linked(
      [
        { ...there, purpose: '' },
        { ...back, purpose },
      ],
      0,
      { purpose: 'Repair' },
    )?.[1]?.purpose;
  expect(purposeAfter('')).toBe('Repair');
  expect(purposeAfter('Delivery')).toBeUndefined();
});
