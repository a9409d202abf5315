import { expect, test } from './support/fixtures';
import { button, field, finalize, getStarted, startReport } from './support/steps';

test("the browser's Back closes a sheet, then each screen, and only then leaves", async ({
  page,
}) => {
  await getStarted(page);
  await button(page, 'Add client').tap();
  await field(page, 'Client name').fill('Müller Bau');
  await button(page, 'Save').tap();
  await button(page, 'Add project').tap();
  await field(page, 'Project name').waitFor();

  await page.goBack();
  await expect(field(page, 'Project name')).toBeHidden();
  await expect(button(page, 'Add project')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Clients' })).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Start drive')).toBeVisible();
  expect(new URL(page.url()).pathname).toBe('/');
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test("the browser's Back asks before it drops a correction", async ({ page }) => {
  await startReport(page);
  await finalize(page);
  await button(page, 'Correct').tap();
  await field(page, 'End').fill('14');

  await page.goBack();
  await button(page, 'Keep editing').tap();
  await expect(page.getByTestId('net-hours')).toHaveText('5.50 h');
  await page.goBack();
  await button(page, 'Discard').tap();
  await expect(page.getByTestId('net-hours')).toHaveText('4.00 h');
  await page.goBack();
  await expect(button(page, 'Start drive')).toBeVisible();
});
