import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/atoms/Card';
import { GlyphButton } from '@/components/atoms/GlyphButton';
import type { LongListHandle } from '@/components/molecules/longListProps';
import { MonthCalendar } from '@/components/molecules/MonthCalendar';
import { Page } from '@/components/molecules/Page';
import { SearchBox } from '@/components/molecules/SearchBox';
import { useHomeView } from '@/context/useHomeView';
import { useToday } from '@/context/useToday';
import { type Day, monthOf, monthRange } from '@/domain/days';
import { isFiltering } from '@/domain/homeView';
import { activeLinks } from '@/domain/record/links';
import { NewRecordButton } from '@/features/Records/components/NewRecordButton';
import { RecordList } from '@/features/Records/components/RecordList';
import { TourDock } from '@/features/Tour/components/TourDock';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { useDayMarksQuery, useHasRecordsQuery } from '@/store/api/records';
import { releasePreloads } from '@/store/homePreload';
import { useAppDispatch } from '@/store/hooks';

import { BackupReminder } from '../components/BackupReminder';
import { CalendarLegend } from '../components/CalendarLegend';
import { DraftsPill, FilterChips } from '../components/FilterChips';
import { FilterSheet } from '../components/FilterSheet';
import { HomeEmpty } from '../components/HomeEmpty';
import { QuickActions } from '../components/QuickActions';
import { SkyBand } from '../components/SkyBand';
import { UnsavedWarning } from '../components/UnsavedWarning';
import { type CalendarState, useHomeQuery } from '../hooks/useHomeQuery';

const TOOL_BUTTON = 'border border-divider bg-white';
/** Scrolls the band and the search out of the way, so that a day's records show under the calendar. */
const CALENDAR_OFFSET = 118;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const today = useToday();
  const list = useRef<LongListHandle>(null);
  const { filter, setFilter } = useHomeView();
  const [search, setSearch] = useState('');
  const [calendar, setCalendar] = useState<CalendarState | null>(null);
  const [overlay, setOverlay] = useState<'filter' | 'new' | null>(null);
  const { list: query, scope } = useHomeQuery(search, calendar);
  const { data: hasRecords } = useHasRecordsQuery();
  const { currentData: marks } = useDayMarksQuery(calendar && scope ? scope.filter : skipToken);
  const { currentData: allMarks } = useDayMarksQuery(
    calendar ? monthRange(calendar.month) : skipToken,
  );
  const linkedTo = activeLinks(filter, useDirectory());
  const latestDay = query.filter.to && query.filter.to < today ? query.filter.to : today;
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(releasePreloads()), [dispatch]);

  const selectDay = (day: Day): void => {
    const isAgain = day === calendar?.day;
    setCalendar({ month: monthOf(day), day: isAgain ? null : day });
    if (isAgain) return;
    if (allMarks?.[day]) list.current?.scrollToOffset({ offset: CALENDAR_OFFSET });
    else setOverlay('new');
  };
  const showAll = (): void => {
    setSearch('');
    setFilter({});
  };

  const header = (
    <View>
      <SkyBand list={query} scope={scope} />
      <View className="-mt-8 gap-1.5 rounded-t-sheet bg-page px-4 pt-2">
        <UnsavedWarning />
        {!calendar && <BackupReminder />}
        {!calendar && <QuickActions />}
        {(hasRecords || calendar) && (
          <View>
            <View className="flex-row gap-2">
              <SearchBox className="flex-1" value={search} onChangeText={setSearch} />
              {/* The calendar marks its drafts itself. */}
              {!calendar && <DraftsPill listed={query} />}
              <GlyphButton
                className={TOOL_BUTTON}
                icon="filter-variant"
                label={t('home.filter')}
                onPress={() => setOverlay('filter')}
              />
              <GlyphButton
                className={TOOL_BUTTON}
                icon={calendar ? 'format-list-bulleted' : 'calendar-month-outline'}
                label={t(calendar ? 'home.list' : 'home.calendar')}
                onPress={() =>
                  setCalendar(calendar ? null : { month: monthOf(latestDay), day: null })
                }
              />
            </View>
            <FilterChips />
          </View>
        )}
        {calendar && (
          <Card className="pb-1">
            <MonthCalendar
              month={calendar.month}
              selected={calendar.day}
              marks={marks}
              onMonthChange={(month) => setCalendar({ month, day: null })}
              onSelect={selectDay}
            />
            <CalendarLegend />
          </Card>
        )}
      </View>
    </View>
  );

  return (
    <Page>
      <View className="bg-sky" style={{ height: top }} />
      <RecordList
        listRef={list}
        query={query}
        header={header}
        empty={
          hasRecords === undefined ? null : (
            <HomeEmpty
              hasRecords={hasRecords}
              isNarrowed={isFiltering(filter) || !!query.search}
              calendar={calendar}
              dayHasRecords={!!calendar?.day && !!allMarks?.[calendar.day]}
              onNewRecord={() => setOverlay('new')}
              onShowAll={showAll}
            />
          )
        }
      />
      <TourDock seed={linkedTo}>
        <NewRecordButton
          isDocked
          seed={{ ...linkedTo, date: calendar?.day ?? undefined }}
          isOpen={overlay === 'new'}
          onOpenChange={(isOpen) => setOverlay(isOpen ? 'new' : null)}
        />
      </TourDock>
      {overlay === 'filter' && <FilterSheet onClose={() => setOverlay(null)} />}
    </Page>
  );
}
