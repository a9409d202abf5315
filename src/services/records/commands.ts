import type { Sql } from '@/db/typedSql';
import { byId, type Vehicle } from '@/domain/directory';
import { isSameBreak } from '@/domain/logbook/finalizing';
import { withdrawalNotes } from '@/domain/logbook/notes';
import { changesBetween } from '@/domain/record/changes';
import type { Change } from '@/domain/record/history';
import { assertShortEnough, tidied } from '@/domain/record/lifecycle';
import { findProblems, type Problem } from '@/domain/record/problems';
import { fitsType } from '@/domain/record/retyping';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';
import { isBlank, tidyLine } from '@/domain/text';

import { readNamedBy } from '../directory';
import { readFleet } from '../fleet';
import { readChainProblems } from '../logbook/breaks';
import type { Workspace } from '../workspace';
import { assertLocksAllow, commitRecord } from './guard';
import { appendHistory } from './history';
import { readNeighbours } from './neighbours';
import { readRecord } from './read';
import { takeReportNumber } from './reportNumbers';

/** The record as it is now stored, and what kept it from changing, if anything did. */
export interface Outcome {
  record: JobRecord;
  problems: Problem[];
  /** Other records whose shared reading a correction changed too. */
  followers?: JobRecord[];
}

export function checkedReason(reason: string): string {
  if (isBlank(reason)) throw new Refusal('reasonNeeded');
  assertShortEnough([reason]);
  return tidyLine(reason);
}

/** A correction answers only for the breaks in a chain that `uncorrected` did not have. */
async function readProblems(
  sql: Sql,
  fleet: readonly Vehicle[],
  record: JobRecord,
  uncorrected?: JobRecord,
): Promise<Problem[]> {
  const problems = findProblems(record, fleet);
  if (problems.length > 0) return problems;
  const neighbours = uncorrected ? await readNeighbours(sql, uncorrected, record, fleet) : [];
  const moved = neighbours.flatMap(
    ({ rowId, follows }) => byId(follows?.after.segments ?? [], rowId) ?? [],
  );
  const breaks = await readChainProblems(sql, record, fleet, moved);
  if (!uncorrected || breaks.length === 0) return breaks;
  const known = await readChainProblems(sql, uncorrected, fleet);
  return breaks.filter((found) => !known.some((old) => isSameBreak(old, found)));
}

/** What would keep a correction from being saved, asked before its reason is. */
export function loadCorrectionProblems(
  { db }: Workspace,
  corrected: JobRecord,
): Promise<Problem[]> {
  return db.read(async (sql) =>
    readProblems(sql, await readFleet(sql), corrected, await readRecord(sql, corrected.id)),
  );
}

/** Writes what differs from `before`, the state that was last saved: null for a new record. */
export function saveDraft(
  { db, clock }: Workspace,
  before: JobRecord | null,
  after: JobRecord,
): Promise<void> {
  return db.write((sql) => commitRecord(sql, { intent: 'draft', before, after }, clock.now().at));
}

/** Finalizes a stored draft inside the caller's transaction. */
export async function finalizeWithin(sql: Sql, id: string, at: number): Promise<Outcome> {
  const before = await readRecord(sql, id);
  if (before.status === 'final') throw new Refusal('recordFinal');
  const problems = await readProblems(sql, await readFleet(sql), before);
  if (problems.length > 0) return { record: before, problems };

  const reportNumber = await takeReportNumber(sql, before.date);
  const after: JobRecord = { ...tidied(before), status: 'final', finalizedAt: at, reportNumber };
  await commitRecord(sql, { intent: 'finalize', before, after }, at);
  return { record: after, problems };
}

export function finalizeRecord({ db, clock }: Workspace, id: string): Promise<Outcome> {
  return db.write((sql) => finalizeWithin(sql, id, clock.now().at));
}

/** Changes a final record and adds every difference to its history, under one reason. */
export function correctRecord(
  { db, clock }: Workspace,
  corrected: JobRecord,
  reason: string,
): Promise<Outcome> {
  return db.write(async (sql) => {
    const before = await readRecord(sql, corrected.id);
    if (before.status !== 'final') throw new Refusal('recordNotFinal');
    // The history has no words for these, so a correction cannot reach them.
    const { currency, status, createdAt, finalizedAt, voidedAt, reportNumber } = before;
    const after = {
      ...tidied(corrected),
      // Another type needs other rows, and those stand in the history.
      type: fitsType(corrected, corrected.type) ? corrected.type : before.type,
      currency,
      status,
      createdAt,
      finalizedAt,
      voidedAt,
      reportNumber,
    };
    const names = await readNamedBy(sql, [before, after]);
    const problems = await readProblems(sql, names.vehicles, after, before);
    // Mending them would be work for nothing.
    if (problems.length > 0) await assertLocksAllow(sql, before, after);
    const changes = [
      ...changesBetween(before, after, names),
      ...withdrawalNotes(before, after, names.vehicles),
    ];
    if (problems.length > 0 || changes.length === 0) return { record: before, problems };
    const at = clock.now();
    await commitRecord(sql, { intent: 'correct', before, after }, at.at);
    await appendHistory(sql, { recordId: before.id, changes, reason: checkedReason(reason), at });

    const neighbours = await readNeighbours(sql, before, after, names.vehicles);
    const followers = neighbours.flatMap(({ follows }) => follows ?? []);
    for (const other of followers) {
      await commitRecord(sql, { intent: 'correct', ...other }, at.at);
      await appendHistory(sql, {
        recordId: other.after.id,
        changes: changesBetween(other.before, other.after, names),
        // The reason for a change to a private trip must not be printed under its neighbour.
        reason: after.segments.some(
          ({ id, tripClass }) =>
            tripClass === 'private' && changes.some(({ entityId }) => entityId === id),
        )
          ? ''
          : checkedReason(reason),
        at,
      });
    }
    return { record: after, problems, followers: followers.map((other) => other.after) };
  });
}

/** Takes a final record out of all totals and leaves it visible. */
export function voidRecord(
  { db, clock }: Workspace,
  id: string,
  reason: string,
): Promise<JobRecord> {
  return db.write(async (sql) => {
    const before = await readRecord(sql, id);
    const at = clock.now();
    const after = { ...before, voidedAt: at.at };
    await commitRecord(sql, { intent: 'void', before, after }, at.at);
    const change: Change = {
      kind: 'void',
      entity: 'record',
      entityId: id,
      subject: '',
      field: 'row',
      oldValue: [],
      newValue: [],
    };
    await appendHistory(sql, {
      recordId: id,
      changes: [change],
      reason: checkedReason(reason),
      at,
    });
    return after;
  });
}

/** Attachment files stay until the next launch, so that Undo can bring a draft back whole. */
export function deleteRecord({ db, clock }: Workspace, id: string): Promise<void> {
  return db.write(async (sql) => {
    const before = await readRecord(sql, id);
    await commitRecord(sql, { intent: 'delete', before, after: null }, clock.now().at);
  });
}
