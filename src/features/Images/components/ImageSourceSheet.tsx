import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/molecules/Callout';
import { ListRow } from '@/components/molecules/ListRow';
import { Sheet } from '@/components/molecules/Sheet';
import { useTranslation } from '@/i18n';
import { imageSource } from '@/platform/images/imageSource';

import type { ImageOrigin, ImagePick } from '../hooks/useImagePick';

function DeniedMessage({ origin }: { origin: ImageOrigin }): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = imageSource;
  return (
    <Callout
      tone="warning"
      text={t(`media.denied.${origin}`)}
      action={
        openSystemSettings ? { label: t('media.openSettings'), run: openSystemSettings } : undefined
      }
    />
  );
}

interface ImageSourceSheetProps {
  title: string;
  picker: Pick<ImagePick, 'pick' | 'denied'>;
  onOpenChange: (isOpen: boolean) => void;
}

/** Camera or gallery. After a denial it comes back with the reason, and the other way still open. */
export function ImageSourceSheet({
  title,
  picker,
  onOpenChange,
}: ImageSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const choose = async (origin: ImageOrigin): Promise<void> => {
    onOpenChange(false);
    if (!(await picker.pick(origin))) onOpenChange(true);
  };
  return (
    <Sheet title={title} onClose={() => onOpenChange(false)}>
      <View className="pb-3">
        {picker.denied && (
          <View className="px-4 pb-2">
            <DeniedMessage origin={picker.denied} />
          </View>
        )}
        <ListRow icon="camera-outline" title={t('media.camera')} onPress={() => choose('camera')} />
        <ListRow
          icon="image-multiple-outline"
          title={t('media.gallery')}
          onPress={() => choose('gallery')}
        />
      </View>
    </Sheet>
  );
}

export function PickMessages({
  picker: { progress, complaints },
}: {
  picker: ImagePick;
}): ReactElement {
  return (
    <>
      {progress && <Callout text={progress} />}
      {complaints.map((text) => (
        <Callout key={text} tone="danger" text={text} />
      ))}
    </>
  );
}
