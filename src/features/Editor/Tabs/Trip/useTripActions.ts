import { byId } from '@/domain/directory';
import type { UsualRoute } from '@/domain/habits';
import { findProblems } from '@/domain/record/problems';
import type { JobRecord } from '@/domain/record/types';
import { vehicleOfRoute } from '@/domain/suggestions/departure';
import { addLeg, addWayBack, withClient } from '@/domain/suggestions/marking';
import type { RoadMemory } from '@/domain/suggestions/memory';
import { newId } from '@/platform/crypto/ids';
import { useDirectory } from '@/store/api/directory';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';
import { suggestionsSettled } from '@/store/suggesting';

import { useEditor } from '../../hooks/editorContext';

export interface TripActions {
  addOnward(): Promise<void>;
  addUsual(route: UsualRoute, road: RoadMemory): Promise<void>;
  /** Back to a place, or else to wherever the record begins. */
  addReturn(to?: string): Promise<void>;
}

export function useTripActions(): TripActions {
  const dispatch = useAppDispatch();
  const { clients } = useDirectory();
  const { recordId, edit, goTo } = useEditor();

  // A route brings its client only when that is beyond doubt.
  const clientOf = ({ clientIds: [only, other] }: UsualRoute): string | undefined =>
    only && !other && !byId(clients, only)?.archived ? only : undefined;

  /** Opens the new leg at `field`, or else only if something is still missing. */
  const add = async (
    change: (draft: JobRecord, rowId: string) => JobRecord,
    field?: 'to',
  ): Promise<void> => {
    const rowId = newId();
    if (!(await edit((draft) => change(draft, rowId)))) return;
    await dispatch(suggestionsSettled(recordId));
    const record = dispatch(currentRecord(recordId));
    const first = field
      ? byId(record.segments, rowId)?.from
        ? field
        : 'from'
      : findProblems(record).find((problem) => problem.rowId === rowId)?.field;
    if (first) goTo({ section: 'trip', rowId, field: first });
  };

  return {
    addOnward: () => add(addLeg, 'to'),
    addReturn: (to) => add((draft, id) => (to ? addLeg(draft, id, { to }) : addWayBack(draft, id))),
    addUsual: (route, road) =>
      add((draft, id) => {
        const clientId = draft.clientId ?? clientOf(route);
        const chosen =
          draft.segments.length > 0
            ? {}
            : { from: route.from, vehicleId: vehicleOfRoute(route, road) };
        return addLeg(clientId ? withClient(draft, clientId) : draft, id, {
          ...chosen,
          to: route.to,
        });
      }),
  };
}
