/** The steps of a day on the road, as changes to records. */

import type { Day } from '../days';
import { PRIVATE_CLIENT_ID } from '../directory';
import { dayOf, type Moment, wholeMinute, type Zone } from '../moments';
import { blankTimeEntry } from '../record/blankRows';
import { withDriveMoments } from '../record/driveTimes';
import { blankRecord, holdsNothing } from '../record/lifecycle';
import { withType } from '../record/retyping';
import { addRow, patchRow, removeRow, withMarks } from '../record/rows';
import {
  doubtAboutEnd,
  endTimer,
  startTimer,
  stopTimerWithoutEnd,
  timedEntry,
} from '../record/timer';
import type { JobRecord, Segment } from '../record/types';
import { hasWork } from '../record/work';
import { Refusal } from '../refusal';
import { addLeg, withClient, withUsualHeader } from '../suggestions/marking';
import { arrivesNow, lastMoment, openLeg, type TourFacts, tourState } from './state';

export type Destination =
  | { kind: 'client'; clientId: string; projectId?: string }
  /** `clientId` gives the drive to that client's job. */
  | { kind: 'place'; place: string; clientId?: string }
  | { kind: 'home' };

export type TourStep =
  | { name: 'startDrive' | 'dropDrive' | 'completeArrival' | 'startWork' | 'finishJob' }
  /** `retoldAfter` goes on from a record that was typed, in place of the present stop. */
  | { name: 'nextStop' | 'driveHome'; retoldAfter?: JobRecord }
  /** Without `at`, the drive ends where it was headed. */
  | { name: 'arrive'; at?: Destination };

export interface StepContext extends TourFacts {
  now: Moment;
  zone: Zone;
  newId(): string;
  currency: string;
  /** Where the stop that is being left lies. */
  here: string;
  /** The last customer since the user left home. */
  lastJob: Pick<JobRecord, 'clientId' | 'projectId'> | null;
}

export interface StopChange {
  /** Null for a new record. */
  before: JobRecord | null;
  /** Null deletes it. */
  after: JobRecord | null;
  /** The leg that has just ended, whose blanks the history may fill. */
  arrivedLegId?: string;
  /** It becomes final if nothing is missing. */
  isToFinalize?: boolean;
}

const nextRank = ({ stop }: StepContext): number => (stop?.stopRank ?? 0) + 1;

const asPresentStop = (record: JobRecord, context: StepContext): JobRecord =>
  record.id === context.stop?.id ? record : { ...record, stopRank: nextRank(context) };

function newStop(context: StepContext, date: Day, isRetold: boolean): JobRecord {
  const { newId, currency, now } = context;
  return {
    ...blankRecord({ id: newId(), type: 'trip', date, currency, createdAt: now.at }),
    stopRank: nextRank(context),
    isRetold,
  };
}

function withOpenLeg(record: JobRecord, id: string, chosen: Partial<Segment>): JobRecord {
  return withMarks(addLeg(record, id, { to: '', ...chosen }), id, ['arrival'], 'open');
}

/** A stop that is left without any work was a trip. */
function leaving(stop: JobRecord | null): StopChange[] {
  if (stop?.status !== 'draft' || hasWork(stop)) return [];
  return [{ before: stop, after: withType(stop, 'trip'), isToFinalize: true }];
}

/** A new record whose one leg is under way. After a stop it starts there, in the same vehicle. */
function driveOn(left: JobRecord | undefined, isRetold: boolean, context: StepContext): JobRecord {
  const { now, here, newId } = context;
  const vehicleId = left?.segments.at(-1)?.vehicleId;
  const stop = newStop(context, left && isRetold ? left.date : dayOf(now), isRetold);
  return withOpenLeg(stop, newId(), {
    departure: left && isRetold ? lastMoment(left) : wholeMinute(now),
    ...(left && here && { from: here }),
    ...(vehicleId !== undefined && { vehicleId }),
  });
}

/** The drive home is the last customer's. */
function headedFor(
  record: JobRecord,
  legId: string,
  at: Destination,
  context: StepContext,
): JobRecord {
  if (at.kind === 'client') {
    const job = hasWork(record)
      ? record
      : withUsualHeader({ ...withClient(record, at.clientId), type: 'combined' }, at.projectId);
    return withMarks(job, legId, ['to'], 'suggested');
  }
  const [to, job] =
    at.kind === 'home'
      ? [context.homePlace, context.lastJob]
      : [at.place, at.clientId ? { clientId: at.clientId, projectId: null } : null];
  const placed = patchRow(record, 'segments', legId, { to });
  return hasWork(record)
    ? placed
    : { ...placed, ...(job ?? { clientId: PRIVATE_CLIENT_ID, projectId: null }) };
}

/** Whether a drive that began in a job leads away from it. A drive to a place is for parts. */
function endsJob(job: JobRecord, at: Destination): boolean {
  if (at.kind !== 'client') return at.kind === 'home';
  return (
    !!job.clientId &&
    (at.clientId !== job.clientId || (!!at.projectId && at.projectId !== job.projectId))
  );
}

function arriving(
  before: JobRecord | null,
  record: JobRecord,
  at: Destination | undefined,
  context: StepContext,
): StopChange[] {
  const { now, zone } = context;
  const leg = openLeg(record);
  if (!leg) return [];
  if (at && hasWork(record) && endsJob(record, at)) {
    // Finish job was forgotten: that job ended when this drive began.
    const finished = endTimer(
      removeRow(record, 'segments', leg.id),
      { ...now, at: Math.max(leg.departure?.at ?? now.at, timedEntry(record)?.start.at ?? 0) },
      zone,
    );
    const { from, vehicleId, departure } = leg;
    const moved = withOpenLeg(newStop(context, dayOf(departure ?? now), false), context.newId(), {
      from,
      vehicleId,
      departure,
    });
    const { clientId, projectId } = record;
    const lastJob = clientId ? { clientId, projectId } : null;
    return [
      { before, after: withType(finished, 'work') },
      ...arriving(null, moved, at, { ...context, lastJob }),
    ];
  }

  const isNow = arrivesNow(record, leg, now);
  const arrival = isNow ? wholeMinute(now) : null;
  // A drive that ends in the minute of its start was not tapped when it began.
  const departure = leg.departure?.at === arrival?.at ? null : leg.departure;
  const named = {
    ...(at?.kind === 'client' && !record.clientId ? withClient(record, at.clientId) : record),
    // After a drive that was left open, the rest of its day is told afterwards.
    ...(!isNow && !record.isRetold && !hasWork(record) && { isRetold: true, createdAt: now.at }),
  };
  const after = withDriveMoments(at ? headedFor(named, leg.id, at, context) : record, leg.id, {
    departure,
    arrival,
  });
  return [{ before, after, arrivedLegId: leg.id, isToFinalize: isNow && after.type === 'trip' }];
}

function withWorkBegun(record: JobRecord, { now, newId }: StepContext): JobRecord {
  return record.isRetold
    ? addRow(record, 'times', {
        ...blankTimeEntry(newId()),
        start: record.segments.at(-1)?.arrival ?? null,
      })
    : startTimer(record, newId(), now);
}

/** What a step does. One that does not fit the state, such as a second tap, does nothing. */
export function changesFor(step: TourStep, context: StepContext): StopChange[] {
  const { now, zone, newId, stop } = context;
  const state = tourState(context, now);
  const { record } = state;
  const isFree = state.name !== 'driving' && state.name !== 'working';
  const changed = (after: JobRecord | null): StopChange[] => [{ before: record ?? null, after }];

  switch (step.name) {
    case 'startDrive':
      if (state.name === 'working') {
        const job = asPresentStop({ ...state.record, type: 'combined' }, context);
        return changed(
          withOpenLeg(job, newId(), {
            departure: wholeMinute(now),
            ...(context.here && { from: context.here }),
          }),
        );
      }
      return isFree
        ? [...leaving(stop), { before: null, after: driveOn(undefined, false, context) }]
        : [];
    case 'nextStop':
    case 'driveHome': {
      const left = step.retoldAfter ?? record;
      if (step.retoldAfter && !isFree)
        throw new Refusal(state.name === 'working' ? 'timerRunning' : 'driveOpen');
      if (!isFree || !left) return [];
      const drive = driveOn(left, left.id !== record?.id || left.isRetold, context);
      const after =
        step.name === 'driveHome'
          ? headedFor(drive, openLeg(drive)?.id ?? '', { kind: 'home' }, context)
          : drive;
      return [...leaving(stop), { before: null, after }];
    }
    case 'arrive':
      if (state.name === 'driving') return arriving(state.record, state.record, step.at, context);
      if (!isFree || !step.at) return [];
      return [
        ...leaving(stop),
        ...arriving(
          null,
          driveOn(record?.isRetold ? undefined : record, false, context),
          step.at,
          context,
        ),
      ];
    case 'completeArrival': {
      if (stop?.status !== 'draft' || state.name === 'driving') return [];
      const [ended] = state.name === 'arrived' ? [] : leaving(stop);
      return [{ before: stop, after: stop, ...ended, arrivedLegId: stop.segments.at(-1)?.id }];
    }
    case 'dropDrive': {
      if (state.name !== 'driving') return [];
      const rest = removeRow(state.record, 'segments', state.leg.id);
      return changed(holdsNothing(rest) ? null : withType(rest, 'work'));
    }
    case 'startWork':
      return state.name === 'arrived' ? changed(withWorkBegun(state.record, context)) : [];
    case 'finishJob': {
      if (state.name !== 'working') return [];
      const job = asPresentStop(state.record, context);
      return changed(
        doubtAboutEnd(job, now, zone) ? stopTimerWithoutEnd(job) : endTimer(job, now, zone),
      );
    }
  }
}
