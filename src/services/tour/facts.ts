import { and, desc, isNotNull, isNull, lt, sql as raw } from 'drizzle-orm';

import { prepared, type Slots } from '@/db/prepared';
import { records, settings, timeEntries } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Day } from '@/domain/days';
import { byId, PRIVATE_CLIENT_ID } from '@/domain/directory';
import { dayOf } from '@/domain/moments';
import type { JobRecord } from '@/domain/record/types';
import { hasWork } from '@/domain/record/work';
import type { Settings } from '@/domain/settings';
import { placeOfJob } from '@/domain/suggestions/jobPlace';
import { endsAt, openLeg, type TourFacts } from '@/domain/tour/state';
import type { StepContext } from '@/domain/tour/steps';

import { readJob } from '../memory/job';
import { readHomePlace } from '../memory/road';
import { readRecord, readRecords } from '../records/read';
import type { Workspace } from '../workspace';

/** More stops than a day has. */
const STOPS_LOOKED_BACK = 30;

const IS_STOP = and(isNotNull(records.stopRank), isNull(records.voidedAt));

const selectFacts = prepared((sql) => {
  const lastStop = sql
    .select({ id: records.id })
    .from(records)
    .where(IS_STOP)
    .orderBy(desc(records.stopRank))
    .limit(1);
  const running = sql
    .select({ id: timeEntries.recordId })
    .from(timeEntries)
    .where(isNotNull(timeEntries.timed));
  return sql
    .select({
      stopId: raw<string | null>`${lastStop}`,
      timedId: raw<string | null>`${running}`,
      homeBase: settings.homeBase,
      currency: settings.currency,
    })
    .from(settings);
});

export async function readTourFacts(
  sql: Sql,
  today: Day,
): Promise<TourFacts & Pick<Settings, 'currency'>> {
  const [found] = await selectFacts(sql);
  const { stopId, timedId, homeBase = '', currency = '' } = found ?? {};
  const ids = [...new Set([stopId, timedId])].flatMap((id) => id ?? []);
  const read = await readRecords(sql, ids);
  const stop = byId(read, stopId) ?? null;
  const homePlace = await readHomePlace(sql, homeBase, stop?.isRetold ? stop.date : today);
  return { stop, timed: byId(read, timedId) ?? null, homePlace, currency };
}

export function loadTourFacts({ db, clock }: Workspace): Promise<TourFacts> {
  return db.read((sql) => readTourFacts(sql, dayOf(clock.now())));
}

/** Where the user is at a stop: the end of its last drive, or else where its job is done. */
export async function readPlaceOf(sql: Sql, stop: JobRecord, homePlace: string): Promise<string> {
  return (
    stop.segments.at(-1)?.to ??
    placeOfJob(stop, { job: await readJob(sql, stop), road: { homePlace } })
  );
}

const selectStopsBefore = prepared((sql, { rank }: Slots<{ rank: number }>) =>
  sql
    .select({ id: records.id, date: records.date })
    .from(records)
    .where(and(IS_STOP, lt(records.stopRank, rank)))
    .orderBy(desc(records.stopRank))
    .limit(STOPS_LOOKED_BACK),
);

/** The last customer up to this stop. Being at home or a private stop ends a tour's business. */
export async function readLastJob(
  sql: Sql,
  left: JobRecord,
  homePlace: string,
): Promise<StepContext['lastJob']> {
  const ranked = await selectStopsBefore(sql, { rank: left.stopRank ?? 0 });
  const before = ranked.filter(({ date }) => date === left.date).map(({ id }) => id);
  for (const id of openLeg(left) ? before : [left.id, ...before]) {
    const stop = id === left.id ? left : await readRecord(sql, id);
    const { clientId, projectId, segments } = stop;
    const isPrivate = !hasWork(stop) && segments.at(-1)?.tripClass === 'private';
    if (isPrivate || endsAt(stop, homePlace)) return null;
    if (clientId && clientId !== PRIVATE_CLIENT_ID) return { clientId, projectId };
  }
  return null;
}
