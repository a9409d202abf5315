import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '../crypto/ids';
import { namingFullDisk } from '../storage/fullDisk';

export const OUTBOX_FOLDER = 'Outbox';

/** Each file gets a folder of its own, so that a second export never replaces one being read. */
export async function outboxPlaceFor(name: string): Promise<File> {
  const folder = new Directory(Paths.cache, OUTBOX_FOLDER, newId());
  await namingFullDisk(() => folder.create({ intermediates: true }));
  return new File(folder, name);
}
