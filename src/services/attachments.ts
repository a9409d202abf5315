import { attachments } from '@/db/schema';
import type { Attachment } from '@/domain/record/types';
import { seal, unsealToDataUri } from '@/platform/crypto/cipher';
import { newId } from '@/platform/crypto/ids';
import { files } from '@/platform/storage/files';

import type { Workspace } from './workspace';

export const ATTACHMENT_FOLDER = 'attachments';
const THUMBNAIL_SUFFIX = '.thumb';

export interface PlainImage {
  mime: string;
  bytes: Uint8Array;
  /** Signatures are small enough to need none. */
  thumbnail?: Uint8Array;
}

export type ImageSize = 'thumbnail' | 'full';
export type StoredImage = Pick<Attachment, 'id' | 'path' | 'mime'>;

/** Where one size of an attachment lies, and the id that it is sealed with. */
export function sealedFile(
  { id, path }: Pick<Attachment, 'id' | 'path'>,
  size: ImageSize,
): Pick<Attachment, 'id' | 'path'> {
  const suffix = size === 'thumbnail' ? THUMBNAIL_SUFFIX : '';
  return { id: id + suffix, path: path + suffix };
}

/** Writes an image's encrypted files. They are whole before any row can point to them. */
export async function storeImage(
  { key, clock }: Workspace,
  kind: Attachment['kind'],
  image: PlainImage,
): Promise<Attachment> {
  const id = newId();
  const attachment = {
    id,
    kind,
    path: `${ATTACHMENT_FOLDER}/${id}`,
    mime: image.mime,
    caption: '',
    createdAt: clock.now().at,
  };
  for (const [size, bytes] of [
    ['full', image.bytes],
    ['thumbnail', image.thumbnail],
  ] as const) {
    const file = sealedFile(attachment, size);
    if (bytes) await files.write(file.path, await seal(key, file.id, bytes));
  }
  return attachment;
}

/** The image as a data URI, which exists in memory only. Null when its file is missing or damaged. */
export async function loadImage(
  { key }: Workspace,
  image: StoredImage,
  size: ImageSize,
): Promise<string | null> {
  const file = sealedFile(image, size);
  const sealed = await files.read(file.path);
  return sealed && unsealToDataUri(key, file.id, sealed, image.mime);
}

/**
 * Deletes the files that neither a row nor `unsaved` points to. Call it only at launch, before any
 * image is added.
 */
export async function sweepOrphans(
  { db }: Workspace,
  unsaved: readonly StoredImage[] = [],
): Promise<void> {
  const present = await files.list(ATTACHMENT_FOLDER);
  if (present.length === 0) return;
  const rows = await db.read((sql) => sql.select({ path: attachments.path }).from(attachments));
  const wanted = new Set(
    [...rows, ...unsaved].flatMap(({ path }) => [path, path + THUMBNAIL_SUFFIX]),
  );
  for (const path of present) {
    if (!wanted.has(path)) await files.remove(path);
  }
}
