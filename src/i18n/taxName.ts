type TaxNames = Record<'en' | 'de', string>;

/** What the texts are written with. */
const WRITTEN: TaxNames = { en: 'VAT', de: 'MwSt.' };

const REGIONAL: [countries: string, names: TaxNames][] = [
  ['US PR', { en: 'sales tax', de: 'Sales-Tax' }],
  ['AU CA IN JE NZ SG', { en: 'GST', de: 'GST' }],
  ['CH LI', { en: 'VAT', de: 'MWST' }],
  ['AT', { en: 'VAT', de: 'USt.' }],
];

/** One of the app's own texts, with the tax called what the country calls it. */
export function withTaxName(
  text: string,
  language: keyof TaxNames,
  country: string | null,
): string {
  const name = REGIONAL.find(([countries]) => country && countries.includes(country))?.[1][
    language
  ];
  if (!name) return text;
  return text.replaceAll(WRITTEN[language], (_, offset: number) =>
    offset === 0 ? name.charAt(0).toUpperCase() + name.slice(1) : name,
  );
}
