/** A drive's departure and arrival, and the Travel hours that may mirror them. */

import { minutesInDay } from 'date-fns/constants';

import { byId } from '../directory';
import { clockOf, dayOf, momentOn, type Zone, zoneOf } from '../moments';
import { blankTimeEntry } from './blankRows';
import { clashingIds, isBuiltInKind, TRAVEL } from './hoursKinds';
import { addRow, patchRow, removeRow } from './rows';
import { overlaps, spanMinutes } from './time';
import type { JobRecord, Segment, TimeEntry } from './types';

export type DriveEnd = 'departure' | 'arrival';

/** An arrival that would make a longer drive than this is a slip, and not the next day. */
const LONGEST_NIGHT_DRIVE = 8 * 60;

const travelEntryId = (legId: string): string => `${legId}.travel`;

export function countsAsTravel({ times }: JobRecord, legId: string): boolean {
  return !!byId(times, travelEntryId(legId));
}

export function mirrorsADrive({ segments }: JobRecord, entry: TimeEntry): boolean {
  return segments.some(({ id }) => travelEntryId(id) === entry.id);
}

/** Whether a drive's Travel hours count minutes that other hours count too. */
export function travelsDuringWork(record: JobRecord): boolean {
  const clashing = clashingIds(record.times);
  return record.times.some((entry) => clashing.has(entry.id) && mirrorsADrive(record, entry));
}

/** It needs both times. One in the middle of the work is in the hours already. */
export function canCountAsTravel(
  record: JobRecord,
  { id, departure: start, arrival: end }: Segment,
): boolean {
  const isTaken = (entry: TimeEntry): boolean =>
    entry.id !== travelEntryId(id) &&
    isBuiltInKind(entry.kind) &&
    overlaps({ start, end }, { ...entry, end: entry.timer ? end : entry.end });
  return (spanMinutes({ start, end }) ?? 0) > 0 && !record.times.some(isTaken);
}

export function withTravelHours(record: JobRecord, legId: string, isCounted: boolean): JobRecord {
  const leg = byId(record.segments, legId);
  const id = travelEntryId(legId);
  if (!leg || isCounted === countsAsTravel(record, legId)) return record;
  if (!isCounted) return removeRow(record, 'times', id);
  if (!canCountAsTravel(record, leg)) return record;
  const entry = { ...blankTimeEntry(id), kind: TRAVEL, start: leg.departure, end: leg.arrival };
  const place = record.times.filter(
    ({ start }) => start && start.at < (leg.departure?.at ?? 0),
  ).length;
  return addRow({ ...record, type: 'combined' }, 'times', entry, place);
}

export function withDriveMoments(
  record: JobRecord,
  legId: string,
  moments: Partial<Pick<Segment, DriveEnd>>,
): JobRecord {
  const timed = patchRow(record, 'segments', legId, moments);
  const leg = byId(timed.segments, legId);
  return leg
    ? patchRow(timed, 'times', travelEntryId(legId), { start: leg.departure, end: leg.arrival })
    : record;
}

/** Sets one end to a clock time. An arrival shortly before its departure's time lies after midnight. */
export function withDriveClock(
  record: JobRecord,
  legId: string,
  which: DriveEnd,
  clock: number | null,
  zone: Zone,
): JobRecord {
  const leg = byId(record.segments, legId);
  if (!leg || clock === null) return withDriveMoments(record, legId, { [which]: null });
  const own = zoneOf(leg.departure ?? leg.arrival, zone);
  const day = leg.departure ? dayOf(leg.departure) : record.date;
  const departure = which === 'departure' ? momentOn(day, clock, own) : leg.departure;
  const arrives = which === 'arrival' ? clock : leg.arrival && clockOf(leg.arrival);
  if (arrives === null) return withDriveMoments(record, legId, { departure });
  const isNextDay = departure && arrives + minutesInDay - clockOf(departure) <= LONGEST_NIGHT_DRIVE;
  return withDriveMoments(record, legId, {
    departure,
    arrival: momentOn(day, arrives + (isNextDay ? minutesInDay : 0), own),
  });
}
