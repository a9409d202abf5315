import { device } from './deviceState';

export function getLocales() {
  const { languageTag } = device.region;
  const { language, region } = new Intl.Locale(languageTag);
  const parts = new Intl.NumberFormat(languageTag).formatToParts(1234567.8);
  const mark = (type: string) => parts.find((part) => part.type === type)?.value ?? null;
  return [
    {
      ...device.region,
      languageCode: language,
      regionCode: region ?? null,
      languageRegionCode: region ?? null,
      decimalSeparator: mark('decimal'),
      digitGroupingSeparator: mark('group'),
      textDirection: 'ltr',
    },
  ];
}

export function getCalendars() {
  const format = new Intl.DateTimeFormat(device.region.languageTag, { hour: 'numeric' });
  const { hour12, timeZone } = format.resolvedOptions();
  // 1 is Sunday.
  const firstWeekday = device.region.languageTag.endsWith('-US') ? 1 : 2;
  return [{ calendar: 'gregory', uses24hourClock: !hour12, firstWeekday, timeZone }];
}

export { getCalendars as useCalendars, getLocales as useLocales };
