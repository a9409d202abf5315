/** The project summary for the user's own eyes. */

import { kindSumsText } from '../../display/timeText';
import { joined } from '../../text';
import { type Column, lengthCell, shownText } from '../cells';
import type { ExportContext } from '../context';
import { copyColumns } from '../copyColumns';
import { type OwnCopy, shortDescription, tripText } from '../ownCopy';
import { projectColumns, type ProjectLine, projectLines } from '../projectTable';
import { type MoneySum, sumCopies } from '../sums';
import type { Content } from './markup';
import { figure, mark, note, type PrintedColumn, row, sums, table, tight, totalRow } from './parts';
import { hoursLines, ownCostLines, roundingNote } from './summaryTotals';
import { timesheetBody } from './timesheet';

/** One client's timesheet, with the routes and own costs that their copy leaves out. */
export function ownTimesheetBody(copies: readonly OwnCopy[], wording: ExportContext): Content {
  const internal = (copy: OwnCopy): Content => [
    copy.segments.map((segment) => note(tripText(segment, wording))),
    ownCostLines([copy], wording).map(({ label, value }) => note(`${label}: ${value}`)),
  ];
  return [timesheetBody(copies, wording, internal), sums(ownCostLines(copies, wording))];
}

/** Several clients' records, a line for each. */
export function overviewBody(copies: readonly OwnCopy[], context: ExportContext): Content {
  const { t, format } = context;
  const { date, status } = copyColumns(context);
  const { hours, distance, materials, expenses } = projectColumns(context);
  const length: Column<ProjectLine> = {
    title: t('exports.column.length'),
    cell: ({ minutes }) => lengthCell(minutes),
  };
  const state = (line: ProjectLine): Content => {
    const words = shownText(status.cell(line), format);
    return words === t('common.badge.final') ? note(words) : mark(words);
  };
  const columns: PrintedColumn<ProjectLine<OwnCopy>>[] = [
    { ...tight(date), below: ({ copy }) => note(copy.number) },
    {
      title: t('exports.column.description'),
      cell: ({ copy }) => shortDescription(copy),
      below: ({ copy: { party }, kinds }) => [
        note(joined(party.client, party.project)),
        note(kindSumsText(kinds, format, t)),
      ],
    },
    { title: status.title, look: 'status', cell: () => '', below: state },
    ...[hours, length, distance, materials, expenses].map(figure),
  ];

  const lines = projectLines(copies, context.unit);
  const sum = sumCopies(copies);
  const amounts = ({ materials, expenses, currency }: MoneySum): string[] =>
    [materials ?? 0, expenses].map((minor) => format.money(minor, currency));
  const quantities = [
    format.hours(sum.minutes),
    format.length(sum.minutes),
    format.distanceSum(sum.distance),
  ];
  const label = t('common.total');
  const only = sum.money.length === 1 && sum.money[0];
  return [
    table(columns, [
      lines.map((line) => row(columns, line, context)),
      totalRow(columns.length, label, [...quantities, ...(only ? amounts(only) : ['', ''])]),
      !only &&
        sum.money.map((money) =>
          totalRow(
            columns.length,
            t('exports.inCurrency', { label, currency: money.currency }),
            amounts(money),
          ),
        ),
    ]),
    sums(hoursLines(sum, context)),
    sums(ownCostLines(copies, context)),
    roundingNote(lines, context),
  ];
}
