import type { ReactElement } from 'react';

import { FieldPair } from '@/components/molecules/FieldPair';
import { LabelledFigure } from '@/components/molecules/LabelledFigure';
import { ToggleRow } from '@/components/molecules/ListRow';
import { phraseOffers, stockPhrases } from '@/components/molecules/phraseOffers';
import { Offers } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import { byId } from '@/domain/directory';
import { type Phrase, withUsualRate } from '@/domain/habits';
import { moneyKind, rateKind } from '@/domain/input/kinds';
import { containedVat } from '@/domain/money';
import { withCategory } from '@/domain/record/ownCost';
import { patchRow } from '@/domain/record/rows';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/api/settings';
import { useAppDispatch } from '@/store/hooks';
import { imagesArrived } from '@/store/images';

import { type RowPlace, RowText, RowValue } from '../../components/RowFields';
import { RowSheet } from '../../components/RowSheet';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';
import { ReceiptField } from './ReceiptField';

function ExpenseFields({ place }: { place: RowPlace }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { expenses, currency } = useRecord();
  const { edit, goTo } = useEditor();
  const { categories } = useHabits();
  // A default that the user has set outranks what earlier expenses had.
  const hasDefault = useSettings().defaultVat !== null;
  const expense = byId(expenses, place.rowId);
  // A removed row is gone a moment before its sheet.
  if (!expense) return null;

  const setCategory = (category: string): Promise<boolean> =>
    edit((record) => {
      const named = withCategory(record, place.rowId, category, categories);
      return hasDefault ? named : withUsualRate(named, place.rowId, categories);
    });
  const take = async ({ text }: Phrase): Promise<void> => {
    if (await setCategory(text)) goTo({ ...place, field: 'amount' });
  };
  const setRate = (vatRate: number): Promise<boolean> =>
    edit((record) => patchRow(record, 'expenses', place.rowId, { vatRate }));
  const otherRates = [...new Set(categories.flatMap(({ vatRate }) => vatRate ?? []))].filter(
    (rate) => rate !== expense.vatRate,
  );

  return (
    <>
      <RowText
        place={place}
        field="category"
        next="amount"
        value={expense.category}
        onChangeText={(text) => void setCategory(text)}
        showOffers={expense.category === ''}
        offers={
          <Offers
            offers={phraseOffers(
              [...categories, ...stockPhrases(t('money.commonCategories'))],
              expense.category,
              take,
            )}
          />
        }
      />
      <FieldPair>
        <RowValue
          place={place}
          field="amount"
          next="vatRate"
          kind={moneyKind(currency)}
          unit={currency}
          value={expense.amount}
        />
        <RowValue
          place={place}
          field="vatRate"
          kind={rateKind}
          unit="%"
          value={expense.vatRate}
          showOffers
          offers={
            <Offers
              offers={otherRates.map((rate) => ({
                label: format.rate(rate),
                take: () => setRate(rate),
              }))}
            />
          }
        />
      </FieldPair>
      <ToggleRow
        className="-mx-3"
        title={t('field.ownCost')}
        hint={t('exports.ownCostHint')}
        isOn={expense.ownCost}
        onChange={(ownCost) =>
          edit((record) => patchRow(record, 'expenses', place.rowId, { ownCost }))
        }
      />
      <ReceiptField expense={expense} />
    </>
  );
}

function ContainedVat({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { expenses, currency } = useRecord();
  const expense = byId(expenses, id);
  const minor = (expense && containedVat(expense)) ?? 0;
  return <LabelledFigure label={t('money.vatContained')} text={format.money(minor, currency)} />;
}

/** Its parts read the row for themselves, so a keystroke does not redraw the sheet around them. */
export function ExpenseSheet({ id }: { id: string }): ReactElement {
  const place: RowPlace = { section: 'expenses', rowId: id };
  const dispatch = useAppDispatch();
  // Without its receipt the expense may look empty, and an empty row goes with its sheet.
  const awaitReceipt = (): Promise<boolean> => dispatch(imagesArrived(id)).then(() => true);
  return (
    <RowSheet place={place} beforeClose={awaitReceipt} result={<ContainedVat id={id} />}>
      <ExpenseFields place={place} />
    </RowSheet>
  );
}
