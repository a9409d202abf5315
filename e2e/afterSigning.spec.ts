import { expect, test } from './support/fixtures';
import { button, field, sign, startReport, tab } from './support/steps';

test.beforeEach(async ({ page }) => {
  await startReport(page);
  await field(page, 'End').fill('1200');
  await tab(page, 'Materials').tap();
  await button(page, 'Add material').tap();
  await field(page, 'Material').fill('Cable');
  await field(page, 'Quantity').fill('2');
  await field(page, 'Unit price').fill('1');
  await button(page, 'Done').tap();
  await tab(page, 'Signature').tap();
  await sign(page, 'Site manager');
  await button(page, 'Sign again').waitFor();
});

for (const [section, label, typed, shown] of [
  ['Work', 'End', '1230', '12:30'],
  ['Work', 'Work done', 'One more socket', 'One more socket'],
  ['Header', 'Order no.', '4711', '4711'],
  ['Materials', 'Quantity', '25', '25'],
]) {
  test(`${label} asks once, before the typing, and the Signature pill then warns`, async ({
    page,
  }) => {
    await tab(page, section).tap();
    if (section === 'Materials') await page.getByRole('button', { name: /^Cable/ }).tap();
    await field(page, label).tap();
    await button(page, 'Cancel').tap();
    await expect(field(page, label)).not.toBeFocused();
    await expect(page.getByTestId('warning-sign')).toHaveCount(0);

    await field(page, label).tap();
    await button(page, 'Confirm').tap();
    await expect(field(page, label)).toBeFocused();
    await page.keyboard.type(typed);
    await field(page, label).blur();
    await expect(field(page, label)).toHaveValue(shown);
    await expect(button(page, 'Confirm')).toBeHidden();
    await expect(page.getByTestId('warning-sign')).toHaveCount(1);
  });
}

test('a dot on the pad replaces no signature', async ({ page }) => {
  const ink = page.getByAltText('Signature of Site manager');
  const before = await ink.getAttribute('src');
  await button(page, 'Sign again').tap();
  await page.getByTestId('signature-pad').tap();
  await button(page, 'Accept').tap();
  await expect(page.getByRole('alert')).toHaveText('Please sign in the box.');
  await button(page, 'Back').tap();
  await expect(ink).toHaveAttribute('src', before!);
});
