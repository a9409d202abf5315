import type { Page } from '@playwright/test';

import { button, field, getStarted, newRecord } from './steps';

export const strictSwitch = (page: Page) => page.getByRole('switch', { name: 'Strict logbook' });

/** Sets what the billing stand-in answers from now on. */
export async function setTestStore(page: Page, state: object) {
  await page.evaluate((json) => localStorage.setItem('testStore', json), JSON.stringify(state));
}

/** A new phone with Pro and a strict van, left on Home. */
export async function startWithStrictVan(page: Page, startOdometer: string) {
  await getStarted(page);
  await button(page, 'Logbook').tap();
  await button(page, 'Add vehicle').tap();
  await field(page, 'Vehicle name').fill('Van');
  await field(page, 'Plate').fill('B-AB 123');
  await field(page, 'Start odometer').fill(startOdometer);
  await strictSwitch(page).tap();
  await button(page, 'Buy').tap();
  await strictSwitch(page).and(page.locator('[aria-checked=true]')).waitFor();
  await button(page, 'Save').tap();
  await button(page, 'Back').tap();
}

/** From Home to a trip draft with one segment. Without a start reading, the suggested one stays. */
export async function draftByReadings(page: Page, to: string, end: string, start?: string) {
  await newRecord(page, 'Trip');
  await button(page, 'Choose client').tap();
  await page.getByRole('button', { name: 'No client' }).tap();
  await button(page, 'Add segment').tap();
  await page.getByRole('radio', { name: 'Business' }).tap();
  await field(page, 'From').fill('Workshop');
  await field(page, 'To').fill(to);
  if (start) await field(page, 'Start odometer').fill(start);
  await field(page, 'End odometer').fill(end);
  await field(page, 'Purpose').fill('Repair');
  await button(page, 'Done').tap();
}

export async function giveReason(page: Page, reason: string) {
  await page.getByRole('button', { name: 'Give a reason' }).tap();
  await field(page, 'Reason').fill(reason);
  await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).tap();
}
