export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement. Rows come back as arrays, in column order. */
  query(sql: string, params: readonly SqlValue[]): Promise<SqlValue[][]>;
  /** Runs a script of statements that take no parameters. */
  execute(script: string): Promise<void>;
  close(): Promise<void>;
}

export interface EncryptedDatabases {
  /** Starts loading SQLite, where that takes a while. */
  warmUp?(): void;
  exists(name: string): Promise<boolean>;
  /** Opens or creates a database under a key of 64 hex digits. Null when the key does not fit. */
  open(name: string, key: string): Promise<SqlConnection | null>;
  /** Removes a closed database and its side files. */
  remove(name: string): Promise<void>;
}

/** What opens a key box. SQLCipher stretches it with that many rounds of PBKDF2-HMAC-SHA512. */
export interface Passphrase {
  bytes: Uint8Array;
  rounds: number;
}

/**
 * A key box is a SQLCipher database of one page that holds one key, as hex. It is the only way to a
 * native PBKDF2 on a phone, where the same work in JavaScript takes minutes.
 */
export interface KeyBoxes {
  lock(key: string, passphrase: Passphrase): Promise<Uint8Array>;
  /** Null when the passphrase is wrong or the box is damaged. */
  unlock(box: Uint8Array, passphrase: Passphrase): Promise<string | null>;
}

export interface ScratchRequest {
  /** A small encrypted database, or no bytes for a new one. */
  file: Uint8Array;
  /** Two pragmas. Their order differs between SQLCipher and the browser's cipher. */
  giveKey: string;
  giveRounds: string;
  sql: string;
}

/** Runs one statement on a database that is not kept. Gives its rows, and the file as it then is. */
export type RunOnScratch = (
  request: ScratchRequest,
) => Promise<{ rows: SqlValue[][]; file: Uint8Array }>;
