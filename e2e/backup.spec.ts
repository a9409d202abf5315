import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import {
  chooseFile,
  downloadBackup,
  openBackupScreen,
  secret,
  submit,
  tryPassword,
} from './support/backupSteps';
import { expect, origin, test } from './support/fixtures';
import { accessFaults } from './support/inspection';
import { sampleImage } from './support/sampleImages';
import {
  addClientInRecord,
  addSegment,
  addTimeEntry,
  button,
  field,
  finalize,
  getStarted,
  newRecord,
  sign,
  tab,
} from './support/steps';

const PASSWORD = 'Grüße aus Köln';
const UNREADABLE = 'Data cannot be opened. Restore a backup.';
/** Deriving the key takes a while on a busy machine. */
const AFTER_THE_KEY = { timeout: 60_000 };

const rows = (page: Page) => page.getByTestId('record-row');
const expectCount = (page: Page, name: string) =>
  expect(page.getByRole('group', { name, exact: true })).toBeVisible(AFTER_THE_KEY);

async function addDraft(page: Page, text: string) {
  await newRecord(page, 'Work report');
  await field(page, 'Work done').fill(text);
  await button(page, 'Back').tap();
  await expect(rows(page).filter({ hasText: text })).toBeVisible();
}

/** Ends on Home, with the draft "Backed up" in the backup and "Made later" beside it. */
async function backupAndLaterDraft(page: Page) {
  const path = test.info().outputPath('made.mwbackup');
  await getStarted(page);
  await addDraft(page, 'Backed up');
  await openBackupScreen(page);
  await downloadBackup(page, PASSWORD, path);
  await page.reload();
  await addDraft(page, 'Made later');
  return path;
}

async function loseKey(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => (indexedDB.deleteDatabase('key-store').onsuccess = resolve)),
  );
  await page.reload();
  await expect(page.getByText(UNREADABLE)).toBeVisible();
}

test('a backup brings everything to a new install, and a wrong password nothing', async ({
  openProfile,
}) => {
  test.slow();
  const path = test.info().outputPath('made.mwbackup');
  const first = await openProfile(test.info().outputPath('first'));
  let page = await first.newPage();
  await getStarted(page);
  await newRecord(page, 'Combined');
  await addClientInRecord(page, 'Müller Bau');
  await tab(page, 'Work').tap();
  await addTimeEntry(page, '8', '1230', '30');
  await tab(page, 'Trip').tap();
  await addSegment(page, 'Yard', 'Site', '12');
  await tab(page, 'Photos').tap();
  await button(page, 'Add photo').tap();
  await chooseFile(page, 'Gallery', await sampleImage(page, 'roof.jpg', 800, 600));
  await expect(button(page, 'Photo 1')).toBeVisible();
  await tab(page, 'Signature').tap();
  await sign(page, 'A. Müller');
  await finalize(page);
  const images = () =>
    page.locator('img[src^="data:"]').evaluateAll((all) => all.map((e) => e.getAttribute('src')));
  await expect.poll(images).toHaveLength(2);
  const imagesBefore = await images();
  await button(page, 'Back').tap();
  await addDraft(page, 'Half done');
  const rowTexts = async () => (await rows(page).allTextContents()).sort();
  const rowsBefore = await rowTexts();

  await openBackupScreen(page);
  await expect(page.getByText('No backup yet').last()).toBeVisible();
  expect(await downloadBackup(page, PASSWORD, path)).toMatch(
    /^mileage-backup-[\d-]{10}\.mwbackup$/,
  );
  await button(page, 'Back').tap();
  await expect(button(page, 'Backup & Restore')).toContainText('Last backup: ');
  await first.close();
  expect(readFileSync(path).readUInt32BE(12)).toBe(600_000);

  page = await (await openProfile(test.info().outputPath('second'))).newPage();
  await getStarted(page);
  await openBackupScreen(page);
  await chooseFile(page, 'Restore backup', path);
  await tryPassword(page, 'not the password');
  await expect(page.getByText('Wrong password or damaged file')).toBeVisible(AFTER_THE_KEY);
  await page.reload();
  await expect(page.getByText('No records yet')).toBeVisible();

  await openBackupScreen(page);
  await chooseFile(page, 'Restore backup', path);
  await tryPassword(page, PASSWORD.normalize('NFD'));
  await expectCount(page, 'Records: 0 now, 2 in the backup');
  await expectCount(page, 'Clients: 0 now, 1 in the backup');
  await expectCount(page, 'Images: 0 now, 2 in the backup');
  await button(page, 'Confirm').tap();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await expect.poll(rowTexts).toEqual(rowsBefore);

  await page.reload();
  await rows(page).filter({ hasText: '4.00 h' }).tap();
  await expect.poll(images).toEqual(imagesBefore);
});

test("a phone reads the browser's backup, and the browser the phone's", async ({ page }) => {
  test.slow();
  const path = await backupAndLaterDraft(page);
  const fromBrowser = readFileSync(path);
  const { runProgram } = await import('../scripts/lib/program.mjs');
  runProgram('e2e/support/throughPhone.ts', [path, PASSWORD]);
  expect(readFileSync(path).equals(fromBrowser)).toBe(false);

  await openBackupScreen(page);
  await chooseFile(page, 'Restore backup', path);
  await tryPassword(page, PASSWORD);
  await expectCount(page, 'Records: 2 now, 1 in the backup');
  await button(page, 'Confirm').tap();
  await expect(rows(page)).toHaveText([/Backed up/]);
});

test('a restore asks before it replaces, survives a full disk, and drops the filter', async ({
  openProfile,
  problems,
}) => {
  test.slow();
  const profile = test.info().outputPath('profile');
  let page = await (await openProfile(profile)).newPage();
  const path = await backupAndLaterDraft(page);
  await button(page, 'Filter').tap();
  await page.getByRole('dialog').getByText('Trip', { exact: true }).tap();
  await page.keyboard.press('Escape');
  await expect(rows(page)).toHaveCount(0);

  await openBackupScreen(page);
  await chooseFile(page, 'Restore backup', path);
  await tryPassword(page, PASSWORD);
  await expectCount(page, 'Records: 2 now, 1 in the backup');
  await submit(page, 'Cancel');

  // Chromium remembers for a while that there was room, so it is restarted.
  await page.context().close();
  page = await (await openProfile(profile)).newPage();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await page.goto('/');
  await openBackupScreen(page);
  await chooseFile(page, 'Restore backup', path);
  await tryPassword(page, PASSWORD);
  await expect(page.getByText('The storage is full')).toBeVisible(AFTER_THE_KEY);
  // The block storage also reports the refusal to the console.
  expect(problems.splice(0).filter((line) => !/abort|quota/i.test(line))).toEqual([]);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin });

  await submit(page, 'Restore backup');
  await expectCount(page, 'Records: 2 now, 1 in the backup');
  await button(page, 'Confirm').tap();
  await expect(rows(page)).toHaveText([/Backed up/]);
  await addDraft(page, 'After the restore');
  await page.reload();
  await expect(rows(page)).toHaveText([/Backed up/, /After the restore/]);
});

test('data that cannot be opened gives way to a backup, or to an empty start', async ({ page }) => {
  test.slow();
  const path = await backupAndLaterDraft(page);
  await loseKey(page);
  await button(page, 'Start empty').tap();
  await button(page, 'Cancel').tap();
  await button(page, 'Retry').tap();
  await expect(page.getByText(UNREADABLE)).toBeVisible();

  await chooseFile(page, 'Restore backup', path);
  await tryPassword(page, PASSWORD);
  await expectCount(page, 'Records: 1 in the backup');
  await button(page, 'Confirm').tap();
  await expect(rows(page)).toHaveText([/Backed up/]);
  await page.reload();
  await expect(rows(page)).toHaveText([/Backed up/]);

  await loseKey(page);
  await button(page, 'Start empty').tap();
  await button(page, 'Confirm').tap();
  await button(page, 'Get started').tap();
  await expect(page.getByText('No records yet')).toBeVisible();
});

test('a new backup needs a good password twice', async ({ page }) => {
  await page.goto('/');
  const notes = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Buy screws') };
  await chooseFile(page, 'Restore backup', notes);
  await expect(page.getByText('This file is not a backup from this app')).toBeVisible();

  await button(page, 'Get started').tap();
  await openBackupScreen(page);
  await button(page, 'Create backup').tap();
  await expect(page.getByText('The password cannot be recovered')).toBeVisible();
  await secret(page, 'Password').fill('1234567');
  await submit(page, 'Create backup');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await secret(page, 'Password').fill('12345678');
  await secret(page, 'Repeat password').fill('12345679');
  await submit(page, 'Create backup');
  await expect(page.getByText('The two passwords differ.')).toBeVisible();

  await submit(page, 'Cancel');
  await expect(page.getByText('No backup yet').last()).toBeVisible();
});

test('the slow key of a version 1 backup shows progress, and can be cancelled', async ({
  page,
}) => {
  await page.goto('/');
  await chooseFile(page, 'Restore backup', 'test/fixtures/v1/sample.mwbackup');
  await secret(page, 'Password').fill('Sample für v1');
  // As slow as a phone, so that the key is still being derived when Cancel is tapped.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 10 });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await button(page, 'Cancel').tap();
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(secret(page, 'Password')).toHaveValue('Sample für v1');
});

test("the first screen takes a phone's version 1 backup, and its sheets pass axe", async ({
  page,
}) => {
  await page.goto('/');
  await chooseFile(page, 'Restore backup', 'test/fixtures/v1/sample.mwbackup');
  await secret(page, 'Password').waitFor();
  expect(await accessFaults(page)).toEqual([]);
  await tryPassword(page, 'Sample für v1');
  await expectCount(page, 'Records: 0 now, 3 in the backup');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Confirm').tap();

  await expect(rows(page)).toHaveCount(3);
  await rows(page).filter({ hasText: 'Signed' }).tap();
  await expect(page.getByText('Иванов said "fine" 👍').last()).toBeVisible();
  await expect(page.locator('img[src^="data:image/png"]')).toHaveCount(2);
});
