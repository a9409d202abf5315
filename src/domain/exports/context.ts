import type { TFunction } from 'i18next';

import { type Day, monthOf } from '../days';
import type { AsLocked, Client, Directory, Project, Vehicle } from '../directory';
import type { Formatter } from '../display/formatter';
import type { DistanceUnit } from '../distanceUnits';
import type { RecordFilter } from '../listing';
import { lockOn } from '../record/protection';

export interface Wording {
  t: TFunction;
  format: Formatter;
}

type Finder<Item> = (id: string | null | undefined) => Item | undefined;

/** What a document needs besides its records. */
export interface ExportContext extends Wording {
  filter: RecordFilter;
  /** For sums of kilometres and miles together. */
  unit: DistanceUnit;
  client: Finder<Client>;
  project: Finder<Project>;
  vehicle: Finder<Vehicle>;
  /** The names that a vehicle's month was locked with. */
  asLocked(vehicleId: string | null, day: Day): AsLocked | undefined;
  /** Where a client, project or vehicle stands in the app's own lists. None comes first. */
  rank(id: string | null): number;
}

function finder<Item extends { id: string }>(items: Item[]): Finder<Item> {
  const index = new Map<string | null | undefined, Item>(items.map((item) => [item.id, item]));
  return (id) => index.get(id);
}

export function exportContext(
  base: Pick<ExportContext, 't' | 'format' | 'filter' | 'unit'>,
  { clients, projects, vehicles, locks }: Directory,
): ExportContext {
  const privateName = base.t('common.privateClient');
  const ranks = new Map<string | null, number>(
    [...clients, ...projects, ...vehicles].map(({ id }, index) => [id, index]),
  );
  const locked = new Map(locks.map((lock) => [`${lock.vehicleId} ${lock.month}`, lock.asLocked]));
  return {
    ...base,
    asLocked: (vehicleId, day) => locked.get(`${vehicleId} ${monthOf(day)}`) ?? undefined,
    client: finder(clients.map((item) => (item.builtIn ? { ...item, name: privateName } : item))),
    project: finder(projects),
    vehicle: finder(vehicles),
    rank: (id) => ranks.get(id) ?? -1,
  };
}

/** For the head of a mileage summary, which has the names of its last month. */
export function withLockedNames(
  directory: Directory,
  day: Day,
  { clientId }: RecordFilter,
): Directory {
  const asLocked = ({ id }: Vehicle): AsLocked | null | undefined =>
    lockOn(directory.locks, id, day)?.asLocked;
  const clientName = directory.vehicles
    .map((one) => asLocked(one)?.clients[clientId ?? ''])
    .find(Boolean);
  return {
    ...directory,
    clients: directory.clients.map((one) =>
      one.id === clientId ? { ...one, name: clientName ?? one.name, address: '' } : one,
    ),
    vehicles: directory.vehicles
      .map((one) => {
        const { name, plate } = asLocked(one) ?? one;
        return { ...one, name, plate };
      })
      .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id)),
  };
}
