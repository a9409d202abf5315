import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { addSegment, button, field, getStarted, newRecord, tab } from './support/steps';

async function choose(page: Page, setting: string, choice: string) {
  await button(page, setting).tap();
  await page.getByRole('dialog').getByText(choice, { exact: true }).tap();
}

async function addExpense(page: Page) {
  await tab(page, 'Expenses').tap();
  await button(page, 'Add expense').tap();
  await button(page, 'Parking').tap();
  await field(page, 'Amount').fill('119');
  await button(page, 'Done').tap();
}

test('settings reach new records after a restart, and leave old ones alone', async ({ page }) => {
  await getStarted(page);
  await newRecord(page, 'Work report');
  await field(page, 'Work done').fill('Old job');
  await addExpense(page);
  await button(page, 'Back').tap();

  await button(page, 'Settings').tap();
  await choose(page, 'Currency', 'GBP');
  await choose(page, 'Distance unit', 'Miles');
  await button(page, 'Default VAT').tap();
  await field(page, 'VAT rate').fill('19x');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await field(page, 'VAT rate').fill('19,0');
  await button(page, 'Save').tap();
  await button(page, 'Home base').tap();
  await field(page, 'Address').fill(' Mill Lane 4 ');
  await button(page, 'Save').tap();
  await expect(button(page, 'Home base')).toContainText('Mill Lane 4');

  await page.reload();
  await page.getByTestId('record-row').tap();
  await tab(page, 'Expenses').tap();
  await expect(page.getByTestId('expenses-total')).toHaveText('€119.00');
  await expect(page.getByTestId('vat-total')).toHaveText('€0.00');
  await button(page, 'Back').tap();

  await newRecord(page, 'Combined');
  await tab(page, 'Trip').tap();
  await button(page, 'Add segment').tap();
  await expect(field(page, 'From')).toHaveValue('Mill Lane 4');
  await button(page, 'Done').tap();
  await addSegment(page, 'Yard', 'Site', '12');
  await expect(page.getByTestId('distance-total')).toHaveText('12 mi');
  await addExpense(page);
  await expect(page.getByTestId('vat-total')).toHaveText('£19.00');
});

test('Settings has the disclaimer, owns up to the missing lock and switches language', async ({
  page,
}) => {
  await getStarted(page);
  await button(page, 'Settings').tap();
  await expect(page.getByText(/no tax or legal advice/)).toBeVisible();
  await expect(page.getByText('Not available in a browser')).toBeVisible();
  await choose(page, 'Language', 'Deutsch');
  await expect(page.getByText(/keine Steuer- oder Rechtsberatung/)).toBeVisible();
  await page.reload();
  await button(page, 'Einstellungen').tap();
  await choose(page, 'Sprache', 'Wie das Gerät');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test.describe('a browser in the United States', () => {
  test.use({ locale: 'en-US' });

  test('starts with dollars, miles, feet and a week from Sunday', async ({ page }) => {
    await getStarted(page);
    await expect(page.getByTestId('tally-distance')).toContainText('mi');
    await newRecord(page, 'Work report');
    await tab(page, 'Materials').tap();
    await button(page, 'Add material').tap();
    await expect(page.getByRole('dialog')).toContainText(/ftlbgal.*USD/);
    await field(page, 'Material').fill('Pipe');
    await button(page, 'Done').tap();
    await button(page, 'Back').tap();
    await button(page, 'Calendar').tap();
    await expect(page.getByText('SunMonTueWedThuFriSat')).toBeVisible();
  });
});
