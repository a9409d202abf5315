/** The summaries with a line for each month. */

import { FIGURE_NAMES, figureLabel, figureText } from '../../display/figuresText';
import { DIFFERENCES } from '../../logbook/figures';
import { type Column, shownText } from '../cells';
import type { ExportContext } from '../context';
import type { CustomerCopy } from '../customerCopy';
import {
  type DrivenMonth,
  drivenMonths,
  monthColumn,
  type VehicleBooks,
  type WorkedMonth,
  workedMonthColumns,
  workedMonths,
} from '../monthTables';
import { isOwnCopy } from '../ownCopy';
import type { Content, Markup } from './markup';
import { figure, mark, note, type PrintedColumn, row, sums, table } from './parts';
import { ownCostLines, roundingNote, totalLines } from './summaryTotals';
import { vehicleParts } from './vehicleParts';

export function drivenMonthsBody(
  books: readonly VehicleBooks[],
  isExtract: boolean,
  context: ExportContext,
): Content {
  const { t, format } = context;
  const tableOf = (months: readonly DrivenMonth[]): Markup => {
    const figures = FIGURE_NAMES.filter((name) => !DIFFERENCES.some((one) => one === name))
      .map((name) =>
        figure<DrivenMonth>({
          title: figureLabel(name, t),
          cell: (line) => figureText(name, line.figures, format),
        }),
      )
      .filter(({ cell }) => months.some(cell));
    const columns: PrintedColumn<DrivenMonth>[] = [
      { ...monthColumn(context), below: ({ remark }) => mark(remark) },
      ...figures,
    ];
    return table(
      columns,
      months.map((line) => row(columns, line, context)),
    );
  };
  const parts = books.map((one) => ({
    ...one,
    content: tableOf(drivenMonths(one, isExtract, context)),
  }));
  return vehicleParts(parts, isExtract, context);
}

export function workedMonthsBody(copies: readonly CustomerCopy[], context: ExportContext): Content {
  const { t, format } = context;
  const { month, count, hours, length, materials, expenses, kinds, remark } =
    workedMonthColumns(context);
  const distance: Column<WorkedMonth> = {
    title: t('field.distance'),
    cell: ({ sum }) => format.distanceSum(sum.distance),
  };
  const columns: PrintedColumn<WorkedMonth>[] = [
    {
      ...month,
      below: (line) => [
        note(shownText(kinds.cell(line), format)),
        mark(shownText(remark.cell(line), format)),
      ],
    },
    ...[count, hours, length, distance, materials, expenses].map(figure),
  ];
  const months = workedMonths(copies);
  return [
    table(
      columns,
      months.map((line) => row(columns, line, context)),
    ),
    sums(totalLines(copies, context)),
    sums(ownCostLines(copies.filter(isOwnCopy), context)),
    roundingNote(
      months.map(({ sum }) => sum),
      context,
    ),
  ];
}
