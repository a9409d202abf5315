import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Glyph, GlyphDisc, type GlyphName } from '../atoms/Glyph';
import { Tappable, type TappableProps } from '../atoms/Tappable';
import { Txt } from '../atoms/Txt';
import { useIsLargeText } from '../atoms/useIsLargeText';

interface ListRowProps extends TappableProps {
  title: string;
  hint?: string;
  icon?: GlyphName;
  tone?: Tone;
  /** By default a chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  hint,
  icon,
  tone,
  trailing,
  className = '',
  ...press
}: ListRowProps): ReactElement {
  const iconFits = !useIsLargeText();
  return (
    <Tappable
      className={`min-h-field flex-row items-center gap-3 px-4 py-2 ${className}`}
      {...press}
    >
      {icon && iconFits && <GlyphDisc name={icon} size={36} tone={tone} />}
      <View className="flex-1">
        <Txt>{title}</Txt>
        {!!hint && <Txt variant="detail">{hint}</Txt>}
      </View>
      {trailing ?? <Glyph name="chevron-right" color="muted" />}
    </Tappable>
  );
}

interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'hint' | 'icon' | 'disabled' | 'className'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, which makes a far larger target than the thumb alone. */
export function ToggleRow({ isOn, onChange, ...row }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-label={row.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={`h-7 w-12 justify-center rounded-full px-1 ${isOn ? 'items-end bg-action' : 'items-start bg-muted'}`}
        >
          <View className="h-5 w-5 rounded-full bg-white" />
        </View>
      }
    />
  );
}
