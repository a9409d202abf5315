/** Where the day stands. It is read from the records each time, and never kept beside them. */

import { daysFrom } from '../days';
import { clockSpan } from '../listing';
import { dayOf, type Moment } from '../moments';
import { samePlace } from '../record/routes';
import { markOf } from '../record/rows';
import { isNightOver, type TimedEntry, timedEntry } from '../record/timer';
import type { JobRecord, Segment } from '../record/types';
import { hasWork } from '../record/work';
import { isBlank } from '../text';

export interface TourFacts {
  /** The record with the highest `stopRank`. */
  stop: JobRecord | null;
  /** The record whose timer is running or paused. */
  timed: JobRecord | null;
  homePlace: string;
}

export type TourState =
  | { name: 'idle'; record?: undefined }
  | { name: 'driving'; record: JobRecord; leg: Segment }
  | { name: 'working'; record: JobRecord; entry: TimedEntry }
  /** `arrived` is at a customer, before any work. */
  | { name: 'arrived' | 'done'; record: JobRecord };

/** The leg that awaits Arrive. Typing its arrival or finalizing its record closes it too. */
export function openLeg(record: JobRecord): Segment | undefined {
  return record.segments.find(({ id }) => markOf(record, id, 'arrival') === 'open');
}

export function lastMoment({ segments, times }: JobRecord): Moment | null {
  return clockSpan({ entries: times, legs: segments }).end;
}

/** Whether the tour that a stop belongs to was an earlier day's. */
export function isBygone(stop: JobRecord, now: Moment): boolean {
  if (stop.isRetold) return isNightOver(dayOf({ ...now, at: stop.createdAt }), stop.createdAt, now);
  return isNightOver(stop.date, lastMoment(stop)?.at ?? stop.createdAt, now);
}

export function endsAt({ segments }: JobRecord, place: string): boolean {
  return !isBlank(place) && samePlace(segments.at(-1)?.to ?? '', place);
}

/** Travel hours make an errand a combined record too, but only a call on a client has a usual day. */
export function isCall({ type, suggested }: JobRecord): boolean {
  return type === 'combined' && !!suggested.way;
}

/** Enough for Monday to ask about Friday. */
const DAYS_TO_ASK = 3;

/** The last stop of an earlier day's tour, if no drive home followed it. */
export function stopLeftOpen({ stop, homePlace }: TourFacts, now: Moment): JobRecord | null {
  const isAway =
    stop &&
    !isBlank(homePlace) &&
    !isBlank(stop.segments.at(-1)?.to ?? '') &&
    !endsAt(stop, homePlace);
  return isAway && isBygone(stop, now) && daysFrom(stop.date, dayOf(now)) <= DAYS_TO_ASK
    ? stop
    : null;
}

export function tourState({ stop, timed, homePlace }: TourFacts, now: Moment): TourState {
  const leg = stop && openLeg(stop);
  if (leg) return { name: 'driving', record: stop, leg };
  const entry = timed && timedEntry(timed);
  if (entry) return { name: 'working', record: timed, entry };
  if (!stop || isBygone(stop, now) || endsAt(stop, homePlace)) return { name: 'idle' };
  const awaitsWork = isCall(stop) && !hasWork(stop);
  return { name: awaitsWork ? 'arrived' : 'done', record: stop };
}

/** Whether the present time can be a drive's arrival. If not, the user is asked for it. */
export function arrivesNow(record: JobRecord, { departure }: Segment, now: Moment): boolean {
  if (record.isRetold) return false;
  return (
    !departure || (now.at >= departure.at && !isNightOver(dayOf(departure), departure.at, now))
  );
}

export type UnderWay = 'driving' | 'running' | 'paused';

export function underWayIn({ stop, timed }: TourFacts, recordId: string): UnderWay | undefined {
  if (recordId === stop?.id && openLeg(stop)) return 'driving';
  if (recordId === timed?.id) return timedEntry(timed)?.timer.pausedAt ? 'paused' : 'running';
}
