import type { Phrase } from '@/domain/habits';
import { fold, matching, uniqueBy } from '@/domain/text';

import type { Offer } from './PillRow';

const MOST_OFFERS = 10;

/** Turns a list such as "Parking|Fuel" from the translations into phrases. */
export function stockPhrases(list: string): Phrase[] {
  return list.split('|').map((text) => ({ text, key: fold(text) }));
}

/** The phrases that fit what is typed so far, each once. */
export function phraseOffers<Known extends Phrase>(
  phrases: readonly Known[],
  typed: string,
  take: (phrase: Known) => unknown,
  label: (phrase: Known) => string = ({ text }) => text,
  evenIfTyped = false,
): Offer[] {
  const fitting = matching(phrases, typed, ({ key }) => key).filter(
    ({ text }) => evenIfTyped || text !== typed.trim(),
  );
  return uniqueBy(fitting, ({ text }) => text.toLowerCase())
    .slice(0, MOST_OFFERS)
    .map((phrase) => ({ label: label(phrase), take: () => take(phrase) }));
}
