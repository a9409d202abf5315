import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { accessFaults } from './support/inspection';
import {
  draftByReadings,
  giveReason,
  setTestStore,
  startWithStrictVan,
  strictSwitch,
} from './support/logbookSteps';
import { button, field, finalize, getStarted, newRecord } from './support/steps';

const rows = (page: Page) => page.getByTestId('logbook-row');
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const row = (page: Page, name: string) => page.getByRole('button', { name });

async function finalizeAndLeave(page: Page) {
  await finalize(page);
  await button(page, 'Back').tap();
}

test('a gap blocks Finalize until it is closed or explained, as the PDF shows too', async ({
  page,
}) => {
  await startWithStrictVan(page, '45.210');
  await draftByReadings(page, 'Site', '45320', '45300');
  await button(page, 'Finalize').tap();
  await expect(shown(page, 'Gap of 90 km between 45,210 and 45,300.')).toBeVisible();

  await row(page, 'Add missing drive').tap();
  await page.getByRole('radio', { name: 'Today' }).tap();
  await expect(field(page, 'Start odometer')).toHaveValue('45210');
  await expect(field(page, 'End odometer')).toHaveValue('45300');
  await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toHaveCount(0);
  await page.getByRole('radio', { name: 'Private' }).tap();
  await button(page, 'Done').tap();
  await finalizeAndLeave(page);
  await expect(page.getByTestId('distance-total').filter({ visible: true })).toHaveText('20 km');
  await finalizeAndLeave(page);

  await draftByReadings(page, 'Depot', '45340', '45315');
  await button(page, 'Finalize').tap();
  await expect(shown(page, 'Overlap of 5 km: 45,320 is followed by 45,315.')).toBeVisible();
  await giveReason(page, 'Dial misread');
  await button(page, 'Correct').waitFor();
  await button(page, 'Back').tap();

  await button(page, 'Logbook').tap();
  await expect(rows(page)).toHaveText([/45,210–45,300/, /45,300–45,320/, /45,315–45,340/]);
  await expect(shown(page, /Overlap of 5 km.*\sReason: Dial misread/)).toBeVisible();
  await expect(page.getByTestId('month-distance')).toHaveText('135 km');

  const explained = await shown(page, /Overlap of 5 km/).innerText();
  const month = await page
    .getByRole('button', { name: /^[A-Z][a-z]+ \d{4}$/ })
    .getByText(/\d{4}/)
    .innerText();
  await button(page, 'Lock period').tap();
  await button(page, 'Confirm').tap();
  await expect(shown(page, /^Locked on/)).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Exports').tap();
  await page.getByRole('radio', { name: 'Mileage summary' }).tap();
  await button(page, 'Export').tap();
  await button(page, 'Confirm').tap();
  const pdf = page.getByTitle('Preview').contentFrame().locator('body');
  for (const text of [explained, `Locked months: ${month}`, '135 km'])
    await expect(pdf).toContainText(text);
});

test('corrections and voided trips stay visible, and the gaps they open show', async ({ page }) => {
  await startWithStrictVan(page, '45210');
  await draftByReadings(page, 'Site', '45230');
  await finalizeAndLeave(page);
  await draftByReadings(page, 'Depot', '45260');
  await finalizeAndLeave(page);

  await button(page, 'Logbook').tap();
  await button(page, 'Correct').first().tap();
  await field(page, 'End odometer').fill('45228');
  await button(page, 'Done').tap();
  await button(page, 'Save').tap();
  await field(page, 'Reason').fill('Misread the dial');
  await button(page, 'Save correction').tap();
  await button(page, 'Correct').waitFor();
  await button(page, 'Back').tap();

  const corrected = rows(page).first();
  await expect(corrected.getByTestId('old-value')).toHaveText(['45,230', '20 km']);
  await expect(corrected.getByTestId('old-value').last()).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(corrected.getByTestId('new-value')).toHaveText(['45,228', '18 km']);
  await expect(corrected).toContainText('Reason: Misread the dial');
  await expect(page.getByRole('alert')).toHaveText('Gap of 2 km between 45,228 and 45,230.');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Resolve').tap();
  await giveReason(page, 'Moved in the yard');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await row(page, 'Workshop → Site').tap();
  await button(page, 'Delete').tap();
  await field(page, 'Reason').fill('Entered twice');
  await button(page, 'Void record').tap();
  await expect(button(page, 'Delete')).toHaveCount(0);
  await button(page, 'Back').tap();
  await expect(corrected).toContainText(/Voided.*Reason: Entered twice/);
  await expect(page.getByTestId('month-business')).toHaveText('30 km');
  await expect(page.getByTestId('month-notRecorded')).toHaveText('20 km');
  await expect(page.getByRole('alert')).toHaveText('Gap of 20 km between 45,210 and 45,230.');

  await button(page, 'Resolve').tap();
  await row(page, 'Add missing drive').tap();
  await page.getByRole('radio', { name: 'Today' }).tap();
  await button(page, 'Done').tap();
  await button(page, 'Back').tap();
  await expect(rows(page).filter({ hasText: 'Draft' })).toContainText('45,210–45,230');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a month locks once its drafts are final, and stays locked without Pro', async ({ page }) => {
  await startWithStrictVan(page, '45210');
  await draftByReadings(page, 'Site', '45230');
  await button(page, 'Back').tap();
  await button(page, 'Logbook').tap();
  await button(page, 'Lock period').tap();
  await expect(shown(page, 'This period has an open draft.')).toBeVisible();
  await row(page, 'Workshop → Site').tap();
  await finalizeAndLeave(page);

  await button(page, 'Lock period').tap();
  await expect(
    shown(
      page,
      /cannot be undone[^]*not over yet.*cannot record any trip with .+ until the month ends/,
    ),
  ).toBeVisible();
  await button(page, 'Confirm').tap();
  await expect(shown(page, /^Locked on/)).toBeVisible();

  await setTestStore(page, { isBought: false, delayMs: 0 });
  await page.reload();
  await button(page, 'Settings').tap();
  await expect(row(page, 'Get Pro')).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Logbook').tap();
  await expect(shown(page, /^Locked on/)).toBeVisible();
  await row(page, 'Workshop → Site').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByRole('alert')).toHaveText('Period locked.');
  await button(page, 'Back').tap();

  await button(page, 'Back').tap();
  await newRecord(page, 'Trip');
  await button(page, 'Add segment').tap();
  await expect(shown(page, 'Period locked. Choose another vehicle or date.')).toBeVisible();
  await expect(button(page, 'Vehicle')).not.toContainText('Van');
  await button(page, 'Done').tap();
  await button(page, 'Back').tap();

  await button(page, 'Logbook').tap();
  await button(page, 'Period locked.').tap();
  await expect(page.getByRole('dialog').getByText('Period locked.')).toBeVisible();
  for (const name of ['From', 'To', 'Distance', 'Start odometer', 'End odometer', 'Purpose'])
    await expect(field(page, name)).not.toBeEditable();
  await expect(button(page, 'Vehicle')).toBeDisabled();
});

test('Lock period and strict mode lead to the paywall, and only "ok" opens them', async ({
  page,
}) => {
  await getStarted(page);
  await button(page, 'Logbook').tap();
  await button(page, 'Lock period').tap();
  await expect(shown(page, 'This is a test purchase.')).toBeVisible();

  await setTestStore(page, { result: 'unavailable' });
  await button(page, 'Buy').tap();
  await expect(page.getByRole('progressbar', { name: 'Waiting for the store' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('Store unavailable, try later.');
  await setTestStore(page, { result: 'cancelled' });
  await button(page, 'Buy').tap();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Restore').tap();
  await expect(page.getByRole('alert')).toHaveText('The store knows of no earlier purchase.');
  await button(page, 'Close').tap();

  await button(page, 'Add vehicle').tap();
  await field(page, 'Vehicle name').fill('Van');
  await strictSwitch(page).tap();
  await setTestStore(page, { isBought: true });
  await button(page, 'Restore').tap();
  await expect(strictSwitch(page)).toBeChecked();
  await button(page, 'Save').tap();
  await expect(shown(page, 'A strict logbook needs this reading.')).toBeVisible();
});

test('a vehicle with trips becomes strict from a stated reading, and then stays so', async ({
  page,
}) => {
  await getStarted(page);
  await button(page, 'Logbook').tap();
  await button(page, 'Add vehicle').tap();
  await field(page, 'Vehicle name').fill('Van');
  await button(page, 'Save').tap();
  await button(page, 'Back').tap();
  await draftByReadings(page, 'Site', '2040', '2000');
  await finalizeAndLeave(page);

  await button(page, 'Logbook').tap();
  await button(page, 'Make strict').tap();
  await strictSwitch(page).tap();
  await button(page, 'Buy').tap();
  await field(page, 'Reading then').fill('1990');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('Gap of 10 km between 1,990 and 2,000.');

  await button(page, 'Vehicles').tap();
  await row(page, 'Strict logbook').tap();
  await expect(strictSwitch(page)).toBeDisabled();
  await expect(field(page, 'Start odometer')).not.toBeEditable();
});
