import { PRIVATE_CLIENT_ID } from '../directory';
import { withoutEmptyRows } from './rows';
import { recordTotals } from './totals';
import type { JobRecord } from './types';

/** Whether it holds anything that a client could be billed for. */
export function isBillable(draft: JobRecord): boolean {
  const record = withoutEmptyRows(draft);
  return (
    record.clientId !== PRIVATE_CLIENT_ID &&
    (record.materials.length > 0 ||
      record.expenses.some(({ ownCost }) => !ownCost) ||
      record.segments.some(({ tripClass }) => tripClass === 'business') ||
      recordTotals(record).minutes > 0)
  );
}
