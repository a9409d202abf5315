import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { button, drawSignature, field, finalize, sign, startReport } from './support/steps';

async function finalReport(page: Page) {
  await startReport(page);
  await finalize(page);
}

async function saveCorrection(page: Page) {
  await button(page, 'Save').tap();
  await field(page, 'Reason').fill('Stayed longer');
  await button(page, 'Save correction').tap();
  await button(page, 'Correct').waitFor();
}

const storedFiles = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('files');
        opening.onsuccess = () => {
          const names = opening.result.transaction('entries').objectStore('entries').getAllKeys();
          names.onsuccess = () => resolve(names.result);
          opening.result.close();
        };
      }),
  );

const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function takeBack(page: Page) {
  await page.getByText('Thank you').waitFor();
  await button(page, 'Back').tap();
}

test('a final record is signed from its report, which corrects nothing', async ({ page }) => {
  await finalReport(page);
  await sign(page, 'Site manager');
  await takeBack(page);
  await expect(page.getByText(/Reason: Signed after finalizing/)).toBeVisible();
  await expect(shown(page, 'Signed')).toBeVisible();
  await expect(shown(page, 'Corrected')).toHaveCount(0);
  await expect(button(page, 'Get signature')).toHaveCount(0);

  await button(page, 'Correct').tap();
  await button(page, '45 min').tap();
  await button(page, 'Confirm').tap();
  await saveCorrection(page);
  await expect(shown(page, 'Changed after signing').first()).toBeVisible();
  await button(page, 'Sign again').tap();
  await drawSignature(page);
  await button(page, 'Accept').tap();
  await takeBack(page);
  await expect(shown(page, 'Signed')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByTestId('record-row')).toContainText(/Final.*Signed.*Corrected.*3\.75 h/);
});

test('a correction that the app’s end cut short is offered again', async ({ page }) => {
  await finalReport(page);
  await button(page, 'Correct').tap();
  await field(page, 'End').fill('14');
  await expect.poll(() => storedFiles(page)).toEqual(['corrections/1']);
  await page.reload();

  await expect(page.getByTestId('record-row')).toContainText('4.00 h');
  await expect(shown(page, 'A correction is not saved yet.')).toBeVisible();
  await button(page, 'Open').tap();
  await expect(field(page, 'End')).toHaveValue('14:00');
  await saveCorrection(page);
  await button(page, 'Back').tap();
  await expect(page.getByTestId('record-row')).toContainText('5.50 h');
  await expect(shown(page, 'A correction is not saved yet.')).toHaveCount(0);
});
