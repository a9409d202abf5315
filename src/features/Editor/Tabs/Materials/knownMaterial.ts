import type { Formatter } from '@/domain/display/formatter';
import type { KnownMaterial } from '@/domain/habits';
import type { Material } from '@/domain/record/types';

/** A price in another currency is not carried over. */
export function materialFrom(
  known: KnownMaterial,
  currency: string,
): Pick<Material, 'name' | 'unit' | 'unitPrice'> {
  return {
    name: known.text,
    unit: known.unit,
    unitPrice: known.currency === currency ? known.unitPrice : null,
  };
}

export function materialLabel(known: KnownMaterial, currency: string, format: Formatter): string {
  const { name, unit, unitPrice } = materialFrom(known, currency);
  return unitPrice === null
    ? name
    : `${name} · ${format.money(unitPrice, currency)}${unit && `/${unit}`}`;
}
