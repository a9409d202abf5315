import { type ReactElement, useState } from 'react';

import { Card } from '@/components/atoms/Card';
import { PillButton } from '@/components/atoms/PillButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FormScroll } from '@/components/molecules/FormScroll';
import { Page, TopBar } from '@/components/molecules/Page';
import { archivedLast } from '@/domain/directory';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { useSettings } from '@/store/api/settings';

import { VehicleForm } from '../components/VehicleForm';
import { VehicleRow } from '../components/VehicleRow';

export function VehiclesScreen(): ReactElement {
  const { t } = useTranslation();
  const { vehicles } = useDirectory();
  const { defaultVehicleId } = useSettings();
  const [form, setForm] = useState<{ vehicleId?: string } | null>(null);

  return (
    <Page>
      <TopBar title={t('vehicles.title')} />
      <FormScroll>
        {vehicles.length === 0 && (
          <EmptyState
            icon="van-utility"
            title={t('vehicles.emptyTitle')}
            help={t('vehicles.emptyHelp')}
          />
        )}
        {archivedLast(vehicles).map((vehicle) => (
          <Card key={vehicle.id}>
            <VehicleRow
              vehicle={vehicle}
              isDefault={vehicle.id === defaultVehicleId}
              onPress={() => setForm({ vehicleId: vehicle.id })}
            />
          </Card>
        ))}
      </FormScroll>
      <ActionBar>
        <PillButton
          className="grow"
          icon="plus"
          label={t('vehicles.add')}
          onPress={() => setForm({})}
        />
      </ActionBar>
      {form && <VehicleForm {...form} onClose={() => setForm(null)} />}
    </Page>
  );
}
