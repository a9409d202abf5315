import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { useFormat } from '@/context/format';
import { useToday } from '@/context/useToday';
import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { dayOf, deviceZone, momentAt } from '@/domain/moments';
import type { SectionProps } from '@/features/Records/components/ReportSections';
import { useRecordLinks } from '@/features/Records/hooks/useRecordLinks';
import { useTranslation } from '@/i18n';
import { useFreeDayAfterQuery } from '@/store/api/records';

/** For catching up: a record that was written up late leads to the next day that has none. */
export function NextFreeDay({ record }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const links = useRecordLinks();
  const isCatchingUp =
    record.clientId !== PRIVATE_CLIENT_ID &&
    record.date < today &&
    dayOf(momentAt(record.createdAt, deviceZone)) === today;
  const day = useFreeDayAfterQuery(isCatchingUp ? record.date : skipToken).currentData;
  if (!day) return null;

  return (
    <PillButton
      kind="soft"
      icon="calendar-arrow-right"
      label={t('work.nextDay', { day: format.day(day, 'weekday') })}
      onPress={() => links.repeat(record.id, 'replace', day)}
    />
  );
}
