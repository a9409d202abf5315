import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { button, field, finalize, newRecord, startReport, tab } from './support/steps';

const total = (page: Page) => page.getByTestId('materials-total');

async function beginMaterial(page: Page, name: string, price: string) {
  await button(page, 'Add material').tap();
  await field(page, 'Material').fill(name);
  await field(page, 'Unit price').fill(price);
}

test('a known material is counted by tapping it, and changed on its row', async ({ page }) => {
  await startReport(page);
  await tab(page, 'Materials').tap();
  for (const name of ['Cable NYM-J 3x1.5', 'Socket', 'Junction box', 'Fuse 16 A']) {
    await beginMaterial(page, name, '4.20');
    await button(page, 'Done').tap();
  }
  await finalize(page);
  await button(page, 'Back').tap();
  await newRecord(page, 'Work report');
  await tab(page, 'Materials').tap();

  await button(page, 'Socket · €4.20').click({ clickCount: 3 });
  await expect(total(page)).toHaveText('€12.60');
  await button(page, 'One more: Socket').dblclick();
  await button(page, 'One less: Socket').tap();
  await button(page, 'Quantity of Socket: 4').tap();
  await expect(field(page, 'Quantity')).toBeFocused();
  await page.keyboard.type('25');
  await button(page, 'Done').tap();
  await expect(total(page)).toHaveText('€105.00');

  await button(page, 'Cable NYM-J 3x1.5 · €4.20').tap();
  await button(page, 'Remove Cable NYM-J 3x1.5').tap();
  await expect(total(page)).toHaveText('€105.00');
  await button(page, 'Undo').tap();
  await expect(total(page)).toHaveText('€109.20');
});

test('a fraction and a return need only the keys of a number pad', async ({ page }) => {
  await startReport(page);
  await tab(page, 'Materials').tap();
  await beginMaterial(page, 'Sand', '10');
  await field(page, 'Quantity').tap();
  await button(page, '½').tap();
  await expect(field(page, 'Quantity')).toHaveValue('0.5');
  await field(page, 'Quantity').fill('1');
  await button(page, '¼').tap();
  await button(page, 'Plus or minus').first().tap();
  await button(page, 'Done').tap();
  await expect(page.getByText('Returned · -€12.50')).toBeVisible();
  await finalize(page);
  await expect(total(page)).toHaveText('-€12.50');
});

test('a default rate of 0% holds against the last one used', async ({ page }) => {
  await startReport(page);
  await button(page, 'Back').tap();
  await button(page, 'Settings').tap();
  await button(page, 'Default VAT').tap();
  await field(page, 'VAT rate').fill('0');
  await button(page, 'Save').tap();
  await button(page, 'Back').tap();
  await page.getByTestId('record-row').tap();
  await tab(page, 'Expenses').tap();
  for (const amount of ['5', '7']) {
    await button(page, 'Add expense').tap();
    await field(page, 'Category').fill('Parking');
    await expect(field(page, 'VAT rate')).toHaveValue('0');
    await field(page, 'Amount').fill(amount);
    await field(page, 'VAT rate').fill('19');
    await button(page, 'Done').tap();
  }
});

test('pasted text outlasts a NUL character in it', async ({ page }) => {
  await startReport(page);
  await tab(page, 'Materials').tap();
  await beginMaterial(page, 'Copper\0 pipe', '1');
  await button(page, 'Done').tap();
  await finalize(page);
  await page.reload();
  await page.getByTestId('record-row').tap();
  await expect(page.getByText('Copper pipe')).toBeVisible();
});
