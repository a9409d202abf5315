import { CURRENCIES, minorDigits } from '../currencies';
import { currencySign, showScaled } from '../display/numbers';
import type { DistanceUnit } from '../distanceUnits';
import { LIMITS } from '../limits';
import type { Region } from '../region';
import { type DecimalRules, readDecimal } from './decimal';
import { respellFraction } from './fraction';
import { respellMoney } from './moneySpellings';
import { plainInput, type Reading, unreadable } from './reading';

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

/** What people write for a currency, whatever sign their region prints. */
const CURRENCY_WORDS: Record<string, string[]> = {
  EUR: ['€', 'euro', 'euros'],
  USD: ['$', 'dollar', 'dollars'],
  GBP: ['£', 'pound', 'pounds'],
  CHF: ['fr', 'sfr', 'franken'],
  INR: ['₹', 'rs'],
};

function distanceWords(
  unit: DistanceUnit,
): Pick<DecimalRules, 'units' | 'unitName' | 'isOtherUnit'> {
  return {
    units: UNIT_WORDS[unit],
    unitName: unit,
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
      loneMark: decimals === 0 ? 'grouping' : undefined,
      respell: (plain) => respellMoney(plain, currency, region),
      // "US$" is also typed as "$".
      units: [
        currency.toLowerCase(),
        sign,
        sign.replace(/^[a-z]+/, ''),
        ...(CURRENCY_WORDS[currency] ?? []),
      ],
      unitName: currency,
      isOtherUnit: (word) => /[$€£¥₹]/.test(word) || CURRENCIES.includes(word.toUpperCase()),
    };
  };
  return {
    read: (text, region) => readDecimal(text, rules(region), region),
    show: (value, region) => showScaled(value, decimals, region, decimals),
    keys: 'signed',
  };
}

/** Money for one unit of a material, which can be priced by the hundred instead. */
export function priceKind(currency: string): ValueKind {
  const money = moneyKind(currency);
  return {
    ...money,
    read: (text, region) => {
      const reading = money.read(text, region);
      return reading.fault?.code === 'tooManyDecimals'
        ? unreadable('priceTooFine', reading.fault.params)
        : reading;
    },
  };
}

/** A negative quantity is a return. */
export const quantityKind: ValueKind = {
  ...decimalKind({
    decimals: 3,
    sign: 'notZero',
    largest: LIMITS.quantity,
    units: ['x', '×'],
    respell: respellFraction,
  }),
  keys: 'signed',
};

/** Typed as a percentage; four decimals of a percent are the stored millionths. */
export const rateKind = decimalKind({
  decimals: 4,
  sign: 'notNegative',
  largest: 100,
  loneMark: 'decimal',
  units: ['%'],
});
