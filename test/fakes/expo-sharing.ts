import { device } from './deviceState';
import { File } from './expo-file-system';

/** Like Android, it resolves before the receiver has read anything. */
export async function shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
  if (!new File(uri).exists) throw new Error('Not allowed to read file under given URL.');
  device.shared.push({ uri, mimeType });
}
