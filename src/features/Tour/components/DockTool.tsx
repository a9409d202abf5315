import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/atoms/Glyph';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useIsLargeText } from '@/components/atoms/useIsLargeText';

interface DockToolProps {
  icon: GlyphName;
  label: string;
  /** The full name, where the label has to be shorter. */
  name?: string;
  onPress: () => unknown;
}

/** A lesser action beside the day's main button. */
export function DockTool({ icon, label, name = label, onPress }: DockToolProps): ReactElement {
  return (
    <Tappable
      aria-label={name}
      className="min-h-target min-w-target items-center justify-center px-1"
      onPress={onPress}
    >
      <Glyph name={icon} size={22} color="action" />
      {/* At large text sizes the labels would leave no room for the records. */}
      {!useIsLargeText() && (
        <Txt variant="caption" color="heading">
          {label}
        </Txt>
      )}
    </Tappable>
  );
}

export function ToolRow({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap items-center justify-around gap-x-1">{children}</View>;
}
