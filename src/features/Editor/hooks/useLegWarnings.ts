import { useFormat } from '@/context/format';
import { byId, isStrictOn } from '@/domain/directory';
import { gapText } from '@/domain/display/gapText';
import { type LastReading, passedReading, skippedReading } from '@/domain/record/readings';
import { routeLabel, unevenWayThere, unjoinedPlace } from '@/domain/record/routes';
import type { JobRecord, Segment } from '@/domain/record/types';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { useAppDispatch } from '@/store/hooks';
import { checkOverlaps } from '@/store/recordCommands';

interface LegWarnings {
  /** `outside` is the vehicle's reading before the record. */
  ofSegment(record: JobRecord, segment: Segment, outside?: LastReading): string[];
  /** Where the record's legs disagree with each other, or overlap another record's. */
  ofRecord(record: JobRecord): Promise<string[]>;
}

/** What looks like a slip in a leg, though it may be true. */
export function useLegWarnings(): LegWarnings {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { vehicles } = useDirectory();

  const ofSegment: LegWarnings['ofSegment'] = (record, segment, outside) => {
    // A strict vehicle's readings have checks of their own.
    const isLoose = !isStrictOn(byId(vehicles, segment.vehicleId), record.date);
    const passed = isLoose && passedReading(record, segment, outside);
    const skipped = isLoose && skippedReading(record, segment);
    const wayThere = unevenWayThere(record, segment);
    const place = unjoinedPlace(record, segment);
    return [
      place && t('trip.unjoined', { place }),
      passed && t('trip.startsBelow', { reading: format.whole(passed) }),
      skipped && t('trip.startsAbove', { reading: format.whole(skipped) }),
      wayThere && t('trip.unevenWay', { distance: format.distance(wayThere) }),
    ].flatMap((text) => text || []);
  };

  return {
    ofSegment,
    ofRecord: async (record) => [
      ...record.segments.flatMap((segment) => {
        const name = routeLabel(segment) || t('trip.privateTrip');
        return ofSegment(record, segment).map((text) => `${name}: ${text}`);
      }),
      ...(await dispatch(checkOverlaps(record))).map((gap) => {
        const other = gap.after.recordId === record.id ? (gap.before ?? gap.after) : gap.after;
        return `${gapText(gap, format, t)} ${t('logbook.gap.sharedWith', { day: format.day(other.readOn ?? other.date, 'short') })}`;
      }),
    ],
  };
}
