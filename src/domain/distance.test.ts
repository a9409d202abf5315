import { aMaterial, aRecord, aSegment } from '../../test/builders';
import { fc } from '../../test/properties';
import { US } from '../../test/zones';
import { createFormatter } from './display/formatter';
import { segmentDistance, sumSegments } from './distance';
import { findProblems } from './record/problems';
import { moveRow } from './record/rows';
import { distanceByClass, recordTotals } from './record/totals';
import type { Segment } from './record/types';

const format = createFormatter(US, 'en', 'km');
const problemsOf = (values: Partial<Segment>) =>
  findProblems(aRecord({ clientId: 'client', segments: [aSegment(values)] })).map(
    ({ code, field }) => `${code} ${field}`,
  );

it('keeps miles as miles: a hundred trips of 12 mi are 1,200 mi', () => {
  const trips = Array.from({ length: 100 }, () => aSegment({ unit: 'mi' }));
  expect(format.distanceSum(sumSegments(trips))).toBe('1,200 mi');
});

it('converts mixed units once, at the end', () => {
  const mixed = [aSegment({ distance: 10_000 }), aSegment({ distance: 10_000, unit: 'mi' })];
  expect(format.distanceSum(sumSegments(mixed))).toBe('26.09 km');
  expect(format.distanceSum(sumSegments(Array(100).fill(mixed).flat()))).toBe('2,609.34 km');
  expect(createFormatter(US, 'en', 'mi').distanceSum(sumSegments(mixed))).toBe('16.21 mi');
});

it('lets two readings win over a distance entered by hand', () => {
  const distanceOf = (odoEnd: number | null) =>
    segmentDistance(aSegment({ odoStart: 45_210, odoEnd, distance: 5_000 }));
  expect([45_230, 45_210, 45_200, null].map(distanceOf)).toEqual([20_000, 0, null, 5_000]);
});

it.each<[Partial<Segment>, string[]]>([
  [{ distance: 2_000_000 }, []],
  [{ distance: 2_000_100 }, ['distanceTooLong distance']],
  [{ distance: null }, ['fieldMissing distance']],
  [{ distance: null, odoStart: 10 }, ['fieldMissing odoEnd']],
  [{ odoStart: 10, odoEnd: 10 }, []],
  [{ odoStart: 10, odoEnd: 9 }, ['readingsReversed odoEnd']],
  [{ odoStart: 0, odoEnd: 2_000 }, []],
  [{ odoStart: 0, odoEnd: 2_001 }, ['longUnconfirmed odoEnd']],
  [{ odoStart: 0, odoEnd: 2_001, confirmedDistance: 2_001_000 }, []],
  [{ odoStart: 0, odoEnd: 20_010, confirmedDistance: 2_001_000 }, ['longUnconfirmed odoEnd']],
  [
    { from: '', to: ' ', purpose: '' },
    ['fieldMissing from', 'fieldMissing to', 'fieldMissing purpose'],
  ],
  [{ from: '', to: '', purpose: '', tripClass: 'private' }, []],
])('a segment with %j has the problems %j', (values, expected) => {
  expect(problemsOf(values)).toEqual(expected);
});

it('counts all three classes, and gives the part of each', () => {
  const segments = (['private', 'business', 'commute', 'business'] as const).map((tripClass) =>
    aSegment({ tripClass }),
  );
  expect(sumSegments(segments).km).toBe(48_000);
  expect(distanceByClass(segments).map(([name, { km }]) => [name, km])).toEqual([
    ['business', 24_000],
    ['commute', 12_000],
    ['private', 12_000],
  ]);
});

it('keeps 12 km and 8 km at 20 km when the second is dragged above the first', () => {
  const [first, second] = [aSegment(), aSegment({ distance: 8_000 })];
  const moved = moveRow(aRecord({ segments: [first, second] }), 'segments', 1, 0);
  expect(moved.segments).toEqual([second, first]);
  expect(format.distanceSum(recordTotals(moved).distance)).toBe('20 km');
});

it('changes only the order when rows move, never a row or a total', () => {
  const reading = fc.option(fc.nat(9_999_999));
  const segment = fc.record({
    odoStart: reading,
    odoEnd: reading,
    distance: fc.option(fc.nat(2_000_000)),
    unit: fc.constantFrom('km', 'mi'),
  });
  const material = fc.record({ quantity: fc.nat(99_999), unitPrice: fc.nat(99_999) });
  const place = fc.integer({ min: -1, max: 10 });
  const moves = fc.array(fc.tuple(fc.constantFrom('segments', 'materials'), place, place));
  fc.assert(
    fc.property(fc.array(segment), fc.array(material), moves, (segments, materials, steps) => {
      const record = aRecord({
        segments: segments.map(aSegment),
        materials: materials.map(aMaterial),
      });
      const moved = steps.reduce((next, step) => moveRow(next, ...step), record);
      expect(recordTotals(moved)).toEqual(recordTotals(record));
      expect(new Set(moved.segments)).toEqual(new Set(record.segments));
    }),
  );
});
