import { type ReactElement, useDeferredValue } from 'react';

import { Field } from '@/components/molecules/Field';
import { phraseOffers } from '@/components/molecules/phraseOffers';
import { Offers } from '@/components/molecules/PillRow';
import type { Phrase } from '@/domain/habits';
import { LIMITS } from '@/domain/limits';
import { patchHeader } from '@/domain/suggestions/marking';
import { withOfferedText, workTextOffers } from '@/domain/suggestions/offers';
import { useTranslation } from '@/i18n';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useFocusWhen } from '../../hooks/useFocusWhen';
import { useHabits, useMemory } from '../../hooks/useMemory';

interface LineOffersProps {
  line: string;
  phrases: readonly Phrase[];
}

/** An offer completes the line that is being typed, so several can be put together. */
function LineOffers({ line, phrases }: LineOffersProps): ReactElement {
  const { edit } = useEditor();
  const habits = useHabits();
  // The key is painted first, and the offers follow.
  const typed = useDeferredValue(line);
  const offers = phraseOffers(
    phrases,
    typed,
    ({ text }) => edit((record) => withOfferedText(record, text, habits)),
    ({ text }) => text.slice(0, LIMITS.nameLength).replace(/\s*\n\s*/g, ' · '),
  );
  return <Offers offers={offers} />;
}

export function WorkTextField(): ReactElement {
  const { t } = useTranslation();
  const { workText, projectId } = useRecord();
  const { edit, askIfSigned } = useEditor();
  const phrases = workTextOffers(projectId, useMemory()?.job, useHabits());
  const line = workText.slice(workText.lastIndexOf('\n') + 1).slice(0, LIMITS.nameLength);
  return (
    <Field
      askFirst={askIfSigned}
      multiline
      isProse
      inputRef={useFocusWhen('workText')}
      label={t('field.workText')}
      limit={LIMITS.workTextLength}
      value={workText}
      onChangeText={(text) => void edit((record) => patchHeader(record, { workText: text }))}
      showOffers={workText === ''}
      offers={<LineOffers line={line} phrases={phrases} />}
    />
  );
}
