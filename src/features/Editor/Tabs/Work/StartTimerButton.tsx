import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { useFeedback } from '@/context/feedback';
import { useNames } from '@/context/useNames';
import { useToday } from '@/context/useToday';
import { deviceZone, momentAt } from '@/domain/moments';
import { doubtAboutEnd, startTimer, stopTimer } from '@/domain/record/timer';
import { withoutSuggestedHours } from '@/domain/suggestions/marking';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/crypto/ids';
import { useTourQuery } from '@/store/api/records';
import { editInBackground, type RecordEdit } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { useEditor, useRecord } from '../../hooks/editorContext';

const begin: RecordEdit = (draft, clock) =>
  startTimer(withoutSuggestedHours(draft), newId(), clock.now());

/** Starts the timer here, in place of one that runs elsewhere. */
export function StartTimerButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const nameOf = useNames();

  const { notify } = useFeedback();
  const record = useRecord();
  const { edit } = useEditor();

  const timed = useTourQuery().data?.timed;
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
    await edit(begin, stopOther);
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
