/**
 * Fills every marked field of a draft from the memory, and touches no other. The result depends on
 * the user's choices alone, and not on the order in which they were made.
 */

import { byId } from '../directory';
import { sameData } from '../equality';
import type { Zone } from '../moments';
import { BLANK_ROWS, blankTimeEntry } from '../record/blankRows';
import { withTravelHours } from '../record/driveTimes';
import { addRow, patchRow, rowsOf, withMarks } from '../record/rows';
import { hasSection } from '../record/sections';
import { signState } from '../record/signing';
import { setClock, type Shift } from '../record/time';
import { type JobRecord, REFERENCES, type TimeEntry } from '../record/types';
import { fold } from '../text';
import { withSuggestedLegs } from './legs';
import {
  isSuggested,
  isUntouched,
  LEG_FIELDS,
  type ModelList,
  modelRowId,
  placeInModel,
  SHIFT_FIELDS,
} from './marking';
import { jobKey, type Memory, priceKey } from './memory';
import { type ModelDay, modelDay } from './modelDay';

const ROW_FIELDS = { segments: LEG_FIELDS, times: SHIFT_FIELDS };

/** Gives the draft a row for each of the model's, and drops the untouched ones beyond them. */
function withModelRows(draft: JobRecord, list: ModelList, count: number): JobRecord {
  const kept = rowsOf(draft, list).filter(
    (row) => !(placeInModel(draft, list, row.id) >= count && isUntouched(draft, row)),
  );
  let next = { ...draft, [list]: kept };
  for (let place = 0; place < count && isSuggested(draft, draft.id, list); place += 1) {
    const id = modelRowId(draft, list, place);
    if (!byId(kept, id))
      next = withMarks(
        addRow(next, list, BLANK_ROWS[list](id), place),
        id,
        ROW_FIELDS[list],
        'suggested',
      );
  }
  return next;
}

function withShift(
  draft: JobRecord,
  { id }: TimeEntry,
  shift: Shift | undefined,
  zone: Zone,
): JobRecord {
  const open = SHIFT_FIELDS.filter((name) => isSuggested(draft, id, name));
  const filled = open.reduce((next, name) => {
    const value = shift?.[name] ?? blankTimeEntry(id)[name];
    return (name === 'start' || name === 'end') && typeof value === 'number'
      ? setClock(next, id, name, value, zone)
      : patchRow(next, 'times', id, { [name]: value });
  }, draft);
  return { ...filled, suggested: draft.suggested };
}

function withModelHours(draft: JobRecord, { shifts }: ModelDay, zone: Zone): JobRecord {
  const rows = withModelRows(draft, 'times', shifts.length);
  return rows.times.reduce(
    (next, entry) => withShift(next, entry, shifts[placeInModel(draft, 'times', entry.id)], zone),
    rows,
  );
}

function withModelHeader(draft: JobRecord, day: ModelDay): JobRecord {
  const open = (['projectId', ...REFERENCES] as const).filter((name) =>
    isSuggested(draft, draft.id, name),
  );
  return { ...draft, ...Object.fromEntries(open.map((name) => [name, day[name]])) };
}

/** A price holds for its unit and currency only. */
function withPrices(draft: JobRecord, { prices }: Memory): JobRecord {
  const materials = draft.materials.map((row) => {
    const known = prices[priceKey(row.name)];
    if (known === undefined || !isSuggested(draft, row.id, 'unitPrice')) return row;
    const unit = isSuggested(draft, row.id, 'unit') ? (known?.unit ?? '') : row.unit;
    const unitPrice =
      known?.currency === draft.currency && fold(known.unit) === fold(unit)
        ? known.unitPrice
        : null;
    return unit === row.unit && unitPrice === row.unitPrice ? row : { ...row, unit, unitPrice };
  });
  return { ...draft, materials };
}

/** Whether a tour's drives count as hours goes with the client. */
function withClientsTravel(draft: JobRecord, { job }: Memory): JobRecord {
  const { stopRank, clientId, segments, suggested } = draft;
  if (stopRank === null || suggested.basis?.startsWith(`${clientId},`) !== false) return draft;
  return segments.reduce(
    (next, { id }) => withTravelHours(next, id, !!job.client?.countsTravel),
    draft,
  );
}

const basisOf = (draft: JobRecord): string => `${jobKey(draft)} ${draft.type}`;

/** Whether the app ended between a change of job and the suggestions that follow from it. */
export function isOutdated(draft: JobRecord): boolean {
  return !!draft.suggested.way && draft.suggested.basis !== basisOf(draft);
}

/** Gives the same draft when nothing changes. */
export function withSuggestions(draft: JobRecord, memory: Memory, zone: Zone): JobRecord {
  const { way } = draft.suggested;
  const day = way ? modelDay(draft, way.name, memory) : null;
  // What a customer has signed stays as they saw it, whatever the history learns later.
  const isSigned = signState(draft) === 'signed';
  let next = isSigned ? draft : withPrices(draft, memory);
  if (day && !isSigned) next = withModelHeader(next, day);
  if (day && isOutdated(draft)) {
    if (!isSigned) next = withClientsTravel(next, memory);
    if (!isSigned && hasSection(draft.type, 'work')) next = withModelHours(next, day, zone);
    next = withModelRows(next, 'segments', hasSection(draft.type, 'trip') ? day.routes.length : 0);
    next = { ...next, suggested: { ...next.suggested, basis: basisOf(draft) } };
  }
  next = withSuggestedLegs(next, day, memory);
  return sameData(next, draft) ? draft : next;
}

/** Whether an edit changed anything that suggestions are drawn from. */
export function bearsOnSuggestions(before: JobRecord, after: JobRecord): boolean {
  const inputs = [
    'type',
    'date',
    'clientId',
    'projectId',
    'segments',
    'materials',
    'suggested',
  ] as const;
  return inputs.some((name) => before[name] !== after[name]);
}
