import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { PillButton } from '@/components/atoms/PillButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FormScroll } from '@/components/molecules/FormScroll';
import { useFeedback } from '@/context/feedback';
import { byId } from '@/domain/directory';
import { problemsBeforeSigning, withoutSignature, withSignature } from '@/domain/record/signing';
import { PricesRow } from '@/features/Exports/components/PricesRow';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useProblemText } from '../../hooks/useProblemText';
import { useRemoval } from '../../hooks/useRowActions';
import { SignatureBlock } from '../../Report/SignatureBlock';

export function SignaturePane(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notify } = useFeedback();
  const record = useRecord();
  const { goTo } = useEditor();
  const removeWithUndo = useRemoval();
  const text = useProblemText(record);
  const { signature } = record;
  const drawing = byId(record.attachments, signature?.attachmentId);

  const getSignature = (): void => {
    const [problem] = problemsBeforeSigning(record);
    if (!problem) return navigation.navigate('Signature', { id: record.id });
    notify({ text: t('media.mendFirst', { problem: text.what(problem) }), tone: 'warning' });
    goTo(problem);
  };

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
