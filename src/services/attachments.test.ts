import { Buffer } from 'node:buffer';

import { withImage } from '@/domain/record/images';
import { files } from '@/platform/storage/files';
import { launch } from '@/store/launch';

import { breakSecureStore, deviceFolder, fillDisk, loseKey } from '../../test/device';
import { scanForBytes } from '../../test/scanForBytes';
import { addDraft, aRecord, closeWorkspace, freshWorkspace } from '../../test/workspace';
import { loadImage, sealedFile, storeImage, sweepOrphans } from './attachments';
import type { Workspace } from './workspace';

const asUri = (text: string) => `data:image/jpeg;base64,${Buffer.from(text).toString('base64')}`;
const storedFiles = async () => (await files.list('attachments')).sort();

const storePhoto = (workspace: Workspace, name = 'Zebrafinch') =>
  storeImage(workspace, 'photo', {
    mime: 'image/jpeg',
    bytes: Buffer.from(`${name} in full`),
    thumbnail: Buffer.from(`${name} small`),
  });

test('both sizes of an image come back, and no file shows either', async () => {
  const workspace = await freshWorkspace();
  const photo = await storePhoto(workspace);
  expect(await loadImage(workspace, photo, 'full')).toBe(asUri('Zebrafinch in full'));
  expect(await loadImage(workspace, photo, 'thumbnail')).toBe(asUri('Zebrafinch small'));
  expect(scanForBytes(deviceFolder(), 'Zebrafinch')).toEqual([]);
});

test('a missing, cut, altered or swapped file loads as null and harms no other', async () => {
  const workspace = await freshWorkspace();
  const [photo, other] = [await storePhoto(workspace), await storePhoto(workspace, 'Heron')];
  const whole = (await files.read(photo.path))!;
  const damaged = [
    new Uint8Array(),
    whole.slice(0, -1),
    whole.map((byte, index) => (index === 25 ? byte ^ 1 : byte)),
    (await files.read(other.path))!,
    (await files.read(sealedFile(photo, 'thumbnail').path))!,
  ];
  for (const bytes of damaged) {
    await files.write(photo.path, bytes);
    expect(await loadImage(workspace, photo, 'full')).toBeNull();
  }
  await files.remove(photo.path);
  expect(await loadImage(workspace, photo, 'full')).toBeNull();
  expect(await loadImage(workspace, photo, 'thumbnail')).toBe(asUri('Zebrafinch small'));
  expect(await loadImage(workspace, other, 'full')).toBe(asUri('Heron in full'));
});

test('a full disk refuses an image and leaves no part of it', async () => {
  const workspace = await freshWorkspace();
  fillDisk(true);
  await expect(storePhoto(workspace)).rejects.toThrow();
  expect(await storedFiles()).toEqual([]);
});

test('the sweep deletes the files that no row points to, and only those', async () => {
  const workspace = await freshWorkspace();
  const kept = await storePhoto(workspace);
  await addDraft(workspace, withImage(aRecord(), kept));
  await storePhoto(workspace);
  await files.write(`${kept.path}.interrupted.part`, Uint8Array.of(1));
  await sweepOrphans(workspace);
  expect(await storedFiles()).toEqual([kept.path, sealedFile(kept, 'thumbnail').path]);
});

test('nothing is swept when the database cannot be read', async () => {
  const workspace = await freshWorkspace();
  await addDraft(workspace, withImage(aRecord(), await storePhoto(workspace)));
  await closeWorkspace();
  await expect(sweepOrphans(workspace)).rejects.toThrow();

  breakSecureStore(true);
  expect(await launch()).toBe('failed');
  breakSecureStore(false);
  loseKey();
  expect(await launch()).toBe('keyMissing');
  expect(await storedFiles()).toHaveLength(2);
});
