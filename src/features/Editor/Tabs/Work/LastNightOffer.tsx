import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/molecules/Callout';
import { useSettled } from '@/components/molecules/useSettled';
import { shiftDay } from '@/domain/days';
import { deviceZone, momentAt } from '@/domain/moments';
import { likelyLastNight } from '@/domain/record/time';

import { useRecord } from '../../hooks/editorContext';
import { useHeaderChanges } from '../../hooks/useHeaderChanges';

/** A night's work is often written up after midnight, in a record that is dated the new day. */
export function LastNightOffer(): ReactElement | null {
  const { t } = useTranslation();
  const record = useRecord();
  const { setDate } = useHeaderChanges();
  const [now] = useState(() => momentAt(Date.now(), deviceZone));
  const isLikely = likelyLastNight(record, now);
  // It waits for a pause in the typing to come, and goes at once.
  if (!useSettled(isLikely) || !isLikely) return null;
  return (
    <Callout
      tone="warning"
      text={t('work.lastNight')}
      action={{ label: t('work.moveToYesterday'), run: () => setDate(shiftDay(record.date, -1)) }}
    />
  );
}
