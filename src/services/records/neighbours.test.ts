import { patchRow } from '@/domain/record/rows';

import { addClient, addFinal, addVehicle, aSegment, freshWorkspace } from '../../../test/workspace';
import { findNeighbours } from './neighbours';

it('finds the trips of the same vehicle that still have a corrected reading', async () => {
  const workspace = await freshWorkspace();
  const clientId = await addClient(workspace);
  const [van, car] = [await addVehicle(workspace), await addVehicle(workspace, { name: 'Car' })];
  const drive = (date: string, vehicleId: string, odoStart: number, odoEnd: number) =>
    addFinal(workspace, { clientId, date, segments: [aSegment({ vehicleId, odoStart, odoEnd })] });
  const earlier = await drive('2026-03-04', van, 100, 120);
  const own = await drive('2026-03-05', van, 120, 195);
  await drive('2026-03-05', car, 195, 199);
  const later = await drive('2026-03-06', van, 195, 210);
  const after = (patch: object) =>
    findNeighbours(workspace, own, patchRow(own, 'segments', own.segments[0]!.id, patch));

  expect(await after({ purpose: 'Survey' })).toEqual([]);
  expect(await after({ odoEnd: 186 })).toMatchObject([
    { recordId: later.id, field: 'odoStart', reading: 195 },
  ]);
  expect(await after({ odoStart: 121 })).toMatchObject([
    { recordId: earlier.id, field: 'odoEnd', reading: 120 },
  ]);
});
