/** What the app asks of a device. Each facility has a phone file, `x.ts`, and a twin, `x.web.ts`. */

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement. Rows come back as arrays, in column order. */
  query(sql: string, params: readonly SqlValue[]): Promise<SqlValue[][]>;
  /** Runs a script of statements that take no parameters. */
  execute(script: string): Promise<void>;
  close(): Promise<void>;
}

export interface EncryptedDatabases {
  exists(name: string): Promise<boolean>;
  /** Opens or creates a database under a key of 64 hex digits. Null when the key does not fit. */
  open(name: string, key: string): Promise<SqlConnection | null>;
  /** Removes a closed database and its side files. */
  remove(name: string): Promise<void>;
}

export interface KeyStore {
  /** Null when there is no key. Any other fault throws. */
  read(): Promise<string | null>;
  /** Makes a random 256-bit key, stores it in place of any other and returns it as hex. */
  create(): Promise<string>;
}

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
