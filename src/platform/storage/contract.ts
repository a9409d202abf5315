export interface InstanceLock {
  /** False while another window has the app's data open. Once true, it stays true. */
  claim(): Promise<boolean>;
}

/** Whole files in the app's private storage, by relative path such as `attachments/<id>`. */
export interface FileStore {
  /** Resolves once the file is whole. An interrupted write leaves nothing under `path`. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  read(path: string): Promise<Uint8Array | null>;
  /** The relative paths of the files in a folder, leftovers of interrupted writes included. */
  list(folder: string): Promise<string[]>;
  remove(path: string): Promise<void>;
}

/** Small, non-secret choices such as the last filter. They are stored unencrypted. */
export interface Preferences {
  /** Null when nothing was stored under `name`. */
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
}
