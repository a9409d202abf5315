import { startTimer, stopTimer } from '@/domain/record/timer';
import type { JobRecord } from '@/domain/record/types';
import { newId } from '@/platform/crypto/ids';

import { beginRecord, editInBackground } from './editing';
import type { AppThunk } from './state';

/** Ends a paused record at its pause, and runs the timer in a new one of today for the same job. */
export const resumeOnNewDay =
  ({
    id,
    clientId,
    projectId,
    quoteRef,
    orderRef,
    claimRef,
  }: JobRecord): AppThunk<Promise<string>> =>
  async (dispatch) => {
    await dispatch(editInBackground(id, (paused, { now, zone }) => stopTimer(paused, now(), zone)));
    const todaysId = dispatch(beginRecord({ type: 'work', clientId, projectId }));
    await dispatch(
      editInBackground(todaysId, (draft, { now }) =>
        startTimer({ ...draft, quoteRef, orderRef, claimRef }, newId(), now()),
      ),
    );
    return todaysId;
  };
