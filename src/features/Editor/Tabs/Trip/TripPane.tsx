import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { byId } from '@/domain/directory';
import { lockedSegments } from '@/domain/record/protection';
import type { LastReading } from '@/domain/record/readings';
import { moveRow } from '@/domain/record/rows';
import type { Segment } from '@/domain/record/types';
import { departureOf } from '@/domain/suggestions/departure';
import { isSuggested, isUntouched } from '@/domain/suggestions/marking';
import type { Memory } from '@/domain/suggestions/memory';
import { usualDistanceIfFar } from '@/domain/suggestions/offers';
import { isBlank } from '@/domain/text';
import { useDirectory } from '@/store/api/directory';

import { AfterPaint } from '../../components/AfterPaint';
import { ClassParts } from '../../components/ClassParts';
import { useEditor, useRecord, useTarget } from '../../hooks/editorContext';
import { useLegWarnings } from '../../hooks/useLegWarnings';
import { useMemory } from '../../hooks/useMemory';
import { NextSegment } from './NextSegment';
import { SegmentCard } from './SegmentCard';
import { SegmentSheet } from './SegmentSheet';

function SegmentList({ memory }: { memory: Memory }): ReactElement {
  const record = useRecord();
  const { segments, date } = record;
  const locked = lockedSegments(record, useDirectory().locks);
  const { edit } = useEditor();
  const warnings = useLegWarnings();
  // For a final record, the known readings may come from later that day.
  const outsideOf = (leg: Segment): LastReading | undefined =>
    record.status === 'draft' ? departureOf(leg, memory.road).last : undefined;

  const card = (item: Segment, isDragged = false, onDrag?: () => void): ReactElement => (
    <SegmentCard
      segment={item}
      date={date}
      warnings={warnings.ofSegment(record, item, outsideOf(item))}
      usual={usualDistanceIfFar(record, item, memory)}
      isFilledIn={
        isSuggested(record, item.id, 'distance') && item.distance !== null && item.odoEnd === null
      }
      isFixed={locked.includes(item)}
      index={segments.indexOf(item)}
      count={segments.length}
      isDragged={isDragged}
      onDrag={onDrag}
    />
  );
  const header = (
    <View className="px-4 pt-2">
      <ClassParts segments={segments} />
    </View>
  );
  const footer = <NextSegment road={memory.road} />;

  // With nothing to reorder, a trip opens without the cost of a list that can.
  if (segments.length < 2)
    return (
      <ScrollView>
        {header}
        {segments[0] && card(segments[0])}
        {footer}
      </ScrollView>
    );
  return (
    <DraggableFlatList
      data={segments}
      keyExtractor={({ id }) => id}
      containerStyle={{ flex: 1 }}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={7}
      // Phones begin to scroll at about 10 points. A drag that begins sooner takes every swipe.
      activationDistance={20}
      onDragEnd={({ from, to }) => void edit((draft) => moveRow(draft, 'segments', from, to))}
      renderItem={({ item, drag, isActive }) => card(item, isActive, drag)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

/** The sheet of the segment that the scope's target names. */
export function OpenSegment(): ReactElement | null {
  const record = useRecord();
  const { locks } = useDirectory();
  const open = byId(record.segments, useTarget().rowId);
  if (!open) return null;

  return (
    <SegmentSheet
      key={open.id}
      id={open.id}
      isLocked={lockedSegments(record, locks).includes(open)}
      isUntouched={isBlank(open.to) && isUntouched(record, open)}
    />
  );
}

export function TripPane(): ReactElement {
  const memory = useMemory();
  if (!memory) return <View className="flex-1" />;
  return (
    <View testID="segment-list" className="flex-1">
      <AfterPaint>
        <SegmentList memory={memory} />
      </AfterPaint>
      <OpenSegment />
    </View>
  );
}
