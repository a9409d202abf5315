/** A report's tables. Each comes as pieces, between which a page may end. An empty one has none. */

import { sumOf } from '../../arithmetic';
import { kindText } from '../../display/timeText';
import { joined } from '../../text';
import { hoursBothWays } from '../cells';
import type { Wording } from '../context';
import type { CopiedExpense, CustomerCopy } from '../customerCopy';
import { expenseLine, type ItemLine, type JobLine, materialLine } from '../jobLines';
import { jobColumns } from '../jobTable';
import { sumAmounts, sumKinds, sumMinutes } from '../sums';
import { type Content, type Markup, markup } from './markup';
import { figure, headCells, heading, type PrintedColumn, row, totalRow, whole } from './parts';
import { quantityColumn } from './quantityColumn';
import { timeColumns } from './timeColumns';

/** A table up to this long stays on one page. */
const SHORT_TABLE = 8;
/** A longer one keeps this many rows with its total, and with a signature that follows. */
const LAST_ROWS = 2;

/** The heading is the first column's head, so it can neither be stranded nor take a line of its own. */
function pieces<Line>(
  title: string,
  columns: PrintedColumn<Line>[],
  rows: Markup[],
  totals: Content,
): Markup[] {
  if (rows.length === 0) return [];
  const widths = markup`<colgroup>${columns.map(({ look }) => markup`<col class="${look}">`)}</colgroup>`;
  const head = markup`<thead><tr><th>${heading(title)}</th>${headCells(columns.slice(1))}</tr></thead>`;
  const part = (top: Content, body: Content): Markup =>
    markup`<table class="items">${widths}${top}<tbody>${body}</tbody></table>`;
  return rows.length <= SHORT_TABLE
    ? [whole(part(head, [rows, rows.length > 1 && totals]))]
    : [part(head, rows.slice(0, -LAST_ROWS)), whole(part(null, [rows.slice(-LAST_ROWS), totals]))];
}

export function hoursTable(copy: CustomerCopy, wording: Wording): Markup[] {
  const { t, format } = wording;
  const columns = timeColumns(copy.times, wording);
  const minutes = sumMinutes(copy.times);
  const kinds = sumKinds(copy.times);
  const parts = kinds.map(
    (sum) => `${kindText(sum.kind, t)} ${hoursBothWays(sum.minutes, format)}`,
  );
  const rows = copy.times.map((time) => row(columns, { copy, ...time }, wording));
  return pieces(t('exports.item.time'), columns, rows, [
    markup`<tr class="total"><td colspan="${String(columns.length - 2)}">${t('common.total')}</td><td class="figure">${format.hours(minutes)}</td><td class="length">${format.length(minutes)}</td></tr>`,
    kinds.length > 1 &&
      markup`<tr class="kinds"><td colspan="${String(columns.length)}">${joined(...parts)}</td></tr>`,
  ]);
}

interface ItemTable {
  title: string;
  lines: ItemLine[];
  /** Those after the description. */
  figures: PrintedColumn<JobLine>[];
  /** They stand under the last columns. */
  totals: string[];
}

export function itemTable(
  { title, lines, figures, totals }: ItemTable,
  copy: CustomerCopy,
  wording: Wording,
): Markup[] {
  const columns = [jobColumns(wording).text, ...figures];
  const rows = lines.map((line) => row(columns, { copy, ...line }, wording));
  const { t } = wording;
  const unpriced = lines.filter(({ unitPrice }) => unitPrice === null).length;
  // A long table's total may stand on another page than its heading.
  const label = joined(
    t('common.total'),
    lines.length > SHORT_TABLE && title,
    unpriced > 0 && t('exports.withoutUnpriced', { number: unpriced }),
  );
  return pieces(title, columns, rows, totals.length > 0 && totalRow(columns.length, label, totals));
}

export function materialsTable(
  title: string,
  isPriced: boolean,
  copy: CustomerCopy,
  wording: Wording,
): Markup[] {
  const { unitPrice, amount } = jobColumns(wording);
  const figures = [quantityColumn(wording), ...(isPriced ? [unitPrice, amount] : []).map(figure)];
  const totals = isPriced ? [wording.format.money(sumAmounts(copy.materials), copy.currency)] : [];
  return itemTable(
    { title, lines: copy.materials.map(materialLine), figures, totals },
    copy,
    wording,
  );
}

export function expensesTable(
  title: string,
  expenses: CopiedExpense[],
  copy: CustomerCopy,
  wording: Wording,
): Markup[] {
  const { vatRate, vat, amount } = jobColumns(wording);
  const isTaxed = expenses.some((expense) => expense.vatRate > 0);
  const figures = [...(isTaxed ? [vatRate, vat] : []), amount].map(figure);
  const totals = [
    ...(isTaxed ? [sumOf(expenses, (expense) => expense.vat)] : []),
    sumAmounts(expenses),
  ].map((minor) => wording.format.money(minor, copy.currency));
  return itemTable({ title, lines: expenses.map(expenseLine), figures, totals }, copy, wording);
}
