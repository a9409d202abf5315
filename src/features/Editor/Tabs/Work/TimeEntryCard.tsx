import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Pill } from '@/components/atoms/Pill';
import { Txt } from '@/components/atoms/Txt';
import { FieldPair } from '@/components/molecules/FieldPair';
import { useFormat } from '@/context/format';
import { entryTimesText } from '@/domain/display/timeText';
import { breakKind, hoursKind } from '@/domain/input/length';
import { unreadKey } from '@/domain/record/rows';
import { netMinutes, setBreak, setLength } from '@/domain/record/time';
import type { TimeEntry } from '@/domain/record/types';
import { HoursFigure } from '@/features/Records/components/HoursFigure';
import { useTranslation } from '@/i18n';
import { useTextScale } from '@/platform/screen/textScale';

import { RowValue } from '../../components/RowFields';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { useRemoveRow } from '../../hooks/useRowActions';
import { ClockField } from './ClockField';
import { EntryWarnings, NextDayQuestion, SameNightSwitch } from './EntryNotes';
import { KindPill } from './KindPill';

const USUAL_BREAKS = [30, 45, 60];
const NARROWEST_BREAK_FIELD = 126;

function BreakField({ entry }: { entry: TimeEntry }): ReactElement {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const flexBasis = NARROWEST_BREAK_FIELD * useTextScale();
  return (
    <View className="flex-row flex-wrap items-start gap-x-2">
      <View className="min-w-0 shrink grow" style={{ flexBasis }}>
        <RowValue
          place={{ section: 'work', rowId: entry.id }}
          field="breakMin"
          next="workText"
          kind={breakKind}
          value={entry.breakMin}
          write={(draft, minutes) => setBreak(draft, entry.id, minutes)}
        />
      </View>
      <View className="max-w-full flex-row flex-wrap gap-x-1 pt-2.5">
        {USUAL_BREAKS.map((length) => (
          <Pill
            key={length}
            label={String(length)}
            aria-label={t('work.minutes', { minutes: length })}
            selected={entry.breakMin === length}
            onPress={() =>
              edit((draft) => setBreak(draft, entry.id, entry.breakMin === length ? null : length))
            }
          />
        ))}
      </View>
    </View>
  );
}

function HoursAloneField({ entry }: { entry: TimeEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-start gap-3 pl-2">
      <Txt variant="detail" className="pt-6">
        {t('work.orOnly')}
      </Txt>
      <RowValue
        className="flex-1"
        place={{ section: 'work', rowId: entry.id }}
        field="length"
        next="workText"
        kind={hoursKind}
        unit="h"
        value={entry.length}
        write={(draft, minutes) => setLength(draft, entry.id, minutes)}
      />
    </View>
  );
}

export function TimeEntryCard({
  entry,
  number,
}: {
  entry: TimeEntry;
  number: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useRemoveRow();
  const record = useRecord();
  const minutes = netMinutes(record, entry);
  const { start, end, breakMin } = entry;
  const isByClock =
    !!(start ?? end ?? breakMin) || unreadKey(entry.id, 'breakMin') in record.unread;

  return (
    <Card
      testID="time-entry"
      role="group"
      aria-label={t('work.entry', { number })}
      className="gap-2 px-3 pb-3 pt-1"
    >
      <View className="-mb-2 -mr-2 flex-row items-center gap-x-1">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <KindPill entry={entry} />
          {/* The fields keep what is being typed, so its reading shows here at once. */}
          <View className="max-w-full items-end">
            {minutes !== null && <HoursFigure minutes={minutes} />}
            {start && (
              <Txt variant="caption">{entryTimesText(entry, format) || format.time(start)}</Txt>
            )}
          </View>
        </View>
        <GlyphButton
          icon="trash-can-outline"
          color="muted"
          label={t('common.remove')}
          onPress={() => remove('times', entry.id)}
        />
      </View>
      <FieldPair>
        <ClockField entry={entry} which="start" />
        <ClockField entry={entry} which="end" />
      </FieldPair>
      <SameNightSwitch entry={entry} />
      <NextDayQuestion entry={entry} />
      {isByClock ? <BreakField entry={entry} /> : <HoursAloneField entry={entry} />}
      <EntryWarnings record={record} entry={entry} />
    </Card>
  );
}
