import type { Page } from '@playwright/test';

import { button } from './steps';

/** A password field has no role. */
export const secret = (page: Page, name: string) => page.getByLabel(name, { exact: true });

/** A sheet's main button has the name of the one that opened it. */
export const submit = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();

export async function openBackupScreen(page: Page) {
  await button(page, 'Settings').tap();
  await button(page, 'Backup & Restore').tap();
}

export async function chooseFile(page: Page, opener: string, file: string | FilePayload) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).tap();
  await (await chooser).setFiles(file);
}

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function tryPassword(page: Page, password: string) {
  await secret(page, 'Password').fill(password);
  await submit(page, 'Restore backup');
}

/** Starts on the Backup & Restore screen. */
export async function downloadBackup(page: Page, password: string, path: string) {
  await button(page, 'Create backup').tap();
  await secret(page, 'Password').fill(password);
  await secret(page, 'Repeat password').fill(password);
  await submit(page, 'Create backup');
  // Deriving the key takes a while on a busy machine.
  await button(page, 'Download').waitFor({ timeout: 60_000 });
  const download = page.waitForEvent('download');
  await button(page, 'Download').tap();
  await (await download).saveAs(path);
  await button(page, 'Done').tap();
  return (await download).suggestedFilename();
}
