import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { palette, tones, type ColorName, type Tone } from '@/theme/tokens';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/** One text, where the set's own component takes three. The launch has loaded its font. */
function iconText({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color?: string;
}): ReactElement {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize: size, color }}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name as GlyphName]))}
    </Text>
  );
}

/** An icon. It is hidden from screen readers, so whatever holds it needs its own name. */
export function Glyph({ name, size = 24, color = 'navy' }: GlyphProps): ReactElement {
  return iconText({ name, size, color: palette[color] });
}

export function GlyphDisc({
  name,
  size = 40,
  tone = 'info',
}: Omit<GlyphProps, 'color'> & { tone?: Tone }): ReactElement {
  const { text, ground } = tones[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: palette[ground] }}
    >
      <Glyph name={name} size={Math.round(size * 0.58)} color={text} />
    </View>
  );
}

export const TONE_GLYPHS: Record<Tone, GlyphName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** Makes Paper's controls draw their icons hidden from screen readers too. */
export const PAPER_SETTINGS = { icon: iconText };
