import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import type { Drive } from '@/domain/logbook/chain';
import { lockedSegments } from '@/domain/record/protection';
import { useDirectory } from '@/store/api/directory';

/** Marks a segment of a locked month, and shows nothing for any other. */
export function LockedBadge({ date, segment }: Drive): ReactElement | null {
  const { t } = useTranslation();
  if (lockedSegments({ date, segments: [segment] }, useDirectory().locks).length === 0) return null;
  return (
    <View className="flex-row">
      <Badge tone="warning" label={t('refusal.periodLocked')} />
    </View>
  );
}
