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
  tab,
} from './support/steps';

const rows = (page: Page) => page.getByTestId('record-row');

/** A final work report for Müller today, and a draft trip the day before. */
test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2026-06-10T18:00:00+02:00') });
  await getStarted(page);
  await newRecord(page, 'Trip');
  await button(page, 'No client').tap();
  await button(page, 'Today').tap();
  await page.getByRole('radio', { name: 'Yesterday' }).tap();
  await addSegment(page, 'Yard', 'Harbour', '12');
  await button(page, 'Back').tap();
  await newRecord(page, 'Work report');
  await addClientInRecord(page, 'Müller');
  await addTimeEntry(page, '8', '12');
  await finalize(page);
  await button(page, 'Back').tap();
  await expect(rows(page)).toHaveCount(2);
});

test('filters drive the totals and are remembered, and search words are not', async ({ page }) => {
  await button(page, 'Filter').tap();
  await page.getByRole('radio', { name: 'Trip', exact: true }).tap();
  await button(page, 'Done').tap();
  await expect(page.getByTestId('tally-hours')).toHaveText('0.00 h');
  await field(page, 'Search').fill('muller');
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await page.reload();
  await expect(rows(page)).toHaveText([/Harbour/]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('muller');
  await button(page, 'Remove filter: Trip').tap();
  await field(page, 'Search').fill('muller');
  await expect(rows(page)).toHaveText([/Müller/]);
  await field(page, 'Search').fill('');
  await button(page, '1 draft to finish').tap();
  await expect(rows(page)).toHaveText([/Draft/]);
});

test('the drafts chip and the totals follow the filter and the search', async ({ page }) => {
  await field(page, 'Search').fill('xylophone');
  await expect(page.getByText('Found · 0 records')).toBeVisible();
  await expect(page.getByTestId('tally-hours')).toHaveText('0.00 h');
  await field(page, 'Search').fill('mueller');
  await expect(rows(page)).toHaveText([/08:00Müller/]);
  await expect(page.getByTestId('tally-hours')).toHaveText('4.00 h');
  await expect(button(page, '1 draft to finish')).toBeHidden();
  await field(page, 'Search').fill('');

  await button(page, 'Start timer').tap();
  await expect(rows(page).nth(1)).toContainText('Timer running');
  await expect(button(page, '2 drafts to finish')).toBeVisible();
  await button(page, 'Filter').tap();
  await page.getByRole('radio', { name: 'Trip', exact: true }).tap();
  await button(page, 'Done').tap();
  await button(page, '1 draft to finish').tap();
  await expect(rows(page)).toHaveText([/Harbour/]);
  await button(page, 'Remove filter: Drafts').tap();
  await expect(button(page, 'Remove filter: Trip')).toBeVisible();
});

test("the last VAT rate is kept, and a client's page adds the expenses up", async ({ page }) => {
  const addExpense = async (expectedRate: string, rate: string) => {
    await tab(page, 'Expenses').tap();
    await button(page, 'Add expense').tap();
    await expect(field(page, 'VAT rate')).toHaveValue(expectedRate);
    await button(page, 'Parking').tap();
    await field(page, 'Amount').fill('10');
    await field(page, 'VAT rate').fill(rate);
    await button(page, 'Done').tap();
  };
  await button(page, 'Repeat').first().tap();
  await addExpense('0', '19');
  await addExpense('19', '7');
  await finalize(page);
  await button(page, 'Back').tap();
  await button(page, 'Repeat').first().tap();
  await addExpense('7', '7');
  await button(page, 'Back').tap();

  await page.getByRole('button', { name: /^Clients/ }).tap();
  await page.getByRole('button', { name: /Müller/ }).tap();
  await expect(page.getByTestId('tally-expenses')).toContainText('€30.00');
  await expect(page.getByText('3 records')).toBeVisible();
  await page.getByRole('radio', { name: 'Last month' }).tap();
  await expect(page.getByText('No records in that month')).toBeVisible();
  await expect(page.getByTestId('tally-expenses')).toBeHidden();
  await page.getByRole('radio', { name: 'This month' }).tap();
  await expect(page.getByTestId('tally-expenses')).toContainText('€30.00');
  await expect(rows(page).filter({ visible: true }).first()).toHaveText(/08:00Work report/);
});

test("the calendar shows a day's records, and starts one on a forgotten day", async ({ page }) => {
  await button(page, 'Calendar').tap();
  await expect(button(page, '1 draft to finish')).toBeHidden();
  await page.getByRole('button', { name: / 9 June, has a draft/ }).tap();
  await expect(rows(page)).toHaveText([/Harbour/]);
  await page.getByRole('button', { name: / 8 June$/ }).tap();
  await button(page, 'Work report').tap();
  await field(page, 'Work done').fill('Boiler service');
  await button(page, 'Back').tap();
  await expect(rows(page)).toHaveText([/Boiler service/]);
  await expect(page.getByRole('button', { name: / 8 June, has a draft/ })).toBeVisible();
});

test('a double tap makes one record, and an untouched one leaves nothing', async ({ page }) => {
  await newRecord(page, 'Combined');
  await button(page, 'Back').tap();
  await button(page, 'Repeat').first().dblclick();
  await button(page, 'Finalize').dblclick();
  await expect(button(page, 'Correct')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByTestId('tally-hours')).toHaveText('8.00 h');
  await expect(rows(page)).toHaveCount(3);
});

async function tapTwice(page: Page, name: string) {
  const control = button(page, name).first();
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  // With the app's timers stopped, the second tap is prompt however busy the machine is.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2_000));
  for (let taps = 0; taps < 2; taps += 1) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.clock.runFor(100);
    await page.waitForTimeout(400);
  }
  await page.clock.resume();
}

test('a double tap acts once, though another control appears under the finger', async ({
  page,
}) => {
  await tapTwice(page, 'Start timer');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.fastForward('05:00');
  await tapTwice(page, 'Stop timer');
  await expect(button(page, 'Start timer')).toBeVisible();
  await expect(rows(page)).toHaveCount(3);

  await rows(page).filter({ hasText: 'Final' }).tap();
  await button(page, 'Correct').waitFor();
  await tapTwice(page, 'Repeat');
  await tab(page, 'Header').tap();
  await expect(page.getByText(/Overlaps Müller/)).toBeVisible();
  await tab(page, 'Work').tap();
  await field(page, 'Work done').fill('Sockets');
  await button(page, 'Back').tap();
  await expect(button(page, '3 drafts to finish')).toBeVisible();
});

test('a double tap on Done or a bin reaches nothing beneath it', async ({ page }) => {
  await button(page, 'Repeat').first().tap();
  await addTimeEntry(page, '13', '14');
  await button(page, 'Remove').first().scrollIntoViewIfNeeded();
  await tapTwice(page, 'Remove');
  await expect(page.getByTestId('net-hours')).toHaveText('1.00 h');

  await tab(page, 'Expenses').tap();
  await button(page, 'Add expense').tap();
  await button(page, 'Parking').tap();
  await field(page, 'Amount').fill('3');
  await tapTwice(page, 'Done');
  await expect(page.getByText('Draft · saved')).toBeVisible();
});

test('the calendar opens on the filtered month', async ({ page }) => {
  await button(page, 'Filter').tap();
  await page.getByText('Last month', { exact: true }).tap();
  await button(page, 'Done').tap();
  await button(page, 'Calendar').tap();
  await expect(page.getByRole('button', { name: / 8 May$/ })).toBeVisible();
});

test('the drafts filter ends with the last draft', async ({ page }) => {
  await button(page, '1 draft to finish').tap();
  await expect(rows(page)).toHaveCount(1);
  await rows(page).tap();
  await finalize(page);
  await button(page, 'Back').tap();
  await expect(rows(page)).toHaveCount(2);
});

test('Repeat says when its client has been archived', async ({ page }) => {
  await button(page, 'Clients').tap();
  await page.getByRole('button', { name: /^Müller/ }).tap();
  await button(page, 'Archive').tap();
  await button(page, 'Unarchive').waitFor();
  await button(page, 'Repeat').tap();
  await expect(button(page, 'Archived · Müller')).toBeVisible();
});

test('Home keeps its place while a record is open', async ({ page }) => {
  for (let repeats = 0; repeats < 6; repeats += 1) {
    await button(page, 'Repeat').first().tap();
    await field(page, 'Work done').fill('Sockets');
    await button(page, 'Back').tap();
  }
  const oldest = rows(page).filter({ hasText: 'Harbour' });
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(oldest).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await oldest.tap();
  await button(page, 'Back').tap();
  await expect(oldest).toBeInViewport({ ratio: 1 });
});
