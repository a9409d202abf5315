import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Txt } from '@/components/atoms/Txt';
import { FormScroll } from '@/components/molecules/FormScroll';
import { Page, TopBar } from '@/components/molecules/Page';
import type { ExportFormat } from '@/domain/exports/request';
import { JobHeading } from '@/features/Records/components/ReportSections';
import { useAppSelector } from '@/store/hooks';

import { ExportBar } from '../components/ExportBar';
import { FormatChoice } from '../components/FormatChoice';

/** Exports the record that the editor beneath it holds open. */
export function ReportExportScreen({ route }: ScreenProps<'ReportExport'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const record = useAppSelector((state) => state.openRecords[id]?.record);
  const [fileFormat, setFileFormat] = useState<ExportFormat>('pdf');
  return (
    <Page>
      <TopBar title={t('exports.kind.report')} />
      <FormScroll>
        {record && <JobHeading record={record} />}
        <FormatChoice chosen={fileFormat} onChoose={setFileFormat} />
        <Txt variant="detail">{t('exports.businessOnly')}</Txt>
      </FormScroll>
      <ExportBar request={{ kind: 'report', filter: {}, recordId: id, fileFormat }} />
    </Page>
  );
}
