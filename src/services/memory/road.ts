import { and, between, desc, eq, exists, lt, ne, or, type SQL, sql as raw } from 'drizzle-orm';

import { prepared, type PreparedQuery, type Slots } from '@/db/prepared';
import { clients, notedReadings, projects, records, settings, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { type Day, type DayRange, shiftDay } from '@/domain/days';
import { isStrictOn, PRIVATE_CLIENT_ID, type Vehicle } from '@/domain/directory';
import { needsLongConfirmation } from '@/domain/distance';
import type { JobRecord, Segment } from '@/domain/record/types';
import type { KnownDrive, Memory, Odometer, RoadMemory } from '@/domain/suggestions/memory';
import { fold } from '@/domain/text';

import { readFleet } from '../fleet';
import { readChainEnd } from '../logbook/chain';
import { readLocksFrom } from '../logbook/lockGuard';
import { SEGMENT } from '../records/shapes';
import { readSettings } from '../settings';
import { otherRecords, teaching } from './teaching';

const LOOK_BACK_DAYS = 60;
const LAST_DRIVEN_FIRST = [
  desc(tripSegments.date),
  desc(records.createdAt),
  desc(tripSegments.seq),
];
const READING = raw`coalesce(${tripSegments.odoEnd}, ${tripSegments.odoStart})`;

interface StoredDrive extends KnownDrive {
  date: Day;
  createdAt: number;
}

/** A prepared query for segments. */
function drivesWhere<Values>(
  where: (slots: Slots<Values>, sql: Sql) => SQL | undefined,
  order: SQL[],
  limit: number,
): PreparedQuery<Values, StoredDrive[]> {
  const select = prepared((sql, slots: Slots<Values>) =>
    sql
      .select({
        segment: SEGMENT,
        date: tripSegments.date,
        clientId: records.clientId,
        createdAt: records.createdAt,
      })
      .from(tripSegments)
      .innerJoin(records, eq(records.id, tripSegments.recordId))
      .where(where(slots, sql))
      .orderBy(...order)
      .limit(limit),
  );
  return async (sql, values) =>
    (await select(sql, values)).map(({ segment, clientId, createdAt, date }) =>
      Object.assign(segment, { clientId, createdAt, date }),
    );
}

/** A vehicle on the date of the draft with this id. */
interface VehicleDay {
  vehicleId: string;
  id: string;
  date: Day;
}

const selectAround = prepared((sql, { vehicleId, id, date }: Slots<VehicleDay>) => {
  const driven = raw`FROM ${tripSegments} CROSS JOIN ${records} ON ${records.id} = ${tripSegments.recordId}
    WHERE ${tripSegments.vehicleId} = ${vehicleId} AND ${otherRecords(id)}`;
  const isRead = raw`SELECT ${tripSegments.odoEnd} IS NOT NULL ${driven} AND ${tripSegments.date} < ${date}
    ORDER BY ${raw.join(LAST_DRIVEN_FIRST, raw`, `)} LIMIT 1`;
  const nextStart = raw`SELECT ${tripSegments.odoStart} ${driven} AND ${tripSegments.date} > ${date}
    ORDER BY ${tripSegments.date}, ${tripSegments.odoStart} LIMIT 1`;
  return sql
    .select({
      isRead: raw<number | null>`(${isRead})`,
      nextStart: raw<number | null>`(${nextStart})`,
      hasNoted: exists(
        sql.select().from(notedReadings).where(eq(notedReadings.vehicleId, vehicleId)),
      ),
    })
    .from(settings);
});

const readLastReadings = drivesWhere<VehicleDay>(
  ({ vehicleId, id, date }) =>
    and(
      eq(tripSegments.vehicleId, vehicleId),
      lt(tripSegments.date, date),
      otherRecords(id),
      raw`${READING} IS NOT NULL`,
    ),
  [desc(tripSegments.date), desc(READING)],
  5,
);

const selectLastNoted = prepared(
  (sql, { vehicleId, from, to }: Slots<DayRange & { vehicleId: string }>) =>
    sql
      .select()
      .from(notedReadings)
      .where(and(eq(notedReadings.vehicleId, vehicleId), between(notedReadings.date, from, to)))
      .orderBy(desc(notedReadings.date), desc(notedReadings.reading))
      .limit(5),
);

async function readOdometer(
  sql: Sql,
  vehicle: Vehicle,
  { id, date }: JobRecord,
): Promise<Odometer> {
  const vehicleId = vehicle.id;
  const [around] = await selectAround(sql, { vehicleId, id, date });
  const latest = await readLastReadings(sql, { vehicleId, id, date });
  // A slipped digit that waits in a draft is no reading to go on from.
  const read = latest.find((drive) => !needsLongConfirmation(drive));
  const noted = around?.hasNoted
    ? await selectLastNoted(sql, { vehicleId, from: read?.date ?? '', to: date })
    : [];
  const driveEnd = read?.odoEnd ?? read?.odoStart;
  const stated = noted.find((note) => note.date < date && note.reading >= (driveEnd ?? 0));
  const last = stated ?? read;
  const begins = isStrictOn(vehicle, date) && !(last && isStrictOn(vehicle, last.date));
  const reading =
    (begins ? vehicle.strictFromOdo : null) ?? stated?.reading ?? driveEnd ?? vehicle.startOdo;
  const isCurrent =
    begins ||
    around?.isRead !== 0 ||
    (!!stated && (await readChainEnd(sql, vehicle, date, id)).between.length === 0);
  const { strictFrom, strictFromOdo } = vehicle;
  const strictStart =
    date === strictFrom && strictFromOdo !== null
      ? { reading: strictFromOdo, createdAt: 0 }
      : undefined;
  return {
    opening: reading === null ? undefined : { reading, isCurrent },
    parkedAt: read && !stated && isStrictOn(vehicle, read.date) ? read.to : undefined,
    noted: noted.find((note) => note.date === date) ?? strictStart,
    nextStart: around?.nextStart ?? null,
  };
}

const selectIsCustomers = prepared((sql, { place }: Slots<{ place: string }>) => {
  const named = raw`SELECT 1 FROM ${clients} WHERE ${place} COLLATE NOCASE IN (${clients.address}, ${clients.name})
    UNION ALL SELECT 1 FROM ${projects} WHERE ${place} COLLATE NOCASE = ${projects.site}`;
  return sql.select({ isCustomers: raw<number>`EXISTS (${named})` }).from(settings);
});

/** Where a day began, unless that is a customer's place. */
async function likelyHome(sql: Sql, day: readonly Segment[]): Promise<string> {
  const place = day[0]?.from ?? '';
  const [found] = await selectIsCustomers(sql, { place });
  return found?.isCustomers ? '' : place;
}

const readLastDayIn = drivesWhere<DayRange & { id: string }>(
  ({ id, from, to }, sql) => {
    const lastDate = sql
      .select({ date: records.date })
      .from(records)
      .crossJoin(tripSegments)
      .where(
        and(
          between(records.date, from, to),
          eq(tripSegments.recordId, records.id),
          otherRecords(id),
        ),
      )
      .orderBy(desc(records.date))
      .limit(1);
    return and(eq(records.date, lastDate), otherRecords(id));
  },
  [raw`${records.createdAt}, ${records.stopRank}, ${tripSegments.seq}`],
  Number.MAX_SAFE_INTEGER,
);

/** The segments of the last day of driving up to a date, as they were entered. */
function readLastDay(sql: Sql, id: string, date: Day): Promise<StoredDrive[]> {
  return readLastDayIn(sql, { id, from: shiftDay(date, -LOOK_BACK_DAYS), to: date });
}

export async function readHomePlace(sql: Sql, homeBase: string, date: Day): Promise<string> {
  return homeBase || likelyHome(sql, await readLastDay(sql, '', date));
}

export async function readRoad(sql: Sql, draft: JobRecord): Promise<RoadMemory> {
  const { id, date, createdAt } = draft;
  const { homeBase, defaultVehicleId, unit } = await readSettings(sql);
  const fleet = await readFleet(sql);
  const lastDay = await readLastDay(sql, id, date);

  const drives = lastDay.filter((drive) => drive.date === date);

  const odometers: RoadMemory['odometers'] = {};
  for (const vehicle of fleet.filter(({ archived }) => !archived))
    odometers[vehicle.id] = await readOdometer(sql, vehicle, draft);
  const strictIds = fleet.filter(({ mode }) => mode === 'strict').map((vehicle) => vehicle.id);
  return {
    date,
    vehicles: fleet,
    locks: await readLocksFrom(sql, strictIds, date),
    defaultVehicleId,
    lastVehicleId: lastDay.at(-1)?.vehicleId ?? null,
    unit,
    homePlace: homeBase || (await likelyHome(sql, lastDay)),
    drives,
    earlierDrives: drives.filter((drive) => drive.createdAt <= createdAt),
    odometers,
  };
}

const readLastDrives = drivesWhere<
  Pick<JobRecord, 'id' | 'clientId'> & { from: string; to: string }
>(
  ({ id, clientId, from, to }) =>
    and(
      eq(tripSegments.fromKey, from),
      eq(tripSegments.toKey, to),
      teaching(id),
      // A private drive teaches a way only to other drives without a client.
      or(ne(tripSegments.tripClass, 'private'), raw`${clientId} = ${PRIVATE_CLIENT_ID}`),
    ),
  LAST_DRIVEN_FIRST,
  5,
);

export async function readWay(
  sql: Sql,
  { id, clientId }: JobRecord,
  { from, to }: Segment,
): Promise<Memory['ways'][string]> {
  const driven = (start: string, end: string): Promise<KnownDrive[]> =>
    readLastDrives(sql, { id, clientId, from: fold(start), to: fold(end) });
  const there = await driven(from, to);
  return { there, back: there.length > 0 ? [] : await driven(to, from) };
}
