import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/feedback';
import { byId } from '@/domain/directory';
import { convertDistance } from '@/domain/distance';
import type { UsualRoute } from '@/domain/habits';
import { withClient } from '@/domain/record/lifecycle';
import { isLockedOn } from '@/domain/record/protection';
import {
  addRoute,
  knownWay,
  onwardRoute,
  recalled,
  type Route,
  type TripContext,
} from '@/domain/record/routes';
import { patchRow, unreadKey } from '@/domain/record/rows';
import type { JobRecord, Segment } from '@/domain/record/types';
import { isBlank } from '@/domain/text';
import { newId } from '@/platform/crypto/ids';
import { useDirectory } from '@/store/api/directory';
import { memoryApi } from '@/store/api/memory';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { useEditor } from '../../hooks/editorContext';

export interface TripActions {
  addOnward(): Promise<void>;
  addUsual(route: UsualRoute): Promise<unknown>;
  addReturn(route: Route): Promise<void>;
  setPlace(segmentId: string, end: 'from' | 'to', place: string): Promise<void>;
  /** From now on the segment's distance is the user's own, and is never replaced. */
  ownDistance(segmentId: string): void;
  /** Whether the segment still is what "Add segment" made. */
  isUntouched(segment: Segment): boolean;
  /** The client that a usual route brings with it, when that is beyond doubt. */
  clientOf(route: UsualRoute): string | undefined;
}

export function useTripActions(context: TripContext): TripActions {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const { clients, locks } = useDirectory();
  const { recordId, edit, goTo } = useEditor();
  // The segments whose distance came from memory, and so may follow their places.
  const [remembered] = useState(() => new Set<string>());
  const [blanks] = useState(() => new WeakSet<Segment>());

  const lookUpWay = async ({ from, to }: Pick<Route, 'from' | 'to'>): Promise<Route | null> => {
    if (isBlank(from) || isBlank(to)) return null;
    const query = memoryApi.endpoints.way.initiate({ recordId, from, to }, { subscribe: false });
    return (await dispatch(query)).data ?? null;
  };
  const clientOf: TripActions['clientOf'] = ({ clientIds: [only, other] }) =>
    only && !other && !byId(clients, only)?.archived ? only : undefined;

  const fillDistance = (record: JobRecord, asked: Segment, driven: Route | null): JobRecord => {
    const segment = byId(record.segments, asked.id);
    if (!segment || segment.from !== asked.from || segment.to !== asked.to) return record;
    const isTyped =
      unreadKey(segment.id, 'distance') in record.unread ||
      (segment.distance !== null && !remembered.has(segment.id));
    if (isTyped || segment.odoEnd !== null) return record;
    const way =
      knownWay(
        record.segments.filter((other) => other !== segment),
        segment,
      ) ?? driven;
    const distance = way?.distance
      ? convertDistance({ milli: way.distance, unit: way.unit }, segment.unit)
      : null;
    remembered.add(segment.id);
    return distance === segment.distance
      ? record
      : patchRow(record, 'segments', segment.id, { distance });
  };

  return {
    clientOf,
    ownDistance: (id) => void remembered.delete(id),
    isUntouched: (segment) => blanks.has(segment),
    addOnward: async () => {
      const rowId = newId();
      const added: Segment[] = [];
      const isAdded = await edit((record) => {
        const route = onwardRoute(record, context);
        // Refusing here would leave no way to enter another vehicle's trip in that month.
        const isLocked = isLockedOn(locks, route.vehicleId, record.date);
        if (isLocked) notify({ text: t('logbook.lock.withoutVehicle'), tone: 'warning' });
        const next = addRoute(
          record,
          rowId,
          isLocked ? { ...route, vehicleId: null } : route,
          context,
        );
        added.push(...next.segments.slice(-1));
        return next;
      });
      const [segment] = added;
      if (!isAdded || !segment) return;
      blanks.add(segment);
      goTo({ section: 'trip', rowId, field: isBlank(segment.from) ? 'from' : 'to' });
    },
    addUsual: (route) => {
      const id = newId();
      const clientId = clientOf(route);
      remembered.add(id);
      return edit((record) =>
        addRoute(
          clientId && !record.clientId ? withClient(record, clientId) : record,
          id,
          recalled(route, context),
          context,
        ),
      );
    },
    addReturn: async (route) => {
      const rowId = newId();
      const { distance, unit } = (route.distance === null && (await lookUpWay(route))) || route;
      remembered.add(rowId);
      const isAdded = await edit((record) =>
        addRoute(record, rowId, { ...route, distance, unit }, context),
      );
      if (isAdded && distance === null) goTo({ section: 'trip', rowId, field: 'distance' });
    },
    setPlace: async (id, end, place) => {
      if (!(await edit((record) => patchRow(record, 'segments', id, { [end]: place })))) return;
      const asked = byId(dispatch(currentRecord(recordId)).segments, id);
      if (!asked) return;
      const driven = await lookUpWay(asked);
      await edit((record) => fillDistance(record, asked, driven));
    },
  };
}
