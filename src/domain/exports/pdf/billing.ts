import { referencesText } from '../../display/referencesText';
import { groupBy } from '../../grouping';
import { joined } from '../../text';
import {
  billedText,
  type BillingCopy,
  type BillingLine,
  billingLines,
  DOUBTS,
  doubtsAbout,
  doubtsText,
} from '../billingLines';
import { shownText } from '../cells';
import type { ExportContext, Wording } from '../context';
import { copyColumns } from '../copyColumns';
import { inPartyOrder } from '../jobLines';
import { jobColumns } from '../jobTable';
import { namesKinds } from '../sums';
import { type Content, type Markup, markup } from './markup';
import {
  figure,
  flag,
  heading,
  isLong,
  mark,
  note,
  type PrintedColumn,
  row,
  sums,
  table,
  tight,
} from './parts';
import { quantityColumn } from './quantityColumn';
import { ownCostLines, roundingNote, totalLines } from './summaryTotals';

/** What keeps a total from going on an invoice as it stands. */
function cautions(
  copies: readonly BillingCopy[],
  lines: readonly BillingLine[],
  { t }: Wording,
): string[] {
  const doubts = lines.flatMap(doubtsAbout);
  const counts = [
    ...DOUBTS.map(
      (doubt) =>
        [t(`exports.doubt.${doubt}`), doubts.filter((one) => one === doubt).length] as const,
    ),
    [t('common.badge.draft'), copies.filter(({ isDraft }) => isDraft).length] as const,
    [t('billed.inTotal'), copies.filter(({ billed }) => billed).length] as const,
  ];
  return counts.flatMap(([label, count]) => (count > 0 ? `${label} (${count})` : []));
}

const billedLines = (copies: readonly BillingCopy[], wording: Wording): BillingLine[] =>
  billingLines(copies, wording).filter(({ item }) => item !== 'ownCost');

function totals(copies: readonly BillingCopy[], wording: Wording): Content {
  const lines = billedLines(copies, wording);
  const list = joined(...cautions(copies, lines, wording));
  return [
    sums(totalLines(copies, wording)),
    list && markup`<p class="mark caution"><b>${wording.t('exports.checkTotal')}</b> ${list}</p>`,
    sums(ownCostLines(copies, wording)),
    roundingNote(lines, wording),
  ];
}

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
  const workText = (line: BillingLine): string => (firsts.has(line) ? line.text : '');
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
      look: 'prose',
      cell: (line) => (line.item === 'time' ? workText(line) : line.text),
      below: (line) => [
        note(details(line)),
        mark(doubtsText(line, wording)),
        firsts.has(line) && line.copy.billed && mark(billedText(line.copy.billed, wording)),
      ],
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
    lines.map((line) =>
      row(columns, line, wording, firsts.has(line) ? (isLong(line.text) ? 'long' : '') : 'aside'),
    ),
  );
}

export function billingBody(copies: readonly BillingCopy[], context: ExportContext): Content {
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
