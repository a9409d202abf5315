import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { activate, pressButtons, tabTo, typeAlong } from './support/keyboardSteps';
import { button, field, tab } from './support/steps';

const dialog = (page: Page, name: string) => page.getByRole('dialog', { name, exact: true });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressButtons(page, 'Get started', 'New record');
});

test('a trip can be recorded by keyboard alone', async ({ page }) => {
  await pressButtons(page, 'Trip', 'No client', 'Add segment');
  await typeAlong(page, { From: 'Yard', To: 'Site', Distance: '7' });
  await activate(page.getByRole('radio', { name: 'Business' }));
  await tabTo(field(page, 'Purpose'));
  await page.keyboard.type('Survey');
  await pressButtons(page, 'Done', 'Finalize');
  await expect(button(page, 'Correct')).toBeVisible();
  await expect(page.getByTestId('distance-total')).toHaveText('7 km');
});

test('a combined record can be finalized and corrected by keyboard alone', async ({ page }) => {
  const { keyboard } = page;
  await pressButtons(page, 'Combined', 'Choose client');
  await expect(dialog(page, 'Client')).toBeFocused();
  await pressButtons(page, 'Add client');
  await expect(field(page, 'Client name')).toBeFocused();
  await keyboard.type('Müller Bau');
  await pressButtons(page, 'Save');
  // The button that opened the sheets has given way to the client's name.
  await expect(button(page, 'Müller Bau')).toBeFocused();

  await activate(tab(page, 'Work'));
  await pressButtons(page, 'Add time entry');
  await typeAlong(page, { Start: '8', End: '1230', 'Break (min)': '30' });
  await tabTo(field(page, 'Work done'));
  await keyboard.type('Fitted six sockets');

  await activate(tab(page, 'Trip'));
  await pressButtons(page, 'Add segment');
  await typeAlong(page, { From: 'Yard', To: 'Site', Distance: '12', Purpose: 'Survey' });
  await pressButtons(page, 'Done');
  await expect(button(page, 'Add segment')).toBeFocused();

  await activate(tab(page, 'Materials'));
  await pressButtons(page, 'Add material');
  await typeAlong(page, { Material: 'Socket', Quantity: '6', 'Unit price': '4.50' });
  await pressButtons(page, 'Done', 'Finalize');
  await expect(button(page, 'Correct')).toBeVisible();
  await expect(page.getByTestId('net-hours')).toHaveText('4.00 h');
  await expect(page.getByTestId('materials-total')).toHaveText('€27.00');
  await expect(page.getByText('Fitted six sockets').last()).toBeVisible();

  await pressButtons(page, 'Correct');
  await activate(tab(page, 'Trip'));
  await activate(page.getByRole('button', { name: 'Yard → Site' }));
  await tabTo(field(page, 'Distance'));
  await keyboard.type('18');
  await pressButtons(page, 'Done', 'Save');
  await expect(dialog(page, 'What changes')).toBeFocused();
  await tabTo(field(page, 'Reason'));
  await keyboard.type('Detour');
  await keyboard.press('Escape');
  await pressButtons(page, 'Keep editing');
  await expect(field(page, 'Reason')).toBeFocused();
  await pressButtons(page, 'Save correction');
  await expect(page.getByText(/Reason: Detour/)).toBeVisible();
  await expect(page.getByTestId('old-value')).toHaveText('12 km');
  await expect(page.getByTestId('distance-total')).toHaveText('18 km');

  await pressButtons(page, 'Back');
  await tabTo(button(page, 'New record'));
  await expect(page.getByTestId('record-row')).toContainText(/Müller Bau.*Corrected/);
});

test('a number is selected the instant that its field has the focus, and after a tap', async ({
  page,
}) => {
  await pressButtons(page, 'Work report');
  await activate(tab(page, 'Materials'));
  await pressButtons(page, 'Add material');
  await expect(field(page, 'Material')).toBeFocused();
  const quantity = field(page, 'Quantity');
  const selected = (input: HTMLInputElement) => {
    input.focus();
    return input.value.slice(input.selectionStart!, input.selectionEnd!);
  };
  expect(await quantity.evaluate(selected)).toBe('1');
  await field(page, 'Unit price').tap();
  await quantity.tap();
  await expect.poll(() => quantity.evaluate(selected)).toBe('1');
});
