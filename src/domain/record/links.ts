import { byId, type Directory } from '../directory';
import { sameData } from '../equality';
import type { JobRecord } from './types';

type Entries = Omit<Directory, 'locks'>;

interface JobLinks {
  clientId?: string;
  projectId?: string;
}

/** What a new record takes from a filter. An archived job is looked up, and no longer worked on. */
export function activeLinks(
  { clientId, projectId }: JobLinks,
  { clients, projects }: Entries,
): JobLinks {
  if (byId(clients, clientId)?.archived) return {};
  return byId(projects, projectId)?.archived ? { clientId } : { clientId, projectId };
}

/**
 * Only a stored record protects its client, project and vehicles from deletion. One that is not
 * stored lets go of what has gone, and Finalize then asks for what it needs.
 */
export function withoutLostLinks(
  record: JobRecord,
  { clients, projects, vehicles }: Entries,
): JobRecord {
  const linked = {
    ...record,
    clientId: byId(clients, record.clientId)?.id ?? null,
    projectId: byId(projects, record.projectId)?.id ?? null,
    segments: record.segments.map((row) => ({
      ...row,
      vehicleId: byId(vehicles, row.vehicleId)?.id ?? null,
    })),
  };
  return sameData(linked, record) ? record : linked;
}
