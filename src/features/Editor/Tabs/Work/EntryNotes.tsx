import { minutesInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { Callout } from '@/components/molecules/Callout';
import { ToggleRow } from '@/components/molecules/ListRow';
import { useSettled } from '@/components/molecules/useSettled';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { daysFrom } from '@/domain/days';
import type { NearbyEntry } from '@/domain/habits';
import { clockOf, dayOf } from '@/domain/moments';
import { clashes } from '@/domain/record/hoursKinds';
import { clockChange, endsLater, setEndsNextDay, spanMinutes } from '@/domain/record/time';
import { mayBeSameNight, shownClock, withSameNight } from '@/domain/record/typedClock';
import type { JobRecord, TimeEntry } from '@/domain/record/types';
import { useTranslation } from '@/i18n';
import { useNearbyEntriesQuery } from '@/store/api/memory';

import { useEditor, useProblems, useRecord } from '../../hooks/editorContext';

/** Asks about an end before the start, and lets a confirmed one be taken back. */
export function NextDayQuestion({ entry }: { entry: TimeEntry }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecord();
  const { edit } = useEditor();
  const isAsked = useProblems().some(
    ({ code, rowId }) => code === 'endBeforeStart' && rowId === entry.id,
  );
  const isOn = endsLater(entry) && shownClock(record, entry, 'end') !== minutesInDay;
  if (!entry.start || !entry.end || (!isAsked && !isOn)) return null;
  const endDay = dayOf(entry.end);

  return (
    <ToggleRow
      className="-mx-3"
      title={
        daysFrom(dayOf(entry.start), endDay) > 1
          ? t('work.endsOn', { day: format.day(endDay, 'weekday') })
          : t('work.endsNextDay')
      }
      isOn={isOn}
      onChange={(nextDay) => edit((draft, { zone }) => setEndsNextDay(draft, entry, nextDay, zone))}
    />
  );
}

/** Says that an early start was put after midnight, and lets that be taken back. */
export function SameNightSwitch({ entry }: { entry: TimeEntry }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecord();
  const { edit } = useEditor();
  if (!entry.start) return null;
  const isOn = dayOf(entry.start) > record.date;
  if (!isOn && !mayBeSameNight(record, entry, clockOf(entry.start))) return null;

  return (
    <ToggleRow
      className="-mx-3"
      title={t('work.sameNight')}
      hint={format.day(dayOf(entry.start), 'weekday')}
      isOn={isOn}
      onChange={(isSame) => edit((draft, { zone }) => withSameNight(draft, entry, isSame, zone))}
    />
  );
}

/** What is unusual about an entry but blocks nothing. */
export function EntryWarnings({
  record,
  entry: live,
}: {
  record: JobRecord;
  entry: TimeEntry;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const { id: recordId, date, times } = record;
  const nearby = useNearbyEntriesQuery({ recordId, date }).data ?? [];
  const entry = useSettled(live);
  const shift = clockChange(entry);

  const overlapText = (
    { start, end }: Pick<NearbyEntry, 'start' | 'end'>,
    other: string,
  ): string =>
    start && end
      ? t('work.overlap', {
          other,
          span: `${format.day(dayOf(start), 'short')} ${format.time(start)}–${format.time(end)}`,
        })
      : '';
  const warnings = [
    ...times.flatMap((other, index) =>
      other.id !== entry.id && clashes(entry, other)
        ? overlapText(other, t('work.entry', { number: index + 1 }))
        : [],
    ),
    ...nearby.flatMap((other) =>
      clashes(entry, other)
        ? overlapText(other, nameOf(other.clientId) ?? t('work.otherDraft'))
        : [],
    ),
    ...((spanMinutes(entry) ?? 0) > minutesInDay ? [t('work.overADay')] : []),
  ];

  return (
    <>
      {shift !== 0 && (
        <Callout
          text={t(shift > 0 ? 'work.clocksForward' : 'work.clocksBack', {
            minutes: Math.abs(shift),
          })}
        />
      )}
      {[...new Set(warnings)].slice(0, 3).map((text) => (
        <Callout key={text} tone="warning" text={text} />
      ))}
    </>
  );
}
