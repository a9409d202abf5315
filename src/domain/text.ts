import { LIMITS } from './limits';
import { remembering } from './remembering';

const WITHOUT_DECOMPOSITION: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};

const MARKS = /['/-]/g;

function foldAfresh(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßłøđıæœς’]/g, (letter) => WITHOUT_DECOMPOSITION[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

const foldName = remembering(foldAfresh);

/** Text as search and suggestions compare it: without case, accents or stray spaces. */
export function fold(text: string): string {
  // The same places and names are compared again and again.
  return text.length > LIMITS.nameLength ? foldAfresh(text) : foldName(text);
}

/** Folded text, and then its words once more without their marks: "r410a" is to find R-410A. */
export function withUnmarkedWords(folded: string): string {
  const marked = folded.split(' ').filter((word) => word.search(MARKS) >= 0);
  return [folded, ...new Set(marked.map((word) => word.replace(MARKS, '')))].join(' ');
}

/**
 * What a folded search word may stand for: "mueller" for Müller, and "1.5" for 1,5. The "ue" of
 * "Steuer" or "Quelle" is no umlaut, and the end of "Joe" or "Sue" would find far too much.
 */
function spellingsOf(word: string): string[] {
  const spellings = [word, word.replace(/(a|o|(?<![aeq])u)e(?=.)/g, '$1')].flatMap((spelling) => [
    spelling,
    ...['.', ','].map((mark) => spelling.replace(/(?<=\d)[.,](?=\d)/g, mark)),
  ]);
  return [...new Set(spellings)];
}

/** Spaces and the punctuation between words. That within "1,5", "7:30" or "a.de" belongs to them. */
const BETWEEN_WORDS = /[\s;·()"„“”]+|(?<!\d),|,(?!\d)|[.:!?]+(?=[\s,;)]|$)/;

/** The words of a search, each in all of its folded spellings: "Schröder" is also Schroeder. */
export function searchWords(typed: string): string[][] {
  const words = new Set(typed.normalize('NFC').toLowerCase().split(BETWEEN_WORDS));
  return [...words]
    .filter((word) => fold(word) !== '')
    .map((word) => [
      ...new Set([word, word.replace(/[äöü]/g, '$&e')].map(fold).flatMap(spellingsOf)),
    ]);
}

/** Pasted text may hold control characters, and SQLite ends a text at NUL. Tabs and lines stay. */
export function withoutControls(text: string): string {
  return text.replace(/[\v\f\u0085]/g, ' ').replace(/[\0-\b\u000e-\u001f\u007f-\u009f]/g, '');
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function tidyLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function joined(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The items that hold every typed word. Those that begin with the text come first. */
export function matching<Item>(
  items: readonly Item[],
  typed: string,
  keyOf: (item: Item) => string,
): Item[] {
  const start = fold(typed);
  const spelled = searchWords(typed);
  const found = items.filter((item) => {
    const key = withUnmarkedWords(keyOf(item));
    return spelled.every((spellings) => spellings.some((word) => key.includes(word)));
  });
  return [
    ...found.filter((item) => keyOf(item).startsWith(start)),
    ...found.filter((item) => !keyOf(item).startsWith(start)),
  ];
}

export function uniqueBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}
