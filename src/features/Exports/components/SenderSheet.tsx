import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormSheet, FormText } from '@/components/molecules/FormSheet';
import { SheetRow } from '@/components/molecules/SettingRows';
import { useSaveSettings } from '@/context/useSaveSettings';
import { joined, tidyLine } from '@/domain/text';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/api/settings';

interface SenderSheetProps extends PropsWithChildren {
  title: string;
  saveLabel?: string;
  onSaved?: () => void;
  onClose: () => void;
}

/** Saves the `SenderFields` among its children. */
export function SenderSheet({ onSaved, ...sheet }: SenderSheetProps): ReactElement {
  const { companyName: name, companyAddress: address, companyContact } = useSettings();
  const [phone = '', email = '', other = ''] = companyContact.split('\n');
  const save = useSaveSettings();
  return (
    <FormSheet
      {...sheet}
      initialValues={{ name, address, phone, email, other }}
      rules={{}}
      onSave={async (values) => {
        await save({
          companyName: tidyLine(values.name),
          companyAddress: tidyLine(values.address),
          companyContact: [values.phone, values.email, values.other]
            .map(tidyLine)
            .join('\n')
            .trimEnd(),
        });
        onSaved?.();
      }}
    />
  );
}

export function SenderFields({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  const { t } = useTranslation();
  const address = useRef<TextInput>(null);
  const phone = useRef<TextInput>(null);
  const email = useRef<TextInput>(null);
  const other = useRef<TextInput>(null);
  return (
    <>
      <FormText
        name="name"
        label={t('company.name')}
        autoCapitalize="words"
        autoFocus={autoFocus}
        onNext={() => address.current?.focus()}
      />
      <FormText
        name="address"
        label={t('company.address')}
        autoCapitalize="words"
        inputRef={address}
        onNext={() => phone.current?.focus()}
      />
      <FormText
        name="phone"
        label={t('company.phone')}
        inputMode="tel"
        inputRef={phone}
        onNext={() => email.current?.focus()}
      />
      <FormText
        name="email"
        label={t('company.email')}
        inputMode="email"
        autoCapitalize="none"
        inputRef={email}
        onNext={() => other.current?.focus()}
      />
      <FormText name="other" label={t('company.other')} autoCapitalize="none" inputRef={other} />
    </>
  );
}

export function SenderRow(): ReactElement {
  const { t } = useTranslation();
  const { companyName, companyAddress } = useSettings();
  return (
    <SheetRow
      icon="domain"
      title={t('company.name')}
      hint={joined(companyName, companyAddress) || t('company.nameHint')}
      sheet={(close) => (
        <SenderSheet title={t('company.title')} onClose={close}>
          <SenderFields autoFocus={companyName === ''} />
        </SenderSheet>
      )}
    />
  );
}
