import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Txt } from '@/components/atoms/Txt';
import { FieldPair } from '@/components/molecules/FieldPair';
import { Offers } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import { odometerKind } from '@/domain/input/kinds';
import { continuation, withContinuation, withFreshSuggestions } from '@/domain/record/readings';
import type { TripContext } from '@/domain/record/routes';
import { patchRow } from '@/domain/record/rows';
import type { Segment } from '@/domain/record/types';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { RowValue, type RowPlace } from '../../components/RowFields';
import { useEditor } from '../../hooks/editorContext';

interface OdometerFieldsProps extends Pick<Segment, 'unit' | 'odoStart' | 'odoEnd'> {
  place: RowPlace;
  context: TripContext;
  /** The vehicle's reading before this segment. */
  lastReading?: number;
  /** False once the vehicle has been driven since that reading. */
  isLastCurrent: boolean;
  readOnly: boolean;
}

export function OdometerFields({
  place,
  context,
  unit,
  odoStart,
  odoEnd,
  lastReading,
  isLastCurrent,
  readOnly,
}: OdometerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { recordId, edit } = useEditor();
  // Found when the typing begins, since the half-typed readings match nothing.
  const [next, setNext] = useState<Segment | undefined>();
  const shared = { place, readOnly, kind: odometerKind(unit) };
  return (
    <FieldPair>
      <RowValue
        {...shared}
        field="odoStart"
        next="odoEnd"
        value={odoStart}
        showOffers={odoStart === null && isLastCurrent}
        offers={
          lastReading !== undefined &&
          lastReading !== odoStart &&
          (isLastCurrent ? (
            <Offers
              offers={[
                {
                  label: t('trip.lastReading', { reading: format.whole(lastReading) }),
                  take: () =>
                    edit((draft) =>
                      patchRow(draft, 'segments', place.rowId, { odoStart: lastReading }),
                    ),
                },
              ]}
            />
          ) : (
            odoStart === null && (
              <Txt variant="detail" className="px-2 pt-1">
                {t('trip.drivenSince', { reading: format.whole(lastReading) })}
              </Txt>
            )
          ))
        }
      />
      <RowValue
        {...shared}
        field="odoEnd"
        next="purpose"
        value={odoEnd}
        onFocusChange={(isFocused) =>
          isFocused && setNext(continuation(dispatch(currentRecord(recordId)), place.rowId))
        }
        follow={(before, after) => {
          const suggested = withFreshSuggestions([before, context], [after, context]);
          return next ? withContinuation(suggested, place.rowId, next) : suggested;
        }}
      />
    </FieldPair>
  );
}
