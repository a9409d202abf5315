import type { Day as Weekday } from 'date-fns';

/** How the device's region writes numbers and times. */
export interface Region {
  /** The region's own locale, such as de-DE, for currency signs and numeric dates. */
  locale: string;
  /** ISO 3166 code. */
  country: string | null;
  decimalMark: string;
  groupMark: string;
  hour12: boolean;
  weekStartsOn: Weekday;
}

/** Android's tags may end in preferences of their own, and Intl throws on a second set. */
export function withLatinDigits(locale: string): string {
  return `${locale.split('-u-')[0]}-u-ca-gregory-nu-latn`;
}
