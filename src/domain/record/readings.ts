import { unreadKey } from './rows';
import type { JobRecord, Segment } from './types';

export interface LastReading {
  reading: number;
  /** False when the vehicle has been driven since, so that its odometer has moved on. */
  isCurrent: boolean;
}

/** Each vehicle's last reading on or before a record's date, apart from the record itself. */
export interface KnownReadings {
  lastReadings: Record<string, LastReading>;
}

export const NO_READINGS: KnownReadings = { lastReadings: {} };

/** The vehicle's last reading before a segment, with the record's own earlier segments counted in. */
export function readingBefore(
  earlier: readonly Segment[],
  vehicleId: string | null,
  context: KnownReadings,
): LastReading | undefined {
  return earlier
    .filter((segment) => segment.vehicleId === vehicleId)
    .reduce<LastReading | undefined>(
      (last, { odoStart, odoEnd }) => {
        const reading = odoEnd ?? odoStart ?? last?.reading;
        return reading === undefined ? undefined : { reading, isCurrent: odoEnd !== null };
      },
      context.lastReadings[vehicleId ?? ''],
    );
}

export function startReading(
  earlier: readonly Segment[],
  vehicleId: string | null,
  context: KnownReadings,
): number | null {
  const last = readingBefore(earlier, vehicleId, context);
  return last?.isCurrent ? last.reading : null;
}

/** Once it has an end reading, or half-typed text, a segment's start is the user's own. */
export function isOpenToSuggestion(record: JobRecord, { id, odoEnd }: Segment): boolean {
  return odoEnd === null && !(unreadKey(id, 'odoStart') in record.unread);
}

/** After a change of date or of an earlier reading, start readings that were suggested follow. */
export function withFreshSuggestions(
  [before, knownBefore]: [JobRecord, KnownReadings],
  [after, known]: [JobRecord, KnownReadings],
): JobRecord {
  const segments: Segment[] = [];
  for (const [index, segment] of after.segments.entries()) {
    const { vehicleId, odoStart } = segment;
    const wasSuggested =
      segment === before.segments[index] &&
      isOpenToSuggestion(after, segment) &&
      odoStart === startReading(before.segments.slice(0, index), vehicleId, knownBefore);
    const fresh = wasSuggested ? startReading(segments, vehicleId, known) : odoStart;
    segments.push(fresh === odoStart ? segment : { ...segment, odoStart: fresh });
  }
  return { ...after, segments };
}

/** The vehicle's last reading, if a segment starts below it. That is usually a slip. */
export function passedReading(
  { segments, status }: JobRecord,
  segment: Segment,
  known: KnownReadings,
): number | undefined {
  const { vehicleId, odoStart } = segment;
  if (!vehicleId || odoStart === null) return undefined;
  // For a final record, the known readings may come from later that day.
  const outside = status === 'draft' ? known : NO_READINGS;
  const last = readingBefore(segments.slice(0, segments.indexOf(segment)), vehicleId, outside);
  return last && odoStart < last.reading ? last.reading : undefined;
}

/** The end of the vehicle's leg before, if a segment starts above it and so leaves a gap. */
export function skippedReading({ segments }: JobRecord, segment: Segment): number | undefined {
  const { vehicleId, odoStart } = segment;
  const end = startReading(segments.slice(0, segments.indexOf(segment)), vehicleId, NO_READINGS);
  return vehicleId && end !== null && odoStart !== null && odoStart > end ? end : undefined;
}
