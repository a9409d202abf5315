/** What may reach a customer: nothing about other clients, commutes or private drives. */
import type { ChangedEntity, Correction } from '../record/history';
import { tidied } from '../record/lifecycle';
import type { JobRecord } from '../record/types';

/** With a vehicle, only the trips made in it stay. */
export function customerCopy(record: JobRecord, vehicleId?: string): JobRecord {
  const segments = record.segments.filter(
    (row) => row.tripClass === 'business' && (!vehicleId || row.vehicleId === vehicleId),
  );
  return tidied({ ...record, segments });
}

const NAMING_NOBODY: readonly ChangedEntity[] = ['time', 'material', 'expense'];

/** Until a correction moved the record to this client, its names and places were another's. */
function sinceTheirs(history: readonly Correction[]): Correction[] {
  const move = history.filter(({ field }) => field === 'clientId').at(-1);
  const last = history.map(({ groupId }) => groupId).lastIndexOf(move?.groupId ?? '');
  return history.filter(({ entity }, index) => index > last || NAMING_NOBODY.includes(entity));
}

/** The history of `copy`, with only those segments that were business throughout. */
export function customerHistory(copy: JobRecord, history: readonly Correction[]): Correction[] {
  const onceOther = new Set(
    history
      .filter(({ oldValue, newValue }) =>
        [...oldValue, ...newValue].some(
          (part) => part.kind === 'tripClass' && part.tripClass !== 'business',
        ),
      )
      .map(({ entityId }) => entityId),
  );
  // A change of order names every segment. It is filed under the record's id, so it stays out.
  const segmentIds = new Set([
    ...copy.segments.map(({ id }) => id),
    ...history.filter(({ kind }) => kind === 'remove').map(({ entityId }) => entityId),
  ]);
  return sinceTheirs(history).filter(({ entity, entityId }) =>
    entity === 'segment'
      ? segmentIds.has(entityId) && !onceOther.has(entityId)
      : entity !== 'vehicle',
  );
}
