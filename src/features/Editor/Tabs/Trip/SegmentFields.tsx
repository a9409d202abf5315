import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/molecules/Callout';
import { FieldPair } from '@/components/molecules/FieldPair';
import { PillChoice } from '@/components/molecules/PillRow';
import { byId, PRIVATE_CLIENT_ID } from '@/domain/directory';
import { hasBothReadings, segmentDistance } from '@/domain/distance';
import { distanceKind } from '@/domain/input/kinds';
import { readingBefore } from '@/domain/record/readings';
import type { TripContext } from '@/domain/record/routes';
import { patchRow, unreadFields } from '@/domain/record/rows';
import { TRIP_CLASSES, type Segment } from '@/domain/record/types';

import { RowValue, type RowPlace } from '../../components/RowFields';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { OdometerFields } from './OdometerFields';
import { PlaceField } from './PlaceField';
import { PurposeField } from './PurposeField';
import type { TripActions } from './useTripActions';
import { VehicleField } from './VehicleField';

interface PartProps {
  place: RowPlace;
  readOnly: boolean;
}

interface DistanceProps extends PartProps, Pick<Segment, 'unit' | 'vehicleId'> {
  milli: number | null;
  isFromReadings: boolean;
  actions: TripActions;
}

function DistanceAndVehicle({
  place,
  readOnly,
  unit,
  vehicleId,
  milli,
  isFromReadings,
  actions,
}: DistanceProps): ReactElement {
  return (
    <FieldPair>
      <RowValue
        place={place}
        field="distance"
        next="purpose"
        kind={distanceKind(unit)}
        unit={unit}
        value={milli}
        readOnly={readOnly || isFromReadings}
        onTyped={() => actions.ownDistance(place.rowId)}
      />
      <VehicleField rowId={place.rowId} chosen={vehicleId} disabled={readOnly} />
    </FieldPair>
  );
}

function ClassChoice({
  place,
  readOnly,
  chosen,
}: PartProps & { chosen: Segment['tripClass'] }): ReactElement {
  const { t } = useTranslation();
  const { edit } = useEditor();
  return (
    <PillChoice
      label={t('field.tripClass')}
      choices={TRIP_CLASSES.map((value) => ({ value, label: t(`common.tripClass.${value}`) }))}
      chosen={chosen}
      disabled={readOnly}
      onChoose={(tripClass) =>
        edit((draft) => patchRow(draft, 'segments', place.rowId, { tripClass }))
      }
    />
  );
}

/** Each part gets only the values that it shows, so a keystroke redraws only its own. */
export function SegmentFields({
  place,
  readOnly,
  context,
  actions,
}: PartProps & { context: TripContext; actions: TripActions }): ReactElement | null {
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
  const last = readingBefore(earlier, vehicleId, context);
  const classChoice = <ClassChoice {...shared} chosen={tripClass} />;
  // Without a customer, the class is the first thing to settle.
  const isClassFirst = record.clientId === PRIVATE_CLIENT_ID;

  return (
    <>
      {readOnly && <Callout tone="warning" text={t('refusal.periodLocked')} />}
      {isClassFirst && classChoice}
      <PlaceField {...shared} end="from" next="to" typed={from} actions={actions} />
      <PlaceField {...shared} end="to" next={measure} typed={to} actions={actions} />
      <DistanceAndVehicle
        {...shared}
        unit={unit}
        vehicleId={vehicleId}
        milli={segmentDistance(segment)}
        isFromReadings={hasBothReadings(segment) && !unreadFields(record, id).includes('distance')}
        actions={actions}
      />
      <OdometerFields
        {...shared}
        context={context}
        unit={unit}
        odoStart={odoStart}
        odoEnd={odoEnd}
        lastReading={last?.reading}
        isLastCurrent={!!last?.isCurrent}
      />
      <PurposeField {...shared} purpose={purpose} isBusiness={tripClass === 'business'} />
      {!isClassFirst && classChoice}
    </>
  );
}
