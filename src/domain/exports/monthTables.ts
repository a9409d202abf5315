/** "Totals by month" of the mileage and the project summary. */

import { type Month, monthOf } from '../days';
import type { PeriodLock, Vehicle } from '../directory';
import { figureLabel } from '../display/figuresText';
import { kindSumsText } from '../display/timeText';
import { inUnit, unitFor } from '../distance';
import { groupBy } from '../grouping';
import { isOverlap, type LoggedDrive } from '../logbook/chain';
import { type Figures, figuresOf, PARTS } from '../logbook/figures';
import { type LogbookLine, openDrafts, unexplainedGaps } from '../logbook/logbook';
import { joined } from '../text';
import {
  type Column,
  hoursCell,
  lengthCell,
  moneyCell,
  monthCell,
  oneUnitColumn,
  rateCell,
  wholeCell,
} from './cells';
import type { ExportContext, Wording } from './context';
import type { CustomerCopy } from './customerCopy';
import { type RecordsSum, sumCopies } from './sums';

export interface VehicleBooks {
  /** Null for the trips without a vehicle. */
  vehicleId: string | null;
  /** Those of an extract know nothing of their chain. */
  steps: (LoggedDrive & Partial<LogbookLine>)[];
  locks: PeriodLock[];
}

export interface DrivenMonth {
  vehicleId: string | null;
  month: Month;
  figures: Figures;
  /** What keeps the figures from being final. */
  remark: string;
}

export function drivenMonths(
  { vehicleId, steps }: VehicleBooks,
  isExtract: boolean,
  { t }: Wording,
): DrivenMonth[] {
  return groupBy(steps, ({ date }) => monthOf(date)).map(([month, lines]) => {
    const figures = figuresOf(lines);
    const [drafts, gaps] = [openDrafts({ lines }).length, unexplainedGaps({ lines }).length];
    const overlaps = lines.some(({ gap }) => gap && isOverlap(gap));
    return {
      vehicleId,
      month,
      figures: isExtract ? { ...figures, share: null } : figures,
      remark: joined(
        drafts > 0 && t('exports.withDrafts', { count: drafts }),
        gaps > 0 && t('logbook.unexplained', { count: gaps }),
        overlaps && t('logbook.gap.overlapTitle'),
      ),
    };
  });
}

export function monthColumn({ t }: Wording): Column<{ month: Month }> {
  return { title: t('logbook.month'), cell: ({ month }) => monthCell(month) };
}

export function drivenMonthColumns(
  context: ExportContext,
  isExtract: boolean,
): Column<DrivenMonth>[] {
  const { t, unit } = context;
  const vehicleOf = ({
    vehicleId,
    month,
  }: DrivenMonth): Pick<Vehicle, 'name' | 'plate'> | undefined =>
    context.asLocked(vehicleId, month) ?? context.vehicle(vehicleId);
  return [
    { title: t('field.vehicleId'), cell: (line) => vehicleOf(line)?.name ?? '' },
    { title: t('field.plate'), cell: (line) => vehicleOf(line)?.plate ?? '' },
    monthColumn(context),
    ...(['first', 'last'] as const).map((name): Column<DrivenMonth> => ({
      title: figureLabel(name, t),
      cell: ({ figures }) => wholeCell(figures.odometer?.[name]),
    })),
    ...[...PARTS, 'total' as const].map((name) =>
      oneUnitColumn<DrivenMonth>(figureLabel(name, t), unit, ({ figures }) =>
        isExtract && name === 'notRecorded'
          ? null
          : inUnit(figures[name], unitFor(figures[name], unit)),
      ),
    ),
    ...(['share', 'recordedShare'] as const).map((name): Column<DrivenMonth> => ({
      title: `${figureLabel(name, t)} (%)`,
      cell: ({ figures }) =>
        figures.isMeasured === (name === 'share') ? rateCell(figures.share) : '',
    })),
    {
      title: t('exports.column.note'),
      cell: ({ remark }) => joined(remark, isExtract && t('exports.extractShort')),
    },
  ];
}

export interface WorkedMonth {
  month: Month;
  currency: string;
  count: number;
  drafts: number;
  sum: RecordsSum;
}

/** A month with records in two currencies has two lines. */
export function workedMonths(copies: readonly CustomerCopy[]): WorkedMonth[] {
  return groupBy(copies, ({ date, currency }) => `${monthOf(date)} ${currency}`).map(([, own]) => ({
    month: monthOf(own[0].date),
    currency: own[0].currency,
    count: own.length,
    drafts: own.filter(({ isDraft }) => isDraft).length,
    sum: sumCopies(own),
  }));
}

type WorkedColumnName =
  | 'month'
  | 'count'
  | 'minutes'
  | 'hours'
  | 'length'
  | 'distance'
  | 'materials'
  | 'expenses'
  | 'currency'
  | 'kinds'
  | 'remark';

export function workedMonthColumns(
  context: ExportContext,
): Record<WorkedColumnName, Column<WorkedMonth>> {
  const { t, format, unit } = context;
  const spent = (list: 'materials' | 'expenses'): Column<WorkedMonth> => ({
    title: t(`editor.section.${list}`),
    cell: ({ sum, currency }) => moneyCell(sum.money[0]?.[list], currency),
  });
  return {
    month: monthColumn(context),
    count: { title: t('backup.counts.records'), cell: ({ count }) => wholeCell(count) },
    minutes: { title: t('common.minutes'), cell: ({ sum }) => wholeCell(sum.minutes) },
    hours: { title: t('common.hours'), cell: ({ sum }) => hoursCell(sum.minutes) },
    length: { title: t('exports.column.length'), cell: ({ sum }) => lengthCell(sum.minutes) },
    distance: oneUnitColumn(t('field.distance'), unit, ({ sum }) =>
      inUnit(sum.distance, unitFor(sum.distance, unit)),
    ),
    materials: spent('materials'),
    expenses: spent('expenses'),
    currency: { title: t('settings.currency'), cell: ({ currency }) => currency },
    kinds: {
      title: t('exports.column.kindSums'),
      cell: ({ sum }) => kindSumsText(sum.kinds, format, t),
    },
    remark: {
      title: t('exports.column.note'),
      cell: ({ drafts }) => (drafts > 0 ? t('exports.withDrafts', { count: drafts }) : ''),
    },
  };
}
