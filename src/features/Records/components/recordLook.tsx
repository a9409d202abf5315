import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import type { GlyphName } from '@/components/atoms/Glyph';
import type { Formatter } from '@/domain/display/formatter';
import type { RecordSummary, Tally } from '@/domain/listing';
import type { RecordType } from '@/domain/record/types';
import { useTranslation } from '@/i18n';

export const TYPE_GLYPHS: Record<RecordType, GlyphName> = {
  trip: 'van-utility',
  work: 'hammer-wrench',
  combined: 'briefcase-outline',
};

/** Hours and distance, leaving out whichever is zero. */
export function figuresText(
  { minutes, distance }: Omit<Tally, 'count'>,
  format: Formatter,
): string {
  return [
    minutes > 0 && format.hours(minutes),
    distance.km + distance.mi > 0 && format.distanceSum(distance),
  ]
    .filter(Boolean)
    .join(' · ');
}

type RecordState = Pick<RecordSummary, 'status' | 'signState' | 'isCorrected' | 'isVoided'>;

export function StateBadges({
  status,
  signState,
  isCorrected,
  isVoided,
}: RecordState): ReactElement {
  const { t } = useTranslation();
  if (isVoided) return <Badge tone="danger" label={t('common.badge.voided')} />;
  return (
    <>
      <Badge
        tone={status === 'final' ? 'success' : 'neutral'}
        label={t(`common.badge.${status}`)}
      />
      {signState !== 'unsigned' && (
        <Badge
          tone={signState === 'signed' ? 'info' : 'warning'}
          label={t(`common.badge.${signState}`)}
        />
      )}
      {isCorrected && <Badge tone="warning" label={t('common.badge.corrected')} />}
    </>
  );
}
