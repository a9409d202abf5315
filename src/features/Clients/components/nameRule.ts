import type { TFunction } from 'i18next';
import type { Schema } from 'yup';

import { requiredText } from '@/components/molecules/FormSheet';
import type { Client } from '@/domain/directory';
import { fold } from '@/domain/text';

/** Two entries of one name could not be told apart in a chip or a report. */
export function nameRule(
  siblings: readonly { id: string; name: string }[],
  ownId: string,
  t: TFunction,
): Schema {
  return requiredText(t('refusal.nameNeeded')).test(
    'unique',
    t('clients.sameName'),
    (typed: string = '') => {
      const key = fold(typed);
      return key === '' || !siblings.some(({ id, name }) => id !== ownId && fold(name) === key);
    },
  );
}

/** Clients may share a name, for as long as their addresses tell them apart. */
export function clientNameRule(clients: readonly Client[], ownId: string, t: TFunction): Schema {
  return requiredText(t('refusal.nameNeeded')).test(
    'unique',
    t('clients.sameNameAndAddress'),
    (typed: string = '', { parent }) => {
      const [key, addressKey] = [fold(typed), fold((parent as Partial<Client>).address ?? '')];
      const isSame = ({ id, name, address }: Client): boolean =>
        id !== ownId && fold(name) === key && fold(address) === addressKey;
      return key === '' || !clients.some(isSame);
    },
  );
}
