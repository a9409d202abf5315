import type { Day, Month } from './days';
import type { DistanceUnit } from './distanceUnits';
import { fold, withUnmarkedWords } from './text';

/** The built-in client for drives that belong to no customer. */
export const PRIVATE_CLIENT_ID = '00000000-0000-4000-8000-000000000000';

export interface Client {
  id: string;
  name: string;
  address: string;
  contactNote: string;
  /** Whether material prices are left off what this client sees. */
  hidesPrices: boolean;
  /** Whether a drive to them counts as Travel hours. */
  countsTravel: boolean;
  builtIn: boolean;
  archived: boolean;
}

export interface Project {
  id: string;
  clientId: string;
  name: string;
  code: string;
  /** The address that its trips go to, in place of the client's. */
  site: string;
  archived: boolean;
}

export interface Vehicle {
  id: string;
  name: string;
  plate: string;
  startOdo: number | null;
  unit: DistanceUnit;
  mode: 'simple' | 'strict';
  strictFrom: Day | null;
  strictFromOdo: number | null;
  archived: boolean;
}

/** What a locked month prints that could otherwise still change. */
export interface AsLocked extends Pick<Vehicle, 'name' | 'plate'> {
  /** Their names, by id. */
  clients: Record<string, string>;
  unexplained: { expected: number; found: number }[];
}

export interface PeriodLock {
  vehicleId: string;
  month: Month;
  lockedAt: number;
  asLocked?: AsLocked | null;
}

/** Everything that a record can point to, and the months that are closed to it. */
export interface Directory {
  clients: Client[];
  projects: Project[];
  vehicles: Vehicle[];
  locks: PeriodLock[];
}

export type DirectoryKind = 'client' | 'project' | 'vehicle';

export function byId<Item extends { id: string }>(
  items: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return items.find((item) => item.id === id);
}

/** The clients that the user made and has not archived. */
export function activeClients(clients: readonly Client[]): Client[] {
  return clients.filter((client) => !client.builtIn && !client.archived);
}

/** A client is never guessed: a new record gets one only when there is no other. */
export function soleClientId(clients: readonly Client[]): string | null {
  const [only, other] = activeClients(clients);
  return only && !other ? only.id : null;
}

export function isStrictOn(vehicle: Vehicle | undefined, day: Day): boolean {
  return vehicle?.mode === 'strict' && day >= (vehicle.strictFrom ?? day);
}

export function archivedLast<Entry extends { archived: boolean }>(
  entries: readonly Entry[],
): Entry[] {
  return [
    ...entries.filter(({ archived }) => !archived),
    ...entries.filter(({ archived }) => archived),
  ];
}

/** Clients are sorted by this too, and a line break sorts before whatever continues a name. */
export function clientSearchText({ name, address }: Pick<Client, 'name' | 'address'>): string {
  return [name, address].map((text) => withUnmarkedWords(fold(text))).join('\n');
}

export function projectSearchText({
  name,
  code,
  site,
}: Pick<Project, 'name' | 'code' | 'site'>): string {
  return withUnmarkedWords(fold(`${name} ${code} ${site}`));
}
