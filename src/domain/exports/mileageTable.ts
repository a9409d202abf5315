/** The table behind the mileage summary: a line for each segment. */
import { byId } from '../directory';
import { countedDistance } from '../distance';
import { groupBy } from '../grouping';
import { inChainOrder, isOverlap, type LoggedDrive, unrecordedIn } from '../logbook/chain';
import type { Logbook, LogbookLine, LoggedGap } from '../logbook/logbook';
import type { ChangedField, Correction, HistoryValue } from '../record/history';
import { tidiedSegment } from '../record/lifecycle';
import { isEmptySegment } from '../record/rows';
import type { Segment } from '../record/types';
import { type Column, dayCell, distanceCell, wholeCell } from './cells';
import type { ExportContext } from './context';

/** One vehicle's part of the summary, for some days. */
export interface MileageSources {
  /** Null for the trips without a vehicle. */
  vehicleId: string | null;
  /** Those that the filters let through. */
  drives: LoggedDrive[];
  /** By record. */
  histories: Map<string | null, Correction[]>;
  logbook: Logbook | null;
  /** The filters leave out some of the period's trips. */
  isExtract: boolean;
}

export interface MileageLine extends Omit<LoggedDrive, 'recordId' | 'createdAt'> {
  /** Of its record, as far as this summary may tell it. */
  history: readonly Correction[];
}

function discreet(segment: Segment): Segment {
  return segment.tripClass === 'private'
    ? { ...segment, from: '', to: '', purpose: '', departure: null, arrival: null }
    : segment;
}

function mileageLines({ drives, histories }: MileageSources): MileageLine[] {
  const corrected = new Map(
    groupBy(
      drives.filter(({ recordId }) => histories.has(recordId)),
      ({ recordId }) => recordId,
    ),
  );
  return drives
    .filter(({ status, segment }) => status !== 'draft' || !isEmptySegment(segment))
    .map(({ date, segment, recordId, clientId, reportNumber, status }) => {
      const own = corrected.get(recordId)?.map((drive) => drive.segment);
      return {
        date,
        clientId,
        reportNumber,
        status,
        segment: discreet(status === 'draft' ? tidiedSegment(segment) : segment),
        history: own ? discreetHistory(histories.get(recordId) ?? [], own) : [],
      };
    });
}

/** A place in the chain: a trip or a reading, and the gap that stands before it. */
export interface MileageEntry {
  line?: MileageLine;
  reading?: LogbookLine;
  gap: LoggedGap | null;
  /** In thousandths. */
  unrecorded: number;
}

/** An extract says nothing of the distance around its trips, but hides no fault in the chain. */
export function mileageEntries(sources: MileageSources, { filter }: ExportContext): MileageEntry[] {
  const { logbook, isExtract } = sources;
  const lines = mileageLines(sources);
  if (!logbook) return inChainOrder(lines).map((line) => ({ line, gap: null, unrecorded: 0 }));
  const bySegment = new Map(lines.map((line) => [line.segment.id, line]));
  return logbook.lines.map((step) => {
    const { segment, gap, joint, recordId } = step;
    const line = bySegment.get(segment.id);
    if (!isExtract)
      return {
        line,
        gap,
        reading: recordId ? undefined : step,
        unrecorded: joint ? unrecordedIn(joint) : 0,
      };
    const isShown = gap && (gap.isStrict || isOverlap(gap)) && (line || !filter.clientId);
    return { line, gap: isShown ? gap : null, unrecorded: 0 };
  });
}

const PRIVATE_FIELDS: readonly ChangedField[] = ['from', 'to', 'purpose', 'departure', 'arrival'];

const namesPrivate = (value: HistoryValue): boolean =>
  value.some((part) => part.kind === 'tripClass' && part.tripClass === 'private');

/**
 * A record's history for one vehicle's summary. It gives away no more of a private segment than its
 * line does: no places, purpose or times, and no reason that was given for a change to it.
 */
function discreetHistory(history: readonly Correction[], own: readonly Segment[]): Correction[] {
  const isPrivate = ({ entity, entityId, field, oldValue, newValue }: Correction): boolean =>
    entity === 'record'
      ? own.every(({ tripClass }) => tripClass === 'private')
      : byId(own, entityId)?.tripClass === 'private' ||
        namesPrivate(newValue) ||
        (field === 'row' && namesPrivate(oldValue));
  const unspoken = new Set(history.filter(isPrivate).map(({ groupId }) => groupId));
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

type MileageColumnName =
  | 'date'
  | 'status'
  | 'from'
  | 'to'
  | 'purpose'
  | 'client'
  | 'odoStart'
  | 'odoEnd'
  | 'distance'
  | 'tripClass';

export function mileageColumns(
  context: ExportContext,
): Record<MileageColumnName, Column<MileageLine>> {
  const { t } = context;
  const badges = t('common.badge', { returnObjects: true });
  const classes = t('common.tripClass', { returnObjects: true });
  return {
    date: { title: t('field.date'), cell: ({ date }) => dayCell(date) },
    status: {
      title: t('exports.column.status'),
      cell: ({ status }) => (status === 'noted' || status === 'strictStart' ? '' : badges[status]),
    },
    from: { title: t('field.from'), cell: ({ segment }) => segment.from },
    to: { title: t('field.to'), cell: ({ segment }) => segment.to },
    purpose: { title: t('field.purpose'), cell: ({ segment }) => segment.purpose },
    client: {
      title: t('field.clientId'),
      cell: ({ date, segment, clientId }) =>
        segment.tripClass === 'private'
          ? ''
          : (context.asLocked(segment.vehicleId, date)?.clients[clientId ?? ''] ??
            context.client(clientId)?.name ??
            ''),
    },
    odoStart: { title: t('field.odoStart'), cell: ({ segment }) => wholeCell(segment.odoStart) },
    odoEnd: { title: t('field.odoEnd'), cell: ({ segment }) => wholeCell(segment.odoEnd) },
    distance: {
      title: t('field.distance'),
      cell: ({ segment }) => distanceCell(countedDistance(segment)),
    },

    tripClass: { title: t('field.tripClass'), cell: ({ segment }) => classes[segment.tripClass] },
  };
}

/** Left off a private segment, which shows only its date, readings and distance. */
export function reportNumberOf({ reportNumber, segment }: MileageLine): string {
  return segment.tripClass === 'private' ? '' : (reportNumber ?? '');
}
