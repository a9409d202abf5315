import { memo, type ReactElement } from 'react';

import { GlyphDisc } from '@/components/atoms/Glyph';
import { PillButton } from '@/components/atoms/PillButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FormScroll } from '@/components/molecules/FormScroll';
import { NearRows } from '@/components/molecules/NearRows';
import { byId } from '@/domain/directory';
import type { Expense } from '@/domain/record/types';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';

import { AfterPaint } from '../../components/AfterPaint';
import { RowCard } from '../../components/RowCard';
import { useRecord, useTarget } from '../../hooks/editorContext';
import { ExpenseSheet } from './ExpenseSheet';
import { useAddExpense } from './useAddExpense';

const ExpenseCard = memo(function ExpenseCard({
  expense,
  currency,
}: {
  expense: Expense;
  currency: string;
}): ReactElement {
  const line = useRowText().expense(expense, currency);
  const disc = (
    <GlyphDisc
      name={expense.receiptId ? 'receipt-text-check-outline' : 'cash'}
      tone={expense.receiptId ? 'success' : 'info'}
      size={36}
    />
  );
  return <RowCard section="expenses" rowId={expense.id} leading={disc} {...line} />;
});

export function ExpenseCards(): ReactElement {
  const { expenses, currency } = useRecord();
  return (
    <NearRows
      rows={expenses}
      lineHeight={66}
      renderRow={(expense) => <ExpenseCard expense={expense} currency={currency} />}
    />
  );
}

function ExpenseRows(): ReactElement {
  const { t } = useTranslation();
  const { expenses } = useRecord();
  const addExpense = useAddExpense();

  return (
    <>
      {expenses.length === 0 && (
        <EmptyState
          icon="receipt-text-outline"
          title={t('money.noExpenses')}
          help={t('money.noExpensesHelp')}
        />
      )}
      <ExpenseCards />
      <PillButton kind="soft" icon="plus" label={t('money.addExpense')} onPress={addExpense} />
    </>
  );
}

export function OpenExpense(): ReactElement | null {
  const open = byId(useRecord().expenses, useTarget().rowId);
  return open ? <ExpenseSheet key={open.id} id={open.id} /> : null;
}

export function ExpensesPane(): ReactElement {
  return (
    <FormScroll>
      <AfterPaint>
        <ExpenseRows />
      </AfterPaint>
      <OpenExpense />
    </FormScroll>
  );
}
