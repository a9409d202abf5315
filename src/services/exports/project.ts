import { customerCopies, ownCopies } from '@/domain/exports/copies';
import type { CustomerCopy } from '@/domain/exports/customerCopy';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';

import type { Workspace } from '../workspace';
import type { ExportPlan, Step } from './plan';
import { readRecordPages } from './selection';

/** The records as the project summary's reader may see them. */
function projectCopies(
  records: readonly JobRecord[],
  { isForCustomer, context }: ExportPlan,
): CustomerCopy[] {
  return (isForCustomer ? customerCopies : ownCopies)(records, context);
}

/** For totals, which need none of the long texts. */
export async function loadProjectFigures(
  { db }: Workspace,
  plan: ExportPlan,
  step: Step,
): Promise<CustomerCopy[]> {
  const copies: CustomerCopy[] = [];
  for (const page of await db.read((sql) => readRecordPages(sql, plan.request))) {
    const found = projectCopies(await db.read(page), plan);
    copies.push(...found.map((copy) => ({ ...copy, workText: '' })));
    await step(copies.length, plan.count);
  }
  if (copies.length === 0) throw new Refusal('nothingToExport');
  return copies;
}
