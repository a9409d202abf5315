import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/feedback';
import { byId } from '@/domain/directory';
import { withImage, withReceipt } from '@/domain/record/images';
import type { Attachment, Expense } from '@/domain/record/types';
import { ImageSourceSheet, PickMessages } from '@/features/Images/components/ImageSourceSheet';
import { ImageViewer } from '@/features/Images/components/ImageViewer';
import { DashedTile, ImageTile, TileGrid } from '@/features/Images/components/Tiles';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useRecordImages } from '../../hooks/useRecordImages';

export function ReceiptField({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const { edit } = useEditor();
  const receipt = byId(useRecord().attachments, expense.receiptId);
  const picker = useRecordImages(expense.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const [isViewing, setIsViewing] = useState(false);

  const remove = async (removed: Attachment): Promise<void> => {
    setIsViewing(false);
    if (!(await edit((record) => withReceipt(record, expense.id, null)))) return;
    notify({
      text: t('editor.removed'),
      action: {
        label: t('common.undo'),
        run: () => edit((record) => withImage(record, removed, expense.id)),
      },
    });
  };

  return (
    <>
      {receipt ? (
        <TileGrid>
          <ImageTile
            image={receipt}
            label={t('field.receipt')}
            onPress={() => setIsViewing(true)}
          />
        </TileGrid>
      ) : (
        <DashedTile isWide label={t('media.addReceipt')} onPress={() => setIsChoosing(true)} />
      )}
      <PickMessages picker={picker} />
      {isChoosing && (
        <ImageSourceSheet
          title={t('media.addReceipt')}
          picker={picker}
          onOpenChange={setIsChoosing}
        />
      )}
      {isViewing && receipt && (
        <ImageViewer
          image={receipt}
          title={t('field.receipt')}
          onClose={() => setIsViewing(false)}
          onRemove={() => remove(receipt)}
        />
      )}
    </>
  );
}
