import { useFeedback } from '@/context/feedback';
import { withImage } from '@/domain/record/images';
import { useImagePick, type ImagePick } from '@/features/Images/hooks/useImagePick';
import { holdRecord, releaseRecord, editInBackground } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';
import { sealImage, type ImageTarget } from '@/store/images';

import { useRecord } from './editorContext';

/** Picks photos for the open record, or the receipt for one of its expenses. */
export function useRecordImages(expenseId?: string): ImagePick {
  const dispatch = useAppDispatch();
  const { attempt } = useFeedback();
  const { id: recordId, type } = useRecord();
  const target: ImageTarget = { recordId, type, expenseId };

  const picker = useImagePick({ several: !expenseId, target: JSON.stringify(target) }, (image) =>
    attempt(async () => {
      const attachment = await dispatch(sealImage('photo', image));
      await dispatch(
        editInBackground(recordId, (record) => withImage(record, attachment, expenseId)),
      );
    }),
  );
  return {
    ...picker,
    // The record stays open until the last image is in, even if the user leaves the editor.
    pick: (from) => {
      void dispatch(holdRecord(recordId));
      return picker.pick(from).finally(() => dispatch(releaseRecord(recordId)));
    },
  };
}
