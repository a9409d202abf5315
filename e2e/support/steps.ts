import type { Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

export async function getStarted(page: Page) {
  await page.goto('/');
  await button(page, 'Get started').tap();
}

export async function newRecord(page: Page, type: string) {
  await button(page, 'New record').tap();
  await button(page, type).tap();
}

export const chooseBusiness = (page: Page) =>
  page.getByRole('radio', { name: 'Business', exact: true }).tap();

export async function addSegment(page: Page, from: string, to: string, distance: string) {
  await button(page, 'Add segment').tap();
  await field(page, 'From').fill(from);
  await field(page, 'To').fill(to);
  await field(page, 'Distance').fill(distance);
  await chooseBusiness(page);
  await field(page, 'Purpose').fill('Customer visit');
  await button(page, 'Done').tap();
}

/** Creates a client from an open record's picker. */
export async function addClientInRecord(page: Page, name: string) {
  await button(page, 'Choose client').tap();
  await button(page, 'Add client').tap();
  await field(page, 'Client name').fill(name);
  await button(page, 'Save').tap();
}

export async function addTimeEntry(page: Page, start: string, end: string, breakMinutes = '') {
  await button(page, 'Add time entry').tap();
  await field(page, 'Start').last().fill(start);
  await field(page, 'End').last().fill(end);
  await field(page, 'Break (min)').last().fill(breakMinutes);
}

/** From first launch to a draft of 4.00 h for a new client. */
export async function startReport(page: Page) {
  await getStarted(page);
  await newRecord(page, 'Work report');
  await addClientInRecord(page, 'Müller Bau');
  await addTimeEntry(page, '8', '1230', '30');
}

export async function finalize(page: Page) {
  await button(page, 'Finalize').tap();
  await button(page, 'Correct').waitFor();
}

export async function drawSignature(page: Page) {
  const pad = (await page.getByTestId('signature-pad').boundingBox())!;
  await page.mouse.move(pad.x + 30, pad.y + 30);
  await page.mouse.down();
  await page.mouse.move(pad.x + 200, pad.y + 90, { steps: 12 });
  await page.mouse.up();
}

/** Starts on the Signature tab. */
export async function sign(page: Page, signer?: string) {
  await button(page, 'Get signature').tap();
  if (signer) await field(page, "Signer's name").fill(signer);
  await drawSignature(page);
  await button(page, 'Accept').tap();
}
