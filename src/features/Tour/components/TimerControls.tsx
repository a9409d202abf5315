import { type ReactElement, useState } from 'react';

import { Callout } from '@/components/molecules/Callout';
import { ClockPicker } from '@/components/molecules/ClockPicker';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { useNow } from '@/context/useToday';
import { clockOf, dayOf } from '@/domain/moments';
import { isNightOver, moveTimerStart, startTimer, type TimedEntry } from '@/domain/record/timer';
import type { JobRecord } from '@/domain/record/types';
import { PickNotes } from '@/features/Editor/components/PickNotes';
import { TimerCard } from '@/features/Records/components/TimerCard';
import { useRecordLinks } from '@/features/Records/hooks/useRecordLinks';
import { useTourStep } from '@/features/Records/hooks/useTourStep';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/crypto/ids';
import { useTourQuery } from '@/store/api/records';
import { beginRecord, type NewRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { useDockEdit } from '../hooks/useTourFacts';
import { DockTool, ToolRow } from './DockTool';
import { JobTools } from './JobTools';

export type JobSeed = Pick<NewRecord, 'clientId' | 'projectId'>;

/** Work without a drive: it begins a work report in one tap. */
export function StartTimerTool({ seed }: { seed: JobSeed }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const edit = useDockEdit();
  const { refetch } = useTourQuery();
  const start = async (): Promise<void> => {
    // The button may outlive the first tap's timer by a frame.
    if ((await refetch()).data?.timed) return;
    await edit(dispatch(beginRecord({ ...seed, type: 'work' })), (draft, clock) =>
      startTimer(draft, newId(), clock.now()),
    );
  };
  return (
    <DockTool
      icon="timer-outline"
      label={t('tour.tool.timer')}
      name={t('work.startTimer')}
      onPress={start}
    />
  );
}

export function RunningJob({
  record,
  entry,
}: {
  record: JobRecord;
  entry: TimedEntry;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { notify } = useFeedback();
  const nameOf = useNames();
  const links = useRecordLinks();
  const edit = useDockEdit();
  const step = useTourStep();
  const [isPicking, setIsPicking] = useState(false);
  const { id } = record;
  const isForgotten = isNightOver(dayOf(entry.start), entry.start.at, useNow());

  return (
    <>
      {isForgotten && !entry.timer.pausedAt && <Callout tone="warning" text={t('tour.realEnd')} />}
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
      <PickNotes ownerId={id} />
      <ToolRow>
        <JobTools id={id} />
        {/* Yesterday's job must get its end before another drive begins. */}
        {!isForgotten && (
          <DockTool
            icon="van-utility"
            label={t('tour.tool.drive')}
            name={t('tour.startDrive')}
            onPress={() => step({ name: 'startDrive' })}
          />
        )}
        <DockTool
          icon="clock-edit-outline"
          label={t('tour.tool.start')}
          name={t('work.changeStart')}
          onPress={() => setIsPicking(true)}
        />
      </ToolRow>
      {isPicking && (
        <ClockPicker
          title={t('field.start')}
          initial={clockOf(entry.start)}
          onChoose={(minutes) =>
            edit(id, (draft, clock) => moveTimerStart(draft, minutes, clock.now(), clock.zone))
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
