import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { FormScroll } from '@/components/molecules/FormScroll';
import { NearRows } from '@/components/molecules/NearRows';
import { blankTimeEntry } from '@/domain/record/blankRows';
import { hoursByKind } from '@/domain/record/hoursKinds';
import { addRow } from '@/domain/record/rows';
import { timedEntry } from '@/domain/record/timer';
import { KindSums } from '@/features/Records/components/HoursFigure';
import { TimerCard } from '@/features/Records/components/TimerCard';
import { useTranslation } from '@/i18n';

import { QuickWayCard } from '../../components/QuickWayCard';
import { useEditor, useRecord, useTarget } from '../../hooks/editorContext';
import { useAddRow } from '../../hooks/useRowActions';
import { ChangeStartButton } from './ChangeStartButton';
import { StartTimerButton } from './StartTimerButton';
import { TimeEntryCard } from './TimeEntryCard';
import { WorkTextField } from './WorkTextField';

export function TimeEntries(): ReactElement {
  const { t } = useTranslation();

  const record = useRecord();
  const { edit, goTo } = useEditor();
  const { rowId } = useTarget();
  const add = useAddRow('work');

  const running = timedEntry(record);

  return (
    <>
      <QuickWayCard name="last" />
      <NearRows
        rows={record.times}
        lineHeight={180}
        wantedId={rowId}
        renderRow={(entry, index) =>
          entry === running ? (
            <TimerCard
              key={entry.id}
              record={record}
              entry={running}
              edit={edit}
              onFixEnd={() => goTo({ section: 'work', rowId: entry.id, field: 'end' })}
            />
          ) : (
            <TimeEntryCard key={entry.id} entry={entry} number={index + 1} />
          )
        }
      />
      <KindSums sums={hoursByKind([record])} />
      <View className="flex-row flex-wrap gap-2">
        <PillButton
          kind="soft"
          className="grow"
          icon="plus"
          label={t('work.add')}
          onPress={() => add((draft, id) => addRow(draft, 'times', blankTimeEntry(id)), 'start')}
        />
        {running ? <ChangeStartButton entry={running} /> : <StartTimerButton />}
      </View>
    </>
  );
}

export function WorkPane(): ReactElement {
  return (
    <FormScroll>
      <TimeEntries />
      <WorkTextField />
    </FormScroll>
  );
}
