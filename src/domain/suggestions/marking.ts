/** The user's taps that ask for suggestions. They only set marks, which `withSuggestions` fills. */

import { byId, type PeriodLock } from '../directory';
import { segmentDistance } from '../distance';
import { blankSegment } from '../record/blankRows';
import { blankRecord, type RecordSeed } from '../record/lifecycle';
import { isLockedOn } from '../record/protection';
import { isWayBack } from '../record/routes';
import {
  addRow,
  markOf,
  patchRow,
  removeRow,
  unreadFields,
  withMarks,
  withoutEmptyRows,
} from '../record/rows';
import { hasSection } from '../record/sections';
import {
  type JobRecord,
  type QuickWay,
  type Reference,
  REFERENCES,
  type Segment,
  type TimeEntry,
} from '../record/types';
import { isBlank } from '../text';

/** In the order in which they depend on each other. */
export const LEG_FIELDS = [
  'vehicleId',
  'from',
  'to',
  'distance',
  'odoStart',
  'tripClass',
  'purpose',
] as const;
export type LegField = (typeof LEG_FIELDS)[number];

export const SHIFT_FIELDS = ['kind', 'start', 'end', 'breakMin', 'length'] as const;

export type ModelList = 'segments' | 'times';

/** A row of the model day keeps its id, whichever job's day it shows. */
export function modelRowId({ id }: JobRecord, list: ModelList, place: number | ''): string {
  return `${id}.${list}.${place}`;
}

/** NaN for a row that the user added. */
export function placeInModel(draft: JobRecord, list: ModelList, rowId: string): number {
  const prefix = modelRowId(draft, list, '');
  return rowId.startsWith(prefix) ? Number(rowId.slice(prefix.length)) : NaN;
}

export function isSuggested(draft: JobRecord, rowId: string, field: string): boolean {
  const mark = markOf(draft, rowId, field);
  return mark === 'suggested' || mark === 'back';
}

/** Lets a quick way fill whatever the draft's type has and the draft still lacks. */
export function withQuickWay(record: JobRecord, way: QuickWay): JobRecord {
  const draft = withoutEmptyRows(record);
  const hours = hasSection(draft.type, 'work') && draft.times.length === 0 ? ['times'] : [];
  const routes = hasSection(draft.type, 'trip') && draft.segments.length === 0 ? ['segments'] : [];
  const header = (['projectId', ...REFERENCES] as const).filter((name) => !draft[name]);
  const parts = way.name === 'last' ? hours : [...hours, ...routes, ...header];
  return withMarks(
    { ...draft, suggested: { marks: draft.suggested.marks, way } },
    draft.id,
    parts,
    'suggested',
  );
}

/** The usual day's project and references, without its rows. */
export function withUsualHeader(draft: JobRecord, projectId?: string): JobRecord {
  const usual = withQuickWay({ ...draft, projectId: projectId ?? null }, { name: 'usual' });
  return withMarks({ ...usual, segments: draft.segments }, draft.id, ['times', 'segments'], null);
}

export function repeatOf(
  { id: recordId, type, clientId }: Pick<JobRecord, 'id' | 'type' | 'clientId'>,
  seed: Omit<RecordSeed, 'type'>,
): JobRecord {
  return withQuickWay(blankRecord({ ...seed, type, clientId }), { name: 'repeat', recordId });
}

/** A project and an offered text belong to one client, so they go. A quick way may then bring the new client's. */
export function withClient(draft: JobRecord, clientId: string): JobRecord {
  if (clientId === draft.clientId) return draft;
  const bringsProject = (draft.suggested.way?.name ?? 'last') !== 'last';
  const unnoted = isSuggested(draft, draft.id, 'workText')
    ? patchHeader(draft, { workText: '' })
    : draft;
  return withMarks(
    { ...unnoted, clientId, projectId: null },
    draft.id,
    ['projectId'],
    bringsProject ? 'suggested' : null,
  );
}

/** Sets the project, references or work text as the user's own. */
export function patchHeader(
  draft: JobRecord,
  patch: Partial<Pick<JobRecord, 'projectId' | 'workText' | Reference>>,
): JobRecord {
  return withMarks({ ...draft, ...patch }, draft.id, Object.keys(patch), null);
}

/** Adds a last leg, in which everything but `chosen` is suggested. */
export function addLeg(draft: JobRecord, id: string, chosen: Partial<Segment> = {}): JobRecord {
  const open = LEG_FIELDS.filter((name) => !(name in chosen));
  return withMarks(
    addRow(draft, 'segments', { ...blankSegment(id), ...chosen }),
    id,
    open,
    'suggested',
  );
}

export function addWayBack(draft: JobRecord, id: string): JobRecord {
  return withMarks(addLeg(draft, id), id, ['to'], 'back');
}

/** A figure is typed for the vehicle in view, so a first leg keeps it. Later legs follow that one. */
export function withMeasure(
  draft: JobRecord,
  id: string,
  measure: Partial<Pick<Segment, 'distance' | 'odoStart' | 'odoEnd'>>,
): JobRecord {
  const measured = patchRow(draft, 'segments', id, measure);
  return draft.segments[0]?.id === id ? withMarks(measured, id, ['vehicleId'], null) : measured;
}

export function withSuggestedPrice(draft: JobRecord, materialId: string): JobRecord {
  return byId(draft.materials, materialId)
    ? withMarks(draft, materialId, ['unit', 'unitPrice'], 'suggested')
    : draft;
}

/** Whether the user has typed nothing into a row. */
export function isUntouched(draft: JobRecord, row: Segment | TimeEntry): boolean {
  if (!('to' in row)) return SHIFT_FIELDS.every((name) => isSuggested(draft, row.id, name));
  return (
    LEG_FIELDS.every((name) => markOf(draft, row.id, name)) &&
    (row.odoEnd ?? row.departure ?? row.arrival) === null &&
    unreadFields(draft, row.id).length === 0
  );
}

/** Hours that were only suggested give way to real ones, such as the timer's. */
export function withoutSuggestedHours(draft: JobRecord): JobRecord {
  return draft.times
    .filter((entry) => isUntouched(draft, entry))
    .reduce((next, { id }) => removeRow(next, 'times', id), draft);
}

/** For a correction: what a leg shares with the one before it follows that leg again. */
export function withLegsLinked(record: JobRecord, locks: readonly PeriodLock[]): JobRecord {
  return record.segments.reduce((next, leg, index) => {
    const previous = record.segments[index - 1];
    if (!previous || isLockedOn(locks, leg.vehicleId, record.date)) return next;
    const isBack =
      index === 1 && !isBlank(leg.from) && !isBlank(leg.to) && isWayBack(previous, leg);
    const shared: Partial<Record<LegField, boolean>> = {
      from: leg.from === previous.to,
      odoStart:
        leg.vehicleId === previous.vehicleId &&
        leg.odoStart !== null &&
        leg.odoStart === previous.odoEnd,
      distance: isBack && leg.unit === previous.unit && leg.distance === segmentDistance(previous),
      vehicleId: isBack && leg.vehicleId === previous.vehicleId,
      tripClass: isBack && leg.tripClass === previous.tripClass,
      purpose: isBack && leg.purpose === previous.purpose,
    };
    const linked = withMarks(
      next,
      leg.id,
      LEG_FIELDS.filter((name) => shared[name]),
      'suggested',
    );
    return isBack && leg.to === previous.from ? withMarks(linked, leg.id, ['to'], 'back') : linked;
  }, record);
}
