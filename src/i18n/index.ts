// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { withTaxName } from './taxName';
import * as texts from './texts';

type EnglishTexts = { [Name in keyof typeof texts]: (typeof texts)[Name]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishTexts };
  }
}

/** Spreadsheets find a column by its name, so these texts are the same in every region. */
const FIXED_GROUP = 'csvColumn';

function textsIn(language: 'en' | 'de', country: string | null): { translation: object } {
  const regional = (value: string | object): string | object =>
    typeof value === 'string'
      ? withTaxName(value, language, country)
      : Object.fromEntries(
          Object.entries(value).map(([name, inner]: [string, string | object]) => [
            name,
            name === FIXED_GROUP ? inner : regional(inner),
          ]),
        );
  return {
    translation: Object.fromEntries(
      Object.entries(texts).map(([name, both]) => [name, regional(both[language])]),
    ),
  };
}

export function startTranslations(language: string, country: string | null = null): void {
  void i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: textsIn('en', country), de: textsIn('de', country) },
    initAsync: false,
    // React shows text as text, and documents escape it themselves.
    interpolation: { escapeValue: false },
  });
}
