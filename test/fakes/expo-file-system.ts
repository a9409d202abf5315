/** expo-file-system in a temporary folder. It refuses what the native module refuses. */
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { device, deviceFolder } from './deviceState';

type PathPart = string | Entry;
interface CreateOptions {
  intermediates?: boolean;
  overwrite?: boolean;
  idempotent?: boolean;
}

export const FileMode = { ReadOnly: 'r', Append: 'wa' } as const;

const coded = (code: string) => Object.assign(new Error(code), { code });

/** iOS gives no error number, only a sentence in the user's language. */
const noSpace = () =>
  new Error(
    process.env.EXPO_OS === 'ios'
      ? 'Die Datei kann nicht gesichert werden, da das Volume voll ist.'
      : 'write failed: ENOSPC (No space left on device)',
  );

abstract class Entry {
  protected path: string;

  constructor(base: PathPart, ...names: string[]) {
    this.path = join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...names);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return basename(this.path);
  }

  get parentDirectory() {
    return new Directory(pathToFileURL(dirname(this.path)).href);
  }

  get exists() {
    const stats = fs.statSync(this.path, { throwIfNoEntry: false });
    return stats?.isDirectory() === this instanceof Directory;
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  private freePathAt(destination: Entry, overwrite: boolean) {
    const intoFolder = destination instanceof Directory && destination.exists;
    const target = intoFolder ? join(destination.path, this.name) : destination.path;
    if (overwrite) fs.rmSync(target, { recursive: true, force: true });
    if (fs.existsSync(target)) throw coded('ERR_DESTINATION_ALREADY_EXISTS');
    return target;
  }

  async move(destination: Entry, { overwrite = false } = {}) {
    const target = this.freePathAt(destination, overwrite);
    fs.renameSync(this.path, target);
    this.path = target;
  }

  async copy(destination: Entry, { overwrite = false } = {}) {
    if (device.diskFull) throw noSpace();
    fs.cpSync(this.path, this.freePathAt(destination, overwrite), { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create({ intermediates, overwrite }: CreateOptions = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content: string | Uint8Array, options: { encoding?: 'utf8' | 'base64' } = {}) {
    // A full disk takes the beginning of a file before it refuses the rest.
    const written = device.diskFull ? content.slice(0, content.length / 2) : content;
    fs.writeFileSync(this.path, written, options.encoding);
    if (device.diskFull) throw noSpace();
  }

  open(mode: 'r' | 'wa') {
    const descriptor = fs.openSync(this.path, mode === 'wa' ? 'a' : 'r');
    return {
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes));
      },
      writeBytes(bytes: Uint8Array) {
        if (device.diskFull) throw noSpace();
        fs.writeSync(descriptor, bytes);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    const chosen = device.nextFolder;
    device.nextFolder = null;
    if (chosen === null) throw coded('ERR_PICKER_CANCELLED');
    return new Directory(pathToFileURL(chosen).href);
  }

  create({ intermediates, idempotent }: CreateOptions = {}) {
    if (this.exists && !idempotent) throw new Error('Directory already exists.');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return Array.from(fs.readdirSync(this.path, { withFileTypes: true }), (entry) =>
      entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name),
    );
  }
}

function appFolder(name: string) {
  const folder = new Directory(pathToFileURL(deviceFolder()).href, name);
  folder.create({ idempotent: true });
  return folder;
}

export const Paths = {
  get availableDiskSpace() {
    return device.diskFull ? 4096 : 2 ** 34;
  },
  get document() {
    return appFolder('documents');
  },
  get cache() {
    return appFolder('cache');
  },
};
