import type { ReactElement } from 'react';

import { FormSheet, FormText, requiredText } from '@/components/molecules/FormSheet';
import { tidyLine } from '@/domain/text';
import { useTranslation } from '@/i18n';

interface PlaceFormProps {
  title: string;
  initial?: string;
  onSave: (place: string) => unknown;
  onClose: () => void;
}

export function PlaceForm({ initial = '', onSave, ...sheet }: PlaceFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      {...sheet}
      initialValues={{ place: initial }}
      rules={{ place: requiredText(t('refusal.nameNeeded')) }}
      onSave={({ place }) => onSave(tidyLine(place))}
    >
      <FormText name="place" label={t('tour.placeName')} autoCapitalize="words" autoFocus />
    </FormSheet>
  );
}
