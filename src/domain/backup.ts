import type { Month } from './days';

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

/** What nothing but a restore can take back. */
export interface Permanent {
  /** Oldest first. */
  locks: { vehicleId: string; vehicle: string; month: Month }[];
  /** Newest first, one for each reason given. */
  corrections: { groupId: string; reason: string; reportNumber: string | null }[];
}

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
