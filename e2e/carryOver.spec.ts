/** What the app copies from one record or row to the next must never outlive its truth. */
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  addClientInRecord,
  addSegment,
  addTimeEntry,
  button,
  field,
  finalize,
  getStarted,
  newRecord,
  sign,
  tab,
} from './support/steps';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2026-06-10T01:40:00+02:00') });
  await getStarted(page);
});

async function repeatedReport(page: Page) {
  await newRecord(page, 'Work report');
  await addClientInRecord(page, 'Müller');
  await addTimeEntry(page, '8', '12');
  await tab(page, 'Header').tap();
  await field(page, 'Order no.').fill('PO-4400');
  await finalize(page);
  await button(page, 'Repeat').tap();
  await button(page, 'Finalize').waitFor();
}

test("one client's references do not reach another", async ({ page }) => {
  const moveTo = async (from: string, to: string) => {
    await button(page, from).first().tap();
    await page.getByRole('dialog').getByText(to, { exact: true }).tap();
  };
  await repeatedReport(page);
  await tab(page, 'Header').tap();
  await expect(page.getByTestId('day-summary')).toContainText(/Suggested.*08:00–12:00/);
  await moveTo('Müller', 'No client');
  await expect(field(page, 'Order no.')).toHaveValue('');

  await field(page, 'Order no.').fill('Typed');
  await moveTo('No client', 'Müller');
  await button(page, 'Cancel').tap();
  await moveTo('No client', 'Müller');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).tap();
  await expect(field(page, 'Order no.')).toHaveValue('');
});

test('the timer replaces repeated times, and moves on to the next job', async ({ page }) => {
  await repeatedReport(page);
  await button(page, 'Start timer').tap();

  await button(page, 'Change start').waitFor();
  await expect(page.getByTestId('time-entry')).toHaveCount(0);
  await button(page, 'Back').tap();
  await button(page, 'Pause').waitFor();
  await page.clock.fastForward('01:00:00');

  await newRecord(page, 'Work report');
  await button(page, 'Switch timer here').tap();
  await button(page, 'Change start').waitFor();
  await button(page, 'Back').tap();
  await expect(page.getByTestId('record-row')).toHaveText([/1\.0\d h/, /Timer running/, /4\.00 h/]);
});

test('a switch that is called off leaves the other timer running', async ({ page }) => {
  await repeatedReport(page);
  await tab(page, 'Signature').tap();
  await sign(page, 'Site manager');
  await button(page, 'Sign again').waitFor();
  await button(page, 'Back').tap();
  await button(page, 'Start timer').tap();
  await button(page, 'Pause').waitFor();
  await page.getByTestId('record-row').filter({ hasText: 'Signed' }).tap();
  await button(page, 'Switch timer here').tap();
  await page.getByText('Change what was signed?').waitFor();
  await button(page, 'Cancel').tap();
  await button(page, 'Back').tap();
  await expect(page.getByTestId('record-row')).toHaveText([/Timer running/, /Final/, /Signed/]);
});

test('a night call that is written up after midnight moves to its own day', async ({ page }) => {
  await newRecord(page, 'Combined');
  await addClientInRecord(page, 'Müller');
  await tab(page, 'Work').tap();
  await addTimeEntry(page, '2230', '115');
  await page.getByRole('switch', { name: 'Ends next day' }).tap();
  await button(page, 'Today').tap();
  await page.getByRole('radio', { name: 'Yesterday' }).tap();
  await button(page, '9 Jun').waitFor();
  await button(page, 'Finalize').tap();
  await page.getByRole('button', { name: /^Make it a work report/ }).tap();
  await finalize(page);
  await expect(page.getByText('Tue 9 Jun 2026')).toBeVisible();
  await expect(page.getByTestId('net-hours')).toHaveText('2.75 h');

  await button(page, 'Correct').tap();
  await tab(page, 'Header').tap();
  await page.getByRole('button', { name: /^Make it combined/ }).tap();
  await addSegment(page, 'Home', 'Site', '12');
  await button(page, 'Save').tap();
  await field(page, 'Reason').fill('Forgot the drive');
  await button(page, 'Save correction').tap();
  await button(page, 'Correct').waitFor();
  await expect(page.getByRole('heading', { name: 'Combined' })).toBeVisible();
  await expect(page.getByTestId('distance-total')).toHaveText('12 km');
});

test('the way back follows a mended slip, and the last client leads home', async ({ page }) => {
  await newRecord(page, 'Trip');
  await addClientInRecord(page, 'Müller');
  await addSegment(page, 'Home', 'Site', '70');
  await button(page, 'Return trip').tap();
  await button(page, 'Back').tap();
  await page.getByTestId('record-row').tap();
  await page.getByRole('button', { name: /^Home → Site/ }).tap();
  await field(page, 'Distance').fill('7');
  await button(page, 'Done').tap();

  await expect(page.getByTestId('distance-total')).toHaveText('14 km');
  await finalize(page);
  await button(page, 'Back').tap();

  await newRecord(page, 'Trip');
  await addSegment(page, 'Harbour', 'Site', '4');
  await button(page, 'Back to Home').tap();
  await expect(page.getByTestId('distance-total')).toHaveText('11 km');
});

test('Finalize and a correction point out legs that disagree', async ({ page }) => {
  await newRecord(page, 'Trip');
  await addClientInRecord(page, 'Müller');
  await addSegment(page, 'Home', 'Site', '7');
  await addSegment(page, 'Site', 'Home', '70');
  const doubt = page.getByRole('dialog').getByText('Site → Home: The way there was 7 km.');
  await button(page, 'Finalize').tap();
  await expect(doubt).toBeVisible();
  await button(page, 'Keep editing').tap();
  await expect(page.getByText('Draft · saved')).toBeVisible();
  await button(page, 'Finalize').tap();
  await button(page, 'Finalize anyway').tap();

  await button(page, 'Correct').tap();
  await page.getByRole('button', { name: /^Site → Home/ }).tap();
  await field(page, 'Distance').fill('60');
  await button(page, 'Done').tap();
  await button(page, 'Save').tap();
  await expect(doubt).toBeVisible();
});

test('a category brings the rate that it last had', async ({ page }) => {
  await newRecord(page, 'Work report');
  await addClientInRecord(page, 'Müller');
  await addTimeEntry(page, '8', '12');
  await tab(page, 'Expenses').tap();
  for (const [category, rate] of [
    ['Parking', '19'],
    ['Lunch', '7'],
  ] as const) {
    await button(page, 'Add expense').tap();
    await field(page, 'Category').fill(category);
    await field(page, 'Amount').fill('10');
    await field(page, 'VAT rate').fill(rate);
    await button(page, 'Done').tap();
  }
  await finalize(page);
  await button(page, 'Back').tap();
  await newRecord(page, 'Trip');
  await tab(page, 'Expenses').tap();
  await button(page, 'Add expense').tap();
  await button(page, 'Lunch').waitFor();
  await button(page, 'Parking').tap();
  await expect(field(page, 'VAT rate')).toHaveValue('19');
});
