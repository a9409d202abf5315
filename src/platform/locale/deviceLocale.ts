import type { Day as Weekday } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';

import { CURRENCIES } from '@/domain/currencies';
import type { Region } from '@/domain/region';
import { LANGUAGES, type Language, type Settings } from '@/domain/settings';

// A browser reports only its region. Phones report these settings themselves.
const REGION_CURRENCIES: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  CZ: 'CZK',
  DK: 'DKK',
  GB: 'GBP',
  IN: 'INR',
  NO: 'NOK',
  NZ: 'NZD',
  PL: 'PLN',
  SE: 'SEK',
  US: 'USD',
  ZA: 'ZAR',
};
const MILE_REGIONS = ['GB', 'US'];
const SUNDAY_REGIONS = ['CA', 'IN', 'US', 'ZA'];

export function deviceRegion(): Region {
  const [{ languageCode, regionCode, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const locale = [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
  const decimalMark = decimalSeparator ?? '.';
  const usualStart = SUNDAY_REGIONS.includes(regionCode ?? '') ? 0 : 1;
  // Phones number the weekdays from 1, for Sunday.
  const weekStartsOn = firstWeekday ? firstWeekday - 1 : usualStart;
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
  const [{ currencyCode, measurementSystem, regionCode }] = getLocales();
  const currency = currencyCode ?? REGION_CURRENCIES[regionCode ?? ''];
  const usesMiles = measurementSystem
    ? measurementSystem !== 'metric'
    : MILE_REGIONS.includes(regionCode ?? '');
  return {
    currency: currency && CURRENCIES.includes(currency) ? currency : 'EUR',
    unit: usesMiles ? 'mi' : 'km',
  };
}
