import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { GlyphDisc } from '@/components/atoms/Glyph';
import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useIsLargeText } from '@/components/atoms/useIsLargeText';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import type { RecordSummary } from '@/domain/listing';
import { joined } from '@/domain/text';

import { useRecordLinks } from '../hooks/useRecordLinks';
import { figuresText, StateBadges, TYPE_GLYPHS } from './recordLook';

interface RecordCardProps {
  record: RecordSummary;
  /** What the page itself is about, which its rows do not repeat. */
  within?: 'client' | 'project';
  timer?: 'running' | 'paused';
}

export const RecordCard = memo(function RecordCard({
  record,
  within,
  timer,
}: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const links = useRecordLinks();
  // Large text needs the width, and the day's heading has the date.
  const hasDateBlock = !useIsLargeText();
  const struck = record.isVoided ? 'line-through' : '';
  const [title, ...rest] = [
    !within && (nameOf(record.clientId) ?? t('common.noClient')),
    within !== 'project' && nameOf(record.projectId),
    record.headline,
  ].filter(Boolean);
  const { start, end, soleClass } = record;
  const details = joined(start && end && `${format.time(start)}–${format.time(end)}`, ...rest);
  const figures = figuresText(record, format);

  return (
    <View className="px-4 pb-2">
      <Card testID="record-row" className="flex-row items-center">
        <Tappable className="flex-1 flex-row py-2.5" onPress={() => links.open({ id: record.id })}>
          {hasDateBlock && (
            <View className="min-w-14 items-center justify-center border-r border-divider px-2">
              <Txt variant="total">{Number(record.date.slice(8))}</Txt>
              <Txt variant="caption" className="uppercase">
                {format.day(record.date, 'monthShort')}
              </Txt>
            </View>
          )}
          <View className="flex-1 gap-0.5 pl-3">
            <View className="flex-row items-center gap-2">
              <View role="img" aria-label={t(`common.type.${record.type}`)}>
                <GlyphDisc name={TYPE_GLYPHS[record.type]} size={26} />
              </View>
              <Txt
                variant="strong"
                color={record.clientId ? 'ink' : 'muted'}
                numberOfLines={2}
                className={`flex-1 ${struck}`}
              >
                {title ?? t(`common.type.${record.type}`)}
              </Txt>
            </View>
            {details !== '' && (
              <Txt variant="detail" numberOfLines={start ? 2 : 1} className={struck}>
                {details}
              </Txt>
            )}
            <View className="flex-row flex-wrap items-center gap-1">
              {figures !== '' && (
                <Txt variant="smallFigure" className={`mr-1 ${struck}`}>
                  {figures}
                </Txt>
              )}
              {soleClass && soleClass !== 'business' && (
                <Badge tone="info" label={t(`common.tripClass.${soleClass}`)} />
              )}
              <StateBadges {...record} />
              {timer && <Badge tone="info" label={t(`home.timer.${timer}`)} />}
            </View>
          </View>
        </Tappable>
        <GlyphButton
          icon="repeat"
          color="action"
          label={t('common.repeat')}
          onPress={() => links.repeat(record.id)}
        />
      </Card>
    </View>
  );
});
