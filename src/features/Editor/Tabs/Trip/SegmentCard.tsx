import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { Glyph } from '@/components/atoms/Glyph';
import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import type { Day } from '@/domain/days';
import type { Distance } from '@/domain/distance';
import { moveRow } from '@/domain/record/rows';
import type { Segment } from '@/domain/record/types';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';

import { LockedBadge } from '../../components/LockedBadge';
import { RowProblem } from '../../components/RowProblem';
import { SuggestedBadge } from '../../components/SuggestedBadge';
import { useEditor } from '../../hooks/editorContext';
import { UsualDistance } from './UsualDistance';

interface SegmentCardProps {
  segment: Segment;
  date: Day;
  warnings: readonly string[];
  /** The known route's distance, where this one is far from it. */
  usual: Distance | null;
  isFilledIn: boolean;
  isFixed: boolean;
  index: number;
  count: number;
  isDragged: boolean;
  onDrag?: () => void;
}

export function SegmentCard({
  segment,
  date,
  warnings,
  usual,
  isFilledIn,
  isFixed,
  index,
  count,
  isDragged,
  onDrag,
}: SegmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { edit, goTo } = useEditor();
  const { title, detail, amount } = useRowText().segment(segment);
  const lacksEnd = segment.odoStart !== null && segment.odoEnd === null;
  const isMovable = count > 1 && !isFixed;
  const moveBy = (places: number): Promise<boolean> =>
    edit((record) => moveRow(record, 'segments', index, index + places));

  return (
    <View className="px-4 pb-2">
      <Card testID="segment-row" className={`flex-row ${isDragged ? '!border-sky' : ''}`}>
        {isMovable && (
          // Screen readers and keyboards get Move up and Move down instead.
          <Pressable
            testID="drag-handle"
            aria-hidden
            accessible={false}
            tabIndex={-1}
            className="w-11 items-center justify-center web:touch-none"
            onPressIn={onDrag}
          >
            <Glyph name="drag-vertical" color="muted" />
          </Pressable>
        )}
        <Tappable
          className={`flex-1 justify-center py-2.5 ${isMovable ? '' : 'px-4'}`}
          onPress={() =>
            goTo({ section: 'trip', rowId: segment.id, field: lacksEnd ? 'odoEnd' : undefined })
          }
        >
          <Txt variant="strong" numberOfLines={3}>
            {title}
          </Txt>
          <View className="flex-row flex-wrap items-center gap-x-2">
            {amount !== '' && <Txt variant="figure">{amount}</Txt>}
            {isFilledIn && <SuggestedBadge />}
            <UsualDistance usual={usual} />
          </View>
          <Txt variant="detail" numberOfLines={3}>
            {detail}
          </Txt>
          {lacksEnd && (
            <Txt variant="control" color="action">
              {t('trip.addEndReading')}
            </Txt>
          )}
          {warnings.map((text) => (
            <Txt key={text} variant="detail" color="warning">
              {text}
            </Txt>
          ))}
          <LockedBadge date={date} segment={segment} />
          <RowProblem rowId={segment.id} />
        </Tappable>
        {isMovable && (
          <View className="justify-center">
            <GlyphButton
              icon="chevron-up"
              label={t('trip.moveUp')}
              disabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <GlyphButton
              icon="chevron-down"
              label={t('trip.moveDown')}
              disabled={index === count - 1}
              onPress={() => moveBy(1)}
            />
          </View>
        )}
      </Card>
    </View>
  );
}
