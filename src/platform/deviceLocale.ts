import type { Day as Weekday } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { CURRENCIES } from '@/domain/currencies';
import type { Region } from '@/domain/region';
import { LANGUAGES, type Language, type Settings } from '@/domain/settings';

export function deviceRegion(): Region {
  const [{ languageCode, regionCode, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const locale = [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
  const decimalMark = decimalSeparator ?? '.';
  // Phones number the weekdays from Sunday, and browsers from Monday.
  const weekStartsOn = firstWeekday ? (firstWeekday - (Platform.OS === 'web' ? 0 : 1)) % 7 : 1;
  return {
    locale,
    country: regionCode,
    decimalMark,
    groupMark: digitGroupingSeparator ?? '',
    hour12:
      uses24hourClock === null
        ? !!new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12
        : !uses24hourClock,
    weekStartsOn: weekStartsOn as Weekday,
  };
}

/** The first of the user's languages that the app speaks. */
export function deviceLanguage(): Language {
  const [spoken] = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  return spoken ?? 'en';
}

export function deviceUnits(): Pick<Settings, 'currency' | 'unit'> {
  const [{ currencyCode, measurementSystem }] = getLocales();
  return {
    currency: currencyCode && CURRENCIES.includes(currencyCode) ? currencyCode : 'EUR',
    unit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
  };
}
