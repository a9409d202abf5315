import { and, between, desc, eq, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { prepared, type PreparedQuery, type Slots } from '@/db/prepared';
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
const BEFORE_EVERY_LETTER = '\u0001';
const AFTER_EVERY_LETTER = '\u{10ffff}';

/** Both ends belong to the range. */
interface KeyRange {
  recordId: string;
  from: string;
  to: string;
}

/** Hops along an index from one distinct key to the next, however often each was used. */
async function withPrefix<Found extends Phrase>(
  { recordId, typed }: PhraseQuery,
  first: (range: KeyRange) => Promise<Found[]>,
): Promise<Found[]> {
  const prefix = fold(typed);
  const found: Found[] = [];
  while (prefix && found.length < MOST) {
    const last = found.at(-1);
    const from = last ? last.key + BEFORE_EVERY_LETTER : prefix;
    const [next] = await first({ recordId, from, to: prefix + AFTER_EVERY_LETTER });
    if (!next) break;
    found.push(next);
  }
  return found;
}

const firstPlace = prepared((sql, { recordId, from, to }: Slots<KeyRange>) =>
  sql
    .select({ text: tripSegments.to, key: tripSegments.toKey })
    .from(tripSegments)
    .crossJoin(records)
    .where(
      and(
        between(tripSegments.toKey, from, to),
        eq(records.id, tripSegments.recordId),
        teaching(recordId),
      ),
    )
    .orderBy(tripSegments.toKey)
    .limit(1),
);

/** Destinations from the whole history that begin with what was typed. */
export function findPlaces({ db }: Workspace, query: PhraseQuery): Promise<Phrase[]> {
  return db.read((sql) => withPrefix(query, (range) => firstPlace(sql, range)));
}

function oneMaterial<Values extends { recordId: string }>(
  where: (slots: Slots<Values>) => SQL | undefined,
  order: SQL | SQLiteColumn,
): PreparedQuery<Values, KnownMaterial[]> {
  return prepared((sql, slots: Slots<Values>) =>
    sql
      .select({
        text: materials.name,
        key: materials.nameKey,
        unit: materials.unit,
        unitPrice: TAUGHT_PRICE,
        currency: records.currency,
      })
      .from(materials)
      .crossJoin(records)
      .where(and(where(slots), eq(records.id, materials.recordId), teaching(slots.recordId)))
      .orderBy(order)
      .limit(1),
  );
}

const firstMaterial = oneMaterial<KeyRange>(
  ({ from, to }) => between(materials.nameKey, from, to),
  materials.nameKey,
);

const lastUse = (only?: SQL): PreparedQuery<{ recordId: string; key: string }, KnownMaterial[]> =>
  oneMaterial(({ key }) => and(eq(materials.nameKey, key), only), desc(materials.date));
const lastPriced = lastUse(TEACHES_PRICE);
const lastUsed = lastUse();

/** A material as it last had a real price, or else as it was last used. */
export async function readKnownMaterial(
  sql: Sql,
  recordId: string,
  key: string,
): Promise<KnownMaterial | null> {
  const named = { recordId, key };
  return (await lastPriced(sql, named))[0] ?? (await lastUsed(sql, named))[0] ?? null;
}

/** Materials from the whole history that begin with what was typed. */
export function findMaterials({ db }: Workspace, query: PhraseQuery): Promise<KnownMaterial[]> {
  return db.read((sql) =>
    withPrefix(query, async (range) => {
      const [any] = await firstMaterial(sql, range);
      return any ? [(await readKnownMaterial(sql, query.recordId, any.key)) ?? any] : [];
    }),
  );
}
