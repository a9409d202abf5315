import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Txt } from '@/components/atoms/Txt';
import { Callout } from '@/components/molecules/Callout';
import { LongList } from '@/components/molecules/LongList';
import type { LongListHandle } from '@/components/molecules/longListProps';
import { useFormat } from '@/context/format';
import { useToday } from '@/context/useToday';
import { shiftDay, type Day } from '@/domain/days';
import { tally, type RecordSummary, type Tally } from '@/domain/listing';
import { timedEntry } from '@/domain/record/timer';
import type { ListQuery } from '@/services/records/lists';
import { useRecordsInfiniteQuery, useTimedRecordQuery } from '@/store/api/records';
import { palette } from '@/theme/tokens';

import { RecordCard } from './RecordCard';
import { figuresText } from './recordLook';

interface DayTotal extends Tally {
  day: Day;
}

type Item = DayTotal | RecordSummary;

const CLEAR_OF_BUTTONS = 88;

function groupedByDay(records: readonly RecordSummary[]): Item[] {
  const days = new Map<Day, RecordSummary[]>();
  for (const record of records) days.set(record.date, [...(days.get(record.date) ?? []), record]);
  return [...days].flatMap(([day, ofDay]) => [{ day, ...tally(ofDay) }, ...ofDay]);
}

function DayHeading({ total }: { total: DayTotal }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const name =
    total.day === today
      ? t('common.today')
      : total.day === shiftDay(today, -1)
        ? t('common.yesterday')
        : null;
  const isThisYear = total.day.slice(0, 4) === today.slice(0, 4);
  return (
    <View
      testID="day-heading"
      className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-5 pb-1.5 pt-2"
    >
      <Txt role="heading" variant="section">
        {name ?? format.day(total.day, isThisYear ? 'weekday' : 'medium')}
      </Txt>
      <Txt variant="smallFigure" color="muted">
        {figuresText(total, format)}
      </Txt>
    </View>
  );
}

interface RecordListProps {
  query: ListQuery;
  header: ReactElement;
  empty: ReactElement | null;
  within?: 'client' | 'project';
  listRef?: Ref<LongListHandle>;
}

/** Records by day, newest first. It loads a page at a time and draws only what is in view. */
export function RecordList({
  query,
  header,
  empty,
  within,
  listRef,
}: RecordListProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useRecordsInfiniteQuery(query);
  const items = groupedByDay(data?.pages.flatMap((page) => page.records) ?? []);
  const { data: timed } = useTimedRecordQuery();
  const timer = timed && timedEntry(timed)?.timer.pausedAt ? 'paused' : 'running';
  const isComplete = !!data && !hasNextPage;

  return (
    <LongList
      listRef={listRef}
      data={items}
      keyExtractor={(item) => ('day' in item ? item.day : item.id)}
      getItemType={(item) => ('day' in item ? 'day' : 'record')}
      renderItem={({ item }) =>
        'day' in item ? (
          <DayHeading total={item} />
        ) : (
          <RecordCard
            record={item}
            within={within}
            timer={item.id === timed?.id ? timer : undefined}
          />
        )
      }
      onEndReached={() => hasNextPage && void fetchNextPage()}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={{ paddingBottom: bottom + CLEAR_OF_BUTTONS }}>
          {isError && (
            <Callout
              tone="danger"
              className="m-4"
              text={t('common.loadFailed')}
              action={{ label: t('common.retry'), run: refetch }}
            />
          )}
          {items.length === 0 && isComplete && empty}
          {isFetching && !isComplete && (
            <ActivityIndicator aria-hidden color={palette.action} className="p-4" />
          )}
        </View>
      }
    />
  );
}
