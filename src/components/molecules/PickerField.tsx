import { useId, type ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph, type GlyphName } from '../atoms/Glyph';
import { Tappable } from '../atoms/Tappable';
import { Txt } from '../atoms/Txt';
import { FieldError } from './Field';

interface PickerFieldProps {
  label: string;
  value: string | undefined;
  onPress: () => unknown;
  icon?: GlyphName;
  error?: string;
  disabled?: boolean;
  className?: string;
}

/** Looks like a field, and opens a picker. */
export function PickerField({
  label,
  value,
  icon = 'chevron-down',
  error,
  className,
  ...press
}: PickerFieldProps): ReactElement {
  const valueId = useId();
  return (
    <View className={className}>
      <Tappable
        aria-label={label}
        accessibilityHint={value}
        aria-describedby={valueId}
        className={`mt-1.5 min-h-field flex-row items-center gap-1 rounded-field border bg-white py-1 pl-4 pr-3 ${error ? 'border-danger' : 'border-muted'}`}
        {...press}
      >
        <View className="flex-1">
          {!!value && <Txt variant="caption">{label}</Txt>}
          <Txt id={valueId} color={value ? 'ink' : 'muted'} numberOfLines={2}>
            {value || label}
          </Txt>
        </View>
        <Glyph name={icon} color="muted" size={22} />
      </Tappable>
      <FieldError text={error} />
    </View>
  );
}
