import { blankExpense } from '@/domain/record/blankRows';
import { addRow } from '@/domain/record/rows';
import { useSettings } from '@/store/api/settings';

import { useRecord } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';
import { useAddRow } from '../../hooks/useRowActions';

/** Adds an expense at the likeliest rate, and opens it. */
export function useAddExpense(): () => Promise<void> {
  const { expenses } = useRecord();
  const { defaultVat } = useSettings();
  const add = useAddRow('expenses');
  const { lastVatRate } = useHabits();
  const vatRate = defaultVat ?? expenses.at(-1)?.vatRate ?? lastVatRate ?? 0;

  return () =>
    add((record, id) => addRow(record, 'expenses', { ...blankExpense(id), vatRate }), 'category');
}
