import type { Page } from '@playwright/test';

import { aTimeEntry } from '../test/builders';
import { expect, test } from './support/fixtures';
import { draftByReadings, startWithStrictVan } from './support/logbookSteps';
import { button, field, finalize, getStarted, newRecord, startReport } from './support/steps';
import { aWholeDay, storeRecords } from './support/storeRecords';
import { tapsFor } from './support/tapCount';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const row = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const preview = (page: Page) => page.getByTitle('Preview').contentFrame().locator('body');

test("last year's mileage PDF takes at most 6 taps, as a first export too", async ({
  page,
  context,
}) => {
  const year = new Date().getFullYear() - 1;
  await storeRecords(context, [
    aWholeDay({ date: `${year}-06-15` }),
    aWholeDay({ date: `${year - 1}-12-31` }),
  ]);
  await page.goto('/');
  const taps = await tapsFor(page, async () => {
    await button(page, 'Exports').tap();
    await radio(page, 'Mileage summary').tap();
    await page.getByRole('switch', { name: 'Totals by month' }).tap();
    await radio(page, 'Last year').tap();
    await button(page, 'Export').tap();
    await button(page, 'Confirm').tap();
    await expect(preview(page)).toContainText(`Jun ${year}`);
  });
  await expect(preview(page)).not.toContainText('Dec ');
  expect(taps).toBeLessThanOrEqual(6);
});

test('a gap over the turn of the year is filled on the day that the user names', async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date('2026-12-28T12:00:00'));
  await startWithStrictVan(page, '45210');
  await draftByReadings(page, 'Site', '45230');
  await finalize(page);
  await page.clock.setSystemTime(new Date('2027-01-04T12:00:00'));
  await page.reload();
  await draftByReadings(page, 'Depot', '45320', '45290');
  await button(page, 'Finalize').tap();
  await row(page, 'Add missing drive').tap();
  await expect(row(page, /December 27|27 December/)).toBeDisabled();
  await row(page, /December 30|30 December/).tap();
  await radio(page, 'Private').tap();
  await button(page, 'Done').tap();
  await finalize(page);
  await button(page, 'Back').tap();
  // Back in the trip that the gap blocked.
  await finalize(page);
  await button(page, 'Back').tap();

  await button(page, 'Logbook').tap();
  await expect(page.getByTestId('year-share')).toHaveText('100%');
  await button(page, 'Note reading').tap();
  await field(page, 'Odometer').fill('45.350');
  await button(page, 'Save').tap();
  await expect(page.getByTestId('year-share')).toHaveText('50%');
  await button(page, 'Delete reading').tap();
  await button(page, 'Confirm').tap();
  await expect(page.getByTestId('year-share')).toHaveText('100%');
  await button(page, 'Lock period').tap();
  await expect(page.getByText('locked with it: December 2026')).toBeVisible();
  await button(page, 'Confirm').tap();
  await button(page, 'Previous month').tap();
  await expect(page.getByTestId('year-private')).toHaveText('60 km');
  await expect(page.getByTestId('year-share')).toHaveText('25%');
});

test('a billed record leaves Unbilled and the next preparation, until its mark is removed', async ({
  page,
}) => {
  await startReport(page);
  await finalize(page);
  await button(page, 'Back').tap();
  await button(page, 'Filter').tap();
  await page.getByRole('switch', { name: 'Unbilled' }).tap();
  await button(page, 'Done').tap();
  await expect(page.getByTestId('record-row')).toHaveCount(1);
  await button(page, 'Exports').tap();
  await radio(page, 'Billing preparation').tap();
  await button(page, 'Export').tap();
  await button(page, 'Confirm').tap();
  for (const name of ['Mark as billed', 'Undo', 'Mark as billed']) await button(page, name).tap();
  await expect(page.getByText('1 final record is marked as billed.')).toBeVisible();
  await button(page, 'Done').tap();
  await expect(page.getByTestId('record-row')).toHaveCount(0);

  await button(page, 'Exports').tap();
  await radio(page, 'Billing preparation').tap();
  await expect(page.getByText('1 billed record is left out')).toBeVisible();
  await expect(button(page, 'Export')).toBeDisabled();
  await button(page, 'Back').tap();
  await row(page, /Unbilled/).tap();
  await page.getByTestId('record-row').tap();
  await button(page, 'Remove mark').tap();
  await expect(page.getByText(/^Billed on/)).toHaveCount(0);
});

test('after two weeks Home leads to a backup, and still shows four records', async ({
  page,
  context,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await storeRecords(
    context,
    [8, 9, 10, 11].map((hour) => aWholeDay({ times: [aTimeEntry(`${hour}:00`, `${hour}:45`)] })),
  );
  await page.clock.setSystemTime(Date.now() + 15 * 86_400_000);
  await page.goto('/');
  await row(page, 'in no backup').waitFor();

  await expect(page.getByTestId('record-row').nth(3)).toBeInViewport({ ratio: 1 });
  await row(page, 'in no backup').tap();
  await expect(button(page, 'Create backup')).toBeVisible();
});

test('readings typed in km stay 100 km when the setting becomes miles', async ({ page }) => {
  await getStarted(page);
  await newRecord(page, 'Trip');
  await button(page, 'Add segment').tap();
  await field(page, 'Start odometer').fill('1000');
  await field(page, 'End odometer').fill('1100');
  for (const name of ['Done', 'Back', 'Settings']) await button(page, name).tap();
  await row(page, 'Distance unit').tap();
  await page.getByText('Miles').tap();
  await button(page, 'Back').tap();
  await page.getByTestId('record-row').tap();
  await row(page, /1,000–1,100/).tap();
  await button(page, 'Vehicle').tap();
  await page.getByText('No vehicle').tap();
  await button(page, 'Vehicle').tap();
  await button(page, 'Add vehicle').tap();
  await field(page, 'Vehicle name').fill('Van');
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog', { name: 'Make it 100 mi?' })).toContainText(/100 km/);
  await page
    .getByRole('dialog', { name: 'Make it 100 mi?' })
    .getByRole('button', { name: 'Cancel' })
    .tap();
  await button(page, 'Done').tap();
  await expect(page.getByTestId('distance-total')).toHaveText('100 km');
});
