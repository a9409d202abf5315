import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

interface PillProps extends TappableProps {
  label: string;
  icon?: GlyphName;
  selected?: boolean;
  trailing?: ReactNode;
}

/** A chip or tab. Its touch target is taller than it looks. */
export function Pill({
  label,
  icon,
  selected = false,
  trailing,
  className = '',
  ...props
}: PillProps): ReactElement {
  // A chosen option differs by more than its colour.
  const outline = props.role === 'radio' ? 'border-navy' : 'border-pill';
  const ground = selected ? `${outline} bg-pill` : 'border-divider bg-white';
  return (
    <Tappable
      className={`min-h-target min-w-target max-w-full justify-center ${className}`}
      {...props}
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-pill border px-3.5 ${
          ground
        }`}
      >
        {icon && <Glyph name={icon} size={18} />}
        {label !== '' && (
          <Txt
            variant="control"
            color={selected ? 'navy' : 'heading'}
            numberOfLines={props.role === 'radio' ? undefined : 1}
            className="!max-w-[16rem] shrink"
          >
            {label}
          </Txt>
        )}
        {trailing}
      </View>
    </Tappable>
  );
}
