import { CURRENCIES } from '@/domain/currencies';
import { DISTANCE_UNITS, type DistanceUnit } from '@/domain/distanceUnits';
import { useTranslation } from '@/i18n';

import type { Choice } from './PickerSheet';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF', 'CAD', 'AUD'];

export function useCurrencyChoices(): Choice<string>[] {
  const { language } = useTranslation();
  return [...new Set([...COMMON_CURRENCIES, ...CURRENCIES])].map((currency) => ({
    value: currency,
    label: currency,
    // A getter, since a formatter for each of them is slow and only an open list needs them.
    get hint() {
      const format = { style: 'currency', currency, currencyDisplay: 'name' } as const;
      return new Intl.NumberFormat(language, format).format(2).replace(/^[\d.,\s]+/, '');
    },
  }));
}

export function useUnitChoices(): Choice<DistanceUnit>[] {
  const { t } = useTranslation();
  return DISTANCE_UNITS.map((unit) => ({ value: unit, label: t(`common.unit.${unit}`) }));
}
