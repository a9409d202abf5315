import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { Callout } from '@/components/molecules/Callout';
import { FormScroll } from '@/components/molecules/FormScroll';
import { Sheet } from '@/components/molecules/Sheet';
import { useFormat } from '@/context/format';
import { COUNTED } from '@/domain/backup';
import { deviceZone, momentAt } from '@/domain/moments';
import { useTranslation } from '@/i18n';
import type { StagedRestore } from '@/store/restore';

import { Losses } from './Losses';

const COLUMN = 'w-[28%] text-right';

function CountTable({ counts, currentCounts }: StagedRestore): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="px-1">
      <View aria-hidden className="flex-row justify-end pb-1">
        {currentCounts && (
          <Txt variant="caption" className={COLUMN}>
            {t('backup.now')}
          </Txt>
        )}
        <Txt variant="caption" className={COLUMN}>
          {t('backup.inBackup')}
        </Txt>
      </View>
      {COUNTED.map((kind) => {
        const name = t(`backup.counts.${kind}`);
        const backup = format.whole(counts[kind]);
        const now = currentCounts && format.whole(currentCounts[kind]);
        return (
          <View
            key={kind}
            accessible
            role="group"
            aria-label={
              now
                ? t('backup.compared', { name, now, backup })
                : t('backup.counted', { name, backup })
            }
            className="flex-row flex-wrap items-center justify-end border-t border-divider py-2"
          >
            <Txt className="grow">{name}</Txt>
            {!!now && (
              <Txt variant="figure" color="muted" className={COLUMN}>
                {now}
              </Txt>
            )}
            <Txt variant="figure" className={COLUMN}>
              {backup}
            </Txt>
          </View>
        );
      })}
    </View>
  );
}

interface PreviewSheetProps {
  staged: StagedRestore;
  onConfirm: () => Promise<void>;
  onCancel: () => Promise<void>;
}

export function PreviewSheet({ staged, onConfirm, onCancel }: PreviewSheetProps): ReactElement {
  const { createdAt, currentCounts, unreadableImages } = staged;
  const { t } = useTranslation();
  const format = useFormat();
  // One answer only: a switch and a discard must never run side by side.
  const [answer, setAnswer] = useState<'confirm' | 'cancel' | null>(null);
  const give = async (given: 'confirm' | 'cancel'): Promise<void> => {
    if (answer) return;
    setAnswer(given);
    await (given === 'confirm' ? onConfirm() : onCancel());
    setAnswer(null);
  };
  const losesData = !currentCounts || Object.values(currentCounts).some((count) => count > 0);

  return (
    <Sheet
      title={t(losesData ? 'backup.previewTitle' : 'backup.restore')}
      onClose={() => give('cancel')}
      closeLabel={t('common.cancel')}
      actions={
        <PillButton
          kind={losesData ? 'danger' : 'main'}
          className="grow"
          label={t('common.confirm')}
          loading={answer === 'confirm'}
          onPress={() => give('confirm')}
        />
      }
    >
      <FormScroll forReading>
        <Txt color="heading" className="px-1">
          {t('backup.madeAt', { when: format.moment(momentAt(createdAt, deviceZone)) })}
        </Txt>
        {losesData && <Callout tone="warning" text={t('backup.replaces')} />}
        {staged.lost && <Losses {...staged.lost} />}
        <CountTable {...staged} />
        {unreadableImages > 0 && (
          <Callout
            tone="warning"
            text={t('backup.unreadableImages', { count: unreadableImages })}
          />
        )}
      </FormScroll>
    </Sheet>
  );
}
