import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { photosOf } from '@/domain/record/rows';
import { SECTIONS, type Section } from '@/domain/record/sections';
import { signState } from '@/domain/record/signing';
import { recordTotals } from '@/domain/record/totals';
import type { JobRecord } from '@/domain/record/types';

interface DaySummaryProps {
  record: JobRecord;
  onSelect: (section: Section) => void;
}

/** The day at a glance. Each figure leads to its tab. */
export function DaySummary({ record, onSelect }: DaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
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

  return (
    <View testID="day-summary" className="flex-row flex-wrap">
      {SECTIONS[record.type].map(
        (section) =>
          section !== 'header' && (
            <Tappable
              key={section}
              className="min-h-field min-w-[33%] max-w-full grow justify-center px-3 py-1"
              onPress={() => onSelect(section)}
            >
              <Txt variant="caption">{tiles[section][0]}</Txt>
              <Txt variant="figure">{tiles[section][1]}</Txt>
            </Tappable>
          ),
      )}
    </View>
  );
}
