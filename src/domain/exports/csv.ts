import { unparse } from 'papaparse';

import type { Region } from '../region';
import { remembering } from '../remembering';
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
  const field = (text: string): string => unparse([[guardedText(text)]], { delimiter });
  const write = (rows: Cell[][]): string => {
    // Names, places and units come on line after line. A figure never needs quotes.
    const knownField = remembering(field);
    const spelled = (cell: Cell): string =>
      typeof cell === 'string' ? cell && knownField(cell) : cell.plain(plain);
    return rows.map((cells) => cells.map(spelled).join(delimiter) + NEWLINE).join('');
  };
  return {
    head: BYTE_ORDER_MARK + write([columns.map(({ title }) => title)]),
    rows: (lines) => write(lines.map((line) => columns.map(({ cell }) => cell(line)))),
  };
}
