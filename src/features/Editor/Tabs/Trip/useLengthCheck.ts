import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { byId } from '@/domain/directory';
import { needsLongConfirmation, segmentDistance } from '@/domain/distance';
import { patchRow } from '@/domain/record/rows';
import { useTranslation } from '@/i18n';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { useEditor } from '../../hooks/editorContext';

/** Asks about readings that lie very far apart, and resolves to whether the segment may stand. */
export function useLengthCheck(id: string): () => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { ask } = useFeedback();
  const { recordId, edit } = useEditor();

  return async (): Promise<boolean> => {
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
}
