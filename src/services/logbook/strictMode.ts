import { and, eq, gt, gte, isNull, or, sql as raw } from 'drizzle-orm';

import { corrections, periodLocks, records, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Vehicle } from '@/domain/directory';
import { Refusal } from '@/domain/refusal';

import { readSettings } from '../settings';
import type { Workspace } from '../workspace';
import { readDrives } from './drives';
import { readVehicle } from './read';

/** Whether a vehicle keeps a strict logbook, and where that begins. */
export type StrictMode = Pick<Vehicle, 'mode' | 'strictFrom' | 'strictFromOdo'>;

export const SIMPLE_MODE: StrictMode = { mode: 'simple', strictFrom: null, strictFromOdo: null };

const FIXED_BY_ENTRIES = ['mode', 'strictFrom', 'strictFromOdo', 'startOdo', 'unit'] as const;
// The plus keeps SQLite among the vehicle's segments.
const IS_FINAL = raw`+${records.status} = 'final'`;

export async function assertPro(sql: Sql): Promise<void> {
  if (!(await readSettings(sql)).proActive) throw new Refusal('proNeeded');
}

export async function hasLocks(sql: Sql, vehicleId: string): Promise<boolean> {
  return (await sql.$count(periodLocks, eq(periodLocks.vehicleId, vehicleId))) > 0;
}

/** Final segments, also voided and withdrawn ones, and locks all tie a logbook to its beginning. */
async function isLogbookFixed(sql: Sql, vehicle: Vehicle): Promise<boolean> {
  if (vehicle.mode !== 'strict') return false;
  const { date, odoStart } = tripSegments;
  const from = vehicle.strictFrom ?? '';
  const strictAndFinal = and(
    IS_FINAL,
    gte(date, from),
    or(gt(date, from), gte(odoStart, vehicle.strictFromOdo ?? 0)),
  );
  const withdrawn = and(eq(corrections.entityId, vehicle.id), eq(corrections.kind, 'remove'));
  return (
    (await readDrives(sql, vehicle.id, strictAndFinal, { limit: 1 })).length > 0 ||
    (await sql.$count(corrections, withdrawn)) > 0 ||
    hasLocks(sql, vehicle.id)
  );
}

export function loadIsLogbookFixed({ db }: Workspace, vehicleId: string): Promise<boolean> {
  return db.read(async (sql) => isLogbookFixed(sql, await readVehicle(sql, vehicleId)));
}

export async function assertModeAllows(
  sql: Sql,
  before: Vehicle | undefined,
  after: Omit<Vehicle, 'archived'>,
): Promise<void> {
  if (before && FIXED_BY_ENTRIES.every((key) => before[key] === after[key])) return;
  if (before && (await isLogbookFixed(sql, before))) throw new Refusal('logbookFixed');
  if (after.mode !== 'strict') return;
  if (before?.mode !== 'strict') await assertPro(sql);
  const firstReading = after.strictFrom === null ? after.startOdo : after.strictFromOdo;
  if (firstReading === null) throw new Refusal('readingNeeded');

  const withoutReadings = and(
    IS_FINAL,
    gte(tripSegments.date, after.strictFrom ?? ''),
    or(isNull(tripSegments.odoStart), isNull(tripSegments.odoEnd)),
  );
  if ((await readDrives(sql, after.id, withoutReadings, { limit: 1 })).length > 0)
    throw new Refusal('strictTooEarly');
}
