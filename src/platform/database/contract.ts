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
