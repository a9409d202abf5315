import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { device, deviceFolder } from './deviceState';
import { File, Paths } from './expo-file-system';

function outsideTheApp(bytes: Uint8Array) {
  const path = join(deviceFolder(), 'chosen-document');
  writeFileSync(path, bytes);
  return pathToFileURL(path).href;
}

/** Like the native picker, it makes its copy on the main thread unless it is told not to. */
export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  const chosen = device.nextDocument;
  device.nextDocument = null;
  if (!chosen) return { canceled: true, assets: null };
  const { name, content } = chosen;
  const uri = typeof content === 'string' ? content : outsideTheApp(content);
  if (!copyToCacheDirectory) return { canceled: false, assets: [{ name, uri }] };

  const copy = new File(Paths.cache, 'DocumentPicker', 'copy');
  copy.create({ intermediates: true });
  await new File(uri).copy(copy, { overwrite: true });
  device.bytesCopiedOnMainThread += copy.size;
  return { canceled: false, assets: [{ name, uri: copy.uri }] };
}
