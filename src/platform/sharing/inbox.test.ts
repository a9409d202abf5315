import { chooseDocumentNext, deviceFolder } from '../../../test/device';
import { device } from '../../../test/fakes/deviceState';
import { scanForBytes } from '../../../test/scanForBytes';
import { inbox } from './inbox';

it('reads its own copy, made off the main thread, and sweeps only that', async () => {
  chooseDocumentNext(Buffer.from('a large backup'), 'march.mwbackup');
  const file = (await inbox.pick())!;
  expect(file).toMatchObject({ name: 'march.mwbackup', size: 14 });
  expect(Buffer.from(await file.read((next) => next(7))).toString()).toBe('a large');
  expect(device.bytesCopiedOnMainThread).toBe(0);
  expect(scanForBytes(deviceFolder(), 'a large')).toHaveLength(2);
  await inbox.sweep();
  expect(scanForBytes(deviceFolder(), 'a large')).toEqual([expect.stringContaining('chosen')]);
});
