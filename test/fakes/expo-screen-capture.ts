import { Platform } from 'react-native';

import { device } from './deviceState';

function hide(onlyOn: string, isHidden: boolean) {
  if (Platform.OS !== onlyOn) throw new Error(`This hides the app only on ${onlyOn}.`);
  device.isHiddenInSwitcher = isHidden;
}

/** It skips a key that it knows, even if the window that it secured is gone. */
export async function preventScreenCaptureAsync(key = 'default') {
  if (!device.captureKeys.has(key)) hide('android', true);
  device.captureKeys.add(key);
}

export async function allowScreenCaptureAsync(key = 'default') {
  device.captureKeys.delete(key);
  if (device.captureKeys.size === 0) hide('android', false);
}

export const enableAppSwitcherProtectionAsync = async () => hide('ios', true);
export const disableAppSwitcherProtectionAsync = async () => hide('ios', false);
