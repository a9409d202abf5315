import { and, eq, isNull, ne } from 'drizzle-orm';

import { records, tripSegments } from '@/db/schema';
import { addDistances, sumSegments, type DistanceSum } from '@/domain/distance';
import type { RecordFilter } from '@/domain/listing';

import type { Workspace } from '../workspace';
import { toSegment } from './mapping';
import { inStrides } from './strides';

/** The commute and private part of a tally's distance, which no customer's document shows. */
export async function sumOtherDriving(
  workspace: Workspace,
  filter: RecordFilter,
  isAbandoned: () => boolean = () => false,
): Promise<DistanceSum> {
  const parts: DistanceSum[] = [];
  await inStrides(workspace, { filter, shouldStop: isAbandoned }, async (sql, inStride) => {
    const rows = await sql
      .select({ segment: tripSegments })
      .from(records)
      .crossJoin(tripSegments)
      .where(
        and(
          inStride,
          isNull(records.voidedAt),
          eq(tripSegments.recordId, records.id),
          ne(tripSegments.tripClass, 'business'),
        ),
      );
    parts.push(sumSegments(rows.map(({ segment }) => toSegment(segment))));
  });
  return addDistances(parts);
}
