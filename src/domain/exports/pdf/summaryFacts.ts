import type { DayRange } from '../../days';
import type { ExportContext } from '../context';
import { partyFacts, type Fact } from './page';

/** Says which records a summary covers, so that nobody takes a part for the whole. */
export function summaryFacts(span: DayRange, count: number, context: ExportContext): Fact[] {
  const { t, format, filter } = context;
  const days = [...new Set([span.from, span.to])].map((day) => format.day(day, 'numeric'));
  return [
    ...partyFacts(filter, context),
    { label: t('field.vehicleId'), value: context.vehicle(filter.vehicleId)?.name },
    { label: t('exports.period'), value: days.join(' – ') },
    {
      label: t('exports.covers'),
      value: t('common.records', { count }),
      detail: filter.status === 'final' ? t('exports.finalOnly') : undefined,
    },
  ];
}
