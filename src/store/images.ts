import { withImage } from '@/domain/record/images';
import type { Attachment, RecordType } from '@/domain/record/types';
import { isBreakdown, toFailure } from '@/domain/refusal';
import { newId } from '@/platform/crypto/ids';
import { imageSource } from '@/platform/images/imageSource';
import { type PlainImage, storeImage, sweepOrphans } from '@/services/attachments';
import { noting } from '@/services/errorLog';

import {
  beginRecord,
  editInBackground,
  holdRecord,
  type RecordEdit,
  releaseRecord,
} from './editing';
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

/** Keeps the record open until the pick's last image is in, even if the user leaves the editor. */
export const expectImages =
  <Result>(target: ImageTarget, picking: Promise<Result>): AppThunk<Promise<Result>> =>
  (dispatch, _getState, { arrivals }) => {
    void dispatch(holdRecord(target.recordId));
    arrivals.set(picking, target);
    return picking.finally(() => {
      arrivals.delete(picking);
      return dispatch(releaseRecord(target.recordId));
    });
  };

/** Resolves when the images that were picked for a record, or for one expense, are in it. */
export const imagesArrived =
  (ownerId: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { arrivals }) => {
    // A map's iterator also visits the picks that begin during the wait.
    for (const [picking, { recordId, expenseId }] of arrivals) {
      if (ownerId === recordId || ownerId === expenseId) await picking;
    }
  };

/** Why files were left out of a record that no screen shows any more. */
export const unseenComplaints =
  (id: string): AppThunk<string[]> =>
  (_dispatch, getState) => {
    const { openRecords, imagePicks } = getState();
    if (openRecords[id]?.holders) return [];
    return imagePicks.flatMap(({ recordId, complaints }) => (recordId === id ? complaints : []));
  };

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
      // The expense's id may still be taken by the final record.
      const addAnew: RecordEdit = (record) => withImage(record, attachment, expenseId && newId());
      return dispatch(editInBackground(spareId, addAnew));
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
