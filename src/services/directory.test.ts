import { PRIVATE_CLIENT_ID } from '@/domain/directory';

import {
  addClient,
  addDraft,
  addFinal,
  addProject,
  addVehicle,
  aSegment,
  freshWorkspace,
  type TestWorkspace,
} from '../../test/workspace';
import {
  deleteEntry,
  loadDirectory,
  saveClient,
  saveProject,
  saveVehicle,
  setArchived,
} from './directory';
import { deleteRecord, voidRecord } from './records/commands';
import { loadHistory } from './records/history';
import { listRecords } from './records/lists';
import { loadSettings } from './settings';

const KINDS = ['client', 'project', 'vehicle'] as const;

let workspace: TestWorkspace;
let ids: Record<(typeof KINDS)[number], string>;

const job = () => ({
  clientId: ids.client,
  projectId: ids.project,
  segments: [1, 2].map(() => aSegment({ vehicleId: ids.vehicle })),
});
const nameClient = (name: string, id = ids.client) =>
  saveClient(workspace, { id, name, address: '', contactNote: '' });
const changeVehicle = (values = {}) =>
  saveVehicle(workspace, {
    id: ids.vehicle,
    name: 'Van',
    plate: '',
    startOdo: null,
    unit: 'km',
    isDefault: false,
    ...values,
  });

beforeEach(async () => {
  workspace = await freshWorkspace();
  const client = await addClient(workspace, 'Müller');
  ids = {
    client,
    project: await addProject(workspace, client),
    vehicle: await addVehicle(workspace),
  };
});

it('lists clients by name, whatever their case and accents', async () => {
  for (const name of ['zimmer', ' Ärzte  am Park ', 'Bauer']) await addClient(workspace, name);
  const { clients } = await loadDirectory(workspace);
  expect(clients.slice(1).map(({ name }) => name)).toEqual([
    'Ärzte am Park',
    'Bauer',
    'Müller',
    'zimmer',
  ]);
});

it('needs a name of at most 200 characters', async () => {
  await nameClient('x'.repeat(200));
  await expect(nameClient(' ')).rejects.toThrow('nameNeeded');
  await expect(nameClient('x'.repeat(201))).rejects.toMatchObject({
    code: 'tooLong',
    params: { limit: 200 },
  });
});

it('lets nothing change the built-in client', async () => {
  const entry = { kind: 'client', id: PRIVATE_CLIENT_ID } as const;
  await expect(nameClient('Mine', entry.id)).rejects.toThrow('builtInClient');
  await expect(addProject(workspace, entry.id)).rejects.toThrow('builtInClient');
  await expect(setArchived(workspace, { ...entry, archived: true })).rejects.toThrow(
    'builtInClient',
  );
  await expect(deleteEntry(workspace, entry)).rejects.toThrow('builtInClient');
});

describe.each(KINDS)('a %s', (kind) => {
  const listed = async () =>
    (await loadDirectory(workspace))[`${kind}s`].find(({ id }) => id === ids[kind]);

  it('counts final, draft and voided records as uses, and is archived instead', async () => {
    await addFinal(workspace, job());
    await addDraft(workspace, job());
    await voidRecord(workspace, (await addFinal(workspace, job())).id, 'Twice');
    const entry = { kind, id: ids[kind] };
    await expect(deleteEntry(workspace, entry)).rejects.toMatchObject({
      code: 'inUse',
      params: { count: 3 },
    });
    for (const archived of [true, false]) {
      await setArchived(workspace, { ...entry, archived });
      expect(await listed()).toMatchObject({ archived });
    }
  });

  it('leaves its new name in the history of final records, and can go once they have', async () => {
    const final = await addFinal(workspace, job());
    workspace.clock.advanceMinutes(1);
    await {
      client: () => nameClient('New'),
      project: () =>
        saveProject(workspace, { id: ids.project, clientId: ids.client, name: 'New', code: '' }),
      vehicle: () => changeVehicle({ name: 'New' }),
    }[kind]();
    const later = await addFinal(workspace, job());
    expect(await loadHistory(workspace, final.id)).toMatchObject([
      { entity: kind, field: 'name', newValue: [{ text: 'New' }] },
    ]);
    expect(await loadHistory(workspace, later.id)).toEqual([]);

    for (const { id } of [final, later]) await deleteRecord(workspace, id);
    await deleteEntry(workspace, { kind, id: ids[kind] });
    expect(await listed()).toBeUndefined();
  });
});

it('finds records under the new name of their client', async () => {
  await addFinal(workspace, job());
  await nameClient('Schröder');
  const found = async (search: string) =>
    (await listRecords(workspace, { filter: {}, search })).records.length;
  expect([await found('schroder'), await found('muller')]).toEqual([1, 0]);
});

describe('a vehicle', () => {
  it('keeps its unit once it is used', async () => {
    await changeVehicle({ unit: 'mi' });
    await addDraft(workspace, job());
    await expect(changeVehicle({ unit: 'km' })).rejects.toThrow('unitFixed');
  });

  it('stays the default until another is, or it is deleted', async () => {
    await changeVehicle({ isDefault: true });
    await changeVehicle({ id: 'second' });
    expect((await loadSettings(workspace))?.defaultVehicleId).toBe(ids.vehicle);
    await deleteEntry(workspace, { kind: 'vehicle', id: ids.vehicle });
    expect((await loadSettings(workspace))?.defaultVehicleId).toBeNull();
  });
});
