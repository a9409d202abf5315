import { useState, type ReactElement } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { Callout } from '@/components/molecules/Callout';
import { FormScroll } from '@/components/molecules/FormScroll';
import { SaveToFolderButton } from '@/components/molecules/SaveToFolderButton';
import { Sheet } from '@/components/molecules/Sheet';
import { useFeedback } from '@/context/feedback';
import { useSaveSettings } from '@/context/useSaveSettings';
import { useTranslation } from '@/i18n';
import { outbox } from '@/platform/sharing/outbox';
import type { ReadyBackup } from '@/store/backup';

interface ReadySheetProps {
  backup: ReadyBackup;
  onClose: () => void;
}

/** It stays open after sharing, since a share sheet does not say whether it was cancelled. */
export function ReadySheet({ backup, onClose }: ReadySheetProps): ReactElement {
  const { file, createdAt, unreadableImages, unsavedDrafts } = backup;
  const { t } = useTranslation();
  const { ask, attempt } = useFeedback();
  const saveSettings = useSaveSettings();
  const [hasLeft, setHasLeft] = useState(false);

  const noteAsMade = async (): Promise<void> => {
    setHasLeft(true);
    await saveSettings({ lastBackupAt: createdAt });
  };
  const share = async (): Promise<void> => {
    await outbox.share(file);
    await noteAsMade();
  };
  const close = async (): Promise<void> => {
    if (!hasLeft) {
      if (
        !(await ask({
          title: t('backup.dropTitle'),
          message: t('backup.dropMessage'),
          confirmLabel: t('common.discard'),
        }))
      )
        return;
      await attempt(() => outbox.discard(file));
    }
    onClose();
  };

  return (
    <Sheet
      title={t('backup.ready')}
      onClose={close}
      actions={
        <>
          <SaveToFolderButton file={file} onSaved={noteAsMade} />
          <PillButton
            kind={hasLeft ? 'soft' : 'main'}
            className="grow"
            label={t(outbox.downloads ? 'backup.download' : 'backup.share')}
            onPress={() => attempt(share)}
          />
          {hasLeft && <PillButton className="grow" label={t('common.done')} onPress={onClose} />}
        </>
      }
    >
      <FormScroll>
        <Txt variant="control" color="navy" className="px-1">
          {file.name}
        </Txt>
        <Txt color="heading" className="px-1">
          {t('backup.readyHelp')}
        </Txt>
        {unreadableImages > 0 && (
          <Callout
            tone="warning"
            text={t('backup.unreadableImages', { count: unreadableImages })}
          />
        )}
        {unsavedDrafts > 0 && (
          <Callout tone="warning" text={t('backup.unsavedDrafts', { count: unsavedDrafts })} />
        )}
      </FormScroll>
    </Sheet>
  );
}
