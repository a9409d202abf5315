import type { ReactElement } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { byId } from '@/domain/directory';
import { lockedSegments } from '@/domain/record/protection';
import { passedReading } from '@/domain/record/readings';
import type { TripContext } from '@/domain/record/routes';
import { moveRow } from '@/domain/record/rows';
import { useDirectory } from '@/store/api/directory';

import { ClassParts } from '../../components/ClassParts';
import { useEditor, useRecord, useTarget } from '../../hooks/editorContext';
import { useTripContext } from '../../hooks/useMemory';
import { NextSegment } from './NextSegment';
import { SegmentCard } from './SegmentCard';
import { SegmentSheet } from './SegmentSheet';
import { useTripActions } from './useTripActions';

function SegmentList({ context }: { context: TripContext }): ReactElement {
  const record = useRecord();
  const { segments, date } = record;
  const locked = lockedSegments(record, useDirectory().locks);
  const { edit } = useEditor();
  const actions = useTripActions(context);
  const open = byId(segments, useTarget().rowId);

  return (
    <View testID="segment-list" className="flex-1">
      <DraggableFlatList
        data={segments}
        keyExtractor={({ id }) => id}
        containerStyle={{ flex: 1 }}
        // Below this, a move of the finger is a scroll.
        activationDistance={8}
        onDragEnd={({ from, to }) => void edit((draft) => moveRow(draft, 'segments', from, to))}
        renderItem={({ item, drag, isActive }) => (
          <SegmentCard
            segment={item}
            date={date}
            passedReading={passedReading(record, item, context)}
            isFixed={locked.includes(item)}
            index={segments.indexOf(item)}
            count={segments.length}
            isDragged={isActive}
            onDrag={drag}
          />
        )}
        ListHeaderComponent={
          <View className="px-4 pt-2">
            <ClassParts segments={segments} />
          </View>
        }
        ListFooterComponent={<NextSegment context={context} actions={actions} />}
      />
      {open && <SegmentSheet key={open.id} segment={open} context={context} actions={actions} />}
    </View>
  );
}

export function TripPane(): ReactElement {
  const context = useTripContext();
  return context ? <SegmentList context={context} /> : <View className="flex-1" />;
}
