import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { DoubleTapGuard } from '@/components/molecules/DoubleTapGuard';
import { FormScroll } from '@/components/molecules/FormScroll';
import { useToday } from '@/context/useToday';
import { addRow } from '@/domain/record/rows';
import { addShifts, blankTimeEntry } from '@/domain/record/time';
import { startTimer, timedEntry } from '@/domain/record/timer';
import { newId } from '@/platform/ids';
import { useTimedRecordQuery } from '@/store/api/records';

import { OfferCard } from '../../components/OfferCard';
import { TimerCard } from '../../components/TimerCard';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { useClientHabits } from '../../hooks/useMemory';
import { useAddRow } from '../../hooks/useRowActions';
import { useRowText } from '../../hooks/useRowText';
import { TimeEntryCard } from './TimeEntryCard';
import { TimerStartButton } from './TimerStartButton';
import { WorkTextField } from './WorkTextField';

export function WorkPane(): ReactElement {
  const { t } = useTranslation();
  const text = useRowText();
  const today = useToday();
  const record = useRecord();
  const { edit, goTo } = useEditor();
  const add = useAddRow('work');
  const shifts = useClientHabits()?.shifts ?? [];
  const { data: timed } = useTimedRecordQuery();
  const running = timedEntry(record);
  const isTimerFree = !running && (timed === null || timed?.id === record.id);

  return (
    <FormScroll>
      {record.times.length === 0 && shifts.length > 0 && (
        <OfferCard
          title={t('work.sameAsLast')}
          detail={text.shifts(shifts)}
          onPress={() => edit((draft, { zone }) => addShifts(draft, shifts, zone, newId))}
        />
      )}
      {record.times.map((entry, index) =>
        entry === running ? (
          <DoubleTapGuard key={`timer ${entry.id}`}>
            <TimerCard
              record={record}
              entry={running}
              edit={edit}
              onFixEnd={() => goTo({ section: 'work', rowId: entry.id, field: 'end' })}
            />
          </DoubleTapGuard>
        ) : (
          <TimeEntryCard key={entry.id} entry={entry} number={index + 1} />
        ),
      )}
      <View className="flex-row flex-wrap gap-2">
        <PillButton
          kind="soft"
          className="grow"
          icon="plus"
          label={t('work.add')}
          onPress={() => add((draft, id) => addRow(draft, 'times', blankTimeEntry(id)), 'start')}
        />
        {running && <TimerStartButton entry={running} />}
        {isTimerFree && record.status === 'draft' && record.date === today && (
          <PillButton
            kind="soft"
            className="grow"
            icon="timer-outline"
            label={t('work.startTimer')}
            onPress={() => edit((draft, clock) => startTimer(draft, newId(), clock.now()))}
          />
        )}
      </View>
      <WorkTextField />
    </FormScroll>
  );
}
