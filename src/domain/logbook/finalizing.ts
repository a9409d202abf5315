import { type Day, monthOf, monthRange, shiftDay } from '../days';
import { type PeriodLock, PRIVATE_CLIENT_ID, type Vehicle } from '../directory';
import { countedDistance } from '../distance';
import type { Correction } from '../record/history';
import type { Problem } from '../record/problems';
import { withMarks } from '../record/rows';
import type { JobRecord } from '../record/types';
import { addLeg } from '../suggestions/marking';
import { drivesOf, isBreak, isOverlap, type Joint, type LoggedDrive, sameGap } from './chain';
import { reasonFor } from './notes';
import { walkChain } from './walk';

/** Where a record's segments do not start at the previous end, or run into the next one. */
export function breaksAround(
  record: JobRecord,
  vehicle: Vehicle,
  others: readonly LoggedDrive[],
): Joint[] {
  return (
    walkChain(vehicle, [...others, ...drivesOf(record, vehicle.id)])
      .steps.flatMap(({ joint }) => (joint && isBreak(joint) ? joint : []))
      // A gap that follows is the next segment's to close, so that trips can be entered one by one.
      .filter(
        (gap) =>
          gap.after.recordId === record.id ||
          (gap.before?.recordId === record.id && isOverlap(gap)),
      )
  );
}

export function chainProblems(
  { id }: JobRecord,
  breaks: readonly Joint[],
  notes: readonly Correction[],
): Problem[] {
  return breaks
    .filter((gap) => !reasonFor(gap, notes))
    .map((gap) => ({
      code: 'chainBroken',
      section: 'trip',
      gap,
      ...(gap.after.recordId === id
        ? { rowId: gap.after.segment.id, field: 'odoStart' }
        : { rowId: gap.before?.segment.id, field: 'odoEnd' }),
    }));
}

export function isSameBreak({ gap: a }: Problem, { gap: b }: Problem): boolean {
  return !!a && !!b && sameGap(a, b) && a.after.segment.vehicleId === b.after.segment.vehicleId;
}

/** The draft that lies in a gap without its end reading. Filling the gap would count it twice. */
export function unfinishedIn(gap: Joint): LoggedDrive | undefined {
  if (isOverlap(gap)) return undefined;
  return gap.between.find(
    ({ status, segment }) => status === 'draft' && (gap.isStrict || !countedDistance(segment)),
  );
}

/** The days on which a gap's drive can still be recorded. Null once the gap is locked. */
export function openDaysOf(
  { before, after }: Joint,
  locks: readonly PeriodLock[],
): { from?: Day; to: Day } | null {
  const locked = locks.filter(
    ({ vehicleId, month }) => vehicleId === after.segment.vehicleId && month <= monthOf(after.date),
  );
  const starts = [before?.date ?? [], locked.map(({ month }) => shiftDay(monthRange(month).to, 1))];
  const from = starts.flat().sort().at(-1);
  return from && from > after.date ? null : { from, to: after.date };
}

/** Makes a blank trip the drive that closes a gap. Where it went is not known, so its class is asked for. */
export function asMissingDrive(blank: JobRecord, id: string, gap: Joint): JobRecord {
  const { vehicleId, unit } = gap.after.segment;
  const known = {
    vehicleId,
    unit,
    from: gap.before?.segment.to ?? '',
    to: '',
    tripClass: 'private' as const,
    odoStart: gap.expected,
    odoEnd: gap.found,
  };
  return withMarks(
    addLeg({ ...blank, clientId: PRIVATE_CLIENT_ID }, id, known),
    id,
    ['tripClass'],
    'open',
  );
}
