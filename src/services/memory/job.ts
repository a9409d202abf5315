import { and, eq, sql as raw } from 'drizzle-orm';

import { clients, projects, records, signatures } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { byId } from '@/domain/directory';
import type { RecordFilter } from '@/domain/listing';
import type { JobRecord } from '@/domain/record/types';
import { chosenProjectId, jobKey, type JobMemory } from '@/domain/suggestions/memory';

import { matchesFilter, NEWEST_FIRST } from '../records/filters';
import { readRecords } from '../records/read';
import type { Workspace } from '../workspace';
import { teaching } from './teaching';

const RECENT_JOBS = 12;

/** Worded as its index is, which spares a walk through the records of a client who never signs. */
const IS_SIGNED = raw`${records.signState} <> 'unsigned'`;

export async function readJob(sql: Sql, draft: JobRecord): Promise<JobMemory> {
  const {
    id,
    clientId,
    suggested: { way },
  } = draft;
  const projectId = chosenProjectId(draft);
  const latest = async (filter: RecordFilter): Promise<string[]> => {
    const rows = await sql
      .select({ id: records.id })
      .from(records)
      .where(and(matchesFilter(filter), teaching(id)))
      .orderBy(...NEWEST_FIRST)
      .limit(RECENT_JOBS);
    return rows.map((row) => row.id);
  };
  // Whatever the project adds is older than the rest, so the order stays newest first.
  const recentIds = new Set([
    ...(clientId ? await latest({ clientId }) : []),
    ...(projectId ? await latest({ projectId }) : []),
  ]);
  const sourceIds = way?.name === 'repeat' ? [way.recordId] : [];
  const ids = [...new Set([...recentIds, ...sourceIds])];
  const found = ids.length > 0 ? await readRecords(sql, ids) : [];
  const named = clientId
    ? await sql
        .select({ client: clients, project: projects })
        .from(clients)
        .leftJoin(projects, eq(projects.clientId, clients.id))
        .where(eq(clients.id, clientId))
    : [];
  return {
    key: jobKey(draft),
    client: named[0]?.client ?? null,
    projects: named.flatMap(({ project }) => project ?? []),
    recent: found.filter((record) => recentIds.has(record.id)),
    source: byId(found, sourceIds[0]) ?? null,
  };
}

export async function findLastSigner({ db }: Workspace, clientId: string): Promise<string> {
  const [signed] = await db.read((sql) =>
    sql
      .select({ name: signatures.signerName })
      .from(records)
      .crossJoin(signatures)
      .where(
        and(
          eq(records.clientId, clientId),
          IS_SIGNED,
          eq(signatures.recordId, records.id),
          // A record that was moved here may still hold another client's signature.
          raw`${signatures.content} ->> 'clientId' = ${clientId}`,
        ),
      )
      .orderBy(...NEWEST_FIRST)
      .limit(1),
  );
  return signed?.name ?? '';
}
