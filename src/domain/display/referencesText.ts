import type { TFunction } from 'i18next';

import { REFERENCES, type JobRecord } from '../record/types';
import { isBlank, joined } from '../text';

export function referencesText(record: JobRecord, t: TFunction): string {
  return joined(
    ...REFERENCES.map((name) => !isBlank(record[name]) && `${t(`field.${name}`)} ${record[name]}`),
  );
}
