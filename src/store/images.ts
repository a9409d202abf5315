import { withImage } from '@/domain/record/images';
import type { Attachment, RecordType } from '@/domain/record/types';
import { isBreakdown, toFailure } from '@/domain/refusal';
import { imageSource } from '@/platform/images/imageSource';
import { type PlainImage, storeImage, sweepOrphans } from '@/services/attachments';
import { noting } from '@/services/errorLog';

import { beginRecord, editInBackground, type RecordEdit } from './editing';
import type { AppThunk } from './state';

/** Where picked images belong. It is remembered unencrypted while the picker is open. */
export interface ImageTarget {
  recordId: string;
  type: RecordType;
  expenseId?: string;
}

export const sealImage =
  (kind: Attachment['kind'], image: PlainImage): AppThunk<Promise<Attachment>> =>
  (_dispatch, _getState, { workspace }) =>
    storeImage(workspace, kind, image);

/** Android may end the app while the camera is open. The picture then arrives at the next launch. */
const recoverPick = (): AppThunk<Promise<void>> => async (dispatch) => {
  let spareId: string | undefined;
  await imageSource.recoverPick(async ({ image }, stored) => {
    const { recordId, type, expenseId } = JSON.parse(stored) as Partial<ImageTarget>;
    if (!image || !recordId || !type) return;
    const attachment = await dispatch(sealImage('photo', image));
    const add: RecordEdit = (record) => withImage(record, attachment, expenseId);
    // A record that was never stored, or is final and not being corrected, leaves it to a new draft.
    await dispatch(editInBackground(recordId, add)).catch((error: unknown) => {
      if (isBreakdown(toFailure(error))) return;
      spareId ??= dispatch(beginRecord({ type }));
      return dispatch(editInBackground(spareId, add));
    });
  });
};

/** Runs behind the first screen. What fails here is tried again at the next launch. */
export const tidyImages =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { workspace }) => {
    const unsaved = Object.values(getState().openRecords).flatMap(
      ({ record }) => record.attachments,
    );
    for (const step of [
      () => sweepOrphans(workspace, unsaved),
      () => dispatch(recoverPick()),
      imageSource.sweepPlaintext,
    ]) {
      await step().catch(noting('images'));
    }
  };
