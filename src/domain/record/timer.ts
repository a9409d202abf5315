import { millisecondsInMinute } from 'date-fns/constants';

import { wholeMinute, type Moment } from '../moments';
import { addRow, patchRow } from './rows';
import { blankTimeEntry, spanMinutes } from './time';
import type { JobRecord, TimeEntry, Timer } from './types';

export interface TimedEntry extends TimeEntry {
  start: Moment;
  timer: Timer;
}

export function timedEntry(record: JobRecord): TimedEntry | undefined {
  return record.times.find((entry): entry is TimedEntry => !!entry.timer && !!entry.start);
}

function pausedSoFar({ pausedAt, pausedMs }: Timer, now: number): number {
  return pausedMs + Math.max(0, now - (pausedAt ?? now));
}

export function workedMs({ start, timer }: TimedEntry, now: number): number {
  return Math.max(0, now - start.at - pausedSoFar(timer, now));
}

export function startTimer(record: JobRecord, id: string, now: Moment): JobRecord {
  if (timedEntry(record)) return record;
  const timer = { pausedAt: null, pausedMs: 0 };
  return addRow(record, 'times', { ...blankTimeEntry(id), start: now, timer });
}

export function pauseTimer(record: JobRecord, now: Moment): JobRecord {
  const entry = timedEntry(record);
  if (!entry || entry.timer.pausedAt !== null) return record;
  return patchRow(record, 'times', entry.id, { timer: { ...entry.timer, pausedAt: now.at } });
}

export function resumeTimer(record: JobRecord, now: Moment): JobRecord {
  const entry = timedEntry(record);
  if (!entry) return record;
  const timer = { pausedAt: null, pausedMs: pausedSoFar(entry.timer, now.at) };
  return patchRow(record, 'times', entry.id, { timer });
}

/** Leaves an ordinary entry in whole minutes, with the time spent paused added to its break. */
export function stopTimer(record: JobRecord, now: Moment): JobRecord {
  const entry = timedEntry(record);
  if (!entry) return record;
  const start = wholeMinute(entry.start);
  // The phone's clock may have been set back while the timer ran.
  const end = now.at < start.at ? start : wholeMinute(now);
  const paused = Math.round(pausedSoFar(entry.timer, now.at) / millisecondsInMinute);
  const breakMin =
    Math.min((entry.breakMin ?? 0) + paused, spanMinutes({ start, end }) ?? 0) || null;
  return patchRow(record, 'times', entry.id, { start, end, breakMin, timer: null });
}
