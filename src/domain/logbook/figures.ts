/** A period's sums, the same in the Logbook and in every document. */
import { MILLI, scaleRounded, sumOf } from '../arithmetic';
import {
  addDistances,
  type DistanceSum,
  inUnit,
  NO_DISTANCE,
  sumSegments,
  wasDriven,
} from '../distance';
import type { DistanceUnit } from '../distanceUnits';
import { WHOLE_RATE } from '../money';
import type { TripClass } from '../record/types';
import { gapSize, isCounted, isOverlap, lengthOf, type LoggedDrive, unrecordedIn } from './chain';
import type { ChainStep } from './walk';

export const PARTS = ['business', 'commute', 'private', 'notRecorded'] as const;
type Parts = Record<(typeof PARTS)[number], DistanceSum>;

/** Why a total is not the last reading less the first. */
export const DIFFERENCES = ['recordedEarlier', 'overlapping', 'beyondReadings'] as const;

interface Odometer extends Record<(typeof DIFFERENCES)[number], DistanceSum> {
  first: number;
  last: number;
}

export interface Figures extends Parts {
  total: DistanceSum;
  /** In millionths, rounded to a tenth of a percent. Null when nothing was driven. */
  share: number | null;
  /** Whether the share is one of what an odometer shows, and not only of what was recorded. */
  isMeasured: boolean;
  odometer: Odometer | null;
  /** The vehicle's, in which a period without any distance is shown. */
  unit?: DistanceUnit;
}

function summed(parts: Parts): Omit<Figures, 'isMeasured' | 'odometer'> {
  const total = addDistances(PARTS.map((name) => parts[name]));
  const unit = total.km === 0 ? 'mi' : 'km';
  const [part, whole] = [inUnit(parts.business, unit).milli, inUnit(total, unit).milli];
  const share = whole === 0 ? null : scaleRounded(part, 1_000, whole) * (WHOLE_RATE / 1_000);
  return { ...parts, total, share };
}

/**
 * Of one vehicle, in the order of its chain. What is not recorded counts on the day of the reading
 * that shows it, so each period begins at the reading at which the one before it ended.
 */
export function figuresOf(steps: readonly (LoggedDrive & Partial<ChainStep>)[]): Figures {
  const [opening] = steps;
  const inOwnUnit = (milli: number): DistanceSum => ({
    ...NO_DISTANCE,
    [opening?.segment.unit ?? 'km']: milli,
  });
  const counted = steps.filter(isCounted);
  const ofClass = (name: TripClass): DistanceSum =>
    sumSegments(counted.flatMap(({ segment }) => (segment.tripClass === name ? segment : [])));
  const joints = steps.flatMap(({ joint }) => joint ?? []);
  const unrecorded = sumOf(joints, unrecordedIn);
  const parts = summed({
    business: ofClass('business'),
    commute: ofClass('commute'),
    private: ofClass('private'),
    notRecorded: inOwnUnit(unrecorded),
  });
  const sums = { ...parts, unit: opening?.segment.unit };

  const read = steps.filter(({ reached }) => typeof reached === 'number');
  const [first, last] = [
    read[0]?.joint?.expected ?? read[0]?.segment.odoStart,
    read.at(-1)?.reached,
  ];
  if (!opening || typeof first !== 'number' || typeof last !== 'number')
    return { ...sums, isMeasured: false, odometer: null };
  const earlier = lengthOf(read[0]?.joint?.between.filter(({ date }) => date < opening.date) ?? []);
  const overlapping = sumOf(joints.filter(isOverlap), gapSize) * MILLI;
  const beyond = lengthOf(counted) + unrecorded + earlier - overlapping - (last - first) * MILLI;
  return {
    ...sums,
    isMeasured: unrecorded > 0 || beyond === 0,
    odometer: {
      first,
      last,
      recordedEarlier: inOwnUnit(earlier),
      overlapping: inOwnUnit(overlapping),
      beyondReadings: inOwnUnit(beyond),
    },
  };
}

/** Of several vehicles. */
export function addFigures(all: readonly Figures[]): Figures {
  const parts = PARTS.map((name) => [name, addDistances(all.map((figures) => figures[name]))]);
  return {
    ...summed(Object.fromEntries(parts) as Parts),
    isMeasured:
      all.every(({ isMeasured }) => isMeasured) ||
      all.some(({ notRecorded }) => wasDriven(notRecorded)),
    odometer: null,
  };
}
