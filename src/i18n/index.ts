// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next, { type TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';

import type { Bilingual } from './bilingual';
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

type Language = keyof Bilingual<unknown>;

interface Translation {
  t: TFunction;
  language: Language;
}

let country: string | null = null;
let loaded: Partial<Record<Language, Translation>> = {};

function textsIn(language: Language): object {
  const regional = (value: string | object): string | object =>
    typeof value === 'string'
      ? withTaxName(value, language, country)
      : Object.fromEntries(
          Object.entries(value).map(([name, inner]: [string, string | object]) => [
            name,
            name === FIXED_GROUP ? inner : regional(inner),
          ]),
        );
  return Object.fromEntries(
    Object.entries(texts).map(([name, both]) => [name, regional(both[language])]),
  );
}

/** i18next takes far longer to find a text than React does to draw it. */
function withPlainTextsKept(t: TFunction): TFunction {
  const known = new Map<unknown, unknown>();
  return new Proxy(t, {
    apply(_, self, args: unknown[]): unknown {
      if (args.length > 1) return Reflect.apply(t, self, args);
      if (!known.has(args[0])) known.set(args[0], Reflect.apply(t, self, args));
      return known.get(args[0]);
    },
  });
}

/** A language is loaded at its first use. */
export function translationIn(language: Language): Translation {
  if (!loaded[language]) i18next.addResourceBundle(language, 'translation', textsIn(language));
  return (loaded[language] ??= { language, t: withPlainTextsKept(i18next.getFixedT(language)) });
}

export function startTranslations(language: Language, deviceCountry: string | null = null): void {
  [country, loaded] = [deviceCountry, {}];
  void i18next.init({
    lng: language,
    resources: {},
    initAsync: false,
    // React shows text as text, and documents escape it themselves.
    interpolation: { escapeValue: false },
  });
}

export function speak(language: Language): void {
  if (i18next.language !== language) void i18next.changeLanguage(language);
}

function watchLanguage(onChange: () => void): () => void {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

const spoken = (): Translation => translationIn(i18next.language as Language);

/** react-i18next's hook copies the whole of i18next for each component. */
export function useTranslation(): Translation {
  return useSyncExternalStore(watchLanguage, spoken);
}
