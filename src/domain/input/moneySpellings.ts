import { minorDigits } from '../currencies';
import type { Region } from '../region';
import { type Reading, unreadable } from './reading';

/** "500/-" in India, "500/=" in East Africa and "120:-" in Sweden. */
const NO_CENTS = /(\d) ?(?:\/ ?[-=]|:-)-?(?=\D*$)/;
/** "12€50" */
const SIGN_AS_MARK = /^(-?\d(?:[\d., ']*\d)?) ?([^\d.,' -]+)\.? ?(\d\d)$/;
/** "-.80" */
const DASH_BEFORE_MARK = /^(\D*?)--? ?(?=[.,]\d)/;
const DASH_MEANS_ZERO = ['CH', 'LI'];

/** Writes the ways that prices are spelled on tags and receipts as a plain decimal. */
export function respellMoney(plain: string, currency: string, region: Region): string | Reading {
  if (DASH_BEFORE_MARK.test(plain)) {
    if (DASH_MEANS_ZERO.includes(region.country ?? ''))
      return plain.replace(DASH_BEFORE_MARK, (_, before: string) => `${before}0`);
    if (region.decimalMark === ',' || currency === 'CHF') return unreadable('ambiguousDash');
  }
  const [, whole, sign, cents] = SIGN_AS_MARK.exec(plain) ?? [];
  return whole && minorDigits(currency) === 2
    ? `${whole}${whole.includes('.') ? ',' : '.'}${cents} ${sign}`
    : plain.replace(NO_CENTS, '$1');
}
