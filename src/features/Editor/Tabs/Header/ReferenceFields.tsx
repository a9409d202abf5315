import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { Field } from '@/components/molecules/Field';
import { phraseOffers } from '@/components/molecules/phraseOffers';
import { Offers } from '@/components/molecules/PillRow';
import { type Reference, REFERENCES } from '@/domain/record/types';
import { isSuggested, patchHeader } from '@/domain/suggestions/marking';
import { referenceOffers } from '@/domain/suggestions/offers';
import { useTranslation } from '@/i18n';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useMemory } from '../../hooks/useMemory';

export function ReferenceFields(): ReactElement {
  const { t } = useTranslation();
  const record = useRecord();
  const { edit, askIfSigned } = useEditor();
  const job = useMemory()?.job;
  const inputs = useRef<(TextInput | null)[]>([]);
  const set = (name: Reference, text: string): Promise<boolean> =>
    edit((draft) => patchHeader(draft, { [name]: text }));

  return (
    <>
      <Txt variant="section" className="mt-1">
        {t('editor.references')}
      </Txt>
      {REFERENCES.map((name, index) => {
        const phrases = job ? referenceOffers(record, name, job) : [];
        return (
          <Field
            askFirst={askIfSigned}
            key={name}
            label={t(`field.${name}`)}
            value={record[name]}
            isSuggested={isSuggested(record, record.id, name)}
            autoCapitalize="characters"
            onChangeText={(text) => void set(name, text)}
            inputRef={(input) => void (inputs.current[index] = input)}
            onNext={
              index < REFERENCES.length - 1 ? () => inputs.current[index + 1]?.focus() : undefined
            }
            showOffers={record[name] === ''}
            offers={
              <Offers offers={phraseOffers(phrases, record[name], ({ text }) => set(name, text))} />
            }
          />
        );
      })}
    </>
  );
}
