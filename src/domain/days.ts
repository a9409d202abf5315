import type { Day as Weekday } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subMonths } from 'date-fns/subMonths';

/** A calendar date as YYYY-MM-DD. It belongs to no time zone. */
export type Day = string;
/** A calendar month as YYYY-MM. */
export type Month = string;

export interface DayRange {
  from: Day;
  to: Day;
}

export const PERIODS = [
  'today',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type Period = (typeof PERIODS)[number];

const toDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

export function shiftDay(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * millisecondsInDay).toISOString().slice(0, 10);
}

export function daysFrom(earlier: Day, later: Day): number {
  return (Date.parse(later) - Date.parse(earlier)) / millisecondsInDay;
}

export function isWithin(day: Day, { from = day, to = day }: Partial<DayRange>): boolean {
  return day >= from && day <= to;
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function monthRange(month: Month): DayRange {
  return { from: `${month}-01`, to: toDay(endOfMonth(parseISO(month))) };
}

export function yearRange(within: Day | Month): DayRange {
  const year = within.slice(0, 4);
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function periodRange(period: Period, today: Day, weekStartsOn: Weekday): DayRange {
  const weekStart = toDay(startOfWeek(parseISO(today), { weekStartsOn }));
  switch (period) {
    case 'today':
      return { from: today, to: today };
    case 'thisWeek':
      return { from: weekStart, to: shiftDay(weekStart, 6) };
    case 'lastWeek':
      return { from: shiftDay(weekStart, -7), to: shiftDay(weekStart, -1) };
    case 'thisMonth':
      return monthRange(monthOf(today));
    case 'lastMonth':
      return monthRange(monthOf(toDay(subMonths(parseISO(today), 1))));
    case 'thisYear':
      return yearRange(today);
    case 'lastYear':
      return yearRange(shiftDay(yearRange(today).from, -1));
  }
}
