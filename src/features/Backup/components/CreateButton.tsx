import { useState, type ReactElement } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { Callout } from '@/components/molecules/Callout';
import { failureText } from '@/context/feedback';
import { MIN_PASSWORD_LENGTH } from '@/domain/backup';
import { useTranslation } from '@/i18n';
import { backUp, type ReadyBackup } from '@/store/backup';
import { useAppDispatch } from '@/store/hooks';

import { PasswordSheet } from './PasswordSheet';
import { ReadySheet } from './ReadySheet';

export function CreateButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'closed' | 'password' | ReadyBackup>('closed');
  const close = (): void => setStep('closed');

  return (
    <>
      <PillButton label={t('backup.create')} onPress={() => setStep('password')} />
      {step === 'password' && (
        <PasswordSheet
          isNew
          title={t('backup.create')}
          task={async (password, watcher) => setStep(await dispatch(backUp(password, watcher)))}
          explain={(failure) => failureText(failure, t)}
          onClose={close}
        >
          <Callout tone="warning" text={t('backup.noRecovery', { limit: MIN_PASSWORD_LENGTH })} />
        </PasswordSheet>
      )}
      {typeof step === 'object' && <ReadySheet backup={step} onClose={close} />}
    </>
  );
}
