import { scaleRounded, sumOf } from '../arithmetic';
import { addDistances, inUnit, sumSegments, type DistanceSum } from '../distance';
import { containedVat, WHOLE_RATE } from '../money';
import { recordTotals } from '../record/totals';
import type { JobRecord, Segment } from '../record/types';

/** In minor units. */
export interface MoneySum {
  currency: string;
  /** Null where there is no material, which is not the same as material that costs nothing. */
  materials: number | null;
  expenses: number;
  /** The expenses by VAT rate, lowest first. */
  rates: { rate: number; gross: number; vat: number }[];
}

export interface RecordsSum {
  minutes: number;
  distance: DistanceSum;
  /** One for each currency in which anything was spent. */
  money: MoneySum[];
}

/** The groups keep the order in which each first occurs. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): [Key, [Item, ...Item[]]][] {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups];
}

function moneySum([currency, records]: [string, JobRecord[]]): MoneySum {
  const expenses = records.flatMap((record) => record.expenses);
  const rates = groupBy(expenses, ({ vatRate }) => vatRate ?? 0)
    .map(([rate, rows]) => ({
      rate,
      gross: sumOf(rows, ({ amount }) => amount),
      vat: sumOf(rows, containedVat),
    }))
    .sort((a, b) => a.rate - b.rate);
  return {
    currency,
    materials: records.some(({ materials }) => materials.length > 0)
      ? sumOf(records, (record) => recordTotals(record).materials)
      : null,
    expenses: sumOf(rates, ({ gross }) => gross),
    rates,
  };
}

export function sumRecords(records: readonly JobRecord[]): RecordsSum {
  const totals = records.map(recordTotals);
  const spending = records.filter((record) => record.materials.length + record.expenses.length > 0);
  return {
    minutes: sumOf(totals, ({ minutes }) => minutes),
    distance: addDistances(totals.map(({ distance }) => distance)),
    money: groupBy(spending, ({ currency }) => currency).map(moneySum),
  };
}

/** In millionths, rounded to a tenth of a percent. Null when nothing was driven. */
export function businessShare(segments: readonly Segment[]): number | null {
  const all = sumSegments(segments);
  const unit = all.km === 0 ? 'mi' : 'km';
  const business = sumSegments(segments.filter(({ tripClass }) => tripClass === 'business'));
  const [part, whole] = [inUnit(business, unit).milli, inUnit(all, unit).milli];
  return whole === 0 ? null : scaleRounded(part, 1_000, whole) * (WHOLE_RATE / 1_000);
}
