import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/atoms/PillButton';
import { useFeedback } from '@/context/feedback';
import { useToday } from '@/context/useToday';
import { restoreRow } from '@/domain/record/rows';
import { startTimer, stopTimer } from '@/domain/record/timer';
import { Refusal } from '@/domain/refusal';
import { useNames } from '@/features/Clients/hooks/useNames';
import { newId } from '@/platform/ids';
import { useTimedRecordQuery } from '@/store/api/records';
import { editInBackground, type RecordEdit } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useRemoval } from '../../hooks/useRowActions';

/** Starts the timer here, in place of one that runs elsewhere and of times that were only copied. */
export function StartTimerButton(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const nameOf = useNames();
  const { attempt, notify } = useFeedback();
  const { id, date, status, times } = useRecord();
  const { edit, copiedTimes } = useEditor();
  const removeWithUndo = useRemoval();
  const { data: timed } = useTimedRecordQuery();
  if (timed === undefined || status !== 'draft' || date !== today) return null;
  const other = timed?.id === id ? null : timed;

  const start = async (): Promise<void> => {
    if (other) {
      // One that ran past midnight has a question to answer first.
      if (other.date !== today) throw new Refusal('timerRunning');
      await dispatch(
        editInBackground(other.id, (draft, clock) => stopTimer(draft, clock.now(), clock.zone)),
      );
      notify({
        text: t('work.stoppedOther', { name: nameOf(other.clientId) ?? t('work.otherDraft') }),
      });
    }
    const copied = times.filter((entry) => copiedTimes.has(entry));
    const begin: RecordEdit = (draft, clock) =>
      startTimer(
        { ...draft, times: draft.times.filter((entry) => !copied.includes(entry)) },
        newId(),
        clock.now(),
      );
    if (copied.length === 0) return void (await edit(begin));
    await removeWithUndo(
      begin,
      (draft, earlier) =>
        copied.reduce((next, entry) => restoreRow(next, earlier, 'times', entry.id), draft),
      t('work.replacedCopied'),
    );
  };

  return (
    <PillButton
      kind="soft"
      className="grow"
      icon="timer-outline"
      label={t(other ? 'work.switchTimer' : 'work.startTimer')}
      onPress={() => attempt(start)}
    />
  );
}
