import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { AboveKeyboard } from '@/components/molecules/AboveKeyboard';
import { ActionBar } from '@/components/molecules/ActionBar';
import { Layer } from '@/components/molecules/Layer';
import type { StoredImage } from '@/services/attachments';

import { SealedImage } from './SealedImage';

interface ImageViewerProps extends PropsWithChildren {
  image: StoredImage;
  title: string;
  onClose: () => void;
  onRemove?: () => unknown;
}

/** An image on the whole screen. Its children, such as a caption, stand beneath it. */
export function ImageViewer({
  image,
  title,
  onClose,
  onRemove,
  children,
}: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Layer label={title} onDismiss={onClose}>
      <AboveKeyboard>
        <View className="flex-1 bg-white" style={{ paddingTop: top }}>
          <Txt role="heading" variant="strong" className="px-4 py-3">
            {title}
          </Txt>
          <View className="flex-1 bg-night">
            <SealedImage image={image} size="full" label={title} />
          </View>
          {!!children && <View className="px-4 py-2">{children}</View>}
          <ActionBar>
            {onRemove && (
              <GlyphButton
                icon="trash-can-outline"
                color="danger"
                className="-ml-2"
                label={t('common.remove')}
                onPress={onRemove}
              />
            )}
            <PillButton className="grow" label={t('common.done')} onPress={onClose} />
          </ActionBar>
        </View>
      </AboveKeyboard>
    </Layer>
  );
}
