/** Turns stored records into the copies that each document is drawn from. */

import { byId, type Directory } from '../directory';
import { wasDriven } from '../distance';
import type { Correction } from '../record/history';
import { tidied } from '../record/lifecycle';
import type { JobRecord, Party } from '../record/types';
import type { ExportContext } from './context';
import { type CopyTerms, type CustomerCopy, customerCopy } from './customerCopy';
import { type OwnCopy, ownCopy } from './ownCopy';
import { partyAsSigned, partyOf } from './party';

function termsToday(
  { clientId, projectId }: JobRecord,
  context: Pick<ExportContext, 'client' | 'project'>,
): CopyTerms {
  const client = context.client(clientId);
  return { party: partyOf(client, context.project(projectId)), hidesPrices: client?.hidesPrices };
}

export function reportTerms(
  record: JobRecord,
  history: readonly Correction[],
  context: ExportContext,
): CopyTerms {
  const terms = termsToday(record, context);
  return { ...terms, party: partyAsSigned(record, terms.party), history };
}

/** A summary counts business trips, and with a vehicle filter only those made in that vehicle. */
function asSummarized(stored: JobRecord, { filter: { vehicleId } }: ExportContext): JobRecord {
  // A final record was tidied when it was stored.
  const record = stored.status === 'final' ? stored : tidied(stored);
  const segments = record.segments.filter(
    (row) => row.tripClass === 'business' && (!vehicleId || row.vehicleId === vehicleId),
  );
  return segments.length === record.segments.length ? record : { ...record, segments };
}

export function summarizedCopy(record: JobRecord, context: ExportContext): OwnCopy {
  return ownCopy(asSummarized(record, context), termsToday(record, context));
}

export function holdsJob({
  workText,
  times,
  materials,
  expenses,
  distance,
}: CustomerCopy): boolean {
  return (
    wasDriven(distance) || [workText, times, materials, expenses].some(({ length }) => length > 0)
  );
}

/** A commute or a private trip would make an empty line, so it makes none. */
export function ownCopies(records: readonly JobRecord[], context: ExportContext): OwnCopy[] {
  return records
    .map((record) => summarizedCopy(record, context))
    .filter((copy) => holdsJob(copy) || copy.segments.length + copy.ownCosts.length > 0);
}

/** A record with nothing for the customer, such as a commute, gives away not even its date. */
export function customerCopies(
  records: readonly JobRecord[],
  context: ExportContext,
): CustomerCopy[] {
  return records
    .map((record) => customerCopy(asSummarized(record, context), termsToday(record, context)))
    .filter(holdsJob);
}

/** The client and project that a summary is limited to. */
export function filteredParty({ filter, client, project }: ExportContext): Party {
  const chosen = project(filter.projectId);
  return partyOf(client(filter.clientId ?? chosen?.clientId), chosen);
}

export function copyToSign(record: JobRecord, { clients, projects }: Directory): CustomerCopy {
  return customerCopy(
    tidied(record),
    termsToday(record, { client: (id) => byId(clients, id), project: (id) => byId(projects, id) }),
  );
}
