import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { Glyph, GlyphDisc } from '@/components/atoms/Glyph';
import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useIsLargeText } from '@/components/atoms/useIsLargeText';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { sameData } from '@/domain/equality';
import { clockSpan } from '@/domain/listing';
import { joined } from '@/domain/text';
import type { TourStop } from '@/domain/tour/dayAsTour';
import { useTranslation } from '@/i18n';
import { useUnderWay } from '@/store/api/records';

import { useRecordLinks } from '../hooks/useRecordLinks';
import { figuresText, StateBadges, TYPE_GLYPHS } from './recordLook';

interface RecordCardProps {
  record: TourStop;
  /** What the page itself is about, which its rows do not repeat. */
  within?: 'client' | 'project';
}

/** The type's icon, over the time at which the record begins. */
function StopMark({ record }: Pick<RecordCardProps, 'record'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { start } = clockSpan(record);
  return (
    <View
      className={`items-center justify-center border-r border-divider px-1 ${format.region.hour12 ? 'min-w-16' : 'min-w-target'}`}
    >
      <View role="img" aria-label={t(`common.type.${record.type}`)}>
        <GlyphDisc name={TYPE_GLYPHS[record.type]} size={24} />
      </View>
      {start && (
        <Txt variant="caption" color="navy">
          {format.time(start)}
        </Txt>
      )}
    </View>
  );
}

function Misfits({
  record: { overlapsEarlier, hole },
}: Pick<RecordCardProps, 'record'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = hole ? format.distance({ ...hole, milli: Math.abs(hole.milli) }) : '';
  const text = joined(
    overlapsEarlier && t('tour.overlap'),
    hole && t(hole.milli > 0 ? 'tour.hole' : 'tour.countedTwice', { distance }),
  );
  return (
    <View className="flex-row items-center gap-1 px-2 pb-1">
      <Glyph name="alert-outline" size={16} color="warning" />
      <Txt variant="caption" color="warning" className="flex-1">
        {text}
      </Txt>
    </View>
  );
}

/** A refresh makes all of a page's records anew, so they are compared by what they hold. */
export const RecordCard = memo(function RecordCard({
  record,
  within,
}: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const links = useRecordLinks();
  const isLargeText = useIsLargeText();
  const underWay = useUnderWay(record.id);
  const struck = record.isVoided ? 'line-through' : '';
  const client =
    nameOf(record.clientId) ?? t(underWay === 'driving' ? 'common.type.trip' : 'common.noClient');
  const [title, ...rest] = [
    !within && client,
    within !== 'project' && nameOf(record.projectId),
    record.headline,
  ].filter(Boolean);
  const [soleClass, otherClass] = new Set(record.legs.map(({ tripClass }) => tripClass));
  const figures = figuresText(record, format);
  const line = isLargeText ? 'items-start' : 'flex-row items-center gap-x-1.5';

  return (
    <View className="px-4 pb-1.5">
      {(record.overlapsEarlier || record.hole) && <Misfits record={record} />}
      <Card testID="record-row" className="flex-row items-center">
        <Tappable
          className="min-h-target flex-1 flex-row py-1"
          onPress={() => links.open({ id: record.id })}
        >
          {!isLargeText && <StopMark record={record} />}
          <View className="flex-1 justify-center pl-2.5">
            <View className={`flex-wrap justify-between ${line}`}>
              <Txt
                variant="strong"
                color={record.clientId ? 'ink' : 'muted'}
                numberOfLines={isLargeText ? 2 : 1}
                className={`${isLargeText ? '' : 'grow basis-20'} ${struck}`}
              >
                {title ?? t(`common.type.${record.type}`)}
              </Txt>
              <View className="max-w-full flex-row flex-wrap gap-1">
                {record.status === 'final' &&
                  soleClass &&
                  soleClass !== 'business' &&
                  !otherClass && <Badge tone="info" label={t(`common.tripClass.${soleClass}`)} />}
                {underWay ? (
                  <Badge tone="info" label={t(`home.underWay.${underWay}`)} />
                ) : (
                  <StateBadges {...record} />
                )}
              </View>
            </View>
            <View className={line}>
              {figures !== '' && (
                <Txt variant="smallFigure" className={struck}>
                  {figures}
                </Txt>
              )}
              <Txt
                variant="detail"
                numberOfLines={1}
                className={`${isLargeText ? '' : 'flex-1'} ${struck}`}
              >
                {joined(...rest)}
              </Txt>
            </View>
          </View>
        </Tappable>
        {underWay ? (
          <View className="w-2" />
        ) : (
          <GlyphButton
            icon="repeat"
            color="action"
            label={t('common.repeat')}
            onPress={() => links.repeat(record.id)}
          />
        )}
      </Card>
    </View>
  );
}, sameData);
