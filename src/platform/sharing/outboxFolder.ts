import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '../crypto/ids';

export const OUTBOX_FOLDER = 'Outbox';

/** Each file gets a folder of its own, so that a second export never replaces one being read. */
export function outboxPlaceFor(name: string): File {
  const folder = new Directory(Paths.cache, OUTBOX_FOLDER, newId());
  folder.create({ intermediates: true });
  return new File(folder, name);
}
