import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { OwnerCheck, ScreenLock } from './contract';
import { withSystemScreen } from './systemScreens';

const FULL_BLUR = 1;

async function checkOwner(promptMessage: string): Promise<OwnerCheck> {
  // `isEnrolledAsync` would overlook a phone that has only a PIN.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
  const { success } = await withSystemScreen(() =>
    authenticateAsync({ promptMessage, requireConfirmation: false }),
  );
  return success ? 'confirmed' : 'refused';
}

export const screenLock: ScreenLock = {
  isSupported: true,
  checkOwner: (prompt) => checkOwner(prompt).catch(() => 'refused'),
  async hideInAppSwitcher(isHidden): Promise<void> {
    if (Platform.OS === 'ios') {
      return isHidden
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync();
    }
    // The library would take a new window for one that it has already secured.
    await allowScreenCaptureAsync();
    // Android takes its picture before JavaScript could draw a cover, unless the window is secure.
    if (isHidden) await preventScreenCaptureAsync();
  },
};
