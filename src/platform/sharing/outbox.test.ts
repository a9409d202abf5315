import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

import {
  chooseFolderNext,
  deviceFolder,
  fillDisk,
  freshDevice,
  sharedFiles,
} from '../../../test/device';
import { scanForBytes } from '../../../test/scanForBytes';
import { outbox } from './outbox';

const LABEL = { name: 'Müller.csv', mime: 'text/csv' };
const written = (text: string) => outbox.write(LABEL, (append) => append(text));
const leftovers = () => scanForBytes(deviceFolder(), 'secret');

beforeEach(freshDevice);

it('shares text and bytes in the order they were appended', async () => {
  const file = await outbox.write(LABEL, async (append) => {
    await append('Łódź ');
    await append(new Uint8Array([0, 65, 66, 0]).subarray(1, 3));
  });
  await outbox.share(file);
  expect(sharedFiles()).toEqual([
    { name: 'Müller.csv', mimeType: 'text/csv', bytes: Buffer.from('Łódź AB') },
  ]);
});

it('keeps a shared file when another of the same name is written', async () => {
  await outbox.share(await written('first'));
  await outbox.share(await written('second'));
  expect(sharedFiles().map(({ bytes }) => String(bytes))).toEqual(['first', 'second']);
});

it('leaves nothing of a file that the disk had no room for', async () => {
  const writing = outbox.write(LABEL, async (append) => {
    await append('secret');
    fillDisk(true);
    await append('more');
  });
  await expect(writing).rejects.toThrow('ENOSPC');
  expect(leftovers()).toEqual([]);
});

it('deletes one file on request, and the rest in a sweep', async () => {
  await written('secret');
  await outbox.discard(await written('secret'));
  expect(leftovers()).toHaveLength(1);
  await outbox.sweep();
  expect(leftovers()).toEqual([]);
});

if (Platform.OS === 'android') {
  it('saves to a chosen folder without replacing what is there', async () => {
    const [first, second] = [await written('first'), await written('second')];
    expect(await outbox.saveToFolder?.(first)).toBeNull();
    const folder = chooseFolderNext();
    expect(await outbox.saveToFolder?.(first)).toBe('Müller.csv');
    chooseFolderNext();
    expect(await outbox.saveToFolder?.(second)).toBe('Müller-2.csv');
    const texts = readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8'));
    expect(texts.sort()).toEqual(['first', 'second']);
    await outbox.share(second);
    expect(sharedFiles()[0]?.name).toBe('Müller.csv');
  });
} else {
  it('leaves saving to the share sheet', () => expect(outbox.saveToFolder).toBeNull());
}
