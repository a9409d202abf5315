/** The queries that a vehicle's chain is read with. */
import { and, asc, between, desc, eq, isNull, ne, sql as raw, type SQL } from 'drizzle-orm';

import { jsonObject } from '@/db/jsonRows';
import { prepared, type PreparedQuery, type Slot, type Slots } from '@/db/prepared';
import { notedReadings, records, tripSegments, vehicles } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { MILLI } from '@/domain/arithmetic';
import type { Day, DayRange } from '@/domain/days';
import { LIMITS } from '@/domain/limits';
import type { LoggedDrive } from '@/domain/logbook/chain';

import { SEGMENT } from '../records/shapes';

const { date, odoStart, odoEnd, distanceMilli, confirmedMilli, seq } = tripSegments;

/** Some whole days of one vehicle. */
export interface Stretch extends DayRange {
  vehicleId: string;
  /** The record whose segments are left out. */
  exceptId: string;
}

const DRIVE = jsonObject<LoggedDrive>({
  date,
  segment: SEGMENT,
  recordId: records.id,
  clientId: records.clientId,
  reportNumber: records.reportNumber,
  status: raw`iif(${records.voidedAt} IS NULL, ${records.status}, 'voided')`,
  createdAt: records.createdAt,
});

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
function drivesQuery(sql: Sql, vehicleId: string | null | Slot<string>, where: SQL | undefined) {
  return (
    sql
      .select({ drive: DRIVE })
      .from(tripSegments)
      .innerJoin(records, eq(records.id, tripSegments.recordId))
      .where(and(raw`${tripSegments.vehicleId} IS ${vehicleId}`, where))
      // The chain keeps this order among the segments that its own rule cannot tell apart.
      .orderBy(date, records.createdAt, records.id, seq)
  );
}

export async function readDrives(
  sql: Sql,
  vehicleId: string | null,
  where: SQL | undefined,
  { limit = Number.MAX_SAFE_INTEGER } = {},
): Promise<LoggedDrive[]> {
  return (await drivesQuery(sql, vehicleId, where).limit(limit)).map(({ drive }) => drive);
}

const isDrivenIn = ({ from, to, exceptId }: Slots<Stretch>): SQL | undefined =>
  and(between(date, from, to), ne(tripSegments.recordId, exceptId));

const isNotedIn = ({ vehicleId, from, to }: Slots<Stretch>): SQL | undefined =>
  and(eq(notedReadings.vehicleId, vehicleId), between(notedReadings.date, from, to));

const selectDrives = prepared((sql, stretch: Slots<Stretch>) =>
  drivesQuery(sql, stretch.vehicleId, isDrivenIn(stretch)),
);

export async function readDrivesIn(sql: Sql, stretch: Stretch): Promise<LoggedDrive[]> {
  return (await selectDrives(sql, stretch)).map(({ drive }) => drive);
}

export const readNotedIn = prepared((sql, stretch: Slots<Stretch>) =>
  sql.select().from(notedReadings).where(isNotedIn(stretch)),
);

/** The outermost day with a drive's reading, and that with a noted one. */
export type ReadingDays = PreparedQuery<
  Stretch & { strictFrom: Day },
  { driven: Day | null; noted: Day | null }[]
>;

const readingDays = (direction: typeof asc): ReadingDays =>
  prepared((sql, stretch) => {
    const length = raw`(${odoEnd} - ${odoStart})`;
    // The segments that `walkChain` takes a reading from. The first term leads SQLite to their index.
    const isRead = raw`coalesce(${odoEnd}, ${odoStart}) IS NOT NULL
      AND (${length} BETWEEN 0 AND ${LIMITS.segmentDistance} OR ${length} * ${MILLI} = ${confirmedMilli}
        OR (${odoEnd} IS NULL AND ${distanceMilli} IS NOT NULL AND +${date} < ${stretch.strictFrom}))`;
    const isOwn = eq(tripSegments.vehicleId, stretch.vehicleId);
    const driven = sql
      .select({ date })
      .from(tripSegments)
      .innerJoin(records, eq(records.id, tripSegments.recordId))
      .where(and(isOwn, isDrivenIn(stretch), isNull(records.voidedAt), isRead))
      .orderBy(direction(date))
      .limit(1);
    const noted = sql
      .select({ date: notedReadings.date })
      .from(notedReadings)
      .where(isNotedIn(stretch))
      .orderBy(direction(notedReadings.date))
      .limit(1);
    return sql
      .select({ driven: raw<Day | null>`${driven}`, noted: raw<Day | null>`${noted}` })
      .from(vehicles)
      .where(eq(vehicles.id, stretch.vehicleId));
  });

export const firstReadingDays = readingDays(asc);
export const lastReadingDays = readingDays(desc);
