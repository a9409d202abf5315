import { aRecord, aSegment, aVehicle } from '../../../test/builders';
import { routesToOffer } from '../habits';
import {
  addRoute,
  knownWay,
  onwardRoute,
  returnRoute,
  routeOf,
  vehicleChange,
  type TripContext,
} from './routes';
import { withUnread } from './rows';
import type { Segment } from './types';

const [van, truck, sold] = [aVehicle(), aVehicle({ unit: 'mi' }), aVehicle({ archived: true })];
const context: TripContext = {
  vehicles: [van, truck, sold],
  usualVehicleId: van.id,
  unit: 'km',
  startPlace: 'Home',
  lastReadings: {
    [van.id]: { reading: 45_210, isCurrent: true },
    [truck.id]: { reading: 900, isCurrent: true },
  },
};
const driving = (...segments: Partial<Segment>[]) => aRecord({ segments: segments.map(aSegment) });

describe('a new segment', () => {
  const added = (record = driving(), route = onwardRoute(record, context)) =>
    addRoute(record, 'new', route, context).segments.at(-1);

  it('starts at the home base, in the usual vehicle, at its last reading', () => {
    expect(added()).toMatchObject({
      from: 'Home',
      vehicleId: van.id,
      odoStart: 45_210,
      tripClass: 'business',
    });
  });

  it('goes on from the last one, in its vehicle and unit', () => {
    const record = driving({ vehicleId: truck.id, odoStart: 900, odoEnd: 912 });
    expect(added(record)).toMatchObject({ from: 'Site', unit: 'mi', odoStart: 912, odoEnd: null });
  });

  it('invents no reading after a drive entered by hand', () => {
    expect(added(driving({ vehicleId: van.id, odoStart: 45_210 }))?.odoStart).toBeNull();
  });

  it('takes the usual vehicle in place of an archived one', () => {
    expect(added(driving(), routeOf(aSegment({ vehicleId: sold.id })))?.vehicleId).toBe(van.id);
  });
});

it('finds the way back, with a distance only where that way was driven', () => {
  expect(returnRoute(driving({}))).toMatchObject({
    from: 'Site',
    to: 'Workshop',
    distance: 12_000,
  });
  expect(returnRoute(driving({}, { from: 'Site', to: 'Depot' }))).toMatchObject({
    from: 'Depot',
    distance: null,
  });
  expect(returnRoute(driving({}, { from: 'Site', to: 'workshop ' }))).toBeNull();
});

it('knows no way between places that have no names', () => {
  const nameless = { from: '', to: '' };
  expect(knownWay([aSegment(nameless)], nameless)).toBeUndefined();
});

describe('another vehicle', () => {
  const change = (record: ReturnType<typeof driving>) =>
    vehicleChange(record, record.segments[0], truck.id, context);

  it('replaces a suggested reading and keeps the length of the way', () => {
    expect(change(driving({ vehicleId: van.id, odoStart: 45_210, distance: 16_093 }))).toEqual({
      vehicleId: truck.id,
      unit: 'mi',
      odoStart: 900,
      distance: 10_000,
    });
  });

  it('leaves a typed or half-typed reading alone', () => {
    expect(change(driving({ vehicleId: van.id, odoStart: 45_300 }))).not.toHaveProperty('odoStart');
    const half = withUnread(driving({ id: 'row' }), 'row', 'odoStart', '45,');
    expect(change(half)).not.toHaveProperty('odoStart');
  });
});

it("offers the client's routes first, one direction each, and then those that lead on", () => {
  const routes = [
    ['Home', 'Depot', 'a'],
    ['Site', 'Home', 'b'],
    ['Home', 'Site', 'b'],
    ['Site', 'Depot', 'a'],
  ].map(([from, to, client]) => ({ ...routeOf(aSegment({ from, to })), clientIds: [client] }));
  const [toDepot, , toSite, onward] = routes;
  expect(routesToOffer(routes, aRecord({ clientId: 'b' }), 'Home')).toEqual([
    toSite,
    toDepot,
    onward,
  ]);
  expect(routesToOffer(routes, driving({ from: 'Home' }), 'Site')).toEqual([onward]);
});
