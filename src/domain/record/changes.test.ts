import { aMaterial, aRecord, aSegment, aTimeEntry, aVehicle } from '../../../test/builders';
import { BERLIN } from '../../../test/zones';
import { changesBetween } from './changes';
import { moveRow, patchRow } from './rows';
import { moveToDate } from './time';
import type { JobRecord } from './types';

const twins = [aVehicle(), aVehicle()];
const directory = { clients: [], projects: [], vehicles: twins, locks: [] };
const drive = aSegment({ odoStart: 45_210, odoEnd: 45_230, vehicleId: twins[0].id });
const before = aRecord({
  segments: [drive, aSegment({ to: 'Depot' })],
  times: [aTimeEntry('08:00', '12:00')],
  materials: [aMaterial()],
});
const changed = (after: JobRecord, from = before) =>
  changesBetween(from, after, directory).map(
    ({ kind, entity, field }) => `${kind} ${entity} ${field}`,
  );

it('shows 20 and 18 when 45,210–45,230 is changed to end at 45,228', () => {
  const after = patchRow(before, 'segments', drive.id, { odoEnd: 45_228 });
  expect(changesBetween(before, after, directory)).toMatchObject([
    { field: 'odoEnd', oldValue: [{ reading: 45_230 }], newValue: [{ reading: 45_228 }] },
    {
      field: 'distance',
      oldValue: [{ distance: { milli: 20_000, unit: 'km' } }],
      newValue: [{ distance: { milli: 18_000, unit: 'km' } }],
    },
  ]);
});

it('lists added, removed and reordered rows', () => {
  const after = { ...moveRow(before, 'segments', 0, 1), materials: [aMaterial({ name: 'Fuse' })] };
  expect(changed(after)).toEqual(['edit segment order', 'remove material row', 'add material row']);
});

it('takes a removed row for no change of order', () => {
  expect(changed({ ...before, segments: before.segments.slice(1) })).toEqual([
    'remove segment row',
  ]);
});

it('lists a new date once, without the times that moved along', () => {
  expect(changed(moveToDate(before, '2026-07-01', BERLIN))).toEqual(['edit record date']);
});

it('tells apart two vehicles of the same name', () => {
  const after = patchRow(before, 'segments', drive.id, { vehicleId: twins[1].id });
  expect(changed(after)).toEqual(['edit segment vehicleId']);
});

it('tells apart the two occurrences of a repeated time', () => {
  const date = '2026-10-25';
  const first = aRecord({ date, times: [aTimeEntry('01:00', '02:30', { date })] });
  const end = { at: Date.parse('2026-10-25T01:30Z'), offset: 60 };
  expect(changed(patchRow(first, 'times', first.times[0].id, { end }), first)).toEqual([
    'edit time end',
    'edit time length',
  ]);
});
