import { type ReactElement, useState } from 'react';

import { byId } from '@/domain/directory';
import { withImage, withReceipt } from '@/domain/record/images';
import type { Attachment, Expense } from '@/domain/record/types';
import { ImageSourceSheet } from '@/features/Images/components/ImageSourceSheet';
import { ImageViewer } from '@/features/Images/components/ImageViewer';
import { DashedTile, ImageRow } from '@/features/Images/components/Tiles';
import { useTranslation } from '@/i18n';

import { PickNotes } from '../../components/PickNotes';
import { useRecord } from '../../hooks/editorContext';
import { useRecordImages } from '../../hooks/useRecordImages';
import { useRemoval } from '../../hooks/useRowActions';

export function ReceiptField({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation();
  const removeWithUndo = useRemoval();
  const receipt = byId(useRecord().attachments, expense.receiptId);
  const picker = useRecordImages(expense.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const [isViewing, setIsViewing] = useState(false);

  const remove = (removed: Attachment): Promise<boolean> => {
    setIsViewing(false);
    return removeWithUndo(
      (record) => withReceipt(record, expense.id, null),
      (record) => withImage(record, removed, expense.id),
    );
  };

  return (
    <>
      {receipt ? (
        <ImageRow image={receipt} label={t('field.receipt')} onPress={() => setIsViewing(true)} />
      ) : (
        <DashedTile label={t('media.addReceipt')} onPress={() => setIsChoosing(true)} />
      )}
      <PickNotes ownerId={expense.id} />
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
