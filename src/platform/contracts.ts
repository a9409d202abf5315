/** What the app asks of a device. Each facility has a phone file, `x.ts`, and a twin, `x.web.ts`. */

import type { Ref } from 'react';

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
  /** Stores a key that was made earlier, in place of any other. */
  save(key: string): Promise<void>;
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

export interface PreparedImage {
  /** JPEG, except on phones for a source that may be transparent. It applies to the thumbnail too. */
  mime: 'image/jpeg' | 'image/png';
  /** Upright, without metadata, and at most 1,600 px on its long side. */
  bytes: Uint8Array;
  width: number;
  height: number;
  /** At most 320 px on its long side. */
  thumbnail: Uint8Array;
}

export type ImageRefusal = 'notAnImage' | 'tooLarge';

export type PickedImage = {
  /** The file's name, for messages. Null when the system gives none. */
  name: string | null;
  /** Counts from 0 among the `count` files of one pick. */
  index: number;
  count: number;
} & ({ image: PreparedImage; refusal?: never } | { image?: never; refusal: ImageRefusal });

export interface PickRequest {
  from: 'camera' | 'gallery';
  /** Lets the gallery return more than one file. */
  several: boolean;
  /** Says where the images belong, for `recoverPick`. It is stored unencrypted: use ids only. */
  target: string;
}

export type PickStatus = 'picked' | 'cancelled' | 'denied';

export interface ImageSource {
  /**
   * Hands each chosen file to `receive`, one after the other, and resolves after the last.
   * It throws when `receive` does, when there is no camera, or when the disk is full.
   */
  pick(request: PickRequest, receive: (picked: PickedImage) => Promise<void>): Promise<PickStatus>;
  /** Delivers a pick that Android interrupted by ending the app. Call it once the data is open. */
  recoverPick(receive: (picked: PickedImage, target: string) => Promise<void>): Promise<void>;
  /** Deletes the unencrypted copies that a killed app left. Call it after `recoverPick`. */
  sweepPlaintext(): Promise<void>;
  /** Null in a browser, which lets no page open its settings. */
  openSystemSettings: (() => Promise<void>) | null;
}

export interface SignaturePadHandle {
  clear(): void;
  /** A PNG of the ink on white, cut to the strokes. Null when nothing is drawn. */
  read(): Promise<Uint8Array | null>;
}

/** The pad fills its parent. Keep it out of scroll views, which would take its strokes. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  onStrokeStart?: () => void;
}
