const SystemFormat = Intl.DateTimeFormat;

/**
 * Moves the phone while the app lives. As on Hermes, `Date` keeps the zone that it started with,
 * and so does a format that was made earlier. A new format asks the system.
 */
export function travelTo(timeZone: string) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new SystemFormat(locale, { timeZone, ...options }));
  const arrival = Date.now() + 3_600_000;
  jest.spyOn(Date, 'now').mockReturnValue(arrival);
}
