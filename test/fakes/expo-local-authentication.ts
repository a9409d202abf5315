/** Like the real prompt, it takes the app out of the foreground while it shows. */
import { Platform } from 'react-native';

import { moveAppTo } from './appState';
import { device } from './deviceState';

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

export async function getEnrolledLevelAsync() {
  return device.hasScreenLock ? SecurityLevel.SECRET : SecurityLevel.NONE;
}

export async function authenticateAsync({ promptMessage = '', disableDeviceFallback = false }) {
  device.ownerPrompts.push(promptMessage);
  moveAppTo(Platform.OS === 'ios' ? 'inactive' : 'background');
  await new Promise((resolve) => setTimeout(resolve));
  moveAppTo('active');
  if (device.promptAnswer === 'fault') throw new Error('The activity is no longer available.');
  // This phone has a PIN and no biometrics.
  if (disableDeviceFallback) return { success: false, error: 'not_enrolled' };
  return device.promptAnswer === 'owner'
    ? { success: true }
    : { success: false, error: 'user_cancel' };
}
