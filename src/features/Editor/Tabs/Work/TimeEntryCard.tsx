import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Pill } from '@/components/atoms/Pill';
import { Txt } from '@/components/atoms/Txt';
import { FieldPair } from '@/components/molecules/FieldPair';
import { useFormat } from '@/context/format';
import { breakKind } from '@/domain/input/kinds';
import { patchRow } from '@/domain/record/rows';
import { netMinutes } from '@/domain/record/time';
import type { TimeEntry } from '@/domain/record/types';
import { useTextScale } from '@/platform/screen/textScale';

import { RowValue } from '../../components/RowFields';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { useRemoveRow } from '../../hooks/useRowActions';
import { AfternoonOffer } from './AfternoonOffer';
import { ClockField } from './ClockField';
import { EntryWarnings, NextDayQuestion } from './EntryNotes';

const USUAL_BREAKS = [30, 45, 60];
const NARROWEST_BREAK_FIELD = 126;

export function TimeEntryCard({
  entry,
  number,
}: {
  entry: TimeEntry;
  number: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { edit } = useEditor();
  const remove = useRemoveRow();
  const record = useRecord();
  const minutes = netMinutes(record, entry);
  const flexBasis = NARROWEST_BREAK_FIELD * useTextScale();

  return (
    <Card testID="time-entry" className="gap-2 px-3 pb-3">
      <View className="-mb-1 -mr-2 flex-row items-center gap-2">
        <Txt variant="section" className="flex-1 pl-1">
          {t('work.entry', { number })}
        </Txt>
        {minutes !== null && <Txt variant="figure">{format.hours(minutes)}</Txt>}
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
      <AfternoonOffer entry={entry} />
      <NextDayQuestion entry={entry} />
      <View className="flex-row flex-wrap items-start gap-x-2">
        <View className="min-w-0 shrink grow" style={{ flexBasis }}>
          <RowValue
            place={{ section: 'work', rowId: entry.id }}
            field="breakMin"
            kind={breakKind}
            value={entry.breakMin}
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
                edit((draft) =>
                  patchRow(draft, 'times', entry.id, {
                    breakMin: entry.breakMin === length ? null : length,
                  }),
                )
              }
            />
          ))}
        </View>
      </View>
      <EntryWarnings record={record} entry={entry} />
    </Card>
  );
}
