/** The table behind the mileage summary: a line for each segment. */
import { countedDistance } from '../distance';
import { groupBy } from '../grouping';
import { inChainOrder, isOverlap, type LoggedDrive, unrecordedIn } from '../logbook/chain';
import type { Logbook, LogbookLine, LoggedGap } from '../logbook/logbook';
import type { Correction } from '../record/history';
import { tidiedSegment } from '../record/lifecycle';
import { isEmptySegment } from '../record/rows';
import { type Column, dayCell, distanceCell, wholeCell } from './cells';
import type { ExportContext } from './context';
import {
  discreetHistory,
  discreetSegment,
  discreetWithdrawals,
  type Histories,
} from './discretion';

/** One vehicle's part of the summary, for some days. */
export interface MileageSources {
  /** Null for the trips without a vehicle. */
  vehicleId: string | null;
  /** Those that the filters let through. */
  drives: LoggedDrive[];
  histories: Histories;
  logbook: Logbook | null;
  /** The filters leave out some of the period's trips. */
  isExtract: boolean;
}

export interface MileageLine extends Omit<LoggedDrive, 'recordId' | 'createdAt'> {
  /** Of its record, as far as this summary may tell it. */
  history: readonly Correction[];
}

function mileageLines({ drives, histories }: MileageSources): MileageLine[] {
  const corrected = new Map(
    groupBy(
      drives.filter(({ recordId }) => histories.entries.has(recordId)),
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
        segment: discreetSegment(status === 'draft' ? tidiedSegment(segment) : segment),
        history: own ? discreetHistory(histories, recordId, own) : [],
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

/** One client's extract has none, since a note does not say whose trip it was. */
export function mileageWithdrawals(
  { logbook, histories }: MileageSources,
  { filter }: ExportContext,
): Correction[] {
  return logbook && !filter.clientId ? discreetWithdrawals(logbook, histories) : [];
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
