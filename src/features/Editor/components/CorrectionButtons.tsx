import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { PillButton } from '@/components/atoms/PillButton';
import { Callout } from '@/components/molecules/Callout';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { changesBetween } from '@/domain/record/changes';
import type { Change } from '@/domain/record/history';
import { sameContent, tidied } from '@/domain/record/lifecycle';
import type { JobRecord } from '@/domain/record/types';
import { ChangeLine } from '@/features/Records/components/ChangeLine';
import { ReasonSheet } from '@/features/Records/components/ReasonSheet';
import { useTranslation } from '@/i18n';
import type { Neighbour } from '@/services/records/neighbours';
import { useDirectory } from '@/store/api/directory';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';
import { imagesArrived } from '@/store/images';
import {
  cancelCorrection,
  checkCorrection,
  checkNeighbours,
  saveCorrection,
} from '@/store/recordCommands';
import { suggestionsSettled } from '@/store/suggesting';

import { useLegWarnings } from '../hooks/useLegWarnings';
import { useProblemGate } from '../hooks/useProblemGate';
import { ChangedTotals } from './ChangedTotals';

interface Review {
  record: JobRecord;
  changes: Change[];
  neighbours: Neighbour[];
  doubts: string[];
}

export function CorrectionButtons({ uncorrected }: { uncorrected: JobRecord }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const directory = useDirectory();
  const { ask, attempt, notify } = useFeedback();
  const warnings = useLegWarnings();
  const gate = useProblemGate(t('editor.notReadyToCorrect'));
  const [review, setReview] = useState<Review | null>(null);
  const { id } = uncorrected;

  const cancel = async (): Promise<void> => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      tone: 'danger',
    } as const;
    await dispatch(imagesArrived(id));
    if (sameContent(uncorrected, dispatch(currentRecord(id))) || (await ask(question)))
      dispatch(cancelCorrection(id));
  };
  // Back leaves the correction, and not the record.
  usePreventRemove(true, () => void cancel());

  const check = async (): Promise<void> => {
    await dispatch(imagesArrived(id));
    await dispatch(suggestionsSettled(id));
    const record = dispatch(currentRecord(id));
    const problems = await dispatch(checkCorrection(record));
    const found = changesBetween(uncorrected, tidied(record), directory);
    if (problems.length > 0) gate.block(problems, () => attempt(check));
    else if (found.length === 0) notify({ text: t('editor.nothingChanged') });
    else
      setReview({
        record,
        changes: found,
        doubts: await warnings.ofRecord(record),
        neighbours: await dispatch(checkNeighbours(uncorrected, record)),
      });
  };
  const neighbourText = ({ field, date, reading, follows }: Neighbour): string =>
    t(follows ? `logbook.follows.${field}` : `trip.stillHas.${field}`, {
      day: format.day(date, 'short'),
      reading: format.whole(follows?.reading ?? reading),
    });
  const leadTo = (neighbour: Neighbour): void => {
    const { recordId, rowId, field } = neighbour;
    const params = { id: recordId, correct: true, target: { section: 'trip', rowId, field } };
    const run = (): void => navigation.dispatch(StackActions.push('Editor', params));
    notify({
      text: `${t('editor.corrected')}. ${neighbourText(neighbour)}`,
      tone: 'warning',
      action: { label: t('common.open'), run },
    });
  };
  const save = async (reason: string): Promise<void> => {
    const problems = await dispatch(saveCorrection(dispatch(currentRecord(id)), reason));
    const left = review?.neighbours.find(({ follows }) => !follows);
    if (problems.length > 0) gate.block(problems, () => attempt(check));
    else if (left) leadTo(left);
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
          {[...review.doubts, ...review.neighbours.map(neighbourText)].map((text, index) => (
            <Callout key={index} tone="warning" text={text} />
          ))}
        </ReasonSheet>
      )}
    </>
  );
}
