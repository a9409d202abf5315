import { millisecondsInMinute } from 'date-fns/constants';

import { type Day, monthOf } from '../days';
import { byId, type Directory, isStrictOn, type PeriodLock } from '../directory';
import { sameData } from '../equality';
import type { JobRecord, Segment } from './types';

export function lockOn(
  locks: readonly PeriodLock[],
  vehicleId: string | null,
  day: Day,
): PeriodLock | undefined {
  const month = monthOf(day);
  return locks.find((lock) => lock.month === month && lock.vehicleId === vehicleId);
}

export function isLockedOn(
  locks: readonly PeriodLock[],
  vehicleId: string | null,
  day: Day,
): boolean {
  return !!lockOn(locks, vehicleId, day);
}

export function lockedSegments(record: JobRecord, locks: readonly PeriodLock[]): Segment[] {
  return record.segments.filter(({ vehicleId }) => isLockedOn(locks, vehicleId, record.date));
}

/** Whether a write would alter a locked month, by any way in or out. Null is "no record". */
export function breaksLock(
  before: JobRecord | null,
  after: JobRecord | null,
  locks: readonly PeriodLock[],
): boolean {
  const locked = (record: JobRecord | null): unknown[] =>
    record
      ? lockedSegments(record, locks).map((segment) => [
          record.date,
          record.voidedAt,
          record.clientId,
          record.projectId,
          segment,
        ])
      : [];
  return !sameData(locked(before), locked(after));
}

/** How a record may leave the books. */
export type Removal = 'discard' | 'delete' | 'void' | 'locked';

export function removalOf(
  record: JobRecord,
  { vehicles, locks }: Pick<Directory, 'vehicles' | 'locks'>,
): Removal {
  if (record.status === 'draft') return 'discard';
  if (lockedSegments(record, locks).length > 0) return 'locked';
  const isStrict = record.segments.some(({ vehicleId }) =>
    isStrictOn(byId(vehicles, vehicleId), record.date),
  );
  return isStrict ? 'void' : 'delete';
}

const RETRACT_MINUTES = 10;

/** A trip that a tour made final by itself can be taken back for a moment. After that it stands. */
export function mayBeRetracted({ finalizedAt, stopRank }: JobRecord, now: number): boolean {
  if (finalizedAt === null) return true;
  return (
    stopRank !== null &&
    now >= finalizedAt &&
    now - finalizedAt <= RETRACT_MINUTES * millisecondsInMinute
  );
}
