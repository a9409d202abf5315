import { addClient, addDraft, addVehicle, aSegment, freshWorkspace } from '../../../test/workspace';
import { saveProject } from '../directory';
import { listRecords } from './lists';

it('finds a record by the words that its user would type', async () => {
  const workspace = await freshWorkspace();
  const vehicleId = await addVehicle(workspace, { plate: 'HH-KL 482' });
  const clientId = await addClient(workspace, 'Weber', 'Lindenstraße 4');
  const projectId = 'roof';
  await saveProject(workspace, {
    id: projectId,
    clientId,
    name: 'Roof',
    code: '',
    site: 'Am Deich 7',
  });
  const { id } = await addDraft(workspace, {
    clientId,
    projectId,
    workText: 'Boiler serviced for Mrs Schroeder',
    segments: [aSegment({ vehicleId })],
  });
  await addDraft(workspace, { clientId: await addClient(workspace, 'Nowak'), workText: 'Boiler' });

  for (const search of [
    'Schröder',
    'boiler, weber',
    'boiler,weber.',
    'Lindenstr. 4',
    'HH-KL 482',
    'hhkl482',
    'deich',
  ]) {
    const { records } = await listRecords(workspace, { filter: {}, search });
    expect([search, records.map((record) => record.id)]).toEqual([search, [id]]);
  }
});
