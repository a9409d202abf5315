import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { scanForBytes } from '../test/scanForBytes';
import { expect, test } from './support/fixtures';
import { chooseFromGallery, GPS_MARKER, sampleImage, sidewaysPhoto } from './support/sampleImages';
import {
  addClientInRecord,
  button,
  field,
  getStarted,
  newRecord,
  sign,
  tab,
} from './support/steps';

const tiles = (page: Page) => page.getByTestId('image-tile');

async function openPhotos(page: Page) {
  await getStarted(page);
  await newRecord(page, 'Work report');
  await tab(page, 'Photos').tap();
}

async function addPhotos(page: Page, ...names: string[]) {
  const photos = await Promise.all(names.map((name) => sampleImage(page, name, 1800, 1200)));
  await button(page, 'Add photo').tap();
  await chooseFromGallery(page, photos);
  await expect(tiles(page)).toHaveCount(names.length);
}

async function leaveEditor(page: Page) {
  await button(page, 'Back').tap();
  await expect(page.getByTestId('record-row')).toBeVisible();
}

async function reopen(page: Page, section: string) {
  await page.getByTestId('record-row').tap();
  await tab(page, section).tap();
}

/** The image that is shown last under a name, as the app decrypted it. */
async function shownImage(page: Page, name: string) {
  const { src, size } = await page
    .locator(`img[alt="${name}"]`)
    .last()
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      return { src: image.src, size: [image.naturalWidth, image.naturalHeight] };
    });
  return { size, bytes: Buffer.from(src.split(',')[1], 'base64') };
}

/** Flat colours encode to runs that any file may hold. The part begins where a base64 digit does. */
function mostVariedPart(bytes: Buffer) {
  const parts = Array.from({ length: bytes.length / 48 }, (_, n) =>
    bytes.subarray(n * 48, n * 48 + 48),
  );
  return parts.sort((a, b) => new Set(b).size - new Set(a).size)[0];
}

/** Replaces the first of the app's stored files whose path matches. */
function overwriteFile(page: Page, paths: RegExp, bytes: number[]) {
  return page.evaluate(
    async ([pattern, content]) => {
      const done = <Result>(request: IDBRequest<Result>) =>
        new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const shelf = await done(indexedDB.open('files'));
      const change = shelf.transaction('entries', 'readwrite', { durability: 'strict' });
      const entries = change.objectStore('entries');
      const names = await done(entries.getAllKeys());
      entries.put(
        Uint8Array.from(content),
        names.find((name) => pattern.test(String(name))),
      );
      await new Promise((resolve) => (change.oncomplete = resolve));
      shelf.close();
    },
    [paths, bytes] as const,
  );
}

const seriousFaults = async (page: Page) =>
  (await new AxeBuilder({ page }).analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id }) => id);

test('a denied camera shows a message, and the gallery still works', async ({ page, context }) => {
  // Granting one permission denies all the others.
  await context.grantPermissions(['notifications']);
  await openPhotos(page);
  await button(page, 'Add photo').tap();
  await button(page, 'Camera').tap();
  await expect(page.getByText(/may not use the camera/)).toBeVisible();
  await chooseFromGallery(page, await sampleImage(page, 'wall.jpg', 400, 300));
  await expect(button(page, 'Photo 1')).toBeVisible();
  await expect(page.getByText(/may not use the camera/)).toBeHidden();
});

test('bad files among several are named, and the others are added', async ({ page }) => {
  await openPhotos(page);
  const { buffer } = await sampleImage(page, 'a.jpg', 400, 300);
  const contents = {
    'first.jpg': buffer,
    'notes.jpg': 'not an image',
    'huge.jpg': Buffer.alloc(53_000_000),
    'last.jpg': buffer,
  };
  const paths = Object.entries(contents).map(([name, content]) => {
    writeFileSync(test.info().outputPath(name), content);
    return test.info().outputPath(name);
  });
  await button(page, 'Add photo').tap();
  await chooseFromGallery(page, paths);
  await expect(tiles(page)).toHaveCount(2);
  await expect(page.getByRole('alert')).toHaveText([
    'notes.jpg is not an image. huge.jpg is larger than 50 MB.',
  ]);
});

test('photos are captioned in the viewer, and Undo puts one back in its place', async ({
  page,
}) => {
  await openPhotos(page);
  await addPhotos(page, 'a.jpg', 'b.jpg');
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Photo 1').tap();
  await field(page, 'Caption').pressSequentially('Before');
  await button(page, 'Next photo').tap();
  await expect(button(page, 'Next photo')).toBeDisabled();
  await field(page, 'Caption').pressSequentially('After');
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Previous photo').tap();
  await button(page, 'Remove').tap();
  await expect(tiles(page)).toHaveText(['After']);
  await button(page, 'Undo').tap();
  await leaveEditor(page);

  await page.reload();
  await reopen(page, 'Photos');
  await expect(tiles(page)).toHaveText(['Before', 'After']);
  await button(page, 'Photo 1: Before').tap();
  await expect.poll(async () => (await shownImage(page, 'Photo 1')).size).toEqual([1600, 1067]);
});

test('a receipt belongs to its expense, and Undo works after leaving the editor', async ({
  page,
}) => {
  await getStarted(page);
  await newRecord(page, 'Work report');
  await tab(page, 'Expenses').tap();
  await button(page, 'Add expense').tap();
  await button(page, 'Parking').tap();
  await button(page, 'Add receipt').tap();
  await chooseFromGallery(page, await sampleImage(page, 'ticket.jpg', 300, 600));
  await button(page, 'Receipt').tap();
  await button(page, 'Remove').tap();
  await expect(button(page, 'Add receipt')).toBeVisible();
  await button(page, 'Done').tap();
  await leaveEditor(page);
  await button(page, 'Undo').tap();

  await reopen(page, 'Photos');
  await expect(tiles(page)).toHaveCount(0);
  await tab(page, 'Expenses').tap();
  await page.getByRole('button', { name: /Parking/ }).tap();
  expect((await shownImage(page, 'Receipt')).size).toEqual([160, 320]);
});

test('a sideways photo is stored upright and without GPS, and no image lies in the profile', async ({
  openProfile,
}) => {
  const profile = test.info().outputPath('profile');
  const browser = await openProfile(profile);
  const page = await browser.newPage();
  await openPhotos(page);
  await button(page, 'Add photo').tap();
  await chooseFromGallery(page, await sidewaysPhoto(page));
  const thumbnail = await shownImage(page, 'Photo 1');
  await button(page, 'Photo 1').tap();
  await expect.poll(async () => (await shownImage(page, 'Photo 1')).size).toEqual([1200, 1600]);
  const photo = await shownImage(page, 'Photo 1');
  expect(photo.bytes.toString('latin1')).not.toMatch(new RegExp(`Exif|${GPS_MARKER}`));
  await button(page, 'Done').tap();
  await addClientInRecord(page, 'Müller Bau');
  await tab(page, 'Signature').tap();
  await sign(page, 'Site manager');
  const ink = await shownImage(page, 'Signature of Site manager');
  await leaveEditor(page);

  // A control: the scan does find image bytes that are stored in the same place unencrypted.
  const control = randomBytes(64);
  await overwriteFile(page, /\.thumb$/, [...control]);
  await browser.close();
  expect(scanForBytes(profile, control)).not.toEqual([]);
  for (const { bytes } of [photo, thumbnail, ink]) {
    expect(scanForBytes(profile, mostVariedPart(bytes))).toEqual([]);
    expect(scanForBytes(profile, mostVariedPart(bytes).toString('base64'))).toEqual([]);
    // Storage may be compressed, which would still leave the format's signature readable.
    expect(scanForBytes(`${profile}/Default/IndexedDB`, bytes.subarray(0, 8))).toEqual([]);
  }
  expect(scanForBytes(profile, GPS_MARKER)).toEqual([]);
});

test('opening a record reads only thumbnails, and a damaged one harms no other', async ({
  page,
}) => {
  await openPhotos(page);
  await addPhotos(page, 'a.jpg', 'b.jpg', 'c.jpg');
  await leaveEditor(page);
  await overwriteFile(page, /\.thumb$/, [1, 2, 3]);
  const filesRead: string[] = [];
  await page.exposeFunction('noteRead', (path: string) => filesRead.push(path));
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (name) {
      if (String(name).startsWith('attachments/')) Reflect.get(window, 'noteRead')(name);
      return get.call(this, name);
    };
  });
  await page.reload();
  await reopen(page, 'Photos');
  await expect(tiles(page).locator('img')).toHaveCount(2);
  await expect(page.getByText('Image damaged')).toHaveCount(1);
  expect(filesRead.map((path) => path.endsWith('.thumb'))).toEqual([true, true, true]);

  await tiles(page).filter({ hasText: 'Image damaged' }).tap();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);
});
