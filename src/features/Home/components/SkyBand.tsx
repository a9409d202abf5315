import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/atoms/Pill';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { useHomeView } from '@/context/useHomeView';
import { useToday } from '@/context/useToday';
import { joined } from '@/domain/text';
import { TallyFigures } from '@/features/Records/components/TallyFigures';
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
    <View className="bg-sky px-5 pb-10 pt-1">
      <View className="min-h-target flex-row flex-wrap content-center items-center justify-between gap-x-2">
        <Txt role="heading" variant="strong" color="on-sky">
          {format.day(today, 'weekday')}
        </Txt>
        {scope ? (
          <Txt variant="control" color="on-sky">
            {joined(scope.label, tally && t('common.records', { count: tally.count }))}
          </Txt>
        ) : (
          <Pill
            icon="swap-horizontal"
            label={t(`common.period.${figures}`)}
            onPress={() => setFigures(figures === 'thisWeek' ? 'thisMonth' : 'thisWeek')}
          />
        )}
      </View>
      <TallyFigures tally={tally} onSky />
    </View>
  );
}
