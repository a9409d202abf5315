import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/atoms/Glyph';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import type { Attachment } from '@/domain/record/types';

import { SealedImage } from './SealedImage';

export function TileGrid({ children }: PropsWithChildren): ReactElement {
  return <View className="-m-1 flex-row flex-wrap items-start">{children}</View>;
}

interface TileProps {
  label: string;
  onPress: () => unknown;
}

export function ImageTile({
  image,
  label,
  onPress,
}: TileProps & { image: Attachment }): ReactElement {
  return (
    <Tappable
      testID="image-tile"
      aria-label={image.caption ? `${label}: ${image.caption}` : label}
      className="w-1/3 p-1"
      onPress={onPress}
    >
      <View className="aspect-square overflow-hidden rounded-card border border-hairline bg-white">
        <SealedImage image={image} size="thumbnail" label={label} />
      </View>
      {image.caption !== '' && (
        <Txt variant="caption" numberOfLines={2} className="pt-0.5">
          {image.caption}
        </Txt>
      )}
    </Tappable>
  );
}

export function DashedTile({
  label,
  onPress,
  isWide,
}: TileProps & { isWide?: boolean }): ReactElement {
  return (
    <Tappable className={isWide ? 'w-full' : 'w-1/3 p-1'} onPress={onPress}>
      <View
        className={`items-center justify-center gap-1.5 rounded-card border-2 border-dashed border-muted bg-white p-2 ${isWide ? 'min-h-field flex-row' : 'aspect-square'}`}
      >
        <Glyph name="camera-plus-outline" size={28} />
        <Txt variant="control" color="navy" className="text-center">
          {label}
        </Txt>
      </View>
    </Tappable>
  );
}
