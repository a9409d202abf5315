import { and, eq, sql as raw } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { wholeRows } from '@/db/jsonRows';
import { prepared, type PreparedQuery, type Slots } from '@/db/prepared';
import { clients, projects, records, signatures } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { byId } from '@/domain/directory';
import type { JobRecord } from '@/domain/record/types';
import { chosenProjectId, jobKey, type JobMemory } from '@/domain/suggestions/memory';

import { NEWEST_FIRST } from '../records/filters';
import { readRecords } from '../records/read';
import type { Workspace } from '../workspace';
import { teaching } from './teaching';

const RECENT_JOBS = 12;

/** Worded as its index is, which spares a walk through the records of a client who never signs. */
const IS_SIGNED = raw`${records.signState} <> 'unsigned'`;

const latestBy = (
  column: SQLiteColumn,
): PreparedQuery<{ id: string; ownerId: string }, { id: string }[]> =>
  prepared((sql, { id, ownerId }) =>
    sql
      .select({ id: records.id })
      .from(records)
      .where(and(eq(column, ownerId), teaching(id)))
      .orderBy(...NEWEST_FIRST)
      .limit(RECENT_JOBS),
  );
const latestOfClient = latestBy(records.clientId);
const latestOfProject = latestBy(records.projectId);

const selectClient = prepared((sql, { clientId }: Slots<{ clientId: string }>) =>
  sql
    .select({ client: clients, projects: wholeRows(projects, eq(projects.clientId, clients.id)) })
    .from(clients)
    .where(eq(clients.id, clientId)),
);

export async function readJob(sql: Sql, draft: JobRecord): Promise<JobMemory> {
  const {
    id,
    clientId,
    suggested: { way },
  } = draft;
  const projectId = chosenProjectId(draft);
  // Whatever the project adds is older than the rest, so the order stays newest first.
  const latest = [
    ...(clientId ? await latestOfClient(sql, { id, ownerId: clientId }) : []),
    ...(projectId ? await latestOfProject(sql, { id, ownerId: projectId }) : []),
  ];
  const recentIds = new Set(latest.map((row) => row.id));
  const sourceIds = way?.name === 'repeat' ? [way.recordId] : [];
  const found = await readRecords(sql, [...new Set([...recentIds, ...sourceIds])]);
  const [named] = clientId ? await selectClient(sql, { clientId }) : [];
  return {
    key: jobKey(draft),
    client: named?.client ?? null,
    projects: named?.projects ?? [],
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
