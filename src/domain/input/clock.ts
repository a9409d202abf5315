import { minutesInDay } from 'date-fns/constants';

import { plainInput, unreadable, type Reading } from './reading';

const CLOCK = /^(\d{1,2}?)(?: ?[:.,h ]? ?(\d{2}))? ?(?:([ap])\.? ?(?:m\.?)?|uhr|h)?$/;

/** Minutes since midnight. 24:00, which only an end may be, is 1,440, and so is 12am as an end. */
export function readClock(text: string, role: 'start' | 'end'): Reading {
  const plain = plainInput(text);
  if (plain === '') return { value: null };
  const [, hourText, minuteText = '0', half] = CLOCK.exec(plain) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hourText === undefined || minute > 59) return unreadable('notATime');
  if (half) {
    // "17:00 pm" and "0:30 am" say it twice, but leave no doubt.
    if (half === 'p' ? hour < 1 || hour > 23 : hour > 12) return unreadable('notATime');
    if (role === 'end' && half === 'a' && hour === 12 && minute === 0)
      return { value: minutesInDay };
    return { value: ((hour % 12) + (half === 'p' ? 12 : 0)) * 60 + minute };
  }
  const value = hour * 60 + minute;
  if (value > minutesInDay) return unreadable('notATime');
  return value === minutesInDay && role === 'start' ? unreadable('midnightAsStart') : { value };
}
