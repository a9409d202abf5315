import { sumOf } from '../arithmetic';
import { sumSegments, type DistanceSum } from '../distance';
import { containedVat, lineTotal } from '../money';
import { netMinutes } from './time';
import { TRIP_CLASSES, type JobRecord, type Segment, type TripClass } from './types';

export interface RecordTotals {
  minutes: number;
  distance: DistanceSum;
  /** In minor units of the record's currency, as are the next two. */
  materials: number;
  expenses: number;
  vat: number;
}

export function recordTotals(record: JobRecord): RecordTotals {
  return {
    minutes: sumOf(record.times, (entry) => netMinutes(record, entry)),
    distance: sumSegments(record.segments),
    materials: sumOf(record.materials, (material) => lineTotal(material, record.currency)),
    expenses: sumOf(record.expenses, (expense) => expense.amount),
    vat: sumOf(record.expenses, containedVat),
  };
}

/** The classes that occur, each with its distance. */
export function distanceByClass(segments: readonly Segment[]): [TripClass, DistanceSum][] {
  return TRIP_CLASSES.flatMap((tripClass): [TripClass, DistanceSum][] => {
    const ofClass = segments.filter((segment) => segment.tripClass === tripClass);
    return ofClass.length > 0 ? [[tripClass, sumSegments(ofClass)]] : [];
  });
}
