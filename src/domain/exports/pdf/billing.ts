import { referencesText } from '../../display/referencesText';
import { joined } from '../../text';
import { shownText } from '../cells';
import type { ExportContext, Wording } from '../context';
import { copyColumns } from '../copyColumns';
import { billingLines, inPartyOrder, type JobLine } from '../jobLines';
import { jobColumns } from '../jobTable';
import { type OwnCopy, shortDescription } from '../ownCopy';
import { groupBy, namesKinds } from '../sums';
import type { Content, Markup } from './markup';
import {
  figure,
  flag,
  heading,
  mark,
  note,
  type PrintedColumn,
  row,
  sums,
  table,
  tight,
} from './parts';
import { quantityColumn } from './quantityColumn';
import { ownCostLines, totalLines } from './summaryTotals';

type BillingLine = JobLine<OwnCopy>;

function totals(copies: readonly OwnCopy[], wording: Wording): Content {
  return [sums(totalLines(copies, wording)), sums(ownCostLines(copies, wording))];
}

const billedLines = (copies: readonly OwnCopy[], wording: Wording): BillingLine[] =>
  billingLines(copies, wording).filter(({ item }) => item !== 'ownCost');

/** A record's date, number, status, work text and references stand on its first line only. */
function lineRows(lines: readonly BillingLine[], wording: Wording): Markup {
  const { t, format } = wording;
  const { date } = copyColumns(wording);
  const { item, kind, text, length, unitPrice, amount } = jobColumns(wording);
  const quantity = quantityColumn(wording);
  const firsts = new Set(lines.filter(({ copy }, index) => copy !== lines[index - 1]?.copy));
  const details = (line: BillingLine): string =>
    joined(
      firsts.has(line) && referencesText(line.copy, t),
      !!line.vatRate &&
        typeof line.vat === 'number' &&
        t('money.vatLine', {
          amount: format.money(line.vat, line.copy.currency),
          rate: format.rate(line.vatRate),
        }),
    );
  const workText = (line: BillingLine): string =>
    line.text && firsts.has(line) ? shortDescription(line.copy) : '';
  const columns: PrintedColumn<BillingLine>[] = [
    {
      ...tight(date),
      cell: (line) => (firsts.has(line) ? date.cell(line) : ''),
      below: (line) =>
        firsts.has(line) && [
          note(line.copy.number),
          mark(line.copy.isDraft && t('common.badge.draft')),
        ],
    },
    {
      title: item.title,
      look: 'status',
      cell: (line) => (line.kind && namesKinds(line.copy.times) ? kind : item).cell(line),
    },
    {
      ...text,
      cell: (line) => (line.item === 'time' ? workText(line) : line.text),
      below: (line) => note(details(line)),
    },
    {
      ...quantity,
      below: (line) => [quantity.below?.(line), note(shownText(length.cell(line), format))],
    },
    figure(unitPrice),
    figure(amount),
  ];
  return table(
    columns,
    lines.map((line) => row(columns, line, wording, firsts.has(line) ? '' : 'aside')),
  );
}

export function billingBody(copies: readonly OwnCopy[], context: ExportContext): Content {
  const { t } = context;
  const parties = groupBy(
    inPartyOrder(copies, context),
    (copy) => `${copy.clientId} ${copy.projectId}`,
  );
  return [
    flag(t('exports.notAnInvoice')),
    parties.map(([, own]) => {
      const [{ party }] = own;
      return [
        heading(joined(party.client || t('common.noClient'), party.project), party.projectCode),
        lineRows(billedLines(own, context), context),
        totals(own, context),
      ];
    }),
    parties.length > 1 && [heading(t('exports.allTogether')), totals(copies, context)],
  ];
}
