import { expect, test } from './support/fixtures';
import { addTimeEntry, button, field, getStarted, newRecord } from './support/steps';

test('a night shift counts once it is confirmed, and says that the clocks changed', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2026-03-28T20:00:00+01:00') });
  await getStarted(page);
  await newRecord(page, 'Work report');
  await addTimeEntry(page, '22', '6');
  const hours = page.getByTestId('net-hours');
  await expect(hours).toHaveText('0.00 h');
  await page.getByRole('switch', { name: 'Ends next day' }).tap();
  await expect(hours).toHaveText('7.00 h');
  await expect(page.getByText(/The clocks went forward/)).toBeVisible();
  await field(page, 'End').fill('130');
  await expect(hours).toHaveText('3.50 h');
});

test('"5" after 08:00 is 17:00, and an overlap names the other entry', async ({ page }) => {
  await getStarted(page);
  await newRecord(page, 'Work report');
  await addTimeEntry(page, '8', '5');

  await button(page, '45 min').tap();
  await expect(page.getByTestId('net-hours')).toHaveText('8.25 h');
  await addTimeEntry(page, '16', '18');
  await expect(page.getByText(/Overlaps Time entry 1, .*08:00–17:00/)).toBeVisible();
  await button(page, 'Remove').last().tap();
  await expect(page.getByTestId('net-hours')).toHaveText('8.25 h');
  await button(page, 'Undo').tap();
  await expect(page.getByTestId('net-hours')).toHaveText('10.25 h');
});

test('the timer counts pauses as a break, and asks when it ran past midnight', async ({ page }) => {
  await page.clock.install({ time: new Date('2026-06-10T21:00:00+02:00') });
  await getStarted(page);
  await button(page, 'Start timer').tap();
  await button(page, 'Pause').waitFor();
  await page.clock.fastForward('01:00:00');
  await button(page, 'Pause').tap();
  await button(page, 'Resume').waitFor();
  await page.clock.fastForward('30:00');
  await button(page, 'Resume').tap();
  await button(page, 'Pause').waitFor();
  await page.clock.fastForward('10:00:00');
  await button(page, 'Stop timer').tap();
  await expect(page.getByText('The timer ran past midnight')).toBeVisible();
  await button(page, 'Enter the real end').tap();
  await field(page, 'End').fill('2330');
  await expect(field(page, 'Break (min)')).toHaveValue('30');
  await expect(page.getByTestId('net-hours')).toHaveText('2.00 h');
});

test('a timer left paused overnight says since when, and ends at the pause', async ({ page }) => {
  await page.clock.install({ time: new Date('2026-06-10T10:00:00+02:00') });
  await getStarted(page);
  await button(page, 'Start timer').tap();
  await button(page, 'Pause').waitFor();
  await page.clock.fastForward('06:00:00');
  await button(page, 'Pause').tap();
  const card = page.getByTestId('timer-card');
  await expect(card).toContainText(/Paused since 16:0\d/);
  await expect(card).toHaveCSS('background-color', 'rgb(254, 240, 199)');
  await page.clock.fastForward('16:00:00');
  await expect(card).toContainText(/Paused since 10 Jun, 16:0\d/);
  await button(page, 'Stop timer').tap();
  await expect(page.getByText('6.00 h saved as a draft')).toBeVisible();
});

test("Resume on a later day begins that day's record, and a slip of the thumb leaves none", async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2026-06-10T08:00:00+02:00') });
  const tapAt = async (time: string, name: string, next: string) => {
    await page.clock.setFixedTime(new Date(`2026-06-${time}:00+02:00`));
    await button(page, name).tap();
    await button(page, next).waitFor();
  };
  await getStarted(page);
  await tapAt('10T07:00', 'Start timer', 'Pause');
  await tapAt('10T07:00', 'Stop timer', 'Start timer');
  await expect(page.getByText('No records yet')).toBeVisible();

  await tapAt('10T08:00', 'Start timer', 'Pause');
  await tapAt('10T12:00', 'Pause', 'Resume');
  await tapAt('10T12:45', 'Resume', 'Pause');
  await tapAt('10T17:00', 'Pause', 'Resume');
  await tapAt('11T07:00', 'Resume', 'Pause');
  await tapAt('11T11:00', 'Stop timer', 'Start timer');
  await expect(page.getByTestId('record-row')).toHaveText([/4\.00 h/, /8\.25 h/]);
});

test('Resume asks about a night that the timer ran through, as Stop does', async ({ page }) => {
  await page.clock.install({ time: new Date('2026-06-10T08:00:00+02:00') });
  await getStarted(page);
  await button(page, 'Start timer').tap();
  await button(page, 'Pause').waitFor();
  await page.clock.fastForward('23:00:00');
  await button(page, 'Pause').tap();
  await button(page, 'Resume').waitFor();
  await page.clock.fastForward('10:00');
  await button(page, 'Resume').tap();
  await button(page, 'Enter the real end').tap();
  await field(page, 'End').fill('5');
  await expect(page.getByTestId('net-hours')).toHaveText('9.00 h');
});

test('"3h" as an end is offered as three hours', async ({ page }) => {
  await getStarted(page);
  await newRecord(page, 'Work report');
  await addTimeEntry(page, '8', '3h');
  await button(page, '3.00 h').tap();
  await expect(field(page, 'Hours')).toHaveValue('3');
  await expect(page.getByTestId('net-hours')).toHaveText('3.00 h');
});

test('a timer that was started late takes the real start, and runs on', async ({ page }) => {
  await page.clock.install({ time: new Date('2026-06-10T09:00:00+02:00') });
  await getStarted(page);
  await newRecord(page, 'Work report');
  await button(page, 'Start timer').tap();
  await button(page, 'Change start').tap();
  await page.getByText('08', { exact: true }).tap();
  await page.getByText('08:15', { exact: true }).tap();
  await expect(page.getByRole('timer')).toHaveText(/^0:4[5-7]:/);
});

test.describe('on a 12-hour phone', () => {
  test.use({ locale: 'en-US' });

  test('"1" to "3" is the afternoon, and 12am ends the day', async ({ page }) => {
    await getStarted(page);
    await newRecord(page, 'Work report');
    await addTimeEntry(page, '1', '3');

    await expect(field(page, 'Start')).toHaveValue('1:00 PM');
    await expect(field(page, 'End')).toHaveValue('3:00 PM');
    await expect(button(page, '60 min')).toBeInViewport({ ratio: 1 });
    await field(page, 'Start').fill('10pm');
    await field(page, 'End').fill('12am');
    await field(page, 'End').blur();
    await expect(field(page, 'End')).toHaveValue('12:00 AM');
    await expect(page.getByTestId('net-hours')).toHaveText('2.00 h');
  });
});
