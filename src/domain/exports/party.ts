import type { Client, Project } from '../directory';
import { clientsSignature, signedUnder } from '../record/signing';
import type { JobRecord, Party } from '../record/types';

export function partyOf(client: Client | undefined, project: Project | undefined): Party {
  return {
    client: client?.name ?? '',
    address: client?.address ?? '',
    project: project?.name ?? '',
    projectCode: project?.code ?? '',
    site: project?.site ?? '',
  };
}

/** The wording that was signed holds for as long as the record stays with that client or project. */
export function partyAsSigned(record: JobRecord, today: Party): Party {
  const signature = clientsSignature(record);
  if (!signature?.party) return today;
  const { client, address } = signature.party;
  return signedUnder(signature).projectId === record.projectId
    ? signature.party
    : { ...today, client, address };
}
