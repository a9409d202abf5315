import { and, asc, between, desc, eq } from 'drizzle-orm';

import { records, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { type Day, shiftDay } from '@/domain/days';
import { byId, isStrictOn, type Vehicle } from '@/domain/directory';
import { findProblems } from '@/domain/record/problems';
import type { JobRecord } from '@/domain/record/types';

import { readFleet } from '../fleet';
import { otherRecords } from '../memory/teaching';
import type { Workspace } from '../workspace';
import { readRecord } from './read';

/** Another record's segment, which still has a reading that a correction replaces. */
export interface Neighbour {
  recordId: string;
  rowId: string;
  date: Day;
  field: 'odoStart' | 'odoEnd';
  reading: number;
  /** That record with the new reading, where the correction changes it too. */
  follows?: { before: JobRecord; after: JobRecord; reading: number };
}

const REACH_DAYS = 366;

/** Only a final record follows, and only if it stays a valid one. */
async function readFollower(
  sql: Sql,
  { recordId, rowId, field }: Neighbour,
  reading: number,
  earlier: readonly Neighbour[],
): Promise<Neighbour['follows']> {
  // A record's way out and way back may both border on the corrected one.
  const changed = earlier.filter((one) => one.recordId === recordId && one.follows).at(-1);
  const before = changed?.follows?.after ?? (await readRecord(sql, recordId));
  const segments = before.segments.map((row) =>
    row.id === rowId ? { ...row, [field]: reading } : row,
  );
  const after = { ...before, segments };
  return before.status === 'final' && findProblems(after).length === 0
    ? { before, after, reading }
    : undefined;
}

/**
 * One trip's end is the next one's start, so a mistyped reading is usually stored twice. In a strict
 * logbook each would block the other's correction, so they change together. An earlier end blocks
 * nothing, and may mean that a drive is missing.
 */
export async function readNeighbours(
  sql: Sql,
  before: JobRecord,
  after: JobRecord,
  fleet: readonly Vehicle[],
): Promise<Neighbour[]> {
  const found: Neighbour[] = [];
  for (const old of before.segments) {
    const { vehicleId } = old;
    const now = byId(after.segments, old.id);
    if (!vehicleId || now?.vehicleId !== vehicleId) continue;
    for (const [own, field, from, to] of [
      ['odoEnd', 'odoStart', before.date, shiftDay(before.date, REACH_DAYS)],
      ['odoStart', 'odoEnd', shiftDay(before.date, -REACH_DAYS), before.date],
    ] as const) {
      const reading = old[own];
      if (reading === null || reading === now[own]) continue;
      const [row] = await sql
        .select({ recordId: records.id, rowId: tripSegments.id, date: tripSegments.date })
        .from(tripSegments)
        .innerJoin(records, eq(records.id, tripSegments.recordId))
        .where(
          and(
            eq(tripSegments.vehicleId, vehicleId),
            between(tripSegments.date, from, to),
            eq(tripSegments[field], reading),
            otherRecords(before.id),
          ),
        )
        .orderBy((own === 'odoEnd' ? asc : desc)(tripSegments.date))
        .limit(1);
      if (!row) continue;
      const neighbour = { ...row, field, reading };
      const moved = now[own];
      const isStrict = [row.date, after.date].every((day) =>
        isStrictOn(byId(fleet, vehicleId), day),
      );
      const isTied =
        isStrict &&
        before.date === after.date &&
        moved !== null &&
        (own === 'odoStart' || moved > reading);
      found.push({
        ...neighbour,
        follows: isTied ? await readFollower(sql, neighbour, moved, found) : undefined,
      });
    }
  }
  return found;
}

export function findNeighbours(
  { db }: Workspace,
  before: JobRecord,
  after: JobRecord,
): Promise<Neighbour[]> {
  return db.read(async (sql) => readNeighbours(sql, before, after, await readFleet(sql)));
}
