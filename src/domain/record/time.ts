import { differenceInMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';

import { type Day, daysFrom } from '../days';
import { readClock } from '../input/clock';
import { clockOf, dayOf, type Moment, momentOn, type Zone, zoneOf } from '../moments';
import { blankTimeEntry } from './blankRows';
import { addRow, patchRow, unreadKey, withUnread } from './rows';
import type { JobRecord, TimeEntry } from './types';

export type TimeEnd = 'start' | 'end';

/** An entry as clock times, free of any date. An end on the next day is 1,440 minutes later. */
export interface Shift {
  start: number;
  end: number;
  breakMin: number | null;
}

const HALF_DAY = minutesInDay / 2;
const ONE_AM = 60;
const EARLIEST_USUAL_START = 6 * 60;

/** Elapsed minutes. Negative while an end before the start is unconfirmed. */
export function spanMinutes({ start, end }: Pick<TimeEntry, TimeEnd>): number | null {
  return start && end ? differenceInMinutes(end.at, start.at) : null;
}

/** Null while the entry counts for nothing: incomplete, unconfirmed or with an impossible break. */
export function netMinutes(record: JobRecord, entry: TimeEntry): number | null {
  const span = spanMinutes(entry);
  if (span === null || unreadKey(entry.id, 'breakMin') in record.unread) return null;
  const net = span - (entry.breakMin ?? 0);
  return net >= 0 ? net : null;
}

/** Minutes on the clock since the start of `day`. */
export function minutesInto(day: Day, moment: Moment): number {
  return daysFrom(day, dayOf(moment)) * minutesInDay + clockOf(moment);
}

export function endsLater(record: JobRecord, entry: TimeEntry): boolean {
  return entry.end !== null && dayOf(entry.end) > record.date;
}

/** Minutes by which the clocks went forward (positive) or back during the entry. */
export function clockChange({ start, end }: TimeEntry): number {
  return start && end && end.at >= start.at ? end.offset - start.offset : 0;
}

/** 08:00 to "5" most likely means 17:00. */
export function likelyAfternoon({ start, end }: TimeEntry): number | null {
  if (!start || !end || end.at >= start.at || clockOf(end) >= HALF_DAY) return null;
  return clockOf(end) + HALF_DAY > clockOf(start) ? clockOf(end) + HALF_DAY : null;
}

/**
 * On a 12-hour clock, "1" to "5pm" and "1" to "3" most likely start at 1 PM. Gives the entry as it
 * would then be, in minutes into the record's day.
 */
export function likelyAfternoonShift(
  record: JobRecord,
  entry: TimeEntry,
): Pick<Shift, TimeEnd> | null {
  if (!entry.start || !entry.end) return null;
  const start = minutesInto(record.date, entry.start);
  const end = minutesInto(record.date, entry.end);
  if (start < ONE_AM || start >= HALF_DAY || end <= start) return null;
  if (end > start + HALF_DAY) return { start: start + HALF_DAY, end };
  return start < EARLIEST_USUAL_START && end < HALF_DAY
    ? { start: start + HALF_DAY, end: end + HALF_DAY }
    : null;
}

/** Whether a record of today holds only hours that fit the night before far better. */
export function likelyLastNight(record: JobRecord, now: Moment): boolean {
  const isTonight = (entry: TimeEntry): boolean => {
    const ahead = spanMinutes({ start: now, end: entry.start }) ?? 0;
    return ahead > HALF_DAY || (ahead > 0 && clockOf(now) < HALF_DAY && endsLater(record, entry));
  };
  const complete = record.times.filter(({ start, end }) => start && end);
  return record.date === dayOf(now) && complete.length > 0 && complete.every(isTonight);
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
  const next = patchRow(record, 'times', entryId, { [which]: moment });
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
  if (!entry.end) return record;
  const minutes = clockOf(entry.end) + (nextDay ? minutesInDay : 0);
  return setClock(record, entry.id, 'end', minutes, entryZone(entry, zone));
}

/** Changes the date. The entries move along and keep their clock times. */
export function moveToDate(record: JobRecord, date: Day, zone: Zone): JobRecord {
  if (date === record.date) return record;
  let moved = { ...record, date };
  for (const entry of record.times) {
    for (const which of ['start', 'end'] as const) {
      const moment = entry[which];
      // A time that a clock change skipped on the old date may exist on the new one.
      const minutes = moment
        ? minutesInto(record.date, moment)
        : readClock(record.unread[unreadKey(entry.id, which)] ?? '', which).value;
      if (minutes === null) continue;
      moved = setClock(moved, entry.id, which, minutes, entryZone(entry, zone));
    }
  }
  return moved;
}

export function shiftsOf(record: JobRecord): Shift[] {
  return record.times.flatMap((entry) =>
    entry.start && entry.end && netMinutes(record, entry) !== null
      ? {
          start: minutesInto(record.date, entry.start),
          end: minutesInto(record.date, entry.end),
          breakMin: entry.breakMin,
        }
      : [],
  );
}

export function addShifts(
  record: JobRecord,
  shifts: readonly Shift[],
  zone: Zone,
  newId: () => string,
): JobRecord {
  return shifts.reduce((next, { start, end, breakMin }) => {
    const id = newId();
    const added = addRow(next, 'times', { ...blankTimeEntry(id), breakMin });
    return setClock(setClock(added, id, 'start', start, zone), id, 'end', end, zone);
  }, record);
}

export function overlaps(a: Pick<TimeEntry, TimeEnd>, b: Pick<TimeEntry, TimeEnd>): boolean {
  if (!a.start || !a.end || !b.start || !b.end) return false;
  return Math.max(a.start.at, b.start.at) < Math.min(a.end.at, b.end.at);
}
