import { canvasBytes } from './canvasBytes';
import type { ImageSource, PickRequest, PickStatus, PreparedImage } from './contract';
import {
  deliverInTurn,
  fittedInto,
  PHOTO_EDGE,
  THUMBNAIL_EDGE,
  type PixelSize,
} from './imagePreparation';

async function reencode(file: File): Promise<PreparedImage | null> {
  // Decoding turns the pixels upright and leaves all metadata behind.
  const original = await createImageBitmap(file).catch(() => null);
  if (!original) return null;
  const mime = 'image/jpeg';
  const encoded = (size: PixelSize): Promise<Uint8Array> =>
    canvasBytes(size, mime, (pen) => pen.drawImage(original, 0, 0, size.width, size.height));
  try {
    const size = fittedInto(PHOTO_EDGE, original);
    return {
      ...size,
      mime,
      bytes: await encoded(size),
      thumbnail: await encoded(fittedInto(THUMBNAIL_EDGE, original)),
    };
  } finally {
    original.close();
  }
}

/** expo-image-picker's own dialog would fail the whole pick over one file that is no image. */
function askForFiles({ from, several }: PickRequest): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (from === 'camera') input.setAttribute('capture', 'environment');
  else input.multiple = several;
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

function cameraIsDenied(): Promise<boolean> {
  return navigator.permissions.query({ name: 'camera' }).then(
    ({ state }) => state === 'denied',
    // A browser that does not know this permission has not denied it.
    () => false,
  );
}

export const imageSource: ImageSource = {
  async pick(request, receive): Promise<PickStatus> {
    if (request.from === 'camera' && (await cameraIsDenied())) return 'denied';
    const chosen = (await askForFiles(request)).map((file) => ({
      name: file.name,
      byteCount: file.size,
      prepare: () => reencode(file),
    }));
    await deliverInTurn(chosen, receive);
    return chosen.length > 0 ? 'picked' : 'cancelled';
  },

  // A page stays alive behind its file dialog, and reads the chosen files in place.
  recoverPick: async () => {},
  isPickerOpen: () => false,
  resetPicker: async () => {},
  sweepPlaintext: async () => {},
  openSystemSettings: null,
};
