import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { docked, drive, giveDistance, inSheet, workAnHour } from './support/roadSteps';
import { sampleImage } from './support/sampleImages';
import {
  addClientInRecord,
  addTimeEntry,
  button,
  field,
  finalize,
  getStarted,
  newRecord,
  sign,
} from './support/steps';
import { offer, tapsFor, typeInto } from './support/tapCount';

const CLIENTS = ['Miller', 'Novak', 'Okafor'];
const rows = (page: Page) => page.getByTestId('record-row');

async function morningOf(page: Page, day: number) {
  await page.clock.setSystemTime(new Date(`2026-06-${day}T07:30:00+02:00`));
  await page.reload();
  await docked(page, 'Start drive').waitFor();
}

async function finalizeJob(page: Page) {
  await button(page, 'Finalize').tap();
  await docked(page, 'Send report').waitFor();
}

async function callOnNewCustomer(page: Page, name: string, isFirst: boolean) {
  await drive(page, isFirst ? 'Start drive' : 'Next stop');
  await inSheet(page, 'Add client').tap();
  await typeInto(field(page, 'Client name'), name);
  await button(page, 'Save').tap();
  if (isFirst) await typeInto(field(page, 'From'), 'Yard');
  await giveDistance(page, '10');
  await workAnHour(page);
  await page.keyboard.type('Boiler service');
  if (isFirst) {
    await button(page, 'Add material').tap();
    await field(page, 'Material').fill('Seal');
    await field(page, 'Unit price').fill('2.50');
    await button(page, 'Done').tap();
  }
  await sign(page, name);
  await finalizeJob(page);
}

async function callOnKnownCustomer(page: Page, name: string, start: string) {
  await drive(page, start);
  await inSheet(page, name).tap();
  await workAnHour(page);
  await page.keyboard.type('New valve');
  await offer(page, /^Seal/).tap();
  await sign(page);
  await finalizeJob(page);
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2026-06-10T07:30:00+02:00') });
  await getStarted(page);
});

test('a tour records itself within its tap budgets', async ({ page }) => {
  test.slow();
  await callOnNewCustomer(page, 'Miller', true);
  // `sign` fills the name without the tap into its field.
  expect(
    1 + (await tapsFor(page, () => callOnNewCustomer(page, 'Novak', false))),
  ).toBeLessThanOrEqual(12);
  await callOnNewCustomer(page, 'Okafor', false);
  await drive(page, 'Next stop');
  await inSheet(page, 'Other place').tap();
  await field(page, 'Name or address').fill('Wholesaler');
  await button(page, 'Save').tap();
  await typeInto(field(page, 'Distance'), '4x');
  await button(page, 'Done').tap();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await field(page, 'Distance').fill('4');
  await page.getByRole('radio', { name: 'Business' }).tap();
  await button(page, 'Collect materials').tap();
  await button(page, 'Done').tap();
  await docked(page, 'Drive home').tap();
  await expect(field(page, 'Name or address')).toHaveValue('Yard');
  await button(page, 'Save').tap();
  await docked(page, 'Arrive').tap();
  await giveDistance(page, '6');
  await docked(page, 'Start drive').waitFor();

  await morningOf(page, 17);
  const oneStop = await tapsFor(page, () => callOnKnownCustomer(page, CLIENTS[0], 'Start drive'));
  const theRest = await tapsFor(page, async () => {
    for (const name of CLIENTS.slice(1)) await callOnKnownCustomer(page, name, 'Next stop');
    await drive(page, 'Next stop');
    await inSheet(page, 'Wholesaler').tap();
    await drive(page, 'Drive home');
    await docked(page, 'Start drive').waitFor();
  });
  expect(oneStop).toBeLessThanOrEqual(10);
  expect(oneStop + theRest).toBeLessThanOrEqual(35);
  await expect(page.getByTestId('tally-distance')).toHaveText('40 km');
  const expected = [
    ...CLIENTS.map((name) => new RegExp(`${name}FinalSigned`)),
    /No clientFinal4 km/,
    /OkaforFinal6 km/,
  ];
  for (const [index, text] of expected.entries())
    await expect(rows(page).nth(index)).toHaveText(text);
  await expect(rows(page).nth(3)).toBeInViewport({ ratio: 1 });

  await morningOf(page, 24);
  const oneDrive = await tapsFor(page, async () => {
    await drive(page, 'Start drive');
    await inSheet(page, 'Wholesaler').tap();
    await expect(rows(page).first()).toHaveText(/No clientFinal6 kmYard → Wholesaler/);
  });
  expect(oneDrive).toBe(3);
  await docked(page, 'Undo').tap();
  await expect(rows(page).first()).toContainText('On the road');

  await docked(page, 'Arrive').tap();
  await inSheet(page, 'Wholesaler').tap();
  await page.getByRole('button', { name: /^Arrival 07:5/ }).tap();
  await page.getByRole('radio', { name: '07:45' }).tap();
  await docked(page, 'Arrival 07:45').waitFor();
  await expect(rows(page).first()).toContainText('Corrected');
});

test('a running job takes a photo, a material and an expense on Home, and asks for its end the next morning', async ({
  page,
}) => {
  await drive(page, 'Start drive');
  await inSheet(page, 'Add client').tap();
  await field(page, 'Client name').fill('Miller');
  await button(page, 'Save').tap();
  await typeInto(field(page, 'From'), 'Yard');
  await giveDistance(page, '10');
  await docked(page, 'Start work').tap();

  await docked(page, 'Add photo').tap();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').tap();
  await (await chooser).setFiles(await sampleImage(page, 'before.png', 40, 30));
  await docked(page, 'Add material').tap();
  await field(page, 'Material').fill('Seal');
  await inSheet(page, 'Done').tap();
  await docked(page, 'Add expense').tap();
  await button(page, 'Parking').tap();
  await field(page, 'Amount').fill('4');
  await inSheet(page, 'Done').tap();

  await page.clock.fastForward('23:00:00');
  await docked(page, 'Finish job').tap();
  await expect(page.getByText('When did it really end?')).toBeVisible();
  await expect(field(page, 'End')).toBeFocused();
  await expect(button(page, 'Now')).toBeHidden();
  await typeInto(field(page, 'End'), '450');
  await page.getByRole('switch', { name: 'Count as Travel hours' }).tap();
  await button(page, 'Finalize').tap();
  await docked(page, 'Add drive home').tap();
  await button(page, 'Save').tap();
  await field(page, 'Distance').fill('100');
  await inSheet(page, 'Done').tap();
  await expect(page.getByText('This way is usually 10 km.')).toBeVisible();
  await button(page, 'Keep editing').tap();
  await field(page, 'Distance').fill('11');
  await inSheet(page, 'Done').tap();
  await expect(rows(page).last()).toHaveText(/16:50MillerFinal11 km/);
  await rows(page).first().tap();
  await expect(page.getByTestId('kind-sums')).toHaveText('Work 9.00 h · Travel 0.33 h');
  await expect(page.getByTestId('expenses-total')).toHaveText('€4.00');
  await expect(page.getByText('Seal')).toBeAttached();
  await expect(page.getByTestId('image-tile')).toHaveCount(1);
});

test("yesterday's tour goes on from a typed record, with the same screens", async ({ page }) => {
  await newRecord(page, 'Work report');
  await addClientInRecord(page, 'Miller');
  await button(page, 'Today').tap();
  await page.getByRole('radio', { name: 'Yesterday' }).tap();
  await addTimeEntry(page, '8', '1230');
  await finalize(page);
  await button(page, 'Next stop').tap();
  await inSheet(page, 'Add client').tap();
  await field(page, 'Client name').fill('Novak');
  await button(page, 'Save').tap();
  await typeInto(field(page, 'Distance'), '7');
  await expect(field(page, 'Departure')).toHaveValue('12:30');
  await typeInto(field(page, 'Arrival'), '1');
  await button(page, 'Done').tap();
  await docked(page, 'Start work').tap();
  await typeInto(field(page, 'End'), '4');
  await field(page, 'Start').fill('12');
  await finalizeJob(page);
  await expect(rows(page)).toHaveText([/08:00Miller.*4\.50 h/, /Novak.*4\.00 h · 7 km/]);
  await expect(page.getByText('Hours overlap')).toBeVisible();
});
