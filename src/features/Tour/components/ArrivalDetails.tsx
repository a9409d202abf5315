import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { Callout } from '@/components/molecules/Callout';
import { FieldPair } from '@/components/molecules/FieldPair';
import { FormScroll } from '@/components/molecules/FormScroll';
import { LabelledFigure } from '@/components/molecules/LabelledFigure';
import { Sheet } from '@/components/molecules/Sheet';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { byId, isStrictOn, PRIVATE_CLIENT_ID } from '@/domain/directory';
import { countedDistance, hasBothReadings, needsLongConfirmation } from '@/domain/distance';
import type { FieldName } from '@/domain/record/problems';
import { readingBefore } from '@/domain/record/readings';
import { routeLabel, samePlace } from '@/domain/record/routes';
import { markOf } from '@/domain/record/rows';
import { departureOf } from '@/domain/suggestions/departure';
import { usualDistanceIfFar } from '@/domain/suggestions/offers';
import { stillToAsk } from '@/domain/tour/arrival';
import type { RowPlace } from '@/features/Editor/components/RowFields';
import { useEditor, useRecord } from '@/features/Editor/hooks/editorContext';
import { useMemory } from '@/features/Editor/hooks/useMemory';
import { DriveTimeFields } from '@/features/Editor/Tabs/Trip/DriveTimeFields';
import { DistanceField } from '@/features/Editor/Tabs/Trip/MeasureFields';
import { OdometerFields } from '@/features/Editor/Tabs/Trip/OdometerFields';
import { PlaceField } from '@/features/Editor/Tabs/Trip/PlaceField';
import { PurposeField } from '@/features/Editor/Tabs/Trip/PurposeField';
import { ClassChoice } from '@/features/Editor/Tabs/Trip/SegmentFields';
import { useLengthCheck } from '@/features/Editor/Tabs/Trip/useLengthCheck';
import { UsualDistance } from '@/features/Editor/Tabs/Trip/UsualDistance';
import { VehicleField } from '@/features/Editor/Tabs/Trip/VehicleField';
import { useTourStep } from '@/features/Records/hooks/useTourStep';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';
import { suggestionsSettled } from '@/store/suggesting';

/** Asks only for what the history could not tell about the drive that has just ended. */
export function ArrivalDetails({
  legId,
  onClose,
}: {
  legId: string;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecord();
  const memory = useMemory();
  const { ask } = useFeedback();
  const dispatch = useAppDispatch();
  const { goTo, showOmissions } = useEditor();
  const { vehicles } = useDirectory();
  const step = useTourStep();
  const confirmLength = useLengthCheck(legId);
  const leg = byId(record.segments, legId);
  // Fixed at the start, so that no field goes away under the typing.
  const [asked] = useState(() => [
    ...(leg?.from ? [] : (['from'] as const)),
    ...(leg?.from && samePlace(leg.from, leg.to) ? (['to'] as const) : []),
    ...stillToAsk(record, vehicles),
  ]);
  const place: RowPlace = { section: 'trip', rowId: legId };
  const focusOn = (fields: readonly FieldName[]): void =>
    goTo({ ...place, field: fields.find((field) => field !== 'tripClass') });
  const focusFirst = useEffectEvent(() => focusOn(asked));
  useEffect(() => focusFirst(), []);
  if (!leg) return null;

  const { unit, odoStart, odoEnd } = leg;
  const isStrict = isStrictOn(byId(vehicles, leg.vehicleId), record.date);
  const byReadings = isStrict || odoStart !== null;
  const isClassOpen = markOf(record, legId, 'tripClass') === 'open';
  const next = asked.includes('arrival') ? 'arrival' : undefined;
  // A strict vehicle's distance is what its readings say, and not the known route's.
  const driven = isStrict && !hasBothReadings(leg) ? null : countedDistance(leg);
  const usual = memory && usualDistanceIfFar(record, leg, memory);
  const asksPurpose =
    record.clientId === PRIVATE_CLIENT_ID ||
    asked.some((field) => field === 'tripClass' || field === 'purpose');
  const lastReading =
    memory &&
    readingBefore(record.segments.slice(0, -1), leg.vehicleId, departureOf(leg, memory.road).last)
      ?.reading;
  // A trip becomes final from here, so a slipped digit gets no second look.
  const confirmFar = async (): Promise<boolean> => {
    if (!usual || !driven) return true;
    const distance = format.distance(driven);
    return ask({
      title: t('trip.longTitle', { distance }),
      message: t('tour.farFromUsual', { distance: format.distance(usual) }),
      confirmLabel: t('tour.keepDistance', { distance }),
      cancelLabel: t('common.keepEditing'),
    });
  };
  const leave = async (): Promise<void> => {
    if (!(await confirmLength()) || !(await confirmFar())) return;
    await step({ name: 'completeArrival' });
    onClose();
  };
  // Done insists on a whole drive, since the next one starts from it. Close leaves it for later.
  const finish = async (): Promise<void> => {
    await dispatch(suggestionsSettled(record.id));
    const open = stillToAsk(dispatch(currentRecord(record.id)), vehicles).filter(
      (field) => field !== 'arrival',
    );
    if (open.length === 0 || needsLongConfirmation(leg)) return leave();
    showOmissions();
    focusOn(open);
  };

  return (
    <Sheet
      title={routeLabel(leg)}
      onClose={leave}
      actions={
        <>
          {driven && <LabelledFigure label={t('field.distance')} text={format.distance(driven)} />}
          <PillButton className="grow" label={t('common.done')} onPress={finish} />
        </>
      }
    >
      <FormScroll>
        {next && !record.isRetold && <Callout tone="warning" text={t('tour.realArrival')} />}
        {asked.includes('tripClass') && (
          <ClassChoice
            place={place}
            readOnly={false}
            chosen={isClassOpen ? undefined : leg.tripClass}
          />
        )}
        {(['from', 'to'] as const).map(
          (end) =>
            asked.includes(end) && (
              <PlaceField
                key={end}
                place={place}
                end={end}
                next={byReadings ? 'odoEnd' : 'distance'}
                typed={leg[end]}
                readOnly={false}
              />
            ),
        )}
        {byReadings && (
          <OdometerFields
            place={place}
            unit={unit}
            odoStart={odoStart}
            odoEnd={odoEnd}
            next={next}
            lastReading={lastReading}
            isLastCurrent={false}
            readOnly={false}
          />
        )}
        {isStrict ? (
          <VehicleField rowId={legId} chosen={leg.vehicleId} disabled={false} />
        ) : (
          <FieldPair>
            <DistanceField
              place={place}
              unit={unit}
              milli={countedDistance(leg)?.milli ?? null}
              next={next}
              readOnly={hasBothReadings(leg)}
            />
            <VehicleField rowId={legId} chosen={leg.vehicleId} disabled={false} />
          </FieldPair>
        )}
        <UsualDistance usual={usual} />
        {asksPurpose && leg.tripClass === 'business' && (
          <PurposeField place={place} purpose={leg.purpose} isBusiness readOnly={false} />
        )}
        {next && <DriveTimeFields leg={leg} />}
      </FormScroll>
    </Sheet>
  );
}
