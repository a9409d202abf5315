import type { ReactElement } from 'react';

import { Callout } from '@/components/molecules/Callout';
import { useFormat } from '@/context/format';
import { gapText } from '@/domain/display/gapText';
import { isOverlap } from '@/domain/logbook/chain';
import type { LoggedGap } from '@/domain/logbook/logbook';
import { joined } from '@/domain/text';
import { useTranslation } from '@/i18n';

export function GapLine({
  gap,
  onResolve,
}: {
  gap: LoggedGap;
  onResolve: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = gapText(gap, format, t);
  if (!gap.explanation) {
    const tone = gap.isStrict ? 'danger' : isOverlap(gap) ? 'warning' : 'neutral';
    const hasWayOn = gap.isStrict ? !gap.isSealed : !isOverlap(gap);
    return (
      <Callout
        tone={tone}
        text={text}
        action={hasWayOn ? { label: t('logbook.gap.resolve'), run: onResolve } : undefined}
      />
    );
  }
  const { reason, at } = gap.explanation;
  return (
    <Callout
      tone="neutral"
      text={`${text}\n${joined(`${t('editor.reason')}: ${reason}`, format.moment(at))}`}
    />
  );
}
