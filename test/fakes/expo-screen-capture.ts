import { Platform } from 'react-native';

import { device } from './deviceState';

const hiding = (onlyOn: string, isHidden: boolean) => async () => {
  if (Platform.OS !== onlyOn) throw new Error(`This hides the app only on ${onlyOn}.`);
  device.isHiddenInSwitcher = isHidden;
};

export const preventScreenCaptureAsync = hiding('android', true);
export const allowScreenCaptureAsync = hiding('android', false);
export const enableAppSwitcherProtectionAsync = hiding('ios', true);
export const disableAppSwitcherProtectionAsync = hiding('ios', false);
