/** Gives the next bytes of a file. Fewer come only at its end. */
export type ReadNext = (length: number) => Promise<Uint8Array>;

/** A file that the user chose. It may be far larger than the memory. */
export interface IncomingFile {
  name: string;
  size: number;
  /** Lets `job` read the file from its start. */
  read<Result>(job: (next: ReadNext) => Promise<Result>): Promise<Result>;
}

export interface Inbox {
  /** Null when the user cancels. The file that was picked before can no longer be read. */
  pick(): Promise<IncomingFile | null>;
  /** Deletes the app's copy of a picked file, never the original. */
  sweep(): Promise<void>;
}
