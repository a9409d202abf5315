import { GERMANY, localMoment, namedRegion, US } from '../../../test/zones';
import { createFormatter } from './formatter';

const american = createFormatter(US, 'en', 'mi');
const german = createFormatter(GERMANY, 'de', 'km');

it('writes numbers, times and dates as the region does', () => {
  const shown = [american, german].map((format) => [
    format.whole(45_210),
    format.quantity(1_234_500),
    format.hours(240),
    format.money(-123_456, 'EUR'),
    format.rate(88_750),
    format.moment(localMoment('2026-03-01 17:05')),
  ]);
  expect(shown).toEqual([
    ['45,210', '1,234.5', '4.00 h', '-€1,234.56', '8.875%', '03/01/2026, 5:05 PM'],
    ['45.210', '1.234,5', '4,00 h', '-1.234,56\u00a0€', '8,875%', '01.03.2026, 17:05'],
  ]);
});

it.each([
  ['fr-FR', '1\u202f234\u202f567,5'],
  ['de-CH', `1'234'567.5`],
  ['en-IN', '12,34,567.5'],
])('groups digits as %s does', (locale, expected) => {
  const shown = createFormatter(namedRegion(locale), 'en', 'km').quantity(1_234_567_500);
  expect(shown.replace(/’/g, "'")).toBe(expected);
});

it('takes words from the language and figures from the region', () => {
  const format = createFormatter(GERMANY, 'en', 'km');
  expect(format.day('2026-03-01', 'month')).toBe('March 2026');
  expect(format.day('2026-03-01', 'numeric')).toBe('01.03.2026');
  expect(createFormatter(US, 'de', 'mi').day('2026-03-01', 'month')).toBe('März 2026');
});

it('gives each currency its own minor units', () => {
  expect(american.money(1_250, 'JPY')).toBe('¥1,250');
  expect(american.money(1_250, 'KWD')).toBe('KWD\u00a01.250');
});

it('accepts a locale that carries regional preferences', () => {
  const format = createFormatter({ ...US, locale: 'en-US-u-mu-celsius' }, 'en', 'mi');
  expect([format.money(100, 'USD'), format.day('2026-03-01', 'numeric')]).toEqual([
    '$1.00',
    '03/01/2026',
  ]);
});
