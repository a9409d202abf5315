import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { FormSheet, FormText } from '@/components/molecules/FormSheet';
import type { Client } from '@/domain/directory';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/crypto/ids';
import { useDirectory, useSaveClientMutation } from '@/store/api/directory';

import { ArchivedOffers } from './ArchivedOffers';
import { clientNameRule } from './nameRule';

interface ClientFormProps {
  /** Without an id, the form makes a new client. */
  client: Partial<Client>;
  onSaved?: (clientId: string) => unknown;
  onClose: () => void;
}

export function ClientForm({ client, onSaved, onClose }: ClientFormProps): ReactElement {
  const { t } = useTranslation();
  const { clients } = useDirectory();
  const [saveClient] = useSaveClientMutation();
  const [id] = useState(() => client.id ?? newId());
  const address = useRef<TextInput>(null);
  const note = useRef<TextInput>(null);

  return (
    <FormSheet
      title={t(client.id ? 'clients.editClient' : 'clients.newClient')}
      initialValues={{
        name: client.name ?? '',
        address: client.address ?? '',
        contactNote: client.contactNote ?? '',
      }}
      rules={{ name: clientNameRule(clients, id, t) }}
      onSave={async (values) => {
        await saveClient({ id, ...values }).unwrap();
        await onSaved?.(id);
      }}
      onClose={onClose}
    >
      <FormText
        name="name"
        label={t('clients.name')}
        autoCapitalize="words"
        autoFocus={!client.id}
        onNext={() => address.current?.focus()}
      />
      {!client.id && (
        <ArchivedOffers kind="client" entries={clients} onChosen={onSaved} onClose={onClose} />
      )}
      <FormText
        name="address"
        label={t('clients.address')}
        autoCapitalize="words"
        inputRef={address}
        onNext={() => note.current?.focus()}
      />
      <FormText name="contactNote" label={t('clients.contactNote')} isProse inputRef={note} />
    </FormSheet>
  );
}
