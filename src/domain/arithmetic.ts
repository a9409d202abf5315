/** Distances and quantities are stored in thousandths. */
export const MILLI = 1_000;

/** a × b ÷ divisor in exact integers, with halves rounded away from zero. */
export function scaleRounded(a: number, b: number, divisor: number): number {
  return divideRounded(BigInt(a) * BigInt(b), BigInt(divisor));
}

export function divideRounded(dividend: bigint, divisor: bigint): number {
  const half = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + half) / (2n * divisor));
}

export function sumOf<Item>(items: readonly Item[], value: (item: Item) => number | null): number {
  return items.reduce((sum, item) => sum + (value(item) ?? 0), 0);
}
