import { showScaled } from '../display/numbers';
import { LIMITS } from '../limits';
import type { Region } from '../region';
import { plainInput, unreadable, type InputFaultCode, type Reading } from './reading';

export interface DecimalRules {
  /** The value is returned as an integer, scaled by this many decimals. */
  decimals: number;
  sign: 'positive' | 'notNegative' | 'notZero' | 'any';
  /** In whole units. */
  largest: number;
  /** What one mark before exactly three digits means. By default the region decides. */
  loneMark?: 'decimal' | 'grouping';
  /** Lower-case words that may stand beside the number. The first is the field's own unit. */
  units?: readonly string[];
  /** What the message about another unit calls this field's own. */
  unitName?: string;
  /** Words that name another unit, which get their own message. */
  isOtherUnit?: (word: string) => boolean;
  /** Turns a spelling that only this kind has into a decimal, or says why it cannot. */
  respell?: (plain: string) => string | Reading;
}

const NUMBER_WITH_UNIT =
  /^([-+]?) ?([^\d.,+-]*?) ?([-+]?) ?([\d.,][\d., ']*?) ?([^\d.,' -][^\d]*)?$/;
// Groups of three, or the Indian 12,34,567.
const GROUPED = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;
const LONE_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;

type Digits = { whole: string; fraction: string } | InputFaultCode;

function isGrouped(text: string): boolean {
  if (!GROUPED.test(text)) return false;
  const [first = '', ...rest] = text.split(/\D/);
  const inner = rest.slice(0, -1).map((group) => group.length);
  return (
    inner.every((size) => size === 3) || (first.length < 3 && inner.every((size) => size === 2))
  );
}

function loneMarkMeaning(mark: string, region: Region): DecimalRules['loneMark'] {
  if (mark === plainInput(region.decimalMark)) return 'decimal';
  return mark === region.groupMark ? 'grouping' : undefined;
}

function splitDigits(number: string, rules: DecimalRules, region: Region): Digits {
  const ungrouped = { whole: number.replace(/\D/g, ''), fraction: '' };
  const mark = LONE_MARK.exec(number)?.[1];
  if (mark) {
    const meaning = rules.loneMark ?? loneMarkMeaning(mark, region);
    if (!meaning) return 'ambiguous';
    if (meaning === 'grouping') return ungrouped;
  } else if (/^\d+$/.test(number) || isGrouped(number)) {
    return ungrouped;
  }
  const [, whole = '', decimalMark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (!decimalMark || whole.includes(decimalMark)) return 'notANumber';
  if (!/^\d*$/.test(whole) && !isGrouped(whole)) return 'notANumber';
  return fraction === '' ? 'unfinished' : { whole: whole.replace(/\D/g, ''), fraction };
}

/** Without the dots of abbreviations, so that "Rs.50" is 50 and not 0.50. */
function withoutAbbreviationDots(text: string): string {
  return text.replace(/([a-z/\u00c0-\u1fff])\./g, '$1');
}

/** The one parser behind every numeric field. */
export function readDecimal(text: string, rules: DecimalRules, region: Region): Reading {
  if (text.length > LIMITS.nameLength) return unreadable('notANumber');
  const typed = plainInput(text);
  const spelled = rules.respell?.(typed) ?? typed;
  if (typeof spelled !== 'string') return spelled;
  // "12,-" is how a round price is written in much of Europe.
  const plain = withoutAbbreviationDots(spelled).replace(/(\d)[.,]--?(?=\D*$)/, '$1');
  if (plain === '') return { value: null };
  if (plain === '-') return unreadable('unfinished');
  const [, outerSign = '', before, innerSign = '', number, after] =
    NUMBER_WITH_UNIT.exec(plain) ?? [];
  if (!number || (outerSign && innerSign) || (before && after)) return unreadable('notANumber');

  const unit = before || after;
  if (unit && !rules.units?.map(withoutAbbreviationDots).includes(unit)) {
    return rules.isOtherUnit?.(unit)
      ? unreadable('wrongUnit', { unit: rules.unitName ?? '' })
      : unreadable('notANumber');
  }

  // An odometer shows leading zeros, and people copy them.
  const digits = splitDigits(number.replace(/^0+(?=\d)/, ''), rules, region);
  if (typeof digits === 'string') return unreadable(digits);
  const fraction = digits.fraction.replace(/0+$/, '');
  if (fraction.length > rules.decimals) {
    return rules.decimals === 0
      ? unreadable('wholeNumbersOnly')
      : unreadable('tooManyDecimals', { count: rules.decimals });
  }

  const size = Number(digits.whole + fraction.padEnd(rules.decimals, '0'));
  const value = size > 0 && outerSign + innerSign === '-' ? -size : size;
  if (rules.sign === 'positive' && value <= 0) return unreadable('aboveZero');
  if (rules.sign === 'notZero' && value === 0) return unreadable('notZero');
  if (rules.sign === 'notNegative' && value < 0) return unreadable('notNegative');
  if (size > rules.largest * 10 ** rules.decimals) {
    return unreadable('tooLarge', { limit: showScaled(rules.largest, 0, region) });
  }
  return { value };
}
