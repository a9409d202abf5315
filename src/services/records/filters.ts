import { and, desc, eq, gte, lte, sql as raw, type SQL } from 'drizzle-orm';

import type { Sql } from '@/db/database';
import { clients, projects, records, tripSegments } from '@/db/schema';
import type { Day } from '@/domain/days';
import { LIMITS } from '@/domain/limits';
import type { RecordFilter } from '@/domain/listing';
import { foldedWords } from '@/domain/text';

export const NEWEST_FIRST = [desc(records.date), desc(records.createdAt)];

export function matchesFilter({
  clientId,
  projectId,
  vehicleId,
  type,
  status,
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
    from ? gte(records.date, from) : undefined,
    to ? lte(records.date, to) : undefined,
    vehicleId
      ? raw`EXISTS (SELECT 1 FROM ${tripSegments} WHERE ${tripSegments.recordId} = ${records.id} AND +${tripSegments.vehicleId} = ${vehicleId})`
      : undefined,
  );
}

/** Every word must stand in the record, its client's name or its project's name. */
export function matchesSearch(search: string): SQL | undefined {
  // SQLite refuses a query with a thousand conditions, which a pasted page of text would make.
  return and(
    ...foldedWords(search.slice(0, LIMITS.nameLength)).map(
      (word) => raw`(instr(${records.searchText}, ${word})
        OR instr((SELECT search_text FROM ${clients} WHERE id = ${records.clientId}), ${word})
        OR instr((SELECT search_text FROM ${projects} WHERE id = ${records.projectId}), ${word}))`,
    ),
  );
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
