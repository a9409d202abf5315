import { monthRange, type DayRange, type Month } from '../days';
import { isStrictOn, type PeriodLock, type Vehicle } from '../directory';
import { inUnit, sumSegments, type Distance } from '../distance';
import type { Correction } from '../record/history';
import { Refusal } from '../refusal';
import { chainBreaks, inChainOrder, type ChainBreak, type Drive } from './chain';
import { reasonFor, withdrawnFrom } from './notes';

export interface LoggedDrive extends Drive {
  recordId: string;
  status: 'draft' | 'final' | 'voided';
}

export interface LoggedGap extends ChainBreak {
  /** Null while the gap is unexplained. */
  explanation: Correction | null;
}

export interface LogbookLine extends LoggedDrive {
  /** The gap or overlap that stands before this segment. */
  gap: LoggedGap | null;
  /** Oldest first: changes to the segment and to its record's date, and the record's voiding. */
  corrections: Correction[];
}

/** One vehicle's books for a range of dates. */
export interface Logbook {
  vehicle: Vehicle;
  /** In the order of the chain, with drafts and voided segments. */
  lines: LogbookLine[];
  /** Segments that corrections took out. `oldValue` holds date, readings and distance. */
  withdrawals: Correction[];
  /** Oldest first. */
  locks: PeriodLock[];
}

export interface LogbookSources extends Pick<Logbook, 'vehicle' | 'locks'> {
  range: DayRange;
  drives: LoggedDrive[];
  /** The chain's last segment before the range. */
  previous: Drive[];
  /** The history of the drives' records. */
  corrections: Correction[];
  notes: Correction[];
}

const counted = <Item extends LoggedDrive>(drives: readonly Item[]): Item[] =>
  drives.filter(({ status }) => status !== 'voided');

export function concerns(
  { segment }: Drive,
  { entity, entityId, kind, field }: Correction,
): boolean {
  return entity === 'record' ? kind === 'void' || field === 'date' : entityId === segment.id;
}

export function assembleLogbook(sources: LogbookSources): Logbook {
  const { vehicle, range, drives, previous, corrections, notes, locks } = sources;
  const breaks = new Map(
    chainBreaks(vehicle, [...previous, ...counted(drives)]).map((gap) => [gap.after, gap]),
  );
  const histories = new Map<string | null, Correction[]>();
  for (const entry of corrections)
    histories.set(entry.recordId, [...(histories.get(entry.recordId) ?? []), entry]);

  const lines = inChainOrder(drives).map((drive): LogbookLine => {
    const gap = breaks.get(drive);
    return {
      ...drive,
      gap: gap ? { ...gap, explanation: reasonFor(gap, notes) ?? null } : null,
      corrections: (histories.get(drive.recordId) ?? []).filter((entry) => concerns(drive, entry)),
    };
  });
  const withdrawals = notes.filter((note) => {
    const day = withdrawnFrom(note);
    return day !== undefined && day >= range.from && day <= range.to;
  });
  return { vehicle, lines, withdrawals, locks };
}

export function drivenDistance({ vehicle, lines }: Logbook): Distance {
  return inUnit(sumSegments(counted(lines).map(({ segment }) => segment)), vehicle.unit);
}

export function unexplainedGaps({ lines }: Logbook): LoggedGap[] {
  return lines.flatMap(({ gap }) => (gap && !gap.explanation ? gap : []));
}

/** One line for each draft, however many segments it has. */
export function openDrafts({ lines }: Logbook): LogbookLine[] {
  return lines
    .filter(({ status }) => status === 'draft')
    .filter(
      (line, index, all) => all.findIndex(({ recordId }) => recordId === line.recordId) === index,
    );
}

/** Why a month cannot be locked, if it cannot. The logbook must be that of this month. */
export function lockObstacle(logbook: Logbook, month: Month): Refusal | null {
  if (!isStrictOn(logbook.vehicle, monthRange(month).to)) return new Refusal('notStrict');
  if (logbook.locks.length > 0) return new Refusal('periodLocked');
  const count = openDrafts(logbook).length;
  return count > 0 ? new Refusal('openDrafts', { count }) : null;
}
