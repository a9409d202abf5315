import { and, between, eq, isNull, lt, or, sql as raw } from 'drizzle-orm';

import { prepared, type Slots } from '@/db/prepared';
import { corrections, notedReadings, records, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { type Day, type DayRange, isWithin, monthOf, monthRange, shiftDay } from '@/domain/days';
import type { Vehicle } from '@/domain/directory';
import { type LoggedDrive, readingEntry } from '@/domain/logbook/chain';
import { type ChainEnd, type ChainStep, walkChain } from '@/domain/logbook/walk';
import type { Correction } from '@/domain/record/history';

import { toCorrection } from '../records/history';
import {
  firstReadingDays,
  lastReadingDays,
  readDrives,
  readDrivesIn,
  type ReadingDays,
  readNotedIn,
} from './drives';

const { date, odoStart } = tripSegments;
export const ALL_TIME: DayRange = { from: '0000-01-01', to: '9999-12-31' };
const NO_LIMIT = Number.MAX_SAFE_INTEGER;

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
  /** The last earlier day that has a reading, or else where the chain begins. */
  lastBefore(day: Day): Promise<Day>;
  /** The next later day that has a reading, or else the day itself. */
  nextAfter(day: Day): Promise<Day>;
}

async function chainReader(sql: Sql, vehicle: Vehicle, exceptId = ''): Promise<ChainReader> {
  const start = await readStrictStart(sql, vehicle);
  const strictFrom =
    vehicle.mode === 'strict' ? (vehicle.strictFrom ?? ALL_TIME.from) : ALL_TIME.to;
  const own = { vehicleId: vehicle.id, exceptId, strictFrom };
  const startIn = (range: DayRange): LoggedDrive[] =>
    start.filter((entry) => isWithin(entry.date, range));

  const within: ChainReader['within'] = async (range) => [
    ...startIn(range),
    ...(await readNotedIn(sql, { ...own, ...range })).map((row) => notedEntry(vehicle, row)),
    ...(await readDrivesIn(sql, { ...own, ...range })),
  ];
  const readDays = async (range: DayRange, outermost: ReadingDays): Promise<Day[]> => {
    const [found] = await outermost(sql, { ...own, ...range });
    return [startIn(range)[0]?.date, found?.driven, found?.noted]
      .flatMap((day) => day ?? [])
      .sort();
  };
  return {
    within,
    async lastBefore(day): Promise<Day> {
      if (day === ALL_TIME.from) return day;
      const earlier = { from: ALL_TIME.from, to: shiftDay(day, -1) };
      const last = (await readDays(earlier, lastReadingDays)).at(-1);
      return last ?? (vehicle.startOdo === null ? day : ALL_TIME.from);
    },
    async nextAfter(day): Promise<Day> {
      const [next] = await readDays({ from: shiftDay(day, 1), to: ALL_TIME.to }, firstReadingDays);
      return next ?? day;
    },
  };
}

/** A day of the chain, with what it follows and what follows it. */
export async function readAround(
  sql: Sql,
  vehicle: Vehicle,
  day: Day,
  exceptId?: string,
): Promise<LoggedDrive[]> {
  const chain = await chainReader(sql, vehicle, exceptId);
  return chain.within({ from: await chain.lastBefore(day), to: await chain.nextAfter(day) });
}

/** Where the chain stands as a day begins. */
export async function readChainEnd(
  sql: Sql,
  vehicle: Vehicle,
  day: Day,
  exceptId?: string,
): Promise<ChainEnd> {
  const chain = await chainReader(sql, vehicle, exceptId);
  const earlier = { from: await chain.lastBefore(day), to: shiftDay(day, -1) };
  return walkChain(vehicle, await chain.within(earlier)).end;
}

/** A step is the same whichever range it is read in. */
export async function readSteps(sql: Sql, vehicle: Vehicle, range: DayRange): Promise<ChainStep[]> {
  const chain = await chainReader(sql, vehicle);
  const drives = await chain.within(range);
  const isRead = drives.some(({ segment }) => segment.odoStart !== null);
  const from = isRead ? await chain.lastBefore(range.from) : range.from;
  const earlier =
    from < range.from ? await chain.within({ from, to: shiftDay(range.from, -1) }) : [];
  return walkChain(vehicle, [...earlier, ...drives]).steps.filter(
    (step) => step.date >= range.from,
  );
}

const selectNotes = prepared(
  (sql, near: Slots<{ vehicleId: string; lowest: number | null; highest: number | null }>) => {
    const found = raw`json_extract(${corrections.newValue}, '$[0].reading')`;
    const isNear = between(found, near.lowest, near.highest);
    return sql
      .select()
      .from(corrections)
      .where(
        and(eq(corrections.entityId, near.vehicleId), or(eq(corrections.kind, 'remove'), isNear)),
      )
      .orderBy(raw`rowid`);
  },
);

/** Oldest first: a vehicle's withdrawn segments, and the reasons for gaps near these start readings. */
export async function readNotes(
  sql: Sql,
  vehicleId: string,
  starts: readonly (number | null)[],
): Promise<Correction[]> {
  // Reasons pile up with the years, so those of other readings stay in the database.
  const sorted = starts.filter((start) => start !== null).sort((a, b) => a - b);
  const rows = await selectNotes(sql, {
    vehicleId,
    lowest: sorted[0] ?? null,
    highest: sorted.at(-1) ?? null,
  });
  return rows.map(toCorrection);
}
