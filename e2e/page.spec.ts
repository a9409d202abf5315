import { palette } from '../src/theme/tokens';
import { expect, test } from './support/fixtures';

test('the page names itself and fits a phone', async ({ page }) => {
  await page.goto('/');

  await expect(page).toHaveTitle('Mileage Work Report');
  await expect(page.locator('html')).toHaveAttribute('lang', /^en/);
  await expect(page.locator('meta[name=theme-color]')).toHaveAttribute('content', palette.sky);
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute('content', /device-width/);
  await expect(page.locator('#root > *').first()).toBeVisible();
});

test('errors and outside requests are noticed', async ({ page, problems }) => {
  // The route answers in place of a server, so the request goes nowhere.
  await page.route('http://outside.invalid/', (route) =>
    route.fulfill({ headers: { 'access-control-allow-origin': '*' } }),
  );
  await page.goto('/');

  await page.evaluate(async () => {
    await fetch('data:,fine');
    await fetch(URL.createObjectURL(new Blob(['fine'])));
    await fetch('http://outside.invalid/');
    console.error('logged');
    setTimeout(() => {
      throw new Error('thrown');
    });
  });

  await expect.poll(() => problems.length).toBe(3);
  expect(problems.splice(0).sort()).toEqual([
    'Console error: logged',
    'Outside request: http://outside.invalid/',
    'Page error: thrown',
  ]);
});
