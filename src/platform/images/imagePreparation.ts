import { LIMITS } from '@/domain/limits';

import type { PickedImage, PreparedImage } from './contract';

export const PHOTO_EDGE = 1600;
export const THUMBNAIL_EDGE = 320;
export const JPEG_QUALITY = 0.8;

export interface PixelSize {
  width: number;
  height: number;
}

export interface ChosenFile {
  name: string | null;
  byteCount: number;
  /** Null when the file cannot be read as an image. */
  prepare(): Promise<PreparedImage | null>;
}

/** Keeps the proportions and never enlarges. */
export function fittedInto(edge: number, { width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, edge / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** One at a time, since a decoded photo takes 50 MB of memory or more. */
export async function deliverInTurn(
  chosen: ChosenFile[],
  receive: (picked: PickedImage) => Promise<void>,
): Promise<void> {
  for (const [index, { name, byteCount, prepare }] of chosen.entries()) {
    const file = { name, index, count: chosen.length };
    if (byteCount > LIMITS.pickedImageMegabytes * 2 ** 20) {
      await receive({ ...file, refusal: 'tooLarge' });
    } else {
      const image = await prepare();
      await receive(image ? { ...file, image } : { ...file, refusal: 'notAnImage' });
    }
  }
}
