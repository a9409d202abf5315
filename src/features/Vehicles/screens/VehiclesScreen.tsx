import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { PillButton } from '@/components/atoms/PillButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FormScroll } from '@/components/molecules/FormScroll';
import { ListRow } from '@/components/molecules/ListRow';
import { Page, TopBar } from '@/components/molecules/Page';
import type { Vehicle } from '@/domain/directory';
import { joined } from '@/domain/text';
import { archivedLast } from '@/features/Clients/components/archivedLast';
import { useDirectory } from '@/store/api/directory';
import { useSettings } from '@/store/api/settings';

import { VehicleForm } from '../components/VehicleForm';

export function VehiclesScreen(): ReactElement {
  const { t } = useTranslation();
  const { vehicles } = useDirectory();
  const { defaultVehicleId } = useSettings();
  const [form, setForm] = useState<{ vehicleId?: string } | null>(null);

  const badge = ({ id, archived }: Vehicle): ReactElement | undefined => {
    if (archived) return <Badge label={t('common.badge.archived')} />;
    return id === defaultVehicleId ? (
      <Badge tone="info" label={t('vehicles.defaultBadge')} />
    ) : undefined;
  };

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
            <ListRow
              icon="van-utility"
              title={vehicle.name}
              hint={joined(
                vehicle.plate,
                t(`common.unit.${vehicle.unit}`),
                vehicle.mode === 'strict' && t('vehicles.strict'),
              )}
              trailing={badge(vehicle)}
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
