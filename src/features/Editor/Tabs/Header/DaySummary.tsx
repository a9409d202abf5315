import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { headlineOf } from '@/domain/record/lifecycle';
import { photosOf } from '@/domain/record/rows';
import { type Section, SECTIONS } from '@/domain/record/sections';
import { signState } from '@/domain/record/signing';
import { shiftsOf } from '@/domain/record/time';
import { recordTotals } from '@/domain/record/totals';
import type { JobRecord } from '@/domain/record/types';
import { isSuggested } from '@/domain/suggestions/marking';
import { joined } from '@/domain/text';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';

import { SuggestedBadge } from '../../components/SuggestedBadge';

interface DaySummaryProps {
  record: JobRecord;
  onSelect: (section: Section) => void;
}

/** The day at a glance. Each figure leads to its tab. */
export function DaySummary({ record, onSelect }: DaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRowText();
  const totals = recordTotals(record);
  const state = signState(record);
  const tiles: Record<Exclude<Section, 'header'>, [label: string, figure: string]> = {
    trip: [t('field.distance'), format.distanceSum(totals.distance)],
    work: [t('common.hours'), format.hours(totals.minutes)],
    materials: [t('editor.section.materials'), format.money(totals.materials, record.currency)],
    expenses: [t('editor.section.expenses'), format.money(totals.expenses, record.currency)],
    photos: [t('editor.section.photos'), format.whole(photosOf(record).length)],
    signature: [
      t('editor.section.signature'),
      state === 'unsigned' ? t('editor.notSigned') : t(`common.badge.${state}`),
    ],
  };

  const { times, segments } = record;
  const anySuggested = (rows: readonly { id: string }[], ...fields: string[]): boolean =>
    rows.some(({ id }) => fields.some((field) => isSuggested(record, id, field)));
  // Finalize takes suggested values as they are, and may be tapped right here.
  const spelledOut: Partial<Record<Section, [words: string, isSuggested: boolean]>> = {
    trip: [
      joined(
        headlineOf({ ...record, workText: '' }),
        ...new Set(segments.map(({ purpose }) => purpose)),
      ),
      anySuggested(segments, 'to', 'distance'),
    ],
    work: [text.shifts(shiftsOf(record)), anySuggested(times, 'start', 'end')],
  };

  return (
    <View testID="day-summary" className="flex-row flex-wrap">
      {SECTIONS[record.type].map((section) => {
        if (section === 'header') return null;
        const [words, isFilledIn] = spelledOut[section] ?? [];
        return (
          <Tappable
            key={section}
            className={`min-h-field max-w-full grow justify-center px-3 ${words ? 'w-full border-b border-divider py-2' : 'min-w-[50%] py-1'}`}
            onPress={() => onSelect(section)}
          >
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Txt variant="caption">{tiles[section][0]}</Txt>
              {!!words && isFilledIn && <SuggestedBadge />}
            </View>
            <Txt variant="figure">{tiles[section][1]}</Txt>
            {!!words && (
              <Txt variant="detail" color="heading" numberOfLines={3}>
                {words}
              </Txt>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}
