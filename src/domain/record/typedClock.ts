/** Where a typed clock time lies: in which half of the day, and on which day. */

import { minutesInDay } from 'date-fns/constants';

import { daysFrom } from '../days';
import { byId } from '../directory';
import { clockOf, dayOf, type Zone, zoneOf } from '../moments';
import { markOf, patchRow, withMarks } from './rows';
import { endsLater, entryZone, minutesInto, setClock, spanMinutes, type TimeEnd } from './time';
import type { JobRecord, TimeEntry } from './types';

const HALF_DAY = minutesInDay / 2;
const EVENING = 20 * 60;
const DAWN = 6 * 60;

export interface TypedClock {
  which: TimeEnd;
  /** Minutes since midnight. 24:00 is 1,440. */
  clock: number;
  isBare: boolean;
}

/** The end of the last entry before this one, in minutes into the record's day. */
function endBefore(record: JobRecord, { id }: TimeEntry, kind?: string): number | null {
  const ends = record.times
    .slice(
      0,
      record.times.findIndex((entry) => entry.id === id),
    )
    .flatMap((entry) => (entry.end && entry.kind === (kind ?? entry.kind) ? entry.end : []));
  const last = ends.at(-1);
  return last ? minutesInto(record.date, last) : null;
}

/** A bare end is the first such time after its start. */
export function bareEnd(typed: number, start: number, hour12: boolean): number {
  const morning = typed % HALF_DAY;
  const readings = [morning, morning + HALF_DAY, ...(morning === 0 ? [minutesInDay] : [])];
  return readings.find((clock) => clock > start) ?? (hour12 ? morning : typed);
}

/** A bare start is the first such time from `after` on, if that day or its night has one. */
export function bareStart(typed: number, after: number | null, hour12: boolean): number {
  // On a 24-hour clock only the small hours are in doubt, and only after an entry of that day.
  if (!hour12)
    return after !== null && typed < Math.min(after, DAWN) && typed + HALF_DAY >= after
      ? typed + HALF_DAY
      : typed;
  const morning = typed % HALF_DAY;
  const night = morning < DAWN && (after ?? 0) >= EVENING ? [morning + minutesInDay] : [];
  const next = [morning, morning + HALF_DAY, ...night].find((time) => time >= (after ?? Infinity));
  return (next ?? (morning >= DAWN ? morning : morning + HALF_DAY)) % minutesInDay;
}

/** What a person means by a bare hour in this entry, in minutes since midnight. */
export function meantClock(
  record: JobRecord,
  entry: TimeEntry,
  which: TimeEnd,
  typed: number,
  hour12: boolean,
): number {
  return which === 'end' && entry.start
    ? bareEnd(typed, clockOf(entry.start), hour12)
    : bareStart(typed, endBefore(record, entry, entry.kind), hour12);
}

/** Whether a start at this time may belong to the night that the entry before it reaches into. */
export function mayBeSameNight(record: JobRecord, entry: TimeEntry, clock: number): boolean {
  return clock < DAWN && (endBefore(record, entry) ?? 0) >= EVENING;
}

/** As its field shows it: the midnight that ends the start's day is 24:00. */
export function shownClock(record: JobRecord, entry: TimeEntry, which: TimeEnd): number | null {
  const moment = entry[which];
  if (!moment) return null;
  const day = entry.start ? dayOf(entry.start) : record.date;
  return minutesInto(day, moment) === minutesInDay ? minutesInDay : clockOf(moment);
}

/** Puts the end on its start's day, or on the next while that is confirmed and still needed. */
function withEnd(
  record: JobRecord,
  original: TimeEntry,
  clock: number | null,
  zone: Zone,
): JobRecord {
  const { start, end } = byId(record.times, original.id) ?? original;
  if (clock === null) return record;
  const wasConfirmed = endsLater(original) && shownClock(record, original, 'end') !== minutesInDay;
  const days = start
    ? daysFrom(record.date, dayOf(start)) + Number(wasConfirmed && clock <= clockOf(start))
    : 0;
  const minutes = clock + days * minutesInDay;
  const isThere = end && minutesInto(record.date, end) === minutes;
  return isThere
    ? record
    : setClock(record, original.id, 'end', minutes, zoneOf(original.end ?? original.start, zone));
}

function withStart(record: JobRecord, original: TimeEntry, minutes: number, zone: Zone): JobRecord {
  const started = setClock(record, original.id, 'start', minutes, entryZone(original, zone));
  // An end that lies over a day away was no confirmation of a night, so it cannot lapse.
  if ((spanMinutes(original) ?? 0) > minutesInDay) return started;
  const ended = withEnd(started, original, shownClock(record, original, 'end'), zone);
  return { ...ended, suggested: started.suggested };
}

/** Reads a bare end again, for a start that it could not know. */
function withEndReread(
  record: JobRecord,
  original: TimeEntry,
  hour12: boolean,
  zone: Zone,
): JobRecord {
  const { start, end } = byId(record.times, original.id) ?? original;
  if (!start || !end || markOf(record, original.id, 'end') !== 'bare') return record;
  const clock = bareEnd(clockOf(end), clockOf(start), hour12);
  return withMarks(withEnd(record, original, clock, zone), original.id, ['end'], 'bare');
}

/** `original` is the entry before the typing began: "2" on the way to "2230" must undo nothing. */
export function withTypedClock(
  record: JobRecord,
  original: TimeEntry,
  { which, clock, isBare }: TypedClock,
  hour12: boolean,
  zone: Zone,
): JobRecord {
  const marked = (next: JobRecord): JobRecord =>
    withMarks(next, original.id, [which], isBare ? 'bare' : null);
  if (which === 'end') return marked(withEnd(record, original, clock, zone));
  const minutes = clock + (mayBeSameNight(record, original, clock) ? minutesInDay : 0);
  const started = marked(withStart(record, original, minutes, zone));
  return original.start ? started : withEndReread(started, original, hour12, zone);
}

/** Empties one end. Hours alone come back, and a suggested break goes with the last of its times. */
export function withoutClock(record: JobRecord, original: TimeEntry, which: TimeEnd): JobRecord {
  const { id, length } = original;
  const isLast = !original[which === 'start' ? 'end' : 'start'];
  const losesBreak = isLast && markOf(record, id, 'breakMin') === 'suggested';
  return patchRow(record, 'times', id, {
    [which]: null,
    length,
    ...(losesBreak && { breakMin: null }),
  });
}

export function flippedClock(clock: number, which: TimeEnd): number {
  return (clock + HALF_DAY) % minutesInDay || (which === 'end' ? minutesInDay : 0);
}

/** Takes the other half of the day. A bare end goes along with its start. */
export function withFlipped(
  record: JobRecord,
  entry: TimeEntry,
  which: TimeEnd,
  hour12: boolean,
  zone: Zone,
): JobRecord {
  const clock = flippedClock(shownClock(record, entry, which) ?? 0, which);
  const flipped = withTypedClock(record, entry, { which, clock, isBare: false }, hour12, zone);
  return withEndReread(flipped, entry, hour12, zone);
}

export function withSameNight(
  record: JobRecord,
  entry: TimeEntry,
  isSameNight: boolean,
  zone: Zone,
): JobRecord {
  if (!entry.start) return record;
  return withStart(record, entry, clockOf(entry.start) + (isSameNight ? minutesInDay : 0), zone);
}

/**
 * A bare start follows the entry before it of its own kind, so another kind reads it again. It moves
 * only into hours that others cover: a helper works alongside, and overtime stays where it was shown.
 */
export function withKind(
  record: JobRecord,
  entry: TimeEntry,
  kind: string,
  hour12: boolean,
  zone: Zone,
): JobRecord {
  const named = patchRow(record, 'times', entry.id, { kind });
  if (!entry.start || markOf(record, entry.id, 'start') !== 'bare') return named;
  const asTyped = ((clockOf(entry.start) + HALF_DAY - 60) % HALF_DAY) + 60;
  const clock = meantClock(named, { ...entry, kind }, 'start', asTyped, hour12);
  const isAlongside = record.times.some(
    ({ id, start, end }) =>
      id !== entry.id &&
      start &&
      end &&
      clockOf(start) <= clock &&
      clock < minutesInto(record.date, end),
  );
  return clock === clockOf(entry.start) || !isAlongside
    ? named
    : withMarks(withFlipped(named, entry, 'start', hour12, zone), entry.id, ['start'], 'bare');
}
