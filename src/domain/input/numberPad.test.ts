/** A phone's number pad has digits and, for decimals, the region's mark. It has no other key. */
import { input } from '@/i18n/texts/input';

import { GERMANY, US } from '../../../test/zones';
import { clockKind } from './clock';
import { quantityKind, type ValueKind } from './kinds';
import { breakKind, hoursKind } from './length';

const MINUTES = Array.from({ length: 1439 }, (_, index) => index + 1);

describe.each([
  ['en', US],
  ['de', GERMANY],
] as const)('with the keys of its field, in %s', (language, region) => {
  function keyedIn(kind: ValueKind, text: string) {
    const keys = `0123456789${kind.keys === 'digits' ? '' : region.decimalMark}`;
    return [...text].every((key) => keys.includes(key)) ? kind.read(text, region).value : null;
  }
  const decimal = (value: number) => value.toFixed(3).replace('.', region.decimalMark);

  it('every time of day can be typed', () => {
    const digits = (minutes: number) =>
      String(Math.floor(minutes / 60) * 100 + (minutes % 60)).padStart(4, '0');
    expect(MINUTES.map((minutes) => keyedIn(clockKind('end'), digits(minutes)))).toEqual(MINUTES);
  });

  it('every length of time can be typed', () => {
    expect(MINUTES.map((minutes) => keyedIn(hoursKind, decimal(minutes / 60)))).toEqual(MINUTES);
    expect(keyedIn(breakKind, '90')).toBe(90);
  });

  it.each([1, 2, 3, 4, 5, 6, 7])('%i/8 can be typed', (eighths) => {
    expect(keyedIn(quantityKind, decimal(eighths / 8))).toBe(eighths * 125);
  });

  it("a hint's example can be typed", () => {
    const times = input[language].notATime.match(/\d\S*\d/g)!;
    expect(times.map((time) => keyedIn(clockKind('start'), time))).toEqual([450, 960]);
    const { example } = hoursKind.read(`2${region.decimalMark}30`, region).fault!.params!;
    expect(keyedIn(hoursKind, String(example))).toBe(150);
  });
});
