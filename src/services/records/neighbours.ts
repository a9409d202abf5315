import { and, asc, between, eq } from 'drizzle-orm';

import { records, tripSegments } from '@/db/schema';
import { type Day, shiftDay } from '@/domain/days';
import { byId } from '@/domain/directory';
import type { JobRecord } from '@/domain/record/types';

import { otherRecords } from '../memory/teaching';
import type { Workspace } from '../workspace';

/** Another record's segment, which still has a reading that a correction replaces. */
export interface Neighbour {
  recordId: string;
  rowId: string;
  date: Day;
  field: 'odoStart' | 'odoEnd';
  reading: number;
}

const REACH_DAYS = 366;

/** One trip's end is the next one's start, so a mistyped reading is usually stored twice. */
export function findNeighbours(
  { db }: Workspace,
  before: JobRecord,
  after: JobRecord,
): Promise<Neighbour[]> {
  return db.read(async (sql) => {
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
        const rows = await sql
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
          .orderBy(asc(tripSegments.date))
          .limit(1);
        found.push(...rows.map((row) => ({ ...row, field, reading })));
      }
    }
    return found;
  });
}
