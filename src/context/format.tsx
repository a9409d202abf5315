import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { createFormatter, type Formatter } from '@/domain/display/formatter';
import type { DistanceUnit } from '@/domain/distanceUnits';
import { useTranslation } from '@/i18n';
import { deviceRegion } from '@/platform/locale/deviceLocale';

import { requiredContext } from './requiredContext';

const [FormatContext, useFormat] = requiredContext<Formatter>('Formatting');

export { useFormat };

export function FormatProvider({
  unit,
  children,
}: PropsWithChildren<{ unit: DistanceUnit }>): ReactElement {
  const { language } = useTranslation();
  const formatter = useMemo(
    () => createFormatter(deviceRegion(), language, unit),
    [language, unit],
  );
  return <FormatContext value={formatter}>{children}</FormatContext>;
}
