import { shiftsOf } from '@/domain/record/time';
import { recordTotals } from '@/domain/record/totals';

import {
  addClient,
  addFinal,
  addProject,
  addVehicle,
  aMaterial,
  anAttachment,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  freshWorkspace,
  signedBy,
} from '../../../test/workspace';
import { changeSettings } from '../settings';
import { finalizeRecord, saveDraft } from './commands';
import { loadRecord } from './read';
import { repeatRecord } from './repeat';

async function repeatedDay() {
  const workspace = await freshWorkspace();
  const clientId = await addClient(workspace);
  const vehicleId = await addVehicle(workspace);
  const header = {
    clientId,
    projectId: await addProject(workspace, clientId),
    quoteRef: 'Q',
    orderRef: 'O',
    claimRef: 'C',
  };
  const day = aRecord({
    ...header,
    workText: 'New boiler',
    segments: [
      aSegment({ vehicleId, odoStart: 100, odoEnd: 112 }),
      aSegment({
        vehicleId,
        from: 'Site',
        to: 'Workshop',
        odoStart: 112,
        odoEnd: 125,
        tripClass: 'commute',
      }),
    ],
    times: [aTimeEntry('22:00', '25:30', { breakMin: 30 })],
    materials: [aMaterial()],
    expenses: [anExpense()],
    attachments: [anAttachment()],
  });
  const earlier = await addFinal(workspace, signedBy('Signer', day));
  await changeSettings(workspace, { currency: 'CHF' });
  workspace.clock.set('2026-07-01 00:10');
  return { workspace, header, earlier, draft: (await repeatRecord(workspace, earlier.id)).record };
}

it("makes today's draft with the client, project, references, routes and clock times", async () => {
  const { workspace, header, earlier, draft } = await repeatedDay();
  expect(draft).toMatchObject({
    ...header,
    type: 'combined',
    status: 'draft',
    date: '2026-07-01',
    currency: 'CHF',
  });
  expect(draft.segments).toMatchObject([
    { to: 'Site', purpose: 'Repair', distance: 12_000, vehicleId: earlier.segments[0].vehicleId },
    { to: 'Workshop', tripClass: 'commute', distance: 13_000 },
  ]);
  expect(shiftsOf(draft)).toEqual(shiftsOf(earlier));

  expect(await loadRecord(workspace, earlier.id)).toEqual(earlier);
});

it('copies no reading, work text, materials, expenses, photos or signature', async () => {
  const { draft } = await repeatedDay();
  expect(draft).toMatchObject({
    segments: [
      { odoStart: 125, odoEnd: null },
      { odoStart: null, odoEnd: null },
    ],
    workText: '',
    materials: [],
    expenses: [],
    attachments: [],
    signature: null,
  });
});

it('leaves a draft that is ready for Finalize', async () => {
  const { workspace, draft } = await repeatedDay();
  await saveDraft(workspace, null, draft);
  const { record } = await finalizeRecord(workspace, draft.id);
  expect(record.status).toBe('final');
  expect(recordTotals(record)).toMatchObject({ minutes: 180, distance: { km: 25_000 } });
});
