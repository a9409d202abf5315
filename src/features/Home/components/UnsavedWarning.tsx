import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/molecules/Callout';
import { useAppSelector } from '@/store/hooks';

import { useRecordLinks } from '../hooks/useRecordLinks';

/** Leads back to a record that was left while its changes could not be stored. */
export function UnsavedWarning(): ReactElement | null {
  const { t } = useTranslation();
  const links = useRecordLinks();
  const id = useAppSelector(
    ({ openRecords }) => Object.values(openRecords).find(({ failure }) => failure)?.record.id,
  );
  return id ? (
    <Callout
      tone="danger"
      text={t('home.unsaved')}
      action={{ label: t('common.open'), run: () => links.open({ id }) }}
    />
  ) : null;
}
