import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { Glyph } from '@/components/atoms/Glyph';
import { Txt } from '@/components/atoms/Txt';
import { useTranslation } from '@/i18n';
import type { ImageSize, StoredImage } from '@/services/attachments';
import { useImageQuery } from '@/store/api/images';

interface SealedImageProps {
  image: StoredImage;
  size: ImageSize;
  label: string;
}

/** Fills its parent with an encrypted image, shown from memory. A thumbnail is cropped to fit. */
export function SealedImage({
  image: { id, path, mime },
  size,
  label,
}: SealedImageProps): ReactElement {
  const { t } = useTranslation();
  const { currentData: uri, isError } = useImageQuery({ id, path, mime, size });

  if (uri === null || isError) {
    return (
      <View className="flex-1 items-center justify-center bg-neutral-soft p-1">
        <Glyph name="image-broken-variant" color="heading" />
        <Txt variant="caption" color="heading" className="text-center">
          {t('media.damaged')}
        </Txt>
      </View>
    );
  }
  if (!uri) return <View className="flex-1" />;
  return (
    <Image
      accessibilityLabel={label}
      source={{ uri }}
      resizeMode={size === 'full' ? 'contain' : 'cover'}
      fadeDuration={0}
      style={{ flex: 1 }}
    />
  );
}
