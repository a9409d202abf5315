import type { TFunction } from 'i18next';
import type { Schema } from 'yup';

import { requiredText } from '@/components/molecules/FormSheet';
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
