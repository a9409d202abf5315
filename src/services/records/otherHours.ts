import { and, eq, isNull, ne } from 'drizzle-orm';

import { records, timeEntries } from '@/db/schema';
import type { RecordFilter } from '@/domain/listing';
import { addKindSums, hoursByKind, type KindSum, WORK } from '@/domain/record/hoursKinds';

import type { Workspace } from '../workspace';
import { TIME_ENTRY } from './shapes';
import { inStrides } from './strides';

/** The hours of every kind but Work, which is the rest of a tally. */
export async function sumOtherHours(
  workspace: Workspace,
  filter: RecordFilter,
  isAbandoned: () => boolean = () => false,
): Promise<KindSum[]> {
  const parts: KindSum[] = [];
  await inStrides(workspace, { filter, shouldStop: isAbandoned }, async (sql, inStride) => {
    const rows = await sql
      .select({ entry: TIME_ENTRY, unread: records.unread })
      .from(records)
      .crossJoin(timeEntries)
      .where(
        and(
          inStride,
          isNull(records.voidedAt),
          eq(timeEntries.recordId, records.id),
          ne(timeEntries.kind, WORK),
        ),
      );
    parts.push(...hoursByKind(rows.map(({ entry, unread }) => ({ times: [entry], unread }))));
  });
  return addKindSums(parts);
}
