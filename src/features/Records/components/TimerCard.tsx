import { millisecondsInSecond } from 'date-fns/constants';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { useToday } from '@/context/useToday';
import { dayOf, deviceZone, momentAt } from '@/domain/moments';
import {
  doubtAboutEnd,
  pausedSince,
  pauseTimer,
  resumeTimer,
  stopTimer,
  stopTimerWithoutEnd,
  type TimedEntry,
  wasPausedOvernight,
  workedMs,
} from '@/domain/record/timer';
import { recordTotals } from '@/domain/record/totals';
import type { JobRecord } from '@/domain/record/types';
import { useTranslation } from '@/i18n';
import type { RecordEdit } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';
import { resumeOnNewDay } from '@/store/timer';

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
  const dispatch = useAppDispatch();
  const { ask, attempt, notify } = useFeedback();
  const isPaused = entry.timer.pausedAt !== null;
  const today = useToday();
  const since = pausedSince(entry, deviceZone) ?? entry.start;
  const day = dayOf(since) === today ? '' : `${format.day(dayOf(since), 'short')}, `;
  const state = t(isPaused ? 'work.paused' : 'work.running', { time: day + format.time(since) });

  /** Resolves to whether the hours were saved as they stood. */
  const stop = async (): Promise<boolean> => {
    const now = momentAt(Date.now(), deviceZone);
    const end = pausedSince(entry, deviceZone) ?? now;
    const { minutes } = recordTotals(stopTimer({ ...record, times: [entry] }, now, deviceZone));
    const fixEnd = {
      label: t('work.fixEnd'),
      run: async () => (await edit(stopTimerWithoutEnd)) && onFixEnd(),
    };
    const doubt = doubtAboutEnd(record, now, deviceZone);
    if (doubt) {
      const times = {
        start: format.moment(entry.start),
        end: format.moment(end),
        hours: format.hours(minutes),
      };
      const question = {
        title: t(`work.${doubt}.title`),
        message: t(`work.${doubt}.message`, times),
      };
      if (doubt === 'clockSetBack') {
        if (await ask({ ...question, confirmLabel: fixEnd.label })) await fixEnd.run();
        return false;
      }
      const confirmLabel = t('work.saveHours', times);
      if (!(await ask({ ...question, confirmLabel, alternative: fixEnd }))) return false;
    }
    const isStopped = await edit((running) => stopTimer(running, now, deviceZone));
    if (isStopped) onStopped?.(minutes);
    return isStopped;
  };
  const resume = async (): Promise<boolean> => {
    const now = momentAt(Date.now(), deviceZone);
    if (!wasPausedOvernight(record, now)) return edit((paused) => resumeTimer(paused, now));
    if (doubtAboutEnd(record, now, deviceZone) && !(await stop())) return false;
    return attempt(async () => {
      await dispatch(resumeOnNewDay(record));
      notify({ text: t('work.newDay', { day: format.day(record.date, 'weekday') }) });
    });
  };
  const pause = (): Promise<boolean> => edit((running, clock) => pauseTimer(running, clock.now()));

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
        onPress={isPaused ? resume : pause}
      />
      <GlyphButton icon="stop" className="bg-white" label={t('work.stopTimer')} onPress={stop} />
    </View>
  );
}
