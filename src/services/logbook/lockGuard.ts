import { and, gte } from 'drizzle-orm';

import { inList, prepared, type Slots } from '@/db/prepared';
import { periodLocks } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { type Day, type Month, monthOf, monthRange, shiftDay } from '@/domain/days';
import type { PeriodLock } from '@/domain/directory';
import { sameData } from '@/domain/equality';
import { lengthOf } from '@/domain/logbook/chain';
import { isLockedOn } from '@/domain/record/protection';
import { Refusal } from '@/domain/refusal';

import { readChainEnd } from './chain';
import { readVehicle } from './read';

const selectLocks = prepared((sql, { ids, first }: Slots<{ ids: string; first: Month }>) => {
  const { vehicleId, month, lockedAt } = periodLocks;
  return sql
    .select({ vehicleId, month, lockedAt })
    .from(periodLocks)
    .where(and(inList(vehicleId, ids), gte(month, first)));
});

/** The locks of a day's month and of all later ones. */
export async function readLocksFrom(
  sql: Sql,
  vehicleIds: string[],
  day: Day,
): Promise<PeriodLock[]> {
  if (vehicleIds.length === 0) return [];
  return selectLocks(sql, { ids: JSON.stringify(vehicleIds), first: monthOf(day) });
}

/** What a month's first gap and first reading are worked out from. */
async function readStart(sql: Sql, { vehicleId, month }: PeriodLock): Promise<unknown> {
  const vehicle = await readVehicle(sql, vehicleId);
  const { expected, before, between } = await readChainEnd(sql, vehicle, monthRange(month).from);
  return expected === null ? null : [expected, !before, lengthOf(between)];
}

/**
 * A locked month goes on from the last reading before it, which may lie in a month that is not locked.
 * This refuses a write that moves that reading, and the caller's transaction takes the write back.
 */
export async function keepingLockedStarts(
  sql: Sql,
  locks: readonly PeriodLock[],
  write: () => Promise<unknown>,
): Promise<void> {
  const exposed = locks.filter(
    ({ vehicleId, month }) => !isLockedOn(locks, vehicleId, shiftDay(monthRange(month).from, -1)),
  );
  const readStarts = async (): Promise<unknown[]> => {
    const starts = [];
    for (const lock of exposed) starts.push(await readStart(sql, lock));
    return starts;
  };
  const before = await readStarts();
  await write();
  if (!sameData(before, await readStarts())) throw new Refusal('periodLocked');
}
