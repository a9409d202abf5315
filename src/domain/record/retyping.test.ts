import { aMaterial, aRecord, aSegment, aTimeEntry } from '../../../test/builders';
import { otherTypeFor, withType } from './retyping';

const times = [aTimeEntry('8:00', '12:00')];
const segments = [aSegment()];

it.each([
  [{ type: 'work', times }, 'combined'],
  [{ type: 'trip', segments, status: 'final' }, 'combined'],
  [{ type: 'combined', times }, 'work'],
  [{ type: 'combined', segments }, 'trip'],
  [{ type: 'combined', segments, materials: [aMaterial()] }, null],
  [{ type: 'combined', segments, workText: 'Fuse' }, null],
  [{ type: 'combined', times, status: 'final' }, 'work'],
  [{ type: 'combined' }, null],
] as const)('offers a type only where nothing is lost (%#)', (values, type) => {
  expect(otherTypeFor(aRecord({ workText: '', ...values }))).toBe(type);
});

it('refuses a type that would hide rows', () => {
  const day = aRecord({ type: 'combined', times, segments });
  expect(withType(day, 'work')).toBe(day);
});
