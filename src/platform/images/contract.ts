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
  /** True at a launch when Android has destroyed the activity that the picker would answer. */
  isPickerOpen(): boolean;
  /** Gives up on that answer, and reloads the app. Call it after `recoverPick`, with all saved. */
  resetPicker(): Promise<void>;
  /** Deletes the unencrypted copies that a killed app left. Call it after `recoverPick`. */
  sweepPlaintext(): Promise<void>;
  /** Null in a browser, which lets no page open its settings. */
  openSystemSettings: (() => Promise<void>) | null;
}
