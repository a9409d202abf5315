import { withoutControls } from '../text';

export type InputFaultCode =
  | 'notANumber'
  | 'unfinished'
  | 'ambiguous'
  | 'ambiguousDash'
  | 'inexactFraction'
  | 'topHeavyFraction'
  | 'priceTooFine'
  | 'notZero'
  | 'wrongUnit'
  | 'unitMissing'
  | 'wholeNumbersOnly'
  | 'tooManyDecimals'
  | 'aboveZero'
  | 'notNegative'
  | 'tooLarge'
  | 'lastDigitsTooFar'
  | 'notATime'
  | 'hoursOrMinutes'
  | 'lengthAsEnd'
  | 'midnightAsStart'
  | 'skippedTime';

export interface InputFault {
  code: InputFaultCode;
  params?: Record<string, string | number>;
}

/** What typed text means: a value, null for an empty field, or why it cannot be read. */
export type Reading =
  { value: number | null; fault?: undefined } | { value: null; fault: InputFault };

export function unreadable(code: InputFaultCode, params?: InputFault['params']): Reading {
  return { value: null, fault: { code, params } };
}

/** The code points of zero in the scripts that phones put on their number pads. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

function latinDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero ? String(code - zero) : character;
}

/** Evens out what keyboards and pasted text vary: digit shapes, spaces, dashes and case. */
export function plainInput(text: string): string {
  // Normalising would turn "12²", a long press on the 2, into 122, and "1½" into 11/2.
  return withoutControls(text)
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[¹²³⁰⁴-⁹]/g, '^$&')
    .replace(/[’ʼ´`٬]/g, "'")
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u061c]/g, '')
    .replace(/[\u0660-\u1049]/g, latinDigit)
    .replace(/⁄/g, '/')
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
