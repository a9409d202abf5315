import type { ReactElement } from 'react';

import { Callout } from '@/components/molecules/Callout';
import { useFormat } from '@/context/format';
import type { Permanent } from '@/domain/backup';
import { monthsText } from '@/domain/display/monthsText';
import { groupBy } from '@/domain/grouping';
import { joined } from '@/domain/text';
import { useTranslation } from '@/i18n';

const MOST_NAMED = 5;

/** The locks and corrections that a restore would take back. */
export function Losses({ locks, corrections }: Permanent): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const months = groupBy(locks, ({ vehicleId }) => vehicleId).map(
    ([, own]) =>
      `${own[0].vehicle}: ${monthsText(
        own.map(({ month }) => month),
        format,
      )}`,
  );
  const reasons = corrections
    .slice(0, MOST_NAMED)
    .map(({ reportNumber, reason }) => joined(reportNumber, reason));
  if (corrections.length > MOST_NAMED) reasons.push('…');
  return (
    <>
      {months.length > 0 && (
        <Callout
          tone="danger"
          text={[t('backup.lostLocks', { count: locks.length }), ...months].join('\n')}
        />
      )}
      {reasons.length > 0 && (
        <Callout
          tone="danger"
          text={[t('backup.lostCorrections', { count: corrections.length }), ...reasons].join('\n')}
        />
      )}
    </>
  );
}
