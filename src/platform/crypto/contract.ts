export interface KeyStore {
  /** Null when there is no key. Any other fault throws. */
  read(): Promise<string | null>;
  /** Makes a random 256-bit key, stores it in place of any other and returns it as hex. */
  create(): Promise<string>;
  /** Stores a key that was made earlier, in place of any other. */
  save(key: string): Promise<void>;
}
