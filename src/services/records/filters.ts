import { and, desc, eq, gte, inArray, lte, or, sql as raw, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { clients, projects, records, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Day } from '@/domain/days';
import type { Vehicle } from '@/domain/directory';
import { LIMITS } from '@/domain/limits';
import type { RecordFilter } from '@/domain/listing';
import { fold, searchWords, withUnmarkedWords } from '@/domain/text';
import { common } from '@/i18n/texts/common';

import { readFleet } from '../fleet';
import { IS_UNBILLED } from './billed';

export const NEWEST_FIRST = [desc(records.date), desc(records.createdAt)];

const IS_UNSIGNED = raw`(+${records.type} <> 'trip' AND ${records.signState} <> 'signed' AND ${records.voidedAt} IS NULL)`;

export function matchesFilter({
  clientId,
  projectId,
  vehicleId,
  type,
  status,
  unbilled,
  unsigned,
  from,
  to,
}: RecordFilter): SQL | undefined {
  // SQLite keeps no statistics here. A unary plus steers it off an index that selects too little.
  const hasNarrowIndex = !!(clientId ?? projectId);
  const useStatusIndex = status === 'draft';
  return and(
    projectId ? eq(records.projectId, projectId) : undefined,
    clientId
      ? projectId
        ? raw`+${records.clientId} = ${clientId}`
        : eq(records.clientId, clientId)
      : undefined,
    type &&
      (hasNarrowIndex || useStatusIndex ? raw`+${records.type} = ${type}` : eq(records.type, type)),
    status && (useStatusIndex ? eq(records.status, status) : raw`+${records.status} = ${status}`),
    unbilled ? IS_UNBILLED : undefined,
    unsigned ? IS_UNSIGNED : undefined,
    from ? gte(records.date, from) : undefined,
    to ? lte(records.date, to) : undefined,
    vehicleId
      ? raw`EXISTS (SELECT 1 FROM ${tripSegments} WHERE ${tripSegments.recordId} = ${records.id} AND +${tripSegments.vehicleId} = ${vehicleId})`
      : undefined,
  );
}

/** A searched word, in all of its spellings. */
type Word = readonly string[];

const holds = (text: SQLiteColumn, word: Word): SQL | undefined =>
  or(...word.map((spelling) => raw`instr(${text}, ${spelling})`));

/** Whether `column` points to an entry whose name or address holds the word. Undefined when none does. */
async function namedWith(
  sql: Sql,
  word: Word,
  table: typeof clients | typeof projects,
  column: SQLiteColumn,
): Promise<SQL | undefined> {
  const named = await sql.select({ id: table.id }).from(table).where(holds(table.searchText, word));
  if (named.length === 0) return undefined;
  // One parameter, however many they are.
  const ids = JSON.stringify(named.map(({ id }) => id));
  return raw`+${column} IN (SELECT value FROM json_each(${ids}))`;
}

/** A plate is also typed without its spaces and dashes. */
function vehicleSearchText({ name, plate }: Vehicle): string {
  return withUnmarkedWords(fold(`${name} ${plate} ${plate.replace(/[\s-]/g, '')}`));
}

/** Whether the word is in a segment's vehicle or plate, or is its class in any language. */
async function drivenAs(sql: Sql, word: Word): Promise<SQL | undefined> {
  const fleet = (await readFleet(sql)).filter((vehicle) =>
    word.some((spelling) => vehicleSearchText(vehicle).includes(spelling)),
  );
  const classes = (['commute', 'private'] as const).filter((name) =>
    [common.en, common.de].some(({ tripClass }) => word.includes(fold(tripClass[name]))),
  );
  if (fleet.length + classes.length === 0) return undefined;
  const isNamed = or(
    inArray(
      raw`+${tripSegments.vehicleId}`,
      fleet.map(({ id }) => id),
    ),
    inArray(tripSegments.tripClass, classes),
  );
  return raw`EXISTS (SELECT 1 FROM ${tripSegments} WHERE ${tripSegments.recordId} = ${records.id} AND ${isNamed})`;
}

/**
 * Every word must stand in the record, or name its client, its project or how it was driven. The
 * names are searched here, once, and not again for each record.
 */
export async function matchesSearch(sql: Sql, search: string): Promise<SQL | undefined> {
  const conditions = [];
  // SQLite refuses a query with a thousand conditions, which a pasted page of text would make.
  for (const word of searchWords(search.slice(0, LIMITS.nameLength))) {
    conditions.push(
      or(
        holds(records.searchText, word),
        await namedWith(sql, word, clients, records.clientId),
        await namedWith(sql, word, projects, records.projectId),
        await drivenAs(sql, word),
      ),
    );
  }
  return and(...conditions);
}

/** The date of the nth newest matching record. Null when there are fewer. */
export async function dateOfNth(
  sql: Sql,
  where: SQL | undefined,
  nth: number,
): Promise<Day | null> {
  const [row] = await sql
    .select({ date: records.date })
    .from(records)
    .where(where)
    .orderBy(desc(records.date))
    .limit(1)
    .offset(nth - 1);
  return row?.date ?? null;
}
