import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { Covered } from '@/components/molecules/Layer';
import { requiredContext } from '@/context/requiredContext';

import { useLockState } from '../hooks/useLockState';
import { LockScreen } from '../screens/LockScreen';

const [SettingContext, useReportLockSetting] =
  requiredContext<(isOn: boolean) => void>('The app lock');

export { useReportLockSetting };

/**
 * Lies over its children and never unmounts them, so open forms survive. It must also cover dialogs
 * and notices, which puts it outside the store: the setting is reported to it from within.
 */
export function AppLock({ children }: PropsWithChildren): ReactElement {
  const [isOn, setIsOn] = useState<boolean | null>(null);
  const { isLocked, isCovered, unlock } = useLockState(isOn);
  return (
    <SettingContext value={setIsOn}>
      <Covered when={isCovered}>{children}</Covered>
      {isCovered && <LockScreen onUnlock={isLocked ? unlock : undefined} />}
    </SettingContext>
  );
}
