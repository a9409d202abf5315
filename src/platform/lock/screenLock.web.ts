import type { ScreenLock } from './contract';

/** A page cannot ask for the device's screen lock. */
export const screenLock: ScreenLock = {
  isSupported: false,
  checkOwner: async () => 'noScreenLock',
  hideInAppSwitcher: async () => {},
};
