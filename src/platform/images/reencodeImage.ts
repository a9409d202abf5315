import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { namingFullDisk } from '../storage/fullDisk';
import type { PreparedImage } from './contract';
import {
  fittedInto,
  JPEG_QUALITY,
  PHOTO_EDGE,
  type PixelSize,
  THUMBNAIL_EDGE,
} from './imagePreparation';

/** Decoding turns the pixels upright and leaves all metadata behind. */
async function rendered(source: string | ImageRef, size?: PixelSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encoded(source: ImageRef, size: PixelSize, format: SaveFormat): Promise<Uint8Array> {
  const image = await rendered(source, size);
  try {
    const { uri } = await namingFullDisk(() => image.saveAsync({ format, compress: JPEG_QUALITY }));
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  } finally {
    image.release();
  }
}

/** Null when the file at `uri` is no image. */
export async function reencodeImage(uri: string, sourceMime = uri): Promise<PreparedImage | null> {
  const original = await rendered(uri).catch(() => null);
  if (!original) return null;
  // Android's JPEG encoder paints transparency black, and the library has no way to add a ground.
  const mayBeTransparent = /(png|gif|webp|avif)$/i.test(sourceMime);
  const format = mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG;
  try {
    const size = fittedInto(PHOTO_EDGE, original);
    return {
      ...size,
      mime: mayBeTransparent ? 'image/png' : 'image/jpeg',
      bytes: await encoded(original, size, format),
      thumbnail: await encoded(original, fittedInto(THUMBNAIL_EDGE, original), format),
    };
  } finally {
    // The garbage collector does not see the native bitmap's size, and would free it too late.
    original.release();
  }
}
