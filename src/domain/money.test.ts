import { aMaterial, anExpense, aRecord } from '../../test/builders';
import { fc } from '../../test/properties';
import { minorDigits } from './currencies';
import { containedVat, lineTotal } from './money';
import { findProblems } from './record/problems';
import { recordTotals } from './record/totals';

it.each([
  [2_300, 85, 196],
  [2_300, -85, -196],
  [-2_300, 85, -196],
  [500, 1, 1],
  [500, -1, -1],
  [499, -1, 0],
])('%i thousandths at %i cents are %i cents', (quantity, unitPrice, total) => {
  expect(lineTotal(aMaterial({ quantity, unitPrice }), 'EUR')).toBe(total);
});

it('adds the printed lines, and works out no VAT on materials', () => {
  const materials = [1, 2, 3].map(() => aMaterial({ quantity: 2_300, unitPrice: 85 }));
  expect(recordTotals(aRecord({ materials }))).toMatchObject({ materials: 588, vat: 0 });
});

it('finds the VAT that a gross amount contains, line by line', () => {
  expect(containedVat(anExpense({ amount: 11_900, vatRate: 190_000 }))).toBe(1_900);
  expect(containedVat(anExpense({ amount: -11_900, vatRate: 190_000 }))).toBe(-1_900);
  expect(containedVat(anExpense({ amount: 108_875, vatRate: 88_750 }))).toBe(8_875);
  const expenses = [1, 2, 3].map(() => anExpense({ amount: 499, vatRate: 190_000 }));
  expect(recordTotals(aRecord({ expenses }))).toMatchObject({ expenses: 1_497, vat: 240 });
});

it('knows the minor units of each currency', () => {
  expect(['JPY', 'EUR', 'KWD'].map(minorDigits)).toEqual([0, 2, 3]);
});

it('refuses a line total over 99,999,999 whole units', () => {
  const atLimit = aMaterial({ quantity: 1_000, unitPrice: 9_999_999_900 });
  const over = aMaterial({ quantity: 1_001, unitPrice: -9_999_999_900 });
  const record = aRecord({ materials: [atLimit, over] });
  expect(recordTotals(record).materials).toBe(9_999_999_900);
  expect(findProblems(record).filter(({ rowId }) => rowId)).toMatchObject([
    { code: 'lineTooLarge', rowId: over.id },
  ]);
});

/** By quotient and remainder, which is not how the app rounds. */
function nearest(dividend: bigint, divisor: bigint): bigint {
  if (dividend < 0n) return -nearest(-dividend, divisor);
  return dividend / divisor + (2n * (dividend % divisor) >= divisor ? 1n : 0n);
}

const sum = (values: bigint[]) => Number(values.reduce((a, b) => a + b, 0n));

it('totals materials exactly', () => {
  const line = fc.record({
    quantity: fc.integer({ min: -9_999_999, max: 9_999_999 }),
    unitPrice: fc.integer({ min: -999_999, max: 999_999 }),
  });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 200 }), (lines) => {
      expect(recordTotals(aRecord({ materials: lines.map(aMaterial) })).materials).toBe(
        sum(lines.map((row) => nearest(BigInt(row.quantity) * BigInt(row.unitPrice), 1_000n))),
      );
    }),
  );
});

it('totals expenses and their VAT exactly, up to the largest amounts', () => {
  const line = fc.record({
    amount: fc.integer({ min: -99_999_999_000, max: 99_999_999_000 }),
    vatRate: fc.integer({ min: 0, max: 1_000_000 }),
  });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 200 }), (lines) => {
      const exact = lines.map((row) => [BigInt(row.amount), BigInt(row.vatRate)]);
      expect(
        recordTotals(aRecord({ currency: 'KWD', expenses: lines.map(anExpense) })),
      ).toMatchObject({
        expenses: sum(exact.map(([amount]) => amount)),
        vat: sum(exact.map(([amount, rate]) => nearest(amount * rate, 1_000_000n + rate))),
      });
    }),
  );
});
