import type { Billing } from './contract';
import type * as StandIn from './testStore';

const unreachable = (): Promise<never> => Promise.reject(new Error('This build has no store.'));

/** To sell Pro, put an adapter for the platform's store in the place of this one. */
const noStore: Billing = {
  getProStatus: unreachable,
  purchasePro: () => Promise.resolve('unavailable'),
  restorePurchases: unreachable,
};

// The stand-in gives Pro away, so a phone's release is bundled without it, whatever is set.
const standIn =
  process.env.EXPO_OS === 'web' || process.env.NODE_ENV !== 'production'
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import is always bundled
      (require('./testStore') as typeof StandIn).testStore(process.env.EXPO_PUBLIC_TEST_STORE)
    : null;

export const isTestStore = standIn !== null;
export const billing: Billing = standIn ?? noStore;
