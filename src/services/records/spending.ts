import { and, eq, isNull } from 'drizzle-orm';

import { expenses, materials, records } from '@/db/schema';
import type { RecordFilter, Spending } from '@/domain/listing';
import { lineTotal } from '@/domain/money';

import type { Workspace } from '../workspace';
import { inStrides } from './strides';

/** One sum for each currency in which anything was spent. Voided records are left out. */
export async function sumSpending(
  workspace: Workspace,
  filter: RecordFilter,
  isAbandoned: () => boolean = () => false,
): Promise<Spending[]> {
  const sums = new Map<string, Spending>();
  const add = (currency: string, part: 'materials' | 'expenses', amount: number | null): void => {
    if (!amount) return;
    const sum = sums.get(currency) ?? { currency, materials: 0, expenses: 0 };
    sum[part] += amount;
    sums.set(currency, sum);
  };
  await inStrides(workspace, { filter, shouldStop: isAbandoned }, async (sql, inStride) => {
    const counted = and(inStride, isNull(records.voidedAt));
    const { currency } = records;
    const lines = await sql
      .select({ currency, quantity: materials.qtyMilli, unitPrice: materials.unitPrice })
      .from(records)
      .crossJoin(materials)
      .where(and(counted, eq(materials.recordId, records.id)));
    const receipts = await sql
      .select({ currency, amount: expenses.amountMinor })
      .from(records)
      .crossJoin(expenses)
      .where(and(counted, eq(expenses.recordId, records.id)));
    for (const line of lines) add(line.currency, 'materials', lineTotal(line, line.currency));
    for (const receipt of receipts) add(receipt.currency, 'expenses', receipt.amount);
  });
  return [...sums.values()];
}
