import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import { useFeedback } from '@/context/feedback';
import { useSaveSettings } from '@/context/useSaveSettings';
import type { Settings } from '@/domain/settings';
import { useSettings } from '@/store/api/settings';

import { ListRow } from './ListRow';
import { PickerSheet, type Choice } from './PickerSheet';

type RowLook = Pick<ComponentProps<typeof ListRow>, 'title' | 'hint' | 'icon'>;

/** A row that opens a sheet. */
export function SheetRow({
  sheet,
  ...row
}: RowLook & { sheet: (close: () => void) => ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...row}
        aria-label={row.title}
        accessibilityHint={row.hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && sheet(() => setIsOpen(false))}
    </>
  );
}

interface ChoiceRowProps<Name extends keyof Settings> extends RowLook {
  name: Name;
  choices: readonly Choice<Settings[Name]>[];
}

export function ChoiceRow<Name extends keyof Settings>({
  name,
  choices,
  ...row
}: ChoiceRowProps<Name>): ReactElement {
  const chosen = useSettings()[name];
  const save = useSaveSettings();
  const { attempt } = useFeedback();
  return (
    <SheetRow
      hint={choices.find(({ value }) => value === chosen)?.label}
      {...row}
      sheet={(close) => (
        <PickerSheet
          title={row.title}
          choices={choices}
          chosen={chosen}
          onChoose={(value) => attempt(() => save({ [name]: value }))}
          onClose={close}
        />
      )}
    />
  );
}
