import { minutesInDay } from 'date-fns/constants';

import { MILLI, sumOf } from '../arithmetic';
import { type Route, routeOf } from '../record/routes';
import { withoutEmptyRows } from '../record/rows';
import { type Shift, shiftsOf } from '../record/time';
import type { JobRecord } from '../record/types';
import { fold, uniqueBy } from '../text';

/** One day that really happened. */
export interface UsualDay {
  routes: Route[];
  shifts: Shift[];
}

/** It has one vote, so that a night call does not win a tie with an ordinary day. */
const ORDINARY_HOURS = { start: 8 * 60, end: 16 * 60 };
const OTHER_PURPOSE = 60;

const spanOf = ({ shifts }: UsualDay): typeof ORDINARY_HOURS => ({
  start: shifts[0]?.start ?? 0,
  end: shifts.at(-1)?.end ?? minutesInDay,
});
const wayOf = ({ routes }: UsualDay): string =>
  fold(routes.map(({ from, to }) => `${from}>${to}`).join('|'));

/** A minute weighs as much as a kilometre or mile. */
function unlikeness(day: UsualDay, days: readonly UsualDay[]): number {
  const { start, end } = spanOf(day);
  const length = ({ routes }: UsualDay): number => sumOf(routes, (route) => route.distance) / MILLI;
  const purpose = ({ routes }: UsualDay): string => fold(routes[0]?.purpose ?? '');
  return (
    sumOf(
      [...days.map(spanOf), ORDINARY_HOURS],
      (other) => Math.abs(other.start - start) + Math.abs(other.end - end),
    ) +
    sumOf(
      days,
      (other) =>
        Math.abs(length(other) - length(day)) +
        (purpose(other) === purpose(day) ? 0 : OTHER_PURPOSE),
    )
  );
}

/** The day that is most like the others. Of equals, the newest. */
function mostTypical(days: readonly UsualDay[]): UsualDay | undefined {
  const worked = days.filter(({ shifts }) => shifts.length > 0);
  const pool = worked.length > 0 ? worked : days;
  const scores = pool.map((day) => unlikeness(day, pool));
  return pool[scores.indexOf(Math.min(...scores))];
}

export const dayOfRecord = (record: JobRecord): UsualDay => ({
  routes: withoutEmptyRows(record).segments.map(routeOf),
  shifts: shiftsOf(record),
});

/** From records that are newest first: a typical day for each way driven, the commonest way first. */
export function usualVisits(records: readonly JobRecord[]): UsualDay[] {
  const driven = records
    .map(dayOfRecord)
    // A day with a private leg shows no route that belongs to the job.
    .filter(({ routes }) => routes.every(({ tripClass }) => tripClass !== 'private'))
    .filter(({ routes }) => routes.length > 0 && routes.every(({ distance }) => distance));
  return uniqueBy(driven, wayOf)
    .map((first) => driven.filter((day) => wayOf(day) === wayOf(first)))
    .sort((a, b) => b.length - a.length)
    .flatMap((days) => mostTypical(days) ?? []);
}

/** Typical hours, taken from days without a drive where there are any. */
export function usualHours(records: readonly JobRecord[]): Shift[] {
  const worked = records.map(dayOfRecord).filter(({ shifts }) => shifts.length > 0);
  const undriven = worked.filter(({ routes }) => routes.length === 0);
  return mostTypical(undriven.length > 0 ? undriven : worked)?.shifts ?? [];
}
