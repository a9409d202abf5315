import { minutesInDay } from 'date-fns/constants';

import { showClock } from '../display/numbers';
import type { ValueKind } from './kinds';
import { plainInput, type Reading, unreadable } from './reading';

const CLOCK = /^(\d{1,2}?)(?: ?[:.,h ]? ?(\d{2}))? ?(?:([ap])\.? ?(?:m\.?)?|uhr|h)?$/;

/** Such as "3h", which is three o'clock to some and three hours to others. */
export function mayBeALength(text: string): boolean {
  return /^([1-9]|1[0-2])([.,]\d)? ?(h|hrs?|hours?|std\.?)$/.test(plainInput(text));
}

/** Minutes since midnight. 24:00, which only an end may be, is 1,440, and so is 12am as an end. */
export function readClock(text: string, role: 'start' | 'end'): Reading {
  const plain = plainInput(text);
  if (plain === '') return { value: null };
  if (role === 'end' && mayBeALength(plain)) return unreadable('lengthAsEnd');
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

/** An hour from 1 to 12 with no am, pm or leading zero, which may mean either half of the day. */
export function isBareClock(text: string): boolean {
  const [, hour = '', , half] = CLOCK.exec(plainInput(text)) ?? [];
  return !half && /^([1-9]|1[0-2])$/.test(hour);
}

/** `meant` picks the half of the day for a bare hour. */
export function clockKind(
  role: 'start' | 'end',
  meant: (minutes: number) => number = (minutes) => minutes,
): ValueKind {
  return {
    read: (text) => {
      const reading = readClock(text, role);
      return reading.value !== null && isBareClock(text)
        ? { value: meant(reading.value) }
        : reading;
    },
    // The day's two midnights must differ, or one would be read back as the other.
    show: (minutes, region) => {
      if (!region.hour12) return minutes === minutesInDay ? '24:00' : showClock(minutes, region);
      return role === 'end' && minutes === 0 ? '0:00' : showClock(minutes, region);
    },
    keys: 'digits',
  };
}
