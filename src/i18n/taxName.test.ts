import { AMERICAN, exportCsv, exportPdf } from '../../test/exporting';
import {
  addClient,
  addFinal,
  aMaterial,
  anExpense,
  aTimeEntry,
  freshWorkspace,
} from '../../test/workspace';
import { startTranslations, translationIn } from '.';

it.each([
  ['en', 'GB', 'VAT rate', 'Default VAT'],
  ['en', 'US', 'Sales tax rate', 'Default sales tax'],
  ['en', 'AU', 'GST rate', 'Default GST'],
  ['en', null, 'VAT rate', 'Default VAT'],
  ['de', 'DE', 'MwSt.-Satz', 'Standard-MwSt.'],
  ['de', 'AT', 'USt.-Satz', 'Standard-USt.'],
  ['de', 'CH', 'MWST-Satz', 'Standard-MWST'],
])('names the tax in %s for %s', (language, country, ...expected) => {
  startTranslations(language, country);
  const { t } = translationIn(language);
  expect([t('field.vatRate'), t('settings.defaultVat')]).toEqual(expected);
});

it.each(['report', 'billing'] as const)(
  "an American %s says sales tax, and keeps its CSV columns and the user's own words",
  async (kind) => {
    startTranslations('en', 'US');
    const workspace = await freshWorkspace();
    const { id: recordId } = await addFinal(workspace, {
      type: 'work',
      clientId: await addClient(workspace, 'VAT Cleaners'),
      times: [aTimeEntry('8:00', '12:00')],
      materials: [aMaterial({ quantity: -1_500, unitPrice: 200 })],
      expenses: [anExpense({ amount: 108_875, vatRate: 88_750 })],
    });
    const { text } = await exportPdf(workspace, { kind, recordId }, AMERICAN);
    expect(text).toMatch(/VAT Cleaners.*sales tax/i);
    expect(text).not.toMatch(/VAT(?! Cleaners)/);
    const { rows } = await exportCsv(workspace, { kind, recordId }, AMERICAN);
    expect(rows.slice(-2)).toMatchObject([
      { Quantity: '-1.5', Amount: '-3.00' },
      { 'VAT rate': '8.875', 'VAT included': '88.75' },
    ]);
  },
);
