import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/molecules/ListRow';
import { useFeedback } from '@/context/feedback';
import { useTranslation } from '@/i18n';
import { screenLock } from '@/platform/lock/screenLock';

interface AppLockRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** Either way it asks for the owner first, which also proves that the lock can be opened. */
export function AppLockRow({ isOn, onChange }: AppLockRowProps): ReactElement {
  const { t } = useTranslation();
  const { attempt, notify } = useFeedback();

  const change = async (isWanted: boolean): Promise<void> => {
    const answer = await screenLock.checkOwner(t(isWanted ? 'lock.turnOn' : 'lock.turnOff'));
    if (answer === 'noScreenLock' && isWanted) {
      notify({ text: t('lock.noScreenLock'), tone: 'warning' });
    } else if (answer !== 'refused') {
      await attempt(() => onChange(isWanted));
    }
  };
  return (
    <ToggleRow
      icon="lock-outline"
      title={t('lock.title')}
      hint={t('lock.hint')}
      isOn={isOn}
      onChange={change}
    />
  );
}
