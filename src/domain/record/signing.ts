import { Refusal } from '../refusal';
import { isBlank, tidyLine } from '../text';
import { findProblems, type Problem } from './problems';
import { addRow, removeRow } from './rows';
import { inTodaysTerms, signedContent } from './signedContent';
import { timedEntry } from './timer';
import type { Attachment, JobRecord, Signature } from './types';

export const SIGN_STATES = ['unsigned', 'signed', 'changed'] as const;
export type SignState = (typeof SIGN_STATES)[number];

/** Prices that the signer was not shown may be filled in or changed afterwards. */
function contentShown(record: JobRecord, hidPrices: boolean): string {
  const materials = record.materials.map((row) => (hidPrices ? { ...row, unitPrice: null } : row));
  return signedContent({ ...record, materials });
}

export function signState(record: JobRecord): SignState {
  if (!record.signature) return 'unsigned';
  const { content, hidPrices } = record.signature;
  return inTodaysTerms(content) === contentShown(record, hidPrices) ? 'signed' : 'changed';
}

export function signedUnder({ content }: Signature): Pick<JobRecord, 'clientId' | 'projectId'> {
  return JSON.parse(content);
}

/** Null also for a signature that was given while the record was another client's. */
export function clientsSignature({ signature, clientId }: JobRecord): Signature | null {
  return signature && signedUnder(signature).clientId === clientId ? signature : null;
}

export function withoutSignature(record: JobRecord): JobRecord {
  if (!record.signature) return record;
  return { ...removeRow(record, 'attachments', record.signature.attachmentId), signature: null };
}

export function withSignature(
  record: JobRecord,
  signature: Signature,
  drawing: Attachment,
): JobRecord {
  return { ...addRow(withoutSignature(record), 'attachments', drawing), signature };
}

export interface Signing extends Omit<Signature, 'attachmentId' | 'content'> {
  drawing: Attachment;
}

/** Signs the record as it now stands, in place of any earlier signature. */
export function sign(record: JobRecord, { signerName, drawing, ...signing }: Signing): JobRecord {
  if (timedEntry(record)) throw new Refusal('timerRunning');
  if (isBlank(signerName)) throw new Refusal('nameNeeded');
  const signature = {
    ...signing,
    signerName: tidyLine(signerName),
    attachmentId: drawing.id,
    content: contentShown(record, signing.hidPrices),
  };
  return withSignature(record, signature, drawing);
}

/** What the signer would be shown wrongly or not at all, and what must change later in any case. */
export function problemsBeforeSigning(record: JobRecord): Problem[] {
  return findProblems(record).filter(
    ({ section, code }) =>
      ['header', 'work', 'materials'].includes(section) && code !== 'timeMissing',
  );
}
