import { and, eq, isNotNull, ne } from 'drizzle-orm';

import { prepared, type Slots } from '@/db/prepared';
import { billedMarks, corrections, records, timeEntries } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { PeriodLock } from '@/domain/directory';
import { assertWithinLimits } from '@/domain/record/lifecycle';
import { breaksLock, mayBeRetracted, type Removal, removalOf } from '@/domain/record/protection';
import { signState } from '@/domain/record/signing';
import { timedEntry } from '@/domain/record/timer';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';

import { readFleet } from '../fleet';
import { keepingLockedStarts, readLocksFrom } from '../logbook/lockGuard';
import type { Workspace } from '../workspace';
import { noteChange } from './changedDays';
import { writeDifference } from './write';

/** A change to one record. `before` is null for a new record, and `after` for a deleted one. */
export type RecordWrite =
  | { intent: 'draft'; before: JobRecord | null; after: JobRecord }
  | { intent: 'finalize' | 'correct' | 'void'; before: JobRecord; after: JobRecord }
  /** `retract` takes back a tour's step, even one that made a trip final. */
  | { intent: 'delete' | 'retract'; before: JobRecord; after: null };

const selectStatus = prepared((sql, { id }: Slots<{ id: string }>) =>
  sql
    .select({ status: records.status, voidedAt: records.voidedAt })
    .from(records)
    .where(eq(records.id, id)),
);

async function assertStatusAllows(
  sql: Sql,
  id: string,
  { intent, before, after }: RecordWrite,
): Promise<void> {
  const [stored] = await selectStatus(sql, { id });
  if (before && !stored) throw new Refusal('notFound');
  if (stored && stored.voidedAt !== null) throw new Refusal('recordVoided');
  const isFinal = stored?.status === 'final';
  if ((intent === 'correct' || intent === 'void') && !isFinal) throw new Refusal('recordNotFinal');
  if ((intent === 'draft' || intent === 'finalize') && isFinal) throw new Refusal('recordFinal');
  if (intent === 'draft' && (after.status !== 'draft' || after.voidedAt !== null))
    throw new Refusal('recordFinal');
}

/** The locks that a write between these states could reach. */
function readLocksOn(sql: Sql, states: (JobRecord | null)[]): Promise<PeriodLock[]> {
  const stored = states.filter((record) => record !== null);
  const vehicleIds = stored.flatMap(({ segments }) =>
    segments.flatMap((row) => row.vehicleId ?? []),
  );
  const [earliest = ''] = stored.map(({ date }) => date).sort();
  return readLocksFrom(sql, [...new Set(vehicleIds)], earliest);
}

async function readRemoval(sql: Sql, record: JobRecord): Promise<Removal> {
  const locks = await readLocksOn(sql, [record]);
  const removal = removalOf(record, { vehicles: await readFleet(sql), locks });
  // Correcting its strict segments away does not free a record: their trace would go with it.
  const withdrawn = and(eq(corrections.recordId, record.id), eq(corrections.entity, 'vehicle'));
  return removal === 'delete' && (await sql.$count(corrections, withdrawn)) > 0 ? 'void' : removal;
}

export function loadRemoval({ db }: Workspace, record: JobRecord): Promise<Removal> {
  return db.read((sql) => readRemoval(sql, record));
}

export async function assertLocksAllow(
  sql: Sql,
  before: JobRecord | null,
  after: JobRecord | null,
): Promise<void> {
  if (breaksLock(before, after, await readLocksOn(sql, [before, after])))
    throw new Refusal('periodLocked');
}

const selectOtherTimers = prepared((sql, { id }: Slots<{ id: string }>) =>
  sql
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(and(isNotNull(timeEntries.timed), ne(timeEntries.recordId, id))),
);

async function assertTimerAllows(
  sql: Sql,
  before: JobRecord | null,
  after: JobRecord,
): Promise<void> {
  if (!timedEntry(after)) return;
  // A timer that was started after signing leaves the signature changed, which is allowed.
  const isSignedRunning =
    after.signature?.id !== before?.signature?.id && signState(after) === 'signed';
  if (isSignedRunning || after.times.filter(({ timer }) => timer).length > 1) {
    throw new Refusal('timerRunning');
  }
  const others = await selectOtherTimers(sql, { id: after.id });
  if (others.length > 0) throw new Refusal('timerRunning');
}

async function assertRetractable(sql: Sql, record: JobRecord, now: number): Promise<void> {
  const hasHistory = (await sql.$count(corrections, eq(corrections.recordId, record.id))) > 0;
  const isBilled = (await sql.$count(billedMarks, eq(billedMarks.recordId, record.id))) > 0;
  if (hasHistory || isBilled || !mayBeRetracted(record, now)) throw new Refusal('recordFinal');
}

/** The one way into a record's tables. It knows final, locked and signed. */
export async function commitRecord(sql: Sql, write: RecordWrite, now: number): Promise<void> {
  const { id } = write.after === null ? write.before : write.after;
  await assertStatusAllows(sql, id, write);
  const locks = await readLocksOn(sql, [write.before, write.after]);
  if (breaksLock(write.before, write.after, locks)) throw new Refusal('periodLocked');
  noteChange(sql, [write.before, write.after]);
  if (write.after === null) {
    if (write.intent === 'retract') await assertRetractable(sql, write.before, now);
    else if ((await readRemoval(sql, write.before)) === 'void') throw new Refusal('mustVoid');
    return keepingLockedStarts(sql, locks, () => sql.delete(records).where(eq(records.id, id)));
  }
  assertWithinLimits(write.after);
  await assertTimerAllows(sql, write.before, write.after);
  await keepingLockedStarts(sql, locks, () => writeDifference(sql, write.before, write.after, now));
}
