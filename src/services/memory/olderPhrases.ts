import { and, desc, eq, gt, gte, lt, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { materials, records, tripSegments } from '@/db/schema';
import type { KnownMaterial, Phrase } from '@/domain/habits';
import { fold } from '@/domain/text';

import type { Workspace } from '../workspace';
import { otherRecords } from './habits';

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
        .where(and(where, eq(records.id, tripSegments.recordId), otherRecords(recordId)))
        .orderBy(tripSegments.toKey)
        .limit(1),
    ),
  );
}

/** Materials from the whole history that begin with what was typed, each as it was last used. */
export function findMaterials(
  { db }: Workspace,
  { recordId, typed }: PhraseQuery,
): Promise<KnownMaterial[]> {
  return db.read((sql) => {
    const first = (where: SQL | undefined, order: SQL | SQLiteColumn): Promise<KnownMaterial[]> =>
      sql
        .select({
          text: materials.name,
          key: materials.nameKey,
          unit: materials.unit,
          unitPrice: materials.unitPrice,
          currency: records.currency,
        })
        .from(materials)
        .crossJoin(records)
        .where(and(where, eq(records.id, materials.recordId), otherRecords(recordId)))
        .orderBy(order)
        .limit(1);
    return withPrefix(materials.nameKey, typed, async (where) => {
      const [any] = await first(where, materials.nameKey);
      return any ? first(eq(materials.nameKey, any.key), desc(materials.date)) : [];
    });
  });
}
