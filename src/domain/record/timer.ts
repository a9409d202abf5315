import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { dayOf, type Moment, momentAt, momentOn, wholeMinute, type Zone } from '../moments';
import { Refusal } from '../refusal';
import { blankTimeEntry } from './blankRows';
import { addRow, patchRow } from './rows';
import { entryZone, spanMinutes } from './time';
import type { JobRecord, TimeEntry, Timer } from './types';

/** Pauses this long are the night after the real end, and no break. */
const SHORTEST_NIGHT_MS = 6 * millisecondsInHour;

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

/** Sets a running timer's start to `minutes` into the record's day. */
export function moveTimerStart(
  record: JobRecord,
  minutes: number,
  now: Moment,
  zone: Zone,
): JobRecord {
  const entry = timedEntry(record);
  if (!entry) return record;
  const start = momentOn(record.date, minutes, entryZone(entry, zone));
  if (!start || start.at > (entry.timer.pausedAt ?? now.at)) throw new Refusal('startNotPast');
  return patchRow(record, 'times', entry.id, { start });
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

export function pausedSince(entry: TimedEntry, zone: Zone): Moment | null {
  const { pausedAt } = entry.timer;
  return pausedAt === null ? null : momentAt(pausedAt, entryZone(entry, zone));
}

/** Such a timer may have been forgotten, so it is not stopped without a question. */
export function ranPastMidnight(record: JobRecord, now: Moment, zone: Zone): boolean {
  const entry = timedEntry(record);
  return !!entry && dayOf(pausedSince(entry, zone) ?? now) > record.date;
}

/** Leaves an ordinary entry in whole minutes, with its resumed pauses added to its break. */
export function stopTimer(record: JobRecord, now: Moment, zone: Zone): JobRecord {
  const entry = timedEntry(record);
  if (!entry) return record;
  const start = wholeMinute(entry.start);
  // Work that was never resumed ended when it was paused.
  const last = pausedSince(entry, zone) ?? now;
  // The phone's clock may have been set back while the timer ran.
  const end = last.at < start.at ? start : wholeMinute(last);
  const paused = Math.round(entry.timer.pausedMs / millisecondsInMinute);
  const breakMin =
    Math.min((entry.breakMin ?? 0) + paused, spanMinutes({ start, end }) ?? 0) || null;
  return patchRow(record, 'times', entry.id, { start, end, breakMin, timer: null });
}

/** Stops a forgotten timer, and leaves its end for the user to enter. */
export function stopTimerWithoutEnd(record: JobRecord, now: Moment, zone: Zone): JobRecord {
  const entry = timedEntry(record);
  if (!entry) return record;
  const stopped = patchRow(stopTimer(record, now, zone), 'times', entry.id, { end: null });
  return entry.timer.pausedMs < SHORTEST_NIGHT_MS
    ? stopped
    : patchRow(stopped, 'times', entry.id, { breakMin: entry.breakMin });
}
