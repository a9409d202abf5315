import type { ScreenLock } from './screenLockContract';

/** A page cannot ask for the device's screen lock. */
export const screenLock: ScreenLock = {
  isSupported: false,
  checkOwner: async () => 'noScreenLock',
  hideInAppSwitcher: async () => {},
};
