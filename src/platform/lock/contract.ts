export type OwnerCheck = 'confirmed' | 'refused' | 'noScreenLock';

/** The device's own screen lock, which the app lock borrows. */
export interface ScreenLock {
  isSupported: boolean;
  /** Asks for biometrics or the device's PIN. A fault counts as refused. */
  checkOwner(prompt: string): Promise<OwnerCheck>;
  hideInAppSwitcher(isHidden: boolean): Promise<void>;
}
