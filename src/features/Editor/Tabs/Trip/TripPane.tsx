import type { ReactElement } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { byId } from '@/domain/directory';
import { lockedSegments } from '@/domain/record/protection';
import type { TripContext } from '@/domain/record/routes';
import { moveRow, unreadFields } from '@/domain/record/rows';
import { useDirectory } from '@/store/api/directory';

import { AfterPaint } from '../../components/AfterPaint';
import { ClassParts } from '../../components/ClassParts';
import { useEditor, useRecord, useTarget } from '../../hooks/editorContext';
import { useLegWarnings } from '../../hooks/useLegWarnings';
import { useTripContext } from '../../hooks/useMemory';
import { NextSegment } from './NextSegment';
import { SegmentCard } from './SegmentCard';
import { SegmentSheet } from './SegmentSheet';
import { useTripActions, type TripActions } from './useTripActions';

interface TripProps {
  context: TripContext;
  actions: TripActions;
}

function SegmentList({ context, actions }: TripProps): ReactElement {
  const record = useRecord();
  const { segments, date } = record;
  const locked = lockedSegments(record, useDirectory().locks);
  const { edit } = useEditor();
  const warnings = useLegWarnings();

  return (
    <DraggableFlatList
      data={segments}
      keyExtractor={({ id }) => id}
      containerStyle={{ flex: 1 }}
      // Phones begin to scroll at about 10 points. A drag that begins sooner takes every swipe.
      activationDistance={20}
      onDragEnd={({ from, to }) => void edit((draft) => moveRow(draft, 'segments', from, to))}
      renderItem={({ item, drag, isActive }) => (
        <SegmentCard
          segment={item}
          date={date}
          warnings={warnings.ofSegment(record, item, context)}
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
  );
}

function OpenSegment({ context, actions }: TripProps): ReactElement | null {
  const record = useRecord();
  const { locks } = useDirectory();
  const open = byId(record.segments, useTarget().rowId);
  if (!open) return null;
  return (
    <SegmentSheet
      key={open.id}
      id={open.id}
      isLocked={lockedSegments(record, locks).includes(open)}
      isUntouched={actions.isUntouched(open) && unreadFields(record, open.id).length === 0}
      context={context}
      actions={actions}
    />
  );
}

function Segments({ context }: { context: TripContext }): ReactElement {
  const actions = useTripActions(context);
  return (
    <View testID="segment-list" className="flex-1">
      <AfterPaint>
        <SegmentList context={context} actions={actions} />
      </AfterPaint>
      <OpenSegment context={context} actions={actions} />
    </View>
  );
}

export function TripPane(): ReactElement {
  const context = useTripContext();
  return context ? <Segments context={context} /> : <View className="flex-1" />;
}
