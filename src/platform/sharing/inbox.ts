import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { withSystemScreen } from '../lock/systemScreens';
import type { Inbox, IncomingFile, ReadNext } from './inboxContract';

/** Where the picker leaves its copy. */
const COPY_FOLDER = 'DocumentPicker';

async function sweep(): Promise<void> {
  const folder = new Directory(Paths.cache, COPY_FOLDER);
  if (folder.exists) folder.delete();
}

export const inbox: Inbox = {
  async pick(): Promise<IncomingFile | null> {
    await sweep();
    // Copied, because a cloud drive may hand over a stream that has no size and reads only once.
    const { assets } = await withSystemScreen(() =>
      getDocumentAsync({ copyToCacheDirectory: true }),
    );
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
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
