import { type ReactElement, useState } from 'react';

import { Glyph } from '@/components/atoms/Glyph';
import { Pill } from '@/components/atoms/Pill';
import { FormSheet, FormText, requiredText } from '@/components/molecules/FormSheet';
import { PickerSheet } from '@/components/molecules/PickerSheet';
import { useFormat } from '@/context/format';
import { kindText } from '@/domain/display/timeText';
import { isBuiltInKind, TRAVEL, WORK } from '@/domain/record/hoursKinds';
import { withKind } from '@/domain/record/typedClock';
import type { TimeEntry } from '@/domain/record/types';
import { fold, tidyLine, uniqueBy } from '@/domain/text';
import { useTranslation } from '@/i18n';
import { work } from '@/i18n/texts/work';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';

/** A typed name that says Work or Travel, in either language, is that kind. */
function kindNamed(typed: string, known: readonly string[]): string {
  const isTyped = (name: string): boolean => fold(name) === fold(typed);
  const spellings = (kind: string): string[] =>
    isBuiltInKind(kind) ? [work.en.kind[kind], work.de.kind[kind]] : [kind];
  return known.find((kind) => spellings(kind).some(isTyped)) ?? tidyLine(typed);
}

function KindPicker({ entry, onClose }: { entry: TimeEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { hour12 } = useFormat().region;
  const { edit } = useEditor();
  const [newName, setNewName] = useState<string | null>(null);
  const used = [
    ...useRecord().times.map(({ kind }) => kind),
    ...useHabits().hoursKinds.map(({ text }) => text),
  ];
  const kinds = uniqueBy([WORK, TRAVEL, ...used], fold);
  const choose = (kind: string): Promise<boolean> =>
    edit((draft, { zone }) => withKind(draft, entry, kind, hour12, zone));

  return newName === null ? (
    <PickerSheet
      title={t('field.kind')}
      choices={kinds.map((value) => ({ value, label: kindText(value, t) }))}
      chosen={entry.kind}
      onChoose={choose}
      onClose={onClose}
      create={{ label: t('work.addKind'), run: setNewName }}
    />
  ) : (
    <FormSheet
      title={t('work.addKind')}
      initialValues={{ name: newName }}
      rules={{ name: requiredText(t('refusal.nameNeeded')) }}
      onSave={({ name }) => choose(kindNamed(name, kinds))}
      onClose={onClose}
    >
      <FormText
        name="name"
        label={t('field.kind')}
        placeholder={t('work.kindExamples')}
        autoFocus
      />
    </FormSheet>
  );
}

export function KindPill({ entry }: { entry: TimeEntry }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = kindText(entry.kind, t);
  return (
    <>
      <Pill
        className="shrink"
        label={label}
        aria-label={t('field.kind')}
        accessibilityHint={label}
        selected={entry.kind !== WORK}
        trailing={<Glyph name="chevron-down" size={18} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <KindPicker entry={entry} onClose={() => setIsOpen(false)} />}
    </>
  );
}
