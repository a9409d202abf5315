/** Follows a vehicle's odometer from reading to reading. */
import { MILLI } from '../arithmetic';
import { isStrictOn, type Vehicle } from '../directory';
import { countedDistance } from '../distance';
import { groupBy } from '../grouping';
import { inChainOrder, isOverlap, type Joint, lengthOf, type LoggedDrive } from './chain';

export interface ChainStep extends LoggedDrive {
  /** Null for a drive without readings, and for the chain's first reading. */
  joint: Joint | null;
  /** The reading that the chain goes on from. Null for a drive without readings. */
  reached: number | null;
}

/** All that the rest of a chain depends on. */
export interface ChainEnd extends Pick<Joint, 'before' | 'between'> {
  expected: number | null;
}

/** Spelled out, since a spread takes a third of the walk's time. */
function stepOf(drive: LoggedDrive, joint: Joint | null, reached: number | null): ChainStep {
  const { date, segment, recordId, clientId, reportNumber, status, createdAt, readOn } = drive;
  return {
    date,
    segment,
    recordId,
    clientId,
    reportNumber,
    status,
    createdAt,
    readOn,
    joint,
    reached,
  };
}

/** Outside a strict logbook, a start reading with a distance is a reading too. */
function readingsOf(
  vehicle: Vehicle,
  { date, segment, status }: LoggedDrive,
): [number, number] | null {
  const { odoStart, odoEnd } = segment;
  if (status === 'voided' || odoStart === null || !countedDistance(segment)) return null;
  return odoEnd === null && isStrictOn(vehicle, date) ? null : [odoStart, odoEnd ?? odoStart];
}

/**
 * A drive without a start reading goes where that day's readings leave room for most of it. Failing
 * that, it goes before or after them all, as it was entered.
 */
function inDayOrder(vehicle: Vehicle, day: readonly LoggedDrive[]): LoggedDrive[] {
  const entered = [...day].sort((a, b) => a.createdAt - b.createdAt);
  const placed = inChainOrder(entered.filter(({ segment }) => segment.odoStart !== null));
  const firstPlaced = entered.findIndex(({ segment }) => segment.odoStart !== null);
  const roomFor = (drive: LoggedDrive): number => {
    let reached = Infinity;
    return placed.findIndex((next) => {
      const start = readingsOf(vehicle, next)?.[0];
      if (start !== undefined && start * MILLI - reached > lengthOf([drive]) / 2) return true;
      if (next.status !== 'voided')
        reached = (start === undefined ? reached : start * MILLI) + lengthOf([next]);
      return false;
    });
  };
  const leading: LoggedDrive[] = [];
  for (const [index, drive] of entered.entries()) {
    if (drive.segment.odoStart !== null) continue;
    const place = roomFor(drive);
    if (place >= 0) placed.splice(place, 0, drive);
    else (index < firstPlaced ? leading : placed).push(drive);
  }
  return [...leading, ...placed];
}

/** On its first day, a strict logbook begins at its reading: what was driven earlier that day precedes it. */
function mustMeet(vehicle: Vehicle, joint: Omit<Joint, 'isStrict'>): boolean {
  const { before, after, found } = joint;
  if (!isStrictOn(vehicle, after.date)) return false;
  if (after.status === 'strictStart') return isOverlap(joint) && before?.date === after.date;
  return (
    after.date !== vehicle.strictFrom ||
    found >= (vehicle.strictFromOdo ?? 0) ||
    (!!before && isOverlap(joint))
  );
}

/** `drives` are whole days. The first of their readings follows the vehicle's start odometer. */
export function walkChain(
  vehicle: Vehicle,
  drives: readonly LoggedDrive[],
): { steps: ChainStep[]; end: ChainEnd } {
  let end: ChainEnd = { expected: vehicle.startOdo, before: null, between: [] };
  const days = groupBy(drives, ({ date }) => date).sort(([a], [b]) => (a < b ? -1 : 1));
  const steps = days
    .flatMap(([, day]) => inDayOrder(vehicle, day))
    .map((after): ChainStep => {
      const readings = readingsOf(vehicle, after);
      if (!readings) {
        if (after.status !== 'voided') end.between.push(after);
        return stepOf(after, null, null);
      }
      const [found, reached] = readings;
      const { expected, before, between } = end;
      const joint =
        expected === null ? null : { expected, before, between, found, after, isStrict: false };
      if (joint) joint.isStrict = mustMeet(vehicle, joint);
      end = {
        expected: reached,
        before: after,
        between: after.segment.odoEnd === null ? [after] : [],
      };
      // A simple vehicle's start odometer has no date, so older trips may be entered below it.
      const isOlder = joint && !joint.before && !joint.isStrict && isOverlap(joint);
      return stepOf(after, isOlder ? null : joint, reached);
    });
  return { steps, end };
}
