import type { ReactElement } from 'react';

import { useFeedback } from '@/context/feedback';
import { useTranslation } from '@/i18n';
import { outbox } from '@/platform/sharing/outbox';
import type { OutgoingFile } from '@/platform/sharing/outboxContract';

import { PillButton } from '../atoms/PillButton';

interface SaveToFolderButtonProps {
  file: OutgoingFile;
  onSaved?: () => Promise<void>;
}

/** Shown only where the share sheet cannot save a file itself. */
export function SaveToFolderButton({
  file,
  onSaved,
}: SaveToFolderButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { attempt, notify } = useFeedback();
  const { saveToFolder } = outbox;
  if (!saveToFolder) return null;

  const save = async (): Promise<void> => {
    const name = await saveToFolder(file);
    if (!name) return;
    notify({ text: t('common.savedAs', { name }), tone: 'success' });
    await onSaved?.();
  };
  return (
    <PillButton
      kind="soft"
      className="w-full"
      label={t('common.saveToFolder')}
      onPress={() => attempt(save)}
    />
  );
}
