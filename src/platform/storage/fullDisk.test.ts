import { File } from 'expo-file-system';

import { isStorageFull } from '@/domain/faults';

import { chooseDocumentNext, chooseNext, fillDisk, freshDevice } from '../../../test/device';
import { databases } from '../database/databases';
import { keyBoxes } from '../database/keyBoxes';
import { imageSource } from '../images/imageSource';
import { printer } from '../printing/printer';
import { inbox } from '../sharing/inbox';
import { outbox } from '../sharing/outbox';
import { device } from '../../../test/fakes/deviceState';
import { files } from './files';

const bytes = new Uint8Array(4096);

function pickPhotos(receive: () => void) {
  chooseNext({ name: 'a.jpg', pixels: [4, 3] }, { name: 'b.jpg', pixels: [4, 3] });
  fillDisk(false);
  return imageSource.pick({ from: 'gallery', several: true, target: '' }, async () => receive());
}

beforeEach(freshDevice);

it.each(
  Object.entries({
    'an attachment': () => files.write('a', bytes),
    'an export': () => outbox.write({ name: 'a.csv', mime: 'text/csv' }, (append) => append('a')),
    'a PDF': () => printer.toPdf('a', { width: 595, height: 842, margin: 40 }, 'a.pdf'),
    'a new database': () => databases.open('a.db', 'ab'.repeat(32)),
    'a key box': () => keyBoxes.unlock(bytes, { bytes, rounds: 1 }),
    'a picked backup': () => {
      chooseDocumentNext(bytes);
      return inbox.pick();
    },
    'a picked photo': () => {
      device.duringPick = async () => fillDisk(true);
      return pickPhotos(() => {});
    },
    'a resized photo': () => pickPhotos(() => fillDisk(true)),
  }),
)('knows in any language that there is no room for %s', async (_, write) => {
  fillDisk(true);
  expect(await write().then(() => 'written', isStorageFull)).toBe(true);
});

it('does not blame a disk that has room', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('Sie haben keine Zugriffsrechte.');
  });
  expect(await files.write('a', bytes).catch(isStorageFull)).toBe(false);
});
