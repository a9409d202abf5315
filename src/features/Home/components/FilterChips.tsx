import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/atoms/Glyph';
import { Pill } from '@/components/atoms/Pill';
import { useFormat } from '@/context/format';
import { useHomeView } from '@/context/useHomeView';
import { useNames } from '@/context/useNames';
import type { ChosenFilter } from '@/domain/homeView';
import { useTranslation } from '@/i18n';
import type { ListQuery } from '@/services/records/lists';
import { useDraftCountQuery } from '@/store/api/records';

/** The way to the drafts among the `listed` records. */
export function DraftsPill({ listed }: { listed: ListQuery }): ReactElement | null {
  const { t } = useTranslation();
  const { filter, setFilter } = useHomeView();
  const count = useDraftCountQuery(listed).data ?? 0;
  if (count === 0 || filter.status) return null;
  return (
    <Pill
      icon="pencil-outline"
      label={String(count)}
      aria-label={t('home.drafts', { count })}
      onPress={() => setFilter({ ...filter, status: 'draft' })}
    />
  );
}

/** The filters in force, each removable. */
export function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const { filter, setFilter } = useHomeView();

  const { status, clientId, projectId, type, period, from, to } = filter;
  const allDrafts = useDraftCountQuery(status ? { filter: {}, search: '' } : skipToken).currentData;

  // With the last draft finished, the filter would leave a Home that looks like lost data.
  const showFinalToo = useEffectEvent(() => setFilter({ ...filter, status: undefined }));
  useEffect(() => {
    if (allDrafts === 0) showFinalToo();
  }, [allDrafts]);

  const chips: [keyof ChosenFilter, string | undefined][] = [
    ['status', status && t('home.draftsOnly')],
    ['unbilled', filter.unbilled ? t('home.unbilled') : undefined],
    ['unsigned', filter.unsigned ? t('home.unsigned') : undefined],
    ['clientId', nameOf(clientId)],
    ['projectId', nameOf(projectId)],
    ['type', type && t(`common.type.${type}`)],
    ['period', period && t(`common.period.${period}`)],
    ['from', from && t('home.since', { day: format.day(from, 'numeric') })],
    ['to', to && t('home.until', { day: format.day(to, 'numeric') })],
  ];

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {chips.map(
        ([key, name]) =>
          !!name && (
            <Pill
              key={key}
              selected
              label={name}
              aria-label={t('home.removeFilter', { name })}
              trailing={<Glyph name="close" size={16} />}
              onPress={() => setFilter({ ...filter, [key]: undefined })}
            />
          ),
      )}
    </View>
  );
}
