import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { palette, radii, type ColorName } from '@/theme/tokens';

import { Glyph, type GlyphName } from './Glyph';
import { Txt } from './Txt';
import { useSinglePress } from './useSinglePress';

const LOOKS = {
  main: { text: 'white', ground: 'action', border: 'action' },
  danger: { text: 'white', ground: 'danger', border: 'danger' },
  soft: { text: 'navy', ground: 'pill', border: 'pill' },
  outline: { text: 'action', ground: 'transparent', border: 'muted' },
  plain: { text: 'action', ground: 'transparent', border: 'transparent' },
  disabled: { text: 'muted', ground: 'neutral-soft', border: 'neutral-soft' },
} satisfies Record<string, Record<'text' | 'ground' | 'border', ColorName>>;

interface PillButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: GlyphName;
  disabled?: boolean;
  loading?: boolean;
  className?: string;
}

/** Paper's own Button cuts its label to one line, which large text does not survive. */
export function PillButton({
  label,
  onPress,
  kind = 'main',
  icon,
  disabled,
  loading,
  className = '',
}: PillButtonProps): ReactElement {
  const { text, ground, border } = LOOKS[disabled ? 'disabled' : kind];
  return (
    <View className={`max-w-full ${className}`}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={label}
        disabled={disabled}
        style={{
          borderRadius: radii.pill,
          borderWidth: 1,
          borderColor: palette[border],
          backgroundColor: palette[ground],
        }}
        onPress={useSinglePress(onPress)}
      >
        <View className="min-h-target flex-row items-center justify-center gap-1.5 px-3 py-1">
          {loading ? (
            <ActivityIndicator aria-hidden color={palette[text]} />
          ) : (
            icon && <Glyph name={icon} size={18} color={text} />
          )}
          <Txt variant="strong" color={text} className={`shrink text-center ${icon ? '' : 'px-1'}`}>
            {label}
          </Txt>
        </View>
      </TouchableRipple>
    </View>
  );
}
