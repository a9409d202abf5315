import type { ReactElement } from 'react';
import { View } from 'react-native';

import { palette, tones, type Tone } from '@/theme/tokens';

import { Txt } from './Txt';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { text, ground } = tones[tone];
  return (
    <View
      className="max-w-full rounded-badge px-1.5 py-0.5"
      style={{ backgroundColor: palette[ground] }}
    >
      <Txt variant="caption" color={text}>
        {label}
      </Txt>
    </View>
  );
}
