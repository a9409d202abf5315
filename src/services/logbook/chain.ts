import { and, asc, between, desc, eq, isNull, lt, or, sql as raw, type SQL } from 'drizzle-orm';

import { corrections, notedReadings, records, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { MILLI } from '@/domain/arithmetic';
import { type Day, type DayRange, isWithin, monthOf, monthRange, shiftDay } from '@/domain/days';
import type { Vehicle } from '@/domain/directory';
import { LIMITS } from '@/domain/limits';
import { type LoggedDrive, readingEntry } from '@/domain/logbook/chain';
import { type ChainEnd, type ChainStep, walkChain } from '@/domain/logbook/walk';
import type { Correction } from '@/domain/record/history';

import { toCorrection } from '../records/history';
import { toSegment } from '../records/mapping';

const { date, odoStart, odoEnd, distanceMilli, confirmedMilli, seq } = tripSegments;
/** The chain keeps this order among the segments that its own rule cannot tell apart. */
const AS_ENTERED = [date, records.createdAt, records.id, seq];
export const ALL_TIME: DayRange = { from: '0000-01-01', to: '9999-12-31' };
const NO_LIMIT = Number.MAX_SAFE_INTEGER;

export async function readDrives(
  sql: Sql,
  vehicleId: string | null,
  where: SQL | undefined,
  { direction = asc, limit = NO_LIMIT } = {},
): Promise<LoggedDrive[]> {
  const rows = await sql
    .select({
      row: tripSegments,
      status: records.status,
      voidedAt: records.voidedAt,
      clientId: records.clientId,
      createdAt: records.createdAt,
    })
    .from(tripSegments)
    .innerJoin(records, eq(records.id, tripSegments.recordId))
    .where(and(raw`${tripSegments.vehicleId} IS ${vehicleId}`, where))
    .orderBy(...AS_ENTERED.map((column) => direction(column)))
    .limit(limit);
  return rows.map(({ row, status, voidedAt, ...header }) => ({
    ...header,
    date: row.date,
    segment: toSegment(row),
    recordId: row.recordId,
    status: voidedAt === null ? status : 'voided',
  }));
}

/** A reading on a month's first day, before any drive, is also the last one of the month before. */
export async function readPlaceInChain(
  sql: Sql,
  vehicleId: string,
  readOn: Day,
  reading: number,
): Promise<Day> {
  const eve = shiftDay(readOn, -1);
  if (monthOf(eve) === monthOf(readOn)) return readOn;
  const earlier = and(eq(date, readOn), lt(odoStart, reading), isNull(records.voidedAt));
  return (await readDrives(sql, vehicleId, earlier, { limit: 1 })).length > 0 ? readOn : eve;
}

/** The reading from which a vehicle became strict, if it did. */
async function readStrictStart(sql: Sql, vehicle: Vehicle): Promise<LoggedDrive[]> {
  const { id, strictFrom: readOn, strictFromOdo: reading } = vehicle;
  if (readOn === null || reading === null) return [];
  const day = await readPlaceInChain(sql, id, readOn, reading);
  return [
    readingEntry(vehicle, { id, reading, date: day, readOn, createdAt: 0, status: 'strictStart' }),
  ];
}

function notedEntry(
  vehicle: Vehicle,
  { vehicleId, ...row }: typeof notedReadings.$inferSelect,
): LoggedDrive {
  // A month's closing reading follows that day's drives, whenever they are entered.
  const closes = row.date === monthRange(monthOf(row.date)).to;
  return readingEntry(vehicle, {
    ...row,
    createdAt: closes ? NO_LIMIT : row.createdAt,
    status: 'noted',
  });
}

/** Reads stretches of one vehicle's chain, each of whole days. */
interface ChainReader {
  within(range: DayRange): Promise<LoggedDrive[]>;
  /** From the last earlier day that has a reading. */
  before(day: Day): Promise<LoggedDrive[]>;
  /** The next later day that has a reading. */
  after(day: Day): Promise<LoggedDrive[]>;
}

async function chainReader(sql: Sql, vehicle: Vehicle, only?: SQL): Promise<ChainReader> {
  const start = await readStrictStart(sql, vehicle);
  const isNoted = eq(notedReadings.vehicleId, vehicle.id);
  const length = raw`(${odoEnd} - ${odoStart})`;
  const strictFrom =
    vehicle.mode === 'strict' ? (vehicle.strictFrom ?? ALL_TIME.from) : ALL_TIME.to;
  // The segments that `walkChain` takes a reading from. The first term leads SQLite to their index.
  const isRead = and(
    only,
    isNull(records.voidedAt),
    raw`coalesce(${odoEnd}, ${odoStart}) IS NOT NULL
    AND (${length} BETWEEN 0 AND ${LIMITS.segmentDistance} OR ${length} * ${MILLI} = ${confirmedMilli}
      OR (${odoEnd} IS NULL AND ${distanceMilli} IS NOT NULL AND +${date} < ${strictFrom}))`,
  );

  const within: ChainReader['within'] = async ({ from, to }) => {
    const noted = await sql
      .select()
      .from(notedReadings)
      .where(and(isNoted, between(notedReadings.date, from, to)));
    return [
      ...start.filter((entry) => isWithin(entry.date, { from, to })),
      ...noted.map((row) => notedEntry(vehicle, row)),
      ...(await readDrives(sql, vehicle.id, and(only, between(date, from, to)))),
    ];
  };
  const readDays = async ({ from, to }: DayRange, direction: typeof asc): Promise<Day[]> => {
    const found = [
      ...start.filter((entry) => isWithin(entry.date, { from, to })),
      ...(await sql
        .select({ date: notedReadings.date })
        .from(notedReadings)
        .where(and(isNoted, between(notedReadings.date, from, to)))
        .orderBy(direction(notedReadings.date))
        .limit(1)),
      ...(await readDrives(sql, vehicle.id, and(isRead, between(date, from, to)), {
        direction,
        limit: 1,
      })),
    ];
    return found.map((entry) => entry.date).sort();
  };
  return {
    within,
    async before(day): Promise<LoggedDrive[]> {
      if (day === ALL_TIME.from) return [];
      const earlier = { from: ALL_TIME.from, to: shiftDay(day, -1) };
      const from = (await readDays(earlier, desc)).at(-1);
      if (from) return within({ ...earlier, from });
      return vehicle.startOdo === null ? [] : within(earlier);
    },
    async after(day): Promise<LoggedDrive[]> {
      const [next] = await readDays({ from: shiftDay(day, 1), to: ALL_TIME.to }, asc);
      return next ? within({ from: next, to: next }) : [];
    },
  };
}

/** A day of the chain, with what it follows and what follows it. */
export async function readAround(
  sql: Sql,
  vehicle: Vehicle,
  day: Day,
  only?: SQL,
): Promise<LoggedDrive[]> {
  const chain = await chainReader(sql, vehicle, only);
  return [
    ...(await chain.before(day)),
    ...(await chain.within({ from: day, to: day })),
    ...(await chain.after(day)),
  ];
}

/** Where the chain stands as a day begins. */
export async function readChainEnd(
  sql: Sql,
  vehicle: Vehicle,
  day: Day,
  only?: SQL,
): Promise<ChainEnd> {
  return walkChain(vehicle, await (await chainReader(sql, vehicle, only)).before(day)).end;
}

/** A step is the same whichever range it is read in. */
export async function readSteps(sql: Sql, vehicle: Vehicle, range: DayRange): Promise<ChainStep[]> {
  const chain = await chainReader(sql, vehicle);
  const drives = await chain.within(range);
  const isRead = drives.some(({ segment }) => segment.odoStart !== null);
  const earlier = isRead ? await chain.before(range.from) : [];
  return walkChain(vehicle, [...earlier, ...drives]).steps.filter(
    (step) => step.date >= range.from,
  );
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
