import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { EmptyState } from '@/components/molecules/EmptyState';
import { OfferCard } from '@/components/molecules/OfferCard';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { routesToOffer } from '@/domain/habits';
import {
  homewardRoute,
  onwardRoute,
  returnRoute,
  routeLabel,
  type TripContext,
} from '@/domain/record/routes';
import { joined } from '@/domain/text';

import { useRecord } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';
import type { TripActions } from './useTripActions';

const MOST_ROUTES = 12;

/** The ways to add a segment: by hand, as the way back, or from a usual route. */
export function NextSegment({
  context,
  actions,
}: {
  context: TripContext;
  actions: TripActions;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const record = useRecord();
  const back = returnRoute(record);
  const homeward = homewardRoute(record, context);
  const routes = routesToOffer(useHabits().routes, record, onwardRoute(record, context).from).slice(
    0,
    MOST_ROUTES,
  );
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
        {back && (
          <PillButton
            kind="soft"
            className="grow"
            icon="arrow-u-left-top"
            label={t('trip.returnTrip')}
            onPress={() => actions.addReturn(back)}
          />
        )}
        {homeward && (
          <PillButton
            kind="soft"
            className="grow"
            icon="home-outline"
            label={t('trip.driveTo', { place: homeward.to })}
            onPress={() => actions.addReturn(homeward)}
          />
        )}
      </View>
      {routes.length > 0 && (
        <Txt variant="section" className="mt-2">
          {t('trip.usualRoutes')}
        </Txt>
      )}
      {routes.map((route) => (
        <OfferCard
          key={routeLabel(route)}
          title={routeLabel(route)}
          detail={joined(
            format.distance({ milli: route.distance ?? 0, unit: route.unit }),
            actions.clientOf(route) !== record.clientId && nameOf(actions.clientOf(route)),
            route.tripClass === 'business'
              ? route.purpose
              : t(`common.tripClass.${route.tripClass}`),
            context.vehicles.length > 1 && nameOf(route.vehicleId),
          )}
          onPress={() => actions.addUsual(route)}
        />
      ))}
    </View>
  );
}
