import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { and, count, eq, isNull, sql as raw, type SQL } from 'drizzle-orm';

import { records, timeEntries, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { type Day, daysFrom, shiftDay } from '@/domain/days';
import {
  addTallies,
  type RecordFilter,
  type RecordPage,
  type RecordSummary,
  type Tally,
} from '@/domain/listing';
import { dayOf } from '@/domain/moments';

import type { Workspace } from '../workspace';
import { dateOfNth, matchesFilter, matchesSearch, NEWEST_FIRST } from './filters';
import { IS_CORRECTED } from './history';
import { CLOCKED_ENTRY, LEG_SUMMARY, ownRows } from './shapes';
import { earlierThan, inStrides } from './strides';

export interface ListQuery {
  filter: RecordFilter;
  search?: string;
}

const PAGE_SIZE = 30;

async function readSummaries(
  sql: Sql,
  where: SQL | undefined,
  limit: number,
  offset = 0,
): Promise<RecordSummary[]> {
  return sql
    .select({
      id: records.id,
      type: records.type,
      date: records.date,
      clientId: records.clientId,
      projectId: records.projectId,
      headline: records.headline,
      minutes: records.netMinutes,
      entries: ownRows(CLOCKED_ENTRY, timeEntries),
      legs: ownRows(LEG_SUMMARY, tripSegments),
      distance: { km: records.kmMilli, mi: records.miMilli },
      status: records.status,
      signState: records.signState,
      isVoided: raw`${records.voidedAt} IS NOT NULL`.mapWith(Boolean),
      isCorrected: raw`${IS_CORRECTED}`.mapWith(Boolean),
    })
    .from(records)
    .where(where)
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset);
}

async function readPage(sql: Sql, where: SQL | undefined): Promise<RecordPage> {
  const first = await readSummaries(sql, where, PAGE_SIZE);
  const lastDay = first[PAGE_SIZE - 1]?.date;
  if (!lastDay) return { records: first, before: null };
  const seen = first.filter(({ date }) => date === lastDay).length;
  const rest = await readSummaries(
    sql,
    and(where, eq(records.date, lastDay)),
    Number.MAX_SAFE_INTEGER,
    seen,
  );
  return { records: [...first, ...rest], before: lastDay };
}

/** The next page of records, newest first, from the days before `before`. */
export async function listRecords(
  workspace: Workspace,
  { filter, search = '' }: ListQuery,
  before: Day | null = null,
  isAbandoned: () => boolean = () => false,
): Promise<RecordPage> {
  const { db } = workspace;
  const matchesWords = search && (await db.read((sql) => matchesSearch(sql, search)));
  if (!matchesWords) return db.read((sql) => readPage(sql, earlierThan(before, filter)));

  let page: RecordPage = { records: [], before: null };
  const shouldStop = (): boolean => page.records.length > 0 || isAbandoned();
  const next = await inStrides(workspace, { filter, before, shouldStop }, async (sql, inStride) => {
    page = await readPage(sql, and(inStride, matchesWords));
  });
  return { records: page.records, before: page.before ?? next };
}

const counted = (where: SQL | undefined): SQL | undefined => and(where, isNull(records.voidedAt));

async function readTally(sql: Sql, where: SQL | undefined): Promise<Tally> {
  const total = (column: unknown): SQL<number> => raw<number>`coalesce(sum(${column}), 0)`;
  const [row] = await sql
    .select({
      count: count(),
      minutes: total(records.netMinutes),
      distance: { km: total(records.kmMilli), mi: total(records.miMilli) },
    })
    .from(records)
    .where(counted(where));
  return row as Tally;
}

export function tallyRecords({ db }: Workspace, filter: RecordFilter): Promise<Tally> {
  return db.read((sql) => readTally(sql, matchesFilter(filter)));
}

/** The totals of everything that `listRecords` would list. */
export async function tallyMatches(
  workspace: Workspace,
  { filter, search }: ListQuery,
  isAbandoned: () => boolean = () => false,
): Promise<Tally> {
  if (!search) return tallyRecords(workspace, filter);
  const matchesWords = await workspace.db.read((sql) => matchesSearch(sql, search));
  const parts: Tally[] = [];
  await inStrides(workspace, { filter, shouldStop: isAbandoned }, async (sql, inStride) => {
    parts.push(await readTally(sql, and(inStride, matchesWords)));
  });
  return addTallies(parts);
}

export async function hasRecords({ db }: Workspace): Promise<boolean> {
  return (await db.read((sql) => dateOfNth(sql, undefined, 1))) !== null;
}

/** Unfiltered, it reads the index alone: each old draft would cost a page to decrypt. */
export function countDrafts(
  { db }: Workspace,
  { filter, search = '' }: ListQuery,
): Promise<number> {
  return db.read(async (sql) =>
    sql.$count(
      records,
      and(matchesFilter({ ...filter, status: 'draft' }), await matchesSearch(sql, search)),
    ),
  );
}

export type DayMarks = Record<Day, 'draft' | 'final'>;

/** The days that have records. A day counts as a draft while any of its records is one. */
export async function markDays({ db }: Workspace, filter: RecordFilter): Promise<DayMarks> {
  const rows = await db.read((sql) =>
    sql
      .select({ date: records.date, status: raw<'draft' | 'final'>`min(${records.status})` })
      .from(records)
      .where(counted(matchesFilter(filter)))
      .groupBy(records.date),
  );
  return Object.fromEntries(rows.map(({ date, status }) => [date, status]));
}

/** How far ahead a day without a record is looked for. */
const CATCH_UP_DAYS = 31;

/** The first day after this one that has no record, up to today. A weekend counts once one was worked. */
export async function findFreeDayAfter(workspace: Workspace, day: Day): Promise<Day | null> {
  const today = dayOf(workspace.clock.now());
  const marks = await markDays(workspace, {
    from: shiftDay(day, -CATCH_UP_DAYS),
    to: shiftDay(day, CATCH_UP_DAYS),
  });
  const days = Array.from({ length: CATCH_UP_DAYS }, (_, index) => shiftDay(day, index + 1));
  const isWorkday = (next: Day): boolean =>
    !isWeekend(parseISO(next)) ||
    Object.keys(marks).some((other) => daysFrom(other, next) % 7 === 0);
  return days.find((next) => next <= today && !marks[next] && isWorkday(next)) ?? null;
}
