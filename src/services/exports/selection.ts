import { and, between, count, eq, isNull, max, min, or, sql as raw, type SQL } from 'drizzle-orm';

import {
  expenses,
  materials,
  notedReadings,
  records,
  timeEntries,
  tripSegments,
} from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { type Day, type DayRange, shiftDay } from '@/domain/days';
import type { Coverage, ExportScope } from '@/domain/exports/request';
import type { RecordSummary } from '@/domain/listing';
import type { JobRecord } from '@/domain/record/types';

import { ALL_TIME } from '../logbook/chain';
import { HAS_CHANGED_SINCE_BILLED, IS_UNBILLED } from '../records/billed';
import { matchesFilter, NEWEST_FIRST } from '../records/filters';
import { recordsWhere } from '../records/read';
import type { Workspace } from '../workspace';

/** Records that are read at a time. Other jobs reach the database in between. */
export const PAGE_SIZE = 250;
/** The picker of a single report offers this many. Filters reach the older ones. */
const MOST_CHOICES = 200;

type RowTable = typeof tripSegments | typeof materials | typeof expenses;

export const hasRow = (table: RowTable, that: SQL = raw`1`): SQL =>
  raw`EXISTS (SELECT 1 FROM ${table} WHERE ${table.recordId} = ${records.id} AND ${that})`;

/** The records that a document is made of. */
export function inScope({ kind, filter, recordId, withBilled }: ExportScope): SQL | undefined {
  const counts = isNull(records.voidedAt);
  const ofKind = {
    report: counts,
    project: counts,
    mileage: hasRow(tripSegments),
    billing: or(withBilled ? and(counts, eq(records.billable, true)) : undefined, IS_UNBILLED),
  };
  // Whoever bills by the month never asks for an earlier one again, so its changes come to them.
  const comesBack =
    kind === 'billing' && filter.from
      ? and(HAS_CHANGED_SINCE_BILLED, matchesFilter({ ...filter, from: undefined }))
      : undefined;
  return or(
    and(recordId ? eq(records.id, recordId) : matchesFilter(filter), ofKind[kind]),
    comesBack,
  );
}

/** A mileage summary that is limited to no client also prints what the odometer was seen to show. */
function notedIn({ kind, filter }: ExportScope): SQL | undefined {
  const { clientId, projectId, vehicleId, from = ALL_TIME.from, to = ALL_TIME.to } = filter;
  if (kind !== 'mileage' || (clientId ?? projectId)) return raw`FALSE`;
  return and(
    vehicleId ? eq(notedReadings.vehicleId, vehicleId) : undefined,
    between(notedReadings.date, from, to),
  );
}

/** `dated` narrows the records that the span is taken from. */
export async function readCoverage(
  sql: Sql,
  scope: ExportScope,
  dated: SQL = raw`TRUE`,
): Promise<Coverage> {
  const day = raw<Day>`iif(${dated}, ${records.date}, NULL)`;
  const [found] = await sql
    .select({ count: count(), from: min(day), to: max(day) })
    .from(records)
    .where(inScope(scope));
  const [noted] = await sql
    .select({ from: min(notedReadings.date), to: max(notedReadings.date) })
    .from(notedReadings)
    .where(notedIn(scope));
  const days = [found?.from, found?.to, noted?.from, noted?.to].flatMap((one) => one ?? []).sort();
  const [from, to] = [days[0], days.at(-1)];
  return { count: found?.count ?? 0, span: from && to ? { from, to } : null };
}

export function loadCoverage({ db }: Workspace, scope: ExportScope): Promise<Coverage> {
  return db.read((sql) => readCoverage(sql, scope));
}

export type ReportChoice = Pick<
  RecordSummary,
  'id' | 'type' | 'date' | 'clientId' | 'headline' | 'status'
>;

/** Newest first. */
export function listReportChoices({ db }: Workspace, scope: ExportScope): Promise<ReportChoice[]> {
  const { id, type, date, clientId, headline, status } = records;
  return db.read((sql) =>
    sql
      .select({ id, type, date, clientId, headline, status })
      .from(records)
      .where(inScope(scope))
      .orderBy(...NEWEST_FIRST)
      .limit(MOST_CHOICES),
  );
}

/** The kinds of hours that a document's records use. */
export function readKindsIn(sql: Sql, scope: ExportScope): Promise<{ kind: string }[]> {
  return sql
    .selectDistinct({ kind: timeEntries.kind })
    .from(records)
    .crossJoin(timeEntries)
    .where(and(inScope(scope), eq(timeEntries.recordId, records.id)))
    .orderBy(timeEntries.kind);
}

/** Some whole days of a document. */
export interface Stretch {
  /** Picks their records. */
  where: SQL | undefined;
  days: Partial<DayRange>;
}

/** Cuts a document into stretches of about `size` records, oldest first. */
export async function readStretches(
  sql: Sql,
  scope: ExportScope,
  size = PAGE_SIZE,
): Promise<Stretch[]> {
  const { date } = records;
  const stretches: Stretch[] = [];
  for (let { from, to } = scope.filter; ;) {
    const within = (last?: Day): SQL | undefined =>
      inScope({ ...scope, filter: { ...scope.filter, from, to: last } });
    const [end] = await sql
      .select({ date })
      .from(records)
      .where(within(to))
      .orderBy(date)
      .limit(1)
      .offset(size - 1);
    stretches.push({ where: within(end?.date ?? to), days: { from, to: end?.date ?? to } });
    if (!end || end.date === to) return stretches;
    from = shiftDay(end.date, 1);
  }
}

/** Reads the next part of a document. */
export type Page<Content> = (sql: Sql) => Promise<Content>;

/** A document's records, oldest first, in one query a page. */
export async function readRecordPages(sql: Sql, scope: ExportScope): Promise<Page<JobRecord[]>[]> {
  // SQLite walks an index between one pair of bounds only, so a page's own replace the filter's.
  const filter = { ...scope.filter, from: undefined, to: undefined };
  const readWithin = recordsWhere<DayRange>(({ from, to }) =>
    and(inScope({ ...scope, filter }), between(records.date, from, to)),
  );
  return (await readStretches(sql, scope)).map(
    ({ days: { from = ALL_TIME.from, to = ALL_TIME.to } }) =>
      (on) =>
        readWithin(on, { from, to }),
  );
}
