import { monthOf } from '../days';
import { byId, isStrictOn, type Directory, type PeriodLock } from '../directory';
import { sameData } from '../equality';
import type { JobRecord, Segment } from './types';

export function lockedSegments(
  record: Pick<JobRecord, 'date' | 'segments'>,
  locks: readonly PeriodLock[],
): Segment[] {
  const month = monthOf(record.date);
  return record.segments.filter((segment) =>
    locks.some((lock) => lock.vehicleId === segment.vehicleId && lock.month === month),
  );
}

/** Whether a write would alter a locked month, by any way in or out. Null is "no record". */
export function breaksLock(
  before: JobRecord | null,
  after: JobRecord | null,
  locks: readonly PeriodLock[],
): boolean {
  const locked = (record: JobRecord | null): unknown[] =>
    record
      ? lockedSegments(record, locks).map((segment) => [record.date, record.voidedAt, segment])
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
