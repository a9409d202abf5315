/** An end reading that is typed by its last digits. */

import type { DistanceUnit } from '../distanceUnits';
import { LIMITS } from '../limits';
import type { Segment } from '../record/types';
import { odometerKind, type ValueKind } from './kinds';
import { plainInput, unreadable } from './reading';

const LEAST_START = 1_000;
const LONGEST_DRIVE = 500;

export function isLastDigits(text: string, start: number | null): boolean {
  return (start ?? 0) >= LEAST_START && /^\d{1,3}$/.test(plainInput(text));
}

/** The first reading from `start` on that ends in these digits. Null when that is too far away. */
function endingIn(digits: string, start: number): number | null {
  const step = 10 ** digits.length;
  const driven = (Number(digits) - (start % step) + step) % step;
  return driven > LONGEST_DRIVE || start + driven > LIMITS.odometer ? null : start + driven;
}

export function endReadingKind(unit: DistanceUnit, start: number | null): ValueKind {
  const whole = odometerKind(unit);
  return {
    ...whole,
    read: (text, region) => {
      if (start === null || !isLastDigits(text, start)) return whole.read(text, region);
      const value = endingIn(plainInput(text), start);
      return value === null
        ? unreadable('lastDigitsTooFar', { limit: LONGEST_DRIVE, unit })
        : { value };
    },
  };
}

/** Reads such an end again, after its start has changed. */
export function endNear({ odoStart, odoEnd }: Segment): number | null {
  if (odoEnd === null || odoStart === null || odoStart < LEAST_START) return odoEnd;
  return endingIn(String(odoEnd).slice(-3), odoStart) ?? odoEnd;
}
