import { files } from '@/platform/storage/files';

/** The numbers that name a folder's files. An interrupted write leaves a name that is no number. */
export async function fileNumbers(folder: string): Promise<number[]> {
  const paths = await files.list(folder);
  return paths.map((path) => Number(path.slice(folder.length + 1))).filter(Number.isInteger);
}
