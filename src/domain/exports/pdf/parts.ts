/** The blocks that the four documents are built from. */
import { changeTitle, valueText } from '../../display/historyText';
import { groupBy } from '../../grouping';
import type { Correction } from '../../record/history';
import { joined } from '../../text';
import { type Column, shownText } from '../cells';
import type { Wording } from '../context';
import { type Content, markup, type Markup } from './markup';

export interface PrintedColumn<Line> extends Column<Line> {
  /** Dates and figures stay on one line. Without a look, a column takes the room that is left. */
  look?: 'tight' | 'figure' | 'status' | 'route' | 'length' | 'prose';
  /** Stands beneath the value. */
  below?(line: Line): Content;
}

export const tight = <Line>(column: Column<Line>): PrintedColumn<Line> => ({
  ...column,
  look: 'tight',
});

export const figure = <Line>(column: Column<Line>): PrintedColumn<Line> => ({
  ...column,
  look: 'figure',
});

export const note = (text: string): Content => text && markup`<span class="note">${text}</span>`;
export const mark = (text: string | false): Content =>
  text && markup`<span class="mark"><b>${text}</b></span>`;
export const flag = (text: string | false): Content => text && markup`<p class="flag">${text}</p>`;

export function row<Line>(
  columns: PrintedColumn<Line>[],
  line: Line,
  { format }: Wording,
  look = '',
): Markup {
  const cells = columns.map(
    (column) =>
      markup`<td class="${column.look}">${shownText(column.cell(line), format)}${column.below?.(line)}</td>`,
  );
  return markup`<tr class="${look}">${cells}</tr>`;
}

/** Its values stand under the last columns, and its label takes those before them. */
export function totalRow(columnCount: number, label: string, values: string[]): Markup {
  const span = String(columnCount - values.length);
  const cells = values.map((value) => markup`<td class="figure">${value}</td>`);
  return markup`<tr class="total"><td colspan="${span}">${label}</td>${cells}</tr>`;
}

export function headCells<Line>(columns: PrintedColumn<Line>[]): Markup[] {
  return columns.map(({ title, look }) => markup`<th class="${look}">${title}</th>`);
}

export function table<Line>(columns: PrintedColumn<Line>[], rows: Content): Markup {
  return markup`<table><thead><tr>${headCells(columns)}</tr></thead><tbody>${rows}</tbody></table>`;
}

const SHORT_ROW = 12;
const LETTERS_IN_A_LINE = 80;

/** Whether a row with this text and further lines may run over the end of a page. */
export function isLong(text: string, moreLines = 0): boolean {
  return moreLines + text.split('\n').length + text.length / LETTERS_IN_A_LINE > SHORT_ROW;
}

/** Kept on one page. */
export const whole = (content: Content): Markup => markup`<div class="whole">${content}</div>`;

export function heading(title: string, detail = ''): Markup {
  return markup`<h2>${title} <small>${detail}</small></h2>`;
}

export interface SumLine {
  label: string;
  value: string;
  /** It explains the line above it. */
  isPart?: boolean;
}

export function sums(lines: (SumLine | false)[]): Content {
  const rows = lines
    .filter((line) => line !== false)
    .map(
      ({ label, value, isPart }) =>
        markup`<tr class="${isPart ? 'part' : 'main'}"><td>${label}</td><td class="figure">${value}</td></tr>`,
    );
  return rows.length > 0 && markup`<table class="sums">${rows}</table>`;
}

/** Corrections by the reason that covers them, with each old value struck out. */
export function changes(
  history: readonly Correction[],
  { t, format }: Wording,
  titleOf = changeTitle,
): Markup[] {
  const line = (change: Correction): Markup => {
    const [before, after] = [change.oldValue, change.newValue].map(
      (value) => valueText(value, format, t) || (change.kind === 'edit' ? t('history.empty') : ''),
    );
    return markup`<p class="prose">${titleOf(change, t)}${(before || after) && ': '}<s>${before}</s>${before && after && ' → '}${after}</p>`;
  };
  return groupBy(history, ({ groupId }) => groupId).map(([, group]) => {
    const [{ reason, at }] = group;
    const why = joined(reason && `${t('editor.reason')}: ${reason}`, format.moment(at));
    return markup`<div class="changes">${group.map(line)}<b>${why}</b></div>`;
  });
}
