import type { Vehicle } from '../directory';
import { blankSegment } from '../record/blankRows';
import type { Correction } from '../record/history';
import type { Problem } from '../record/problems';
import { addRow } from '../record/rows';
import type { JobRecord } from '../record/types';
import { type ChainBreak, chainBreaks, type Drive, isOverlap, sameGap } from './chain';
import { reasonFor } from './notes';

/** What other records hold of a vehicle's chain around one date. */
export interface Neighbours {
  vehicle: Vehicle;
  /** That day's segments, with the last one before it and the first one after it. */
  drives: Drive[];
  notes: Correction[];
}

/** A segment must start at the previous end and must not run into the next one. */
export function chainProblems(
  record: JobRecord,
  { vehicle, drives, notes }: Neighbours,
): Problem[] {
  const own = record.segments
    .filter(({ vehicleId }) => vehicleId === vehicle.id)
    .map((segment): Drive => ({ date: record.date, segment }));
  return chainBreaks(vehicle, [...drives, ...own]).flatMap((gap): Problem[] => {
    if (reasonFor(gap, notes)) return [];
    const shared = { code: 'chainBroken', section: 'trip', gap } as const;
    if (own.includes(gap.after))
      return [{ ...shared, rowId: gap.after.segment.id, field: 'odoStart' }];
    // A gap that follows is the next segment's to close, so that trips can be entered one by one.
    if (gap.before && own.includes(gap.before) && isOverlap(gap))
      return [{ ...shared, rowId: gap.before.segment.id, field: 'odoEnd' }];
    return [];
  });
}

export function isSameBreak({ gap: a }: Problem, { gap: b }: Problem): boolean {
  return !!a && !!b && sameGap(a, b) && a.after.segment.vehicleId === b.after.segment.vehicleId;
}

/** Adds the segment that closes a gap, with all that its two neighbours tell about it. */
export function addMissingSegment(record: JobRecord, id: string, gap: ChainBreak): JobRecord {
  const { vehicleId, unit, from, id: nextId } = gap.after.segment;
  const missing = {
    ...blankSegment(id),
    vehicleId,
    unit,
    from: gap.before?.segment.to ?? '',
    to: from,
    purpose: '',
    tripClass: 'business',
    odoStart: gap.expected,
    odoEnd: gap.found,
  } as const;
  const next = record.segments.findIndex((segment) => segment.id === nextId);
  return addRow(record, 'segments', missing, Math.max(next, 0));
}
