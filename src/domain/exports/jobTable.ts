/** The table behind the single report and the billing preparation: a line for each item of a job. */
import { changeTitle, valueText } from '../display/historyText';
import { drivenIn, type Distance } from '../distance';
import type { Moment } from '../moments';
import { containedVat, lineTotal } from '../money';
import type { Correction } from '../record/history';
import { routeLabel } from '../record/routes';
import { photosOf } from '../record/rows';
import { netMinutes } from '../record/time';
import { recordTotals } from '../record/totals';
import type { JobRecord } from '../record/types';
import { joined } from '../text';
import {
  distanceCell,
  hoursCell,
  moneyCell,
  quantityCell,
  rateCell,
  timeCell,
  wholeCell,
  type Cell,
  type Column,
} from './cells';
import type { ExportContext } from './context';
import { customerCopy } from './customerCopy';
import { recordColumns } from './recordColumns';

export type JobItem =
  'work' | 'time' | 'trip' | 'material' | 'expense' | 'photo' | 'signature' | 'correction';

export interface JobLine {
  record: JobRecord;
  item: JobItem;
  text: string;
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
  imageId?: string | null;
}

type ItemLine = Omit<JobLine, 'record'>;

function billableLines({ segments, materials, expenses, currency }: JobRecord): ItemLine[] {
  return [
    ...segments.map((row): ItemLine => {
      const distance = drivenIn(row);
      return { item: 'trip', text: joined(routeLabel(row), row.purpose), distance };
    }),
    ...materials.map((row): ItemLine => {
      const { name: text, quantity, unit, unitPrice } = row;
      const amount = lineTotal(row, currency);
      return { item: 'material', text, quantity, unit, unitPrice, amount };
    }),
    ...expenses.map((row): ItemLine => {
      const { category: text, amount, receiptId: imageId } = row;
      const vatRate = row.vatRate ?? 0;
      return { item: 'expense', text, amount, vatRate, vat: containedVat(row), imageId };
    }),
  ];
}

/** `record` and `history` are the customer's copies. */
export function reportLines(
  record: JobRecord,
  history: readonly Correction[],
  { t, format }: ExportContext,
): JobLine[] {
  const { signature } = record;
  const lines: ItemLine[] = [
    { item: 'work', text: record.workText },
    ...record.times.map((entry): ItemLine => {
      const { start, end, breakMin } = entry;
      return { item: 'time', text: '', start, end, breakMin, minutes: netMinutes(record, entry) };
    }),
    ...billableLines(record),
    ...photosOf(record).map(({ id, caption }): ItemLine => ({
      item: 'photo',
      text: caption,
      imageId: id,
    })),
  ];
  if (signature) {
    const { signerName: text, signedAt: start, attachmentId: imageId } = signature;
    lines.push({ item: 'signature', text, start, imageId });
  }
  for (const change of history) {
    const values = [change.oldValue, change.newValue].map(
      (value) => valueText(value, format, t) || t('history.empty'),
    );
    const text = joined(changeTitle(change, t), values.join(' → '), change.reason);
    lines.push({ item: 'correction', text, start: change.at });
  }
  // An empty work line stays only where it is all that would carry the date and the client.
  return lines
    .filter(({ item, text }) => item !== 'work' || text !== '' || lines.length === 1)
    .map((line) => ({ record, ...line }));
}

type Party = Pick<JobRecord, 'clientId' | 'projectId'>;

export function inPartyOrder<Item extends Party>(
  items: readonly Item[],
  { rank }: ExportContext,
): Item[] {
  return [...items].sort(
    (a, b) => rank(a.clientId) - rank(b.clientId) || rank(a.projectId) - rank(b.projectId),
  );
}

/** Each record's hours are one line, so that they are rounded once. */
export function billingLines(records: readonly JobRecord[], { filter }: ExportContext): JobLine[] {
  return records.flatMap((whole) => {
    const record = customerCopy(whole, filter.vehicleId);
    const { minutes } = recordTotals(record);
    const text = record.workText;
    const hours: ItemLine[] = minutes > 0 ? [{ item: 'time', text, minutes }] : [];
    return [...hours, ...billableLines(record)].map((line) => ({ record, ...line }));
  });
}

type JobColumnName =
  | 'item'
  | 'text'
  | 'start'
  | 'end'
  | 'breakMin'
  | 'minutes'
  | 'hours'
  | 'distance'
  | 'quantity'
  | 'unit'
  | 'unitPrice'
  | 'amount'
  | 'vatRate'
  | 'vat'
  | 'currency';

export function jobColumns({ t }: ExportContext): Record<JobColumnName, Column<JobLine>> {
  const items = t('exports.item', { returnObjects: true });
  const money =
    (field: 'unitPrice' | 'amount' | 'vat') =>
    (line: JobLine): Cell =>
      moneyCell(line[field], line.record.currency);
  return {
    item: { title: t('exports.column.item'), cell: ({ item }) => items[item] },
    text: { title: t('exports.column.description'), cell: ({ text }) => text },
    start: { title: t('field.start'), cell: ({ start }) => timeCell(start) },
    end: { title: t('field.end'), cell: ({ end }) => timeCell(end) },
    breakMin: { title: t('field.breakMin'), cell: ({ breakMin }) => wholeCell(breakMin) },
    minutes: { title: t('common.minutes'), cell: ({ minutes }) => wholeCell(minutes) },
    hours: { title: t('common.hours'), cell: ({ minutes }) => hoursCell(minutes) },
    distance: { title: t('field.distance'), cell: ({ distance }) => distanceCell(distance) },
    quantity: { title: t('field.quantity'), cell: ({ quantity }) => quantityCell(quantity) },
    unit: { title: t('field.unit'), cell: ({ unit, distance }) => distance?.unit ?? unit ?? '' },
    unitPrice: { title: t('field.unitPrice'), cell: money('unitPrice') },
    amount: { title: t('field.amount'), cell: money('amount') },
    vatRate: { title: t('field.vatRate'), cell: ({ vatRate }) => rateCell(vatRate) },
    vat: { title: t('money.vatContained'), cell: money('vat') },
    currency: { title: t('settings.currency'), cell: ({ record }) => record.currency },
  };
}

export function jobCsvColumns(
  kind: 'report' | 'billing',
  context: ExportContext,
): Column<JobLine>[] {
  const { date, client, project, references, status } = recordColumns(context);
  const { item, text, start, end, breakMin, ...figures } = jobColumns(context);
  figures.vatRate.title = context.t('money.csvColumn.vatRate');
  figures.vat.title = context.t('money.csvColumn.vat');
  const times = kind === 'report' ? [start, end, breakMin] : [];
  const head = [date, client, project, ...references, item, text];
  return [...head, ...times, ...Object.values(figures), status];
}
