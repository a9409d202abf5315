import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { NO_DISTANCE } from '@/domain/distance';
import type { Tally } from '@/domain/listing';
import { useTranslation } from '@/i18n';

export function TallyFigures({
  tally,
  onSky,
}: {
  tally: Tally | undefined;
  onSky?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const color = onSky ? 'on-sky' : undefined;
  const figures = [
    { id: 'tally-hours', label: t('common.hours'), text: format.hours(tally?.minutes ?? 0) },
    {
      id: 'tally-distance',
      label: t('field.distance'),
      text: format.distanceSum(tally?.distance ?? NO_DISTANCE),
    },
  ];
  return (
    <View className={`flex-row flex-wrap gap-x-4 ${tally ? '' : 'opacity-0'}`}>
      {figures.map(({ id, label, text }) => (
        <View key={id} className="grow">
          {!onSky && <Txt variant="section">{label}</Txt>}
          <Txt testID={id} variant="total" color={color}>
            {text}
          </Txt>
        </View>
      ))}
    </View>
  );
}
