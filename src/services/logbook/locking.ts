import { eq, min } from 'drizzle-orm';

import { clients, notedReadings, periodLocks } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { type Day, type Month, monthOf, monthRange } from '@/domain/days';
import { type AsLocked, isStrictOn, type Vehicle } from '@/domain/directory';
import { groupBy } from '@/domain/grouping';
import { type LogbookLine, openDrafts, unexplainedGaps } from '@/domain/logbook/logbook';
import { monthsSpanning } from '@/domain/logbook/months';
import { withDistinctNames } from '@/domain/namesakes';
import { Refusal } from '@/domain/refusal';
import { newId } from '@/platform/crypto/ids';

import type { Workspace } from '../workspace';
import { ALL_TIME } from './chain';
import { readDrives } from './drives';
import { readLocksFrom } from './lockGuard';
import { readLogbook, readVehicle } from './read';
import { assertPro } from './strictMode';

export interface VehicleMonth {
  vehicleId: string;
  month: Month;
}

/** What locking a month would close. */
export interface LockPlan {
  vehicle: Vehicle;
  /** Oldest first: that month, and the earlier strict ones that are still open. */
  months: Month[];
  lines: LogbookLine[];
}

async function readFirstDay(sql: Sql, { id, strictFrom }: Vehicle): Promise<Day | undefined> {
  if (strictFrom) return strictFrom;
  const [drive] = await readDrives(sql, id, undefined, { limit: 1 });
  const [noted] = await sql
    .select({ date: min(notedReadings.date) })
    .from(notedReadings)
    .where(eq(notedReadings.vehicleId, id));
  return [drive?.date ?? [], noted?.date ?? []].flat().sort()[0];
}

async function readLockPlan(sql: Sql, { vehicleId, month }: VehicleMonth): Promise<LockPlan> {
  const vehicle = await readVehicle(sql, vehicleId);
  const { to } = monthRange(month);
  if (!isStrictOn(vehicle, to)) throw new Refusal('notStrict');
  const locked = (await readLocksFrom(sql, [vehicleId], ALL_TIME.from)).map((lock) => lock.month);
  if (locked.includes(month)) throw new Refusal('periodLocked');
  const months = monthsSpanning([monthOf((await readFirstDay(sql, vehicle)) ?? to), month])
    .filter((one) => one <= month && !locked.includes(one))
    .reverse();
  const { lines } = await readLogbook(sql, {
    vehicleId,
    from: monthRange(months[0] ?? month).from,
    to,
  });
  return { vehicle, months, lines: lines.filter(({ date }) => months.includes(monthOf(date))) };
}

export function loadLockPlan({ db }: Workspace, asked: VehicleMonth): Promise<LockPlan> {
  return db.read((sql) => readLockPlan(sql, asked));
}

/** There is no way back from this. */
export function lockMonth({ db, clock }: Workspace, asked: VehicleMonth): Promise<void> {
  return db.write(async (sql) => {
    await assertPro(sql);
    const plan = await readLockPlan(sql, asked);
    const count = openDrafts(plan).length;
    if (count > 0) throw new Refusal('openDrafts', { count });

    const { id: vehicleId, name, plate } = plan.vehicle;
    const named = withDistinctNames(await sql.select().from(clients));
    const byMonth = new Map(groupBy(plan.lines, ({ date }) => monthOf(date)));
    const asLocked = (lines: LogbookLine[] = []): AsLocked => ({
      name,
      plate,
      clients: Object.fromEntries(
        named
          .filter(({ id, builtIn }) => !builtIn && lines.some(({ clientId }) => clientId === id))
          .map((client) => [client.id, client.name]),
      ),
      unexplained: unexplainedGaps({ lines }).map(({ expected, found }) => ({ expected, found })),
    });
    const lockedAt = clock.now().at;
    await sql.insert(periodLocks).values(
      plan.months.map((month) => ({
        id: newId(),
        vehicleId,
        month,
        lockedAt,
        asLocked: asLocked(byMonth.get(month)),
      })),
    );
  });
}
