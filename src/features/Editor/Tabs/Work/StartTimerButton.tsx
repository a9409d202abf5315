import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/atoms/PillButton';
import { useFeedback } from '@/context/feedback';
import { useNames } from '@/context/useNames';
import { useToday } from '@/context/useToday';
import { deviceZone, momentAt } from '@/domain/moments';
import { removeRow, restoreRow } from '@/domain/record/rows';
import { shiftsOf } from '@/domain/record/time';
import { doubtAboutEnd, startTimer, stopTimer } from '@/domain/record/timer';
import type { JobRecord } from '@/domain/record/types';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { newId } from '@/platform/crypto/ids';
import { useTimedRecordQuery } from '@/store/api/records';
import { editInBackground, type RecordEdit } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useRemoval } from '../../hooks/useRowActions';

const begin: RecordEdit = (draft, clock) => startTimer(draft, newId(), clock.now());
const beginAfresh: RecordEdit = (draft, clock) =>
  begin(
    draft.times.reduce((next, { id }) => removeRow(next, 'times', id), draft),
    clock,
  );
const restoreTimes = (draft: JobRecord, earlier: JobRecord): JobRecord =>
  earlier.times.reduce((next, { id }) => restoreRow(next, earlier, 'times', id), draft);

/** Starts the timer here, in place of one that runs elsewhere. */
export function StartTimerButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const nameOf = useNames();
  const text = useRowText();
  const { ask, notify } = useFeedback();
  const record = useRecord();
  const { edit } = useEditor();
  const removeWithUndo = useRemoval();
  const { data: timed } = useTimedRecordQuery();
  if (timed === undefined || record.status !== 'draft' || record.date !== today) return null;
  const other = timed?.id === record.id ? null : timed;
  const name = nameOf(other?.clientId ?? null) ?? t('work.otherDraft');

  const stopOther = async (): Promise<void> => {
    if (!other) return;
    await dispatch(
      editInBackground(other.id, (draft, clock) => stopTimer(draft, clock.now(), clock.zone)),
    );
    notify({ text: t('work.stoppedOther', { name }) });
  };
  const start = async (): Promise<void> => {
    if (other && doubtAboutEnd(other, momentAt(Date.now(), deviceZone), deviceZone)) {
      const open = StackActions.push('Editor', { id: other.id, target: { section: 'work' } });
      const action = { label: t('common.open'), run: () => navigation.dispatch(open) };
      return notify({ text: t('work.otherOvernight', { name }), tone: 'warning', action });
    }
    // They may only have been copied from an earlier day, and would then count twice.
    const shifts = shiftsOf(record);
    const isToAdd =
      shifts.length === 0 ||
      (await ask({
        title: t('work.addTimerTitle'),
        message: t('work.addTimerMessage', { times: text.shifts(shifts) }),
        alternative: {
          label: t('work.replaceTimes'),
          run: () => removeWithUndo(beginAfresh, restoreTimes, stopOther),
        },
      }));
    if (isToAdd) await edit(begin, stopOther);
  };

  return (
    <PillButton
      kind="soft"
      className="grow"
      icon="timer-outline"
      label={t(other ? 'work.switchTimer' : 'work.startTimer')}
      onPress={start}
    />
  );
}
