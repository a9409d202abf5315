import type { ReactElement } from 'react';

import { Callout } from '@/components/molecules/Callout';
import { useRecordLinks } from '@/features/Records/hooks/useRecordLinks';
import { useTranslation } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { isBeingCorrected } from '@/store/openRecords';

/** Leads back to a draft that could not be stored, or a correction that the app's end cut short. */
export function UnsavedWarning(): ReactElement | null {
  const { t } = useTranslation();
  const links = useRecordLinks();
  const failedId = useAppSelector(
    ({ openRecords }) => Object.values(openRecords).find(({ failure }) => failure)?.record.id,
  );
  const correctedId = useAppSelector(
    ({ openRecords }) =>
      Object.values(openRecords).find((open) => open.holders === 0 && isBeingCorrected(open))
        ?.record.id,
  );
  const id = failedId ?? correctedId;
  return id ? (
    <Callout
      tone={failedId ? 'danger' : 'warning'}
      text={t(failedId ? 'home.unsaved' : 'home.unfinishedCorrection')}
      action={{ label: t('common.open'), run: () => links.open({ id }) }}
    />
  ) : null;
}
