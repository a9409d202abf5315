import { type ReactElement, useState } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { Callout } from '@/components/molecules/Callout';
import { useFeedback } from '@/context/feedback';
import type { RecordFilter } from '@/domain/listing';
import { useTranslation } from '@/i18n';
import type { BilledBatch } from '@/services/exports/billing';
import { useMarkBilledMutation, useUnmarkBilledMutation } from '@/store/api/exports';

/** Marks the records of the billing preparation that was just made, and takes that back. */
export function MarkBilled({ filter }: { filter: RecordFilter }): ReactElement {
  const { t } = useTranslation();
  const { attempt } = useFeedback();
  const [mark] = useMarkBilledMutation();
  const [unmark] = useUnmarkBilledMutation();
  const [batch, setBatch] = useState<BilledBatch | null>(null);
  if (!batch)
    return (
      <PillButton
        kind="soft"
        className="w-full"
        icon="check"
        label={t('billed.mark')}
        onPress={() => attempt(async () => setBatch(await mark(filter).unwrap()))}
      />
    );
  if (batch.count === 0) return <Callout className="w-full" text={t('billed.none')} />;
  const undo = async (): Promise<void> => {
    await unmark(batch).unwrap();
    setBatch(null);
  };
  return (
    <Callout
      className="w-full"
      tone="success"
      text={t('billed.marked', { count: batch.count })}
      action={{ label: t('common.undo'), run: () => attempt(undo) }}
    />
  );
}
