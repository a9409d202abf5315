import { fc } from '../../../test/properties';
import { GERMANY, namedRegion, US } from '../../../test/zones';
import { CURRENCIES } from '../currencies';
import { showDistance, showMoney, showRate } from '../display/numbers';
import { largestAmount } from '../money';
import type { Region } from '../region';
import { clockKind } from './clock';
import {
  distanceKind,
  moneyKind,
  odometerKind,
  priceKind,
  quantityKind,
  rateKind,
  type ValueKind,
} from './kinds';
import { breakKind } from './length';

const [FRANCE, SWITZERLAND, INDIA, EGYPT, ...OTHERS] =
  'fr-FR de-CH en-IN ar-EG en-GB de-AT da-DK pt-BR ja-JP es-PA en-PK'.split(' ').map(namedRegion);
const REGIONS = [US, GERMANY, FRANCE, SWITZERLAND, INDIA, EGYPT, ...OTHERS];

const km = distanceKind('km');
const odometer = odometerKind('km');
const euros = moneyKind('EUR');
const dollars = moneyKind('USD');
const KINDS = {
  km,
  odometer,
  euros,
  dollars,
  quantity: quantityKind,
  rate: rateKind,
  break: breakKind,
};

/** The value, or else the code of the fault. */
function read(kind: ValueKind, text: string, region: Region) {
  const { value, fault } = kind.read(text, region);
  return fault?.code ?? value;
}

describe('in every region', () => {
  it.each<[keyof typeof KINDS, string[], number | string | null]>([
    ['km', ['12,5', '12.5', ' 12,50 ', '12,5 km', '12.5KM', '12,5 km.', '012,5', '+12.5'], 12_500],
    ['km', ['１２．５', '١٢٫٥', '۱۲،۵', '१२.५', '১২.৫', '\u200e12,5\u00a0km\n'], 12_500],
    ['km', ['1.234,56', '1,234.56', '1 234,56', '1\u202f234,56', '1’234.56'], 1_234_560],
    ['km', ['.25', ',25', '0,250', '0.250'], 250],
    ['km', ['2000', '2 000'], 2_000_000],
    ['km', ['2000.1', '2,000.1', '2.000,1', '9'.repeat(60)], 'tooLarge'],
    ['km', ['0', '0,0', '-3'], 'aboveZero'],
    ['km', ['12abc', '1,2,3', '1e3', '0x10', 'NaN', 'Infinity', 'km'], 'notANumber'],
    ['km', ['12 5', '12..5', '1,23.4', '12+8', '12-15', '1/2', '12½', '12²', '--3'], 'notANumber'],
    ['km', ['12 mi', '12 miles', '500 m'], 'wrongUnit'],
    ['km', ['12,', '12.', '-'], 'unfinished'],
    ['km', ['1,2345'], 'tooManyDecimals'],
    ['km', ['', '  '], null],
    ['odometer', ['45210', '45.210', '45,210', '45 210', "45'210", '45.210 km'], 45_210],
    ['odometer', ['045210', '045.210', '045 210', '45210.0'], 45_210],
    ['odometer', ['001.000'], 1_000],
    ['odometer', ['1,23,456', '123.456'], 123_456],
    ['odometer', ['9999999', '9,999,999', '9.999.999'], 9_999_999],
    ['odometer', ['10000000'], 'tooLarge'],
    ['odometer', ['45210.4', '45.210,4', '45,21'], 'wholeNumbersOnly'],
    ['odometer', ['-1'], 'notNegative'],
    ['odometer', ['0'], 0],
    ['euros', ['12', '12,-', '12.–', '12,-- €', '€12', '12 EUR', '12 Euro', '12,00€'], 1_200],
    ['euros', ['-5', '−5,00', '-€5', '€ -5', '- 5 €'], -500],
    ['euros', ['0', '-0'], 0],
    ['euros', ['99999999', '99.999.999,00'], 9_999_999_900],
    ['euros', ['100000000', '-100000000'], 'tooLarge'],
    ['euros', ['$12', '12 CHF', '12$50'], 'wrongUnit'],
    [
      'euros',
      ['(5.00)', '5-', '12€5', '12€500', '12,5€50', '1e30', '12/50', '12:50', '€5€'],
      'notANumber',
    ],
    ['euros', ['12€50', '12 € 50', '12 Euro 50', '12\u0000.50'], 1_250],
    ['euros', ['1.200€50', '1 200€50', '1,200€50'], 120_050],
    ['euros', ['500/-', '500/=', '€ 500 /-', '500:-', '500:– €'], 50_000],
    ['euros', ['120:-'], 12_000],
    ['euros', ['-0.80', '-0,80', '-0€80'], -80],
    ['dollars', ['$.50', '0.5', 'USD 0,50'], 50],
    ['quantity', ['2,3', '2.3x', '2.3 ×'], 2_300],
    ['quantity', ['1/2', '½', '1 / 2', '2/4', '½x'], 500],
    ['quantity', ['1 1/2', '1½', '1 ½', '1-1/2'], 1_500],
    ['quantity', ['1 3/8', '1⅜'], 1_375],
    ['quantity', ['-1', '−1'], -1_000],
    ['quantity', ['-½', '-1/2'], -500],
    ['quantity', ['1/3', '⅓', '2 1/16'], 'inexactFraction'],
    ['quantity', ['11/2', '1/0'], 'topHeavyFraction'],
    ['quantity', ['1/', '1/2/3', '1.5/2'], 'notANumber'],
    ['quantity', ['0', '-0', '0/2'], 'notZero'],
    ['quantity', ['0.0005'], 'tooManyDecimals'],
    ['rate', ['8.875', '8,875', '8.875 %'], 88_750],
    ['rate', ['101'], 'tooLarge'],
    ['break', ['45', '45 min', '45 Min.', '0:45'], 45],
    ['break', ['1:30', '1h30', '1 h 30 min', '1:30 h'], 90],
    ['break', ['1h', '1 Std.'], 60],
    ['break', ['1.00', '0,5', '0.30'], 'wholeNumbersOnly'],
    ['break', ['1441', '25:00'], 'tooLarge'],
  ])('%s: %j means %j', (kind, texts, expected) => {
    for (const region of REGIONS) {
      for (const text of texts) {
        expect([region.locale, text, read(KINDS[kind], text, region)]).toEqual([
          region.locale,
          text,
          expected,
        ]);
      }
    }
  });
});

describe('one mark before exactly three digits', () => {
  it.each([
    ['de-DE', '1,250', 1_250],
    ['de-DE', '1.250', 1_250_000],
    ['en-US', '1,250', 1_250_000],
    ['en-US', '1.250', 1_250],
    ['en-IN', '1,250', 1_250_000],
    ['fr-FR', '1,250', 1_250],
    ['fr-FR', '1.250', 'ambiguous'],
    ['de-CH', '1.250', 1_250],
    ['de-CH', '1,250', 'ambiguous'],
    ['ar-EG', '١٫٢٥٠', 1_250],
    ['ar-EG', '١٬٢٥٠', 1_250_000],
    ['ar-EG', '1.250', 1_250],
    ['ar-EG', '1,250', 'ambiguous'],
  ])('in %s, %s means %j thousandths', (locale, text, expected) => {
    expect(read(quantityKind, text, namedRegion(locale))).toBe(expected);
  });
});

describe('money', () => {
  it('takes as many decimals as the currency has', () => {
    expect(dollars.read('4.999', US).fault).toEqual({
      code: 'tooManyDecimals',
      params: { count: 2 },
    });
    expect(read(priceKind('USD'), '4.999', US)).toBe('priceTooFine');
    expect(read(moneyKind('KWD'), '4.999', US)).toBe(4_999);
    expect(read(moneyKind('JPY'), '4,999', US)).toBe(4_999);
    expect(read(moneyKind('JPY'), '4.5', US)).toBe('wholeNumbersOnly');
  });

  it.each([
    ['INR', 'en-IN', 'Rs.50', 5_000],
    ['PKR', 'en-PK', 'Rs.500', 50_000],
    ['INR', 'en-IN', '₹12,34,567.50', 123_456_750],
    ['CHF', 'de-CH', 'Fr. 1’250.–', 125_000],
    ['DKK', 'da-DK', 'kr. 12,50', 1_250],
    ['CAD', 'en-US', '$12', 1_200],
    ['INR', 'en-IN', 'Rs. 500/-', 50_000],
    ['CHF', 'de-CH', '-.80', 80],
    ['CHF', 'de-CH', 'Fr. -.80', 80],
    ['CHF', 'fr-CH', 'Fr.–.80', 80],
    ['CHF', 'en-US', 'Fr. -.80', 'ambiguousDash'],
    ['USD', 'en-US', '-.80', -80],
    ['EUR', 'de-DE', '-,50', 'ambiguousDash'],
    ['JPY', 'ja-JP', '12,000', 12_000],
    ['JPY', 'ja-JP', '12.000', 12_000],
    ['CLP', 'es-CL', '12,000', 12_000],
    ['CLP', 'es-CL', '12.000', 12_000],
  ])('reads %s in %s typed as %s', (currency, locale, text, minor) => {
    expect(read(moneyKind(currency), text, namedRegion(locale))).toBe(minor);
  });
});

it('names the limit that was passed', () => {
  expect(km.read('2000.1', US).fault?.params).toEqual({ limit: '2,000' });
  expect(odometer.read('10000000', GERMANY).fault?.params).toEqual({ limit: '9.999.999' });
  expect(dollars.read('100000000', US).fault?.params).toEqual({ limit: '99,999,999' });
});

// Any pattern that backtracked badly would not finish on these.
it.each(['1', '0', '1,', '1 ', 'a', '1,-', "1'", ' '])('refuses half a million of %j', (piece) => {
  const text = `1.${piece.repeat(500_000)}1x1`;
  for (const kind of [...Object.values(KINDS), clockKind('end')]) {
    expect(kind.read(text, US)).toMatchObject({ value: null, fault: expect.anything() });
  }
});

describe('whatever the app shows parses back to itself', () => {
  const region = fc.constantFrom(...REGIONS);
  /** As likely to have three digits as nine. */
  const upTo = (largest: number, min = 0) =>
    fc
      .integer({ min: 1, max: 12 })
      .chain((digits) => fc.integer({ min, max: Math.min(largest, 10 ** digits) }));

  it.each<[string, ValueKind, fc.Arbitrary<number>]>([
    ['kilometres', km, upTo(2_000_000, 1)],
    ['miles', distanceKind('mi'), upTo(2_000_000, 1)],
    ['readings', odometer, upTo(9_999_999)],
    ['quantities', quantityKind, upTo(9_999_999_000, 1)],
    ['rates', rateKind, upTo(1_000_000)],
    ['breaks', breakKind, upTo(1_440)],
  ])('%s', (_, kind, values) => {
    fc.assert(
      fc.property(values, region, (value, where) => {
        expect(read(kind, kind.show(value, where), where)).toBe(value);
      }),
      { numRuns: 1_000 },
    );
  });

  it('distances and rates with their units', () => {
    fc.assert(
      fc.property(upTo(1_000_000, 1), region, (value, where) => {
        expect(read(km, showDistance({ milli: value, unit: 'km' }, where), where)).toBe(value);
        expect(read(rateKind, showRate(value, where), where)).toBe(value);
      }),
    );
  });

  it('amounts in any currency, with and without its sign', () => {
    const amount = fc
      .constantFrom(...CURRENCIES)
      .chain((currency) => fc.tuple(fc.constant(currency), upTo(largestAmount(currency), 1)));
    fc.assert(
      fc.property(amount, fc.constantFrom(1, -1), region, ([currency, size], sign, where) => {
        const kind = moneyKind(currency);
        expect(read(kind, kind.show(size * sign, where), where)).toBe(size * sign);
        expect(read(kind, showMoney(size * sign, currency, where), where)).toBe(size * sign);
      }),
      { numRuns: 2_000 },
    );
  });
});

it('gives a whole number or a fault for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(..."0123456789.,-+ ':e€kmh") });
  fc.assert(
    fc.property(text, fc.constantFrom(...Object.values(KINDS)), (typed, kind) => {
      const { value, fault } = kind.read(typed, GERMANY);
      expect(fault || typed.trim() === '' ? value === null : Number.isSafeInteger(value)).toBe(
        true,
      );
    }),
    { numRuns: 3_000 },
  );
});
