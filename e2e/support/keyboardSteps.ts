import { expect, type Locator, type Page } from '@playwright/test';

import { button, field } from './steps';

const MOST_STOPS = 40;

/** Presses Tab until the control has the focus. */
export async function tabTo(control: Locator) {
  await control.waitFor();
  for (let presses = 0; presses < MOST_STOPS; presses += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

export async function activate(control: Locator) {
  await tabTo(control);
  await control.page().keyboard.press('Enter');
}

export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await activate(button(page, name));
}

/** Types into fields that the app must focus by itself, each after the last one's Enter. */
export async function typeAlong(page: Page, values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) {
    await expect(field(page, name)).toBeFocused();
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
}
