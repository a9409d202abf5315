import { unparse } from 'papaparse';

import type { Region } from '../region';
import { remembering } from '../remembering';
import type { Column, Spelling } from './cells';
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
  const cells = columns.map(({ cell }) => cell);
  // A plain loop, since it runs for every cell of the file.
  const row = (line: Line): string => {
    const texts = new Array<string>(cells.length);
    let index = 0;
    for (const cellOf of cells) {
      const cell = cellOf(line);
      if (typeof cell === 'string') texts[index++] = cell && field(cell);
      else if (typeof cell.value === 'number') texts[index++] = spellers(cell.spelling)(cell.value);
      else texts[index++] = cell.spelling.plain(cell.value, plain);
    }
    return texts.join(delimiter) + NEWLINE;
  };
  return {
    head: BYTE_ORDER_MARK + columns.map(({ title }) => field(title)).join(delimiter) + NEWLINE,
    rows: (lines) => lines.map(row).join(''),
  };
}
