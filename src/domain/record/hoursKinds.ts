import { fold } from '../text';
import { netMinutes, overlaps } from './time';
import type { JobRecord, TimeEntry } from './types';

/** An entry's kind of hours is one of these two, or the name that the user gave it. */
export const WORK = 'work';
export const TRAVEL = 'travel';

export interface KindSum {
  kind: string;
  minutes: number;
}

export function isBuiltInKind(kind: string): kind is typeof WORK | typeof TRAVEL {
  return kind === WORK || kind === TRAVEL;
}

/** Nobody works and travels at once, but a helper works alongside. */
export function excludeEachOther(a: string, b: string): boolean {
  return (isBuiltInKind(a) && isBuiltInKind(b)) || fold(a) === fold(b);
}

export type ClockedEntry = Pick<TimeEntry, 'kind' | 'start' | 'end'>;

export function clashes(a: ClockedEntry, b: ClockedEntry): boolean {
  return overlaps(a, b) && excludeEachOther(a.kind, b.kind);
}

/** Work, Travel, and then the named kinds. Those without a minute are left out. */
export function addKindSums(parts: readonly KindSum[]): KindSum[] {
  const sums = new Map([WORK, TRAVEL].map((kind) => [kind, { kind, minutes: 0 }]));
  for (const { kind, minutes } of parts) {
    const key = isBuiltInKind(kind) ? kind : fold(kind);
    const sum = sums.get(key) ?? { kind, minutes: 0 };
    sums.set(key, { ...sum, minutes: sum.minutes + minutes });
  }
  return [...sums.values()].filter(({ minutes }) => minutes > 0);
}

export function hoursByKind(records: readonly Pick<JobRecord, 'times' | 'unread'>[]): KindSum[] {
  return addKindSums(
    records.flatMap((record) =>
      record.times.map((entry) => ({ kind: entry.kind, minutes: netMinutes(record, entry) ?? 0 })),
    ),
  );
}

/** The ids of all entries that clash with another. */
export function clashingIds(entries: readonly TimeEntry[]): Set<string> {
  const startOf = ({ start }: TimeEntry): number => start?.at ?? 0;
  const ids = new Set<string>();
  let running: TimeEntry[] = [];
  for (const entry of [...entries].sort((a, b) => startOf(a) - startOf(b))) {
    running = running.filter(({ end }) => end && end.at > startOf(entry));
    for (const other of running) if (clashes(entry, other)) ids.add(entry.id).add(other.id);
    running.push(entry);
  }
  return ids;
}
