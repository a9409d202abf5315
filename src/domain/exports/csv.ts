import { unparse } from 'papaparse';

import type { Region } from '../region';
import type { Cell, Column } from './cells';
import { guardedText } from './guardedText';

const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

export interface CsvWriter<Line> {
  head: string;
  /** Whole lines, so that pages can follow one another. */
  rows(lines: readonly Line[]): string;
}

export function csvWriter<Line>(columns: Column<Line>[], region: Region): CsvWriter<Line> {
  const [decimalMark, delimiter] = region.decimalMark === ',' ? [',', ';'] : ['.', ','];
  const plain = { ...region, decimalMark, groupMark: '', hour12: false };
  const text = (cell: Cell): string =>
    typeof cell === 'string' ? guardedText(cell) : cell.plain(plain);
  const write = (rows: string[][]): string =>
    rows.length === 0 ? '' : unparse(rows, { delimiter, newline: NEWLINE }) + NEWLINE;
  return {
    head: BYTE_ORDER_MARK + write([columns.map(({ title }) => title)]),
    rows: (lines) => write(lines.map((line) => columns.map(({ cell }) => text(cell(line))))),
  };
}
