import { FormikProvider, useFormik } from 'formik';
import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { object, string } from 'yup';

import { PillButton } from '@/components/atoms/PillButton';
import { Callout } from '@/components/molecules/Callout';
import { FormScroll } from '@/components/molecules/FormScroll';
import { FormText } from '@/components/molecules/FormSheet';
import { Sheet } from '@/components/molecules/Sheet';
import { useFeedback } from '@/context/feedback';
import {
  canonicalPassword,
  isLongEnough,
  MIN_PASSWORD_LENGTH,
  type Watcher,
} from '@/domain/backup';
import type { Failure } from '@/domain/refusal';
import { useTranslation } from '@/i18n';

import { useWatchedTask } from '../hooks/useWatchedTask';
import { ProgressDialog } from './ProgressDialog';

interface PasswordSheetProps extends PropsWithChildren {
  /** It also names the main button. */
  title: string;
  /** A new password is asked for twice. */
  isNew?: boolean;
  task: (password: string, watcher: Watcher) => Promise<void>;
  explain: (failure: Failure) => string;
  onClose: () => void;
}

const SECRET = { secureTextEntry: true, autoCapitalize: 'none' } as const;

/** Asks for a password and runs a task with it. After a failure or Cancel, what was typed is back. */
export function PasswordSheet(props: PasswordSheetProps): ReactElement {
  const { title, isNew, task, explain, onClose, children } = props;
  const { t } = useTranslation();
  const { detailsOf } = useFeedback();
  const { progress, run, cancel } = useWatchedTask();
  const [failure, setFailure] = useState<Failure | null>(null);
  const repeatField = useRef<TextInput>(null);

  const newRules = {
    password: string().test(
      'long',
      t('refusal.passwordShort', { limit: MIN_PASSWORD_LENGTH }),
      (typed = '') => isLongEnough(typed),
    ),
    repeated: string().test(
      'same',
      t('backup.passwordsDiffer'),
      (typed = '', { parent }) =>
        canonicalPassword(typed) === canonicalPassword(parent.password ?? ''),
    ),
  };
  const form = useFormik({
    initialValues: { password: '', repeated: '' },
    validationSchema: object(
      isNew ? newRules : { password: string().required(t('backup.passwordNeeded')) },
    ),
    onSubmit: async ({ password }) => {
      Keyboard.dismiss();
      setFailure(await run((watcher) => task(password, watcher)));
    },
  });

  if (progress) return <ProgressDialog title={title} progress={progress} onCancel={cancel} />;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      closeLabel={t('common.cancel')}
      actions={<PillButton className="grow" label={title} onPress={form.submitForm} />}
    >
      <FormikProvider value={form}>
        <FormScroll>
          {children}
          <FormText
            {...SECRET}
            name="password"
            label={t('backup.password')}
            autoFocus
            onNext={isNew ? () => repeatField.current?.focus() : form.submitForm}
          />
          {isNew && (
            <FormText
              {...SECRET}
              name="repeated"
              label={t('backup.repeatPassword')}
              inputRef={repeatField}
              onNext={form.submitForm}
            />
          )}
          {failure && <Callout tone="danger" text={explain(failure)} action={detailsOf(failure)} />}
        </FormScroll>
      </FormikProvider>
    </Sheet>
  );
}
