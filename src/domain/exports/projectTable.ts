/** The table behind the project summary: a line for each record. */
import { inUnit, unitFor, type Distance } from '../distance';
import { headlineOf } from '../record/lifecycle';
import { recordTotals, type RecordTotals } from '../record/totals';
import type { JobRecord } from '../record/types';
import { distanceCell, hoursCell, moneyCell, wholeCell, type Column } from './cells';
import type { ExportContext } from './context';
import { customerCopy } from './customerCopy';
import { recordColumns } from './recordColumns';

export interface ProjectLine extends Omit<RecordTotals, 'distance'> {
  record: JobRecord;
  distance: Distance;
}

export function projectLines(
  records: readonly JobRecord[],
  { filter, unit }: ExportContext,
): ProjectLine[] {
  return records.map((whole) => {
    const record = customerCopy(whole, filter.vehicleId);
    const { distance, ...totals } = recordTotals(record);
    return { record, ...totals, distance: inUnit(distance, unitFor(distance, unit)) };
  });
}

type ProjectColumnName =
  'text' | 'minutes' | 'hours' | 'distance' | 'unit' | 'materials' | 'expenses' | 'currency';

export function projectColumns({
  t,
}: ExportContext): Record<ProjectColumnName, Column<ProjectLine>> {
  return {
    text: {
      title: t('exports.column.description'),
      cell: ({ record }) => record.workText || headlineOf(record),
    },
    minutes: { title: t('common.minutes'), cell: ({ minutes }) => wholeCell(minutes) },
    hours: { title: t('common.hours'), cell: ({ minutes }) => hoursCell(minutes) },
    distance: { title: t('field.distance'), cell: ({ distance }) => distanceCell(distance) },
    unit: { title: t('field.unit'), cell: ({ distance }) => distance.unit },
    materials: {
      title: t('editor.section.materials'),
      cell: ({ materials, record }) => moneyCell(materials, record.currency),
    },
    expenses: {
      title: t('editor.section.expenses'),
      cell: ({ expenses, record }) => moneyCell(expenses, record.currency),
    },
    currency: { title: t('settings.currency'), cell: ({ record }) => record.currency },
  };
}

export function projectCsvColumns(context: ExportContext): Column<ProjectLine>[] {
  const { date, client, project, status } = recordColumns(context);
  return [date, client, project, ...Object.values(projectColumns(context)), status];
}
