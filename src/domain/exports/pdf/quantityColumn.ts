import { shownText } from '../cells';
import type { Wording } from '../context';
import type { JobLine } from '../jobLines';
import { jobColumns } from '../jobTable';
import { figure, note, type PrintedColumn } from './parts';

/** A longer unit gets a line of its own, where it may wrap. */
const SHORT_UNIT = 10;

/** Hours, distance or a material's quantity, whichever the line has, with its unit. */
export function quantityColumn(wording: Wording): PrintedColumn<JobLine> {
  const { hours, distance, quantity } = jobColumns(wording);
  return {
    ...figure(quantity),
    cell(line) {
      const { unit = '' } = line;
      const cell = hours.cell(line) || distance.cell(line) || quantity.cell(line);
      return `${shownText(cell, wording.format)} ${unit.length > SHORT_UNIT ? '' : unit}`;
    },
    below: ({ unit = '' }) => unit.length > SHORT_UNIT && note(unit),
  };
}
