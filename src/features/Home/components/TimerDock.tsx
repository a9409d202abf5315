import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingButton } from '@/components/atoms/FloatingButton';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { startTimer, timedEntry } from '@/domain/record/timer';
import { TimerCard } from '@/features/Records/components/TimerCard';
import { useRecordLinks } from '@/features/Records/hooks/useRecordLinks';
import { newId } from '@/platform/crypto/ids';
import { useTimedRecordQuery } from '@/store/api/records';
import { beginRecord, editInBackground, type NewRecord, type RecordEdit } from '@/store/editing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** "Start timer", or the running timer. Both stay under the thumb while the list scrolls. */
export function TimerDock({
  seed,
}: {
  seed: Pick<NewRecord, 'clientId' | 'projectId'>;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { attempt, notify } = useFeedback();
  const nameOf = useNames();
  const links = useRecordLinks();
  const { data: stored, refetch } = useTimedRecordQuery();
  // A timer that could not be stored yet is running all the same.
  const unsaved = useAppSelector(({ openRecords }) =>
    Object.values(openRecords).find(
      ({ failure, record }) => failure && (timedEntry(record) || record.id === stored?.id),
    ),
  );
  const record = unsaved?.record ?? stored;
  const entry = record && timedEntry(record);

  const edit = (id: string, change: RecordEdit): Promise<boolean> =>
    attempt(async () => {
      await dispatch(editInBackground(id, change));
      await refetch();
    });
  const start = async (): Promise<void> => {
    // The button may outlive the first tap's timer by a frame.
    if ((await refetch()).data) return;
    await edit(dispatch(beginRecord({ ...seed, type: 'work' })), (draft, clock) =>
      startTimer(draft, newId(), clock.now()),
    );
  };

  if (record === undefined) return null;
  if (!entry) {
    return (
      <View className="self-end">
        <FloatingButton
          icon="timer-outline"
          ground="pill"
          label={t('work.startTimer')}
          onPress={start}
        />
      </View>
    );
  }
  const { id } = record;
  return (
    <TimerCard
      record={record}
      entry={entry}
      caption={nameOf(record.clientId)}
      edit={(change) => edit(id, change)}
      onOpen={() => links.open({ id, target: { section: 'work' } })}
      onFixEnd={() =>
        links.open({ id, target: { section: 'work', rowId: entry.id, field: 'end' } })
      }
      onStopped={(minutes) =>
        notify(
          minutes === 0
            ? { text: t('work.tooShort') }
            : {
                text: t('work.stopped', { hours: format.hours(minutes) }),
                tone: 'success',
                action: { label: t('common.open'), run: () => links.open({ id }) },
              },
        )
      }
    />
  );
}
