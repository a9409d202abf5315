import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/atoms/Glyph';
import { Pill } from '@/components/atoms/Pill';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { useHomeView } from '@/context/useHomeView';
import { useToday } from '@/context/useToday';
import { joined } from '@/domain/text';
import { TallyFigures } from '@/features/Records/components/TallyFigures';
import { useTranslation } from '@/i18n';
import { useRecordsInfiniteQuery, useTallyQuery } from '@/store/api/records';

import type { HomeQuery } from '../hooks/useHomeQuery';

/** With a `scope`, the figures cover that. Otherwise they cover this week or this month. */
export function SkyBand({ list, scope }: HomeQuery): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { figures, setFigures, resolve } = useHomeView();
  const { search } = list;
  const filter = scope?.filter ?? resolve({ period: figures });
  // Adding up a search reads every record, so it waits until the list has its first results.
  const { currentData: found } = useRecordsInfiniteQuery(search ? list : skipToken);
  const totals = useTallyQuery(search && !found ? skipToken : { filter, search });
  const tally = search ? totals.currentData : totals.data;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 bg-sky px-5 pb-9 pt-1.5">
      <View className="max-w-full">
        <Txt role="heading" variant="control" color="on-sky">
          {scope
            ? joined(scope.label, tally && t('common.records', { count: tally.count }))
            : format.day(today, 'weekday')}
        </Txt>
        <TallyFigures tally={tally} onSky />
      </View>
      {!scope && (
        <Pill
          label={t(`common.period.${figures}`)}
          trailing={<Glyph name="swap-horizontal" size={16} />}
          onPress={() => setFigures(figures === 'thisWeek' ? 'thisMonth' : 'thisWeek')}
        />
      )}
    </View>
  );
}
