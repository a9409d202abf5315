import type { Region } from '../../region';

/** In points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

const A4: Paper = { width: 595, height: 842, margin: 42 };
const LETTER: Paper = { ...A4, width: 612, height: 792 };
const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperFor({ country }: Region): Paper {
  return LETTER_COUNTRIES.includes(country ?? '') ? LETTER : A4;
}
