import { and, count, eq, gte, isNull, lt, sql as raw, type SQL } from 'drizzle-orm';

import type { Sql } from '@/db/database';
import { records } from '@/db/schema';
import type { Day } from '@/domain/days';
import type { RecordFilter, RecordPage, RecordSummary, Tally } from '@/domain/listing';

import type { Workspace } from '../workspace';
import { dateOfNth, matchesFilter, matchesSearch, NEWEST_FIRST } from './filters';

export interface ListQuery {
  filter: RecordFilter;
  search?: string;
}

const PAGE_SIZE = 30;
/** A search reads some records at a time, and lets other jobs and the screen in between. */
const SHORTEST_STRIDE = 250;
const STRIDE_MS = 8;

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
      distance: { km: records.kmMilli, mi: records.miMilli },
      status: records.status,
      signState: records.signState,
      isVoided: raw`${records.voidedAt} IS NOT NULL`.mapWith(Boolean),
      isCorrected: raw`EXISTS (SELECT 1 FROM corrections
        WHERE corrections.record_id = records.id AND corrections.kind IN ('edit', 'add', 'remove'))`.mapWith(
        Boolean,
      ),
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

const letOthersRun = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** As many records as this device is likely to search in `STRIDE_MS`. */
function nextStride(stride: number, tookMs: number): number {
  return Math.max(SHORTEST_STRIDE, Math.floor(stride * Math.min(2, STRIDE_MS / tookMs)));
}

/** The next page of records, newest first, from the days before `before`. */
export async function listRecords(
  { db }: Workspace,
  { filter, search = '' }: ListQuery,
  before: Day | null = null,
  isAbandoned: () => boolean = () => false,
): Promise<RecordPage> {
  const matchesWords = search && (await db.read((sql) => matchesSearch(sql, search)));
  const earlierThan = (day: Day | null): SQL | undefined =>
    and(
      matchesFilter({ ...filter, to: day ? undefined : filter.to }),
      day ? lt(records.date, day) : undefined,
    );
  if (!matchesWords) return db.read((sql) => readPage(sql, earlierThan(before)));

  const found: RecordSummary[] = [];
  let next = before;
  let stride = SHORTEST_STRIDE;
  do {
    const start = performance.now();
    const { from, ...page } = await db.read(async (sql) => {
      const strideStart = await dateOfNth(sql, earlierThan(next), stride);
      const inStride = strideStart ? gte(records.date, strideStart) : undefined;
      return {
        ...(await readPage(sql, and(inStride, earlierThan(next), matchesWords))),
        from: strideStart,
      };
    });
    found.push(...page.records);
    next = page.before ?? from;
    if (found.length > 0) break;
    stride = nextStride(stride, performance.now() - start);
    if (next) await letOthersRun();
  } while (next && !isAbandoned());
  return { records: found, before: next };
}

const counted = (filter: RecordFilter): SQL | undefined =>
  and(matchesFilter(filter), isNull(records.voidedAt));

export async function tallyRecords({ db }: Workspace, filter: RecordFilter): Promise<Tally> {
  const total = (column: unknown): SQL<number> => raw<number>`coalesce(sum(${column}), 0)`;
  const [row] = await db.read((sql) =>
    sql
      .select({
        count: count(),
        minutes: total(records.netMinutes),
        distance: { km: total(records.kmMilli), mi: total(records.miMilli) },
      })
      .from(records)
      .where(counted(filter)),
  );
  return row as Tally;
}

export async function hasRecords({ db }: Workspace): Promise<boolean> {
  return (await db.read((sql) => dateOfNth(sql, undefined, 1))) !== null;
}

/** From the index alone: old drafts lie scattered, and each would cost a page to decrypt. */
export async function countDrafts({ db }: Workspace): Promise<number> {
  const [row] = await db.read((sql) =>
    sql.select({ drafts: count() }).from(records).where(eq(records.status, 'draft')),
  );
  return row?.drafts ?? 0;
}

export type DayMarks = Record<Day, 'draft' | 'final'>;

/** The days that have records. A day counts as a draft while any of its records is one. */
export async function markDays({ db }: Workspace, filter: RecordFilter): Promise<DayMarks> {
  const rows = await db.read((sql) =>
    sql
      .select({ date: records.date, status: raw<'draft' | 'final'>`min(${records.status})` })
      .from(records)
      .where(counted(filter))
      .groupBy(records.date),
  );
  return Object.fromEntries(rows.map(({ date, status }) => [date, status]));
}
