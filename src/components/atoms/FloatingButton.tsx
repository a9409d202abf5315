import type { ReactElement } from 'react';
import { FAB } from 'react-native-paper';

import { largeTextGrowth, palette, radii, type ColorName } from '@/theme/tokens';

import type { GlyphName } from './Glyph';
import { useSinglePress } from './useSinglePress';

interface FloatingButtonProps {
  icon: GlyphName;
  label: string;
  /** With a ground of its own it shows its label. Otherwise it is a disc in the action colour. */
  ground?: ColorName;
  onPress: () => unknown;
}

export function FloatingButton({
  icon,
  label,
  ground,
  onPress,
}: FloatingButtonProps): ReactElement {
  const press = useSinglePress(onPress);
  const round = { borderRadius: radii.pill };
  return ground ? (
    <FAB
      icon={icon}
      label={label}
      labelMaxFontSizeMultiplier={largeTextGrowth}
      color={palette.navy}
      style={[round, { backgroundColor: palette[ground] }]}
      onPress={press}
    />
  ) : (
    <FAB icon={icon} accessibilityLabel={label} style={round} onPress={press} />
  );
}
