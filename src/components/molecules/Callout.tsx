import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { palette, tones, type Tone } from '@/theme/tokens';

import { Glyph, TONE_GLYPHS } from '../atoms/Glyph';
import { Tappable } from '../atoms/Tappable';
import { Txt } from '../atoms/Txt';
import { useIsLargeText } from '../atoms/useIsLargeText';

interface CalloutProps extends PropsWithChildren {
  text: string;
  tone?: Tone;
  action?: { label: string; run: () => unknown };
  className?: string;
}

/** A pastel message. Only its action and children take touches. */
export function Callout({
  text,
  tone = 'info',
  action,
  className = '',
  children,
}: CalloutProps): ReactElement {
  const { text: color, ground } = tones[tone];
  const isStacked = useIsLargeText();
  return (
    <View
      className={`rounded-field px-3 ${className}`}
      style={{ backgroundColor: palette[ground] }}
      pointerEvents="box-none"
    >
      <View
        className={isStacked ? 'items-end' : 'flex-row items-center gap-2'}
        pointerEvents="box-none"
      >
        <View
          className={`flex-row items-center gap-2 py-2.5 ${isStacked ? 'self-stretch' : 'flex-1'}`}
          pointerEvents="none"
        >
          <Glyph name={TONE_GLYPHS[tone]} color={color} size={20} />
          <Txt
            role={tone === 'danger' ? 'alert' : 'status'}
            aria-live="polite"
            variant="control"
            color={color}
            className="min-w-0 flex-1"
          >
            {text}
          </Txt>
        </View>
        {action && (
          <Tappable
            className={`min-h-target min-w-target items-center justify-center px-1 ${isStacked ? 'max-w-full' : 'max-w-[45%]'}`}
            onPress={action.run}
          >
            <Txt variant="strong" color={color} className="underline">
              {action.label}
            </Txt>
          </Tappable>
        )}
      </View>
      {children}
    </View>
  );
}
