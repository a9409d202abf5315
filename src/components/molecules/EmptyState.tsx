import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { GlyphDisc, type GlyphName } from '../atoms/Glyph';
import { Txt } from '../atoms/Txt';

interface EmptyStateProps extends PropsWithChildren {
  icon: GlyphName;
  title: string;
  help: string;
  tone?: Tone;
}

/** Says why there is nothing to see. Its children are the next actions. */
export function EmptyState({ icon, title, help, tone, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-1 px-4 py-4">
      <GlyphDisc name={icon} size={64} tone={tone} />
      <Txt role="heading" variant="title" color="heading" className="mt-1 text-center">
        {title}
      </Txt>
      <Txt variant="detail" className="text-center">
        {help}
      </Txt>
      {!!children && (
        <View className="mt-3 flex-row flex-wrap justify-center gap-2">{children}</View>
      )}
    </View>
  );
}
