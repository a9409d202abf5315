import { minutesInDay } from 'date-fns/constants';

import { MILLI, sumOf } from './arithmetic';
import { routeOf, type Route } from './record/routes';
import { withoutEmptyRows } from './record/rows';
import { shiftsOf, type Shift } from './record/time';
import { REFERENCES, type JobRecord, type Reference } from './record/types';
import { fold, tidyLine, uniqueBy } from './text';

/** One day that really happened. */
export interface UsualDay {
  routes: Route[];
  shifts: Shift[];
}

/** What all of a client's recent jobs have in common. */
export type Standing = Partial<Pick<JobRecord, 'projectId' | Reference>>;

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

const dayOfRecord = (record: JobRecord): UsualDay => ({
  routes: withoutEmptyRows(record).segments.map(routeOf),
  shifts: shiftsOf(record),
});

/** From records that are newest first: a typical day for each way driven, the commonest way first. */
export function usualVisits(records: readonly JobRecord[]): UsualDay[] {
  const driven = records
    .map(dayOfRecord)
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

/** A reference that was used only once may have been for that job alone. */
export function standingIn(records: readonly JobRecord[]): Standing {
  const [newest] = records;
  if (!newest || records.some(({ projectId }) => projectId !== newest.projectId)) return {};
  const isStanding = (name: Reference): boolean =>
    records.length > 1 && records.every((record) => fold(record[name]) === fold(newest[name]));
  return {
    projectId: newest.projectId,
    ...Object.fromEntries(
      REFERENCES.filter(isStanding).map((name) => [name, tidyLine(newest[name])]),
    ),
  };
}

/** Fills in what the record still lacks. */
export function withStanding(record: JobRecord, standing: Standing): JobRecord {
  return {
    ...record,
    projectId: record.projectId ?? standing.projectId ?? null,
    ...Object.fromEntries(REFERENCES.map((name) => [name, record[name] || (standing[name] ?? '')])),
  };
}
