import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { useFeedback } from '@/context/feedback';
import { travelsDuringWork } from '@/domain/record/driveTimes';
import { useTranslation } from '@/i18n';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';
import { finalize } from '@/store/recordCommands';
import { suggestionsSettled } from '@/store/suggesting';

import { useEditor } from '../hooks/editorContext';
import { useLegWarnings } from '../hooks/useLegWarnings';
import { useProblemGate } from '../hooks/useProblemGate';

export function FinalizeButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { recordId } = useEditor();
  const { ask, attempt, notify } = useFeedback();
  const warnings = useLegWarnings();
  const gate = useProblemGate(t('editor.notReady'));
  const finish = async (): Promise<void> => {
    const problems = await dispatch(finalize(recordId));
    if (problems.length > 0) gate.block(problems, () => attempt(finish));
    else notify({ text: t('editor.finalized'), tone: 'success' });
  };
  const check = async (): Promise<void> => {
    Keyboard.dismiss();
    await dispatch(suggestionsSettled(recordId));
    const record = dispatch(currentRecord(recordId));
    const doubts = await warnings.ofRecord(record);
    if (travelsDuringWork(record)) doubts.push(t('tour.travelOverlaps'));
    const question = {
      title: t('editor.doubtsTitle'),
      message: doubts.join('\n\n'),
      confirmLabel: t('editor.finalizeAnyway'),
      cancelLabel: t('common.keepEditing'),
    };
    if (doubts.length === 0 || (await ask(question))) await finish();
  };
  return (
    <>
      <PillButton
        className="grow"
        icon="check"
        label={t('editor.finalize')}
        onPress={() => attempt(check)}
      />
      {gate.sheet}
    </>
  );
}
