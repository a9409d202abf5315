import { useNavigation } from '@react-navigation/native';

import { useFeedback } from '@/context/feedback';
import { problemsBeforeSigning } from '@/domain/record/signing';
import { useTranslation } from '@/i18n';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useProblemText } from '../../hooks/useProblemText';

/** Opens the signing screen, or first leads to what the signer would be shown wrongly. */
export function useGetSignature(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notify } = useFeedback();
  const record = useRecord();
  const { goTo } = useEditor();
  const text = useProblemText(record);

  return () => {
    const [problem] = problemsBeforeSigning(record);
    if (!problem) return navigation.navigate('Signature', { id: record.id });
    notify({ text: t('media.mendFirst', { problem: text.what(problem) }), tone: 'warning' });
    goTo(problem);
  };
}
