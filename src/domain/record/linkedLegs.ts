/** "Return trip" and Repeat copy one leg from another, so a slip in one is usually in both. */
import { byId } from '../directory';
import { convertDistance, hasBothReadings } from '../distance';
import { isBlank } from '../text';
import { patchRow } from './rows';
import { isWayBack, routeOf, samePlace, vehicleChange, type TripContext } from './routes';
import type { JobRecord, Segment } from './types';

/** Readings differ a little from day to day, which says nothing about the way back. */
const USUAL_SPREAD = 1.25;

/** One segment before and after a visit to its sheet. */
type Visit = [was: Segment, now: Segment];

function newDistance([was, now]: Visit, back: Segment): number | null {
  const [old, milli] = [routeOf(was).distance, routeOf(now).distance];
  if (!old || !milli || milli === old || back.odoEnd !== null) return null;
  const isSlight =
    hasBothReadings(now) && Math.max(old, milli) <= USUAL_SPREAD * Math.min(old, milli);
  return isSlight ? null : milli;
}

function withWayBack(
  record: JobRecord,
  [was, now]: Visit,
  backWas: Segment,
  context: TripContext,
): JobRecord {
  const back = byId(record.segments, backWas.id);
  if (!back || isBlank(was.to) || !isWayBack(was, backWas)) return record;
  const follows = (name: 'tripClass' | 'purpose' | 'vehicleId'): boolean =>
    back[name] === was[name] && now[name] !== was[name];
  const patch: Partial<Segment> = {
    ...(!samePlace(now.to, was.to) && { from: now.to }),
    ...(!samePlace(now.from, was.from) && { to: now.from }),
    ...(follows('tripClass') && { tripClass: now.tripClass }),
    ...(follows('purpose') && { purpose: now.purpose }),
    ...(follows('vehicleId') && vehicleChange(record, back, now.vehicleId, context)),
  };
  const milli = backWas.distance === routeOf(was).distance && newDistance([was, now], back);
  if (milli) patch.distance = convertDistance({ milli, unit: now.unit }, patch.unit ?? back.unit);
  return Object.keys(patch).length > 0 ? patchRow(record, 'segments', back.id, patch) : record;
}

function withEarlierEnd(
  record: JobRecord,
  [was, now]: Visit,
  earlier: readonly Segment[],
): JobRecord {
  const previous = earlier.filter(({ vehicleId }) => vehicleId === was.vehicleId).at(-1);
  const wasShared = hasBothReadings(was) && previous?.odoEnd === was.odoStart;
  const hasMoved = now.vehicleId === was.vehicleId && ![null, was.odoStart].includes(now.odoStart);
  return previous && wasShared && hasMoved
    ? patchRow(record, 'segments', previous.id, { odoEnd: now.odoStart })
    : record;
}

/**
 * Carries what changed in one segment since `opened` over to its way back, and to the end of the leg
 * before. Gives the same record when nothing is linked.
 */
export function withLinkedLegs(
  opened: JobRecord,
  record: JobRecord,
  id: string,
  context: TripContext,
): JobRecord {
  const index = opened.segments.findIndex((segment) => segment.id === id);
  const [was, backWas] = [opened.segments[index], opened.segments[index + 1]];
  const now = byId(record.segments, id);
  if (!was || !now) return record;
  const joinedUp = withEarlierEnd(record, [was, now], opened.segments.slice(0, index));
  return backWas ? withWayBack(joinedUp, [was, now], backWas, context) : joinedUp;
}
