import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { ActionBar } from '@/components/molecules/ActionBar';
import { Callout } from '@/components/molecules/Callout';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FormScroll } from '@/components/molecules/FormScroll';
import { Page, TopBar } from '@/components/molecules/Page';
import { SaveToFolderButton } from '@/components/molecules/SaveToFolderButton';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { paperFor } from '@/domain/exports/pdf/paper';
import { useTranslation } from '@/i18n';
import type { PdfPreviewHandle } from '@/platform/printing/contract';
import { PdfPreview } from '@/platform/printing/PdfPreview';
import { outbox } from '@/platform/sharing/outbox';

import { MarkBilled } from '../components/MarkBilled';

/** Previews a PDF, or hands a CSV straight on. Done leads back to where the export began. */
export function ExportResultScreen({ route }: ScreenProps<'ExportResult'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { region } = useFormat();
  const { attempt } = useFeedback();
  const { file, request, isSending } = route.params;
  const hasPreview = request.fileFormat === 'pdf';
  const preview = useRef<PdfPreviewHandle>(null);
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);

  // A browser has no share sheet, and makes its PDF only in the print dialog.
  const sharesAtOnce = !hasPreview || (isSending && !outbox.downloads);
  useEffect(() => {
    if (sharesAtOnce) void attempt(() => outbox.share(file));
  }, [attempt, file, sharesAtOnce]);

  const browserLabel = hasPreview ? 'exports.print' : 'exports.download';

  return (
    <Page>
      <TopBar
        title={t(hasPreview ? 'exports.preview' : 'exports.title')}
        subtitle={hasPreview && <Txt variant="caption">{file.name}</Txt>}
      />
      {hasPreviewFailed && (
        <Callout className="m-4" tone="warning" text={t('exports.previewFailed')} />
      )}
      {hasPreview ? (
        <View className="flex-1 border-t border-divider">
          <PdfPreview
            ref={preview}
            file={file}
            paper={paperFor(region)}
            accessibilityLabel={t('exports.preview')}
            onError={() => setHasPreviewFailed(true)}
          />
        </View>
      ) : (
        <FormScroll>
          <EmptyState icon="file-table-outline" title={t('exports.ready')} help={file.name} />
          <Callout text={t('exports.unencrypted')} />
        </FormScroll>
      )}
      <ActionBar>
        {request.kind === 'billing' && <MarkBilled filter={request.filter} />}
        <SaveToFolderButton file={file} />
        <PillButton
          kind="outline"
          className="grow"
          label={t('common.done')}
          onPress={() =>
            navigation.isFocused() && navigation.dispatch(StackActions.pop(isSending ? 1 : 2))
          }
        />
        <PillButton
          className="grow"
          label={t(outbox.downloads ? browserLabel : 'exports.share')}
          onPress={() => attempt(() => preview.current?.send() ?? outbox.share(file))}
        />
      </ActionBar>
    </Page>
  );
}
