/** The columns of the single report and the billing preparation. */

import { kindSumsText, kindText } from '../display/timeText';
import { remembering } from '../remembering';
import { joined } from '../text';
import { billedText, type BillingLine, doubtsText } from './billingLines';
import {
  type Cell,
  type Column,
  dayCell,
  distanceCell,
  hoursCell,
  lengthCell,
  moneyCell,
  oneUnitColumn,
  quantityCell,
  rateCell,
  timeCell,
  wholeCell,
} from './cells';
import type { ExportContext, Wording } from './context';
import { copyColumns, signedCell } from './copyColumns';
import type { JobItem, JobLine } from './jobLines';
import { sumKinds } from './sums';

type JobColumnName =
  | 'item'
  | 'text'
  | 'start'
  | 'end'
  | 'breakMin'
  | 'kind'
  | 'length'
  | 'minutes'
  | 'hours'
  | 'distance'
  | 'quantity'
  | 'unit'
  | 'unitPrice'
  | 'amount'
  | 'vatRate'
  | 'vat'
  | 'ownCost';

export function jobColumns({ t }: Wording): Record<JobColumnName, Column<JobLine>> {
  const items = t('exports.item', { returnObjects: true });
  const kindName = remembering((kind: string) => kindText(kind, t));
  const money =
    (field: 'unitPrice' | 'amount' | 'vat' | 'ownCost') =>
    (line: JobLine): Cell =>
      moneyCell(line[field], line.copy.currency);
  return {
    item: { title: t('exports.column.item'), cell: ({ item }) => items[item] },
    text: { title: t('exports.column.description'), cell: ({ text }) => text },
    start: { title: t('field.start'), cell: ({ start }) => timeCell(start) },
    end: { title: t('field.end'), cell: ({ end }) => timeCell(end) },
    breakMin: { title: t('field.breakMin'), cell: ({ breakMin }) => wholeCell(breakMin) },
    kind: { title: t('field.kind'), cell: ({ kind }) => (kind ? kindName(kind) : '') },
    length: { title: t('exports.column.length'), cell: ({ minutes }) => lengthCell(minutes) },
    minutes: { title: t('common.minutes'), cell: ({ minutes }) => wholeCell(minutes) },
    hours: { title: t('common.hours'), cell: ({ minutes }) => hoursCell(minutes) },
    distance: { title: t('field.distance'), cell: ({ distance }) => distanceCell(distance) },
    quantity: { title: t('field.quantity'), cell: ({ quantity }) => quantityCell(quantity) },
    unit: { title: t('field.unit'), cell: ({ unit, distance }) => distance?.unit ?? unit ?? '' },
    unitPrice: { title: t('field.unitPrice'), cell: money('unitPrice') },
    amount: { title: t('field.amount'), cell: money('amount') },
    vatRate: { title: t('field.vatRate'), cell: ({ vatRate }) => rateCell(vatRate) },
    vat: { title: t('money.vatContained'), cell: money('vat') },
    ownCost: { title: t('field.ownCost'), cell: money('ownCost') },
  };
}

/** Spreadsheets rely on these names and their order, so a new column goes at the end. */
function csvColumns(wording: Wording, clockColumns: Column<JobLine>[]): Column<JobLine>[] {
  const { date, client, project, references, currency, status, number } = copyColumns(wording);
  const job = jobColumns(wording);
  const taxes = (['vatRate', 'vat'] as const).map((name) => ({
    ...job[name],
    title: wording.t(`money.csvColumn.${name}`),
  }));
  const head = [date, client, project, ...references, job.item, job.text, ...clockColumns];
  const quantities = [job.minutes, job.hours, job.distance, job.quantity, job.unit];
  const money = [job.unitPrice, job.amount, ...taxes, currency];
  return [...head, ...quantities, ...money, status, number, job.kind, job.length];
}

export function billingCsvColumns(context: ExportContext): Column<BillingLine>[] {
  const { t, unit } = context;
  return [
    ...csvColumns(context, []),
    jobColumns(context).ownCost,
    oneUnitColumn(t('field.distance'), unit, ({ distance }) => distance),
    {
      title: t('exports.column.note'),
      cell: (line) =>
        joined(
          doubtsText(line, context),
          line.copy.billed && billedText(line.copy.billed, context),
        ),
    },
  ];
}

const SIGNED_ITEMS: readonly JobItem[] = ['work', 'time', 'material', 'signature'];

export function reportCsvColumns(wording: Wording): Column<JobLine>[] {
  const { t, format } = wording;
  const { start, end, breakMin } = jobColumns(wording);
  return [
    ...csvColumns(wording, [start, end, breakMin]),
    {
      title: t('exports.column.kindSums'),
      cell: ({ item, copy }) =>
        item === 'time' ? kindSumsText(sumKinds(copy.times), format, t) : '',
    },
    {
      title: t('exports.column.signed'),
      cell: ({ item, copy, unitPrice = null }) =>
        signedCell(
          SIGNED_ITEMS.includes(item) ? copy.signature : null,
          unitPrice !== null,
          wording,
        ),
    },
    { title: t('exports.column.corrected'), cell: ({ copy }) => dayCell(copy.correctedOn) },
  ];
}
