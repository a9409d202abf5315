import { and, count, eq, inArray, or, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';

import { wholeRows } from '@/db/jsonRows';
import { inList, prepared, type Slots } from '@/db/prepared';
import {
  clients,
  corrections,
  periodLocks,
  projects,
  records,
  settings,
  tripSegments,
  vehicles,
} from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import {
  type Client,
  clientSearchText,
  type Directory,
  type DirectoryKind,
  PRIVATE_CLIENT_ID,
  type Project,
  projectSearchText,
  type Vehicle,
} from '@/domain/directory';
import { type Change, textValue } from '@/domain/record/history';
import { assertShortEnough } from '@/domain/record/lifecycle';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';
import { isBlank, tidyLine } from '@/domain/text';

import { assertModeAllows, hasLocks, SIMPLE_MODE, type StrictMode } from './logbook/strictMode';
import { matchesFilter } from './records/filters';
import { appendHistory } from './records/history';
import type { Workspace } from './workspace';

export interface DirectoryEntry {
  kind: DirectoryKind;
  id: string;
}

export type ClientInput = Pick<Client, 'id' | 'name' | 'address' | 'contactNote'>;
export type ProjectInput = Pick<Project, 'id' | 'clientId' | 'name' | 'code'> &
  Partial<Pick<Project, 'site'>>;
export type VehicleInput = Pick<Vehicle, 'id' | 'name' | 'plate' | 'startOdo' | 'unit'> & {
  isDefault: boolean;
  /** Left out, it stays as it is. */
  strictMode?: StrictMode;
};

const TABLES = { client: clients, project: projects, vehicle: vehicles };

export async function readDirectory(sql: Sql): Promise<Directory> {
  return {
    clients: await sql.select().from(clients).orderBy(clients.searchText),
    projects: await sql.select().from(projects).orderBy(projects.searchText),
    vehicles: await sql.select().from(vehicles).orderBy(vehicles.name),
    locks: await sql.select().from(periodLocks),
  };
}

const selectNamed = prepared(
  (sql, { clientIds, projectIds }: Slots<{ clientIds: string; projectIds: string }>) =>
    sql
      .select({
        clients: wholeRows(clients, inList(clients.id, clientIds)),
        projects: wholeRows(projects, inList(projects.id, projectIds)),
        vehicles: wholeRows(vehicles),
      })
      .from(settings),
);

/** Only the entries that these records point to, however many the years have added. */
export async function readNamedBy(sql: Sql, named: JobRecord[]): Promise<Omit<Directory, 'locks'>> {
  const [found] = await selectNamed(sql, {
    clientIds: JSON.stringify(named.map(({ clientId }) => clientId)),
    projectIds: JSON.stringify(named.map(({ projectId }) => projectId)),
  });
  if (!found) throw new Refusal('notFound');
  return found;
}

export function loadDirectory({ db }: Workspace): Promise<Directory> {
  return db.read(readDirectory);
}

function usedBy({ kind, id }: DirectoryEntry): SQL | undefined {
  if (kind !== 'vehicle') return eq(kind === 'client' ? records.clientId : records.projectId, id);
  const driven = new QueryBuilder({ casing: 'snake_case' })
    .select({ id: tripSegments.recordId })
    .from(tripSegments)
    .where(eq(tripSegments.vehicleId, id));
  const withdrawn = new QueryBuilder({ casing: 'snake_case' })
    .select({ id: corrections.recordId })
    .from(corrections)
    .where(eq(corrections.entityId, id));
  return or(inArray(records.id, driven), inArray(records.id, withdrawn));
}

async function countUses(sql: Sql, entry: DirectoryEntry, only?: SQL): Promise<number> {
  const [row] = await sql
    .select({ uses: count() })
    .from(records)
    .where(and(usedBy(entry), only));
  return row?.uses ?? 0;
}

/** Drafts and voided records count too. */
export function loadUseCount({ db }: Workspace, entry: DirectoryEntry): Promise<number> {
  return db.read((sql) => countUses(sql, entry));
}

function assertEditable(id: string): void {
  if (id === PRIVATE_CLIENT_ID) throw new Refusal('builtInClient');
}

function checkedName(name: string, ...otherLines: string[]): string {
  if (isBlank(name)) throw new Refusal('nameNeeded');
  assertShortEnough([name, ...otherLines]);
  return tidyLine(name);
}

/** What documents print of a client, a project or a vehicle. */
const PRINTED_FIELDS = ['name', 'address', 'code', 'site', 'plate'] as const;
type Printed = Partial<Record<(typeof PRINTED_FIELDS)[number], string>>;

/** Final records show the present wording, so a new one must leave a trace. */
async function noteChanges(
  workspace: Workspace,
  sql: Sql,
  entry: DirectoryEntry,
  [before, after]: [Printed | undefined, Printed],
): Promise<void> {
  if (!before) return;
  const changes = PRINTED_FIELDS.filter((field) => before[field] !== after[field]).map(
    (field): Change => ({
      kind: 'edit',
      entity: entry.kind,
      entityId: entry.id,
      subject: '',
      field,
      oldValue: textValue(before[field]),
      newValue: textValue(after[field]),
    }),
  );
  if (changes.length === 0) return;
  if ((await countUses(sql, entry, matchesFilter({ status: 'final' }))) === 0) return;
  await appendHistory(sql, { recordId: null, changes, reason: '', at: workspace.clock.now() });
}

export async function saveClient(
  workspace: Workspace,
  { id, ...input }: ClientInput,
): Promise<void> {
  assertEditable(id);
  const name = checkedName(input.name, input.address, input.contactNote);
  const values = {
    name,
    address: tidyLine(input.address),
    contactNote: input.contactNote.trim(),
    searchText: clientSearchText(input),
  };
  await workspace.db.write(async (sql) => {
    const [old] = await sql.select().from(clients).where(eq(clients.id, id));
    await noteChanges(workspace, sql, { kind: 'client', id }, [old, values]);
    await sql
      .insert(clients)
      .values({ id, ...values, createdAt: workspace.clock.now().at })
      .onConflictDoUpdate({ target: clients.id, set: values });
  });
}

export async function saveProject(
  workspace: Workspace,
  { id, clientId, site = '', ...input }: ProjectInput,
): Promise<void> {
  assertEditable(clientId);
  const name = checkedName(input.name, input.code, site);
  const values = {
    name,
    code: tidyLine(input.code),
    site: tidyLine(site),
    searchText: projectSearchText({ ...input, site }),
  };
  await workspace.db.write(async (sql) => {
    const [old] = await sql.select().from(projects).where(eq(projects.id, id));
    await noteChanges(workspace, sql, { kind: 'project', id }, [old, values]);
    await sql
      .insert(projects)
      .values({ id, clientId, ...values, createdAt: workspace.clock.now().at })
      .onConflictDoUpdate({ target: projects.id, set: values });
  });
}

export async function saveVehicle(
  workspace: Workspace,
  { id, isDefault, strictMode, ...input }: VehicleInput,
): Promise<void> {
  const entry: DirectoryEntry = { kind: 'vehicle', id };
  const values = {
    name: checkedName(input.name, input.plate),
    plate: tidyLine(input.plate),
    startOdo: input.startOdo,
    unit: input.unit,
    ...(strictMode?.mode === 'simple' ? SIMPLE_MODE : strictMode),
  };
  await workspace.db.write(async (sql) => {
    const [old] = await sql.select().from(vehicles).where(eq(vehicles.id, id));
    if (old && old.unit !== values.unit && (await countUses(sql, entry)) > 0)
      throw new Refusal('unitFixed');
    await assertModeAllows(sql, old, { id, ...SIMPLE_MODE, ...old, ...values });
    await noteChanges(workspace, sql, entry, [old, values]);
    await sql
      .insert(vehicles)
      .values({ id, ...values })
      .onConflictDoUpdate({ target: vehicles.id, set: values });
    await sql
      .update(settings)
      .set({ defaultVehicleId: isDefault ? id : null })
      .where(isDefault ? undefined : eq(settings.defaultVehicleId, id));
  });
}

export async function setCountsTravel(
  { db }: Workspace,
  { id, countsTravel }: Pick<Client, 'id' | 'countsTravel'>,
): Promise<void> {
  await db.write((sql) => sql.update(clients).set({ countsTravel }).where(eq(clients.id, id)));
}

export async function setArchived(
  { db }: Workspace,
  { kind, id, archived }: DirectoryEntry & { archived: boolean },
): Promise<void> {
  assertEditable(id);
  await db.write((sql) =>
    sql.update(TABLES[kind]).set({ archived }).where(eq(TABLES[kind].id, id)),
  );
}

export async function setHidesPrices(
  { db }: Workspace,
  { id, hidesPrices }: Pick<Client, 'id' | 'hidesPrices'>,
): Promise<void> {
  assertEditable(id);
  await db.write((sql) => sql.update(clients).set({ hidesPrices }).where(eq(clients.id, id)));
}

export async function deleteEntry({ db }: Workspace, entry: DirectoryEntry): Promise<void> {
  assertEditable(entry.id);
  await db.write(async (sql) => {
    const uses = await countUses(sql, entry);
    if (uses > 0) throw new Refusal('inUse', { count: uses });
    if (await hasLocks(sql, entry.id)) throw new Refusal('hasLocks');
    await sql.delete(TABLES[entry.kind]).where(eq(TABLES[entry.kind].id, entry.id));
  });
}
