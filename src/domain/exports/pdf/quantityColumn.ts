import { shownText } from '../cells';
import type { ExportContext } from '../context';
import { jobColumns, type JobLine } from '../jobTable';
import { figure, note, type PrintedColumn } from './parts';

/** A longer unit gets a line of its own, where it may wrap. */
const SHORT_UNIT = 10;

/** Hours, distance or a material's quantity, whichever the line has, with its unit. */
export function quantityColumn(context: ExportContext): PrintedColumn<JobLine> {
  const { hours, distance, quantity } = jobColumns(context);
  return {
    ...figure(quantity),
    cell(line) {
      const { unit = '' } = line;
      const cell = hours.cell(line) || distance.cell(line) || quantity.cell(line);
      return `${shownText(cell, context.format)} ${unit.length > SHORT_UNIT ? '' : unit}`;
    },
    below: ({ unit = '' }) => unit.length > SHORT_UNIT && note(unit),
  };
}
