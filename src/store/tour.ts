import type { JobRecord } from '@/domain/record/types';
import type { StockPurposes } from '@/domain/tour/arrival';
import type { TourStep } from '@/domain/tour/steps';
import type { StepReceipt } from '@/domain/tour/undo';
import { afterPaint } from '@/platform/screen/afterPaint';
import { loadTourFacts } from '@/services/tour/facts';
import { takeStep, undoStep } from '@/services/tour/steps';

import { recordsApi } from './api/records';
import { ensureSaved, refreshLists } from './editing';
import { imagesArrived } from './images';
import { changed, closed, opened } from './openRecords';
import type { AppThunk } from './state';
import { stepCompleted, stepTaken, stepUndone } from './tourUndo';

/** A step works on the stored records, so nothing that was typed or picked may still be on its way. */
const allStored = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  for (const id of Object.keys(getState().openRecords)) {
    await dispatch(imagesArrived(id));
    await dispatch(ensureSaved(id));
  }
};

/** Brings open records in line with what was written. */
const showWritten =
  (receipt: StepReceipt): AppThunk<Promise<void>> =>
  async (dispatch, getState, { drafts }) => {
    for (const { before, after } of receipt) {
      const id = (after ?? before)?.id ?? '';
      if (!getState().openRecords[id]) continue;
      await drafts.forget(id);
      if (after?.status === 'draft') drafts.track(id, after);
      dispatch(after ? changed({ id, record: after, blank: null }) : closed(id));
    }
  };

/** The dock comes first, and the lists follow. */
const showDay =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { workspace }) => {
    const facts = await loadTourFacts(workspace);
    dispatch(recordsApi.util.updateQueryData('tour', undefined, () => facts));
    // By itself, RTK Query would tell the dock a frame later.
    dispatch({ type: 'tour/shown' });
    afterPaint(() => dispatch(refreshLists()));
  };

/** Resolves to the record that the step ended on. */
export const stepTour =
  (step: TourStep, purposes: StockPurposes): AppThunk<Promise<JobRecord | null>> =>
  async (dispatch, getState, { workspace, drafts }) => {
    await dispatch(allStored());
    const receipt = await takeStep(workspace, step, purposes);
    const last = receipt.at(-1)?.after ?? null;
    if (step.name !== 'completeArrival' && receipt.length > 0) dispatch(stepTaken(receipt));
    else if (last) dispatch(stepCompleted(last));
    await dispatch(showWritten(receipt));
    if (step.name === 'finishJob' && last) {
      // Its screen comes before Home, and need not read what was just written.
      if (!getState().openRecords[last.id]) {
        drafts.track(last.id, last);
        dispatch(opened({ record: last, blank: null }));
      }
      afterPaint(() => dispatch(refreshLists()));
    } else await dispatch(showDay());
    return last;
  };

export const undoTourStep =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { workspace }) => {
    const receipt = getState().tourUndo.at(-1);
    if (!receipt) return;
    await dispatch(allStored());
    await undoStep(workspace, receipt);
    dispatch(stepUndone());
    await dispatch(
      showWritten(receipt.map(({ before, after }) => ({ before: after, after: before }))),
    );
    await dispatch(showDay());
  };
