import type { Day } from '../days';
import { type Distance, type DistanceSum, inUnit, unitFor } from '../distance';
import type { DistanceUnit } from '../distanceUnits';
import { clockOf, dayOf, type Moment } from '../moments';
import { type Region, withLatinDigits } from '../region';
import type { Language } from '../settings';
import {
  showClock,
  showDistance,
  showHours,
  showLength,
  showMoney,
  showRate,
  showScaled,
} from './numbers';

const DAY_STYLES = {
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'long' },
  monthShort: { month: 'short' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

/** Shows values as the region writes them, with words in the chosen language. */
export interface Formatter {
  region: Region;
  whole(value: number): string;
  quantity(milli: number): string;
  hours(minutes: number): string;
  length(minutes: number): string;
  distance(distance: Distance): string;
  /** A part of a `whole` is shown in the unit of that. */
  distanceSum(sum: DistanceSum, whole?: DistanceSum): string;
  money(minor: number, currency: string): string;
  rate(millionths: number): string;
  clock(minutes: number): string;
  time(moment: Moment): string;
  day(day: Day, style?: DayStyle): string;
  moment(moment: Moment): string;
}

export function createFormatter(region: Region, language: Language, unit: DistanceUnit): Formatter {
  const wordLocale = region.country ? `${language}-${region.country}` : language;
  const dayFormats: Partial<Record<DayStyle, Intl.DateTimeFormat>> = {};

  const day = (value: Day, style: DayStyle = 'medium'): string => {
    const locale = withLatinDigits(style === 'numeric' ? region.locale : wordLocale);
    dayFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DAY_STYLES[style],
      timeZone: 'UTC',
    });
    return dayFormats[style].format(new Date(`${value}T12:00:00Z`));
  };
  const time = (moment: Moment): string => showClock(clockOf(moment), region);

  return {
    region,
    whole: (value) => showScaled(value, 0, region),
    quantity: (milli) => showScaled(milli, 3, region),
    hours: (minutes) => showHours(minutes, region),
    length: showLength,
    distance: (distance) => showDistance(distance, region),
    distanceSum: (sum, whole = sum) => showDistance(inUnit(sum, unitFor(whole, unit)), region),
    money: (minor, currency) => showMoney(minor, currency, region),
    rate: (millionths) => showRate(millionths, region),
    clock: (minutes) => showClock(minutes, region),
    time,
    day,
    moment: (moment) => `${day(dayOf(moment), 'numeric')}, ${time(moment)}`,
  };
}
