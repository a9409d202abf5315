import { sumOf } from '../arithmetic';
import { addDistances, type DistanceSum } from '../distance';
import { groupBy } from '../grouping';
import { addKindSums, type KindSum, WORK } from '../record/hoursKinds';
import { type CopiedTime, type CustomerCopy, hasPrices } from './customerCopy';

/** In minor units. */
export interface MoneySum {
  currency: string;
  /** Null where no material has a price, which is not the same as material that costs nothing. */
  materials: number | null;
  expenses: number;
  /** The expenses by VAT rate, lowest first. */
  rates: { rate: number; gross: number; vat: number }[];
}

export interface RecordsSum {
  minutes: number;
  kinds: KindSum[];
  distance: DistanceSum;
  /** One for each currency in which anything was spent. */
  money: MoneySum[];
}

function moneySum([currency, copies]: [string, CustomerCopy[]]): MoneySum {
  const rates = groupBy(
    copies.flatMap((copy) => copy.expenses),
    ({ vatRate }) => vatRate,
  )
    .map(([rate, rows]) => ({ rate, gross: sumAmounts(rows), vat: sumOf(rows, ({ vat }) => vat) }))
    .sort((a, b) => a.rate - b.rate);
  return {
    currency,
    materials: copies.some(hasPrices) ? sumAmounts(copies.flatMap((copy) => copy.materials)) : null,
    expenses: sumOf(rates, ({ gross }) => gross),
    rates,
  };
}

export function sumAmounts(rows: readonly { amount: number | null }[]): number {
  return sumOf(rows, ({ amount }) => amount);
}

export function sumMinutes(times: readonly CopiedTime[]): number {
  return sumOf(times, ({ minutes }) => minutes);
}

export function sumKinds(times: readonly CopiedTime[]): KindSum[] {
  return addKindSums(times.map(({ kind, minutes }) => ({ kind, minutes: minutes ?? 0 })));
}

/** Whoever never picks a kind of hours reads nothing about kinds. */
export function namesKinds(times: readonly { kind: string }[]): boolean {
  return times.some(({ kind }) => kind !== WORK);
}

export function sumCopies(copies: readonly CustomerCopy[]): RecordsSum {
  const times = copies.flatMap((copy) => copy.times);
  const spending = copies.filter((copy) => hasPrices(copy) || copy.expenses.length > 0);
  return {
    minutes: sumMinutes(times),
    kinds: sumKinds(times),
    distance: addDistances(copies.map(({ distance }) => distance)),
    money: groupBy(spending, ({ currency }) => currency).map(moneySum),
  };
}
