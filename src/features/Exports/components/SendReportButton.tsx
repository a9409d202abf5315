import type { ReactElement } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { useTranslation } from '@/i18n';

import { useExportRun } from '../hooks/useExportRun';
import { FirstExportSheet } from './FirstExportSheet';

/** Makes the customer's PDF and hands it on. It works on any screen, and Done leads back there. */
export function SendReportButton({ id, kind }: { id: string; kind?: 'soft' }): ReactElement {
  const { t } = useTranslation();
  const run = useExportRun({ isSending: true });
  const isBusy = run.progress !== null;
  return (
    <>
      <PillButton
        kind={kind}
        className="grow"
        icon="send-outline"
        label={t('exports.send')}
        loading={isBusy}
        onPress={() =>
          isBusy || run.start({ kind: 'report', filter: {}, recordId: id, fileFormat: 'pdf' })
        }
      />
      {run.firstExport && <FirstExportSheet {...run.firstExport} />}
    </>
  );
}
