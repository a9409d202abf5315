/** The day that a quick way brings into a draft, for the client and project that it has now. */

import { type Day, daysFrom } from '../days';
import { byId } from '../directory';
import { samePlace } from '../record/routes';
import { markOf } from '../record/rows';
import { hasSection } from '../record/sections';
import { type Shift, shiftsOf } from '../record/time';
import type { JobRecord, QuickWay, Reference } from '../record/types';
import { hasWork } from '../record/work';
import type { Memory } from './memory';
import { dayOfRecord, type UsualDay, usualHours, usualVisits } from './usualDay';

export interface ModelDay extends UsualDay, Pick<JobRecord, 'projectId' | Reference> {
  /** It is the very record that the user chose, and so may begin anywhere. */
  isRepeat: boolean;
}

const REFERENCE_DAYS = 30;

/** The open project that most of the recent records belong to. */
function usualProjectId(open: readonly JobRecord[]): string | null {
  const ids = open.flatMap(({ projectId }) => projectId ?? []);
  return ids.find((id) => ids.filter((other) => other === id).length > open.length / 2) ?? null;
}

/** The newest one, unless each job lately had its own. */
function standingReference(name: Reference, records: readonly JobRecord[], date: Day): string {
  const [newest, second, third] = records.filter((record) => record[name] !== '');
  if (!newest || Math.abs(daysFrom(newest.date, date)) > REFERENCE_DAYS) return '';
  const isPerJob = second && ![newest[name], third?.[name]].includes(second[name]);
  return isPerJob ? '' : newest[name];
}

/** A tour also gives a client the drive home, errands and calls without work. None is their day. */
function isModelFor(draft: JobRecord, record: JobRecord, homePlace: string): boolean {
  if (record.stopRank === null || hasWork(record)) return true;
  return draft.type === 'trip' && !samePlace(record.segments[0]?.to ?? '', homePlace);
}

export function modelDay(draft: JobRecord, way: QuickWay['name'], { job, road }: Memory): ModelDay {
  const { source, recent, projects } = job;
  const isProjectOpen = !!markOf(draft, draft.id, 'projectId');
  if (
    source &&
    source.clientId === draft.clientId &&
    (isProjectOpen || source.projectId === draft.projectId)
  ) {
    const { projectId, quoteRef, orderRef, claimRef } = source;
    return { ...dayOfRecord(source), projectId, quoteRef, orderRef, claimRef, isRepeat: true };
  }

  const open = recent.filter((record) => !byId(projects, record.projectId)?.archived);
  const projectId = isProjectOpen ? usualProjectId(open) : draft.projectId;
  const onProject = recent.filter((record) => record.projectId === projectId);
  const records = (projectId ? onProject : open).filter((record) =>
    isModelFor(draft, record, road.homePlace),
  );
  const [visit] = hasSection(draft.type, 'trip') ? usualVisits(records) : [];
  const lastShifts = (): Shift[] => records.map(shiftsOf).find((shifts) => shifts.length > 0) ?? [];
  return {
    routes: visit?.routes ?? [],
    shifts:
      way === 'last' ? lastShifts() : visit?.shifts.length ? visit.shifts : usualHours(records),
    projectId,
    quoteRef: standingReference('quoteRef', onProject, draft.date),
    orderRef: standingReference('orderRef', onProject, draft.date),
    claimRef: '',
    isRepeat: false,
  };
}
