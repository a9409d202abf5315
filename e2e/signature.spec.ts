import { expect, test } from './support/fixtures';
import {
  addClientInRecord,
  addTimeEntry,
  button,
  drawSignature,
  field,
  getStarted,
  newRecord,
  sign,
  startReport,
  tab,
} from './support/steps';

test('the customer sees the job, and an empty name or pad is refused', async ({ page }) => {
  await startReport(page);
  await tab(page, 'Materials').tap();
  await button(page, 'Add material').tap();
  await field(page, 'Material').fill('Cable');
  await field(page, 'Quantity').fill('2');
  await field(page, 'Unit price').fill('5');
  await button(page, 'Done').tap();
  await tab(page, 'Signature').tap();
  await button(page, 'Get signature').tap();
  await expect(page.getByText('4.00 h · Materials €10.00')).toBeInViewport();

  await drawSignature(page);
  await field(page, "Signer's name").fill('  ');
  await button(page, 'Accept').tap();
  await expect(page.getByRole('alert')).toHaveText(['Enter a name.']);
  await field(page, "Signer's name").fill('Site manager');
  await button(page, 'Clear').tap();
  await button(page, 'Accept').tap();
  await expect(page.getByRole('alert')).toHaveText(['Please sign in the box.']);
  await button(page, 'Back').tap();
  await expect(page.getByText('Not signed yet')).toBeVisible();
});

test('a returning customer signs in three taps, and another never sees the name', async ({
  page,
}) => {
  await startReport(page);
  await tab(page, 'Signature').tap();
  await sign(page, 'Site manager');
  await button(page, 'Sign again').waitFor();
  await button(page, 'Back').tap();
  await newRecord(page, 'Work report');

  await tab(page, 'Signature').tap();
  await button(page, 'Get signature').tap();
  await expect(field(page, "Signer's name")).toHaveValue('Site manager');
  await drawSignature(page);
  await button(page, 'Accept').tap();
  await expect(page.getByAltText('Signature of Site manager')).toBeAttached();

  await button(page, 'Back').tap();
  await button(page, 'Clients').tap();
  await button(page, 'Add client').tap();
  await field(page, 'Client name').fill('Nowak');
  await button(page, 'Save').tap();
  await button(page, 'Add project').waitFor();
  await page.reload();
  await newRecord(page, 'Work report');
  await button(page, 'Choose client').tap();
  await page.getByRole('dialog').getByText('Nowak').tap();
  await tab(page, 'Signature').tap();
  await button(page, 'Get signature').tap();
  await expect(field(page, "Signer's name")).toHaveValue('');
  await expect(page.getByText(/Müller|Site manager/).filter({ visible: true })).toHaveCount(0);
});

test('Undo brings a signature back after leaving the editor, but never lies on the pad', async ({
  page,
}) => {
  await startReport(page);
  await tab(page, 'Signature').tap();
  await sign(page, 'Site manager');
  await button(page, 'Remove').tap();
  await button(page, 'Back').tap();
  await button(page, 'Undo').tap();
  await page.getByTestId('record-row').tap();
  await tab(page, 'Signature').tap();
  await expect(page.getByAltText('Signature of Site manager')).toBeAttached();

  await button(page, 'Remove').tap();
  await button(page, 'Undo').waitFor();
  await button(page, 'Get signature').tap();
  await button(page, 'Accept').waitFor();
  expect(await button(page, 'Undo').count()).toBe(0);
});

test('a usual job shows whole above the pad, and a longer one says that there is more', async ({
  page,
}) => {
  await getStarted(page);
  await newRecord(page, 'Work report');
  await addClientInRecord(page, 'Hausverwaltung Schneider & Partner Immobilien GmbH');
  await addTimeEntry(page, '8', '1230', '30');
  const workText = page.locator('textarea').first();
  await workText.fill(
    'Replaced the kitchen sockets, laid a new cable to the cellar and tested it.',
  );
  await tab(page, 'Materials').tap();
  for (const name of ['Cable', 'Socket', 'Fuse']) {
    await button(page, 'Add material').tap();
    await field(page, 'Material').fill(name);
    await field(page, 'Quantity').fill('25 m');
    await field(page, 'Unit').fill('m');
    await field(page, 'Unit price').fill('2');
    await button(page, 'Done').tap();
  }
  const openPad = async () => {
    await tab(page, 'Signature').tap();
    await button(page, 'Get signature').tap();
  };
  const lastLine = page.getByText('Fuse · 25 m × €2.00');
  await openPad();
  await expect(lastLine).toBeInViewport({ ratio: 1 });

  await expect(button(page, 'More below')).toBeHidden();

  await button(page, 'Back').tap();
  await tab(page, 'Work').tap();
  await workText.fill('One\nTwo\nThree\nFour\nFive\nSix');

  await openPad();

  await button(page, 'More below').tap();
  await expect(lastLine).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'More below')).toBeHidden();
});
