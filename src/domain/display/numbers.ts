import { minutesInDay } from 'date-fns/constants';

import { scaleRounded } from '../arithmetic';
import { minorDigits } from '../currencies';
import type { Distance } from '../distance';
import { withLatinDigits, type Region } from '../region';

/** These write 12,34,567. */
const LAKH_COUNTRIES = ['IN', 'BD', 'BT', 'NP'];

function groupPlaces({ country }: Region): RegExp {
  return LAKH_COUNTRIES.includes(country ?? '') ? /\B(?=(\d\d)*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
}

/** Writes an integer that is scaled by `decimals`, with no float in between. */
export function showScaled(value: number, decimals: number, region: Region, fewest = 0): string {
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  const split = digits.length - decimals;
  const units = digits.slice(0, split);
  const whole =
    split > 3 && region.groupMark ? units.replace(groupPlaces(region), region.groupMark) : units;
  let end = digits.length;
  while (end > split && digits[end - 1] === '0') end -= 1;
  const fraction = digits.slice(split, end).padEnd(fewest, '0');
  return `${value < 0 ? '-' : ''}${whole}${fraction && region.decimalMark}${fraction}`;
}

/** The one place where minutes are rounded to hours, after all adding is done. */
export function hundredthsOfHours(minutes: number): number {
  return scaleRounded(minutes, 100, 60);
}

export function showHours(minutes: number, region: Region): string {
  return `${showScaled(hundredthsOfHours(minutes), 2, region, 2)} h`;
}

/** Hours and minutes, such as 0:50. */
export function showLength(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function showDistance({ milli, unit }: Distance, region: Region): string {
  return `${showScaled(milli, 3, region)} ${unit}`;
}

export function showRate(millionths: number, region: Region): string {
  return `${showScaled(millionths, 4, region)}%`;
}

const moneyPatterns = new Map<string, string>();

/** How the region writes one unit of a currency, such as "1 €". */
function moneyPattern(currency: string, region: Region): string {
  const key = `${region.locale} ${currency}`;
  const pattern =
    moneyPatterns.get(key) ??
    new Intl.NumberFormat(withLatinDigits(region.locale), {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    }).format(1);
  moneyPatterns.set(key, pattern);
  return pattern;
}

export function currencySign(currency: string, region: Region): string {
  return moneyPattern(currency, region).replace('1', '').trim();
}

export function showMoney(minor: number, currency: string, region: Region): string {
  const decimals = minorDigits(currency);
  const amount = showScaled(Math.abs(minor), decimals, region, decimals);
  return (minor < 0 ? '-' : '') + moneyPattern(currency, region).replace('1', amount);
}

export function showClock(minutes: number, region: Region): string {
  const hour = Math.floor((minutes % minutesInDay) / 60);
  const minute = String(minutes % 60).padStart(2, '0');
  if (!region.hour12) return `${String(hour).padStart(2, '0')}:${minute}`;
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}
