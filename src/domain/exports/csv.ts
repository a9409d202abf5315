import { unparse } from 'papaparse';

import type { Region } from '../region';
import { remembering } from '../remembering';
import type { Cell, Column, Spelling } from './cells';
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
  // The same names, places and figures come on line after line. A figure never needs quotes.
  const field = remembering((text: string) => unparse([[guardedText(text)]], { delimiter }));
  const spellers = remembering((spelling: Spelling) =>
    remembering((value: number) => spelling.plain(value, plain)),
  );
  const spelled = (cell: Cell): string => {
    if (typeof cell === 'string') return field(cell);
    const { spelling, value } = cell;
    return typeof value === 'number' ? spellers(spelling)(value) : spelling.plain(value, plain);
  };
  const row = (line: Line): string =>
    columns
      .map((column) => {
        const cell = column.cell(line);
        return cell && spelled(cell);
      })
      .join(delimiter) + NEWLINE;
  return {
    head: BYTE_ORDER_MARK + columns.map(({ title }) => field(title)).join(delimiter) + NEWLINE,
    rows: (lines) => lines.map(row).join(''),
  };
}
