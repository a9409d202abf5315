import { and, between, eq, inArray, sql as raw } from 'drizzle-orm';

import { prepared, type Slots } from '@/db/prepared';
import { corrections, notedReadings, periodLocks, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { type Day, type DayRange, type Month, monthOf, monthRange } from '@/domain/days';
import { byId, type PeriodLock, type Vehicle } from '@/domain/directory';
import { type Figures, figuresOf } from '@/domain/logbook/figures';
import { assembleLogbook, type Logbook } from '@/domain/logbook/logbook';
import { dayOf } from '@/domain/moments';
import { Refusal } from '@/domain/refusal';

import { readFleet } from '../fleet';
import { toCorrection } from '../records/history';
import type { Workspace } from '../workspace';
import { ALL_TIME, readNotes, readSteps } from './chain';

export interface LogbookQuery extends Partial<DayRange> {
  vehicleId: string;
}

export async function readVehicle(sql: Sql, id: string): Promise<Vehicle> {
  const vehicle = byId(await readFleet(sql), id);
  if (!vehicle) throw new Refusal('notFound');
  return vehicle;
}

const selectLocks = prepared((sql, { vehicleId, from, to }: Slots<Required<LogbookQuery>>) =>
  sql
    .select()
    .from(periodLocks)
    .where(and(eq(periodLocks.vehicleId, vehicleId), between(periodLocks.month, from, to)))
    .orderBy(periodLocks.month),
);

/** Oldest first. */
export async function readLocksIn(
  sql: Sql,
  { vehicleId, from = ALL_TIME.from, to = ALL_TIME.to }: LogbookQuery,
): Promise<PeriodLock[]> {
  return selectLocks(sql, { vehicleId, from: monthOf(from), to: monthOf(to) });
}

const selectHistory = prepared((sql, { vehicleId, from, to }: Slots<Required<LogbookQuery>>) => {
  const driven = sql
    .select({ id: tripSegments.recordId })
    .from(tripSegments)
    .where(and(eq(tripSegments.vehicleId, vehicleId), between(tripSegments.date, from, to)));
  return sql
    .select()
    .from(corrections)
    .where(
      and(
        inArray(corrections.recordId, driven),
        inArray(corrections.entity, ['segment', 'record']),
      ),
    )
    .orderBy(raw`rowid`);
});

/**
 * A vehicle's segments in the order of its chain, with their gaps, reasons, corrections and locks.
 * Either end of the range may be left open. A gap is the same whichever range it is read in.
 */
export async function readLogbook(sql: Sql, query: LogbookQuery): Promise<Logbook> {
  const vehicle = await readVehicle(sql, query.vehicleId);
  const range = { from: query.from ?? ALL_TIME.from, to: query.to ?? ALL_TIME.to };
  const history = await selectHistory(sql, { vehicleId: vehicle.id, ...range });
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

const selectOuterDays = prepared(
  (sql, { vehicleId, to }: Slots<{ vehicleId: string; to: Day }>) => {
    const days = [tripSegments, notedReadings].flatMap((table) => {
      const own = raw`FROM ${table} WHERE ${table.vehicleId} = ${vehicleId}`;
      return [
        raw`(SELECT min(${table.date}) ${own})`,
        raw`(SELECT max(${table.date}) ${own})`,
        raw`(SELECT max(${table.date}) ${own} AND ${table.date} <= ${to})`,
      ];
    });
    return sql
      .select({ day: raw<Day>`value` })
      .from(raw`json_each(json_array${days})`)
      .where(raw`value IS NOT NULL`);
  },
);

/**
 * Of the months in which a vehicle was driven or read, those that the logbook needs, newest first:
 * the first and last, which it spans, and the latest up to this month, on which it opens.
 */
export async function loadDrivenMonths(
  { db, clock }: Workspace,
  vehicleId: string,
): Promise<Month[]> {
  const { to } = monthRange(monthOf(dayOf(clock.now())));
  const days = await db.read((sql) => selectOuterDays(sql, { vehicleId, to }));
  return [...new Set(days.map(({ day }) => monthOf(day)))].sort().reverse();
}
