import type { TFunction } from 'i18next';

import type { Client, Directory, Project, Vehicle } from '../directory';
import type { Formatter } from '../display/formatter';
import type { DistanceUnit } from '../distanceUnits';
import type { RecordFilter } from '../listing';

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
  /** Where a client, project or vehicle stands in the app's own lists. None comes first. */
  rank(id: string | null): number;
}

function finder<Item extends { id: string }>(items: Item[]): Finder<Item> {
  const index = new Map<string | null | undefined, Item>(items.map((item) => [item.id, item]));
  return (id) => index.get(id);
}

export function exportContext(
  base: Pick<ExportContext, 't' | 'format' | 'filter' | 'unit'>,
  { clients, projects, vehicles }: Directory,
): ExportContext {
  const privateName = base.t('common.privateClient');
  const ranks = new Map<string | null, number>(
    [...clients, ...projects, ...vehicles].map(({ id }, index) => [id, index]),
  );
  return {
    ...base,
    client: finder(clients.map((item) => (item.builtIn ? { ...item, name: privateName } : item))),
    project: finder(projects),
    vehicle: finder(vehicles),
    rank: (id) => ranks.get(id) ?? -1,
  };
}
