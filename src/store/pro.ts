import { billing } from '@/platform/billing/billing';
import type { PurchaseResult } from '@/platform/billing/contract';
import { noting } from '@/services/errorLog';

import { settingsApi } from './api/settings';
import type { AppThunk } from './state';

export type StoreAnswer = PurchaseResult | 'nothingToRestore';

const TIME_OUT_MS = 15_000;

const setPro =
  (proActive: boolean): AppThunk<Promise<unknown>> =>
  async (dispatch) => {
    await dispatch(settingsApi.endpoints.changeSettings.initiate({ proActive })).unwrap();
    // Whoever waits for this goes on to a Pro feature, and must find it open.
    await dispatch(settingsApi.util.getRunningQueryThunk('settings', undefined));
  };

/** The wait ends at the time-out, but a payment that goes through after it still counts. */
const askStore =
  (request: () => Promise<StoreAnswer>): AppThunk<Promise<StoreAnswer>> =>
  (dispatch) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => resolve('unavailable'), TIME_OUT_MS);
      request()
        .catch((): StoreAnswer => 'unavailable')
        .then(async (answer) => {
          clearTimeout(timer);
          if (answer === 'ok') await dispatch(setPro(true));
          resolve(answer);
        })
        .catch(reject);
    });

export const buyPro = (): AppThunk<Promise<StoreAnswer>> => askStore(() => billing.purchasePro());

export const restorePro = (): AppThunk<Promise<StoreAnswer>> =>
  askStore(async () => ((await billing.restorePurchases()) ? 'ok' : 'nothingToRestore'));

/** Only the store's own "not bought" takes Pro away. Its errors and its silence change nothing. */
export const refreshPro = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  // Compared with the state before asking, so that a slow "no" cannot undo a purchase made since.
  const hadPro = settingsApi.endpoints.settings.select()(getState()).data?.proActive ?? false;
  const hasPro = await billing.getProStatus().catch(() => hadPro);
  // If this cannot be stored, the next launch asks again.
  if (hasPro !== hadPro) await dispatch(setPro(hasPro)).catch(noting('saving'));
};
