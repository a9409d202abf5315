/** What the history holds about a vehicle's logbook: reasons for gaps, and segments taken out. */
import type { Day } from '../days';
import { byId, isStrictOn, type Vehicle } from '../directory';
import { segmentDistance } from '../distance';
import type { Change, Correction, HistoryValue } from '../record/history';
import { routeLabel } from '../record/routes';
import type { JobRecord } from '../record/types';
import { sameGap, type Gap } from './chain';

const readingValue = (reading: number | null): HistoryValue =>
  reading === null ? [] : [{ kind: 'reading', reading }];

export function gapNote(vehicleId: string, { expected, found }: Gap): Change {
  return {
    kind: 'gap',
    entity: 'vehicle',
    entityId: vehicleId,
    subject: '',
    field: 'odoStart',
    oldValue: readingValue(expected),
    newValue: readingValue(found),
  };
}

/** A reason holds for its exact two readings. */
export function reasonFor(gap: Gap, notes: readonly Correction[]): Correction | undefined {
  return notes.find(
    ({ kind, oldValue: [old], newValue: [next] }) =>
      kind === 'gap' &&
      old?.kind === 'reading' &&
      next?.kind === 'reading' &&
      sameGap(gap, { expected: old.reading, found: next.reading }),
  );
}

/**
 * A correction can take a segment out of a strict logbook: by removing it, by giving it another
 * vehicle or by dating it before the logbook began. Each leaves a note with the vehicle.
 */
export function withdrawalNotes(
  before: JobRecord,
  after: JobRecord,
  vehicles: readonly Vehicle[],
): Change[] {
  return before.segments.flatMap((segment): Change[] => {
    const vehicle = byId(vehicles, segment.vehicleId);
    if (!vehicle || !isStrictOn(vehicle, before.date)) return [];
    const isKept = byId(after.segments, segment.id)?.vehicleId === vehicle.id;
    if (isKept && isStrictOn(vehicle, after.date)) return [];
    const distance = { milli: segmentDistance(segment) ?? 0, unit: segment.unit };
    return [
      {
        kind: 'remove',
        entity: 'vehicle',
        entityId: vehicle.id,
        subject: segment.tripClass === 'private' ? '' : routeLabel(segment),
        field: 'row',
        oldValue: [
          { kind: 'day', day: before.date },
          ...readingValue(segment.odoStart),
          ...readingValue(segment.odoEnd),
          { kind: 'distance', distance },
        ],
        newValue: [],
      },
    ];
  });
}

/** The date that a withdrawn segment had. Undefined for any other note. */
export function withdrawnFrom({ kind, oldValue: [first] }: Change): Day | undefined {
  return kind === 'remove' && first?.kind === 'day' ? first.day : undefined;
}
