import { and, desc, eq, gt, gte, lt, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { materials, records, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { KnownMaterial, Phrase } from '@/domain/habits';
import { fold } from '@/domain/text';

import type { Workspace } from '../workspace';
import { TAUGHT_PRICE, TEACHES_PRICE, teaching } from './teaching';

export interface PhraseQuery {
  recordId: string;
  typed: string;
}

const MOST = 4;
const AFTER_EVERY_LETTER = '\u{10ffff}';

/** Hops along an index from one distinct key to the next, however often each was used. */
async function withPrefix<Found extends Phrase>(
  column: SQLiteColumn,
  typed: string,
  first: (where: SQL | undefined) => Promise<Found[]>,
): Promise<Found[]> {
  const prefix = fold(typed);
  const found: Found[] = [];
  while (prefix && found.length < MOST) {
    const last = found.at(-1);
    const [next] = await first(
      and(
        last ? gt(column, last.key) : gte(column, prefix),
        lt(column, prefix + AFTER_EVERY_LETTER),
      ),
    );
    if (!next) break;
    found.push(next);
  }
  return found;
}

/** Destinations from the whole history that begin with what was typed. */
export function findPlaces({ db }: Workspace, { recordId, typed }: PhraseQuery): Promise<Phrase[]> {
  return db.read((sql) =>
    withPrefix(tripSegments.toKey, typed, (where) =>
      sql
        .select({ text: tripSegments.to, key: tripSegments.toKey })
        .from(tripSegments)
        .crossJoin(records)
        .where(and(where, eq(records.id, tripSegments.recordId), teaching(recordId)))
        .orderBy(tripSegments.toKey)
        .limit(1),
    ),
  );
}

function firstMaterial(
  sql: Sql,
  recordId: string,
  where: SQL | undefined,
  order: SQL | SQLiteColumn,
): Promise<KnownMaterial[]> {
  return sql
    .select({
      text: materials.name,
      key: materials.nameKey,
      unit: materials.unit,
      unitPrice: TAUGHT_PRICE,
      currency: records.currency,
    })
    .from(materials)
    .crossJoin(records)
    .where(and(where, eq(records.id, materials.recordId), teaching(recordId)))
    .orderBy(order)
    .limit(1);
}

/** A material as it last had a real price, or else as it was last used. */
export async function readKnownMaterial(
  sql: Sql,
  recordId: string,
  key: string,
): Promise<KnownMaterial | null> {
  const last = async (only?: SQL): Promise<KnownMaterial | undefined> =>
    (
      await firstMaterial(
        sql,
        recordId,
        and(eq(materials.nameKey, key), only),
        desc(materials.date),
      )
    )[0];
  return (await last(TEACHES_PRICE)) ?? (await last()) ?? null;
}

/** Materials from the whole history that begin with what was typed. */
export function findMaterials(
  { db }: Workspace,
  { recordId, typed }: PhraseQuery,
): Promise<KnownMaterial[]> {
  return db.read((sql) =>
    withPrefix(materials.nameKey, typed, async (where) => {
      const [any] = await firstMaterial(sql, recordId, where, materials.nameKey);
      return any ? [(await readKnownMaterial(sql, recordId, any.key)) ?? any] : [];
    }),
  );
}
