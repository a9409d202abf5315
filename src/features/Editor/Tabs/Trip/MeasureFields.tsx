import type { ReactElement } from 'react';

import type { FieldProps } from '@/components/molecules/Field';
import type { DistanceUnit } from '@/domain/distanceUnits';
import { distanceKind } from '@/domain/input/kinds';
import { endReadingKind, isLastDigits } from '@/domain/input/lastDigits';
import type { FieldName } from '@/domain/record/problems';
import { withMarks } from '@/domain/record/rows';
import type { Segment } from '@/domain/record/types';
import { withMeasure } from '@/domain/suggestions/marking';
import { useTranslation } from '@/i18n';

import { type RowPlace, RowValue } from '../../components/RowFields';

interface MeasureProps extends Pick<FieldProps, 'readOnly' | 'onNext'> {
  place: RowPlace;
  unit: DistanceUnit;
  next?: FieldName;
}

export function DistanceField({
  milli,
  ...props
}: MeasureProps & { milli: number | null }): ReactElement {
  return (
    <RowValue
      {...props}
      field="distance"
      kind={distanceKind(props.unit)}
      value={milli}
      write={(draft, distance) => withMeasure(draft, props.place.rowId, { distance })}
    />
  );
}

export function EndReadingField({
  unit,
  odoStart,
  odoEnd,
  ...props
}: MeasureProps & Pick<Segment, 'odoStart' | 'odoEnd'>): ReactElement {
  const { t } = useTranslation();
  const { rowId } = props.place;
  return (
    <RowValue
      {...props}
      field="odoEnd"
      kind={endReadingKind(unit, odoStart)}
      placeholder={isLastDigits('0', odoStart) ? t('trip.lastDigits') : undefined}
      value={odoEnd}
      write={(draft, reading, text) =>
        withMarks(
          withMeasure(draft, rowId, { odoEnd: reading }),
          rowId,
          ['odoEnd'],
          isLastDigits(text, odoStart) ? 'bare' : null,
        )
      }
    />
  );
}
