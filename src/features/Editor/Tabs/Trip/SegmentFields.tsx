import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/molecules/Callout';
import { FieldError } from '@/components/molecules/Field';
import { FieldPair } from '@/components/molecules/FieldPair';
import { PillChoice } from '@/components/molecules/PillRow';
import { byId, PRIVATE_CLIENT_ID } from '@/domain/directory';
import { countedDistance, hasBothReadings } from '@/domain/distance';
import { isLockedOn } from '@/domain/record/protection';
import { readingBefore } from '@/domain/record/readings';
import { markOf, patchRow, unreadFields } from '@/domain/record/rows';
import { TRIP_CLASSES, type TripClass } from '@/domain/record/types';
import { departureOf, usualVehicle } from '@/domain/suggestions/departure';
import { isSuggested } from '@/domain/suggestions/marking';
import { usualDistanceIfFar } from '@/domain/suggestions/offers';
import { useTranslation } from '@/i18n';

import type { RowPlace } from '../../components/RowFields';
import { useEditor, useProblems, useRecord } from '../../hooks/editorContext';
import { useMemory } from '../../hooks/useMemory';
import { useProblemText } from '../../hooks/useProblemText';
import { DriveTimeFields } from './DriveTimeFields';
import { DistanceField } from './MeasureFields';
import { OdometerFields } from './OdometerFields';
import { PlaceField } from './PlaceField';
import { PurposeField } from './PurposeField';
import { UsualDistance } from './UsualDistance';
import { VehicleField } from './VehicleField';

interface PartProps {
  place: RowPlace;
  readOnly: boolean;
}

export function ClassChoice({
  place,
  readOnly,
  chosen,
}: PartProps & { chosen: TripClass | undefined }): ReactElement {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const text = useProblemText(useRecord());
  const problem = useProblems().find(
    ({ rowId, field }) => rowId === place.rowId && field === 'tripClass',
  );
  return (
    <View>
      <PillChoice
        label={t('field.tripClass')}
        choices={TRIP_CLASSES.map((value) => ({ value, label: t(`common.tripClass.${value}`) }))}
        chosen={chosen}
        disabled={readOnly}
        onChoose={(tripClass) =>
          edit((draft) => patchRow(draft, 'segments', place.rowId, { tripClass }))
        }
      />
      <FieldError text={problem && text.what(problem)} />
    </View>
  );
}

/** Each part gets only the values that it shows, so a keystroke redraws only its own. */
export function SegmentFields({ place, readOnly }: PartProps): ReactElement | null {
  const memory = useMemory();
  const { t } = useTranslation();
  const record = useRecord();
  const segment = byId(record.segments, place.rowId);
  // A removed row is gone a moment before its sheet.
  if (!segment) return null;

  const { id, from, to, unit, vehicleId, odoStart, odoEnd, purpose, tripClass } = segment;
  const shared = { place, readOnly };
  // A vehicle that is logged by its readings goes from the places straight to the end reading.
  const measure = odoStart === null ? 'distance' : 'odoEnd';
  const earlier = record.segments.slice(0, record.segments.indexOf(segment));
  const last = readingBefore(earlier, vehicleId, memory && departureOf(segment, memory.road).last);
  const isClassOpen = markOf(record, id, 'tripClass') === 'open';
  const classChoice = <ClassChoice {...shared} chosen={isClassOpen ? undefined : tripClass} />;
  const isVehicleLocked =
    !!memory &&
    isSuggested(record, id, 'vehicleId') &&
    !vehicleId &&
    isLockedOn(memory.road.locks, usualVehicle(memory.road), record.date);
  // Without a customer, the class is the first thing to settle.
  const isClassFirst = record.clientId === PRIVATE_CLIENT_ID;

  return (
    <>
      {readOnly && <Callout tone="warning" text={t('refusal.periodLocked')} />}
      {isVehicleLocked && <Callout tone="warning" text={t('logbook.lock.withoutVehicle')} />}
      {isClassFirst && classChoice}
      <PlaceField {...shared} end="from" next="to" typed={from} />
      <PlaceField {...shared} end="to" next={measure} typed={to} />
      <FieldPair>
        <DistanceField
          place={place}
          unit={unit}
          milli={countedDistance(segment)?.milli ?? null}
          next="purpose"
          readOnly={
            readOnly || (hasBothReadings(segment) && !unreadFields(record, id).includes('distance'))
          }
        />
        <VehicleField rowId={id} chosen={vehicleId} disabled={readOnly} />
      </FieldPair>
      <UsualDistance usual={memory && usualDistanceIfFar(record, segment, memory)} />
      <OdometerFields
        next="purpose"
        {...shared}
        unit={unit}
        odoStart={odoStart}
        odoEnd={odoEnd}
        lastReading={last?.reading}
        isLastCurrent={!!last?.isCurrent}
      />
      <PurposeField {...shared} purpose={purpose} isBusiness={tripClass === 'business'} />
      {!isClassFirst && classChoice}
      <DriveTimeFields leg={segment} readOnly={readOnly} />
    </>
  );
}
