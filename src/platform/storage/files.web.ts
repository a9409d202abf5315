import { browserShelf } from './browserShelf';
import type { FileStore } from './contract';

const shelf = browserShelf<Uint8Array>('files');

export const files: FileStore = {
  // Copied, because storing a view would store the whole buffer behind it.
  write: (path, bytes) => shelf.put(path, new Uint8Array(bytes)),

  read: async (path) => (await shelf.get(path)) ?? null,

  async list(folder): Promise<string[]> {
    const paths = await shelf.names();
    return paths.filter((path) => path.slice(0, path.lastIndexOf('/')) === folder);
  },

  remove: (path) => shelf.remove(path),
};
