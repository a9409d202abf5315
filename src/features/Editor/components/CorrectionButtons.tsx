import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { PillButton } from '@/components/atoms/PillButton';
import { useFeedback } from '@/context/feedback';
import { changesBetween } from '@/domain/record/changes';
import type { Change } from '@/domain/record/history';
import { sameContent, tidied } from '@/domain/record/lifecycle';
import type { Problem } from '@/domain/record/problems';
import type { JobRecord } from '@/domain/record/types';
import { useDirectory } from '@/store/api/directory';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';
import { cancelCorrection, checkCorrection, saveCorrection } from '@/store/recordCommands';

import { useGapGate } from '../hooks/useGapGate';
import { ChangeLine } from '../Report/ChangeLine';
import { ChangedTotals } from './ChangedTotals';
import { ReasonSheet } from './ReasonSheet';

interface CorrectionButtonsProps {
  uncorrected: JobRecord;
  onProblems: (problems: Problem[]) => void;
}

export function CorrectionButtons({
  uncorrected,
  onProblems,
}: CorrectionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const directory = useDirectory();
  const { ask, attempt, notify } = useFeedback();
  const gate = useGapGate(onProblems);
  const [review, setReview] = useState<{ record: JobRecord; changes: Change[] } | null>(null);
  const { id } = uncorrected;

  const cancel = async (): Promise<void> => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      cancelLabel: t('common.keepEditing'),
    };
    if (sameContent(uncorrected, dispatch(currentRecord(id))) || (await ask(question)))
      dispatch(cancelCorrection(id));
  };
  // Back leaves the correction, and not the record.
  usePreventRemove(true, () => void cancel());

  const check = async (): Promise<void> => {
    const record = dispatch(currentRecord(id));
    const problems = await dispatch(checkCorrection(record));
    const found = changesBetween(uncorrected, tidied(record), directory);
    if (problems.length > 0) gate.block(problems, () => attempt(check));
    else if (found.length === 0) notify({ text: t('editor.nothingChanged') });
    else setReview({ record, changes: found });
  };
  const save = async (reason: string): Promise<void> => {
    const problems = await dispatch(saveCorrection(dispatch(currentRecord(id)), reason));
    if (problems.length > 0) gate.block(problems, () => attempt(check));
    else notify({ text: t('editor.corrected'), tone: 'success' });
  };

  return (
    <>
      <GlyphButton
        icon="close"
        className="border border-muted"
        label={t('common.cancel')}
        onPress={cancel}
      />
      <PillButton className="grow" label={t('common.save')} onPress={() => attempt(check)} />
      {gate.sheet}
      {review && (
        <ReasonSheet
          title={t('editor.reviewCorrection')}
          saveLabel={t('editor.saveCorrection')}
          stock={t('editor.commonReasons')}
          onSave={save}
          onClose={() => setReview(null)}
        >
          {review.changes.map((change, index) => (
            <ChangeLine key={index} change={change} />
          ))}
          <ChangedTotals before={uncorrected} after={review.record} />
        </ReasonSheet>
      )}
    </>
  );
}
