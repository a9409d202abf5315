import { CURRENCIES, minorDigits } from '../currencies';
import { currencySign, showClock, showScaled } from '../display/numbers';
import type { DistanceUnit } from '../distance';
import { LIMITS } from '../limits';
import type { Region } from '../region';
import { readClock } from './clock';
import { readDecimal, type DecimalRules } from './decimal';
import { plainInput, type Reading } from './reading';

/** A kind of typed value: how it is read, how it is shown again, and which keys it needs. */
export interface ValueKind {
  read(text: string, region: Region): Reading;
  show(value: number, region: Region): string;
  keys: 'digits' | 'decimal' | 'signed';
}

const UNIT_WORDS: Record<DistanceUnit, string[]> = {
  km: ['km', 'kms', 'kilometer', 'kilometers', 'kilometre', 'kilometres'],
  mi: ['mi', 'mile', 'miles', 'meile', 'meilen'],
};

function distanceWords(unit: DistanceUnit): Pick<DecimalRules, 'units' | 'isOtherUnit'> {
  return {
    units: UNIT_WORDS[unit],
    isOtherUnit: (word) => [...UNIT_WORDS.km, ...UNIT_WORDS.mi, 'm'].includes(word),
  };
}

function decimalKind(rules: DecimalRules): ValueKind {
  return {
    read: (text, region) => readDecimal(text, rules, region),
    show: (value, region) => showScaled(value, rules.decimals, region),
    keys: rules.decimals === 0 ? 'digits' : 'decimal',
  };
}

export function distanceKind(unit: DistanceUnit): ValueKind {
  const largest = LIMITS.segmentDistance;
  return decimalKind({ decimals: 3, sign: 'positive', largest, ...distanceWords(unit) });
}

export function odometerKind(unit: DistanceUnit): ValueKind {
  return decimalKind({
    decimals: 0,
    sign: 'notNegative',
    largest: LIMITS.odometer,
    loneMark: 'grouping',
    ...distanceWords(unit),
  });
}

export function moneyKind(currency: string): ValueKind {
  const decimals = minorDigits(currency);
  const rules = (region: Region): DecimalRules => {
    const sign = plainInput(currencySign(currency, region));
    return {
      decimals,
      sign: 'any',
      largest: LIMITS.amount,
      // "US$" is also typed as "$".
      units: [currency.toLowerCase(), sign.replace(/\.$/, ''), sign.replace(/^[a-z]+/, '')],
      isOtherUnit: (word) => /[$€£¥₹]/.test(word) || CURRENCIES.includes(word.toUpperCase()),
    };
  };
  return {
    read: (text, region) => readDecimal(text, rules(region), region),
    show: (value, region) => showScaled(value, decimals, region, decimals),
    keys: 'signed',
  };
}

export const quantityKind = decimalKind({
  decimals: 3,
  sign: 'positive',
  largest: LIMITS.quantity,
  units: ['x', '×'],
});

/** Typed as a percentage; four decimals of a percent are the stored millionths. */
export const rateKind = decimalKind({
  decimals: 4,
  sign: 'notNegative',
  largest: 100,
  loneMark: 'decimal',
  units: ['%'],
});

const minutesKind = decimalKind({
  decimals: 0,
  sign: 'notNegative',
  largest: LIMITS.breakMinutes,
  units: ['min', 'mins', 'minute', 'minutes', 'minuten', 'm'],
});

/** Minutes, also typed as 0:45 or 1h. */
export const breakKind: ValueKind = {
  ...minutesKind,
  read: (text, region) => {
    const [, hours, minutes = '0'] =
      /^(\d{1,2}) ?(?:h|[:h] ?([0-5]\d))$/.exec(plainInput(text)) ?? [];
    return minutesKind.read(hours ? String(Number(hours) * 60 + Number(minutes)) : text, region);
  },
};

export function clockKind(role: 'start' | 'end'): ValueKind {
  return { read: (text) => readClock(text, role), show: showClock, keys: 'digits' };
}
