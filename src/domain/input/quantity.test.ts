import { aMaterial, aRecord } from '../../../test/builders';
import { GERMANY } from '../../../test/zones';
import { withUnread } from '../record/rows';
import { quantityKindIn, withUnit } from './quantity';

it.each([
  ['2 Stk', 'Stk.', 2_000],
  ['2 Stück', 'Stk.', 2_000],
  ['25m', 'm', 25_000],
  ['1,5 m²', 'm²', 1_500],
  ['1,5 qm', 'm²', 1_500],
  ['3 Rollen', 'rollen', 3_000],
  ['3x', 'm', 3_000],
  ['25 cm', 'm', 'wrongUnit'],
  ['25 m²', 'm', 'wrongUnit'],
  ['25 m', '', 'unitMissing'],
  ['0 m', 'm', 'notZero'],
  ['1 1/2 m', 'm', 1_500],
  ['½kg', 'kg', 500],
  ['-2 Stk', 'Stk.', -2_000],
  ['12²', 'm²', 'notANumber'],
  ['2x3', '', 'notANumber'],
  ['2 m 50', 'm', 'notANumber'],
])('reads %j in a row of %j as %s', (text, unit, expected) => {
  const { value, fault } = quantityKindIn(unit).read(text, GERMANY);
  expect(fault?.code ?? value).toBe(expected);
});

it('takes a refused quantity once its unit is chosen', () => {
  const row = aMaterial({ quantity: null, unit: '' });
  const record = withUnread(aRecord({ materials: [row] }), row.id, 'quantity', '25 m');
  expect(withUnit(record, row.id, { unit: 'kg' }, GERMANY).unread).toEqual(record.unread);
  const taken = withUnit(record, row.id, { unit: 'm' }, GERMANY);
  expect([taken.materials[0].quantity, taken.unread]).toEqual([25_000, {}]);
});
