import { and, asc, desc, eq, gt, gte, isNull, lt, ne, type SQL } from 'drizzle-orm';

import type { Sql } from '@/db/database';
import { corrections, records, tripSegments } from '@/db/schema';
import type { Day } from '@/domain/days';
import { isStrictOn, type Vehicle } from '@/domain/directory';
import { chainProblems } from '@/domain/logbook/finalizing';
import type { LoggedDrive } from '@/domain/logbook/logbook';
import type { Correction } from '@/domain/record/history';
import type { Problem } from '@/domain/record/problems';
import type { JobRecord } from '@/domain/record/types';

import { toCorrection } from '../records/history';
import { toSegment } from '../records/mapping';

const { date, odoStart, odoEnd, seq } = tripSegments;
const CHAIN_ORDER = [date, odoStart, odoEnd, records.createdAt, records.id, seq];
const IS_LINK = and(isNull(records.voidedAt), gte(odoEnd, odoStart));
const NO_LIMIT = Number.MAX_SAFE_INTEGER;

export async function readDrives(
  sql: Sql,
  vehicleId: string,
  where: SQL | undefined,
  { direction = asc, limit = NO_LIMIT } = {},
): Promise<LoggedDrive[]> {
  const rows = await sql
    .select({ row: tripSegments, status: records.status, voidedAt: records.voidedAt })
    .from(tripSegments)
    .innerJoin(records, eq(records.id, tripSegments.recordId))
    .where(and(eq(tripSegments.vehicleId, vehicleId), where))
    .orderBy(...CHAIN_ORDER.map((column) => direction(column)))
    .limit(limit);
  return rows.map(({ row, status, voidedAt }) => ({
    date: row.date,
    segment: toSegment(row),
    recordId: row.recordId,
    status: voidedAt === null ? status : 'voided',
  }));
}

/** The chain's last segment before a day, or none. */
export async function readPrevious(
  sql: Sql,
  vehicle: Vehicle,
  day: Day,
  only?: SQL,
): Promise<LoggedDrive[]> {
  if (!isStrictOn(vehicle, day)) return [];
  const earlier = and(IS_LINK, gte(date, vehicle.strictFrom ?? ''), lt(date, day), only);
  return readDrives(sql, vehicle.id, earlier, { direction: desc, limit: 1 });
}

/** The reasons for a vehicle's gaps and the segments taken out of its logbook, oldest first. */
export async function readNotes(sql: Sql, vehicleId: string): Promise<Correction[]> {
  const rows = await sql
    .select()
    .from(corrections)
    .where(and(eq(corrections.entityId, vehicleId), ne(corrections.kind, 'edit')))
    .orderBy(corrections.at, corrections.seq);
  return rows.map(toCorrection);
}

/** Where a record, stored or not, breaks a chain without a reason. It reads only its neighbours. */
export async function readChainProblems(
  sql: Sql,
  record: JobRecord,
  vehicles: readonly Vehicle[],
): Promise<Problem[]> {
  const others = and(IS_LINK, ne(tripSegments.recordId, record.id));
  const problems: Problem[] = [];
  for (const vehicle of vehicles) {
    const isDriven = record.segments.some(({ vehicleId }) => vehicleId === vehicle.id);
    if (!isDriven || !isStrictOn(vehicle, record.date)) continue;
    const drives = [
      ...(await readPrevious(sql, vehicle, record.date, others)),
      ...(await readDrives(sql, vehicle.id, and(others, eq(date, record.date)))),
      ...(await readDrives(sql, vehicle.id, and(others, gt(date, record.date)), { limit: 1 })),
    ];
    // The reasons grow with the years, so they are read only when there is something to explain.
    if (chainProblems(record, { vehicle, drives, notes: [] }).length === 0) continue;
    const notes = await readNotes(sql, vehicle.id);
    problems.push(...chainProblems(record, { vehicle, drives, notes }));
  }
  return problems;
}
