import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { withSystemScreen } from '../lock/systemScreens';
import { namingFullDisk } from '../storage/fullDisk';
import type { Outbox, OutgoingFile } from './outboxContract';
import { OUTBOX_FOLDER, outboxPlaceFor } from './outboxFolder';

/** Where expo-print leaves its PDFs. */
const PRINT_FOLDER = 'Print';

/** Turns the native error with this code into null. */
const nullOn =
  (code: string) =>
  (error: { code?: string }): null => {
    if (error.code === code) return null;
    throw error;
  };

async function saveToFolder({ uri, name }: OutgoingFile): Promise<string | null> {
  const folder = await withSystemScreen(() => Directory.pickDirectoryAsync()).catch(
    nullOn('ERR_PICKER_CANCELLED'),
  );
  if (!folder) return null;
  // A copy into a chosen folder always takes its source's name, so the source is renamed meanwhile.
  const source = new File(uri);
  const renameTo = (next: string): Promise<void> =>
    source.move(new File(source.parentDirectory, next));
  try {
    for (let number = 2; ; number += 1) {
      const taken = await source.copy(folder).catch(nullOn('ERR_DESTINATION_ALREADY_EXISTS'));
      if (taken !== null) return source.name;
      await renameTo(name.replace(/(\.[^.]*)?$/, `-${number}$1`));
    }
  } finally {
    if (source.name !== name) await renameTo(name);
  }
}

function removeFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}

export const outbox: Outbox = {
  async write(label, fill): Promise<OutgoingFile> {
    const file = await outboxPlaceFor(label.name);
    try {
      // On a full disk a handle throws an error, where iOS's `write` with `append` would crash.
      const handle = await namingFullDisk(() => {
        file.create();
        return file.open(FileMode.Append);
      });
      await fill((chunk) =>
        namingFullDisk(() =>
          handle.writeBytes(typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk),
        ),
      ).finally(() => handle.close());
    } catch (error) {
      removeFolder(file.parentDirectory);
      throw error;
    }
    return { ...label, uri: file.uri };
  },

  discard: async ({ uri }) => removeFolder(new File(uri).parentDirectory),

  share: ({ uri, name, mime }) =>
    withSystemScreen(() => shareAsync(uri, { mimeType: mime, dialogTitle: name })),

  downloads: false,

  saveToFolder: process.env.EXPO_OS === 'android' ? saveToFolder : null,

  async sweep(): Promise<void> {
    for (const name of [OUTBOX_FOLDER, PRINT_FOLDER]) {
      removeFolder(new Directory(Paths.cache, name));
    }
  },
};
