import { type ReactElement, useState } from 'react';

import { FormScroll } from '@/components/molecules/FormScroll';
import { Page, TopBar } from '@/components/molecules/Page';
import { JobHeading } from '@/features/Records/components/ReportSections';
import { useTranslation } from '@/i18n';
import { useAppSelector } from '@/store/hooks';

import { CopyChoices } from '../components/CopyChoices';
import { ExportBar } from '../components/ExportBar';
import { type FileChoice, FormatChoice } from '../components/FormatChoice';
import { useOwnCopy } from '../hooks/useOwnCopy';

/** Exports the record that the editor beneath it holds open. */
export function ReportExportScreen({ route }: ScreenProps<'ReportExport'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const record = useAppSelector((state) => state.openRecords[id]?.record);
  const [file, setFile] = useState<FileChoice>({ fileFormat: 'pdf' });
  const [ownCopy, setOwnCopy] = useOwnCopy();
  return (
    <Page>
      <TopBar title={t('exports.kind.report')} />
      <FormScroll>
        {record && <JobHeading record={record} />}
        <FormatChoice chosen={file} onChoose={setFile} />
        <CopyChoices clientId={record?.clientId} ownCopy={ownCopy} onOwnCopyChange={setOwnCopy} />
      </FormScroll>
      <ExportBar request={{ kind: 'report', filter: {}, recordId: id, ...file, ownCopy }} />
    </Page>
  );
}
