import { Directory, File, Paths } from 'expo-file-system';

import { device } from './deviceState';

/** Like the native picker, it copies the chosen file into the cache. */
export async function getDocumentAsync() {
  const chosen = device.nextDocument;
  device.nextDocument = null;
  if (!chosen) return { canceled: true, assets: null };
  const copy = new File(new Directory(Paths.cache, 'DocumentPicker'), 'copy');
  copy.create({ intermediates: true });
  if (typeof chosen.content !== 'string') copy.write(chosen.content);
  else await new File(chosen.content).copy(copy, { overwrite: true });
  return { canceled: false, assets: [{ name: chosen.name, uri: copy.uri }] };
}
