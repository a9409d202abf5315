import { PRIVATE_CLIENT_ID } from '../directory';
import { withoutEmptyRows } from './rows';
import { recordTotals } from './totals';
import type { JobRecord } from './types';

/** Whether a billing preparation has a line for it. */
export function isBillable(draft: JobRecord): boolean {
  const record = withoutEmptyRows(draft);
  return (
    record.clientId !== PRIVATE_CLIENT_ID &&
    (record.materials.length + record.expenses.length > 0 ||
      record.segments.some(({ tripClass }) => tripClass === 'business') ||
      recordTotals(record).minutes > 0)
  );
}
