import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { withSystemScreen } from '../lock/systemScreens';
import { namingFullDisk } from '../storage/fullDisk';
import type { Inbox, IncomingFile, ReadNext } from './inboxContract';

const COPY_FOLDER = 'DocumentPicker';

async function sweep(): Promise<void> {
  const folder = new Directory(Paths.cache, COPY_FOLDER);
  if (folder.exists) folder.delete();
}

export const inbox: Inbox = {
  async pick(): Promise<IncomingFile | null> {
    await sweep();
    // The picker would make its copy on the main thread.
    const { assets } = await withSystemScreen(() =>
      getDocumentAsync({ copyToCacheDirectory: false }),
    );
    if (!assets?.[0]) return null;
    const chosen = new File(assets[0].uri);
    // Copied, because a cloud drive may hand over a stream that has no size and reads only once.
    const copy = new File(Paths.cache, COPY_FOLDER, 'copy');
    await namingFullDisk(() => {
      copy.parentDirectory.create();
      return chosen.copy(copy);
    });
    return {
      name: assets[0].name,
      size: copy.size,
      async read<Result>(job: (next: ReadNext) => Promise<Result>): Promise<Result> {
        const handle = copy.open(FileMode.ReadOnly);
        return job(async (length) => handle.readBytes(length)).finally(() => handle.close());
      },
    };
  },

  sweep,
};
