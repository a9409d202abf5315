import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { AboveKeyboard } from '@/components/molecules/AboveKeyboard';
import { ActionBar } from '@/components/molecules/ActionBar';
import { Layer } from '@/components/molecules/Layer';
import { useTranslation } from '@/i18n';
import type { StoredImage } from '@/services/attachments';

import { SealedImage } from './SealedImage';

/** An image's place among several, and how to show another of them. */
interface Series {
  index: number;
  count: number;
  show: (index: number) => void;
}

function SeriesButtons({ index, count, show }: Series): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GlyphButton
        repeats
        icon="chevron-left"
        label={t('media.previous')}
        disabled={index === 0}
        onPress={() => show(index - 1)}
      />
      <GlyphButton
        repeats
        icon="chevron-right"
        label={t('media.next')}
        disabled={index === count - 1}
        onPress={() => show(index + 1)}
      />
    </>
  );
}

interface ImageViewerProps extends PropsWithChildren {
  image: StoredImage;
  title: string;
  onClose: () => void;
  onRemove?: () => unknown;
  series?: Series;
}

/** An image on the whole screen. Its children, such as a caption, stand beneath it. */
export function ImageViewer({
  image,
  title,
  onClose,
  onRemove,
  series,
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
            {series && series.count > 1 && <SeriesButtons {...series} />}
            <PillButton className="grow" label={t('common.done')} onPress={onClose} />
          </ActionBar>
        </View>
      </AboveKeyboard>
    </Layer>
  );
}
