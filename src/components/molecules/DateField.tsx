import { useState, type ReactElement } from 'react';

import { useFormat } from '@/context/format';
import type { Day } from '@/domain/days';
import type { DayStyle } from '@/domain/display/formatter';

import { DateSheet } from './DateSheet';
import { PickerField } from './PickerField';

interface DateFieldProps {
  label: string;
  chosen: Day | undefined;
  onChoose: (day: Day) => unknown;
  dayStyle?: DayStyle;
  error?: string;
  className?: string;
}

export function DateField({
  label,
  chosen,
  onChoose,
  dayStyle,
  ...field
}: DateFieldProps): ReactElement {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon="calendar-month-outline"
        value={chosen && format.day(chosen, dayStyle)}
        onPress={() => setIsOpen(true)}
        {...field}
      />
      {isOpen && (
        <DateSheet
          title={label}
          chosen={chosen}
          onChoose={onChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
