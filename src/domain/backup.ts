export const MIN_PASSWORD_LENGTH = 8;

/** Keyboards differ in how they compose an accent, so every password is brought to one form. */
export function canonicalPassword(typed: string): string {
  return typed.normalize('NFKC');
}

export function isLongEnough(password: string): boolean {
  return [...canonicalPassword(password)].length >= MIN_PASSWORD_LENGTH;
}

export const COUNTED = ['records', 'clients', 'projects', 'vehicles', 'images'] as const;

/** What a restore's preview compares. */
export type Counts = Record<(typeof COUNTED)[number], number>;

export interface Progress {
  stage: 'key' | 'data' | 'upgrade';
  /** How much of this stage is done, from 0 to 1. */
  share: number;
}

/** Follows a backup or a restore, and can cancel it. */
export interface Watcher {
  onProgress(progress: Progress): void;
  signal: Pick<AbortSignal, 'aborted'>;
}
