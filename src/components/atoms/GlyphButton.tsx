import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/tokens';

import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface GlyphButtonProps extends TappableProps {
  icon: GlyphName;
  /** What a screen reader says, since the icon says nothing. */
  label: string;
  color?: ColorName;
}

export function GlyphButton({
  icon,
  label,
  color,
  className = '',
  ...props
}: GlyphButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      className={`h-target w-target items-center justify-center rounded-full ${className}`}
      {...props}
    >
      <Glyph name={icon} color={color} />
    </Tappable>
  );
}
