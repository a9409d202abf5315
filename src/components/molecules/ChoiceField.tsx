import { useState, type ReactElement } from 'react';

import { PickerField } from './PickerField';
import { PickerSheet, type Choice } from './PickerSheet';

interface ChoiceFieldProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  chosen: Value;
  onChoose: (value: Value) => unknown;
  disabled?: boolean;
  className?: string;
}

/** A picker field together with its sheet. */
export function ChoiceField<Value>({
  label,
  choices,
  chosen,
  onChoose,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={choices.find(({ value }) => value === chosen)?.label}
        onPress={() => setIsOpen(true)}
        {...field}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          choices={choices}
          chosen={chosen}
          onChoose={onChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
