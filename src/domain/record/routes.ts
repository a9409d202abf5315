import {
  convertDistance,
  type Distance,
  drivenIn,
  needsLongConfirmation,
  segmentDistance,
} from '../distance';
import type { DistanceUnit } from '../distanceUnits';
import { fold, isBlank } from '../text';
import type { JobRecord, Segment } from './types';

/** What carries over from one drive to another. Readings never do. */
export type Route = Pick<
  Segment,
  'from' | 'to' | 'purpose' | 'tripClass' | 'vehicleId' | 'distance' | 'unit'
>;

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
  return a === b || fold(a) === fold(b);
}

export function routeLabel({ from, to }: Pick<Route, 'from' | 'to'>): string {
  return isBlank(from + to) ? '' : `${from.trim() || '…'} → ${to.trim() || '…'}`;
}

/** A distance keeps its length in another unit. */
export function inUnitOf(leg: Segment, unit: DistanceUnit): Segment {
  if (unit === leg.unit) return leg;
  const distance = leg.distance && convertDistance({ milli: leg.distance, unit: leg.unit }, unit);
  return { ...leg, unit, distance: distance || null };
}

/** Where the leg before ended, if this one starts somewhere else. */
export function unjoinedPlace({ segments }: JobRecord, leg: Segment): string | null {
  const ended = segments[segments.indexOf(leg) - 1]?.to ?? '';
  return isBlank(ended) || isBlank(leg.from) || samePlace(ended, leg.from) ? null : ended;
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
export function usualDrive(newestFirst: Iterable<Segment>): Route | undefined {
  const measured: Route[] = [];
  for (const segment of newestFirst) {
    const route = routeOf(segment);
    if (route.distance && measured.push(route) === 3) break;
  }
  const [last, second, third] = measured;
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
