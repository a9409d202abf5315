import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import type { RecordFilter } from '@/domain/listing';
import { useTranslation } from '@/i18n';
import { useOtherDrivingQuery } from '@/store/api/records';

/** Explains why the page's distance is more than the customer's documents show. */
export function OtherDrivingLine({ filter }: { filter: RecordFilter }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: sum } = useOtherDrivingQuery(
    filter.clientId === PRIVATE_CLIENT_ID ? skipToken : filter,
  );
  if (!sum || sum.km + sum.mi === 0) return null;
  return (
    <Txt variant="detail">{t('clients.otherDriving', { distance: format.distanceSum(sum) })}</Txt>
  );
}
