import { and, between, desc, eq, inArray, lt, sql as raw } from 'drizzle-orm';

import { corrections, notedReadings, periodLocks, tripSegments, vehicles } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { type DayRange, type Month, monthOf } from '@/domain/days';
import type { PeriodLock, Vehicle } from '@/domain/directory';
import { type Figures, figuresOf } from '@/domain/logbook/figures';
import { assembleLogbook, type Logbook } from '@/domain/logbook/logbook';
import { Refusal } from '@/domain/refusal';

import { toCorrection } from '../records/history';
import type { Workspace } from '../workspace';
import { ALL_TIME, readNotes, readSteps } from './chain';

export interface LogbookQuery extends Partial<DayRange> {
  vehicleId: string;
}

export async function readVehicle(sql: Sql, id: string): Promise<Vehicle> {
  const [vehicle] = await sql.select().from(vehicles).where(eq(vehicles.id, id));
  if (!vehicle) throw new Refusal('notFound');
  return vehicle;
}

/** Oldest first. */
export async function readLocksIn(
  sql: Sql,
  { vehicleId, from = ALL_TIME.from, to = ALL_TIME.to }: LogbookQuery,
): Promise<PeriodLock[]> {
  return sql
    .select()
    .from(periodLocks)
    .where(
      and(
        eq(periodLocks.vehicleId, vehicleId),
        between(periodLocks.month, monthOf(from), monthOf(to)),
      ),
    )
    .orderBy(periodLocks.month);
}

/**
 * A vehicle's segments in the order of its chain, with their gaps, reasons, corrections and locks.
 * Either end of the range may be left open. A gap is the same whichever range it is read in.
 */
export async function readLogbook(sql: Sql, query: LogbookQuery): Promise<Logbook> {
  const vehicle = await readVehicle(sql, query.vehicleId);
  const range = { from: query.from ?? ALL_TIME.from, to: query.to ?? ALL_TIME.to };
  const inRange = between(tripSegments.date, range.from, range.to);
  const driven = sql
    .select({ id: tripSegments.recordId })
    .from(tripSegments)
    .where(and(eq(tripSegments.vehicleId, vehicle.id), inRange));
  const history = await sql
    .select()
    .from(corrections)
    .where(
      and(
        inArray(corrections.recordId, driven),
        inArray(corrections.entity, ['segment', 'record']),
      ),
    )
    .orderBy(raw`rowid`);
  const steps = await readSteps(sql, vehicle, range);

  return assembleLogbook({
    vehicle,
    range,
    steps,
    corrections: history.map(toCorrection),
    notes: await readNotes(
      sql,
      vehicle.id,
      steps.map(({ segment }) => segment.odoStart),
    ),
    locks: await readLocksIn(sql, query),
  });
}

export function loadLogbook({ db }: Workspace, query: LogbookQuery): Promise<Logbook> {
  return db.read((sql) => readLogbook(sql, query));
}

export function loadFigures(
  { db }: Workspace,
  { vehicleId, ...range }: Required<LogbookQuery>,
): Promise<Figures> {
  return db.read(async (sql) =>
    figuresOf(await readSteps(sql, await readVehicle(sql, vehicleId), range)),
  );
}

/** The months in which a vehicle was driven or read, newest first, at one step in the index for each. */
export function loadDrivenMonths({ db }: Workspace, vehicleId: string): Promise<Month[]> {
  return db.read(async (sql) => {
    const months: Month[] = [];
    for (;;) {
      const [latest] = await sql
        .select({ date: tripSegments.date })
        .from(tripSegments)
        .where(
          and(
            eq(tripSegments.vehicleId, vehicleId),
            lt(tripSegments.date, months.at(-1) ?? ALL_TIME.to),
          ),
        )
        .orderBy(desc(tripSegments.date))
        .limit(1);
      if (!latest) break;
      months.push(monthOf(latest.date));
    }
    const noted = await sql
      .select({ date: notedReadings.date })
      .from(notedReadings)
      .where(eq(notedReadings.vehicleId, vehicleId));
    return [...new Set([...months, ...noted.map(({ date }) => monthOf(date))])].sort().reverse();
  });
}
