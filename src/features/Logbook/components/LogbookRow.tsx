import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import type { LogbookLine } from '@/domain/logbook/logbook';
import { HistoryList } from '@/features/Records/components/HistoryList';
import { useRecordLinks } from '@/features/Records/hooks/useRecordLinks';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';

interface LogbookRowProps {
  /** Of the line's record. */
  id: string;
  line: LogbookLine;
  isLocked: boolean;
}

/** One segment, with the corrections that it has had. */
export function LogbookRow({ id, line, isLocked }: LogbookRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const links = useRecordLinks();
  const { segment, date, status, corrections } = line;
  // The screen names the vehicle, and this card the segment, so neither is said again.
  const { title, detail, amount } = useRowText().segment({
    ...segment,
    vehicleId: null,
    ...(segment.tripClass === 'private' && { departure: null, arrival: null }),
  });
  const history = corrections.map((correction) => ({ ...correction, subject: '' }));
  const struck = status === 'voided' ? 'line-through' : '';
  const target = { section: 'trip', rowId: segment.id } as const;

  return (
    <Card testID="logbook-row">
      <View className="flex-row items-center">
        <Tappable className="flex-1 py-2.5 pl-4" onPress={() => links.open({ id, target })}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Txt variant="section">{format.day(date, 'weekday')}</Txt>
            {(status === 'draft' || status === 'voided') && (
              <Badge
                tone={status === 'voided' ? 'danger' : 'neutral'}
                label={t(`common.badge.${status}`)}
              />
            )}
          </View>
          <Txt variant="strong" className={struck}>
            {title}
          </Txt>
          <Txt variant="detail" className={struck}>
            {detail}
          </Txt>
        </Tappable>
        <View className="items-end self-stretch">
          <Txt variant="figure" className={`px-3 pt-2 ${struck}`}>
            {amount}
          </Txt>
          {status === 'final' && (
            <GlyphButton
              icon={isLocked ? 'lock-outline' : 'pencil-outline'}
              color={isLocked ? 'muted' : 'action'}
              label={t(isLocked ? 'refusal.periodLocked' : 'editor.correct')}
              onPress={() => links.open({ id, target, correct: true })}
            />
          )}
        </View>
      </View>
      {history.length > 0 && (
        <View className="gap-2.5 px-4 pb-3">
          <HistoryList corrections={history} />
        </View>
      )}
    </Card>
  );
}
