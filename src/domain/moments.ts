import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import type { Day } from './days';

/** An instant with the UTC offset, in minutes, of the clock that showed it. */
export interface Moment {
  at: number;
  offset: number;
}

/** A time zone: the UTC offset in minutes at an instant. Hermes has no named zones. */
export type Zone = (at: number) => number;

export const deviceZone: Zone = (at) => 0 - new Date(at).getTimezoneOffset();

export function momentAt(at: number, zone: Zone): Moment {
  return { at, offset: zone(at) };
}

export function wholeMinute(moment: Moment): Moment {
  return { ...moment, at: Math.floor(moment.at / millisecondsInMinute) * millisecondsInMinute };
}

const wallClock = (moment: Moment): Date =>
  new Date(moment.at + moment.offset * millisecondsInMinute);

export function dayOf(moment: Moment): Day {
  return wallClock(moment).toISOString().slice(0, 10);
}

/** Minutes since midnight. */
export function clockOf(moment: Moment): number {
  return Math.floor(wallClock(moment).getTime() / millisecondsInMinute) % minutesInDay;
}

/**
 * When the clock showed `minutes` past the start of `day`; the minutes may run into later days.
 * A repeated time takes its first occurrence. Null for a time that a clock change skips.
 */
export function momentOn(day: Day, minutes: number, zone: Zone): Moment | null {
  const wall = Date.parse(`${day}T00:00:00Z`) + minutes * millisecondsInMinute;
  const candidates = [zone(wall - millisecondsInDay), zone(wall + millisecondsInDay)].map(
    (offset) => ({ at: wall - offset * millisecondsInMinute, offset }),
  );
  return candidates.find(({ at, offset }) => zone(at) === offset) ?? null;
}

/** The zone in which `anchor` was recorded: the given one, unless the phone has since moved. */
export function zoneOf(anchor: Moment | null, zone: Zone): Zone {
  return anchor === null || zone(anchor.at) === anchor.offset ? zone : () => anchor.offset;
}
