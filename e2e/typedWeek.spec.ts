/** A week's hours, typed with only the keys that each field's keyboard has. */
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { addClientInRecord, button, field, finalize, getStarted, newRecord } from './support/steps';

const PHONES = {
  'en-US': {
    mark: '.',
    evening: '9',
    night: '1230',
    shown: ['1:00 PM–4:30 PM', '9:00 PM–12:30 AM'],
  },
  'en-GB': { mark: '.', evening: '21', night: '030', shown: ['13:00–16:30', '21:00–00:30'] },
  'en-DE': { mark: ',', evening: '21', night: '030', shown: ['13:00–16:30', '21:00–00:30'] },
};

for (const [locale, { mark, evening, night, shown }] of Object.entries(PHONES)) {
  test.describe(locale, () => {
    test.use({ locale });

    async function key(page: Page, name: string, text: string) {
      const input = field(page, name).last();
      const keys = (await input.getAttribute('inputmode')) === 'decimal' ? mark : '';
      expect(text).toMatch(new RegExp(`^[0-9${keys}]+$`));
      await input.pressSequentially(text);
    }

    async function entry(page: Page, start: string, end: string) {
      await button(page, 'Add time entry').tap();
      await key(page, 'Start', start);
      await key(page, 'End', end);
    }

    async function finishDay(page: Page, hours: string, text: string) {
      await finalize(page);
      await expect(page.getByTestId('net-hours')).toHaveText(hours.replace('.', mark));
      await expect(
        page.getByText(text.replaceAll('.', mark), { exact: true }).last(),
      ).toBeVisible();
      await button(page, 'Back').tap();
      await newRecord(page, 'Work report');
    }

    test('comes out as meant', async ({ page }) => {
      await getStarted(page);
      await newRecord(page, 'Work report');
      await addClientInRecord(page, 'Miller');
      await entry(page, '8', '12');
      await entry(page, '1', '430');
      await finishDay(page, '7.50 h', shown[0]);

      await button(page, 'Add time entry').tap();
      await key(page, 'Hours', `2${mark}5`);
      await finishDay(page, '2.50 h', '2:30');

      await button(page, 'Add time entry').tap();
      await key(page, 'Start', evening);
      if (evening === '9') await button(page, '9:00 PM').tap();
      await key(page, 'End', night);
      await page.getByRole('switch', { name: 'Ends next day' }).tap();
      await finishDay(page, '3.50 h', shown[1]);

      await entry(page, '730', '4');
      await key(page, 'Break (min)', '30');
      await entry(page, '8', '11');
      await button(page, 'Kind of hours').last().tap();
      await button(page, 'Add a kind').tap();
      await field(page, 'Kind of hours').fill('Helper');
      await button(page, 'Save').tap();
      await finishDay(page, '11.00 h', 'Work 8.00 h · Helper 3.00 h');

      await entry(page, '9', '950');
      await button(page, 'Kind of hours').tap();
      await button(page, 'Helper').tap();
      await finishDay(page, '0.83 h', '0:50');

      await button(page, 'Back').tap();
      await button(page, 'Clients').tap();
      await button(page, 'Miller').tap();
      await expect(page.getByTestId('kind-sums')).toHaveText(
        'Work 21.50 h · Helper 3.83 h'.replaceAll('.', mark),
      );
    });
  });
}
