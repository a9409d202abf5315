import type { ReactElement } from 'react';

import { Txt } from '@/components/atoms/Txt';
import { FieldPair } from '@/components/molecules/FieldPair';
import { Offers } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import { odometerKind } from '@/domain/input/kinds';
import type { FieldName } from '@/domain/record/problems';
import { patchRow } from '@/domain/record/rows';
import type { Segment } from '@/domain/record/types';
import { withMeasure } from '@/domain/suggestions/marking';
import { useTranslation } from '@/i18n';

import { type RowPlace, RowValue } from '../../components/RowFields';
import { useEditor } from '../../hooks/editorContext';
import { EndReadingField } from './MeasureFields';

interface OdometerFieldsProps extends Pick<Segment, 'unit' | 'odoStart' | 'odoEnd'> {
  place: RowPlace;
  /** The field after the end reading. */
  next?: FieldName;

  /** The vehicle's reading before this segment. */
  lastReading?: number;
  /** False once the vehicle has been driven since that reading. */
  isLastCurrent: boolean;
  readOnly: boolean;
}

export function OdometerFields({
  place,
  next,
  unit,
  odoStart,
  odoEnd,
  lastReading,
  isLastCurrent,
  readOnly,
}: OdometerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { edit } = useEditor();
  const shared = { place, readOnly };
  return (
    <FieldPair>
      <RowValue
        {...shared}
        field="odoStart"
        next="odoEnd"
        kind={odometerKind(unit)}
        value={odoStart}
        write={(draft, reading) => withMeasure(draft, place.rowId, { odoStart: reading })}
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
      <EndReadingField {...shared} next={next} unit={unit} odoStart={odoStart} odoEnd={odoEnd} />
    </FieldPair>
  );
}
