import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { remembering } from '@/domain/remembering';
import { barTitleGrowth, type ColorName, largeTextGrowth, palette } from '@/theme/tokens';

const VARIANTS = {
  title: ['font-bold text-xl web:text-large', 'ink'],
  barTitle: ['font-bold text-xl web:text-bar', 'ink'],
  strong: ['font-bold text-base', 'ink'],
  body: ['font-regular text-base', 'ink'],
  control: ['font-medium text-sm', 'heading'],
  detail: ['font-regular text-sm', 'muted'],
  caption: ['font-medium text-xs', 'muted'],
  section: ['font-bold text-xs uppercase tracking-wider', 'heading'],
  total: ['font-figure text-xl web:text-large', 'navy'],
  figure: ['font-figure text-base', 'navy'],
  smallFigure: ['font-figure text-sm', 'navy'],
} satisfies Record<string, [string, ColorName]>;

/** Text that is large already grows less, as it does in the phones' own apps. */
const MOST_GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = {
  title: largeTextGrowth,
  barTitle: barTitleGrowth,
  total: largeTextGrowth,
};

/** A browser works a style from a sheet out once, and any other for each text. */
const inkOf = remembering(
  (color: ColorName) =>
    StyleSheet.create({ ink: { color: palette[color], fontVariant: ['tabular-nums'] } }).ink,
);

interface TxtProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Txt({
  variant = 'body',
  color,
  className = '',
  style,
  ...props
}: TxtProps): ReactElement {
  const [classes, usualColor] = VARIANTS[variant];
  return (
    <Text
      className={`max-w-full ${classes} ${className}`}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      style={[inkOf(color ?? usualColor), style]}
      {...props}
    />
  );
}
