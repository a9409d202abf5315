import type { ReactElement } from 'react';

import { Callout } from '@/components/molecules/Callout';
import { useFormat } from '@/context/format';
import { recordTotals } from '@/domain/record/totals';
import type { JobRecord } from '@/domain/record/types';
import { useTranslation } from '@/i18n';

interface ChangedTotalsProps {
  before: JobRecord;
  after: JobRecord;
}

/** What a correction does to the totals. Even a new date can, on a night when the clocks change. */
export function ChangedTotals({ before, after }: ChangedTotalsProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const figuresOf = (record: JobRecord): Record<string, string> => {
    const { minutes, distance, materials, expenses } = recordTotals(record);
    return {
      [t('common.hours')]: format.hours(minutes),
      [t('field.distance')]: format.distanceSum(distance),
      [t('editor.section.materials')]: format.money(materials, record.currency),
      [t('editor.section.expenses')]: format.money(expenses, record.currency),
    };
  };
  const old = figuresOf(before);
  const lines = Object.entries(figuresOf(after))
    .filter(([name, figure]) => figure !== old[name])
    .map(([name, figure]) => `${name}: ${old[name]} → ${figure}`);
  return lines.length > 0 ? <Callout text={lines.join('\n')} /> : null;
}
