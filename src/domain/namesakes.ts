import type { Client } from './directory';
import { fold, joined } from './text';

/** Each client's name by id, followed by its address where another client has the same name. */
export function distinctNames(clients: readonly Client[]): Map<string, string> {
  const keyed = clients.map((client) => ({ client, key: fold(client.name) }));
  const counts = new Map<string, number>();
  for (const { key } of keyed) counts.set(key, (counts.get(key) ?? 0) + 1);
  return new Map(
    keyed.map(({ client: { id, name, address }, key }) => [
      id,
      joined(name, counts.get(key) !== 1 && address),
    ]),
  );
}

export function withDistinctNames(clients: readonly Client[]): Client[] {
  const names = distinctNames(clients);
  return clients.map((client) => ({ ...client, name: names.get(client.id) ?? client.name }));
}
