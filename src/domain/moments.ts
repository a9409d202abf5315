import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import type { Day } from './days';
import { remembering } from './remembering';

/** An instant with the UTC offset, in minutes, of the clock that showed it. */
export interface Moment {
  at: number;
  offset: number;
}

/** A time zone: the UTC offset in minutes at an instant. Hermes has no named zones. */
export type Zone = (at: number) => number;

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const WEEKDAY_AND_TIME = { weekday: 'short', hour: 'numeric', minute: 'numeric' } as const;

let systemZone: { second: number; atMinute: (minute: number) => number } | undefined;

/** `clock` writes such as "Tue 7:30 PM". */
function offsetOn(clock: Intl.DateTimeFormat, at: number): number {
  const text = clock.format(at);
  const [hour = 0, minute = 0] = text.match(/\d+/g)!.map(Number);
  // An iPhone's 24-hour setting may overrule the locale.
  const hours = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour;
  const ahead = hours * 60 + minute - clockOf({ at, offset: 0 });
  const isSameDay = text.includes(WEEKDAYS[new Date(at).getUTCDay()]!);
  return isSameDay ? ahead : ahead - Math.sign(ahead) * minutesInDay;
}

/**
 * Not from `Date`, which on Hermes keeps the zone that the app was started in. A format asks the
 * system for its zone when it is made. That is slow, so its answers are kept for a second.
 */
export const deviceZone: Zone = (at) => {
  const second = Math.floor(Date.now() / 1000);
  if (systemZone?.second !== second) {
    const clock = new Intl.DateTimeFormat('en-US', WEEKDAY_AND_TIME);
    const atMinute = remembering((minute: number) =>
      offsetOn(clock, minute * millisecondsInMinute),
    );
    systemZone = { second, atMinute };
  }
  return systemZone.atMinute(Math.floor(at / millisecondsInMinute));
};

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
