import { createHash } from 'node:crypto';

export interface Random {
  /** From `low` to `high`, both included. */
  between(low: number, high: number): number;
  chance(share: number): boolean;
  /** Below `count`, and mostly low: a few favourites and a long tail. */
  skewed(count: number): number;
  pick<Item>(items: readonly Item[]): Item;
  id(): string;
}

/** The same name always gives the same sequence. */
export function randomFor(name: string): Random {
  let block = createHash('sha512').update(name).digest();
  let offset = 0;
  const bytes = (count: number): typeof block => {
    if (offset + count > block.length) {
      block = createHash('sha512').update(block).digest();
      offset = 0;
    }
    offset += count;
    return block.subarray(offset - count, offset);
  };
  const fraction = (): number => bytes(4).readUInt32BE() / 2 ** 32;
  const skewed = (count: number): number => Math.floor(fraction() ** 2 * count);
  return {
    between: (low, high) => low + Math.floor(fraction() * (high - low + 1)),
    chance: (share) => fraction() < share,
    skewed,
    pick: (items) => items[skewed(items.length)],
    id: () =>
      bytes(16)
        .toString('hex')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
