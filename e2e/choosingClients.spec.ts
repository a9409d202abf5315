import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { button, field, getStarted, newRecord, startReport } from './support/steps';

async function typeClient(page: Page, name: string, address = '') {
  await button(page, 'Add client').tap();
  await field(page, 'Client name').fill(name);
  await field(page, 'Address').fill(address);
}

async function filterBy(page: Page, client: string) {
  await button(page, 'Filter').tap();
  await button(page, 'Client').tap();
  await button(page, client).tap();
  await button(page, 'Done').tap();
}

test('two clients share a name, and their addresses tell them apart', async ({ page }) => {
  await getStarted(page);
  await newRecord(page, 'Work report');
  await button(page, 'Choose client').tap();
  await typeClient(page, 'J. Smith', '4 Elm Road');
  await button(page, 'Save').tap();
  await button(page, 'J. Smith').tap();
  await typeClient(page, 'J. Smith', '4 elm road');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('another address');
  await field(page, 'Address').fill('9 Mill Lane');
  await button(page, 'Save').tap();
  await expect(button(page, 'J. Smith · 9 Mill Lane')).toBeVisible();
  await field(page, 'Work done').fill('Boiler');
  await button(page, 'Back').tap();

  await newRecord(page, 'Work report');
  await expect(button(page, 'J. Smith · 4 Elm Road')).toBeVisible();
  await expect(button(page, 'J. Smith · 9 Mill Lane')).toBeVisible();
  await button(page, 'Back').tap();
  await filterBy(page, 'J. Smith · 4 Elm Road');
  await expect(page.getByTestId('record-row')).toHaveCount(0);
});

test('an archived client is not prefilled, and its name offers to bring it back', async ({
  page,
}) => {
  await startReport(page);
  await button(page, 'Back').tap();
  await button(page, 'Clients').tap();
  await page.getByRole('button', { name: /^Müller Bau/ }).tap();
  await button(page, 'Archive').tap();
  await button(page, 'Unarchive').waitFor();
  await page.reload();
  await filterBy(page, 'Müller Bau');
  await newRecord(page, 'Work report');
  await button(page, 'Choose client').tap();
  await typeClient(page, 'muller bau');
  await button(page, 'Bring back').tap();
  await expect(button(page, 'Müller Bau')).toBeVisible();
});

test('the calendar says when the filter hides the records of a day', async ({ page }) => {
  await page.clock.install({ time: new Date('2026-03-10T14:00:00+01:00') });
  await startReport(page);
  await button(page, 'Back').tap();
  await filterBy(page, 'No client');
  await button(page, 'Calendar').tap();
  await page.getByRole('button', { name: /\b10 March/ }).tap();
  await expect(page.getByText('Your filter hides this day’s records')).toBeInViewport();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Show everything').tap();
  await expect(page.getByTestId('record-row')).toHaveCount(1);
});
