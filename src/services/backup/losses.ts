/** What a restore would take from the books, which are otherwise never undone. */
import { eq, sql as raw } from 'drizzle-orm';

import { corrections, periodLocks, records, vehicles } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Permanent } from '@/domain/backup';

export async function readPermanent(sql: Sql): Promise<Permanent> {
  const { vehicleId, month } = periodLocks;
  return {
    locks: await sql
      .select({ vehicleId, month, vehicle: vehicles.name })
      .from(periodLocks)
      .innerJoin(vehicles, eq(vehicles.id, vehicleId))
      .orderBy(month),
    corrections: await sql
      .select({
        groupId: corrections.groupId,
        reason: corrections.reason,
        reportNumber: records.reportNumber,
      })
      .from(corrections)
      .leftJoin(records, eq(records.id, corrections.recordId))
      // A renaming has no reason, and corrects nothing.
      .where(raw`${corrections.reason} <> ''`)
      .groupBy(corrections.groupId)
      .orderBy(raw`min(corrections.rowid) DESC`),
  };
}

export function missingFrom(backup: Permanent, live: Permanent): Permanent {
  const groups = new Set(backup.corrections.map(({ groupId }) => groupId));
  return {
    locks: live.locks.filter(
      (lock) =>
        !backup.locks.some(
          ({ vehicleId, month }) => vehicleId === lock.vehicleId && month === lock.month,
        ),
    ),
    corrections: live.corrections.filter(({ groupId }) => !groups.has(groupId)),
  };
}
