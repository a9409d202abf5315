import type { Billing } from './contract';
import { testStore } from './testStore';

const unreachable = (): Promise<never> => Promise.reject(new Error('This build has no store.'));

/** To sell Pro, put an adapter for the platform's store in the place of this one. */
const noStore: Billing = {
  getProStatus: unreachable,
  purchasePro: () => Promise.resolve('unavailable'),
  restorePurchases: unreachable,
};

const standIn = testStore(process.env.EXPO_PUBLIC_TEST_STORE);

export const isTestStore = standIn !== null;
export const billing: Billing = standIn ?? noStore;
