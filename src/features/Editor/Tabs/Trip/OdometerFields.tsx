import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldPair } from '@/components/molecules/FieldPair';
import { Offers } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import { odometerKind } from '@/domain/input/kinds';
import { withFreshSuggestions } from '@/domain/record/readings';
import type { TripContext } from '@/domain/record/routes';
import { patchRow } from '@/domain/record/rows';
import type { Segment } from '@/domain/record/types';

import { RowValue, type RowPlace } from '../../components/RowFields';
import { useEditor } from '../../hooks/editorContext';

interface OdometerFieldsProps extends Pick<Segment, 'unit' | 'odoStart' | 'odoEnd'> {
  place: RowPlace;
  context: TripContext;
  /** The vehicle's reading before this segment. */
  lastReading?: number;
  readOnly: boolean;
}

export function OdometerFields({
  place,
  context,
  unit,
  odoStart,
  odoEnd,
  lastReading,
  readOnly,
}: OdometerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { edit } = useEditor();
  const shared = { place, readOnly, kind: odometerKind(unit) };
  return (
    <FieldPair>
      <RowValue
        {...shared}
        field="odoStart"
        next="odoEnd"
        value={odoStart}
        showOffers={odoStart === null}
        offers={
          lastReading !== undefined &&
          lastReading !== odoStart && (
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
          )
        }
      />
      <RowValue
        {...shared}
        field="odoEnd"
        next="purpose"
        value={odoEnd}
        follow={(before, after) => withFreshSuggestions([before, context], [after, context])}
      />
    </FieldPair>
  );
}
