import { launchImageLibraryAsync } from 'expo-image-picker';

import {
  chooseNext,
  denyCamera,
  destroyActivity,
  deviceFolder,
  freshDevice,
  leavePendingPick,
} from '../../../test/device';
import { device, type GalleryFile } from '../../../test/fakes/deviceState';
import { scanForBytes } from '../../../test/scanForBytes';
import type { PickedImage, PickRequest } from './contract';
import { imageSource } from './imageSource';

const boiler: GalleryFile = { name: 'boiler.jpg', pixels: [3000, 4000] };
const gallery: PickRequest = { from: 'gallery', several: true, target: 'record-1' };

const described = (bytes?: Uint8Array) => JSON.parse(Buffer.from(bytes!).toString());
const plaintextCopies = () => scanForBytes(deviceFolder(), 'boiler');

async function pick(request = gallery) {
  const received: PickedImage[] = [];
  const status = await imageSource.pick(request, async (picked) => void received.push(picked));
  return { status, received };
}

beforeEach(freshDevice);

it.each([
  { pixels: [3000, 4000], photo: [1200, 1600], thumbnail: [240, 320] },
  { pixels: [800, 600], photo: [800, 600], thumbnail: [320, 240] },
  { pixels: [100, 50], photo: [100, 50], thumbnail: [100, 50] },
  { pixels: [9000, 2], photo: [1600, 1], thumbnail: [320, 1] },
])('fits $pixels into $photo and $thumbnail', async ({ pixels, photo, thumbnail }) => {
  chooseNext({ name: 'boiler.heic', pixels: [pixels[0], pixels[1]] });
  const [{ image }] = (await pick()).received;
  expect(image).toMatchObject({ mime: 'image/jpeg', width: photo[0], height: photo[1] });
  expect(described(image?.bytes)).toMatchObject({ pixels: photo, format: 'jpeg' });
  expect(described(image?.thumbnail)).toMatchObject({ pixels: thumbnail, format: 'jpeg' });
});

it('keeps an image that may be transparent as a PNG', async () => {
  chooseNext({ name: 'logo.png', pixels: [10, 10] });
  const [{ image }] = (await pick()).received;
  expect(image?.mime).toBe('image/png');
  expect([image?.bytes, image?.thumbnail].map((b) => described(b).format)).toEqual(['png', 'png']);
});

it('names what is wrong with a file and delivers the others', async () => {
  chooseNext({ name: 'notes.jpg' }, { ...boiler, byteCount: 60_000_000 }, boiler);
  expect(await pick()).toMatchObject({
    status: 'picked',
    received: [
      { name: 'notes.jpg', index: 0, count: 3, refusal: 'notAnImage' },
      { name: 'boiler.jpg', index: 1, refusal: 'tooLarge' },
      { name: 'boiler.jpg', index: 2, image: { width: 1200 } },
    ],
  });
  expect(plaintextCopies()).toEqual([]);
});

it('answers cancelled when nothing is chosen', async () => {
  expect(await pick()).toEqual({ status: 'cancelled', received: [] });
});

it('answers denied for the camera, while the gallery still works', async () => {
  denyCamera(true);
  chooseNext(boiler);
  expect((await pick({ ...gallery, from: 'camera' })).status).toBe('denied');
  expect((await pick()).received).toHaveLength(1);
});

it('leaves no plaintext when saving fails part of the way', async () => {
  chooseNext(boiler, boiler);
  const failing = imageSource.pick(gallery, () => Promise.reject(new Error('disk is full')));
  await expect(failing).rejects.toThrow('disk is full');
  expect(plaintextCopies()).toEqual([]);
});

it('does not sweep away the files of a pick that is under way', async () => {
  const refusals: unknown[] = [];
  chooseNext(boiler, boiler);
  await imageSource.pick(gallery, async ({ refusal }) => {
    refusals.push(refusal);
    await pick();
    await imageSource.sweepPlaintext();
  });
  expect(refusals).toEqual([undefined, undefined]);
  expect(plaintextCopies()).toEqual([]);
});

it('sweeps the copies that a killed app left', async () => {
  chooseNext(boiler);
  await launchImageLibraryAsync();
  expect(plaintextCopies()).toHaveLength(1);
  await imageSource.sweepPlaintext();
  expect(plaintextCopies()).toEqual([]);
});

it('delivers an interrupted pick to its target, once', async () => {
  await pick({ ...gallery, target: 'record-7' });
  leavePendingPick(boiler);
  const receive = jest.fn(async () => {});
  await imageSource.recoverPick(receive);
  await imageSource.recoverPick(receive);
  expect(receive.mock.calls).toMatchObject([[{ image: { width: 1200 } }, 'record-7']]);
  expect(plaintextCopies()).toEqual([]);
});

describe('after the app was killed', () => {
  const untilStuck = () => new Promise((resolve) => setTimeout(resolve, 20));

  async function recovered() {
    let restarted = imageSource;
    jest.isolateModules(() => (restarted = jest.requireActual('./imageSource').imageSource));
    const found: unknown[] = [];
    await restarted.recoverPick(
      async ({ image }, target) => void found.push([image?.width, target]),
    );
    expect(plaintextCopies()).toEqual([]);
    return found;
  }

  it.each([
    ['delivers the photo that the camera took', [boiler], [[1200, 'record-1']]],
    ['delivers nothing from a cancelled camera', [], []],
  ])('%s', async (_, taken, expected) => {
    chooseNext(...taken);
    device.duringPick = async () => destroyActivity();
    void pick({ ...gallery, from: 'camera' });
    await untilStuck();
    expect(await recovered()).toEqual(expected);
  });

  it('delivers the rest of a pick, and no photo twice', async () => {
    chooseNext(boiler, { ...boiler, pixels: [800, 600] });
    void imageSource.pick(gallery, ({ index }) => new Promise((done) => index === 0 && done()));
    await untilStuck();
    expect(await recovered()).toEqual([[800, 'record-1']]);
  });
});
