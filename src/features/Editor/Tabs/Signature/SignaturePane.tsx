import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { PillButton } from '@/components/atoms/PillButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FormScroll } from '@/components/molecules/FormScroll';
import { byId } from '@/domain/directory';
import { withoutSignature, withSignature } from '@/domain/record/signing';
import { PricesRow } from '@/features/Exports/components/PricesRow';
import { useTranslation } from '@/i18n';

import { useRecord } from '../../hooks/editorContext';
import { useRemoval } from '../../hooks/useRowActions';
import { SignatureBlock } from '../../Report/SignatureBlock';
import { useGetSignature } from './useGetSignature';

export function SignaturePane(): ReactElement {
  const { t } = useTranslation();
  const record = useRecord();

  const removeWithUndo = useRemoval();

  const { signature } = record;
  const drawing = byId(record.attachments, signature?.attachmentId);

  const getSignature = useGetSignature();

  if (!signature || !drawing) {
    return (
      <FormScroll>
        <EmptyState icon="draw" title={t('media.unsignedTitle')} help={t('media.unsignedHelp')} />
        <PillButton
          kind="soft"
          icon="draw"
          label={t('media.getSignature')}
          onPress={getSignature}
        />
        {record.materials.length > 0 && <PricesRow clientId={record.clientId} />}
      </FormScroll>
    );
  }
  const remove = (): Promise<boolean> =>
    removeWithUndo(withoutSignature, (draft) => withSignature(draft, signature, drawing));
  return (
    <FormScroll>
      <Card className="p-4">
        <SignatureBlock record={record} />
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <PillButton kind="plain" label={t('common.remove')} onPress={remove} />
        <PillButton
          kind="soft"
          className="grow"
          icon="draw"
          label={t('media.signAgain')}
          onPress={getSignature}
        />
      </View>
    </FormScroll>
  );
}
