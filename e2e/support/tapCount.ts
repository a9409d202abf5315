import { expect, type Locator, type Page } from '@playwright/test';

/** Counts the taps that reach the page during a job. Typing is free, but not the tap into a field. */
export async function tapsFor(page: Page, job: () => Promise<unknown>) {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    addEventListener('touchstart', () => (taps.count += 1), { capture: true });
    return taps;
  });
  await job();
  return counter.evaluate(({ count }) => count);
}

/** Types where the app has put the cursor, and presses the keyboard's "next". */
export async function typeInto(input: Locator, text: string) {
  await expect(input).toBeFocused();
  await input.pressSequentially(text);
  await input.press('Enter');
}

export const offer = (page: Page, name: RegExp) => page.getByRole('button', { name });
