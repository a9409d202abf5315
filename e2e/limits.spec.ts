import { writeFileSync } from 'node:fs';

import { aMaterial, aSegment } from '../test/builders';
import { expect, test } from './support/fixtures';
import { button, field, tab } from './support/steps';
import { aWholeDay, storeRecords } from './support/storeRecords';

test('text and numbers beyond a limit are refused with its name', async ({ context, page }) => {
  await storeRecords(context, [aWholeDay({ segments: [aSegment({ odoStart: 1, odoEnd: 9 })] })]);
  await page.goto('/');
  await page.getByTestId('record-row').tap();
  const refuses = async (name: string, most: string, beyond: string, message: string) => {
    await field(page, name).fill(beyond);
    await expect(page.getByText(message).last()).toBeVisible();
    await field(page, name).fill(most);
    await expect(page.getByText(message)).toHaveCount(0);
  };

  await tab(page, 'Work').tap();
  const longest = 'x'.repeat(20_000);
  await refuses('Work done', longest, `${longest}x`, 'At most 20,000 characters.');
  await field(page, 'Work done').fill(longest.repeat(10));
  await expect(field(page, 'Work done')).toHaveValue(longest);

  await tab(page, 'Materials').tap();
  await page.getByRole('button', { name: /^Cable/ }).tap();
  await refuses('Material', 'x'.repeat(200), 'x'.repeat(201), 'At most 200 characters.');
  await field(page, 'Quantity').fill('1');
  await refuses('Unit price', '99999999', '100000000', 'At most ');
  await refuses('Quantity', '1', '2', 'A line total is at most');
  await button(page, 'Done').tap();

  await tab(page, 'Trip').tap();
  await page.getByTestId('segment-row').tap();
  await refuses('End odometer', '9', '10000000', 'At most 9,999,999');
});

test('a full record takes no further row or photo', async ({ context, page }) => {
  const materials = Array.from({ length: 200 }, () => aMaterial());
  await storeRecords(context, [aWholeDay({ materials })], 100);
  await page.goto('/');
  await page.getByTestId('record-row').tap();

  await tab(page, 'Materials').tap();
  await button(page, 'Add material').tap();
  await expect(page.getByText('A tab holds at most 200 rows.')).toBeVisible();
  await expect(page.getByTestId('materials-total')).toHaveText('€600.00');

  await tab(page, 'Photos').tap();
  await button(page, 'Add photo').tap();
  await expect(page.getByText('A record holds at most 100 photos.')).toBeVisible();

  await button(page, 'Photo 1').tap();
  await button(page, 'Remove').tap();
  const huge = test.info().outputPath('huge.jpg');
  writeFileSync(huge, Buffer.alloc(51 * 2 ** 20));
  await button(page, 'Add photo').tap();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').tap();
  await (await chooser).setFiles(huge);
  await expect(page.getByText('huge.jpg is larger than 50 MB.')).toBeVisible();
});
