import { useTranslation } from 'react-i18next';

import { useFormat } from '@/context/format';
import { byId, isStrictOn } from '@/domain/directory';
import {
  NO_READINGS,
  passedReading,
  skippedReading,
  type KnownReadings,
} from '@/domain/record/readings';
import { routeLabel, unevenWayThere } from '@/domain/record/routes';
import type { JobRecord, Segment } from '@/domain/record/types';
import { useDirectory } from '@/store/api/directory';

interface LegWarnings {
  ofSegment(record: JobRecord, segment: Segment, known: KnownReadings): string[];
  /** Where the record's legs disagree with each other. A strict vehicle has checks of its own. */
  ofRecord(record: JobRecord): string[];
}

/** What looks like a slip in a leg, though it may be true. */
export function useLegWarnings(): LegWarnings {
  const { t } = useTranslation();
  const format = useFormat();
  const { vehicles } = useDirectory();

  const ofSegment: LegWarnings['ofSegment'] = (record, segment, known) => {
    const passed = passedReading(record, segment, known);
    const skipped = skippedReading(record, segment);
    const wayThere = unevenWayThere(record, segment);
    return [
      passed !== undefined && t('trip.startsBelow', { reading: format.whole(passed) }),
      skipped !== undefined && t('trip.startsAbove', { reading: format.whole(skipped) }),
      wayThere && t('trip.unevenWay', { distance: format.distance(wayThere) }),
    ].flatMap((text) => text || []);
  };
  return {
    ofSegment,
    ofRecord: (record) =>
      record.segments.flatMap((segment) => {
        const vehicle = byId(vehicles, segment.vehicleId);
        if (vehicle && isStrictOn(vehicle, record.date)) return [];
        const name = routeLabel(segment) || t('trip.privateTrip');
        return ofSegment(record, segment, NO_READINGS).map((text) => `${name}: ${text}`);
      }),
  };
}
