import { referencesText } from '../../display/referencesText';
import type { JobRecord } from '../../record/types';
import { Refusal } from '../../refusal';
import { joined } from '../../text';
import type { ExportContext } from '../context';
import { billingLines, inPartyOrder, jobColumns, type JobItem, type JobLine } from '../jobTable';
import { recordColumns, shortDescription } from '../recordColumns';
import { groupBy, sumRecords } from '../sums';
import type { Content, Markup } from './markup';
import {
  figure,
  flag,
  heading,
  mark,
  note,
  row,
  sums,
  table,
  tight,
  type PrintedColumn,
  type SumLine,
} from './parts';
import { quantityColumn } from './quantityColumn';

function totals(lines: readonly JobLine[], { t, format }: ExportContext): Markup {
  const { minutes, distance, money } = sumRecords([...new Set(lines.map(({ record }) => record))]);
  const has = (kind: JobItem): boolean => lines.some(({ item }) => item === kind);
  return sums([
    has('time') && { label: t('common.hours'), value: format.hours(minutes) },
    has('trip') && { label: t('field.distance'), value: format.distanceSum(distance) },
    ...money.flatMap(({ currency, materials, expenses, rates }): (SumLine | false)[] => {
      const shown = (minor: number): string => format.money(minor, currency);
      const sum = (label: string, minor: number): SumLine => ({
        label: money.length > 1 ? t('exports.inCurrency', { label, currency }) : label,
        value: shown(minor),
      });
      return [
        materials !== null && sum(t('editor.section.materials'), materials),
        rates.length > 0 && sum(t('editor.section.expenses'), expenses),
        ...rates.map(({ rate, gross, vat }) => ({
          label: t('exports.atRate', {
            rate: format.rate(rate),
            net: shown(gross - vat),
            vat: shown(vat),
          }),
          value: shown(gross),
          isPart: true,
        })),
      ];
    }),
  ]);
}

/** A record's date, status and references stand on its first line only. */
function lineRows(lines: readonly JobLine[], context: ExportContext): Markup {
  const { t, format } = context;
  const { date } = recordColumns(context);
  const { item, text, unitPrice, amount } = jobColumns(context);
  const firsts = new Set(lines.filter(({ record }, index) => record !== lines[index - 1]?.record));
  const details = (line: JobLine): string =>
    joined(
      firsts.has(line) && referencesText(line.record, context.t),
      !!line.vatRate &&
        typeof line.vat === 'number' &&
        t('money.vatLine', {
          amount: format.money(line.vat, line.record.currency),
          rate: format.rate(line.vatRate),
        }),
    );
  const columns: PrintedColumn<JobLine>[] = [
    {
      ...tight(date),
      cell: (line) => (firsts.has(line) ? date.cell(line) : ''),
      below: (line) =>
        mark(firsts.has(line) && line.record.status === 'draft' && t('common.badge.draft')),
    },
    tight(item),
    {
      ...text,
      cell: (line) =>
        line.item === 'time' ? shortDescription({ ...line.record, segments: [] }) : line.text,
      below: (line) => note(details(line)),
    },
    quantityColumn(context),
    figure(unitPrice),
    figure(amount),
  ];
  return table(
    columns,
    lines.map((line) => row(columns, line, context, firsts.has(line) ? '' : 'aside')),
  );
}

export function billingBody(records: readonly JobRecord[], context: ExportContext): Content {
  const { t } = context;
  const lines = billingLines(inPartyOrder(records, context), context);
  if (lines.length === 0) throw new Refusal('nothingToExport');
  const parties = groupBy(lines, ({ record }) => `${record.clientId} ${record.projectId}`);
  return [
    flag(t('exports.notAnInvoice')),
    parties.map(([, own]) => {
      const [{ record }] = own;
      const project = context.project(record.projectId);
      const client = context.client(record.clientId)?.name ?? t('common.noClient');
      return [
        heading(joined(client, project?.name), project?.code),
        lineRows(own, context),
        totals(own, context),
      ];
    }),
    parties.length > 1 && [heading(t('exports.allTogether')), totals(lines, context)],
  ];
}
