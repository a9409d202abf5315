/** Lengths of time, in minutes. A field's own unit holds for a number that names none. */

import { minutesInDay } from 'date-fns/constants';

import { MILLI, scaleRounded } from '../arithmetic';
import { hundredthsOfHours, showLength, showScaled } from '../display/numbers';
import { LIMITS } from '../limits';
import type { Region } from '../region';
import { readDecimal } from './decimal';
import type { ValueKind } from './kinds';
import { plainInput, type Reading, unreadable } from './reading';

const HOUR = String.raw`(?:h|hrs?|hours?|std|stunden?)\.?`;
const MINUTE = String.raw`(?:m|mins?|minutes?|minuten)\.?`;
const HOURS_AND_MINUTES = new RegExp(
  String.raw`^(\d{1,2}) ?(?::(?=\d\d)|${HOUR}) ?([0-5]?\d)(?: ?(?:${MINUTE}|${HOUR}))?$`,
);
const WITH_UNIT = new RegExp(`^(.*?) ?(?:(${HOUR})|(${MINUTE}))?$`);

/** As decimals these are no whole quarter, so a number pad's "2.30" may well mean 2:30. */
const LIKE_MINUTES = /^(\d{1,2})[.,](15|30|45)$/;

function readLength(text: string, unit: 'hours' | 'minutes', region: Region): Reading {
  const plain = plainInput(text);
  if (plain === '') return { value: null };
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(plain) ?? [];
  if (hours) return { value: Number(hours) * 60 + Number(minutes) };
  const [, number, inHours, inMinutes] = WITH_UNIT.exec(plain) ?? [];
  if (!number) return unreadable('notANumber');
  const rules = { sign: 'notNegative', largest: LIMITS.quantity } as const;
  if (inMinutes || (!inHours && unit === 'minutes')) {
    // "1.00" is far more likely an hour than a minute.
    if (/^\d[.,]00?$/.test(plain)) return unreadable('wholeNumbersOnly');
    return readDecimal(number, { ...rules, decimals: 0 }, region);
  }
  const [, whole, part] = (!inHours && LIKE_MINUTES.exec(number)) || [];
  if (whole) {
    const meant = Number(whole) * 60 + Number(part);
    return unreadable('hoursOrMinutes', {
      length: showLength(meant),
      example: showScaled(hundredthsOfHours(meant), 2, region),
    });
  }
  const reading = readDecimal(number, { ...rules, decimals: 3, loneMark: 'decimal' }, region);
  return reading.value === null ? reading : { value: scaleRounded(reading.value, 60, MILLI) };
}

export const breakKind: ValueKind = {
  read: (text, region) => {
    const reading = readLength(text, 'minutes', region);
    return (reading.value ?? 0) > LIMITS.breakMinutes
      ? unreadable('tooLarge', { limit: showScaled(LIMITS.breakMinutes, 0, region) })
      : reading;
  },
  show: (minutes) => String(minutes),
  keys: 'digits',
};

export const hoursKind: ValueKind = {
  read: (text, region) => {
    const reading = readLength(text, 'hours', region);
    if (reading.value === 0) return unreadable('aboveZero');
    return (reading.value ?? 0) > minutesInDay
      ? unreadable('tooLarge', { limit: '24 h' })
      : reading;
  },
  // Quarters stay decimals, which the field's own keys can edit.
  show: (minutes, region) =>
    minutes % 15 === 0 ? showScaled(hundredthsOfHours(minutes), 2, region) : showLength(minutes),
  keys: 'decimal',
};
