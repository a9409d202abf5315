/** Where a report's pages end, on both papers. */
import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

import { createFormatter } from '@/domain/display/formatter';
import { customerCopy } from '@/domain/exports/customerCopy';
import { printedPage } from '@/domain/exports/pdf/page';
import { paperFor } from '@/domain/exports/pdf/paper';
import { reportSheet } from '@/domain/exports/pdf/report';
import type { Region } from '@/domain/region';
import { startTranslations, translationIn } from '@/i18n';

import { aMaterial, anExpense, aRecord, aSegment, aTimeEntry, signedBy } from '../test/builders';
import { GERMANY, US } from '../test/zones';
import { expect, test } from './support/fixtures';

const DRAWING = `data:image/svg+xml,${encodeURIComponent('<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200"/>')}`;

/** The lines of each page. */
async function pagesOf(page: Page, region: Region, materialCount: number) {
  startTranslations('en');
  const wording = { t: translationIn('en').t, format: createFormatter(region, 'en', 'km') };
  const record = signedBy(
    'Sample Signer',
    aRecord({
      clientId: 'client',
      status: 'final',
      orderRef: 'O-17',
      workText: 'Traced the fault.\nReplaced the valve.\nTested the system.',
      times: [aTimeEntry('8:00', '12:00'), aTimeEntry('13:00', '15:00')],
      segments: [aSegment()],
      materials: Array.from({ length: materialCount }, (_, n) =>
        aMaterial({ name: `Part ${n + 1}` }),
      ),
      expenses: [anExpense()],
    }),
  );
  const party = {
    client: 'Sample Bakery',
    address: '4 Mill Lane, Exampleton',
    project: 'Roof',
    projectCode: '',
    site: '',
  };
  const images = new Map([[record.signature!.attachmentId, DRAWING]]);
  const sender = {
    companyName: 'Sample Roofing',
    companyAddress: '1 Example Road, Exampleton',
    companyContact: '555 0100',
  };
  await page.setContent(
    printedPage(
      reportSheet(customerCopy(record, { party }), { ...wording, images }),
      { paper: paperFor(region), sender, isInternal: false, logo: null, name: '', madeAt: null },
      wording,
    ),
  );
  const { text } = await extractText(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  return text.map((one) => one.split('\n'));
}

for (const [paper, region] of Object.entries({ A4: GERMANY, Letter: US })) {
  test(`an ordinary job fits one page of ${paper}`, async ({ page }) => {
    expect(await pagesOf(page, region, 5)).toHaveLength(1);
  });

  test(`no heading is stranded on ${paper}, and no signature stands alone`, async ({ page }) => {
    for (let count = 6; count <= 26; count += 2) {
      const pages = await pagesOf(page, region, count);
      const signed = pages.find((lines) => lines.some((line) => line.includes('Sample Signer')));
      expect(signed).toContainEqual(expect.stringContaining(`Part ${count} `));
      for (const lines of pages)
        expect(lines.at(-1)).not.toMatch(/^(Materials|Expenses|NOT ?COVERED)/i);
    }
  });
}
