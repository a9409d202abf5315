import { MILLI } from '../arithmetic';
import { type Reading, unreadable } from './reading';

// American tradespeople also write 1-1/2.
const FRACTION = /^([-+]? ?)(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)(\D*)$/;

/** Writes "1 1/2" as a decimal. Other text stays as it is. */
export function respellFraction(plain: string): string | Reading {
  const [, sign, whole = '0', above, below, unit] = FRACTION.exec(plain) ?? [];
  if (!above) return plain;
  // "11/2" is far more often 1 1/2 without its space than 5.5.
  if (Number(above) >= Number(below)) return unreadable('topHeavyFraction');
  const thousandths = (Number(above) * MILLI) / Number(below);
  if (!Number.isInteger(thousandths)) return unreadable('inexactFraction');
  // With a fourth decimal, no region takes the mark for grouping.
  return `${sign}${whole}.${String(thousandths).padStart(3, '0')}0${unit}`;
}
