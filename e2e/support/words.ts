import * as texts from '../../src/i18n/texts';

export type Words = { [Name in keyof typeof texts]: (typeof texts)[Name]['de'] };

/** The app's texts in one language. */
export function wordsIn(language: 'en' | 'de') {
  return Object.fromEntries(
    Object.entries(texts).map(([name, both]) => [name, both[language]]),
  ) as Words;
}
