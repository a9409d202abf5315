import { anExpense, aRecord } from '../../../test/builders';
import type { KnownCategory } from '../habits';
import { blankExpense } from './blankRows';
import { withCategory } from './ownCost';

/** Types a category letter by letter into the last expense. */
function ownAfterTyping(
  category: string,
  expenses = [blankExpense('new')],
  known: KnownCategory[] = [],
) {
  let record = aRecord({ expenses });
  for (let length = 0; length <= category.length; length += 1)
    record = withCategory(record, expenses.at(-1)!.id, category.slice(0, length), known);
  return record.expenses.at(-1)!.ownCost;
}

it.each(['Fuel', 'Meals', 'Tools', 'Tanken', 'Verpflegung', 'Werkzeug', 'my lunch', ' FRÜHSTÜCK'])(
  'starts "%s" as an own cost',
  (category) => {
    expect(ownAfterTyping(category)).toBe(true);
  },
);

it.each(['Parking', 'Toll', 'Tool hire', 'Gas bottle', 'Aufmessen'])(
  'passes "%s" on',
  (category) => {
    expect(ownAfterTyping(category)).toBe(false);
  },
);

it('follows a category’s last choice, which a row of version 1 never made', () => {
  const fuel = (ownCost: boolean | null) => [{ text: 'Fuel', key: 'fuel', vatRate: null, ownCost }];
  expect(ownAfterTyping('Fuel', undefined, fuel(false))).toBe(false);
  expect(ownAfterTyping('Fuel', undefined, fuel(null))).toBe(true);
  expect(ownAfterTyping('parking', [anExpense({ ownCost: true }), blankExpense('new')])).toBe(true);
});

it('never passes on an own cost because its category is typed or reworded', () => {
  expect(ownAfterTyping('Parking', [{ ...blankExpense('new'), ownCost: true }])).toBe(true);
  expect(ownAfterTyping('Pizza', [anExpense({ category: 'Meals', ownCost: true })])).toBe(true);
});
