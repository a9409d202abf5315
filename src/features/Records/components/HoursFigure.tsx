import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { kindSumsText } from '@/domain/display/timeText';
import type { KindSum } from '@/domain/record/hoursKinds';
import { useTranslation } from '@/i18n';

interface HoursFigureProps {
  minutes: number;
  variant?: 'figure' | 'total';
  testID?: string;
}

/** Decimal hours, which are billed, beside hours and minutes, which a clock shows. */
export function HoursFigure({
  minutes,
  variant = 'figure',
  testID,
}: HoursFigureProps): ReactElement {
  const format = useFormat();
  return (
    <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
      <Txt testID={testID} variant={variant}>
        {format.hours(minutes)}
      </Txt>
      {minutes % 60 !== 0 && (
        <Txt variant="smallFigure" color="muted">
          {format.length(minutes)}
        </Txt>
      )}
    </View>
  );
}

/** Each kind's hours. Plain work alone shows nothing. */
export function KindSums({ sums }: { sums: readonly KindSum[] }): ReactElement | null {
  const { t } = useTranslation();
  const text = kindSumsText(sums, useFormat(), t);
  return text ? (
    <Txt testID="kind-sums" variant="control" color="navy">
      {text}
    </Txt>
  ) : null;
}
