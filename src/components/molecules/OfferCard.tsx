import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '../atoms/Glyph';
import { Tappable } from '../atoms/Tappable';
import { Txt } from '../atoms/Txt';

interface OfferCardProps {
  title: string;
  detail: string;
  onPress: () => unknown;
}

/** A chip of two lines, for something remembered that fills several fields in one tap. */
export function OfferCard({ title, detail, onPress }: OfferCardProps): ReactElement {
  return (
    <Tappable
      className="min-h-field flex-row items-center gap-2.5 rounded-[20px] bg-tint px-3.5 py-2"
      onPress={onPress}
    >
      <Glyph name="history" size={22} />
      <View className="flex-1">
        <Txt variant="strong" color="navy" numberOfLines={2}>
          {title}
        </Txt>
        <Txt variant="detail" color="heading" numberOfLines={6}>
          {detail}
        </Txt>
      </View>
      <Glyph name="plus" size={22} color="action" />
    </Tappable>
  );
}
