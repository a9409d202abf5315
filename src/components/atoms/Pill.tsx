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
  return (
    <Tappable className={`min-h-target min-w-target justify-center ${className}`} {...props}>
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-pill border px-3.5 ${
          selected ? 'border-pill bg-pill' : 'border-hairline bg-white'
        }`}
      >
        {icon && <Glyph name={icon} size={18} />}
        {label !== '' && (
          <Txt
            variant="control"
            color={selected ? 'navy' : 'heading'}
            numberOfLines={1}
            className="max-w-64 shrink"
          >
            {label}
          </Txt>
        )}
        {trailing}
      </View>
    </Tappable>
  );
}
