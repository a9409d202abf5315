/** A little of everything that the app stores, written through its services. */
import { randomUUID } from 'node:crypto';

import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { withImage } from '@/domain/record/images';
import { sign } from '@/domain/record/signing';
import { storeImage } from '@/services/attachments';
import { saveVehicle } from '@/services/directory';
import { markBilled } from '@/services/exports/billing';
import { noteReading } from '@/services/logbook/commands';
import { lockMonth } from '@/services/logbook/locking';
import { SIMPLE_MODE } from '@/services/logbook/strictMode';
import { correctRecord } from '@/services/records/commands';
import { changeSettings } from '@/services/settings';

import {
  addClient,
  addDraft,
  addFinal,
  addProject,
  aMaterial,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  type TestWorkspace,
} from './workspace';

const png = (base64: string) => new Uint8Array(Buffer.from(base64, 'base64'));

/** Three PNGs of one pixel each. */
export const SAMPLE_IMAGES = {
  photo: png(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGPgW/oSAAJhAZ1J9NK9AAAAAElFTkSuQmCC',
  ),
  thumbnail: png(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgyloEAAGAAQ/6O7NkAAAAAElFTkSuQmCC',
  ),
  signature: png(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgYGAAAAAEAAH2FzhVAAAAAElFTkSuQmCC',
  ),
};

/** A corrected trip in a locked month, a signed combined record with a photo, and a draft. */
export async function addSampleData(workspace: TestWorkspace) {
  const clientId = await addClient(workspace, 'Müller & Łódź', 'Sample Street 1');
  const projectId = await addProject(workspace, clientId, 'Roof', 'R-1');
  await changeSettings(workspace, { companyName: 'Sample Roofing', proActive: true });
  const vehicleId = randomUUID();
  await saveVehicle(workspace, {
    id: vehicleId,
    name: 'Van',
    plate: 'SAMPLE 1',
    startOdo: 45_210,
    unit: 'km',
    isDefault: true,
    strictMode: { ...SIMPLE_MODE, mode: 'strict' },
  });

  const segment = aSegment({ vehicleId, odoStart: 45_210, odoEnd: 45_230 });
  const trip = await addFinal(workspace, {
    date: '2026-02-17',
    clientId: PRIVATE_CLIENT_ID,
    segments: [segment],
  });
  await correctRecord(
    workspace,
    { ...trip, segments: [{ ...segment, odoEnd: 45_228 }] },
    'Misread',
  );
  await noteReading(workspace, { vehicleId, readOn: '2026-02-28', reading: 45_228 });
  await lockMonth(workspace, { vehicleId, month: '2026-02' });
  // Pro belongs to a device. Without it, a restored copy equals this one in every column.
  await changeSettings(workspace, { proActive: false });

  const { photo, thumbnail, signature } = SAMPLE_IMAGES;
  const mime = 'image/png';
  const day = aRecord({
    clientId,
    projectId,
    orderRef: 'O-17',
    workText: 'Replaced the gutter.\nИванов said "fine" 👍',
    times: [aTimeEntry('08:00', '12:30', { breakMin: 30 })],
    materials: [aMaterial()],
    expenses: [anExpense()],
    segments: [aSegment({ vehicleId, odoStart: 45_228, odoEnd: 45_240 })],
  });
  const image = await storeImage(workspace, 'photo', { mime, bytes: photo, thumbnail });
  const combined = await addFinal(
    workspace,
    sign(withImage(day, { ...image, caption: 'Before' }), {
      id: randomUUID(),
      signerName: 'Sample Signer',
      drawing: await storeImage(workspace, 'signature', { mime, bytes: signature }),
      signedAt: workspace.clock.now(),
      party: null,
      hidPrices: false,
    }),
  );

  await markBilled(workspace, {});

  const work = await addDraft(workspace, {
    date: '2026-03-09',
    clientId,
    workText: 'Measured the roof',
    times: [aTimeEntry('13:00', '14:15', { date: '2026-03-09' })],
  });
  return { trip, combined, work, image };
}
