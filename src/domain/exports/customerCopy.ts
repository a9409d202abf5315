/**
 * The list of what a customer may see. Their documents and the signing screen are drawn from it
 * alone. Each field is copied by name, so a record's new field stays out until it is listed here.
 */

import type { Day } from '../days';
import { type DistanceSum, sumSegments } from '../distance';
import { dayOf } from '../moments';
import { containedVat, lineTotal } from '../money';
import type { Correction } from '../record/history';
import { photosOf } from '../record/rows';
import { clientsSignature, signState } from '../record/signing';
import { netMinutes } from '../record/time';
import type {
  Attachment,
  Expense,
  JobRecord,
  Material,
  Party,
  Reference,
  Signature,
  TimeEntry,
} from '../record/types';

export interface CopiedTime extends Pick<TimeEntry, 'kind' | 'start' | 'end' | 'breakMin'> {
  /** Null while the entry counts for nothing. */
  minutes: number | null;
}

export interface CopiedMaterial extends Pick<Material, 'name' | 'quantity' | 'unit' | 'unitPrice'> {
  amount: number | null;
}

export interface CopiedExpense extends Pick<Expense, 'category' | 'amount' | 'receiptId'> {
  vatRate: number;
  vat: number | null;
}

export interface CopiedSignature extends Pick<
  Signature,
  'signerName' | 'signedAt' | 'attachmentId' | 'hidPrices'
> {
  /** What it covers has changed since. */
  isOutdated: boolean;
}

export interface CustomerCopy extends Pick<
  JobRecord,
  'date' | Reference | 'workText' | 'currency'
> {
  /** Empty in a draft. */
  number: string;
  isDraft: boolean;
  isTrip: boolean;
  party: Party;
  times: CopiedTime[];
  materials: CopiedMaterial[];
  signature: CopiedSignature | null;
  /** Those that are passed on. */
  expenses: CopiedExpense[];
  /** Of the business segments. */
  distance: DistanceSum;
  photos: Pick<Attachment, 'id' | 'caption'>[];
  correctedOn: Day | null;
}

export interface CopyTerms {
  party: Party;
  hidesPrices?: boolean;
  history?: readonly Correction[];
}

export function copiedExpense(expense: Expense): CopiedExpense {
  const { category, amount, receiptId, vatRate } = expense;
  return { category, amount, receiptId, vatRate: vatRate ?? 0, vat: containedVat(expense) };
}

export function copiedSignature(record: JobRecord): CopiedSignature | null {
  if (!record.signature) return null;
  const { signerName, signedAt, attachmentId, hidPrices } = record.signature;
  return {
    signerName,
    signedAt,
    attachmentId,
    hidPrices,
    isOutdated: signState(record) === 'changed',
  };
}

/** Neither a signature nor a renamed client corrects a report. */
function lastCorrectedOn(history: readonly Correction[]): Day | null {
  const last = history.filter(({ recordId, entity }) => recordId && entity !== 'signature').at(-1);
  return last ? dayOf(last.at) : null;
}

/** `record` has been through `tidied`. */
export function customerCopy(
  record: JobRecord,
  { party, hidesPrices, history = [] }: CopyTerms,
): CustomerCopy {
  const { date, quoteRef, orderRef, claimRef, workText, currency } = record;
  return {
    number: record.reportNumber ?? '',
    isDraft: record.status === 'draft',
    isTrip: record.type === 'trip',
    date,
    party,
    quoteRef,
    orderRef,
    claimRef,
    workText,
    currency,
    times: record.times.map((entry) => {
      const { kind, start, end, breakMin } = entry;
      return { kind, start, end, breakMin, minutes: netMinutes(record, entry) };
    }),
    materials: record.materials.map(({ name, quantity, unit, unitPrice: price }) => {
      const unitPrice = hidesPrices ? null : price;
      return {
        name,
        quantity,
        unit,
        unitPrice,
        amount: lineTotal({ quantity, unitPrice }, currency),
      };
    }),
    signature: clientsSignature(record) && copiedSignature(record),
    expenses: record.expenses.filter(({ ownCost }) => !ownCost).map(copiedExpense),
    distance: sumSegments(record.segments.filter(({ tripClass }) => tripClass === 'business')),
    photos: photosOf(record).map(({ id, caption }) => ({ id, caption })),
    correctedOn: lastCorrectedOn(history),
  };
}

export function hasPrices({ materials }: CustomerCopy): boolean {
  return materials.some(({ unitPrice }) => unitPrice !== null);
}
