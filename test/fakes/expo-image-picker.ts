/** Like the real picker, it leaves a copy of each chosen file in the cache. */
import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';

import { device, type GalleryFile } from './deviceState';
import { File, Paths } from './expo-file-system';

function copyToCache({ name, pixels, byteCount }: GalleryFile) {
  const copy = new File(Paths.cache, 'ImagePicker', randomUUID() + extname(name));
  copy.create({ intermediates: true });
  copy.write(JSON.stringify({ name, pixels }));
  return {
    uri: copy.uri,
    fileName: name,
    fileSize: byteCount ?? copy.size,
    mimeType: `image/${extname(name).slice(1)}`,
  };
}

function resultOf(chosen: GalleryFile[]) {
  if (chosen.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: chosen.map(copyToCache) };
}

export async function requestCameraPermissionsAsync() {
  return { granted: !device.cameraDenied };
}

/** The answer goes to the activity that asked. If that is gone, the module waits for ever. */
async function pickWith(
  choose: () => GalleryFile[],
  leaveBehind?: (chosen: GalleryFile[]) => void,
) {
  if (device.isPickerOpen) return resultOf([]);
  device.isPickerOpen = true;
  const { activity } = device;
  await device.duringPick?.();
  const chosen = choose();
  if (device.activity !== activity) {
    leaveBehind?.(chosen);
    await new Promise(() => {});
  }
  device.isPickerOpen = false;
  return resultOf(chosen);
}

export function launchImageLibraryAsync({ allowsMultipleSelection = false } = {}) {
  return pickWith(() =>
    device.nextPick.splice(0).slice(0, allowsMultipleSelection ? undefined : 1),
  );
}

/** The camera app itself writes into a file of the cache, which stays empty if it is cancelled. */
export async function launchCameraAsync() {
  if (device.cameraDenied) throw new Error('Missing camera or camera roll permission');
  return pickWith(
    () => device.nextPick.splice(0).slice(0, 1),
    ([photo]) =>
      photo
        ? copyToCache(photo)
        : new File(Paths.cache, 'ImagePicker', 'empty.jpg').create({ intermediates: true }),
  );
}

export async function getPendingResultAsync() {
  return device.pendingPick.length > 0 ? resultOf(device.pendingPick.splice(0)) : null;
}
