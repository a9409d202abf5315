import type { ReactElement } from 'react';

import { phraseOffers, stockPhrases } from '@/components/molecules/phraseOffers';
import { Offers } from '@/components/molecules/PillRow';
import { byId } from '@/domain/directory';
import { patchRow } from '@/domain/record/rows';
import { isSuggested } from '@/domain/suggestions/marking';
import { fold, isBlank } from '@/domain/text';
import { useTranslation } from '@/i18n';

import { AfterPaint } from '../../components/AfterPaint';
import { type RowPlace, RowText } from '../../components/RowFields';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';

function PurposeOffers({
  rowId,
  onTake,
}: {
  rowId: string;
  onTake: (purpose: string) => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const record = useRecord();
  const { segments } = record;
  const { purposes } = useHabits();
  const own = segments
    .filter(({ id, purpose }) => id !== rowId && !isBlank(purpose))
    .map(({ purpose }) => ({ text: purpose.trim(), key: fold(purpose) }));
  const offers = phraseOffers(
    [...own, ...purposes, ...stockPhrases(t('trip.commonPurposes'))],
    isSuggested(record, rowId, 'purpose') ? '' : (byId(segments, rowId)?.purpose ?? ''),
    ({ text }) => onTake(text),
  );
  return <Offers offers={offers} />;
}

interface PurposeFieldProps {
  place: RowPlace;
  purpose: string;
  isBusiness: boolean;
  readOnly: boolean;
}

export function PurposeField({
  place,
  purpose,
  isBusiness,
  readOnly,
}: PurposeFieldProps): ReactElement {
  const { edit } = useEditor();
  const { rowId } = place;
  const set = (text: string): Promise<boolean> =>
    edit((draft) => patchRow(draft, 'segments', rowId, { purpose: text }));
  return (
    <RowText
      place={place}
      field="purpose"
      value={purpose}
      readOnly={readOnly}
      showOffers={purpose === '' && isBusiness}
      offers={
        <AfterPaint>
          <PurposeOffers rowId={rowId} onTake={set} />
        </AfterPaint>
      }
    />
  );
}
