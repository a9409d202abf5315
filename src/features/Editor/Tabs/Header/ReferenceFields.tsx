import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { Field } from '@/components/molecules/Field';
import { phraseOffers } from '@/components/molecules/phraseOffers';
import { Offers } from '@/components/molecules/PillRow';
import { REFERENCES, type Reference } from '@/domain/record/types';
import { fold } from '@/domain/text';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useClientHabits } from '../../hooks/useMemory';

export function ReferenceFields(): ReactElement {
  const { t } = useTranslation();
  const record = useRecord();
  const { edit, askIfSigned } = useEditor();
  const earlier = useClientHabits()?.references;
  const inputs = useRef<(TextInput | null)[]>([]);
  const set = (name: Reference, text: string): Promise<boolean> =>
    edit((draft) => ({ ...draft, [name]: text }));

  return (
    <>
      <Txt variant="section" className="mt-1">
        {t('editor.references')}
      </Txt>
      {REFERENCES.map((name, index) => {
        const phrases = (earlier?.[name] ?? []).map((text) => ({ text, key: fold(text) }));
        return (
          <Field
            askFirst={askIfSigned}
            key={name}
            label={t(`field.${name}`)}
            value={record[name]}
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
