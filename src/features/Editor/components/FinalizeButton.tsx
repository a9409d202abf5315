import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { useFeedback } from '@/context/feedback';
import type { Problem } from '@/domain/record/problems';
import { useAppDispatch } from '@/store/hooks';
import { finalize } from '@/store/recordCommands';

import { useEditor } from '../hooks/editorContext';
import { useGapGate } from '../hooks/useGapGate';

export function FinalizeButton({
  onProblems,
}: {
  onProblems: (problems: Problem[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { recordId } = useEditor();
  const { attempt, notify } = useFeedback();
  const gate = useGapGate(onProblems);
  const finish = async (): Promise<void> => {
    Keyboard.dismiss();
    const problems = await dispatch(finalize(recordId));
    if (problems.length > 0) gate.block(problems, () => attempt(finish));
    else notify({ text: t('editor.finalized'), tone: 'success' });
  };
  return (
    <>
      <PillButton
        className="grow"
        icon="check"
        label={t('editor.finalize')}
        onPress={() => attempt(finish)}
      />
      {gate.sheet}
    </>
  );
}
