import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { useToday } from '@/context/useToday';
import { dayOf, deviceZone, momentAt } from '@/domain/moments';
import {
  pausedSince,
  pauseTimer,
  ranPastMidnight,
  resumeTimer,
  stopTimer,
  stopTimerWithoutEnd,
  workedMs,
  type TimedEntry,
} from '@/domain/record/timer';
import { recordTotals } from '@/domain/record/totals';
import type { JobRecord } from '@/domain/record/types';
import type { RecordEdit } from '@/store/editing';

const twoDigits = (value: number): string => String(Math.floor(value) % 60).padStart(2, '0');

/** The only thing that the ticking redraws. */
function Ticker({ entry }: { entry: TimedEntry }): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, []);
  const seconds = workedMs(entry, now) / millisecondsInSecond;
  return (
    <Txt role="timer" variant="total" color={entry.timer.pausedAt === null ? 'white' : 'warning'}>
      {`${Math.floor(seconds / 3_600)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`}
    </Txt>
  );
}

interface TimerCardProps {
  record: JobRecord;
  entry: TimedEntry;
  caption?: string;
  edit: (change: RecordEdit) => Promise<boolean>;
  onOpen?: () => void;
  /** Leads to the entry's end, which was left empty for the user to fill. */
  onFixEnd: () => void;
  onStopped?: (minutes: number) => void;
}

export function TimerCard({
  record,
  entry,
  caption,
  edit,
  onOpen,
  onFixEnd,
  onStopped,
}: TimerCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { ask } = useFeedback();
  const isPaused = entry.timer.pausedAt !== null;
  const today = useToday();
  const since = pausedSince(entry, deviceZone) ?? entry.start;
  const day = dayOf(since) === today ? '' : `${format.day(dayOf(since), 'short')}, `;
  const state = t(isPaused ? 'work.paused' : 'work.running', { time: day + format.time(since) });

  const stop = async (): Promise<void> => {
    const now = momentAt(Date.now(), deviceZone);
    const end = pausedSince(entry, deviceZone) ?? now;
    const { minutes } = recordTotals(stopTimer({ ...record, times: [entry] }, now, deviceZone));
    const stopWithoutEnd: RecordEdit = (running) => stopTimerWithoutEnd(running, now, deviceZone);
    const isConfirmed =
      !ranPastMidnight(record, now, deviceZone) ||
      (await ask({
        title: t('work.midnightTitle'),
        message: t('work.midnightMessage', {
          start: format.moment(entry.start),
          end: format.moment(end),
          hours: format.hours(minutes),
        }),
        alternative: {
          label: t('work.fixEnd'),
          run: async () => (await edit(stopWithoutEnd)) && onFixEnd(),
        },
      }));
    if (isConfirmed && (await edit((running) => stopTimer(running, now, deviceZone))))
      onStopped?.(minutes);
  };

  const reading = (
    <>
      {/* A new key restarts the ticks, so that the time does not jump after a pause. */}
      <Ticker key={entry.timer.pausedAt} entry={entry} />
      <Txt variant="caption" color={isPaused ? 'warning' : 'pill'} numberOfLines={day ? 2 : 1}>
        {[state, caption].filter(Boolean).join(' · ')}
      </Txt>
    </>
  );
  return (
    <View
      testID="timer-card"
      className={`min-h-field flex-row items-center gap-1 rounded-pill border-2 p-0.5 pl-5 ${isPaused ? 'border-amber bg-warning-soft' : 'border-navy bg-navy'}`}
    >
      {onOpen ? (
        <Tappable className="flex-1" onPress={onOpen}>
          {reading}
        </Tappable>
      ) : (
        <View className="flex-1">{reading}</View>
      )}
      <GlyphButton
        icon={isPaused ? 'play' : 'pause'}
        color="white"
        className={isPaused ? 'bg-navy' : ''}
        label={t(isPaused ? 'work.resume' : 'work.pause')}
        onPress={() =>
          edit((running, clock) => (isPaused ? resumeTimer : pauseTimer)(running, clock.now()))
        }
      />
      <GlyphButton icon="stop" className="bg-white" label={t('work.stopTimer')} onPress={stop} />
    </View>
  );
}
