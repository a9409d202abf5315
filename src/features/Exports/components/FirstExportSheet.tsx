import { type ReactElement, useState } from 'react';

import { Txt } from '@/components/atoms/Txt';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/api/settings';

import type { FirstExport } from '../hooks/useExportRun';
import { SenderFields, SenderSheet } from './SenderSheet';

/** The disclaimer, and the chance to put a name on documents that would have none. */
export function FirstExportSheet({ onConfirm, onClose }: FirstExport): ReactElement {
  const { t } = useTranslation();
  const { companyName } = useSettings();
  // Saving a name must not take the fields away while the sheet is still there.
  const [lacksSender] = useState(companyName === '');
  return (
    <SenderSheet
      title={t('exports.disclaimerTitle')}
      saveLabel={t('common.confirm')}
      onSaved={onConfirm}
      onClose={onClose}
    >
      <Txt variant="detail" color="heading">
        {t('settings.disclaimer')}
      </Txt>
      {lacksSender && (
        <>
          <Txt variant="section">{t('company.offer')}</Txt>
          <SenderFields />
        </>
      )}
    </SenderSheet>
  );
}
