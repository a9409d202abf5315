import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { parse } from 'papaparse';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

import { expect, test } from './support/fixtures';
import { sampleImage } from './support/sampleImages';
import {
  addSegment,
  addTimeEntry,
  button,
  field,
  finalize,
  getStarted,
  newRecord,
  sign,
  startReport,
  tab,
} from './support/steps';

const CLIENT = '=1+1 Müller <b>&';
const PROJECT = 'Łódź; "Иванов"';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).tap();

const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });

async function startWithProject(page: Page) {
  await getStarted(page);
  await button(page, 'Add client').tap();
  await field(page, 'Client name').fill(CLIENT);
  await button(page, 'Save').tap();
  await button(page, 'Add project').tap();
  await field(page, 'Project name').fill(PROJECT);
  await button(page, 'Save').tap();
  await button(page, PROJECT).waitFor();
  await button(page, 'Back').tap();
  await button(page, 'Back').tap();
}

async function pickImages(page: Page, opener: string, sizes: [number, number][]) {
  const images = await Promise.all(sizes.map((size) => sampleImage(page, 'image.jpg', ...size)));
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).tap();
  await (await chooser).setFiles(images);
}

/** Prints what the preview shows to a real PDF, and reads that back. */
async function printPreview(page: Page, name: string) {
  const frame = page.getByTitle('Preview');
  await expect(frame.contentFrame().getByRole('heading', { level: 1 })).toBeVisible();
  const printing = await page.context().newPage();
  await printing.goto((await frame.getAttribute('src'))!);
  const path = test.info().outputPath(`${name}.pdf`);
  const bytes = await printing.pdf({ path, preferCSSPageSize: true });
  await printing.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const images = [];
  for (let number = 1; number <= pdf.numPages; number += 1)
    images.push(...(await extractImages(pdf, number)));
  const { text } = await extractText(pdf, { mergePages: true });
  const { width } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { text: text.replace(/\s+/g, ' '), images, width };
}

async function downloadCsv(page: Page, run: () => Promise<void>, delimiter: string) {
  const downloading = page.waitForEvent('download');
  await run();
  const download = await downloading;
  const text = readFileSync(await download.path(), 'utf8');
  expect(text[0]).toBe('\uFEFF');
  const parsed = parse(text, { header: true, skipEmptyLines: true, delimiter, newline: '\r\n' });
  expect(parsed.errors).toEqual([]);
  return { name: download.suggestedFilename(), rows: parsed.data };
}

test('a signed report becomes a PDF with its photos and references, offline', async ({
  page,
  context,
}) => {
  await startWithProject(page);
  await context.setOffline(true);
  await button(page, 'Settings').tap();
  await button(page, 'Company name').tap();
  await field(page, 'Company name').fill('Berg & Daughters');
  await button(page, 'Save').tap();
  await pickImages(page, 'Logo', [[300, 100]]);
  await button(page, 'Remove logo').waitFor();
  await button(page, 'Back').tap();

  await newRecord(page, 'Work report');
  await button(page, PROJECT).tap();
  await field(page, 'Work done').fill(`${'Sealed the joints. '.repeat(400)}The very end.`);
  await addTimeEntry(page, '8', '1230', '30');
  await tab(page, 'Header').tap();
  await field(page, 'Quote no.').fill('Q-88');
  await field(page, 'Order no.').fill('PO-412');
  await field(page, 'Claim no.').fill('CL-7731');
  await tab(page, 'Photos').tap();
  await button(page, 'Add photo').tap();
  await pickImages(page, 'Gallery', [
    [800, 600],
    [600, 900],
  ]);
  await button(page, 'Photo 2').waitFor();
  await tab(page, 'Signature').tap();
  await sign(page, 'Anna Weber');

  await button(page, 'Export this report').tap();
  await button(page, 'Export').tap();
  await expect(page.getByRole('dialog')).toContainText('no tax or legal advice');
  await button(page, 'Confirm').tap();
  expect((await printPreview(page, 'draft')).text).toContain('Draft.');
  await button(page, 'Done').tap();

  await finalize(page);
  await page.screenshot({ path: test.info().outputPath('final.png') });
  await button(page, 'Export this report').tap();
  await button(page, 'Export').tap();
  const { text, images, width } = await printPreview(page, 'final');
  const names = ['Berg & Daughters', CLIENT, PROJECT, 'Anna Weber'];
  for (const part of [...names, 'Q-88', 'PO-412', 'CL-7731', '4.00 h', 'The very end.'])
    expect(text).toContain(part);
  expect(text).not.toContain('Draft');
  expect(text.match(/joints/g)).toHaveLength(400);
  expect(width).toBeCloseTo(595, -1);
  const [logo, signature, ...photos] = images;
  expect([logo, ...photos].map((image) => [image.width, image.height])).toEqual([
    [300, 100],
    [800, 600],
    [600, 900],
  ]);
  expect(signature.data.some((shade) => shade < 100)).toBe(true);

  const sheet = page.getByTitle('Preview').contentFrame().locator('body');
  await sheet.evaluate((body) => {
    window.print = () => body.setAttribute('data-printed', document.title);
  });
  await button(page, 'Print or save').tap();
  await expect(sheet).toHaveAttribute(
    'data-printed',
    /^Report-\d{4}-001_1-1-Müller-b-Łódź-Иванов_/,
  );
});

test('three records of a project become a CSV of three rows, offline', async ({
  page,
  context,
}) => {
  await page.clock.setFixedTime(new Date('2026-03-10T18:00+01:00'));
  await startWithProject(page);
  await context.setOffline(true);
  await button(page, 'Exports').tap();
  await expect(page.getByText('No records match')).toBeVisible();
  await expect(button(page, 'Export')).toBeDisabled();
  await button(page, 'Back').tap();

  const chooseProject = async () => {
    await tab(page, 'Header').tap();
    await button(page, 'Project').tap();
    await page.getByRole('dialog').getByRole('button', { name: PROJECT }).tap();
  };
  await newRecord(page, 'Work report');
  await addTimeEntry(page, '8', '1230', '30');
  await tab(page, 'Materials').tap();
  await button(page, 'Add material').tap();
  await field(page, 'Material').fill('Cable');
  await field(page, 'Quantity').fill('2.3');
  await field(page, 'Unit price').fill('0.85');
  await button(page, 'Done').tap();
  await chooseProject();
  await finalize(page);
  await button(page, 'Back').tap();
  for (const distance of ['12.5', '8']) {
    await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + 86_400_000);
    await newRecord(page, 'Trip');
    await addSegment(page, 'Yard', `Site ${distance}`, distance);
    await tab(page, 'Expenses').tap();
    await button(page, 'Add expense').tap();
    await field(page, 'Category').fill('Toll');
    await field(page, 'Amount').fill(`-${distance}`);
    await button(page, 'Done').tap();
    await chooseProject();
    await button(page, 'Back').tap();
  }

  await button(page, 'Exports').tap();
  await choose(page, 'Project summary');
  await choose(page, 'CSV');
  await button(page, 'Project').tap();
  await page.getByRole('dialog').getByRole('button', { name: PROJECT }).tap();
  await expect(page.getByText('3 records match')).toBeVisible();
  await button(page, 'Export').tap();
  const { name, rows } = await downloadCsv(page, () => button(page, 'Confirm').tap(), ',');
  expect(name).toBe('Project-summary_1-1-Müller-b-Łódź-Иванов_2026-03-10_2026-03-12.csv');
  expect(rows).toMatchObject([
    { Date: '2026-03-10', Hours: '4.00', Distance: '0', Materials: '1.96', Expenses: '0.00' },
    { Date: '2026-03-11', Hours: '0.00', Distance: '12.5', Expenses: '-12.50', Status: 'Draft' },
    { Date: '2026-03-12', Distance: '8', Unit: 'km', Client: `'${CLIENT}`, Project: PROJECT },
  ]);

  await button(page, 'Back').tap();
  await choose(page, 'PDF');
  for (const [kind, total] of [
    ['Project summary', 'Hours 4.00 h (4:00) Distance 20.5 km Materials €1.96 Expenses -€20.50'],
    ['Billing preparation', 'Hours 4.00 h (4:00) Distance 20.5 km Materials €1.96'],
    ['Mileage summary', 'Total 20.5 km'],
    ['Single report', 'Distance driven 8 km'],
  ]) {
    await choose(page, kind);
    await button(page, 'Export').tap();
    expect((await printPreview(page, kind)).text).toContain(total);
    await button(page, kind === 'Single report' ? 'Done' : 'Back').tap();
  }
  await expect(button(page, 'New record')).toBeVisible();
});

test('the customer signs and receives their own copy, and nothing else', async ({ page }) => {
  await startReport(page);
  await finalize(page);
  await button(page, 'Back').tap();
  await newRecord(page, 'Work report');
  await addTimeEntry(page, '9', '950');
  await tab(page, 'Header').tap();
  await button(page, 'Client').tap();
  await button(page, 'Add client').tap();
  await field(page, 'Client name').fill('Nowak');
  await button(page, 'Save').tap();
  await tab(page, 'Materials').tap();
  await button(page, 'Add material').tap();
  await field(page, 'Material').fill('Cable');
  await field(page, 'Unit price').fill('43.21');
  await button(page, 'Done').tap();
  await tab(page, 'Expenses').tap();
  await button(page, 'Add expense').tap();
  await button(page, 'Meals').tap();
  await field(page, 'Amount').fill('9');
  await expect(toggle(page, 'Own cost')).toBeChecked();
  await button(page, 'Done').tap();
  await tab(page, 'Signature').tap();
  await toggle(page, 'Material prices').tap();
  await finalize(page);

  const secrets = page.getByText(/Müller|Meals|43\.21/).filter({ visible: true });
  await expect(secrets.filter({ hasText: 'Müller' })).toBeVisible();
  await button(page, 'Get signature').tap();
  await expect(page.getByText('0.83 h (0:50)')).toBeVisible();
  await expect(secrets).toHaveCount(0);
  await button(page, 'Back').tap();
  await sign(page, 'Anna Weber');
  await expect(page.getByText('Thank you')).toBeVisible();
  await expect(secrets).toHaveCount(0);
  await button(page, 'Back').tap();

  await button(page, 'Send report').tap();
  await field(page, 'Company name').fill('Berg');
  await field(page, 'Company address').fill('14 Mill Lane, Leeds');
  await field(page, 'Email').fill('berg@example.com');
  await button(page, 'Confirm').tap();
  const { text } = await printPreview(page, 'customer');
  expect(text).toMatch(/Berg 14 Mill Lane Leeds berg@example.com Work report \d{4}-002.*Cable/);
  expect(text).not.toMatch(/Müller|Meals|43\.21|Internal/);
  await button(page, 'Done').tap();

  await button(page, 'Export this report').tap();
  await expect(toggle(page, 'Material prices')).not.toBeChecked();
  await toggle(page, 'Own copy').tap();
  await button(page, 'Export').tap();
  const own = await printPreview(page, 'own');
  for (const part of ['Meals', '43.21', 'Internal, not for the customer · Work report', '1 / 1'])
    expect(own.text).toContain(part);
  await button(page, 'Back').tap();
  await expect(toggle(page, 'Own copy')).not.toBeChecked();
});

test('slow work shows its progress, and can be cancelled and started again', async ({ page }) => {
  await getStarted(page);
  await button(page, 'Settings').tap();
  await pickImages(page, 'Logo', [[300, 100]]);
  await button(page, 'Remove logo').waitFor();
  await button(page, 'Back').tap();
  await newRecord(page, 'Work report');
  await field(page, 'Work done').fill('Sealed the joints.');
  await button(page, 'Back').tap();
  await button(page, 'Exports').tap();
  await page.getByText('1 record matches').waitFor();
  const checks = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']);
  expect((await checks.analyze()).violations).toEqual([]);

  // The export waits at the logo until the test lets it go on.
  const hold = await page.evaluateHandle(() => {
    const decrypt = crypto.subtle.decrypt.bind(crypto.subtle);
    const { promise, resolve } = Promise.withResolvers<void>();
    crypto.subtle.decrypt = (...args) => promise.then(() => decrypt(...args));
    return { release: resolve };
  });
  await button(page, 'Export').tap();
  await button(page, 'Confirm').tap();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('progress.png') });
  await button(page, 'Cancel').tap();
  await hold.evaluate(({ release }) => release());
  await choose(page, 'Billing preparation');
  await expect(page.getByText('No records match')).toBeVisible();
  await choose(page, 'Single report');
  await expect(page.getByText('1 report', { exact: true })).toBeVisible();
  await expect(button(page, 'Record')).toContainText('Sealed the joints.');
  await button(page, 'Export').tap();
  expect((await printPreview(page, 'second')).text).toContain('Work done Sealed the joints.');
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('a CSV has semicolons and decimal commas, and keeps its line breaks', async ({ page }) => {
    const workText = 'Rohr; "neu"\n=SUMME(A1)';
    await page.goto('/');
    await button(page, 'Los geht’s').tap();
    await button(page, 'Neuer Eintrag').tap();
    await button(page, 'Arbeitsbericht').tap();
    await field(page, 'Geleistete Arbeit').fill(workText);
    await button(page, 'Zeit eintragen').tap();
    await field(page, 'Beginn').fill('8');
    await field(page, 'Ende').fill('1230');
    await button(page, 'Exportieren').tap();
    await choose(page, 'CSV');
    await button(page, 'Exportieren').tap();
    const { rows } = await downloadCsv(page, () => button(page, 'Bestätigen').tap(), ';');
    expect(rows).toMatchObject([{ Beschreibung: workText }, { Stunden: '4,50' }]);
  });
});
