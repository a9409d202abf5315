/** A day's records as Home shows them: in clock order, with what does not fit between them. */

import { MILLI } from '../arithmetic';
import type { Distance } from '../distance';
import { groupBy } from '../grouping';
import { clockSpan, type RecordSummary } from '../listing';
import { inChainOrder } from '../logbook/chain';
import { clashes } from '../record/hoursKinds';

export interface TourStop extends RecordSummary {
  /** Its hours overlap each other, or those of an earlier record of the day. */
  overlapsEarlier?: boolean;
  /** Its start reading less the end of the drive before: below zero where they overlap. */
  hole?: Distance;
}

/** One without any time stays behind the record that was entered before it. */
function inClockOrder(newestFirst: readonly RecordSummary[]): RecordSummary[] {
  let at = -Infinity;
  return [...newestFirst]
    .reverse()
    .map((record) => ({ record, at: (at = clockSpan(record).start?.at ?? at) }))
    .sort((a, b) => (a.at === b.at ? 0 : a.at - b.at))
    .map(({ record }) => record);
}

function holesIn(records: readonly RecordSummary[]): Map<string, Distance> {
  const holes = new Map<string, Distance>();
  const drives = records.flatMap(({ id, date, legs }) =>
    legs.map((segment) => ({ id, date, segment })),
  );
  for (const [vehicleId, own] of groupBy(drives, ({ segment }) => segment.vehicleId)) {
    // A drive without readings may be just what lies between two others.
    if (
      !vehicleId ||
      own.some(({ segment }) => segment.odoEnd === null && segment.distance !== null)
    )
      continue;
    let expected: number | null = null;
    for (const { id, segment } of inChainOrder(own)) {
      const { odoStart, odoEnd, unit } = segment;
      if (expected !== null && odoStart !== null && odoStart !== expected)
        holes.set(id, { milli: (odoStart - expected) * MILLI, unit });
      expected = odoEnd;
    }
  }
  return holes;
}

/** `isWhole` is false where a filter may hide the drive that fills a hole. */
export function dayAsTour(newestFirst: readonly RecordSummary[], isWhole: boolean): TourStop[] {
  const ordered = inClockOrder(newestFirst);
  const counted = ordered.filter(({ isVoided }) => !isVoided);
  const holes = holesIn(isWhole ? counted : []);
  return ordered.map((record) => {
    const earlier = counted
      .slice(0, Math.max(0, counted.indexOf(record)))
      .flatMap(({ entries }) => entries);
    const overlapsEarlier =
      !record.isVoided &&
      record.entries.some((own, index) =>
        [...earlier, ...record.entries.slice(0, index)].some((other) => clashes(own, other)),
      );
    const hole = holes.get(record.id);
    // A record with nothing to say keeps its identity, so that its card is not drawn again.
    return overlapsEarlier || hole ? { ...record, overlapsEarlier, hole } : record;
  });
}
