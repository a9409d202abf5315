import { getDocumentAsync } from 'expo-document-picker';

import type { Inbox, IncomingFile, ReadNext } from './inboxContract';

export const inbox: Inbox = {
  async pick(): Promise<IncomingFile | null> {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      read<Result>(job: (next: ReadNext) => Promise<Result>): Promise<Result> {
        let position = 0;
        return job(async (length) => {
          const part = file.slice(position, position + length);
          position += length;
          return new Uint8Array(await part.arrayBuffer());
        });
      },
    };
  },

  // A page reads the chosen file in place.
  sweep: async () => {},
};
