import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { chooseFromGallery, sampleImage } from './support/sampleImages';
import { button, field, finalize, startReport, tab } from './support/steps';

const BROKEN = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no image') };

/** Picks files that are decoded only after `meanwhile`, as large ones would be. */
async function pickSlowly(page: Page, files: (typeof BROKEN)[], meanwhile: () => Promise<void>) {
  const release = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    const decode = createImageBitmap;
    window.createImageBitmap = (file: ImageBitmapSource) => promise.then(() => decode(file));
    return resolve;
  });
  await chooseFromGallery(page, files);
  await meanwhile();
  await release.evaluate((resolve) => resolve());
}

async function addPhotos(page: Page, others: (typeof BROKEN)[], meanwhile: () => Promise<void>) {
  const photo = await sampleImage(page, 'wall.jpg', 400, 300);
  await tab(page, 'Photos').tap();
  await button(page, 'Add photo').tap();
  await pickSlowly(page, [...others, ...Array(6).fill(photo)], meanwhile);
}

test.beforeEach(({ page }) => startReport(page));

test('Finalize waits for six photos, and the report names a broken file', async ({ page }) => {
  await addPhotos(page, [BROKEN], () => button(page, 'Finalize').tap());
  await button(page, 'Correct').waitFor();
  await expect(page.getByTestId('image-tile')).toHaveCount(6);
  await expect(page.getByRole('alert')).toHaveText('notes.jpg is not an image.');
});

test('saving a correction waits for six photos', async ({ page }) => {
  await finalize(page);
  await button(page, 'Correct').tap();
  await addPhotos(page, [], () => button(page, 'Save').tap());
  await field(page, 'Reason').fill('Photos were missing');
  await button(page, 'Save correction').tap();
  await button(page, 'Correct').waitFor();
  await expect(page.getByTestId('image-tile')).toHaveCount(6);
});

test('a broken file is named on another tab, until that is read', async ({ page }) => {
  await addPhotos(page, [BROKEN], () => tab(page, 'Expenses').tap());
  await expect(page.getByRole('alert')).toHaveText('notes.jpg is not an image.');
  await button(page, 'Got it').tap();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a broken file is named after the editor was left', async ({ page }) => {
  await addPhotos(page, [BROKEN], () => button(page, 'Back').tap());
  await expect(page.getByRole('alert')).toHaveText('notes.jpg is not an image.');
});

test('an expense that holds only a receipt survives Done', async ({ page }) => {
  await tab(page, 'Expenses').tap();
  await button(page, 'Add expense').tap();
  await button(page, 'Add receipt').tap();
  await pickSlowly(page, [await sampleImage(page, 'ticket.jpg', 300, 600)], () =>
    button(page, 'Done').tap(),
  );
  await tab(page, 'Photos').tap();
  await expect(page.getByTestId('image-tile')).toHaveCount(0);
  await tab(page, 'Expenses').tap();
  await page.getByRole('button', { name: /^Expense/ }).tap();
  await expect(button(page, 'Receipt')).toBeVisible();
});
