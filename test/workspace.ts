/** A workspace on real encrypted SQLite, with a clock that a test moves. Importing it closes them. */
import { randomUUID } from 'node:crypto';

import { periodLocks, vehicles } from '@/db/schema';
import type { Vehicle } from '@/domain/directory';
import type { JobRecord } from '@/domain/record/types';
import type { Settings } from '@/domain/settings';
import { saveClient, saveProject } from '@/services/directory';
import { finalizeRecord, saveDraft } from '@/services/records/commands';
import { changeSettings, createSettings } from '@/services/settings';
import { openWorkspace } from '@/services/startup';
import type { Workspace } from '@/services/workspace';

import { aRecord, aVehicle } from './builders';
import { freshDevice } from './device';
import { testClock } from './testClock';

export * from './builders';
export { testClock };

export type TestWorkspace = Workspace & { clock: ReturnType<typeof testClock> };

let current: Workspace | null = null;

export async function closeWorkspace() {
  const closing = current;
  current = null;
  // The test may have closed it itself.
  await closing?.db.close().catch(() => undefined);
}

afterAll(closeWorkspace);

/** Opens whatever is on the device, as a launch of the app does. */
export async function reopenWorkspace({ clock = testClock() } = {}): Promise<TestWorkspace> {
  await closeWorkspace();
  const opened = await openWorkspace(clock);
  if (typeof opened === 'string') throw new Error(`The workspace did not open: ${opened}.`);
  current = opened;
  return { ...opened, clock };
}

/** A new phone, past the first screen: euros and kilometres, at 09:00 on `TODAY` in Berlin. */
export async function freshWorkspace(settings: Partial<Settings> = {}, clock = testClock()) {
  await closeWorkspace();
  freshDevice();
  const workspace = await reopenWorkspace({ clock });
  await createSettings(workspace, { currency: 'EUR', unit: 'km' });
  await changeSettings(workspace, { currency: 'EUR', ...settings });
  return workspace;
}

export async function addClient(workspace: Workspace, name = 'Müller', address = '') {
  const id = randomUUID();
  await saveClient(workspace, { id, name, address, contactNote: '' });
  return id;
}

export async function addProject(workspace: Workspace, clientId: string, name = 'Roof', code = '') {
  const id = randomUUID();
  await saveProject(workspace, { id, clientId, name, code });
  return id;
}

/** Written straight to its table, so that it may be strict or archived from the start. */
export async function addVehicle({ db }: Workspace, values: Partial<Vehicle> = {}) {
  const vehicle = aVehicle(values);
  await db.write((sql) => sql.insert(vehicles).values(vehicle));
  return vehicle.id;
}

/** Written straight to its table, with none of the checks that locking a month has. */
export async function addLock({ db, clock }: Workspace, vehicleId: string, month: string) {
  const lock = { id: randomUUID(), vehicleId, month, lockedAt: clock.now().at };
  await db.write((sql) => sql.insert(periodLocks).values(lock));
}

/** Moves the clock on by a minute, so that records of one day have an order. */
export async function addDraft(workspace: TestWorkspace, values: Partial<JobRecord> = {}) {
  const record = aRecord({ ...values, createdAt: workspace.clock.now().at });
  workspace.clock.advanceMinutes(1);
  await saveDraft(workspace, null, record);
  return record;
}

export async function addFinal(workspace: TestWorkspace, values: Partial<JobRecord>) {
  const { id } = await addDraft(workspace, values);
  const { record, problems } = await finalizeRecord(workspace, id);
  if (problems.length > 0) throw new Error(`Not finalized: ${JSON.stringify(problems)}`);
  return record;
}
