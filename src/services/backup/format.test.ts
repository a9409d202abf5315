import { pbkdf2Sync } from 'node:crypto';

import { openImage, readParts } from '../../../test/backupReader';
import { backupOf, contentsOf, PASSWORD, UNWATCHED } from '../../../test/backups';
import { fc } from '../../../test/properties';
import { addSampleData, SAMPLE_IMAGES } from '../../../test/sampleData';
import { freshWorkspace } from '../../../test/workspace';
import { pacer } from '../pace';
import { passwordKey } from './passwordKey';

it('derives the same key as PBKDF2 in OpenSSL', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }),
      fc.uint8Array({ minLength: 32, maxLength: 32 }),
      fc.constantFrom(1, 2, 200, 201, 202, 777),
      async (password, salt, rounds) => {
        const key = await passwordKey(password, { salt, rounds }, pacer(UNWATCHED));
        const expected = pbkdf2Sync(password.normalize('NFKC'), salt, rounds, 32, 'sha256');
        expect(Buffer.from(key)).toEqual(expected);
      },
    ),
    { numRuns: 25 },
  ));

it('can be read whole with @noble alone', async () => {
  const workspace = await freshWorkspace();
  await addSampleData(workspace);
  const stored = await contentsOf(workspace);
  const parts = readParts(await backupOf(workspace), PASSWORD);
  const manifest = parts[0].frame;
  expect(manifest).toMatchObject({ kind: 'manifest', schemaVersion: 2 });
  expect(parts.at(-1)?.frame).toEqual({ kind: 'end', unreadableImages: 0 });

  const read: Record<string, object[]> = {};
  for (const { name, columns } of manifest.tables as { name: string; columns: string[] }[]) {
    read[name] = parts
      .flatMap(({ frame }) => (frame.table === name ? frame.rows : []))
      .map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
  }
  expect(read).toEqual({
    ...stored,
    clients: stored.clients.filter((row) => !row.built_in),
    attachments: stored.attachments.map(({ full, thumbnail, ...row }) => row),
    settings: stored.settings.map(({ app_lock, pro_active, ...row }) => row),
  });

  const images = parts.filter(({ frame }) => frame.kind === 'image');
  expect(images.map((part) => openImage(part, manifest.attachmentKey))).toEqual([
    SAMPLE_IMAGES.photo,
    SAMPLE_IMAGES.thumbnail,
    SAMPLE_IMAGES.signature,
  ]);
});

it('shows nothing without the password, and the device key not even with it', async () => {
  const workspace = await freshWorkspace();
  await addSampleData(workspace);
  const [first, second] = [await backupOf(workspace), await backupOf(workspace)];
  for (const secret of ['Sample', 'records', 'IHDR', Buffer.from(workspace.key, 'hex')]) {
    expect(first.includes(secret)).toBe(false);
  }
  const [frames, otherFrames] = [first, second].map((file) =>
    readParts(file, PASSWORD).map(({ frame }) => frame),
  );
  expect(JSON.stringify(frames)).not.toContain(workspace.key);
  expect(frames[0].attachmentKey).not.toBe(otherFrames[0].attachmentKey);
  expect(first.subarray(20, 52)).not.toEqual(second.subarray(20, 52));
});
