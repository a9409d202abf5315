import { expect, type Page } from '@playwright/test';

import { field } from './steps';
import { typeInto } from './tapCount';

export const docked = (page: Page, name: string) =>
  page.getByTestId('tour-dock').getByRole('button', { name, exact: true });
export const inSheet = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true });

/** Sets off with one of the buttons for that, drives for 20 minutes and taps Arrive. */
export async function drive(page: Page, start: string) {
  await docked(page, start).tap();
  await docked(page, 'Discard drive').waitFor();
  await page.clock.fastForward('20:00');
  await docked(page, 'Arrive').tap();
}

export async function workAnHour(page: Page) {
  await docked(page, 'Start work').tap();
  await docked(page, 'Pause').waitFor();
  await page.clock.fastForward('01:00:00');
  await docked(page, 'Finish job').tap();
  await expect(field(page, 'Work done')).toBeFocused();
}

export async function giveDistance(page: Page, distance: string) {
  await typeInto(field(page, 'Distance'), distance);
  await inSheet(page, 'Done').tap();
}
