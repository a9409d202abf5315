import {
  and,
  asc,
  between,
  desc,
  eq,
  gt,
  gte,
  isNull,
  lt,
  ne,
  or,
  sql as raw,
  type SQL,
} from 'drizzle-orm';

import { corrections, records, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Day } from '@/domain/days';
import { isStrictOn, type Vehicle } from '@/domain/directory';
import { inChainOrder } from '@/domain/logbook/chain';
import { chainProblems } from '@/domain/logbook/finalizing';
import type { LoggedDrive } from '@/domain/logbook/logbook';
import type { Correction } from '@/domain/record/history';
import type { Problem } from '@/domain/record/problems';
import type { JobRecord } from '@/domain/record/types';

import { toCorrection } from '../records/history';
import { toSegment } from '../records/mapping';

const { date, odoStart, odoEnd, seq } = tripSegments;
/** `inChainOrder` keeps this order among the segments that its own rule cannot tell apart. */
const AS_ENTERED = [date, records.createdAt, records.id, seq];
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
    .orderBy(...AS_ENTERED.map((column) => direction(column)))
    .limit(limit);
  return rows.map(({ row, status, voidedAt }) => ({
    date: row.date,
    segment: toSegment(row),
    recordId: row.recordId,
    status: voidedAt === null ? status : 'voided',
  }));
}

/** The links of the earliest or latest day that has any, in the order of the chain. */
async function readOuterDay(
  sql: Sql,
  vehicleId: string,
  where: SQL | undefined,
  direction: typeof asc,
): Promise<LoggedDrive[]> {
  const [any] = await readDrives(sql, vehicleId, where, { direction, limit: 1 });
  return any ? inChainOrder(await readDrives(sql, vehicleId, and(eq(date, any.date), where))) : [];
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
  return (await readOuterDay(sql, vehicle.id, earlier, desc)).slice(-1);
}

/** Oldest first: a vehicle's withdrawn segments, and the reasons for gaps near these start readings. */
export async function readNotes(
  sql: Sql,
  vehicleId: string,
  starts: readonly (number | null)[],
): Promise<Correction[]> {
  // Reasons pile up with the years, so those of other readings stay in the database.
  const sorted = starts.filter((start) => start !== null).sort((a, b) => a - b);
  const found = raw`json_extract(${corrections.newValue}, '$[0].reading')`;
  const isNear = between(found, sorted[0] ?? null, sorted.at(-1) ?? null);
  const rows = await sql
    .select()
    .from(corrections)
    .where(and(eq(corrections.entityId, vehicleId), or(eq(corrections.kind, 'remove'), isNear)))
    .orderBy(raw`rowid`);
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
      ...(await readOuterDay(sql, vehicle.id, and(others, gt(date, record.date)), asc)),
    ];
    const breaks = chainProblems(record, { vehicle, drives, notes: [] });
    if (breaks.length === 0) continue;
    const notes = await readNotes(
      sql,
      vehicle.id,
      breaks.map(({ gap }) => gap?.found ?? null),
    );
    problems.push(...chainProblems(record, { vehicle, drives, notes }));
  }
  return problems;
}
