import { type Directory, PRIVATE_CLIENT_ID } from '@/domain/directory';
import { distinctNames } from '@/domain/namesakes';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';

/** Looks up a client, project or vehicle by its id. Undefined for none. */
export function useNames(): (id: string | null | undefined) => string | undefined {
  const { t } = useTranslation();
  const directory = useDirectory();
  return (id) =>
    id === PRIVATE_CLIENT_ID ? t('common.privateClient') : nameIndex(directory).get(id ?? '');
}

const indexes = new WeakMap<Directory, Map<string, string>>();

// Every row of a list asks, so they share one index for as long as the directory stands.
function nameIndex(directory: Directory): Map<string, string> {
  const { clients, projects, vehicles } = directory;
  const index =
    indexes.get(directory) ??
    new Map([
      ...distinctNames(clients),
      ...[...projects, ...vehicles].map(({ id, name }) => [id, name] as const),
    ]);
  indexes.set(directory, index);
  return index;
}
