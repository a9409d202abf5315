export interface FileLabel {
  /** With its extension, as the receiver will see it. It must hold no path separator. */
  name: string;
  mime: string;
}

/** A whole file that waits to leave the app. */
export interface OutgoingFile extends FileLabel {
  uri: string;
}

/** Adds to the end of the file. Text is written as UTF-8. */
export type Append = (chunk: string | Uint8Array) => Promise<void>;

/** Exports and backups on their way out. Nothing here is encrypted by the outbox itself. */
export interface Outbox {
  /**
   * Creates a file and lets `fill` append to it, so that it never has to be in memory as a whole.
   * The file is finished when `fill` resolves. When `fill` throws, it is discarded.
   */
  write(label: FileLabel, fill: (append: Append) => Promise<void>): Promise<OutgoingFile>;
  /** Only for a file that was never shared: a receiver may read it long after `share` resolves. */
  discard(file: OutgoingFile): Promise<void>;
  /** Opens the share sheet, or downloads in a browser. Cancelling looks the same as success. */
  share(file: OutgoingFile): Promise<void>;
  /** True in a browser, where `share` is a download. */
  downloads: boolean;
  /**
   * Asks for a folder and copies the file there, replacing nothing. It resolves to the name that
   * the copy got, or to null when the user cancels. Only Android has it: its sheet cannot save.
   */
  saveToFolder: ((file: OutgoingFile) => Promise<string | null>) | null;
  /** Deletes every file that an earlier run left. Call it at launch. */
  sweep(): Promise<void>;
}
