import { and, gte, lt, type SQL } from 'drizzle-orm';

import { records } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Day } from '@/domain/days';
import type { RecordFilter } from '@/domain/listing';

import type { Workspace } from '../workspace';
import { dateOfNth, matchesFilter } from './filters';

const SHORTEST_STRIDE = 250;
const STRIDE_MS = 8;

const letOthersRun = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** As many records as this device is likely to read in `STRIDE_MS`. */
function nextStride(stride: number, tookMs: number): number {
  return Math.max(SHORTEST_STRIDE, Math.floor(stride * Math.min(2, STRIDE_MS / tookMs)));
}

export function earlierThan(day: Day | null, filter: RecordFilter): SQL | undefined {
  return and(
    matchesFilter({ ...filter, to: day ? undefined : filter.to }),
    day ? lt(records.date, day) : undefined,
  );
}

interface Walk {
  filter: RecordFilter;
  before?: Day | null;
  shouldStop: () => boolean;
}

/**
 * Visits the records some whole days at a time, newest first, and lets other jobs and the screen
 * in between. Returns the last day visited, or null when no record is left.
 */
export async function inStrides(
  { db }: Workspace,
  { filter, before = null, shouldStop }: Walk,
  visit: (sql: Sql, inStride: SQL | undefined) => Promise<void>,
): Promise<Day | null> {
  let next = before;
  let stride = SHORTEST_STRIDE;
  for (;;) {
    const start = performance.now();
    next = await db.read(async (sql) => {
      const left = earlierThan(next, filter);
      const from = await dateOfNth(sql, left, stride);
      await visit(sql, and(from ? gte(records.date, from) : undefined, left));
      return from;
    });
    if (!next || shouldStop()) return next;
    stride = nextStride(stride, performance.now() - start);
    await letOthersRun();
  }
}
