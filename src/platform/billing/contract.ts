export type PurchaseResult = 'ok' | 'cancelled' | 'unavailable';

/** The app store. The two questions reject when it cannot be reached: false means "not bought". */
export interface Billing {
  getProStatus(): Promise<boolean>;
  purchasePro(): Promise<PurchaseResult>;
  restorePurchases(): Promise<boolean>;
}
