import type { TFunction } from 'i18next';

import { type Reference, REFERENCES } from '../record/types';
import { isBlank, joined } from '../text';

export function referencesText(record: Record<Reference, string>, t: TFunction): string {
  return joined(
    ...REFERENCES.map((name) => !isBlank(record[name]) && `${t(`field.${name}`)} ${record[name]}`),
  );
}
