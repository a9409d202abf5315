import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { EmptyState } from '@/components/molecules/EmptyState';
import { OfferCard } from '@/components/molecules/OfferCard';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { routeLabel } from '@/domain/record/routes';
import type { RoadMemory } from '@/domain/suggestions/memory';
import { placesBack, routeOffers } from '@/domain/suggestions/offers';
import { joined } from '@/domain/text';
import { useTranslation } from '@/i18n';

import { useRecord } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';
import { useTripActions } from './useTripActions';

const MOST_ROUTES = 12;
/** What a small phone shows. The others follow a frame later. */
const FIRST_ROUTES = 6;

/** The ways to add a segment: by hand, as the way back, or from a usual route. */
export function NextSegment({ road }: { road: RoadMemory }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const record = useRecord();
  const actions = useTripActions();
  const { start, home } = placesBack(record, road);
  const routes = routeOffers(record, road, useHabits().routes).slice(0, MOST_ROUTES);
  const shown = useDeferredValue(routes.length > 0 ? MOST_ROUTES : FIRST_ROUTES, FIRST_ROUTES);
  const isBare = record.segments.length + routes.length === 0;

  return (
    <View className="gap-2 px-4 pb-4">
      {isBare && (
        <EmptyState
          icon="map-marker-path"
          title={t('trip.emptyTitle')}
          help={t('trip.emptyHelp')}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <PillButton
          kind="soft"
          className="grow"
          icon="plus"
          label={t('trip.add')}
          onPress={actions.addOnward}
        />
        {!!start && (
          <PillButton
            kind="soft"
            className="grow"
            icon="arrow-u-left-top"
            label={t('trip.returnTrip')}
            onPress={() => actions.addReturn()}
          />
        )}
        {!!home && (
          <PillButton
            kind="soft"
            className="grow"
            icon="home-outline"
            label={t('trip.driveTo', { place: home })}
            onPress={() => actions.addReturn(home)}
          />
        )}
      </View>
      {routes.length > 0 && (
        <Txt variant="section" className="mt-2">
          {t('trip.usualRoutes')}
        </Txt>
      )}
      {routes.slice(0, shown).map((route) => (
        <OfferCard
          key={routeLabel(route)}
          title={routeLabel(route)}
          detail={joined(
            format.distance({ milli: route.distance ?? 0, unit: route.unit }),
            !route.clientIds.includes(record.clientId ?? '') &&
              route.clientIds.slice(0, 2).map(nameOf).join(', '),
            // Each client has a purpose of its own for a way that several share.
            route.tripClass === 'business'
              ? route.clientIds.length === 1 && route.purpose
              : t(`common.tripClass.${route.tripClass}`),
            road.vehicles.length > 1 && nameOf(route.vehicleId),
          )}
          onPress={() => actions.addUsual(route, road)}
        />
      ))}
    </View>
  );
}
