import { memo, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Txt } from '@/components/atoms/Txt';
import { Callout } from '@/components/molecules/Callout';
import { LongList } from '@/components/molecules/LongList';
import type { LongListHandle } from '@/components/molecules/longListProps';
import { useFormat } from '@/context/format';
import { useToday } from '@/context/useToday';
import { type Day, shiftDay } from '@/domain/days';
import { sameData } from '@/domain/equality';
import { groupBy } from '@/domain/grouping';
import { isFiltering } from '@/domain/homeView';
import { type RecordSummary, tally, type Tally } from '@/domain/listing';
import { dayAsTour, type TourStop } from '@/domain/tour/dayAsTour';
import { useTranslation } from '@/i18n';
import type { ListQuery } from '@/services/records/lists';
import { palette } from '@/theme/tokens';

import { useRecordPages } from '../hooks/useRecordPages';
import { RecordCard } from './RecordCard';
import { figuresText } from './recordLook';

interface DayTotal extends Tally {
  day: Day;
}

type Item = DayTotal | TourStop;

const CLEAR_OF_BUTTONS = 88;

function groupedByDay(records: readonly RecordSummary[], { filter, search }: ListQuery): Item[] {
  const isWhole = !search && !isFiltering({ ...filter, from: undefined, to: undefined });
  return groupBy(records, ({ date }) => date).flatMap(([day, ofDay]) => [
    { day, ...tally(ofDay) },
    ...dayAsTour(ofDay, isWhole),
  ]);
}

const DayHeading = memo(function DayHeading({ total }: { total: DayTotal }): ReactElement {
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
      className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-5 py-1"
    >
      <Txt role="heading" variant="section">
        {name ?? format.day(total.day, isThisYear ? 'weekday' : 'medium')}
      </Txt>
      <Txt variant="smallFigure" color="muted">
        {figuresText(total, format)}
      </Txt>
    </View>
  );
}, sameData);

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
  const { pages, isComplete, isError, isLoadingMore, loadMore, retry } = useRecordPages(query);
  const items = groupedByDay(pages?.flatMap((page) => page.records) ?? [], query);

  return (
    <LongList
      listRef={listRef}
      data={items}
      keyExtractor={(item) => ('day' in item ? item.day : item.id)}
      getItemType={(item) => ('day' in item ? 'day' : 'record')}
      renderItem={({ item }) =>
        'day' in item ? <DayHeading total={item} /> : <RecordCard record={item} within={within} />
      }
      onEndReached={loadMore}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={{ paddingBottom: within ? bottom + CLEAR_OF_BUTTONS : 0 }}>
          {isError && (
            <Callout
              tone="danger"
              className="m-4"
              text={t('common.loadFailed')}
              action={{ label: t('common.retry'), run: retry }}
            />
          )}
          {items.length === 0 && isComplete && empty}
          {isLoadingMore && (
            <ActivityIndicator aria-hidden color={palette.action} className="p-4" />
          )}
        </View>
      }
    />
  );
}
