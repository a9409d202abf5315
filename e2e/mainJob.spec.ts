import type { Page } from '@playwright/test';

import { scanForBytes } from '../test/scanForBytes';
import { expect, test } from './support/fixtures';
import { addSegment, button, field, getStarted, newRecord, sign, tab } from './support/steps';

test('an empty app offers to create a client or a record', async ({ page }) => {
  await getStarted(page);
  await expect(page.getByText('No records yet')).toBeVisible();
  await expect(button(page, 'Add client')).toBeVisible();
  await expect(button(page, 'Create a record')).toBeVisible();
});

test('a work report shows its net hours and client on Home after a restart', async ({ page }) => {
  await getStarted(page);
  await button(page, 'Add client').tap();
  await field(page, 'Client name').fill('Müller Bau');
  await button(page, 'Save').tap();
  await button(page, 'Add project').tap();
  await field(page, 'Project name').fill('Kitchen');
  await button(page, 'Save').tap();
  await expect(button(page, 'Kitchen')).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Back').tap();

  await newRecord(page, 'Work report');
  await button(page, 'Kitchen').tap();
  await button(page, 'Add time entry').tap();
  await field(page, 'Start').pressSequentially('8');
  await field(page, 'End').pressSequentially('1230');
  await field(page, 'Break (min)').pressSequentially('30');
  await expect(page.getByTestId('net-hours')).toHaveText('4.00 h');
  await page.screenshot({ path: test.info().outputPath('work.png') });
  await button(page, 'Finalize').tap();
  await expect(button(page, 'Correct')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByTestId('record-row')).toContainText('4.00 h');

  await page.reload();
  await expect(page.getByTestId('record-row')).toContainText(/Müller Bau.*Final.*4\.00 h.*Kitchen/);
  await page.screenshot({ path: test.info().outputPath('home.png') });
});

test('dragging a segment changes the order and keeps the total', async ({ page }) => {
  await getStarted(page);
  await newRecord(page, 'Combined');
  await tab(page, 'Trip').tap();
  await addSegment(page, 'Yard', 'Site', '12');
  await addSegment(page, 'Site', 'Depot', '8');
  await expect(page.getByTestId('distance-total')).toHaveText('20 km');

  const handles = page.getByTestId('drag-handle');
  const first = (await handles.first().boundingBox())!;
  await handles.last().hover();
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(first.x + first.width / 2, first.y + 4, { steps: 25 });
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect(page.getByTestId('segment-row').first()).toContainText('Site → Depot');
  await expect(page.getByTestId('distance-total')).toHaveText('20 km');
  await page.screenshot({ path: test.info().outputPath('trip.png') });
});

test('a half-typed draft survives a restart, and the profile holds none of it', async ({
  openProfile,
}) => {
  const marker = 'Zebrafinch4711';
  const control = 'Plainheron0815';
  const profile = test.info().outputPath('profile');
  const before = await openProfile(profile);
  let page = await before.newPage();
  await getStarted(page);
  await newRecord(page, 'Work report');
  await field(page, 'Work done').fill(marker);
  await button(page, 'Add time entry').tap();
  await field(page, 'Start').pressSequentially('7:');
  await button(page, 'Back').tap();
  await expect(page.getByTestId('record-row')).toContainText(marker);
  await page.evaluate((text) => localStorage.setItem('control', text), control);

  const secondTab = await before.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('The app is already open')).toBeVisible();
  await before.close();
  expect(scanForBytes(profile, marker)).toEqual([]);
  expect(scanForBytes(profile, control)).not.toEqual([]);

  page = await (await openProfile(profile)).newPage();
  await page.goto('/');
  await page.getByTestId('record-row').tap();
  await expect(field(page, 'Start')).toHaveValue('7:');
  await expect(field(page, 'Work done')).toHaveValue(marker);
});

async function finalTrip(page: Page) {
  await getStarted(page);
  await newRecord(page, 'Trip');
  await button(page, 'No client').tap();
  await addSegment(page, 'Yard', 'Site', '12,5');
  await button(page, 'Finalize').tap();
  await expect(button(page, 'Correct')).toBeVisible();
}

test('a correction keeps the old value and its reason', async ({ page }) => {
  await finalTrip(page);
  await button(page, 'Correct').tap();
  await page.getByTestId('segment-row').tap();
  await field(page, 'Distance').fill('18');
  await button(page, 'Done').tap();
  await button(page, 'Save').tap();
  await expect(page.getByText('Distance: 12.5 km → 18 km')).toBeVisible();
  await field(page, 'Reason').fill('Detour');
  await button(page, 'Save correction').tap();
  await expect(page.getByText(/Reason: Detour/)).toBeVisible();
  await expect(page.getByTestId('old-value')).toHaveText('12.5 km');
  await expect(page.getByTestId('distance-total')).toHaveText('18 km');
});

test('the timer starts in one tap, survives a restart and stops in one', async ({ page }) => {
  await page.clock.install({ time: new Date('2026-06-10T08:00:00+02:00') });
  await getStarted(page);
  await button(page, 'Start timer').tap();
  await expect(button(page, 'Stop timer')).toBeVisible();
  await page.clock.fastForward('10:00');
  await page.reload();
  await button(page, 'Stop timer').tap();
  await expect(button(page, 'Start timer')).toBeVisible();
  await expect(page.getByTestId('record-row')).toContainText('Draft');
});

test('materials and expenses add up, and a change after signing is marked', async ({ page }) => {
  await getStarted(page);
  await newRecord(page, 'Work report');
  await button(page, 'Choose client').tap();
  await button(page, 'Add client').tap();
  await field(page, 'Client name').fill('Müller Bau');
  await button(page, 'Save').tap();
  await tab(page, 'Materials').tap();
  await button(page, 'Add material').tap();
  await field(page, 'Material').fill('Cable');
  await field(page, 'Quantity').fill('2,3');
  await field(page, 'Unit price').fill('0.85');
  await button(page, 'Done').tap();
  await expect(page.getByTestId('materials-total')).toHaveText('€1.96');

  await tab(page, 'Expenses').tap();
  await button(page, 'Add expense').tap();
  await button(page, 'Parking').tap();
  await field(page, 'Amount').fill('119');
  await field(page, 'VAT rate').fill('19');
  await button(page, 'Done').tap();
  await expect(page.getByTestId('vat-total')).toHaveText('€19.00');

  await tab(page, 'Signature').tap();
  await sign(page, 'Site manager');
  await expect(button(page, 'Sign again')).toBeVisible();

  await tab(page, 'Work').tap();
  await field(page, 'Work done').tap();
  await button(page, 'Confirm').tap();
  await expect(field(page, 'Work done')).toBeFocused();
  await page.keyboard.type('One more socket');
  await button(page, 'Back').tap();
  await expect(page.getByTestId('record-row')).toContainText('Changed after signing');
});
