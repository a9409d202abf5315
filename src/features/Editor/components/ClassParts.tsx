import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { useFormat } from '@/context/format';
import { distanceByClass } from '@/domain/record/totals';
import type { Segment } from '@/domain/record/types';
import { useTranslation } from '@/i18n';

/** The business, commute and private parts of the total, when there is more than one. */
export function ClassParts({ segments }: { segments: readonly Segment[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = distanceByClass(segments);
  if (parts.length < 2) return null;
  return (
    <View className="flex-row flex-wrap gap-1 pb-2">
      {parts.map(([tripClass, sum]) => (
        <Badge
          key={tripClass}
          tone="info"
          label={`${t(`common.tripClass.${tripClass}`)} ${format.distanceSum(sum)}`}
        />
      ))}
    </View>
  );
}
