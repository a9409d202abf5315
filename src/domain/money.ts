import { MILLI, scaleRounded } from './arithmetic';
import { minorDigits } from './currencies';
import { LIMITS } from './limits';
import type { Expense, Material } from './record/types';

/** VAT rates are stored in millionths: 19% is 190,000. */
export const WHOLE_RATE = 1_000_000;

export function largestAmount(currency: string): number {
  return LIMITS.amount * 10 ** minorDigits(currency);
}

type Priced = Pick<Material, 'quantity' | 'unitPrice'>;

function uncappedTotal({ quantity, unitPrice }: Priced): number | null {
  return quantity === null || unitPrice === null ? null : scaleRounded(quantity, unitPrice, MILLI);
}

/** In minor units. Null while a factor is missing or the line is over the limit. */
export function lineTotal(material: Priced, currency: string): number | null {
  const total = uncappedTotal(material);
  return Math.abs(total ?? 0) > largestAmount(currency) ? null : total;
}

export function isLineTooLarge(material: Priced, currency: string): boolean {
  return uncappedTotal(material) !== lineTotal(material, currency);
}

/** The VAT that a gross amount contains, in minor units. */
export function containedVat({ amount, vatRate }: Expense): number | null {
  if (amount === null) return null;
  return scaleRounded(amount, vatRate ?? 0, WHOLE_RATE + (vatRate ?? 0));
}
