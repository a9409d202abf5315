import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from 'react-native-paper';

import { palette, radii, sizes } from '@/theme/tokens';

import type { GlyphName } from './Glyph';
import { useSinglePress } from './useSinglePress';

const MODES = {
  main: 'contained',
  danger: 'contained',
  soft: 'contained-tonal',
  outline: 'outlined',
  plain: 'text',
} as const;

interface PillButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof MODES;
  icon?: GlyphName;
  disabled?: boolean;
  loading?: boolean;
  className?: string;
}

export function PillButton({
  label,
  onPress,
  kind = 'main',
  className,
  ...props
}: PillButtonProps): ReactElement {
  return (
    <View className={className}>
      <Button
        mode={MODES[kind]}
        buttonColor={kind === 'danger' ? palette.danger : undefined}
        style={{ borderRadius: radii.pill }}
        contentStyle={{ minHeight: sizes.target }}
        labelStyle={props.icon ? undefined : { marginHorizontal: 16 }}
        accessibilityLabel={label}
        onPress={useSinglePress(onPress)}
        {...props}
      >
        {label}
      </Button>
    </View>
  );
}
