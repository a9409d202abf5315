import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import type { Drive } from '@/domain/logbook/chain';
import { isLockedOn } from '@/domain/record/protection';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';

/** Marks a segment of a locked month, and shows nothing for any other. */
export function LockedBadge({ date, segment }: Drive): ReactElement | null {
  const { t } = useTranslation();
  if (!isLockedOn(useDirectory().locks, segment.vehicleId, date)) return null;
  return (
    <View className="flex-row">
      <Badge tone="warning" label={t('refusal.periodLocked')} />
    </View>
  );
}
