import type { Day } from '../days';

/** With four bytes to a letter, the whole name still fits the 255 that file systems allow. */
const SUBJECT_LENGTH = 48;

function slug(text: string): string {
  const words = text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return [...words.replace(/^-/, '')].slice(0, SUBJECT_LENGTH).join('').replace(/-$/, '');
}

/** Such as `Project-summary_Müller-Roof_2026-03-01_2026-03-31`. Only letters and digits get in. */
export function fileStem(title: string, subjects: (string | undefined)[], days: Day[]): string {
  return [slug(title), slug(subjects.join(' ')), ...new Set(days)].filter(Boolean).join('_');
}
