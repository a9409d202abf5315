import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { useIsLargeText } from '@/components/atoms/useIsLargeText';
import { ListRow } from '@/components/molecules/ListRow';
import type { Vehicle } from '@/domain/directory';
import { joined } from '@/domain/text';
import { useTranslation } from '@/i18n';

interface VehicleRowProps {
  vehicle: Vehicle;
  isDefault: boolean;
  onPress: () => void;
}

export function VehicleRow({ vehicle, isDefault, onPress }: VehicleRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, plate, unit, mode, archived } = vehicle;
  const status = archived ? t('common.badge.archived') : isDefault && t('vehicles.defaultBadge');
  const badgeFits = !useIsLargeText();
  return (
    <ListRow
      icon="van-utility"
      title={name}
      hint={joined(
        !badgeFits && status,
        plate,
        t(`common.unit.${unit}`),
        mode === 'strict' && t('vehicles.strict'),
      )}
      trailing={
        status && badgeFits ? (
          <Badge tone={archived ? 'neutral' : 'info'} label={status} />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
