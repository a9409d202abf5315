import type { JobRecord } from '../../record/types';
import { joined } from '../../text';
import { shownText } from '../cells';
import type { ExportContext } from '../context';
import { projectColumns, projectLines, type ProjectLine } from '../projectTable';
import { recordColumns, shortDescription } from '../recordColumns';
import { sumRecords, type MoneySum } from '../sums';
import type { Content } from './markup';
import { figure, mark, note, row, table, tight, totalRow, type PrintedColumn } from './parts';

export function projectBody(records: readonly JobRecord[], context: ExportContext): Content {
  const { t, format, filter } = context;
  const lines = projectLines(records, context);
  const { date, client, project, status } = recordColumns(context);
  const { text, hours, distance, materials, expenses } = projectColumns(context);
  // What the filter fixes stands in the head of the document, and need not be repeated.
  const party = (line: ProjectLine): string =>
    joined(
      !filter.clientId && shownText(client.cell(line), format),
      !filter.projectId && shownText(project.cell(line), format),
    );
  const state = (line: ProjectLine): Content => {
    const words = shownText(status.cell(line), format);
    return words === t('common.badge.final') ? note(words) : mark(words);
  };
  const columns: PrintedColumn<ProjectLine>[] = [
    tight(date),
    { ...text, cell: ({ record }) => shortDescription(record), below: (line) => note(party(line)) },
    { title: status.title, look: 'status', cell: () => '', below: state },
    ...[hours, distance, materials, expenses].map(figure),
  ];

  const sum = sumRecords(lines.map(({ record }) => record));
  const amounts = ({ materials, expenses, currency }: MoneySum): string[] =>
    [materials ?? 0, expenses].map((minor) => format.money(minor, currency));
  const quantities = [format.hours(sum.minutes), format.distanceSum(sum.distance)];
  const label = t('common.total');
  const only = sum.money.length === 1 && sum.money[0];
  return table(columns, [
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
  ]);
}
