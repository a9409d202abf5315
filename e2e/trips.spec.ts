import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  addSegment,
  button,
  chooseBusiness,
  field,
  finalize,
  getStarted,
  newRecord,
} from './support/steps';

async function slideFinger(page: Page, x: number, fromY: number, toY: number, holdMs = 0) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', y: number) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  await touch('touchStart', fromY);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= 20; step += 1)
    await touch('touchMove', fromY + ((toY - fromY) * step) / 20);
  await page.waitForTimeout(300);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await getStarted(page);
  await newRecord(page, 'Trip');
  await button(page, 'No client').tap();
});

test('a finger scrolls a long route, and drags a segment by its handle', async ({ page }) => {
  for (const [from, to] of ['AB', 'BC', 'CD', 'DE', 'EF', 'FG'])
    await addSegment(page, from, to, '5');
  const segments = page.getByTestId('segment-row');
  await segments.last().scrollIntoViewIfNeeded();
  await expect(segments.first()).not.toBeInViewport({ ratio: 1 });
  await slideFinger(page, 180, 190, 560);
  await expect(segments.first()).toBeInViewport({ ratio: 1 });

  const handle = (await page.getByTestId('drag-handle').nth(1).boundingBox())!;
  const middle = handle.y + handle.height / 2;
  await slideFinger(page, handle.x + 20, middle, middle - handle.height - 10, 400);
  await expect(segments.first()).toContainText('B → C');
  await button(page, 'Move down').first().tap();
  await expect(segments.first()).toContainText('A → B');
  await expect(page.getByTestId('distance-total')).toHaveText('30 km');
});

test('a vehicle carries its reading on, and a known pair brings its distance', async ({ page }) => {
  await button(page, 'Add segment').tap();
  await field(page, 'From').fill('Yard');
  await field(page, 'To').fill('Mühle');
  await button(page, 'Vehicle').tap();
  await button(page, 'Add vehicle').tap();
  await field(page, 'Vehicle name').fill('Van');
  await button(page, 'Save').tap();
  await expect(button(page, 'Vehicle')).toContainText('Van');
  await field(page, 'Start odometer').fill('45.210');
  await field(page, 'End odometer').fill('45 228');
  await chooseBusiness(page);
  await button(page, 'Customer visit').tap();
  await button(page, 'Done').tap();
  await finalize(page);
  await button(page, 'Back').tap();

  await newRecord(page, 'Trip');
  await button(page, 'Add segment').tap();
  await field(page, 'From').fill('muh');
  await button(page, 'Mühle').tap();
  await field(page, 'To').fill('yard');
  await expect(field(page, 'Start odometer')).toHaveValue('45228');
  await expect(field(page, 'Distance')).toHaveValue('18');
  await expect(field(page, 'End odometer')).toHaveValue('');
  await field(page, 'Distance').fill('12 mi');
  await expect(field(page, 'To')).toHaveValue('Yard');
  await expect(page.getByRole('alert')).toContainText('km');
});

test('a suggested start reading follows the leg before it, and the date', async ({ page }) => {
  await button(page, 'Add segment').tap();
  await field(page, 'From').fill('Yard');
  await field(page, 'To').fill('Site');
  await button(page, 'Vehicle').tap();
  await button(page, 'Add vehicle').tap();
  await field(page, 'Vehicle name').fill('Van');
  await field(page, 'Start odometer').last().fill('1000');
  await button(page, 'Save').tap();
  await expect(field(page, 'Start odometer')).toHaveValue('1000');
  await field(page, 'Distance').fill('20');
  await chooseBusiness(page);
  await button(page, 'Customer visit').tap();
  await button(page, 'Done').tap();
  await button(page, 'Return trip').tap();
  const segments = page.getByTestId('segment-row');
  await segments.first().getByText('Yard → Site').tap();
  for (const typed of ['4', '', '1020']) await field(page, 'End odometer').fill(typed);
  await button(page, 'Done').tap();
  await expect(segments.last()).toContainText('1,020–…');
  await segments.last().getByText('Site → Yard').tap();
  await field(page, 'End odometer').fill('1040');
  await button(page, 'Done').tap();
  await button(page, 'Back').tap();

  await button(page, 'Repeat').tap();
  await expect(segments.first()).toContainText('1,040–…');
  await button(page, 'Today').tap();
  await page.getByRole('radio', { name: 'Yesterday' }).tap();
  await expect(segments.first()).toContainText('1,000–…');
});
