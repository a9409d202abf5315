import { useSettled } from '@/components/molecules/useSettled';
import { useFormat } from '@/context/format';
import { useHomeView } from '@/context/useHomeView';
import { monthRange, type Day, type DayRange, type Month } from '@/domain/days';
import { isFiltering } from '@/domain/homeView';
import type { RecordFilter } from '@/domain/listing';
import { useTranslation } from '@/i18n';
import type { ListQuery } from '@/services/records/lists';

export interface CalendarState {
  month: Month;
  day: Day | null;
}

export interface HomeQuery {
  list: ListQuery;
  /** What the band's figures and the calendar's marks cover, unless it is the usual period. */
  scope: { label: string; filter: RecordFilter } | null;
}

const SEARCH_PAUSE_MS = 180;

function within(filter: RecordFilter, { from, to }: DayRange): RecordFilter {
  return {
    ...filter,
    from: filter.from && filter.from > from ? filter.from : from,
    to: filter.to && filter.to < to ? filter.to : to,
  };
}

/** Combines the remembered filter, the search and the calendar. */
export function useHomeQuery(typed: string, calendar: CalendarState | null): HomeQuery {
  const { t } = useTranslation();
  const format = useFormat();
  const view = useHomeView();
  const search = useSettled(typed.trim(), SEARCH_PAUSE_MS);
  const filter = view.resolve(view.filter);

  if (!calendar) {
    const label = t(search ? 'home.found' : 'home.filtered');
    return {
      list: { filter, search },
      scope: search || isFiltering(filter) ? { label, filter } : null,
    };
  }
  const month = monthRange(calendar.month);
  const shown = calendar.day ? { from: calendar.day, to: calendar.day } : month;
  return {
    list: { filter: within(filter, shown), search },
    scope: { label: format.day(month.from, 'monthName'), filter: within(filter, month) },
  };
}
