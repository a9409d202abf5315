import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { ShareBar } from '@/components/atoms/ShareBar';
import { Txt } from '@/components/atoms/Txt';
import { DialogArea } from '@/components/molecules/DialogArea';
import { Layer } from '@/components/molecules/Layer';
import type { Progress } from '@/domain/backup';
import { useTranslation } from '@/i18n';

interface ProgressDialogProps {
  title: string;
  progress: Progress;
  onCancel: () => void;
}

/** Only its button cancels: a stray tap must not undo a minute's work. */
export function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps): ReactElement {
  const { t } = useTranslation();
  const stage = t(`backup.stage.${progress.stage}`);

  return (
    <Layer label={title} onDismiss={() => undefined}>
      <DialogArea>
        <ScrollView className="grow-0 rounded-pill bg-white" contentContainerClassName="gap-3 p-5">
          <Txt role="heading" variant="title" color="navy">
            {title}
          </Txt>
          <Txt variant="control" aria-live="polite">
            {stage}
          </Txt>
          <ShareBar label={stage} share={progress.share} />
          <Txt variant="detail">{t('backup.keepOpen')}</Txt>
          <PillButton kind="outline" label={t('common.cancel')} onPress={onCancel} />
        </ScrollView>
      </DialogArea>
    </Layer>
  );
}
