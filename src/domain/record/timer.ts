import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Day } from '../days';
import { dayOf, type Moment, momentAt, momentOn, wholeMinute, type Zone } from '../moments';
import { Refusal } from '../refusal';
import { blankTimeEntry } from './blankRows';
import { withDriveMoments } from './driveTimes';
import { addRow, patchRow, removeRow } from './rows';
import { breakOf, entryZone, pausedBetween, spanMinutes } from './time';
import type { JobRecord, Segment, TimeEntry, Timer } from './types';

/** A shorter while that reaches past midnight is part of a night shift. */
const SHORTEST_NIGHT_MS = 4 * millisecondsInHour;

/** Work that began longer ago than this was left open. */
export const LONGEST_SHIFT_MS = 14 * millisecondsInHour;

/** Whether a night has passed since an instant that belongs to `day`. */
export function isNightOver(day: Day, since: number, now: Moment): boolean {
  return dayOf(now) > day && now.at - since >= SHORTEST_NIGHT_MS;
}

export interface TimedEntry extends TimeEntry {
  start: Moment;
  timer: Timer;
}

export function timedEntry(record: JobRecord): TimedEntry | undefined {
  return record.times.find((entry): entry is TimedEntry => !!entry.timer && !!entry.start);
}

export function workedMs({ start, timer, pauses, breakMin }: TimedEntry, now: number): number {
  const until = Math.min(now, timer.pausedAt ?? now);
  const idle = pausedBetween(pauses, start.at, until) + (breakMin ?? 0) * millisecondsInMinute;
  return Math.max(0, until - start.at - idle);
}

export function startTimer(record: JobRecord, id: string, now: Moment): JobRecord {
  if (timedEntry(record)) return record;
  const timer = { pausedAt: null };
  return addRow(record, 'times', { ...blankTimeEntry(id), start: now, timer });
}

/** Sets a running timer's start to `minutes` into its day. The drive there had ended by then. */
export function moveTimerStart(
  record: JobRecord,
  minutes: number,
  now: Moment,
  zone: Zone,
): JobRecord {
  const entry = timedEntry(record);
  if (!entry) return record;
  const start = momentOn(dayOf(entry.start), minutes, entryZone(entry, zone));
  if (!start || start.at > (entry.timer.pausedAt ?? now.at)) throw new Refusal('startNotPast');
  const moved = patchRow(record, 'times', entry.id, { start });
  const [leg] = record.segments;
  const isLate = leg?.arrival && start.at < leg.arrival.at && (leg.departure?.at ?? 0) < start.at;
  return isLate ? withDriveMoments(moved, leg.id, { arrival: start }) : moved;
}

export function pauseTimer(record: JobRecord, now: Moment): JobRecord {
  const entry = timedEntry(record);
  if (!entry || entry.timer.pausedAt !== null) return record;
  return patchRow(record, 'times', entry.id, { timer: { pausedAt: now.at } });
}

export function resumeTimer(record: JobRecord, now: Moment): JobRecord {
  const entry = timedEntry(record);
  const from = entry?.timer.pausedAt;
  if (!entry || !from) return record;
  const pauses = [...entry.pauses, { from, to: now.at }];
  return patchRow(record, 'times', entry.id, { timer: { pausedAt: null }, pauses });
}

/** A drive in a pause may be for lunch as well as for parts. */
export function arrivedInPause({ times }: JobRecord, { arrival }: Segment): boolean {
  const pauses = times.flatMap(({ pauses: ended, timer }) =>
    timer?.pausedAt ? [...ended, { from: timer.pausedAt, to: Infinity }] : ended,
  );
  // An arrival is kept in whole minutes.
  return pauses.some(
    ({ from, to }) => arrival && from < arrival.at + millisecondsInMinute && arrival.at <= to,
  );
}

/** Whether resuming now would be another day's work. */
export function wasPausedOvernight(record: JobRecord, now: Moment): boolean {
  const pausedAt = timedEntry(record)?.timer.pausedAt ?? now.at;
  const startedAt = timedEntry(record)?.start.at ?? now.at;
  const wasLeftRunning =
    dayOf({ ...now, at: pausedAt }) > record.date && pausedAt - startedAt > LONGEST_SHIFT_MS;
  return wasLeftRunning || isNightOver(record.date, pausedAt, now);
}

export function pausedSince(entry: TimedEntry, zone: Zone): Moment | null {
  const { pausedAt } = entry.timer;
  return pausedAt === null ? null : momentAt(pausedAt, entryZone(entry, zone));
}

/** Why the present time may not be the real end, so that Stop has to ask. */
export function doubtAboutEnd(
  record: JobRecord,
  now: Moment,
  zone: Zone,
): 'pastMidnight' | 'clockSetBack' | null {
  const entry = timedEntry(record);
  if (!entry) return null;
  const end = pausedSince(entry, zone) ?? now;
  const taps = [entry.start.at, ...entry.pauses.flatMap(({ from, to }) => [from, to])];
  if (end.at < Math.max(...taps)) return 'clockSetBack';
  return dayOf(end) > dayOf(entry.start) ? 'pastMidnight' : null;
}

function stoppedAt(record: JobRecord, entry: TimedEntry, end: Moment | null): JobRecord {
  const start = wholeMinute(entry.start);
  const paused = breakOf({ ...entry, start, end, breakMin: null }) ?? 0;
  const breakMin =
    Math.min(paused + (entry.breakMin ?? 0), spanMinutes({ start, end }) ?? Infinity) || null;
  // With a break of its own besides, the pauses no longer tell the whole of it.
  const pauses = entry.breakMin ? [] : entry.pauses;
  return patchRow(record, 'times', entry.id, { start, end, breakMin, pauses, timer: null });
}

/** Stops a timer whose end is in doubt, and leaves that for the user to enter. */
export function stopTimerWithoutEnd(record: JobRecord): JobRecord {
  const entry = timedEntry(record);
  return entry ? stoppedAt(record, entry, null) : record;
}

/** Leaves an ordinary entry in whole minutes. */
export function endTimer(record: JobRecord, now: Moment, zone: Zone): JobRecord {
  const entry = timedEntry(record);
  if (!entry) return record;
  if (doubtAboutEnd(record, now, zone) === 'clockSetBack') return stoppedAt(record, entry, null);
  // Work that was never resumed ended when it was paused.
  return stoppedAt(record, entry, wholeMinute(pausedSince(entry, zone) ?? now));
}

/** Like `endTimer`, but less than a minute was a slip of the thumb and leaves no entry. */
export function stopTimer(record: JobRecord, now: Moment, zone: Zone): JobRecord {
  const entry = timedEntry(record);
  const isSlip =
    entry &&
    doubtAboutEnd(record, now, zone) !== 'clockSetBack' &&
    workedMs(entry, now.at) < millisecondsInMinute;
  return isSlip ? removeRow(record, 'times', entry.id) : endTimer(record, now, zone);
}
