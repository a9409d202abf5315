import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { palette, type ColorName } from '@/theme/tokens';

const VARIANTS = {
  title: ['font-bold text-xl', 'ink'],
  strong: ['font-bold text-base', 'ink'],
  body: ['font-regular text-base', 'ink'],
  control: ['font-medium text-sm', 'heading'],
  detail: ['font-regular text-sm', 'muted'],
  caption: ['font-medium text-xs', 'muted'],
  section: ['font-bold text-xs uppercase tracking-wider', 'heading'],
  hero: ['font-figure text-3xl', 'navy'],
  total: ['font-figure text-xl', 'navy'],
  figure: ['font-figure text-base', 'navy'],
  smallFigure: ['font-figure text-sm', 'navy'],
} satisfies Record<string, [string, ColorName]>;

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
      className={`${classes} ${className}`}
      style={[{ color: palette[color ?? usualColor], fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
