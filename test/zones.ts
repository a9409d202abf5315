/** Named time zones and regions for tests. Node's Intl has what Hermes lacks. */
import { momentOn, type Moment, type Zone } from '@/domain/moments';
import type { Region } from '@/domain/region';

export function namedZone(timeZone: string): Zone {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  return (at) => {
    const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(at)) ?? [];
    const offset = Number(hours) * 60 + Number(minutes);
    return sign === '-' ? 0 - offset : offset;
  };
}

export const BERLIN = namedZone('Europe/Berlin');
export const LOS_ANGELES = namedZone('America/Los_Angeles');
export const AUCKLAND = namedZone('Pacific/Auckland');

/** "07:30" as minutes since midnight. "25:30" is 01:30 on the next day. */
export function minutesOf(clock: string) {
  const [hours, minutes] = clock.split(':').map(Number);
  return hours * 60 + minutes;
}

/** The moment at which a zone's clocks showed "2026-03-10 07:30". */
export function localMoment(dayAndClock: string, zone: Zone = BERLIN): Moment {
  const [day, clock] = dayAndClock.split(' ');
  const moment = momentOn(day, minutesOf(clock), zone);
  if (!moment) throw new Error(`The clocks skipped ${dayAndClock}.`);
  return moment;
}

/** A region with the marks and the clock that a phone set to this locale reports. */
export function namedRegion(locale: string): Region {
  const parts = new Intl.NumberFormat(locale).formatToParts(1234567.8);
  const mark = (type: string) => parts.find((part) => part.type === type)!.value;
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return {
    locale,
    country: new Intl.Locale(locale).region ?? null,
    decimalMark: mark('decimal'),
    groupMark: mark('group'),
    hour12: !!hour12,
    weekStartsOn: locale.endsWith('-US') ? 0 : 1,
  };
}

export const US = namedRegion('en-US');
export const GERMANY = namedRegion('de-DE');
