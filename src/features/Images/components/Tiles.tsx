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
      <View className="aspect-square overflow-hidden rounded-card border border-divider bg-white">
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

/** One image in a form, such as a receipt. */
export function ImageRow({
  image,
  label,
  onPress,
}: TileProps & { image: Attachment }): ReactElement {
  return (
    <Tappable
      aria-label={label}
      className="flex-row items-center gap-3 overflow-hidden rounded-field border border-muted bg-white pr-3"
      onPress={onPress}
    >
      <View className="h-20 w-20">
        <SealedImage image={image} size="thumbnail" label={label} />
      </View>
      <Txt className="flex-1">{label}</Txt>
      <Glyph name="chevron-right" color="muted" />
    </Tappable>
  );
}

interface DashedTileProps extends TileProps {
  /** Makes the tile large, to stand in for an empty grid. */
  help?: string;
}

/** It takes the full width, so that its label fits at any text size. */
export function DashedTile({ label, onPress, help }: DashedTileProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      className={`items-center justify-center gap-1.5 rounded-card border-2 border-dashed border-muted bg-white ${help ? 'px-6 py-10' : 'min-h-field flex-row p-2'}`}
      onPress={onPress}
    >
      <Glyph name="camera-plus-outline" size={help ? 40 : 28} />
      <Txt variant={help ? 'strong' : 'control'} color="navy" className="shrink text-center">
        {label}
      </Txt>
      {!!help && (
        <Txt variant="detail" className="text-center">
          {help}
        </Txt>
      )}
    </Tappable>
  );
}
