import { byId } from '../directory';
import { blankExpense } from './blankRows';
import { addRow, patchRow, removeRow } from './rows';
import type { Attachment, JobRecord } from './types';

/** Sets an expense's receipt, or with null takes it away. The earlier one goes. */
export function withReceipt(
  record: JobRecord,
  expenseId: string,
  receipt: Attachment | null,
): JobRecord {
  const earlierId = byId(record.expenses, expenseId)?.receiptId;
  const linked = patchRow(record, 'expenses', expenseId, { receiptId: receipt?.id ?? null });
  const cleared = earlierId ? removeRow(linked, 'attachments', earlierId) : linked;
  return receipt ? addRow(cleared, 'attachments', receipt) : cleared;
}

/** Adds a photo, or a receipt. That brings back an expense that has gone: customers see photos. */
export function withImage(record: JobRecord, image: Attachment, expenseId?: string): JobRecord {
  if (!expenseId) return addRow(record, 'attachments', { ...image, kind: 'photo' });
  const withExpense = byId(record.expenses, expenseId)
    ? record
    : addRow(record, 'expenses', blankExpense(expenseId));
  return withReceipt(withExpense, expenseId, { ...image, kind: 'receipt' });
}
