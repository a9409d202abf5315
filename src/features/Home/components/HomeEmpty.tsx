import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { useFormat } from '@/context/format';
import { useTranslation } from '@/i18n';

import type { CalendarState } from '../hooks/useHomeQuery';

interface HomeEmptyProps {
  /** Whether a filter or a search may be hiding records. */
  isNarrowed: boolean;
  hasRecords: boolean;
  calendar: CalendarState | null;
  /** Whether the chosen day has any, whatever the filter. */
  dayHasRecords: boolean;
  onNewRecord: () => void;
  onShowAll: () => void;
}

export function HomeEmpty({
  isNarrowed,
  hasRecords,
  calendar,
  dayHasRecords,
  onNewRecord,
  onShowAll,
}: HomeEmptyProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const create = <PillButton kind="soft" label={t('home.firstRecord')} onPress={onNewRecord} />;

  if (isNarrowed && (calendar?.day ? dayHasRecords : hasRecords)) {
    const title = t(calendar?.day ? 'home.dayHidden' : 'common.nothingMatches');
    return (
      <EmptyState icon="magnify" title={title} help={t('home.noMatchHelp')}>
        <PillButton kind="soft" label={t('home.resetFilters')} onPress={onShowAll} />
      </EmptyState>
    );
  }
  if (calendar?.day) {
    const title = t('home.emptyDay', { day: format.day(calendar.day, 'weekday') });
    return (
      <EmptyState icon="calendar-plus" title={title} help={t('home.emptyDayHelp')}>
        {create}
      </EmptyState>
    );
  }
  if (calendar) {
    const title = t('home.emptyMonth', { month: format.day(`${calendar.month}-01`, 'monthName') });
    return (
      <EmptyState icon="calendar-blank-outline" title={title} help={t('home.emptyMonthHelp')} />
    );
  }
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title={t('home.emptyTitle')}
      help={t('home.emptyHelp')}
    >
      <PillButton
        kind="outline"
        label={t('clients.add')}
        onPress={() => navigation.navigate('Clients', { add: true })}
      />
      {create}
    </EmptyState>
  );
}
