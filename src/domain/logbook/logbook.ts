import type { DayRange } from '../days';
import type { PeriodLock, Vehicle } from '../directory';
import { groupBy } from '../grouping';
import type { Correction } from '../record/history';
import { lockOn } from '../record/protection';
import { type Drive, isBreak, type Joint, type LoggedDrive, sameGap } from './chain';
import { reasonFor, withdrawnFrom } from './notes';
import type { ChainStep } from './walk';

export interface LoggedGap extends Joint {
  /** Null while the gap is unexplained. */
  explanation: Correction | null;
  /** Its month was locked without a reason for it, and stays so. */
  isSealed: boolean;
}

export interface LogbookLine extends ChainStep {
  /** The gap or overlap that stands before this segment. */
  gap: LoggedGap | null;
  /** Oldest first: changes to the segment, its record's date and client, and its voiding. */
  corrections: Correction[];
}

/** One vehicle's books for a range of dates. */
export interface Logbook {
  vehicle: Vehicle;
  /** In the order of the chain, with drafts, voided segments and noted readings. */
  lines: LogbookLine[];
  /** Segments that corrections took out. `oldValue` holds date, readings and distance. */
  withdrawals: Correction[];
  /** Oldest first. */
  locks: PeriodLock[];
}

export interface LogbookSources extends Pick<Logbook, 'vehicle' | 'locks'> {
  range: DayRange;
  /** They become the lines. */
  steps: ChainStep[];
  /** The history of the drives' records. */
  corrections: Correction[];
  notes: Correction[];
}

export function concerns(
  { segment }: Drive,
  { entity, entityId, kind, field }: Correction,
): boolean {
  if (entity !== 'record') return entityId === segment.id;
  return (
    kind === 'void' || field === 'date' || (field === 'clientId' && segment.tripClass !== 'private')
  );
}

export function assembleLogbook(sources: LogbookSources): Logbook {
  const { vehicle, range, steps, corrections, notes, locks } = sources;
  const histories = new Map(groupBy(corrections, ({ recordId }) => recordId));
  const logged = (gap: Joint): LoggedGap => {
    const sealed = lockOn(locks, vehicle.id, gap.after.date)?.asLocked?.unexplained ?? [];
    const isSealed = sealed.some((other) => sameGap(gap, other));
    return {
      ...gap,
      isSealed,
      explanation: (gap.isStrict && !isSealed && reasonFor(gap, notes)) || null,
    };
  };
  const lines = steps.map((step): LogbookLine =>
    Object.assign(step, {
      gap: step.joint && isBreak(step.joint) ? logged(step.joint) : null,
      corrections: (histories.get(step.recordId) ?? []).filter((entry) => concerns(step, entry)),
    }),
  );
  const withdrawals = notes.filter((note) => {
    const day = withdrawnFrom(note);
    return day !== undefined && day >= range.from && day <= range.to;
  });
  return { vehicle, lines, withdrawals, locks };
}

export function unexplainedGaps({
  lines,
}: {
  lines: readonly Partial<LogbookLine>[];
}): LoggedGap[] {
  return lines.flatMap(({ gap }) => (gap?.isStrict && !gap.explanation ? gap : []));
}

/** One line for each draft, however many segments it has. */
export function openDrafts<Line extends LoggedDrive>({
  lines,
}: {
  lines: readonly Line[];
}): Line[] {
  const drafts = lines.filter(({ status }) => status === 'draft');
  return groupBy(drafts, ({ recordId }) => recordId).map(([, [first]]) => first);
}
