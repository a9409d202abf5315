import type { Moment } from '../moments';
import { Refusal } from '../refusal';
import { isBlank, tidyLine } from '../text';
import { findProblems, type Problem } from './problems';
import { addRow, removeRow } from './rows';
import { inTodaysTerms, signedContent } from './signedContent';
import { timedEntry } from './timer';
import type { Attachment, JobRecord, Signature } from './types';

export const SIGN_STATES = ['unsigned', 'signed', 'changed'] as const;
export type SignState = (typeof SIGN_STATES)[number];

export function signState(record: JobRecord): SignState {
  if (!record.signature) return 'unsigned';
  return inTodaysTerms(record.signature.content) === signedContent(record) ? 'signed' : 'changed';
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

export interface Signing {
  id: string;
  signerName: string;
  drawing: Attachment;
  signedAt: Moment;
}

/** Signs the record as it now stands, in place of any earlier signature. */
export function sign(record: JobRecord, { id, signerName, drawing, signedAt }: Signing): JobRecord {
  if (timedEntry(record)) throw new Refusal('timerRunning');
  if (isBlank(signerName)) throw new Refusal('nameNeeded');
  const signature = {
    id,
    signerName: tidyLine(signerName),
    attachmentId: drawing.id,
    signedAt,
    content: signedContent(record),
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
