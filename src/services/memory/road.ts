import { and, between, desc, eq, lt, ne, sql as raw, type SQL } from 'drizzle-orm';

import {
  clients,
  notedReadings,
  projects,
  records,
  settings,
  tripSegments,
  vehicles,
} from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { type Day, shiftDay } from '@/domain/days';
import { isStrictOn, PRIVATE_CLIENT_ID, type Vehicle } from '@/domain/directory';
import { needsLongConfirmation } from '@/domain/distance';
import type { JobRecord, Segment } from '@/domain/record/types';
import type { KnownDrive, Memory, Odometer, RoadMemory } from '@/domain/suggestions/memory';
import { fold } from '@/domain/text';

import { readChainEnd } from '../logbook/chain';
import { readLocksFrom } from '../logbook/lockGuard';
import { toSegment } from '../records/mapping';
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

async function readSegments(
  sql: Sql,
  where: SQL | undefined,
  order: SQL[],
  limit: number,
): Promise<StoredDrive[]> {
  const rows = await sql
    .select({ segment: tripSegments, clientId: records.clientId, createdAt: records.createdAt })
    .from(tripSegments)
    .innerJoin(records, eq(records.id, tripSegments.recordId))
    .where(where)
    .orderBy(...order)
    .limit(limit);
  return rows.map(({ segment, ...header }) => ({
    ...toSegment(segment),
    ...header,
    date: segment.date,
  }));
}

async function readOdometer(
  sql: Sql,
  vehicle: Vehicle,
  { id, date }: JobRecord,
): Promise<Odometer> {
  const driven = raw`FROM ${tripSegments} CROSS JOIN ${records} ON ${records.id} = ${tripSegments.recordId}
    WHERE ${tripSegments.vehicleId} = ${vehicle.id} AND ${otherRecords(id)}`;
  const [[isRead, nextStart] = []] = await sql.values<(number | null)[]>(raw`SELECT
    (SELECT ${tripSegments.odoEnd} IS NOT NULL ${driven} AND ${tripSegments.date} < ${date}
      ORDER BY ${raw.join(LAST_DRIVEN_FIRST, raw`, `)} LIMIT 1) AS is_read,
    (SELECT ${tripSegments.odoStart} ${driven} AND ${tripSegments.date} > ${date}
      ORDER BY ${tripSegments.date}, ${tripSegments.odoStart} LIMIT 1) AS next_start
    FROM ${settings}`);
  const before = and(
    eq(tripSegments.vehicleId, vehicle.id),
    lt(tripSegments.date, date),
    otherRecords(id),
  );
  const latest = await readSegments(
    sql,
    and(before, raw`${READING} IS NOT NULL`),
    [desc(tripSegments.date), desc(READING)],
    5,
  );
  // A slipped digit that waits in a draft is no reading to go on from.
  const read = latest.find((drive) => !needsLongConfirmation(drive));
  const noted = await sql
    .select()
    .from(notedReadings)
    .where(
      and(
        eq(notedReadings.vehicleId, vehicle.id),
        between(notedReadings.date, read?.date ?? '', date),
      ),
    )
    .orderBy(desc(notedReadings.date), desc(notedReadings.reading))
    .limit(5);
  const driveEnd = read?.odoEnd ?? read?.odoStart;
  const stated = noted.find((note) => note.date < date && note.reading >= (driveEnd ?? 0));
  const last = stated ?? read;
  const begins = isStrictOn(vehicle, date) && !(last && isStrictOn(vehicle, last.date));
  const reading =
    (begins ? vehicle.strictFromOdo : null) ?? stated?.reading ?? driveEnd ?? vehicle.startOdo;
  const isCurrent =
    begins ||
    isRead !== 0 ||
    (!!stated && (await readChainEnd(sql, vehicle, date, otherRecords(id))).between.length === 0);
  const { strictFrom, strictFromOdo } = vehicle;
  const strictStart =
    date === strictFrom && strictFromOdo !== null
      ? { reading: strictFromOdo, createdAt: 0 }
      : undefined;
  return {
    opening: reading === null ? undefined : { reading, isCurrent },
    noted: noted.find((note) => note.date === date) ?? strictStart,
    nextStart: nextStart ?? null,
  };
}

/** Where a day began, unless that is a customer's place. */
async function likelyHome(sql: Sql, day: readonly Segment[]): Promise<string> {
  const place = day[0]?.from ?? '';
  const found = await sql.values(raw`
    SELECT 1 FROM ${clients} WHERE ${place} COLLATE NOCASE IN (${clients.address}, ${clients.name})
    UNION ALL SELECT 1 FROM ${projects} WHERE ${place} COLLATE NOCASE = ${projects.site} LIMIT 1`);
  return found.length > 0 ? '' : place;
}

/** The segments of the last day of driving up to a date, as they were entered. */
function readLastDay(sql: Sql, id: string, date: Day): Promise<StoredDrive[]> {
  const lastDate = sql
    .select({ date: records.date })
    .from(records)
    .crossJoin(tripSegments)
    .where(
      and(
        between(records.date, shiftDay(date, -LOOK_BACK_DAYS), date),
        eq(tripSegments.recordId, records.id),
        otherRecords(id),
      ),
    )
    .orderBy(desc(records.date))
    .limit(1);
  return readSegments(
    sql,
    and(eq(records.date, lastDate), otherRecords(id)),
    [raw`${records.createdAt}, ${records.stopRank}, ${tripSegments.seq}`],
    Number.MAX_SAFE_INTEGER,
  );
}

export async function readHomePlace(sql: Sql, homeBase: string, date: Day): Promise<string> {
  return homeBase || likelyHome(sql, await readLastDay(sql, '', date));
}

export async function readRoad(sql: Sql, draft: JobRecord): Promise<RoadMemory> {
  const { id, date, createdAt } = draft;
  const { homeBase, defaultVehicleId, unit } = await readSettings(sql);
  const fleet = await sql.select().from(vehicles);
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

/** A private drive teaches a way only to other drives without a client. */
export async function readWay(
  sql: Sql,
  draft: JobRecord,
  { from, to }: Segment,
): Promise<Memory['ways'][string]> {
  const driven = (start: string, end: string): Promise<KnownDrive[]> =>
    readSegments(
      sql,
      and(
        eq(tripSegments.fromKey, fold(start)),
        eq(tripSegments.toKey, fold(end)),
        teaching(draft.id),
        draft.clientId === PRIVATE_CLIENT_ID ? undefined : ne(tripSegments.tripClass, 'private'),
      ),
      LAST_DRIVEN_FIRST,
      5,
    );
  const there = await driven(from, to);
  return { there, back: there.length > 0 ? [] : await driven(to, from) };
}
