import { divideRounded, MILLI } from './arithmetic';
import { DISTANCE_UNITS, type DistanceUnit } from './distanceUnits';
import { LIMITS } from './limits';
import type { Segment } from './record/types';

/** Thousandths per unit, kept apart so that a total is converted once, at the end. */
export type DistanceSum = Record<DistanceUnit, number>;

export interface Distance {
  milli: number;
  unit: DistanceUnit;
}

export const NO_DISTANCE: DistanceSum = { km: 0, mi: 0 };

const MILLIMETRES: Record<DistanceUnit, bigint> = { km: 1_000_000n, mi: 1_609_344n };

export function hasBothReadings(segment: Segment): boolean {
  return segment.odoStart !== null && segment.odoEnd !== null;
}

/** In thousandths of the segment's unit. Two readings win over a distance entered by hand. */
export function segmentDistance({ odoStart, odoEnd, distance }: Segment): number | null {
  if (odoStart === null || odoEnd === null) return distance;
  return odoEnd >= odoStart ? (odoEnd - odoStart) * MILLI : null;
}

export function drivenIn(segment: Segment): Distance | null {
  const milli = segmentDistance(segment);
  return milli === null ? null : { milli, unit: segment.unit };
}

/** Readings this far apart are usually a slip, so the user must vouch for that exact distance. */
export function needsLongConfirmation(segment: Segment): boolean {
  const distance = segmentDistance(segment) ?? 0;
  return (
    hasBothReadings(segment) &&
    distance > LIMITS.segmentDistance * MILLI &&
    distance !== segment.confirmedDistance
  );
}

/** The distance that may be printed: none while it awaits confirmation. */
export function countedDistance(segment: Segment): Distance | null {
  return needsLongConfirmation(segment) ? null : drivenIn(segment);
}

export function addDistances(sums: readonly DistanceSum[]): DistanceSum {
  return sums.reduce((a, b) => ({ km: a.km + b.km, mi: a.mi + b.mi }), NO_DISTANCE);
}

export function sumSegments(segments: readonly Segment[]): DistanceSum {
  return addDistances(
    // A slipped digit must not swell a total before the user has vouched for it.
    segments
      .filter((segment) => !needsLongConfirmation(segment))
      .map((segment) => ({ ...NO_DISTANCE, [segment.unit]: segmentDistance(segment) ?? 0 })),
  );
}

/** Exact when nothing needs converting; otherwise rounded once, to hundredths. */
export function inUnit(sum: DistanceSum, unit: DistanceUnit): Distance {
  if (sum[unit === 'km' ? 'mi' : 'km'] === 0) return { milli: sum[unit], unit };
  const length = BigInt(sum.km) * MILLIMETRES.km + BigInt(sum.mi) * MILLIMETRES.mi;
  return { milli: divideRounded(length, MILLIMETRES[unit] * 10n) * 10, unit };
}

export function convertDistance({ milli, unit }: Distance, target: DistanceUnit): number {
  return inUnit({ ...NO_DISTANCE, [unit]: milli }, target).milli;
}

/** In millionths, which is fine enough for many lines to add up to their converted sum. */
export function convertFinely({ milli, unit }: Distance, target: DistanceUnit): number {
  return divideRounded(BigInt(milli * MILLI) * MILLIMETRES[unit], MILLIMETRES[target]);
}

/** A sum stays in the unit it was driven in. Mixed units are shown in the preferred one. */
export function unitFor(sum: DistanceSum, preferred: DistanceUnit): DistanceUnit {
  const [only, other] = DISTANCE_UNITS.filter((unit) => sum[unit] !== 0);
  return only && !other ? only : preferred;
}

export function wasDriven({ km, mi }: DistanceSum): boolean {
  return km + mi > 0;
}
