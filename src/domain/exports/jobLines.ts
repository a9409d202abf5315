/** The single report and the billing preparation as lines: one for each item of a job. */

import { changeTitle, valueText } from '../display/historyText';
import { countedDistance, type Distance, inUnit, unitFor, wasDriven } from '../distance';
import type { DistanceUnit } from '../distanceUnits';
import { groupBy } from '../grouping';
import type { Moment } from '../moments';
import type { Correction } from '../record/history';
import type { JobRecord } from '../record/types';
import { joined } from '../text';
import type { ExportContext, Wording } from './context';
import type { OfCopy } from './copyColumns';
import type { CopiedExpense, CopiedMaterial, CustomerCopy } from './customerCopy';
import { type OwnCopy, tripText } from './ownCopy';

export type JobItem =
  | 'work'
  | 'time'
  | 'trip'
  | 'material'
  | 'expense'
  | 'ownCost'
  | 'photo'
  | 'signature'
  | 'correction';

export interface ItemLine {
  item: JobItem;
  text: string;
  kind?: string;
  start?: Moment | null;
  end?: Moment | null;
  breakMin?: number | null;
  minutes?: number | null;
  distance?: Distance | null;
  quantity?: number | null;
  unit?: string;
  unitPrice?: number | null;
  amount?: number | null;
  vatRate?: number;
  vat?: number | null;
  /** Kept out of `amount`, whose sum is what the client pays. */
  ownCost?: number | null;
}

export type JobLine<Copy = CustomerCopy> = ItemLine & OfCopy<Copy>;

export const materialLine = ({ name, ...figures }: CopiedMaterial): ItemLine => ({
  item: 'material',
  text: name,
  ...figures,
});

export const expenseLine = ({ category, amount, vatRate, vat }: CopiedExpense): ItemLine => ({
  item: 'expense',
  text: category,
  amount,
  vatRate,
  vat,
});

export const ownCostLine = ({ category, amount }: CopiedExpense): ItemLine => ({
  item: 'ownCost',
  text: category,
  ownCost: amount,
});

export function tripLines({ segments }: OwnCopy, wording: Wording): ItemLine[] {
  return segments.map((row) => ({
    item: 'trip',
    text: tripText(row, wording),
    distance: countedDistance(row),
  }));
}

export function correctionLine(change: Correction, { t, format }: Wording): ItemLine {
  const values = [change.oldValue, change.newValue].map(
    (value) => valueText(value, format, t) || t('history.empty'),
  );
  const text = joined(
    changeTitle(change, t),
    change.kind !== 'void' && values.join(' → '),
    change.reason,
  );
  return { item: 'correction', text, start: change.at };
}

/** What a signature covers comes first, then the signature, and then all else. */
function inReportOrder(
  copy: CustomerCopy,
  trips: ItemLine[],
  internal: ItemLine[] = [],
): JobLine[] {
  const { signature } = copy;
  const lines: ItemLine[] = [
    ...copy.times.map((time): ItemLine => ({ item: 'time', text: '', ...time })),
    ...copy.materials.map(materialLine),
    ...(signature
      ? [{ item: 'signature' as const, text: signature.signerName, start: signature.signedAt }]
      : []),
    ...trips,
    ...copy.expenses.map(expenseLine),
    ...copy.photos.map(({ caption }): ItemLine => ({ item: 'photo', text: caption })),
    ...internal,
  ];
  // An empty work line stays only where it is all that would carry the date and the client.
  if (copy.workText !== '' || lines.length === 0)
    lines.unshift({ item: 'work', text: copy.workText });
  return lines.map((line) => ({ copy, ...line }));
}

/** `unit` is for a sum of kilometres and miles together. */
export function customerLines(copy: CustomerCopy, unit: DistanceUnit): JobLine[] {
  const distance = inUnit(copy.distance, unitFor(copy.distance, unit));
  return inReportOrder(
    copy,
    wasDriven(copy.distance) ? [{ item: 'trip', text: '', distance }] : [],
  );
}

export function ownLines(copy: OwnCopy, wording: Wording): JobLine[] {
  return inReportOrder(copy, tripLines(copy, wording), [
    ...copy.ownCosts.map(ownCostLine),
    ...copy.history.map((change) => correctionLine(change, wording)),
  ]);
}

export function inPartyOrder<Item extends Pick<JobRecord, 'clientId' | 'projectId'>>(
  items: readonly Item[],
  { rank }: ExportContext,
): Item[] {
  return groupBy(items, ({ clientId, projectId }) => projectId ?? clientId)
    .map(([, party]) => party)
    .sort(
      ([a], [b]) => rank(a.clientId) - rank(b.clientId) || rank(a.projectId) - rank(b.projectId),
    )
    .flat();
}
