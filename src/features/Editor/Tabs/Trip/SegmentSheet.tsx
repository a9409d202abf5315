import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/molecules/Callout';
import { FieldPair } from '@/components/molecules/FieldPair';
import { Offers, PillChoice } from '@/components/molecules/PillRow';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { hasBothReadings, needsLongConfirmation, segmentDistance } from '@/domain/distance';
import { distanceKind, odometerKind } from '@/domain/input/kinds';
import { lockedSegments } from '@/domain/record/protection';
import { readingBefore, withFreshSuggestions } from '@/domain/record/readings';
import { withPurpose, type TripContext } from '@/domain/record/routes';
import { patchRow, unreadFields } from '@/domain/record/rows';
import { TRIP_CLASSES, type Segment } from '@/domain/record/types';
import { fold, isBlank } from '@/domain/text';
import { useDirectory } from '@/store/api/directory';

import { phraseOffers, stockPhrases } from '../../components/phraseOffers';
import { RowText, RowValue, type RowPlace } from '../../components/RowFields';
import { RowSheet } from '../../components/RowSheet';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';
import { PlaceOffers } from './PlaceOffers';
import type { TripActions } from './useTripActions';
import { VehicleField } from './VehicleField';

interface SegmentSheetProps {
  segment: Segment;
  context: TripContext;
  actions: TripActions;
}

export function SegmentSheet({ segment, context, actions }: SegmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { ask } = useFeedback();
  const record = useRecord();
  const { edit, goTo } = useEditor();
  const { places, purposes } = useHabits();
  const readOnly = lockedSegments(record, useDirectory().locks).includes(segment);

  const { id, unit, odoStart, odoEnd } = segment;
  const place: RowPlace = { section: 'trip', rowId: id };
  const shared = { place, readOnly };
  const milli = segmentDistance(segment);
  const patch = (values: Partial<Segment>): Promise<boolean> =>
    edit((draft) => patchRow(draft, 'segments', id, values));
  const setPurpose = (text: string): Promise<boolean> =>
    edit((draft) => withPurpose(draft, id, text));
  // A vehicle that is logged by its readings goes from the places straight to the end reading.
  const measure = odoStart === null ? 'distance' : 'odoEnd';
  const lastReading = readingBefore(
    record.segments.slice(0, record.segments.indexOf(segment)),
    segment.vehicleId,
    context,
  )?.reading;
  const ownPurposes = record.segments
    .filter((other) => other !== segment && !isBlank(other.purpose))
    .map(({ purpose }) => ({ text: purpose.trim(), key: fold(purpose) }));

  // Typed in a hurry, a known place must not rename its route for good.
  const respell = (end: 'from' | 'to'): void => {
    const typed = segment[end];
    const known = places.find(({ key }) => key === fold(typed))?.text;
    if (known && known !== typed && typed === typed.toLowerCase()) void patch({ [end]: known });
  };

  const confirmLength = async (): Promise<boolean> => {
    if (!needsLongConfirmation(segment)) return true;
    const isConfirmed = await ask({
      title: t('trip.longTitle', { distance: format.distance({ milli: milli ?? 0, unit }) }),
      message: t('trip.longMessage', {
        start: format.whole(odoStart ?? 0),
        end: format.whole(odoEnd ?? 0),
      }),
    });
    return isConfirmed && patch({ confirmedDistance: milli });
  };

  return (
    <RowSheet
      tall
      place={place}
      isLocked={readOnly}
      isUntouched={actions.isUntouched(segment) && unreadFields(record, id).length === 0}
      beforeClose={confirmLength}
    >
      {readOnly && <Callout tone="warning" text={t('refusal.periodLocked')} />}
      {(['from', 'to'] as const).map((end) => {
        const next = end === 'from' ? 'to' : measure;
        const take = (text: string): Promise<void> => {
          goTo({ ...place, field: next });
          return actions.setPlace(segment, end, text);
        };
        return (
          <RowText
            {...shared}
            key={end}
            field={end}
            next={next}
            value={segment[end]}
            autoCapitalize="words"
            onFocusChange={(isFocused) => isFocused || respell(end)}
            onChangeText={(text) => void actions.setPlace(segment, end, text)}
            offers={
              <PlaceOffers
                typed={segment[end]}
                otherEnd={segment[end === 'from' ? 'to' : 'from']}
                onTake={take}
              />
            }
          />
        );
      })}
      <FieldPair>
        <RowValue
          {...shared}
          field="distance"
          next="purpose"
          kind={distanceKind(unit)}
          unit={unit}
          value={milli}
          readOnly={
            readOnly || (hasBothReadings(segment) && !unreadFields(record, id).includes('distance'))
          }
          onTyped={() => actions.ownDistance(id)}
        />
        <VehicleField segment={segment} disabled={readOnly} />
      </FieldPair>
      <FieldPair>
        <RowValue
          {...shared}
          field="odoStart"
          next="odoEnd"
          kind={odometerKind(unit)}
          value={odoStart}
          showOffers={odoStart === null}
          offers={
            lastReading !== undefined &&
            lastReading !== odoStart && (
              <Offers
                offers={[
                  {
                    label: t('trip.lastReading', { reading: format.whole(lastReading) }),
                    take: () => patch({ odoStart: lastReading }),
                  },
                ]}
              />
            )
          }
        />
        <RowValue
          {...shared}
          field="odoEnd"
          next="purpose"
          kind={odometerKind(unit)}
          value={odoEnd}
          follow={(before, after) => withFreshSuggestions([before, context], [after, context])}
        />
      </FieldPair>
      <RowText
        {...shared}
        field="purpose"
        value={segment.purpose}
        onChangeText={(text) => void setPurpose(text)}
        showOffers={segment.purpose === '' && segment.tripClass === 'business'}
        offers={
          <Offers
            offers={phraseOffers(
              [...ownPurposes, ...purposes, ...stockPhrases(t('trip.commonPurposes'))],
              segment.purpose,
              ({ text }) => setPurpose(text),
            )}
          />
        }
      />
      <PillChoice
        label={t('field.tripClass')}
        choices={TRIP_CLASSES.map((value) => ({ value, label: t(`common.tripClass.${value}`) }))}
        chosen={segment.tripClass}
        disabled={readOnly}
        onChoose={(tripClass) => patch({ tripClass })}
      />
    </RowSheet>
  );
}
