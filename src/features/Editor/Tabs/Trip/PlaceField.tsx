import type { ReactElement } from 'react';

import type { FieldName } from '@/domain/record/problems';
import { patchRow } from '@/domain/record/rows';
import { fold } from '@/domain/text';

import { AfterPaint } from '../../components/AfterPaint';
import { RowText, type RowPlace } from '../../components/RowFields';
import { useEditor } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';
import { PlaceOffers } from './PlaceOffers';
import type { TripActions } from './useTripActions';

interface PlaceFieldProps {
  place: RowPlace;
  end: 'from' | 'to';
  next: FieldName;
  typed: string;
  readOnly: boolean;
  actions: TripActions;
}

/** One end of a segment. */
export function PlaceField({
  place,
  end,
  next,
  typed,
  readOnly,
  actions,
}: PlaceFieldProps): ReactElement {
  const { edit, goTo } = useEditor();
  const { places } = useHabits();
  const { rowId } = place;
  const take = (text: string): Promise<void> => {
    goTo({ ...place, field: next });
    return actions.setPlace(rowId, end, text);
  };
  // Typed in a hurry, a known place must not rename its route for good.
  const respell = (): void => {
    const known = places.find(({ key }) => key === fold(typed))?.text;
    if (known && known !== typed && typed === typed.toLowerCase())
      void edit((record) => patchRow(record, 'segments', rowId, { [end]: known }));
  };

  return (
    <RowText
      place={place}
      field={end}
      next={next}
      value={typed}
      readOnly={readOnly}
      autoCapitalize="words"
      onFocusChange={(isFocused) => isFocused || respell()}
      onChangeText={(text) => void actions.setPlace(rowId, end, text)}
      offers={
        <AfterPaint>
          <PlaceOffers rowId={rowId} end={end} onTake={take} />
        </AfterPaint>
      }
    />
  );
}
