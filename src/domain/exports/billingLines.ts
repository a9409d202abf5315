/** The billing preparation as lines, each with what must be checked before it goes on an invoice. */

import type { Day } from '../days';
import { isBillable } from '../record/billing';
import type { Correction } from '../record/history';
import type { JobRecord } from '../record/types';
import { fold, joined } from '../text';
import type { ExportContext, Wording } from './context';
import { summarizedCopy } from './copies';
import {
  correctionLine,
  expenseLine,
  type ItemLine,
  type JobLine,
  materialLine,
  ownCostLine,
  tripLines,
} from './jobLines';
import type { OwnCopy } from './ownCopy';
import { sumKinds } from './sums';

export const DOUBTS = ['unpriced', 'incomplete', 'overlapping', 'changedAfterSigning'] as const;
export type Doubt = (typeof DOUBTS)[number];

export interface Billed {
  billedOn: Day;
  /** What has changed since. */
  changes: Correction[];
}

/** What a billing preparation knows beyond its records. */
export interface BillingFacts {
  billed: Map<string, Billed>;
  /** The time entries that overlap another, in any record. */
  overlapping: Set<string>;
}

export interface BillingCopy extends OwnCopy {
  billed?: Billed;
  overlappingKinds: string[];
}

export type BillingLine = JobLine<BillingCopy>;

/** A record that was voided or taken from its client after billing comes back with nothing to bill. */
export function billingCopies(
  records: readonly JobRecord[],
  facts: BillingFacts,
  context: ExportContext,
): BillingCopy[] {
  return records.map((record) => {
    const billed = facts.billed.get(record.id);
    const isWithdrawn = billed && (record.voidedAt !== null || !isBillable(record));
    const billable = isWithdrawn
      ? { ...record, times: [], segments: [], materials: [], expenses: [], signature: null }
      : record;
    return Object.assign(summarizedCopy(billable, context), {
      billed,
      overlappingKinds: record.times
        .filter(({ id }) => facts.overlapping.has(id))
        .map(({ kind }) => fold(kind)),
    });
  });
}

/** A record's hours of one kind are one line, so that they are rounded once. */
export function billingLines(copies: readonly BillingCopy[], wording: Wording): BillingLine[] {
  return copies.flatMap((copy) =>
    [
      ...[...sumKinds(copy.times), ...copy.times.filter(({ minutes }) => minutes === null)].map(
        ({ kind, minutes }): ItemLine => ({ item: 'time', text: copy.workText, kind, minutes }),
      ),
      ...tripLines(copy, wording),
      ...copy.materials.map(materialLine),
      ...copy.expenses.map(expenseLine),
      ...copy.ownCosts.map(ownCostLine),
      // The reason may be personal, and an invoice needs only the figures.
      ...(copy.billed?.changes ?? []).map((change) =>
        correctionLine({ ...change, reason: '' }, wording),
      ),
    ].map((line) => Object.assign(line, { copy })),
  );
}

export function doubtsAbout({
  item,
  copy,
  kind = '',
  minutes,
  distance,
  unitPrice,
  amount,
}: BillingLine): Doubt[] {
  const found: Record<Doubt, boolean> = {
    unpriced: unitPrice === null,
    incomplete: unitPrice !== null && (minutes === null || distance === null || amount === null),
    overlapping: copy.overlappingKinds.includes(fold(kind)),
    changedAfterSigning: !!copy.signature?.isOutdated && (item === 'time' || item === 'material'),
  };
  return DOUBTS.filter((doubt) => found[doubt]);
}

export function doubtsText(line: BillingLine, { t }: Wording): string {
  return joined(...doubtsAbout(line).map((doubt) => t(`exports.doubt.${doubt}`)));
}

export function billedText({ billedOn, changes }: Billed, { t, format }: Wording): string {
  return t(changes.length > 0 ? 'billed.changed' : 'billed.on', {
    day: format.day(billedOn, 'numeric'),
  });
}
