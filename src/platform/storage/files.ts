import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '../crypto/ids';
import type { FileStore } from './contract';
import { namingFullDisk } from './fullDisk';

export const files: FileStore = {
  async write(path, bytes): Promise<void> {
    const partial = new File(Paths.document, `${path}.${newId()}.part`);
    try {
      await namingFullDisk(() => {
        partial.create({ intermediates: true });
        partial.write(bytes);
      });
    } catch (error) {
      // On a full disk, the half-written file holds the very space that a retry needs.
      if (partial.exists) partial.delete();
      throw error;
    }
    await namingFullDisk(() => partial.move(new File(Paths.document, path), { overwrite: true }));
  },

  async read(path): Promise<Uint8Array | null> {
    const file = new File(Paths.document, path);
    return file.exists ? file.bytes() : null;
  },

  async list(folder): Promise<string[]> {
    const directory = new Directory(Paths.document, folder);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${folder}/${file.name}`);
  },

  async remove(path): Promise<void> {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
};
