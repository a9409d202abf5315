import type { DayRange } from '../../days';
import type { JobRecord } from '../../record/types';
import { joined } from '../../text';
import type { ExportContext } from '../context';
import { partyFacts, type Fact } from './page';

/** Says which records a summary covers, so that nobody takes a part for the whole. */
export function summaryFacts(
  span: DayRange,
  records: readonly JobRecord[],
  context: ExportContext,
): Fact[] {
  const { t, format, filter } = context;
  const days = [...new Set([span.from, span.to])].map((day) => format.day(day, 'numeric'));
  const voided = records.filter(({ voidedAt }) => voidedAt !== null).length;
  return [
    ...partyFacts(filter, context),
    { label: t('field.vehicleId'), value: context.vehicle(filter.vehicleId)?.name },
    { label: t('exports.period'), value: days.join(' – ') },
    {
      label: t('exports.covers'),
      value: t('common.records', { count: records.length - voided }),
      detail: joined(
        voided > 0 && t('exports.besidesVoided', { number: voided }),
        filter.status === 'final' && t('exports.finalOnly'),
      ),
    },
  ];
}
