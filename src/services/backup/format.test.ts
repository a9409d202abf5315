import { pbkdf2Sync } from 'node:crypto';

import { archiveKey, openImage, readParts, rowsIn } from '../../../test/backupReader';
import { backupOf, contentsOf, PASSWORD, stage, UNWATCHED } from '../../../test/backups';
import { fc } from '../../../test/properties';
import { addSampleData, SAMPLE_IMAGES } from '../../../test/sampleData';
import { freshWorkspace } from '../../../test/workspace';
import { pacer } from '../pace';
import { version1Key } from './version1Key';

it('derives the same version 1 key as PBKDF2 in OpenSSL', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }),
      fc.uint8Array({ minLength: 32, maxLength: 32 }),
      fc.constantFrom(1, 2, 200, 201, 202, 777),
      async (password, salt, rounds) => {
        const key = await version1Key(password, { salt, rounds }, pacer(UNWATCHED));
        const expected = pbkdf2Sync(password.normalize('NFKC'), salt, rounds, 32, 'sha256');
        expect(Buffer.from(key)).toEqual(expected);
      },
    ),
    { numRuns: 25 },
  ));

it('can be read whole by a reader that follows the documentation', async () => {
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
      .flatMap((part) => (part.frame.table === name ? rowsIn(part) : []))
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

it.each(['it\'s; --"quoted"', `x'${'ab'.repeat(32)}'`, 'before\0after', '🔑'.repeat(100)])(
  'takes all of the password %j as text',
  async (password) => {
    const workspace = await freshWorkspace();
    const backup = await backupOf(workspace, password);
    expect(readParts(backup, password)[0].frame.kind).toBe('manifest');
    await (await stage(workspace, backup, password)).discard();
    await expect(stage(workspace, backup, password.slice(0, -2))).rejects.toThrow('backupDamaged');
  },
);

it('shows nothing without the password, and the device key not even with it', async () => {
  const workspace = await freshWorkspace();
  await addSampleData(workspace);
  const [first, second] = [await backupOf(workspace), await backupOf(workspace)];
  for (const secret of ['Sample', 'records', 'IHDR', 'SELECT', Buffer.from(workspace.key, 'hex')]) {
    expect(first.includes(secret)).toBe(false);
  }
  const [frames, otherFrames] = [first, second].map((file) =>
    readParts(file, PASSWORD).map(({ frame }) => frame),
  );
  expect(JSON.stringify(frames)).not.toContain(workspace.key);
  expect(frames[0].attachmentKey).not.toBe(otherFrames[0].attachmentKey);
  expect(archiveKey(first, PASSWORD)).not.toEqual(archiveKey(second, PASSWORD));
  expect(first.subarray(20, 52)).not.toEqual(second.subarray(20, 52));
});
