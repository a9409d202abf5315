import { expect, test } from './support/fixtures';
import {
  addClientInRecord,
  addSegment,
  addTimeEntry,
  button,
  field,
  finalize,
  getStarted,
  newRecord,
  tab,
} from './support/steps';
import { offer, tapsFor, typeInto } from './support/tapCount';

/** Leaves two clients, so that none is prefilled, and one finished day for Miller. */
test.beforeEach(async ({ page }) => {
  await getStarted(page);
  await newRecord(page, 'Combined');
  await addClientInRecord(page, 'Miller');
  await button(page, 'Today').tap();
  await page.getByRole('radio', { name: 'Yesterday' }).tap();
  await tab(page, 'Trip').tap();
  await addSegment(page, 'Yard', 'Site', '12,5');
  await button(page, 'Return trip').tap();
  await tab(page, 'Work').tap();
  await addTimeEntry(page, '730', '16', '30');
  await tab(page, 'Materials').tap();
  await button(page, 'Add material').tap();
  await field(page, 'Material').fill('Socket');
  await field(page, 'Unit price').fill('4.20');
  await button(page, 'Done').tap();
  await finalize(page);
  await button(page, 'Back').tap();
  await button(page, 'Clients').tap();
  await button(page, 'Add client').tap();
  await field(page, 'Client name').fill('Novak');
  await button(page, 'Save').tap();
  await button(page, 'Add project').waitFor();
  await page.reload();
  await button(page, 'Repeat').waitFor();
});

test('trips: a usual route takes 5 taps, Repeat 2 and a new route at most 10', async ({ page }) => {
  const total = page.getByTestId('distance-total');
  const usual = await tapsFor(page, async () => {
    await newRecord(page, 'Trip');
    await offer(page, /^Yard → Site/).tap();
    await button(page, 'Return trip').tap();
    await finalize(page);
  });
  expect(usual).toBe(5);
  await expect(page.getByRole('heading', { name: 'Miller' })).toBeVisible();
  await expect(total).toHaveText('25 km');
  await button(page, 'Back').tap();

  await expect(page.getByTestId('record-row')).toHaveCount(2);
  const repeated = await tapsFor(page, async () => {
    await button(page, 'Repeat').first().tap();
    await finalize(page);
  });
  expect(repeated).toBe(2);
  await expect(total).toHaveText('25 km');
  await button(page, 'Back').tap();

  const fresh = await tapsFor(page, async () => {
    await newRecord(page, 'Trip');
    await button(page, 'Novak').tap();
    await button(page, 'Add segment').tap();
    await expect(field(page, 'From')).toHaveValue('Yard');
    await typeInto(field(page, 'To'), 'Mill Lane');
    await typeInto(field(page, 'Distance'), '8');
    await typeInto(field(page, 'Purpose'), 'Survey');
    await button(page, 'Done').tap();
    await button(page, 'Return trip').tap();
    await finalize(page);
  });
  expect(fresh).toBe(7);
  await expect(total).toHaveText('16 km');
});

test('work: a usual day takes 5 taps, a known material 1 and the timer 1 and 1', async ({
  page,
}) => {
  const day = await tapsFor(page, async () => {
    await newRecord(page, 'Work report');
    await button(page, 'Miller').tap();
    await offer(page, /^Same as last time/).tap();
    await finalize(page);
  });
  expect(day).toBe(5);
  await expect(page.getByTestId('net-hours')).toHaveText('8.00 h');
  await button(page, 'Back').tap();

  await newRecord(page, 'Work report');
  await tab(page, 'Materials').tap();
  const material = await tapsFor(page, () => offer(page, /^Socket/).tap());
  expect(material).toBe(1);
  await expect(page.getByTestId('materials-total')).toHaveText('€4.20');
  await button(page, 'Back').tap();

  expect(await tapsFor(page, () => button(page, 'Start timer').tap())).toBe(1);
  await expect(page.getByRole('timer')).toBeVisible();
  expect(await tapsFor(page, () => button(page, 'Stop timer').tap())).toBe(1);
  await expect(button(page, 'Start timer')).toBeVisible();
});

test('combined: a whole day takes 5 taps, and 2 by Repeat', async ({ page }) => {
  const expectWholeDay = async () => {
    await expect(page.getByTestId('distance-total')).toHaveText('25 km');
    await expect(page.getByTestId('net-hours')).toHaveText('8.00 h');
    await expect(page.getByText('Socket', { exact: true })).toBeHidden();
    await button(page, 'Back').tap();
  };
  const repeated = await tapsFor(page, async () => {
    await button(page, 'Repeat').tap();
    await finalize(page);
  });
  expect(repeated).toBe(2);
  await expectWholeDay();

  const usual = await tapsFor(page, async () => {
    await newRecord(page, 'Combined');
    await button(page, 'Miller').tap();
    await offer(page, /^Use the usual day/).tap();
    await finalize(page);
  });
  expect(usual).toBe(5);
  await expectWholeDay();
});

test('a forgotten week of five days takes at most 25 taps', async ({ page }) => {
  await page.clock.setFixedTime(new Date('2026-06-13T10:00:00+02:00'));
  await page.reload();
  const taps = await tapsFor(page, async () => {
    await newRecord(page, 'Work report');
    await button(page, 'Novak').tap();
    await button(page, 'Today').tap();
    await offer(page, /^Monday,? 8 June/).tap();
    await button(page, 'Add time entry').tap();
    for (const day of [1, 2, 3, 4, 5]) {
      if (day > 1) {
        await offer(page, /^Go on with/).tap();
        await field(page, 'Start').tap();
      }
      await typeInto(field(page, 'Start'), '8');
      await typeInto(field(page, 'End'), String(day));
      await typeInto(field(page, 'Break (min)'), '');
      await typeInto(field(page, 'Work done'), `Day ${day}`);
      await finalize(page);
    }
  });
  expect(taps).toBe(19);
  await button(page, 'Back').tap();
  await expect(page.getByTestId('tally-hours')).toHaveText('35.00 h');
});
