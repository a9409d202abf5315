import type { Outbox, OutgoingFile } from './outboxContract';

export const outbox: Outbox = {
  async write(label, fill): Promise<OutgoingFile> {
    // A blob's bytes leave the page's heap, and joining blobs copies nothing.
    const parts: Blob[] = [];
    await fill(async (chunk) => {
      parts.push(new Blob([chunk as BlobPart]));
    });
    return { ...label, uri: URL.createObjectURL(new Blob(parts, { type: label.mime })) };
  },

  discard: async ({ uri }) => URL.revokeObjectURL(uri),

  async share({ uri, name }): Promise<void> {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },

  downloads: true,

  saveToFolder: null,

  // Blobs end with the page.
  sweep: async () => {},
};
