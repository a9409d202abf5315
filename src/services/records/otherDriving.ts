import { and, eq, isNull, sql as raw } from 'drizzle-orm';

import { records, tripSegments } from '@/db/schema';
import { addDistances, type DistanceSum, sumSegments } from '@/domain/distance';
import type { RecordFilter } from '@/domain/listing';

import type { Workspace } from '../workspace';
import { SEGMENT } from './shapes';
import { inStrides } from './strides';

/** Worded as its index is, which spares reading every business segment. */
const IS_OTHER = raw`${tripSegments.tripClass} <> 'business'`;

/** The commute and private part of a tally's distance, which no customer's document shows. */
export async function sumOtherDriving(
  workspace: Workspace,
  filter: RecordFilter,
  isAbandoned: () => boolean = () => false,
): Promise<DistanceSum> {
  const parts: DistanceSum[] = [];
  await inStrides(workspace, { filter, shouldStop: isAbandoned }, async (sql, inStride) => {
    const rows = await sql
      .select({ segment: SEGMENT })
      .from(records)
      .crossJoin(tripSegments)
      .where(
        and(inStride, isNull(records.voidedAt), eq(tripSegments.recordId, records.id), IS_OTHER),
      );
    parts.push(sumSegments(rows.map(({ segment }) => segment)));
  });
  return addDistances(parts);
}
