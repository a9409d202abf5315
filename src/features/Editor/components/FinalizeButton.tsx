import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { useFeedback } from '@/context/feedback';
import type { Problem } from '@/domain/record/problems';
import { useAppDispatch } from '@/store/hooks';
import { finalize } from '@/store/recordCommands';

import { useEditor } from '../hooks/editorContext';

export function FinalizeButton({
  onProblems,
}: {
  onProblems: (problems: Problem[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { recordId } = useEditor();
  const { attempt, notify } = useFeedback();
  const finish = async (): Promise<void> => {
    Keyboard.dismiss();
    const problems = await dispatch(finalize(recordId));
    if (problems.length > 0) onProblems(problems);
    else notify({ text: t('editor.finalized'), tone: 'success' });
  };
  return (
    <PillButton
      className="grow"
      icon="check"
      label={t('editor.finalize')}
      onPress={() => attempt(finish)}
    />
  );
}
