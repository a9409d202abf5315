import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { sumOf } from '../arithmetic';
import { type Day, daysFrom } from '../days';
import { byId } from '../directory';
import { readClock } from '../input/clock';
import { clockOf, dayOf, type Moment, momentOn, type Zone, zoneOf } from '../moments';
import { patchRow, unreadKey, withUnread } from './rows';
import type { JobRecord, Pause, TimeEntry } from './types';

export type TimeEnd = 'start' | 'end';

/** An entry free of any date. Its ends are minutes into the day, and null where it has a length. */
export interface Shift extends Pick<TimeEntry, 'kind' | 'breakMin' | 'length'> {
  start: number | null;
  end: number | null;
}

/** Elapsed minutes. Negative while an end before the start is unconfirmed. */
export function spanMinutes({ start, end }: Pick<TimeEntry, TimeEnd>): number | null {
  return start && end ? Math.trunc((end.at - start.at) / millisecondsInMinute) || 0 : null;
}

/** Null while the entry counts for nothing: incomplete, unconfirmed or with an impossible break. */
export function netMinutes(record: Pick<JobRecord, 'unread'>, entry: TimeEntry): number | null {
  if (entry.length !== null) return entry.length;
  const span = spanMinutes(entry);
  if (span === null || unreadKey(entry.id, 'breakMin') in record.unread) return null;
  const net = span - (entry.breakMin ?? 0);
  return net >= 0 ? net : null;
}

/** Minutes on the clock since the start of `day`. */
export function minutesInto(day: Day, moment: Moment): number {
  return daysFrom(day, dayOf(moment)) * minutesInDay + clockOf(moment);
}

export function endsLater({ start, end }: Pick<TimeEntry, TimeEnd>): boolean {
  return !!start && !!end && dayOf(end) > dayOf(start);
}

/** Minutes by which the clocks went forward (positive) or back during the entry. */
export function clockChange({ start, end }: TimeEntry): number {
  return start && end && end.at >= start.at ? end.offset - start.offset : 0;
}

/** How much of the timer's pauses lies between two instants, in milliseconds. */
export function pausedBetween(pauses: readonly Pause[], start = -Infinity, end = Infinity): number {
  return sumOf(pauses, ({ from, to }) => Math.max(0, Math.min(to, end) - Math.max(from, start)));
}

/** A timed entry's break is what its pauses leave between its ends, until the user types one. */
export function breakOf({ pauses, start, end, breakMin }: TimeEntry): number | null {
  if (pauses.length === 0) return breakMin;
  return Math.round(pausedBetween(pauses, start?.at, end?.at) / millisecondsInMinute) || null;
}

export function setBreak(record: JobRecord, entryId: string, breakMin: number | null): JobRecord {
  return patchRow(record, 'times', entryId, { breakMin, pauses: [] });
}

/** An entry has clock times or a length, never both. */
export function setLength(record: JobRecord, entryId: string, length: number | null): JobRecord {
  return patchRow(setBreak(record, entryId, null), 'times', entryId, {
    length,
    start: null,
    end: null,
  });
}

export function entryZone(entry: TimeEntry, zone: Zone): Zone {
  return zoneOf(entry.start ?? entry.end, zone);
}

/**
 * Sets one end to `minutes` into the record's day and leaves the other alone. A time that a clock
 * change skips is kept as unreadable text.
 */
export function setClock(
  record: JobRecord,
  entryId: string,
  which: TimeEnd,
  minutes: number,
  zone: Zone,
): JobRecord {
  const moment = momentOn(record.date, minutes, zone);
  const entry = byId(record.times, entryId);
  const paused = entry?.pauses.length ? { breakMin: breakOf({ ...entry, [which]: moment }) } : {};
  const next = patchRow(record, 'times', entryId, { [which]: moment, length: null, ...paused });
  if (moment) return next;
  const hour = Math.floor((minutes % minutesInDay) / 60);
  return withUnread(next, entryId, which, `${hour}:${String(minutes % 60).padStart(2, '0')}`);
}

export function setEndsNextDay(
  record: JobRecord,
  entry: TimeEntry,
  nextDay: boolean,
  zone: Zone,
): JobRecord {
  if (!entry.start || !entry.end) return record;
  const days = daysFrom(record.date, dayOf(entry.start)) + Number(nextDay);
  const minutes = clockOf(entry.end) + days * minutesInDay;
  return setClock(record, entry.id, 'end', minutes, entryZone(entry, zone));
}

/** Changes the date. The entries keep their clock times, and one that crossed zones its length. */
export function moveToDate(record: JobRecord, date: Day, zone: Zone): JobRecord {
  if (date === record.date) return record;
  // The pauses belong to the old date. The break that they made stays.
  let moved: JobRecord = {
    ...record,
    date,
    times: record.times.map((entry) => ({ ...entry, pauses: [] })),
  };
  for (const entry of record.times) {
    const isElsewhere = [entry.start, entry.end].some((end) => zoneOf(end, zone) !== zone);
    for (const which of ['start', 'end'] as const) {
      const moment = entry[which];
      // A time that a clock change skipped on the old date may exist on the new one.
      const minutes = moment
        ? minutesInto(record.date, moment)
        : readClock(record.unread[unreadKey(entry.id, which)] ?? '', which).value;
      if (minutes === null) continue;
      const own: Zone = moment && isElsewhere ? () => moment.offset : entryZone(entry, zone);
      moved = setClock(moved, entry.id, which, minutes, own);
    }
  }
  const along = (moment: Moment | null): Moment | null =>
    moment && momentOn(date, minutesInto(record.date, moment), zoneOf(moment, zone));
  const segments = record.segments.map((leg) => ({
    ...leg,
    departure: along(leg.departure),
    arrival: along(leg.arrival),
  }));
  return { ...moved, segments, suggested: record.suggested };
}

export function shiftsOf(record: JobRecord): Shift[] {
  const minutes = (moment: Moment | null): number | null =>
    moment && minutesInto(record.date, moment);
  return record.times
    .filter((entry) => netMinutes(record, entry) !== null)
    .map(({ kind, start, end, breakMin, length }) => ({
      kind,
      start: minutes(start),
      end: minutes(end),
      breakMin,
      length,
    }));
}

export function overlaps(a: Pick<TimeEntry, TimeEnd>, b: Pick<TimeEntry, TimeEnd>): boolean {
  if (!a.start || !a.end || !b.start || !b.end) return false;
  return Math.max(a.start.at, b.start.at) < Math.min(a.end.at, b.end.at);
}
