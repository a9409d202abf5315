import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { fold, matching, tidyLine } from '@/domain/text';
import { useTranslation } from '@/i18n';

import { Glyph } from '../atoms/Glyph';
import { PillButton } from '../atoms/PillButton';
import { Txt } from '../atoms/Txt';
import { ListRow } from './ListRow';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface PickerSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  chosen: Value | undefined;
  onChoose: (value: Value) => unknown;
  onClose: () => void;
  /** Makes a new choice, starting from what was typed into the search. */
  create?: { label: string; run: (name: string) => void };
}

/** A list this short is taken in at a glance. */
export const FEW_CHOICES = 5;

export function PickerSheet<Value>({
  title,
  choices,
  chosen,
  onChoose,
  onClose,
  create,
}: PickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const hasMany = choices.length > FEW_CHOICES;
  const keyed = choices.map((choice) => ({
    ...choice,
    key: fold(`${choice.label} ${choice.hint ?? ''}`),
  }));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      closeLabel={t('common.done')}
      tall={hasMany}
      actions={
        create && (
          <PillButton
            kind="soft"
            icon="plus"
            className="grow"
            label={create.label}
            onPress={() => create.run(tidyLine(search))}
          />
        )
      }
    >
      {hasMany && <SearchBox className="mx-4 mb-2" value={search} onChangeText={setSearch} />}
      <FlatList
        data={matching(keyed, search, ({ key }) => key)}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        extraData={chosen}
        initialNumToRender={12}
        ListEmptyComponent={
          <Txt variant="detail" className="p-5 text-center">
            {t('common.nothingMatches')}
          </Txt>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            hint={item.hint}
            aria-current={item.value === chosen}
            accessibilityState={{ selected: item.value === chosen }}
            trailing={item.value === chosen && <Glyph name="check" color="action" />}
            onPress={() => {
              onClose();
              return onChoose(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}
