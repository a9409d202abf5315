import type { ReactElement } from 'react';

import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import type { Distance } from '@/domain/distance';
import { useTranslation } from '@/i18n';

/** A quiet word, for a distance that is far from the known route's. */
export function UsualDistance({
  usual,
}: {
  usual: Distance | null | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  return usual ? (
    <Txt variant="detail">{t('trip.usually', { distance: format.distance(usual) })}</Txt>
  ) : null;
}
