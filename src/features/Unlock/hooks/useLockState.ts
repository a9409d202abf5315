import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useFeedback } from '@/context/feedback';
import { useTranslation } from '@/i18n';
import { screenLock } from '@/platform/lock/screenLock';
import { isSystemScreenOpen } from '@/platform/lock/systemScreens';

const AWAY_LIMIT_MS = 60_000;
/** Long enough for any photo or e-mail, yet a phone put down with its camera open does lock. */
const SYSTEM_SCREEN_LIMIT_MS = 15 * 60_000;

interface Absence {
  since: number;
  isOwnCall: boolean;
}

function lastedTooLong({ since, isOwnCall }: Absence): boolean {
  const elapsed = Date.now() - since;
  // Setting the clock back must not get around the lock.
  return elapsed < 0 || elapsed >= (isOwnCall ? SYSTEM_SCREEN_LIMIT_MS : AWAY_LIMIT_MS);
}

interface LockState {
  isLocked: boolean;
  /** Also true while the app is away, so that it shows nothing before it knows whether to lock. */
  isCovered: boolean;
  unlock: () => Promise<void>;
}

/** `isOn` is null until the settings are read. A lock that is on by then covers the launch. */
export function useLockState(isOn: boolean | null): LockState {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);
  const [isAway, setIsAway] = useState(false);
  const absence = useRef<Absence | null>(null);
  // Whoever turns the lock on is not locked out by that.
  if (isOn === false && !isOpen) setIsOpen(true);
  const isLocked = isOn === true && !isOpen;

  const unlock = (): Promise<void> =>
    screenLock.checkOwner(t('lock.prompt')).then((answer) => {
      // Only the owner can remove the screen lock, and must not lose the records by doing so.
      if (answer === 'noScreenLock') notify({ text: t('lock.noScreenLock'), tone: 'warning' });
      if (answer !== 'refused') setIsOpen(true);
    });
  const askOwner = useEffectEvent(unlock);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status: AppStateStatus) => {
      if (status === 'active') {
        if (absence.current && lastedTooLong(absence.current)) setIsOpen(false);
        absence.current = null;
        setIsAway(false);
      } else {
        absence.current ??= { since: Date.now(), isOwnCall: isSystemScreenOpen() };
        setIsAway(!absence.current.isOwnCall);
      }
    });
    return () => subscription.remove();
  }, []);

  // The system's prompt does not count as being away, so cancelling it does not bring it back.
  useEffect(() => {
    if (isLocked && !isAway) void askOwner();
  }, [isLocked, isAway]);

  useEffect(() => {
    // It fails only when there is no window, and so nothing to hide.
    if (isOn !== null) screenLock.hideInAppSwitcher(isOn).catch(() => undefined);
  }, [isOn]);

  return { isLocked, isCovered: isLocked || (isOn === true && isAway), unlock };
}
