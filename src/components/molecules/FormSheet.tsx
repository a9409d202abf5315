import { FormikProvider, useField, useFormik, type FormikValues } from 'formik';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { object, string, type ObjectShape, type Schema } from 'yup';

import { useFeedback } from '@/context/feedback';
import { useTranslation } from '@/i18n';

import { PillButton } from '../atoms/PillButton';
import { Field, type FieldProps } from './Field';
import { FormScroll } from './FormScroll';
import { Sheet } from './Sheet';
import { ValueField, type Typed, type ValueFieldProps } from './ValueField';

interface FormSheetProps<Values> extends PropsWithChildren {
  title: string;
  initialValues: Values;
  rules: ObjectShape;
  /** The sheet closes when this resolves. If it throws, the user is told and the form stays. */
  onSave: (values: Values) => unknown;
  onClose: () => void;
  saveLabel?: string;
  /** Shown left of Save. */
  otherActions?: ReactNode;
}

export function requiredText(message: string): Schema {
  return string().trim().required(message);
}

/** For a `FormValue`, which shows its own message. */
export function readableValue(): Schema {
  return object().test('readable', (typed) => !(typed as Typed).unread);
}

/** A small form that is saved as a whole, and asks before it drops what was typed. */
export function FormSheet<Values extends FormikValues>(
  props: FormSheetProps<Values>,
): ReactElement {
  const { title, initialValues, rules, onSave, onClose, saveLabel, otherActions, children } = props;
  const { t } = useTranslation();
  const { ask, attempt } = useFeedback();
  const form = useFormik({
    initialValues,
    validationSchema: object(rules),
    onSubmit: async (values) => {
      if (await attempt(() => onSave(values))) onClose();
    },
  });
  const cancel = async (): Promise<void> => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    };
    if (!form.dirty || (await ask(question))) onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={cancel}
      closeLabel={t('common.cancel')}
      actions={
        <>
          {otherActions}
          <PillButton
            className="grow"
            label={saveLabel ?? t('common.save')}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <FormikProvider value={form}>
        <FormScroll>{children}</FormScroll>
      </FormikProvider>
    </Sheet>
  );
}

export function FormText({
  name,
  ...field
}: { name: string } & Omit<FieldProps, 'value' | 'onChangeText'>): ReactElement {
  const [{ value }, { touched, error }, { setValue }] = useField<string>(name);
  return (
    <Field
      value={value}
      onChangeText={(text) => void setValue(text)}
      error={touched ? error : undefined}
      {...field}
    />
  );
}

export function FormValue({
  name,
  ...field
}: { name: string } & Omit<ValueFieldProps, keyof Typed | 'onChange'>): ReactElement {
  const [{ value }, , { setValue }] = useField<Typed>(name);
  return <ValueField {...value} onChange={(typed) => void setValue(typed)} {...field} />;
}
