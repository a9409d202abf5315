import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { useIsLargeText } from '@/components/atoms/useIsLargeText';
import { ChoiceField } from '@/components/molecules/ChoiceField';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FormScroll } from '@/components/molecules/FormScroll';
import { Page, TopBar } from '@/components/molecules/Page';
import { useToday } from '@/context/useToday';
import { monthOf } from '@/domain/days';
import { archivedLast, byId } from '@/domain/directory';
import { joined } from '@/domain/text';
import { VehicleForm } from '@/features/Vehicles/components/VehicleForm';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { useSettings } from '@/store/api/settings';

import { LockButton } from '../components/LockButton';
import { VehicleLogbook } from '../components/VehicleLogbook';

function VehiclesButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const button = { label: t('vehicles.title'), onPress: () => navigation.navigate('Vehicles') };
  return useIsLargeText() ? (
    <GlyphButton icon="van-utility" {...button} />
  ) : (
    <PillButton kind="plain" {...button} />
  );
}

function NoVehicle({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormScroll>
        <EmptyState
          icon="van-utility"
          title={t('vehicles.emptyTitle')}
          help={t('logbook.noVehicleHelp')}
        >
          <PillButton kind="soft" icon="plus" label={t('vehicles.add')} onPress={onAdd} />
        </EmptyState>
      </FormScroll>
      <LockButton logbook={null} month={monthOf(useToday())} />
    </>
  );
}

export function LogbookScreen(): ReactElement {
  const { t } = useTranslation();
  const vehicles = archivedLast(useDirectory().vehicles);
  const { defaultVehicleId } = useSettings();
  const [chosenId, choose] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const vehicle = byId(vehicles, chosenId) ?? byId(vehicles, defaultVehicleId) ?? vehicles[0];

  return (
    <Page>
      <TopBar
        title={t('logbook.title')}
        subtitle={
          vehicles.length === 1 && (
            <Txt variant="caption" numberOfLines={2}>
              {joined(vehicle?.name, vehicle?.plate)}
            </Txt>
          )
        }
      >
        <VehiclesButton />
      </TopBar>
      {vehicles.length > 1 && (
        <View className="bg-white px-4">
          <ChoiceField
            label={t('field.vehicleId')}
            choices={vehicles.map(({ id, name, plate, archived }) => ({
              value: id,
              label: name,
              hint: joined(plate, archived && t('common.badge.archived')),
            }))}
            chosen={vehicle?.id ?? null}
            onChoose={choose}
          />
        </View>
      )}
      {vehicle ? (
        <VehicleLogbook key={vehicle.id} vehicle={vehicle} />
      ) : (
        <NoVehicle onAdd={() => setIsAdding(true)} />
      )}
      {isAdding && <VehicleForm onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
