import { and, between, desc, eq, lte, sql as raw, type SQL } from 'drizzle-orm';

import { records, tripSegments, vehicles } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { type Day, shiftDay } from '@/domain/days';
import { byId, isStrictOn, type Vehicle } from '@/domain/directory';
import { needsLongConfirmation } from '@/domain/distance';
import type { LastReading } from '@/domain/record/readings';
import { type Route, samePlace, type TripContext, usualDrive } from '@/domain/record/routes';
import { fold, isBlank } from '@/domain/text';

import { toSegment } from '../records/mapping';
import { readSettings } from '../settings';
import type { Workspace } from '../workspace';
import { otherRecords } from './habits';

export interface RecordDay {
  recordId: string;
  date: Day;
}

type StoredSegment = typeof tripSegments.$inferSelect;

const LAST_DRIVEN_FIRST = [
  desc(tripSegments.date),
  desc(records.createdAt),
  desc(tripSegments.seq),
];
const LOOK_BACK_DAYS = 60;

async function readSegments(
  sql: Sql,
  recordId: string,
  where: SQL | undefined,
  order: SQL[],
  limit = 1,
): Promise<StoredSegment[]> {
  const rows = await sql
    .select({ segment: tripSegments })
    .from(tripSegments)
    .innerJoin(records, eq(records.id, tripSegments.recordId))
    .where(and(where, otherRecords(recordId)))
    .orderBy(...order)
    .limit(limit);
  return rows.map(({ segment }) => segment);
}

async function lastReading(
  sql: Sql,
  vehicle: Vehicle,
  { recordId, date }: RecordDay,
): Promise<LastReading | null> {
  const soFar = and(eq(tripSegments.vehicleId, vehicle.id), lte(tripSegments.date, date));
  const reading = raw`coalesce(${tripSegments.odoEnd}, ${tripSegments.odoStart})`;
  const latest = await readSegments(
    sql,
    recordId,
    and(soFar, raw`${reading} IS NOT NULL`),
    [desc(tripSegments.date), desc(reading)],
    5,
  );
  // A slipped digit that waits in a draft is no reading to go on from.
  const read = latest.find((row) => !needsLongConfirmation(toSegment(row)));
  const value = read ? (read.odoEnd ?? read.odoStart) : vehicle.startOdo;
  if (isStrictOn(vehicle, date)) {
    const strictValue =
      read && isStrictOn(vehicle, read.date) ? value : (vehicle.strictFromOdo ?? value);
    return strictValue === null ? null : { reading: strictValue, isCurrent: true };
  }
  const [driven] = await readSegments(sql, recordId, soFar, LAST_DRIVEN_FIRST);
  return value === null ? null : { reading: value, isCurrent: !driven || driven.odoEnd !== null };
}

export async function readTripContext(sql: Sql, day: RecordDay): Promise<TripContext> {
  const { homeBase, defaultVehicleId, unit } = await readSettings(sql);
  const fleet = await sql.select().from(vehicles);
  const active = fleet.filter((vehicle) => !vehicle.archived);

  const lately = between(records.date, shiftDay(day.date, -LOOK_BACK_DAYS), day.date);
  const [last] = await readSegments(sql, day.recordId, lately, [
    desc(records.date),
    ...LAST_DRIVEN_FIRST.slice(1),
  ]);
  const [firstOfThatDay] = last
    ? await readSegments(sql, day.recordId, eq(records.date, last.date), [
        raw`${records.createdAt}, ${tripSegments.seq}`,
      ])
    : [];
  const sameDay = last?.date === day.date ? last : undefined;
  // Without a home base, the place where the last day of driving began stands in for it.
  const homePlace = homeBase || (firstOfThatDay?.from ?? '');
  // Back where the day began, the user is free to take the default vehicle again.
  const isBack = [homePlace, firstOfThatDay?.from ?? ''].some(
    (place) => place && samePlace(place, sameDay?.to ?? ''),
  );
  const usualVehicle = [isBack ? null : sameDay?.vehicleId, defaultVehicleId, last?.vehicleId].find(
    (id) => byId(active, id),
  );

  const lastReadings: TripContext['lastReadings'] = {};
  for (const vehicle of active) {
    const reading = await lastReading(sql, vehicle, day);
    if (reading) lastReadings[vehicle.id] = reading;
  }
  return {
    vehicles: fleet,
    usualVehicleId: usualVehicle ?? null,
    defaultVehicleId: byId(active, defaultVehicleId)?.id,
    unit,
    startPlace: sameDay?.to || homePlace,
    homePlace,
    lastReadings,
  };
}

export function loadTripContext({ db }: Workspace, day: RecordDay): Promise<TripContext> {
  return db.read((sql) => readTripContext(sql, day));
}

export interface WayQuery extends Pick<Route, 'from' | 'to'> {
  recordId: string;
}

/** The usual drive between two places, in either direction, from the whole history. */
export function findWay(
  { db }: Workspace,
  { recordId, from, to }: WayQuery,
): Promise<Route | null> {
  return db.read(async (sql) => {
    if (isBlank(from) || isBlank(to)) return null;
    const driven = (start: string, end: string): Promise<StoredSegment[]> =>
      readSegments(
        sql,
        recordId,
        and(eq(tripSegments.fromKey, fold(start)), eq(tripSegments.toKey, fold(end))),
        LAST_DRIVEN_FIRST,
        5,
      );
    // One-way streets make the two directions differ, so the one asked for wins.
    const [there, back] = [await driven(from, to), await driven(to, from)];
    return usualDrive(there.map(toSegment)) ?? usualDrive(back.map(toSegment)) ?? null;
  });
}
