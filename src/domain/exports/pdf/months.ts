/** The summaries with a line for each month. */

import { monthRange } from '../../days';
import { figureLabel, type FigureName, figureText } from '../../display/figuresText';
import { PARTS } from '../../logbook/figures';
import { type Column, shownText } from '../cells';
import type { ExportContext } from '../context';
import type { CustomerCopy } from '../customerCopy';
import {
  type DrivenMonth,
  drivenMonths,
  type VehicleBooks,
  type WorkedMonth,
  workedMonthColumns,
  workedMonths,
} from '../monthTables';
import { isOwnCopy } from '../ownCopy';
import { type Content, type Markup, markup } from './markup';
import { figure, mark, note, type PrintedColumn, row, sums, table, tight } from './parts';
import { ownCostLines, roundingNote, totalLines } from './summaryTotals';
import { vehicleParts } from './vehicleParts';

function drivenTable(months: readonly DrivenMonth[], context: ExportContext): Markup {
  const { t, format } = context;
  const texts = ({ figures }: DrivenMonth, ...names: FigureName[]): string[] =>
    names.flatMap((name) => figureText(name, figures, format) || []);
  const isAnyMeasured = months.some(({ figures }) => figures.isMeasured);
  const columns: PrintedColumn<DrivenMonth>[] = [
    tight({
      title: t('logbook.month'),
      cell: ({ month }) =>
        `${format.day(monthRange(month).from, 'monthShort')} ${month.slice(0, 4)}`,
    }),
    figure({
      title: t('logbook.reading.field'),
      cell: (line) => texts(line, 'first', 'last').join('–'),
    }),
    ...[...PARTS, 'total' as const].map((name) =>
      figure<DrivenMonth>({
        title: figureLabel(name, t),
        cell: (line) => texts(line, name).join(),
      }),
    ),
    figure({
      title: figureLabel(isAnyMeasured ? 'share' : 'recordedShare', t),
      cell: (line) => texts(line, 'share', 'recordedShare').join(),
    }),
  ];
  const filled = columns.filter(({ cell }) => months.some(cell));
  return table(
    filled,
    months.map((line) => {
      const remarks = [
        mark(line.remark),
        isAnyMeasured &&
          texts(line, 'recordedShare').length > 0 &&
          note(figureLabel('recordedShare', t)),
      ];
      return [
        row(filled, line, context),
        remarks.some(Boolean) &&
          markup`<tr class="aside attached"><td colspan="${String(filled.length)}" class="remarks">${remarks}</td></tr>`,
      ];
    }),
  );
}

export function drivenMonthsBody(
  books: readonly VehicleBooks[],
  isExtract: boolean,
  context: ExportContext,
): Content {
  const parts = books.map((one) => ({
    ...one,
    content: drivenTable(drivenMonths(one, isExtract, context), context),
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
