import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { byId } from '@/domain/directory';
import { needsLongConfirmation, segmentDistance } from '@/domain/distance';
import { patchRow } from '@/domain/record/rows';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import type { RowPlace } from '../../components/RowFields';
import { RowSheet } from '../../components/RowSheet';
import { useEditor } from '../../hooks/editorContext';
import { SegmentFields } from './SegmentFields';

interface SegmentSheetProps {
  id: string;
  isLocked: boolean;
  isUntouched: boolean;
}

/** Its fields read the segment for themselves, so a keystroke does not redraw the sheet. */
export function SegmentSheet({ id, isLocked, isUntouched }: SegmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { ask } = useFeedback();
  const { recordId, edit } = useEditor();
  const place: RowPlace = { section: 'trip', rowId: id };

  const confirmLength = async (): Promise<boolean> => {
    const segment = byId(dispatch(currentRecord(recordId)).segments, id);
    if (!segment || !needsLongConfirmation(segment)) return true;
    const { unit, odoStart, odoEnd } = segment;
    const milli = segmentDistance(segment);
    const isConfirmed = await ask({
      title: t('trip.longTitle', { distance: format.distance({ milli: milli ?? 0, unit }) }),
      message: t('trip.longMessage', {
        start: format.whole(odoStart ?? 0),
        end: format.whole(odoEnd ?? 0),
      }),
    });
    return (
      isConfirmed && edit((draft) => patchRow(draft, 'segments', id, { confirmedDistance: milli }))
    );
  };

  return (
    <RowSheet
      tall
      place={place}
      isLocked={isLocked}
      isUntouched={isUntouched}
      beforeClose={confirmLength}
    >
      <SegmentFields place={place} readOnly={isLocked} />
    </RowSheet>
  );
}
