import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/molecules/Field';
import { Offers } from '@/components/molecules/PillRow';
import { LIMITS } from '@/domain/limits';

import { phraseOffers } from '../../components/phraseOffers';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';

export function WorkTextField(): ReactElement {
  const { t } = useTranslation();
  const { workText } = useRecord();
  const { edit } = useEditor();
  const { descriptions } = useHabits();
  const set = (text: string): Promise<boolean> => edit((record) => ({ ...record, workText: text }));

  // An offer completes the line that is being typed, so several can be put together.
  const lineStart = workText.lastIndexOf('\n') + 1;
  const offers = phraseOffers(
    descriptions,
    workText.slice(lineStart, lineStart + LIMITS.nameLength),
    ({ text }) => set(workText.slice(0, lineStart) + text),
    ({ text }) => text.slice(0, LIMITS.nameLength).replace(/\s*\n\s*/g, ' · '),
  );

  return (
    <Field
      multiline
      label={t('field.workText')}
      limit={LIMITS.workTextLength}
      value={workText}
      onChangeText={(text) => void set(text)}
      showOffers={workText === ''}
      offers={<Offers offers={offers} />}
    />
  );
}
