import type { ReactElement } from 'react';

import type { FieldName } from '@/domain/record/problems';
import { patchRow } from '@/domain/record/rows';
import { fold } from '@/domain/text';
import { useAppDispatch } from '@/store/hooks';
import { suggestionsSettled } from '@/store/suggesting';

import { AfterPaint } from '../../components/AfterPaint';
import { type RowPlace, RowText } from '../../components/RowFields';
import { useEditor } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';
import { PlaceOffers } from './PlaceOffers';

interface PlaceFieldProps {
  place: RowPlace;
  end: 'from' | 'to';
  next: FieldName;
  typed: string;
  readOnly: boolean;
}

/** One end of a segment. */
export function PlaceField({ place, end, next, typed, readOnly }: PlaceFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const { recordId, edit, goTo } = useEditor();
  const { places } = useHabits();
  const { rowId } = place;
  // What follows from a place must be in the next field before the first key gets there.
  const goOn = async (): Promise<void> => {
    await dispatch(suggestionsSettled(recordId));
    goTo({ ...place, field: next });
  };
  const take = async (text: string): Promise<void> => {
    if (await edit((record) => patchRow(record, 'segments', rowId, { [end]: text }))) await goOn();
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

      offers={
        <AfterPaint>
          <PlaceOffers rowId={rowId} end={end} onTake={take} />
        </AfterPaint>
      }
    />
  );
}
