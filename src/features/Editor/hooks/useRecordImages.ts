import { useFeedback } from '@/context/feedback';
import { withImage } from '@/domain/record/images';
import {
  type ImageOrigin,
  type ImagePick,
  useImagePick,
} from '@/features/Images/hooks/useImagePick';
import { newId } from '@/platform/crypto/ids';
import { editInBackground } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';
import { complaintsRead, pickReported } from '@/store/imagePicks';
import { expectImages, type ImageTarget, sealImage, unseenComplaints } from '@/store/images';

import { useRecord } from './editorContext';

/** Picks photos for the open record, or the receipt for one of its expenses. */
export function useRecordImages(expenseId?: string): Pick<ImagePick, 'pick' | 'denied'> {
  const dispatch = useAppDispatch();
  const { attempt, notify } = useFeedback();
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
  const pick = async (from: ImageOrigin): Promise<boolean> => {
    const id = newId();
    dispatch(complaintsRead(recordId));
    const picking = picker.pick(from, (report) =>
      dispatch(pickReported({ id, recordId, expenseId, ...report })),
    );
    const wasAllowed = await dispatch(expectImages(target, picking));
    const unseen = dispatch(unseenComplaints(recordId));
    if (unseen.length > 0) notify({ text: unseen.join(' '), tone: 'danger' });
    return wasAllowed;
  };
  return { pick, denied: picker.denied };
}
