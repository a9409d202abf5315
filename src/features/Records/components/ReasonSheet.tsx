import { useField } from 'formik';
import type { PropsWithChildren, ReactElement } from 'react';

import { FormSheet, FormText, requiredText } from '@/components/molecules/FormSheet';
import { phraseOffers, stockPhrases } from '@/components/molecules/phraseOffers';
import { Offers } from '@/components/molecules/PillRow';
import { useTranslation } from '@/i18n';

function ReasonField({ stock }: { stock: string }): ReactElement {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<string>('reason');
  const offers = phraseOffers(stock ? stockPhrases(stock) : [], value, ({ text }) =>
    setValue(text),
  );
  return (
    <FormText
      name="reason"
      label={t('editor.reason')}
      isProse
      showOffers
      offers={<Offers offers={offers} />}
    />
  );
}

interface ReasonSheetProps extends PropsWithChildren {
  title: string;
  saveLabel: string;
  /** Common reasons, separated by "|". */
  stock?: string;
  onSave: (reason: string) => unknown;
  onClose: () => void;
}

/** Asks for the reason that goes into the history. Its children show what the reason is for. */
export function ReasonSheet({
  stock = '',
  onSave,
  children,
  ...sheet
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      {...sheet}
      initialValues={{ reason: '' }}
      rules={{ reason: requiredText(t('refusal.reasonNeeded')) }}
      onSave={({ reason }) => onSave(reason)}
    >
      {children}
      <ReasonField stock={stock} />
    </FormSheet>
  );
}
