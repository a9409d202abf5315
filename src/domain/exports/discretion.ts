/** The mileage summary tells no more of a private trip than its date, readings and distance. */

import { byId } from '../directory';
import type { Logbook } from '../logbook/logbook';
import { withdrawnFrom } from '../logbook/notes';
import type { ChangedField, Correction, HistoryValue } from '../record/history';
import { lockOn } from '../record/protection';
import type { Segment } from '../record/types';

/** The histories of some records. */
export interface Histories {
  /** By record, oldest first. */
  entries: Map<string | null, Correction[]>;
  /** Those of their segments that are private today, in any vehicle. */
  privateIds: ReadonlySet<string>;
}

export function discreetSegment(segment: Segment): Segment {
  return segment.tripClass === 'private'
    ? { ...segment, from: '', to: '', purpose: '', departure: null, arrival: null }
    : segment;
}

const PRIVATE_FIELDS: readonly ChangedField[] = ['from', 'to', 'purpose', 'departure', 'arrival'];

const namesPrivate = (value: HistoryValue): boolean =>
  value.some((part) => part.kind === 'tripClass' && part.tripClass === 'private');

/** The corrections that touched a segment which was private then, or became so. No later one alters that. */
function groupsAboutPrivate(
  history: readonly Correction[],
  privateIds: Histories['privateIds'],
): Set<string> {
  const wasPrivate = ({ entityId }: Correction, index: number): boolean => {
    const next = history.find(
      ({ entityId: id, kind, field }, place) =>
        place >= index && id === entityId && (field === 'tripClass' || kind === 'remove'),
    );
    return next ? namesPrivate(next.oldValue) : privateIds.has(entityId);
  };
  return new Set(
    history
      .filter(
        (entry, index) =>
          entry.entity === 'segment' && (namesPrivate(entry.newValue) || wasPrivate(entry, index)),
      )
      .map(({ groupId }) => groupId),
  );
}

/** A record's history for the vehicle in which `own` were driven: no private places, times or reasons. */
export function discreetHistory(
  { entries, privateIds }: Histories,
  recordId: string | null,
  own: readonly Segment[],
): Correction[] {
  const history = entries.get(recordId) ?? [];
  const isPrivate = ({ entity, entityId, field, oldValue, newValue }: Correction): boolean =>
    entity === 'record'
      ? own.every(({ tripClass }) => tripClass === 'private')
      : byId(own, entityId)?.tripClass === 'private' ||
        namesPrivate(newValue) ||
        (field === 'row' && namesPrivate(oldValue));
  const unspoken = groupsAboutPrivate(history, privateIds);
  for (const { groupId } of history.filter(isPrivate)) unspoken.add(groupId);
  const figuresIn = (value: HistoryValue): HistoryValue =>
    value.filter(({ kind }) => kind !== 'text' && kind !== 'time');
  return history.flatMap((entry) => {
    const change = unspoken.has(entry.groupId) ? { ...entry, reason: '' } : entry;
    if (!isPrivate(change)) return change;
    if (PRIVATE_FIELDS.includes(change.field)) return [];
    if (change.field !== 'row') return { ...change, subject: '' };
    return {
      ...change,
      subject: '',
      oldValue: figuresIn(change.oldValue),
      newValue: figuresIn(change.newValue),
    };
  });
}

/** A trip that was taken out loses its route and reason once it is private, unless its month was locked first. */
export function discreetWithdrawals(
  { vehicle, withdrawals, locks }: Logbook,
  { entries, privateIds }: Histories,
): Correction[] {
  return withdrawals.map((note) => {
    const history = entries.get(note.recordId) ?? [];
    const lockedAt = lockOn(locks, vehicle.id, withdrawnFrom(note) ?? '')?.lockedAt ?? Infinity;
    const moved = history.filter(({ groupId }) => groupId === note.groupId);
    const isRedated = moved.some(({ field }) => field === 'date');
    const isPrivate = history.some(
      ({ entityId, field, newValue, groupId, at }) =>
        field === 'tripClass' &&
        namesPrivate(newValue) &&
        (groupId === note.groupId || at.at < lockedAt) &&
        (isRedated || moved.some((entry) => entry.entityId === entityId)),
    );
    const subject = isPrivate ? '' : note.subject;
    const isUnspoken = !subject || groupsAboutPrivate(history, privateIds).has(note.groupId);
    return { ...note, subject, reason: isUnspoken ? '' : note.reason };
  });
}
