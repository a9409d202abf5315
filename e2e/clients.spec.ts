import { expect, test } from './support/fixtures';

test('a client in use cannot be deleted, but can be archived and brought back', async ({
  page,
}) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await page.goto('/');
  await button('Get started').tap();
  await button('Add client').tap();
  await page.getByRole('textbox', { name: 'Client name' }).fill('Miller');
  await button('Save').tap();
  await button('Edit').tap();
  await page.getByRole('textbox', { name: 'Client name' }).fill('Miller & Sons');
  await button('Save').tap();
  await expect(page.getByRole('heading', { name: 'Miller & Sons' })).toBeVisible();

  await button('New record').tap();
  await button('Work report').tap();
  await page.getByRole('textbox', { name: 'Work done' }).fill('Boiler service');
  await button('Finalize').tap();
  await page.getByRole('button', { name: /Add a time entry/ }).tap();
  await button('Back').tap();
  await button('Delete').tap();
  await expect(page.getByText('Used by 1 record; archive instead.')).toBeVisible();

  await button('Archive').tap();
  await button('Unarchive').tap();
  await expect(button('Archive')).toBeVisible();

  await page.getByTestId('record-row').filter({ visible: true }).tap();
  await expect(button('Finalize')).toBeVisible();
  await button('Delete').tap();
  await button('Undo').tap();
  await expect(page.getByTestId('record-row').filter({ visible: true })).toContainText(
    'Boiler service',
  );
});
