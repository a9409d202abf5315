import { memo, type ReactElement, useState } from 'react';

import { Field } from '@/components/molecules/Field';
import { FormScroll } from '@/components/molecules/FormScroll';
import { NearRows } from '@/components/molecules/NearRows';
import { useFeedback } from '@/context/feedback';
import { byId } from '@/domain/directory';
import { LIMITS } from '@/domain/limits';
import { patchRow, photosOf } from '@/domain/record/rows';
import type { Attachment } from '@/domain/record/types';
import { ImageSourceSheet } from '@/features/Images/components/ImageSourceSheet';
import { ImageViewer } from '@/features/Images/components/ImageViewer';
import { DashedTile, ImageTile, TileGrid } from '@/features/Images/components/Tiles';
import { useTranslation } from '@/i18n';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useRecordImages } from '../../hooks/useRecordImages';
import { useRemoveRow } from '../../hooks/useRowActions';

interface PhotoTileProps {
  photo: Attachment;
  number: number;
  onOpen: (id: string) => void;
}

const PhotoTile = memo(function PhotoTile({ photo, number, onOpen }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ImageTile
      image={photo}
      label={t('media.photo', { number })}
      onPress={() => onOpen(photo.id)}
    />
  );
});

function CaptionField({ photoId }: { photoId: string }): ReactElement {
  const { t } = useTranslation();
  const { edit } = useEditor();
  return (
    <Field
      label={t('field.caption')}
      isProse
      value={byId(useRecord().attachments, photoId)?.caption ?? ''}
      onChangeText={(caption) =>
        void edit((record) => patchRow(record, 'attachments', photoId, { caption }))
      }
    />
  );
}

/** `help` stands in the tile for as long as there is no photo. */
export function RecordPhotos({ help }: { help?: string }): ReactElement {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const photos = photosOf(useRecord());
  const picker = useRecordImages();
  const remove = useRemoveRow();
  const [isChoosing, setIsChoosing] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = byId(photos, openId);

  const add = (): void => {
    if (photos.length < LIMITS.photosPerRecord) setIsChoosing(true);
    else
      notify({
        text: t('refusal.tooManyPhotos', { limit: LIMITS.photosPerRecord }),
        tone: 'danger',
      });
  };

  return (
    <>
      <DashedTile
        label={t('media.addPhoto')}
        help={photos.length === 0 ? help : undefined}
        onPress={add}
      />
      <TileGrid>
        <NearRows
          rows={photos}
          lineHeight={108}
          perLine={3}
          renderRow={(photo, index) => (
            <PhotoTile photo={photo} number={index + 1} onOpen={setOpenId} />
          )}
        />
      </TileGrid>
      {isChoosing && (
        <ImageSourceSheet
          title={t('media.addPhoto')}
          picker={picker}
          onOpenChange={setIsChoosing}
        />
      )}
      {open && (
        <ImageViewer
          image={open}
          title={t('media.photo', { number: photos.indexOf(open) + 1 })}
          series={{
            index: photos.indexOf(open),
            count: photos.length,
            show: (index) => setOpenId(photos[index]?.id ?? null),
          }}
          onClose={() => setOpenId(null)}
          onRemove={() => {
            setOpenId(null);
            return remove('attachments', open.id);
          }}
        >
          <CaptionField key={open.id} photoId={open.id} />
        </ImageViewer>
      )}
    </>
  );
}

export function PhotosPane(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScroll>
      <RecordPhotos help={t('media.photosHelp')} />
    </FormScroll>
  );
}
