import { byId } from '../directory';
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

/** Adds an image as an expense's receipt. If there is no such expense, it is kept as a photo. */
export function withImage(record: JobRecord, image: Attachment, expenseId?: string): JobRecord {
  const expense = byId(record.expenses, expenseId);
  return expense
    ? withReceipt(record, expense.id, { ...image, kind: 'receipt' })
    : addRow(record, 'attachments', { ...image, kind: 'photo' });
}
