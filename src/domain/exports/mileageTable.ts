/** The table behind the mileage summary: a line for each segment. */
import { byId } from '../directory';
import { countedDistance } from '../distance';
import { type Drive, inChainOrder, isOverlap, unrecordedIn } from '../logbook/chain';
import type { Logbook, LogbookLine, LoggedGap } from '../logbook/logbook';
import type { ChangedField, Correction, HistoryValue } from '../record/history';
import { tidied } from '../record/lifecycle';
import type { JobRecord, Segment } from '../record/types';
import { type Column, distanceCell, wholeCell } from './cells';
import type { ExportContext } from './context';
import { recordColumns } from './recordColumns';

export interface MileageSources {
  records: JobRecord[];
  /** The history of those records. */
  history: Correction[];

  logbooks: Logbook[];
  /** The filters leave out some of the period's trips. */
  isExtract: boolean;
}

export interface MileageLine extends Drive {
  record: JobRecord;
}

function discreet(segment: Segment): Segment {
  return segment.tripClass === 'private'
    ? { ...segment, from: '', to: '', purpose: '', departure: null, arrival: null }
    : segment;
}

/** One vehicle's segments in the order of its logbook. Null stands for no vehicle. */
export function mileageLines(
  records: readonly JobRecord[],
  vehicleId: string | null,
): MileageLine[] {
  return inChainOrder(
    records
      .filter(({ segments }) => segments.some((segment) => segment.vehicleId === vehicleId))
      .flatMap((record) =>
        tidied(record)
          .segments.filter((segment) => segment.vehicleId === vehicleId)
          .map((segment) => ({ record, date: record.date, segment: discreet(segment) })),
      ),
  );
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
export function mileageEntries(
  { records, logbooks, isExtract }: MileageSources,
  vehicleId: string | null,
  { filter }: ExportContext,
): MileageEntry[] {
  const lines = mileageLines(records, vehicleId);
  const logbook = logbooks.find(({ vehicle }) => vehicle.id === vehicleId);
  if (!logbook) return lines.map((line) => ({ line, gap: null, unrecorded: 0 }));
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
export function discreetHistory(
  history: readonly Correction[],
  { record, segment: { vehicleId } }: MileageLine,
): Correction[] {
  const own = record.segments.filter((row) => row.vehicleId === vehicleId);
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
  'from' | 'to' | 'purpose' | 'client' | 'odoStart' | 'odoEnd' | 'distance' | 'tripClass';

export function mileageColumns(
  context: ExportContext,
): Record<MileageColumnName, Column<MileageLine>> {
  const { t } = context;
  const { client } = recordColumns(context);
  const classes = t('common.tripClass', { returnObjects: true });
  return {
    from: { title: t('field.from'), cell: ({ segment }) => segment.from },
    to: { title: t('field.to'), cell: ({ segment }) => segment.to },
    purpose: { title: t('field.purpose'), cell: ({ segment }) => segment.purpose },
    client: {
      title: client.title,
      cell: (line) =>
        line.segment.tripClass === 'private'
          ? ''
          : (context.asLocked(line.segment.vehicleId, line.date)?.clients[
              line.record.clientId ?? ''
            ] ?? client.cell(line)),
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
export function reportNumberOf({ record, segment }: MileageLine): string {
  return segment.tripClass === 'private' ? '' : (record.reportNumber ?? '');
}
