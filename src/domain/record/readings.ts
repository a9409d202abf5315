import type { JobRecord, Segment } from './types';

export interface LastReading {
  reading: number;
  /** False when the vehicle has been driven since, so that its odometer has moved on. */
  isCurrent: boolean;
}

/** The vehicle's reading after a record's `earlier` segments, or else the one `outside` it. */
export function readingBefore(
  earlier: readonly Segment[],
  vehicleId: string | null,
  outside?: LastReading,
): LastReading | undefined {
  return earlier
    .filter((segment) => segment.vehicleId === vehicleId)
    .reduce<LastReading | undefined>((last, { odoStart, odoEnd }) => {
      const reading = odoEnd ?? odoStart ?? last?.reading;
      return reading === undefined ? undefined : { reading, isCurrent: odoEnd !== null };
    }, outside);
}

export function startReading(
  earlier: readonly Segment[],
  vehicleId: string | null,
  outside?: LastReading,
): number | null {
  const last = readingBefore(earlier, vehicleId, outside);
  return last?.isCurrent ? last.reading : null;
}

/** The vehicle's last reading, if a segment starts below it. That is usually a slip. */
export function passedReading(
  { segments }: JobRecord,
  segment: Segment,
  outside?: LastReading,
): number | undefined {
  const { vehicleId, odoStart } = segment;
  if (!vehicleId || odoStart === null) return undefined;
  const last = readingBefore(segments.slice(0, segments.indexOf(segment)), vehicleId, outside);
  return last && odoStart < last.reading ? last.reading : undefined;
}

/** The end of the vehicle's leg before, if a segment starts above it and so leaves a gap. */
export function skippedReading({ segments }: JobRecord, segment: Segment): number | undefined {
  const { vehicleId, odoStart } = segment;
  const end = startReading(segments.slice(0, segments.indexOf(segment)), vehicleId);
  return vehicleId && end !== null && odoStart !== null && odoStart > end ? end : undefined;
}
