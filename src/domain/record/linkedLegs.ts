/** "Return trip" and Repeat copy one leg from another, so a slip in one is usually in both. */
import { byId } from '../directory';
import { convertDistance, hasBothReadings } from '../distance';
import { isBlank } from '../text';
import { patchRow } from './rows';
import { isWayBack, routeOf, samePlace, vehicleChange, type TripContext } from './routes';
import type { JobRecord, Segment } from './types';

/** A day's readings differ a little from a copied distance, which says nothing about the way back. */
const USUAL_SPREAD = 1.25;

/** One segment before and after a visit to its sheet. */
type Visit = [was: Segment, now: Segment];

function newDistance([was, now]: Visit, back: Segment): number | null {
  const [old, milli] = [routeOf(was).distance, routeOf(now).distance];
  if (!old || !milli || milli === old || back.odoEnd !== null) return null;
  const isFirstReading = hasBothReadings(now) && !hasBothReadings(was);
  const isSlight = isFirstReading && Math.max(old, milli) <= USUAL_SPREAD * Math.min(old, milli);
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

const OTHER_END = { odoStart: 'odoEnd', odoEnd: 'odoStart' } as const;

/** Moves the reading that the vehicle's nearest leg among `others` shared with this one's `end`. */
function withSharedReading(
  record: JobRecord,
  [was, now]: Visit,
  end: keyof typeof OTHER_END,
  others: readonly Segment[],
): JobRecord {
  const other = others.find(({ vehicleId }) => vehicleId === was.vehicleId);
  const wasShared =
    !!other && hasBothReadings(was) && hasBothReadings(other) && other[OTHER_END[end]] === was[end];
  const hasMoved = now.vehicleId === was.vehicleId && ![null, was[end]].includes(now[end]);
  return wasShared && hasMoved
    ? patchRow(record, 'segments', other.id, { [OTHER_END[end]]: now[end] })
    : record;
}

/**
 * Carries what changed in one segment since `opened` over to its way back, and to the readings that it
 * shares with the legs before and after. Gives the same record when nothing is linked.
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
  const earlier = opened.segments.slice(0, index).reverse();
  const started = withSharedReading(record, [was, now], 'odoStart', earlier);
  const joinedUp = withSharedReading(
    started,
    [was, now],
    'odoEnd',
    opened.segments.slice(index + 1),
  );
  return backWas ? withWayBack(joinedUp, [was, now], backWas, context) : joinedUp;
}
