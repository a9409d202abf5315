// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as texts from './texts';

type EnglishTexts = { [Name in keyof typeof texts]: (typeof texts)[Name]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishTexts };
  }
}

function textsIn(language: 'en' | 'de'): { translation: object } {
  return {
    translation: Object.fromEntries(
      Object.entries(texts).map(([name, both]) => [name, both[language]]),
    ),
  };
}

export function startTranslations(language: string): void {
  void i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: textsIn('en'), de: textsIn('de') },
    initAsync: false,
    // React shows text as text, and documents escape it themselves.
    interpolation: { escapeValue: false },
  });
}
