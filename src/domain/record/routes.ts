import { byId, type Vehicle } from '../directory';
import {
  convertDistance,
  type Distance,
  drivenIn,
  needsLongConfirmation,
  segmentDistance,
} from '../distance';
import type { DistanceUnit } from '../distanceUnits';
import { fold, isBlank } from '../text';
import { isOpenToSuggestion, type KnownReadings, startReading } from './readings';
import { addRow } from './rows';
import type { JobRecord, Segment } from './types';

/** What carries over from one drive to another. Readings never do. */
export type Route = Pick<
  Segment,
  'from' | 'to' | 'purpose' | 'tripClass' | 'vehicleId' | 'distance' | 'unit'
>;

/** What is known about the user's driving on the record's date, apart from the record itself. */
export interface TripContext extends KnownReadings {
  vehicles: readonly Vehicle[];
  usualVehicleId: string | null;
  /** The vehicle that the user has made their default, if any. */
  defaultVehicleId?: string;
  /** For segments without a vehicle. */
  unit: DistanceUnit;
  /** Where the day's last drive ended, or else the home base. */
  startPlace: string;
  /** The home base, or else where the last day of driving began. */
  homePlace: string;
}

export function routeOf(segment: Segment): Route {
  const { from, to, purpose, tripClass, vehicleId, unit } = segment;
  return {
    from,
    to,
    purpose,
    tripClass,
    vehicleId,
    unit,
    distance: (!needsLongConfirmation(segment) && segmentDistance(segment)) || null,
  };
}

export function samePlace(a: string, b: string): boolean {
  return fold(a) === fold(b);
}

export function routeLabel({ from, to }: Pick<Route, 'from' | 'to'>): string {
  return isBlank(from + to) ? '' : `${from.trim() || '…'} → ${to.trim() || '…'}`;
}

/** The values of a route that follow from its vehicle: the unit, and the distance in that unit. */
function inVehicle(
  route: Route,
  vehicleId: string | null,
  context: TripContext,
): Pick<Route, 'vehicleId' | 'unit' | 'distance'> {
  const unit = byId(context.vehicles, vehicleId)?.unit ?? context.unit;
  const distance =
    route.distance && convertDistance({ milli: route.distance, unit: route.unit }, unit);
  return { vehicleId, unit, distance: distance || null };
}

/** Adds a route as the last segment. An archived vehicle gives way to the usual one. */
export function addRoute(
  record: JobRecord,
  id: string,
  route: Route,
  context: TripContext,
): JobRecord {
  const isArchived = byId(context.vehicles, route.vehicleId)?.archived;
  const vehicleId = isArchived ? context.usualVehicleId : route.vehicleId;
  return addRow(record, 'segments', {
    id,
    from: route.from,
    to: route.to,
    purpose: route.purpose,
    tripClass: route.tripClass,
    ...inVehicle(route, vehicleId, context),
    odoStart: startReading(record.segments, vehicleId, context),
    odoEnd: null,
    confirmedDistance: null,
    departure: null,
    arrival: null,
  });
}

/** A remembered route that had no vehicle takes the default one, like a new trip. */
export function recalled(route: Route, { defaultVehicleId }: TripContext): Route {
  return { ...route, vehicleId: route.vehicleId ?? defaultVehicleId ?? null };
}

export function addRoutes(
  record: JobRecord,
  routes: readonly Route[],
  context: TripContext,
  newId: () => string,
): JobRecord {
  return routes.reduce(
    (next, route) => addRoute(next, newId(), recalled(route, context), context),
    record,
  );
}

/** A new segment starts where the last one ended, in the same vehicle. */
export function onwardRoute(record: JobRecord, context: TripContext): Route {
  const last = record.segments.at(-1);
  return {
    from: last ? last.to : context.startPlace,
    to: '',
    purpose: '',
    tripClass: 'business',
    vehicleId: last ? last.vehicleId : context.usualVehicleId,
    distance: null,
    unit: context.unit,
  };
}

/** The way from the last segment's end to a place. Its distance is known only if it was driven. */
function routeTo({ segments }: JobRecord, place: string): Route | null {
  const last = segments.at(-1);
  if (!last || isBlank(place) || isBlank(last.to) || samePlace(place, last.to)) return null;
  const way = { from: last.to, to: place };
  const known = knownWay(segments, way);
  return {
    ...routeOf(last),
    ...way,
    distance: known?.distance ?? null,
    unit: known?.unit ?? last.unit,
  };
}

/** The way back to where the record began. */
export function returnRoute(record: JobRecord): Route | null {
  return routeTo(record, record.segments[0]?.from ?? '');
}

/** The way home, for a record that began somewhere else, such as at the last client. */
export function homewardRoute(record: JobRecord, { homePlace }: TripContext): Route | null {
  return samePlace(record.segments[0]?.from ?? '', homePlace) ? null : routeTo(record, homePlace);
}

export function isWayBack(there: Route, back: Route): boolean {
  return samePlace(back.from, there.to) && samePlace(back.to, there.from);
}

const UNEVEN_FACTOR = 3;

/** The way there, if it is so much shorter or longer than this way back that one may be a slip. */
export function unevenWayThere({ segments }: JobRecord, back: Segment): Distance | null {
  const there = segments[segments.indexOf(back) - 1];
  const driven = there && isWayBack(there, back) ? drivenIn(there) : null;
  const own = segmentDistance(back);
  if (!driven || !own) return null;
  const other = convertDistance(driven, back.unit);
  return Math.max(own, other) > UNEVEN_FACTOR * Math.min(own, other) ? driven : null;
}

/** The last of these drives with a distance, unless the two before it agree: then it was a detour. */
export function usualDrive(newestFirst: readonly Segment[]): Route | undefined {
  const [last, second, third] = newestFirst.map(routeOf).filter(({ distance }) => distance);
  const isDetour =
    last &&
    second &&
    third &&
    second.distance === third.distance &&
    second.unit === third.unit &&
    second.unit === last.unit;
  return isDetour ? { ...last, distance: second.distance } : last;
}

/** The latest of these segments that links two places, in either direction, and has a distance. */
export function knownWay(
  segments: readonly Segment[],
  { from, to }: Pick<Route, 'from' | 'to'>,
): Route | undefined {
  if (isBlank(from) || isBlank(to)) return undefined;
  return segments
    .map(routeOf)
    .reverse()
    .find(
      (route) =>
        route.distance !== null &&
        ((samePlace(route.from, from) && samePlace(route.to, to)) ||
          (samePlace(route.from, to) && samePlace(route.to, from))),
    );
}

/** What changes when a segment gets another vehicle. Readings that the user typed stay. */
export function vehicleChange(
  record: JobRecord,
  segment: Segment,
  vehicleId: string | null,
  context: TripContext,
): Partial<Segment> {
  const earlier = record.segments.slice(0, record.segments.indexOf(segment));
  const wasSuggested =
    isOpenToSuggestion(record, segment) &&
    [null, startReading(earlier, segment.vehicleId, context)].includes(segment.odoStart);
  const { distance, unit } = inVehicle(segment, vehicleId, context);
  return {
    vehicleId,
    unit,
    ...(distance !== segment.distance && { distance }),
    ...(wasSuggested && { odoStart: startReading(earlier, vehicleId, context) }),
  };
}
