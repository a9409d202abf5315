export type InputFaultCode =
  | 'notANumber'
  | 'unfinished'
  | 'ambiguous'
  | 'wrongUnit'
  | 'wholeNumbersOnly'
  | 'tooManyDecimals'
  | 'aboveZero'
  | 'notNegative'
  | 'tooLarge'
  | 'notATime'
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

/** Evens out what keyboards and pasted text vary: digit shapes, spaces, dashes and case. */
export function plainInput(text: string): string {
  return text
    .replace(/[’ʼ´`٬]/g, "'")
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u061c]/g, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, ',')
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
