import { aMaterial, aRecord } from '../../../test/builders';
import { type Step, withOneMore, withQuantityStepped } from './materials';
import type { Material } from './types';

const socket = { name: 'Socket', unit: 'pcs', unitPrice: 420 };

it.each<[string, Partial<Material>[], (number | null)[]]>([
  ['no row', [], [1_000]],
  ['its row', [{ quantity: 1_500 }], [2_500]],
  ['its row, spelled and priced otherwise', [{ name: 'socket ', unitPrice: 399 }], [2_000]],
  ['a row in another unit', [{ unit: 'pack' }], [1_000, 1_000]],
  ['a return', [{ quantity: -1_000 }], [-1_000, 1_000]],
  ['a row without a quantity', [{ quantity: null }], [null, 1_000]],
])('adds one more of a known material, given %s', (_, rows, quantities) => {
  const materials = rows.map((row) => aMaterial({ ...socket, quantity: 1_000, ...row }));
  const after = withOneMore(aRecord({ materials }), 'new', socket);
  expect(after.materials.map(({ quantity }) => quantity)).toEqual(quantities);
});

it.each<[number, Step, number]>([
  [2_500, -1, 1_500],
  [-1_000, -1, -2_000],
  [1_000, -1, 1_000],
  [500, -1, 500],
  [-500, 1, -500],
  [9_999_999_000, 1, 9_999_999_000],
])('steps %i by %i to %i, never through zero or past the limit', (quantity, step, expected) => {
  const row = aMaterial({ quantity });
  const after = withQuantityStepped(aRecord({ materials: [row] }), row.id, step);
  expect(after.materials[0].quantity).toBe(expected);
});
